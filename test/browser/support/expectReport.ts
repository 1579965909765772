import {expect} from '@playwright/test';

import type {Coach} from './Coach';

const COLUMNS = {
  Attack: ['attacks', 'kills', 'attackErrors'],
  Serve: ['serves', 'aces', 'serveErrors'],
  Reception: ['receptions', 'perfectReceptions', 'receptionGradeSum'],
  'Block and set': ['blockPoints', 'blockErrors', 'sets', 'assists'],
};

export async function expectScoresAndChart(
  {page}: Coach,
  setScores: number[][],
  rotations,
) {
  for (const [index, [us, them]] of setScores.entries()) {
    await expect(
      page.getByLabel(`Set ${index + 1}: ${us}–${them}`, {exact: true}),
    ).toBeVisible();
  }
  const name = rotations
    .map(
      ({won, lost}, index) => `Rotation ${index + 1}: ${won} won, ${lost} lost`,
    )
    .join('. ');
  await expect(page.getByRole('img', {name, exact: true})).toBeVisible();
}

/** `players` holds the totals by shirt number. Players with nothing but zeros may be absent on either side. */
export async function expectPlayerTables({page}: Coach, players, mvp) {
  const notAllZero = ([, ...counts]) => counts.some(Boolean);
  for (const [name, columns] of Object.entries(COLUMNS)) {
    const [, ...rows] = await page
      .getByRole('table', {name, exact: true})
      .getByRole('row')
      .evaluateAll(all =>
        all.map(row => [...row.children].map(cell => cell.innerText)),
      );
    // An average shows its counts below it, as "sum/passes".
    const countIn = cell => parseInt(cell.split('\n').at(-1), 10) || 0;
    expect(
      rows
        .map(row => row.slice(0, columns.length + 1).map(countIn))
        .filter(notAllZero),
    ).toEqual(
      Object.entries(players)
        .map(([number, totals]) => [
          Number(number),
          ...columns.map(column => totals[column]),
        ])
        .filter(notAllZero),
    );
  }
  if (mvp) {
    const score = String(mvp.score).replace('-', '−');
    await expect(page.getByRole('group', {name: 'MVP'})).toHaveText(
      new RegExp(`MVP\\s${mvp.number} .*\\sScore ${score}(\\s|$)`),
      {useInnerText: true},
    );
  } else {
    await expect(page.getByText('No MVP')).toBeVisible();
  }
}
