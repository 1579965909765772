import fc from 'fast-check';

import {teamSaved} from 'data/redux/club';
import {NewerFormatError} from 'data/storage/rows';

import {team} from '../../../dev/demo/club';
import {inventMatches, startMatch} from '../../../dev/demo/matches';
import {seededDatabase} from '../../support/seed';
import {everythingIn, launch, settled} from '../../support/store';

const matches = [startMatch(), ...inventMatches(2)];

const keyEnding = (database, end) =>
  [...database.rows.keys()].find(key => key.endsWith(end));

const anyDamage = fc.oneof(
  fc.nat().map(at => row => row.slice(0, at % row.length)),
  fc.jsonValue().map(data => () => JSON.stringify({version: 1, data: {data}})),
  fc.constant(() => undefined),
);

function damage(database, key, harm) {
  const row = harm(database.rows.get(key));
  if (row === undefined) {
    database.rows.delete(key);
  } else {
    database.rows.set(key, row);
  }
}

test('a damaged or missing club or index opens no store, and nothing is written', async () => {
  const intact = await seededDatabase({matches});
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('club', 'index', 'index/0'),
      anyDamage,
      async (name, harm) => {
        const database = intact.copy();
        damage(database, keyEnding(database, name), harm);
        const before = new Map(database.rows);
        await expect(launch(database)).rejects.toBeDefined();
        await settled();
        expect(database.rows).toEqual(before);
      },
    ),
  );
});

test('a failed read writes nothing, and a later launch finds everything', async () => {
  const database = await seededDatabase({matches});
  database.beforeRead = () => Promise.reject(new Error('locked'));
  await expect(launch(database)).rejects.toThrow('locked');
  expect((await everythingIn(await launch(database.copy()))).matches).toEqual(
    matches,
  );
});

test('a read that takes a minute is waited for', async () => {
  const database = await seededDatabase({matches});
  jest.useFakeTimers();
  database.beforeRead = () =>
    new Promise(resolve => setTimeout(resolve, 60_000));
  const opening = launch(database);
  await jest.advanceTimersByTimeAsync(600_000);
  jest.useRealTimers();
  expect((await opening).getState().matches.pages.flat()).toHaveLength(3);
  expect(database.writes).toEqual([]);
});

test('rows of a newer format are refused as such', async () => {
  const database = await seededDatabase();
  damage(database, 'index', row => row.replace('"version":1', '"version":2'));
  await expect(launch(database)).rejects.toBeInstanceOf(NewerFormatError);
});

test.each([
  ['live', 0, row => row.slice(0, 99)],
  ['finished', 1, row => row.replace('"winner":"us"', '"winner":"them"')],
])(
  'one unreadable %s match stays on disk and leaves the rest usable',
  async (_state, index, harm) => {
    const database = await seededDatabase({matches});
    const key = keyEnding(database, `/${matches[index].id}`);
    damage(database, key, harm);
    const damaged = database.rows.get(key);

    const store = await launch(database);
    store.dispatch(teamSaved({...team, name: 'Renamed'}));
    await settled();
    expect((await everythingIn(store)).matches).toEqual(
      matches.map((match, at) => (at === index ? null : match)),
    );
    expect(database.rows.get(key)).toBe(damaged);
  },
);
