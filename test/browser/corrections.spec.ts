import {startMatch} from '../../dev/demo/matches';
import {play, substitute, tag, toScore} from '../support/play';
import {expect, test} from './support/fixtures';

test('a winner is changed, and a rally inserted and deleted @tablet', async ({
  coach,
  live,
}) => {
  await live.resume(play(startMatch(), 'utu'));
  await coach.tap('Rally log', /^1–1/, 'Us', 'Save', 'Back');
  await live.expectScore(3, 0);
  await live.expectCourt([3, 7, 12, 9, 4, 1]);

  await coach.tap(
    'Rally log',
    /^3–0/,
    'Insert point them',
    /^1–0/,
    'Delete rally',
    'Apply',
    'Back',
  );
  await live.expectScore(2, 1);
  await expect(coach.text('Rotation 2')).toBeVisible();
});

test('the starting lineup and first serve are corrected at 2–1', async ({
  coach,
  live,
}) => {
  await live.resume(play(startMatch(), 'uut'));
  await coach.tap(
    'Rally log',
    /Starting lineup/,
    'They serve',
    /^Zone 2/,
    /^Zone 5/,
    'Save',
    'Back',
  );
  await live.expectScore(2, 1);
  await live.expectCourt([4, 12, 9, 7, 1, 3]);
});

test('a forgotten substitution is inserted, explained, and removed again', async ({
  coach,
  live,
}) => {
  await live.resume(play(tag(play(startMatch(), 'u'), '9 kill'), 'u'));
  await coach.tap(
    'Rally log',
    /^2–0/,
    'Insert substitution',
    /^Zone 4/,
    '5 Tess',
  );
  await expect(coach.sheet).toContainText(
    '“9 Kim kill” names a player on the bench',
  );
  await coach.tap('Apply, mend tags');
  await expect(
    coach.control(/^2–0.*5 Tess kill.*Front row 5 Tess/),
  ).toBeVisible();
  await expect(coach.control(/^1–0.*Front row 9 Kim/)).toBeVisible();

  await coach.tap(/5 Tess on for 9 Kim/, 'Apply, keep tags');
  await expect(coach.control(/^2–0/)).toContainText(
    '“5 Tess kill” names a player on the bench',
  );
});

test('an edit that would drop later entries changes nothing until it is confirmed', async ({
  coach,
  live,
}) => {
  await live.resume(
    play(substitute(play(startMatch(), toScore(24, 0)), 8, 4), 't'),
  );
  await coach.tap('Rally log', /^23–0/, 'Insert point us');
  await expect(coach.sheet).toContainText('The set would end at 25–0.');
  await expect(coach.sheet).toContainText(
    '24–0 · 8 Eva on for 4 Lea: the set would be over by then',
  );
  await expect(coach.sheet).toContainText('24–1 · Rally, point to them');
  await coach.tap('Cancel', 'Close', 'Back');
  await live.expectScore(24, 1);
});

test('tags are changed after the match, from the report', async ({
  coach,
  page,
}) => {
  await coach.open({
    matches: [
      play(startMatch({bestOf: 3}), `${toScore(25, 0)}|${toScore(25, 0)}`),
    ],
  });
  await coach.tap(/^Northside/, 'Rally log', 'Set 1', /^25–0/);
  await coach.tap('Add a tag', 'Attack', /^Zone 4/, 'Error');
  await expect(coach.sheet).toContainText('gives this point to the other side');
  await expect(coach.control('Save')).toHaveCount(0);
  await coach.tap('Add a tag', 'Attack', /^Zone 4/, 'Success', 'Save');
  await expect(coach.control(/^25–0.*9 Kim kill/)).toBeVisible();
  await page.reload();
  await coach.tap(/^Northside/);
  await expect(page.getByRole('group', {name: 'MVP'})).toContainText('9 Kim');
});

test('the rotation and serve are set by hand', async ({coach, live}) => {
  await live.resume(play(startMatch(), 'tu'));
  await coach.tap(
    'More',
    'Set rotation and serve',
    /^Rotation 6/,
    'They serve',
    'Save',
  );
  await live.expectScore(1, 1);
  await live.expectCourt([1, 3, 7, 12, 9, 4]);
});
