import fc from 'fast-check';

import {teamSaved} from 'data/redux/club';
import {
  changeMatch,
  matchClosed,
  matchDeleted,
  matchLoaded,
  matchSaved,
  readMatch,
} from 'data/redux/matches';
import {saveRetried} from 'data/redux/saving';
import {selectRecord, selectSaveHasFailed} from 'data/redux/selectors';
import {PAGE_SIZE} from 'data/storage/pages';
import {enter} from 'volleyball/match/recording';
import {summaryOf} from 'volleyball/match/summary';

import {club, team} from '../../../dev/demo/club';
import {inventMatches, playOut, startMatch} from '../../../dev/demo/matches';
import {seededRandom} from '../../../dev/demo/random';
import {anyMatch} from '../../support/arbitraryMatch';
import {MemoryDatabase} from '../../support/MemoryDatabase';
import {play} from '../../support/play';
import {seededDatabase} from '../../support/seed';
import {everythingIn, launch, settled} from '../../support/store';

const start = startMatch({bestOf: 3});
const {id, events} = playOut(start, 7);
const enterEvent = event => changeMatch(id, record => enter(record, event));
const failAlways = () => Promise.reject(new Error('disk full'));

async function afterRestart(database: MemoryDatabase) {
  return everythingIn(await launch(database.copy()));
}

test('save then load changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(anyMatch, async record => {
      const database = await seededDatabase();
      (await launch(database)).dispatch(matchSaved(record));
      await settled();
      expect(await afterRestart(database)).toEqual({club, matches: [record]});
    }),
    {numRuns: 50},
  );
});

test('a kill at every write of a match loses no saved rally', async () => {
  const database = new MemoryDatabase();
  const store = await launch(database);
  await settled();
  const killed: MemoryDatabase[] = [];
  database.afterChange = () => killed.push(database.copy());

  for (const action of [
    matchSaved(start),
    ...events.slice(1).map(enterEvent),
  ]) {
    store.dispatch(action);
    await settled();
  }

  expect(killed).toHaveLength(events.length);
  for (const [index, copy] of killed.entries()) {
    const restarted = await launch(copy);
    const [record] = (await everythingIn(restarted)).matches;
    expect(record.events).toEqual(events.slice(0, index + 1));
    expect(restarted.getState().matches.pages.flat()).toEqual([
      summaryOf(record),
    ]);
  }
});

test.each([1, 2, 3])(
  'randomly failing writes lose nothing reported as saved (seed %i)',
  async seed => {
    const random = seededRandom(seed);
    const database = await seededDatabase({matches: [start]});
    const store = await launch(database);
    let saved = 1;

    for (const [index, event] of events.slice(1).entries()) {
      const fails = random.chance(0.4);
      database.beforeChange = fails ? failAlways : () => {};
      store.dispatch(enterEvent(event));
      await settled();
      saved = fails ? saved : index + 2;
      expect(selectSaveHasFailed(store.getState())).toBe(fails);
      expect((await afterRestart(database)).matches[0].events).toHaveLength(
        saved,
      );
    }
  },
);

test('a match that ends and is closed while writes fail is saved by the next action', async () => {
  const database = await seededDatabase({matches: [start]});
  const store = await launch(database);
  database.beforeChange = failAlways;
  events.slice(1).forEach(event => store.dispatch(enterEvent(event)));
  store.dispatch(matchClosed(id));
  await settled();
  expect(selectRecord(store.getState(), id)).toBeUndefined();
  expect((await store.dispatch(readMatch(id))).events).toEqual(events);

  database.beforeChange = () => {};
  store.dispatch(saveRetried());
  await settled();
  expect(selectSaveHasFailed(store.getState())).toBe(false);
  expect((await afterRestart(database)).matches[0].events).toEqual(events);
});

test('a slow write is never overtaken', async () => {
  const database = await seededDatabase({matches: [start]});
  const store = await launch(database);
  const delays = [20, 0, 0];
  database.beforeChange = () =>
    new Promise(resolve => setTimeout(resolve, delays.shift()));
  for (const entry of 'utu') {
    store.dispatch(changeMatch(id, record => play(record, entry)));
    await settled();
  }
  await store.dispatch((_dispatch, _state, {storage}) => storage.save());
  expect((await afterRestart(database)).matches[0].events).toHaveLength(4);
});

describe('with a long history', () => {
  const history = inventMatches(2 * PAGE_SIZE + 5, 1, {tagging: 'none'});

  test('launch reads no finished match, and a rally writes only its own', async () => {
    const database = await seededDatabase({matches: [...history, start]});
    const read: string[] = [];
    database.beforeRead = keys => read.push(...keys);
    const store = await launch(database);
    const [ownKey, ...others] = read.filter(key => key.includes('/match/'));
    expect(others).toEqual([]);

    for (const event of events.slice(1)) {
      store.dispatch(enterEvent(event));
      await settled();
    }
    const written = database.writes.map(rows => Object.keys(rows));
    expect(written.pop()).toEqual([expect.stringMatching(/index\/2$/), ownKey]);
    expect(written).toEqual(events.slice(2).map(() => [ownKey]));
  });

  test('opening and closing a match writes nothing', async () => {
    const database = await seededDatabase({matches: history});
    const store = await launch(database);
    store.dispatch(matchLoaded(await store.dispatch(readMatch(history[3].id))));
    store.dispatch(matchClosed(history[3].id));
    await settled();
    expect(store.getState().matches.records).toEqual([]);
    expect(database.writes).toEqual([]);
  });

  test('a delete leaves every other match, wherever it is killed', async () => {
    const database = await seededDatabase({matches: history});
    const store = await launch(database);
    const killed: MemoryDatabase[] = [];
    database.afterChange = () => killed.push(database.copy());
    const gone = history[PAGE_SIZE - 1].id;
    store.dispatch(matchDeleted(gone));
    store.dispatch(teamSaved({...team, name: 'Renamed'}));
    await settled();

    expect([...database.rows.keys()].filter(key => key.endsWith(gone))).toEqual(
      [],
    );
    for (const copy of killed) {
      const {matches} = await afterRestart(copy);
      expect(matches.map(match => match.id)).toEqual(
        history.map(match => match.id).filter(other => other !== gone),
      );
    }
  });
});
