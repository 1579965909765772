import {abandon, enter} from 'volleyball/match/recording';

import {twoSetters} from '../../dev/demo/club';
import {startMatch} from '../../dev/demo/matches';
import {play, tag} from '../support/play';
import {expect, test} from './support/fixtures';
import {rowOf} from './support/tables';

const points = (count: number) => 'u'.repeat(count);
const kill = record => play(tag(record, '9 kill'), 'u');

test('the report says what its figures leave out, and reopens the match', async ({
  coach,
}) => {
  const secondSet = enter(
    play(startMatch({bestOf: 3}), `t${points(25)}`),
    startMatch({lineup: twoSetters}).events[0],
  );
  await coach.open({matches: [kill(kill(kill(play(secondSet, points(22)))))]});
  await coach.tap(/^Northside/);

  await expect(coach.page.getByLabel('Set 1: 25–1')).toBeVisible();
  await expect(coach.page.getByLabel('MVP')).toContainText(/9 Kim.*Score 3/);
  await expect(rowOf(coach, 'Attack', '9 Kim')).toHaveText([
    '3',
    '3',
    '0',
    '100%3/3',
  ]);
  await expect(rowOf(coach, 'Attack', '7 Ana').last()).toHaveText('–');
  await expect(rowOf(coach, 'Side-out and break rates', 'R1')).toHaveText([
    '100%1/1',
    '96%25/26',
    '+25',
  ]);
  await expect(coach.text('No attack in play was tagged')).toBeVisible();
  await expect(coach.text('No serve was tagged')).toBeVisible();
  await expect(coach.text('The sets started differently')).toBeVisible();

  await coach.tap('Undo last rally');
  await expect(coach.sheet).toContainText('Set 2 · 25–0 · 9 Kim kill');
  await coach.tapInSheet('Undo rally');
  await expect(coach.control('Point us')).toBeVisible();
  await coach.page.reload();
  await expect(coach.text('24–0')).toBeVisible();
});

test('an abandoned match without tags has a chart and no MVP, and resumes', async ({
  coach,
}) => {
  await coach.open({matches: [abandon(play(startMatch(), 'uut'))]});
  await coach.tap(/^Northside/);
  await expect(coach.text('No player’s action was tagged')).toBeVisible();
  await expect(
    coach.page.getByLabel('Rotation 1: 2 won, 1 lost'),
  ).toBeVisible();
  await expect(coach.text('The sets started differently')).toHaveCount(0);

  await coach.tap('Resume', 'Point us', 'Back');
  await expect(coach.text('3–1')).toBeVisible();
});

test('a player’s page sums the counts of finished matches', async ({coach}) => {
  const finish = record => play(record, `${points(24)}|${points(25)}`);
  const start = (opponent: string) =>
    startMatch({id: opponent, opponent, bestOf: 3});
  await coach.open({
    matches: [
      finish(kill(start('Eastgate'))),
      finish(kill(tag(start('Lakeview'), '9 attack', '9 attack', '9 attack'))),
      abandon(kill(start('Northside'))),
    ],
  });
  await coach.tap(/^Harbour/, 'Statistics of 9 Kim');
  await expect(coach.text('2 finished matches')).toBeVisible();
  await expect(
    coach.page.getByLabel('Attack success · 40% · 2/5'),
  ).toBeVisible();
  await expect(rowOf(coach, 'Attack', 'Lakeview').last()).toHaveText('25%1/4');

  await coach.tap('Back', 'Statistics of 2 Bea');
  await expect(coach.text('No statistics yet')).toBeVisible();
});
