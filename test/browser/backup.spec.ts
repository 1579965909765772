import {INDEX_KEY} from 'data/storage/rows';

import {inventMatches, startMatch} from '../../dev/demo/matches';
import {readFixture} from '../support/fixtures';
import {play, toScore} from '../support/play';
import {seededDatabase} from '../support/seed';
import {download, pickFile} from './support/files';
import {expect, test} from './support/fixtures';
import {writeRows} from './support/rows';
import {rowOf} from './support/tables';

const otherBackup = readFixture('backup-format-1.json');

async function openWithRow(coach, keyEnding: string, row: string) {
  const {rows} = await seededDatabase({matches: inventMatches(2)});
  rows.set(
    [...rows.keys()].find(key => key.endsWith(keyEnding))!,
    row,
  );
  await writeRows(coach.page, rows);
  await coach.open();
  return rows;
}

test('a backup brings back a live match, after asking', async ({coach}) => {
  await coach.open({matches: [play(startMatch(), toScore(10, 8))]});
  await coach.tap('Settings');
  const {name, text} = await download(coach, 'Export backup');
  expect(name).toMatch(/^rallywheel-backup-\d{4}-\d\d-\d\d\.json$/);

  await pickFile(coach, 'Import backup', text.slice(0, 900));
  await expect(coach.text(/cut off.*Nothing on this device/)).toBeVisible();

  await pickFile(coach, 'Import backup', otherBackup);
  await coach.tapInSheet('Cancel');
  await expect(coach.page.getByRole('alert')).toHaveCount(0);
  await pickFile(coach, 'Import backup', otherBackup);
  await expect(rowOf(coach, 'Replace all data?', 'Matches')).toHaveText([
    '1',
    '4',
  ]);
  await expect(coach.sheet).toContainText('1 match on this device is not in');
  await coach.tapInSheet('Replace');
  await expect(coach.text('Imported the backup, with 4')).toBeVisible();

  await pickFile(coach, 'Import backup', text);
  await coach.tapInSheet('Replace');
  await expect(coach.text('Imported the backup, with 1')).toBeVisible();
  await coach.tap('Back');
  await expect(coach.text('10–8')).toBeVisible();
  await expect(coach.control('Resume')).toHaveCount(1);
});

test('an export asks before leaving out an unreadable match', async ({
  coach,
}) => {
  await openWithRow(coach, 'match-1-1', '{');
  await coach.tap('Settings', 'Export backup');
  await expect(coach.text('1 match cannot be read')).toBeVisible();
  await expect(coach.text('Old Mill · 10 Dec 2026')).toBeVisible();
  const {text} = await download(coach, 'Export the rest');
  expect(JSON.parse(text).matches).toMatchObject([{opponent: 'Northside'}]);
});

test('an unreadable store is left alone until a backup is restored', async ({
  coach,
}) => {
  const rows = await openWithRow(coach, INDEX_KEY, '{');
  await coach.tap('Try again');
  await expect(coach.text('Your data cannot be read')).toBeVisible();
  const {text} = await download(coach, 'Export raw data');
  expect(new Map(JSON.parse(text).rows)).toEqual(rows);

  await pickFile(coach, 'Restore a backup', otherBackup);
  await coach.tapInSheet('Replace');
  await expect(coach.control(/^St Anne/)).toBeVisible();
});

test('data of a later release asks for an update', async ({coach}) => {
  await openWithRow(coach, INDEX_KEY, '{"version":2,"data":{}}');
  await expect(coach.text('Update Rallywheel')).toBeVisible();
});
