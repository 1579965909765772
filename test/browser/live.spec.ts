import {firstSix, players, shirt} from '../../dev/demo/club';
import {startMatch} from '../../dev/demo/matches';
import {play, toScore} from '../support/play';
import {SIZES} from './support/chromium';
import {expect, test} from './support/fixtures';

test('check 4: a set needs a two-point lead @tablet', async ({coach, live}) => {
  await live.resume(play(startMatch(), toScore(24, 24)));
  await coach.tap('Point us', 'Point them', 'Point us');
  await live.expectScore(26, 25);
  await expect(coach.text('Set point')).toBeVisible();
  await expect(coach.sheet).toHaveCount(0);
  await coach.tap('Point us');
  await expect(coach.text('Set 1 won 27–25')).toBeVisible();
});

test('check 5: the deciding set asks for the serve and goes to 15 @tablet', async ({
  coach,
  live,
}) => {
  const sets = [toScore(25, 0), toScore(0, 25), toScore(25, 0), toScore(0, 25)];
  await live.resume(play(startMatch(), sets.join('|')));
  await coach.tap('Next set');
  await expect(coach.text('Choose who serves first.')).toBeVisible();
  await coach.tap('They serve', 'Next set');
  await expect(coach.text('Set 5 · to 15')).toBeVisible();
  await expect(coach.control('Pass 3')).toBeEnabled();
  await coach.tap(...Array(8).fill('Point us'));
  await expect(coach.text('Change ends')).toBeVisible();
});

test('check 6 and check 7: a side-out rotates, and Undo turns it back @tablet', async ({
  coach,
  live,
}) => {
  await live.resume(play(startMatch(), `${'tu'.repeat(5)}t`));
  await expect(coach.text('Rotation 6')).toBeVisible();
  await live.expectCourt([1, 3, 7, 12, 9, 4]);

  await coach.tap('Point us');
  await expect(coach.text('Rotation 1')).toBeVisible();
  await expect(coach.text('#3 to serve')).toBeVisible();
  await live.expectCourt([3, 7, 12, 9, 4, 1]);

  await coach.tap('Undo');
  await live.expectScore(5, 6);
  await live.expectCourt([1, 3, 7, 12, 9, 4]);
  await expect(coach.control('Pass 3')).toBeVisible();
  await expect(coach.text('Undid 6–6 · point to us')).toBeVisible();
  await coach.tap('Redo');
  await live.expectScore(6, 6);
});

test('check 8: a killed app resumes at 10–8, pending tags too @tablet', async ({
  coach,
  live,
}) => {
  await live.resume(play(startMatch(), toScore(9, 7)));
  await coach.tap('Point us', 'Point them', 'Set');
  await expect(coach.control('Remove 3 Mia set')).toBeVisible();
  await live.reload();
  await live.expectScore(10, 8);
  await coach.tap('Undo tag', 'Undo');
  await live.expectScore(10, 7);
});

test('check 9: four kills in ten attacks is 40% @tablet', async ({
  coach,
  live,
  page,
}) => {
  await live.resume(startMatch());
  await coach.tap('Tag…');
  await coach.tapInSheet('Attack', /^Zone 4/, 'Neutral');
  for (const key of [...Array(5).fill('Attack'), ...Array(4).fill('Kill')]) {
    await coach.tap(/^Zone 4/, key);
  }
  await coach.tap('More', 'Match report');
  const attack = page.getByRole('table', {name: 'Attack'});
  await expect(
    attack.getByRole('row', {name: '9 Kim 10 4 0 40% 4/10'}),
  ).toBeVisible();
});

test('quick keys work in either order, and say what they wait for', async ({
  coach,
  live,
}) => {
  await live.resume(startMatch());
  await coach.tap('Block');
  await expect(coach.text('Block: tap the player')).toBeVisible();
  await expect(live.zone(5)).toBeDisabled();
  await coach.tap(/^Zone 3/);
  await expect(coach.text('1–0 · 12 Noor block')).toBeVisible();

  await coach.tap('Ace', 'Opp. error', 'Serve error', 'Off court, 18 Jo');
  await expect(coach.text('18 Jo: choose an action')).toBeVisible();
  await expect(coach.control('Block')).toBeDisabled();
  await coach.tap('Pass error');
  await expect(coach.text('3–2 · 18 Jo pass error')).toBeVisible();
  await coach.tap('Pass 2', /^Zone 6/, 'Remove 1 Ivy pass 2', 'Point them');
  await expect(coach.text('3 points lost in a row')).toBeVisible();
});

test('a point that contradicts the tag asks which is right', async ({
  coach,
  live,
}) => {
  await live.resume(startMatch());
  await coach.tap('Tag…');
  await coach.tapInSheet('Attack', 'Someone on the bench', '8 Eva', 'Success');
  await expect(coach.text('8 Eva is on the bench')).toBeVisible();
  await coach.tapInSheet(/^Zone 2/);
  await live.expectCourt([3, 8, 12, 9, 4, 1]);

  await coach.tap('Point them', 'The tag: point to us');
  await expect(coach.text('1–0 · 8 Eva kill')).toBeVisible();
});

test('substitutions and timeouts are counted, reversed and taken back', async ({
  coach,
  live,
}) => {
  await live.resume(play(startMatch(), 'u'));
  await coach.tap('Substitution');
  await coach.tapInSheet(/^Zone 4/, '18 Jo');
  await expect(
    coach.text('A libero cannot play in zone 2, 3 or 4.'),
  ).toBeVisible();
  await coach.tap('5 Tess', 'Substitution', '9 Kim back for 5 Tess');
  await expect(coach.control('Substitution')).toContainText('2 used');
  await coach.tap('Take back', 'Timeout');
  await coach.field('Timeout note (optional)').fill('Serve short');
  await coach.tap('Our timeout');
  await expect(coach.text('Our timeout · Serve short')).toBeVisible();
  await expect(coach.control('Timeout')).toContainText('1 used');
  await live.expectCourt([3, 7, 12, 5, 4, 1]);
  await live.expectScore(1, 0);
});

test('the libero is changed, taken off and brought on', async ({
  coach,
  live,
}) => {
  await live.resume(startMatch());
  await coach.tap('More', 'Libero', 'Change to 18 Jo');
  await expect(live.zone(6)).toContainText('Jo for 15');
  await coach.tap('More', 'Libero', 'Take libero off', /^Zone 6/, 'Kill');
  await expect(coach.text('1–0 · 15 Zoe kill')).toBeVisible();
  await coach.tap('More', 'Libero');
  await coach.control('4 Lea').first().tap();
  await live.expectCourt([3, 7, 12, 9, 1, 15]);
  await expect(coach.control('Substitution')).toContainText('0 used');
});

test('a libero who reaches the net is asked about without stopping the score', async ({
  coach,
  live,
}) => {
  const zones = [3, 7, 12, 9, 1, 4].map(shirt);
  await live.resume(startMatch({lineup: {...firstSix, zones, libero: null}}));
  await coach.tap(
    'Point them',
    'Point us',
    'Point us',
    'Who comes on?',
    '15 Zoe',
  );
  await live.expectCourt([7, 12, 9, 15, 4, 3]);
  await live.expectScore(2, 1);
});

test('the last point leads to the report, whose Undo reopens the match', async ({
  coach,
  live,
}) => {
  await live.resume(
    play(startMatch({bestOf: 3}), `${toScore(25, 0)}|${toScore(24, 0)}`),
  );
  await expect(coach.text('Match point')).toBeVisible();
  await coach.tap('Point us');
  await expect(coach.text('No MVP')).toBeVisible();
  await coach.tap('Undo last rally', 'Undo rally');
  await live.expectScore(24, 0);
  await coach.tap('More', 'Abandon match', 'Abandon');
  await expect(coach.text('Abandoned')).toBeVisible();
  await coach.tap('Back');
  await expect(coach.control('New match')).toBeVisible();
  await expect(coach.control('Resume')).toHaveCount(0);
});

test('the summary survives turning the device, and Change lineup keeps its toss', async ({
  coach,
  live,
  page,
}) => {
  await live.resume(
    play(startMatch({bestOf: 3}), `${toScore(25, 0)}|${toScore(0, 25)}`),
  );
  await coach.tap('They serve');
  await page.setViewportSize(SIZES.sidewaysPhone);
  await expect(coach.control('Next set')).toBeInViewport();
  await coach.tap('Change lineup', 'Start set');
  await expect(coach.control('Pass 3')).toBeEnabled();
});

test('each live match has its Resume, and a latecomer can join one', async ({
  coach,
  live,
}) => {
  const early = players.filter(({number}) => number !== 8);
  const second = startMatch({id: 'second', date: '2026-12-13', players: early});
  await coach.open({matches: [startMatch(), play(second, 'u')]});
  await expect(coach.control('Resume')).toHaveCount(2);
  await coach.control('Resume').first().tap();
  await coach.tap('Substitution', 'Add 8 Eva to this match');
  await coach.tapInSheet('8 Eva', /^Zone 2/);
  await live.expectCourt([3, 8, 12, 9, 4, 1]);
  await live.expectScore(1, 0);
});
