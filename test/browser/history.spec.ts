import {inventMatches, startMatch} from '../../dev/demo/matches';
import {play, tag, toScore} from '../support/play';
import {expect, test} from './support/fixtures';
import {rowOf} from './support/tables';

const ANY_MATCH = / · \d+ \w+ 2026 · /;

test('check 11: two matches are compared side by side @tablet', async ({
  coach,
}) => {
  const first = startMatch({id: 'a', bestOf: 3, date: '2026-12-05'});
  const second = startMatch({id: 'b', bestOf: 3, opponent: 'Old Mill'});
  await coach.open({
    matches: [
      play(tag(first, '9 kill'), `${toScore(25, 20)}|${toScore(25, 10)}`),
      play(tag(second, '9 attack'), `${toScore(18, 25)}|${toScore(24, 26)}`),
      startMatch({opponent: 'Still playing'}),
    ],
  });
  await coach.tap('History', 'Compare');
  await expect(coach.page.getByRole('checkbox')).toHaveCount(2);
  await coach.tap(/^Old Mill/, /^Northside/);

  await expect(rowOf(coach, 'Totals', 'Points won')).toHaveText(['50', '42']);
  await expect(rowOf(coach, 'Totals', 'Points lost')).toHaveText(['30', '51']);
  await expect(rowOf(coach, 'Attack success', '9 Kim')).toHaveText([
    '100%1/1',
    '0%0/1',
  ]);
  const charts = coach.page.getByRole('img', {name: /^Rotation 1/});
  await expect(charts).toHaveCount(2);
  const [one, other] = await charts.evaluateAll(nodes =>
    nodes.map(
      chart =>
        Number(chart.querySelector('rect')!.getAttribute('height')) /
        Number(chart.querySelector('text')!.textContent),
    ),
  );
  expect(one, 'the height of a point').toBeCloseTo(other);
});

test('check 12: a deleted match stays deleted @tablet', async ({coach}) => {
  await coach.open({matches: inventMatches(3)});
  await coach.tap('History');
  await expect(coach.text('3 matches')).toBeVisible();

  const row = coach.control(/^Old Mill/);
  await coach.drag(row, row, {
    steps: 0,
    whileHeld: () => coach.sheet.waitFor(),
  });
  await coach.tapInSheet('Delete');
  await coach.tap(/^Delete the match against Eastgate/);
  await coach.tapInSheet('Cancel');
  await expect(coach.control(ANY_MATCH)).toHaveCount(2);

  await coach.page.reload();
  await coach.tap('History');
  await expect(coach.text('2 matches')).toBeVisible();
  await expect(coach.control(ANY_MATCH)).toHaveText([/Northside/, /Eastgate/]);
});

test.describe('far west of Greenwich', () => {
  test.use({timezoneId: 'Pacific/Pago_Pago'});

  test('a deleted team’s matches keep their day, and are filtered and compared', async ({
    coach,
  }) => {
    const juniors = inventMatches(5).map(match => ({
      ...match,
      teamId: 'juniors',
      teamName: 'Juniors',
    }));
    await coach.open({matches: [startMatch(), ...juniors]});
    await coach.tap('History', /All teams/, 'Juniors (deleted)');
    await expect(coach.text('5 matches')).toBeVisible();
    await expect(coach.control(/^Northside/)).toContainText('11 Dec 2026');
    await coach.tap(/All results/, 'Live');
    await expect(coach.text('No such match')).toBeVisible();

    await coach.tap(
      'Compare',
      /^Northside/,
      /^Old Mill/,
      /^Eastgate/,
      /^Lakeview/,
    );
    await expect(rowOf(coach, 'Totals', 'Points won')).toHaveCount(4);
    await expect(coach.control(/^St Anne/)).toBeDisabled();
  });
});
