import noop from 'lodash/noop';

import {readBackup} from 'data/backup/readBackup';
import {restoreBackup, restoreOverUnreadable} from 'data/backup/restore';
import {writeRawRows} from 'data/backup/writeRawRows';
import {purchaseChecked} from 'data/redux/club';
import {CLUB_KEY, INDEX_KEY} from 'data/storage/rows';

import {club, team} from '../../../dev/demo/club';
import {startMatch} from '../../../dev/demo/matches';
import {
  exportFrom,
  importInto,
  MemoryFiles,
  picked,
} from '../../support/backup';
import {MemoryDatabase} from '../../support/MemoryDatabase';
import {play} from '../../support/play';
import {seededDatabase} from '../../support/seed';
import {everythingIn, launch, settled} from '../../support/store';

const purchases = [
  {productId: 'csv_export', active: true, checkedAt: team.createdAt},
];

// Enough matches for several batches and a second page of the index.
const backup = {
  exportedAt: team.createdAt,
  club: {...club, teams: [{...team, name: 'Imported'}]},
  matches: Array.from({length: 55}, (_, at) =>
    play(startMatch({id: `imported-${100 + at}`}), 'ut'),
  ),
};

const usedPhone = () =>
  seededDatabase({
    club: {...club, purchases},
    matches: [play(startMatch(), 'uut')],
  });

async function afterRestart(database: MemoryDatabase) {
  return everythingIn(await launch(database.copy()));
}

describe.each([
  ['a used phone', usedPhone],
  ['a new phone', async () => new MemoryDatabase()],
])('an import on %s', (_phone, makeDatabase) => {
  test('killed at any write leaves all the old data or all the new', async () => {
    const database = await makeDatabase();
    const before = await afterRestart(database);
    const kills: MemoryDatabase[] = [];
    database.afterChange = () => kills.push(database.copy());
    await (await launch(database)).dispatch(restoreBackup(backup, noop));
    const after = await afterRestart(database);

    expect(after.matches).toEqual(backup.matches);
    expect(kills.length).toBeGreaterThan(8);
    for (const killed of kills) {
      const hasSwitched =
        killed.rows.get(INDEX_KEY) === database.rows.get(INDEX_KEY);
      expect(await afterRestart(killed)).toEqual(hasSwitched ? after : before);

      await (await launch(killed)).dispatch(restoreBackup(backup, noop));
      expect(killed.rows.size).toBe(database.rows.size);
    }
  });

  test('with the disk full from any write on changes nothing', async () => {
    let failures = 0;
    for (let room = 0; room === failures; room++) {
      const database = await makeDatabase();
      const store = await launch(database);
      const before = await everythingIn(store);
      database.beforeChange = () =>
        database.writes.length >= room &&
        Promise.reject(new Error('Disk full'));

      const hasFailed = await store.dispatch(restoreBackup(backup, noop)).then(
        () => false,
        () => true,
      );
      const shown = await everythingIn(store);
      expect(shown.matches).toEqual((hasFailed ? before : backup).matches);
      expect(shown.club.teams).toEqual(
        (hasFailed ? before : backup).club.teams,
      );
      expect(await afterRestart(database)).toEqual(shown);
      failures += Number(hasFailed);
    }
    expect(failures).toBeGreaterThan(8);
  });
});

test.each([0, 30, 55])(
  'cancelling after %i matches leaves no trace',
  async at => {
    const database = await usedPhone();
    const before = new Map(database.rows);
    const importing = (await launch(database)).dispatch(
      restoreBackup(backup, done => {
        if (done === at) {
          throw new Error('Cancelled');
        }
      }),
    );
    await expect(importing).rejects.toThrow('Cancelled');
    expect(database.rows).toEqual(before);
  },
);

test('an import neither grants nor removes purchases', async () => {
  const buyer = await launch(await usedPhone());
  const file = await exportFrom(buyer);
  expect(file).not.toContain('csv_export');
  expect(await importInto(buyer, file)).toBeNull();
  expect(buyer.getState().club.purchases).toEqual(purchases);

  const other = await launch(new MemoryDatabase());
  const edited = {...JSON.parse(file), club: {...club, purchases}};
  expect(await importInto(other, JSON.stringify(edited))).toBeNull();
  expect(other.getState().club.purchases).toEqual([]);
});

test('a purchase made during an import is kept', async () => {
  const database = await seededDatabase();
  const store = await launch(database);
  const importing = store.dispatch(restoreBackup(backup, noop));
  store.dispatch(purchaseChecked(purchases[0]));
  await importing;
  await settled();
  expect((await afterRestart(database)).club).toEqual({
    ...backup.club,
    purchases,
  });
});

describe('a database that will not open', () => {
  async function damagedPhone(key: string) {
    const database = await usedPhone();
    database.rows.set(key, '{"version":1,"da');
    await expect(launch(database)).rejects.toThrow();
    return database;
  }

  test.each([
    [INDEX_KEY, purchases],
    [CLUB_KEY, []],
  ])('is restored over a damaged %s row', async (key, kept) => {
    const database = await damagedPhone(key);
    await restoreOverUnreadable(database, backup, noop);
    expect(await afterRestart(database)).toEqual({
      club: {...backup.club, purchases: kept},
      matches: backup.matches,
    });
  });

  test('keeps every old row until the restore has switched over', async () => {
    const database = await damagedPhone(INDEX_KEY);
    const before = Object.fromEntries(database.rows);
    const kills: Record<string, string>[] = [];
    database.afterChange = () => kills.push(Object.fromEntries(database.rows));
    await restoreOverUnreadable(database, backup, noop);

    const early = kills.filter(rows => rows[INDEX_KEY] === before[INDEX_KEY]);
    expect(early).toHaveLength(8);
    early.forEach(rows => expect(rows).toMatchObject(before));
  });

  test('exports its raw rows, and counts one that cannot be read', async () => {
    const database = await damagedPhone(INDEX_KEY);
    database.beforeRead = keys =>
      keys.includes(CLUB_KEY) && Promise.reject(new Error('Row too big'));
    const files = new MemoryFiles();

    const {unreadRows} = await writeRawRows({database, files}, noop);
    expect(unreadRows).toBe(1);
    expect(new Map(JSON.parse(files.text!).rows)).toEqual(
      new Map([...database.rows, [CLUB_KEY, null]]),
    );
    expect(database.writes).toEqual([]);
    await expect(readBackup(picked(files.text!), noop)).rejects.toThrow(
      'rawRows',
    );
  });
});
