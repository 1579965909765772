import fc from 'fast-check';
import get from 'lodash/get';
import noop from 'lodash/noop';
import set from 'lodash/set';
import times from 'lodash/times';

import {MAX_BACKUP_BYTES} from 'data/backup/format';
import {readBackup} from 'data/backup/readBackup';
import {matchCsv} from 'features/extras/matchCsv';
import {eventInWords} from 'i18n/rallies';
import {replay} from 'volleyball/match/replay';

import {startMatch} from '../../../dev/demo/matches';
import {exportFrom, importInto} from '../../support/backup';
import {readFixture} from '../../support/fixtures';
import {seededDatabase} from '../../support/seed';
import {everythingIn, launch, settled} from '../../support/store';

const original = readFixture('backup-format-1.json');
const {club} = JSON.parse(original);

function withValue(path: string | string[], value: unknown) {
  return JSON.stringify(set(JSON.parse(original), path, value));
}

function copies(item: object, count: number) {
  return times(count, at => (at === 0 ? item : {...item, id: `copy-${at}`}));
}

/** Imports over other data, and checks that a refusal left every row alone. */
async function tryImport(file: string | Buffer) {
  const database = await seededDatabase({matches: [startMatch()]});
  const before = new Map(database.rows);
  const store = await launch(database);
  const state = store.getState();
  const message = await importInto(store, file);
  await settled();
  if (message !== null) {
    expect(message).not.toMatch(/undefined|\[missing/);
    expect(database.rows).toEqual(before);
    expect(store.getState()).toBe(state);
  }
  return {message, database};
}

test.each([
  ['is empty', ' \n'],
  ['not a Rallywheel backup', 'name,number\nMia,3'],
  ['not a Rallywheel backup', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  ['not a Rallywheel backup', '{"version":1,"teams":[]}'],
  ['not a Rallywheel backup', 'null'],
  ['cut off', original.slice(0, 5)],
  ['cut off', original.slice(0, -4)],
  ['not saved as UTF-8', Buffer.from(withValue('version', 1), 'latin1')],
  ['newer version', '{"format":"rallywheel-backup","version":2}'],
])('file %#: %s', async (cause, file) => {
  expect((await tryImport(file)).message).toContain(cause);
});

const rally = {type: 'rally', winner: 'us', tags: []};
const attack = {play: 'attack', by: 'player-07'};
const timeout = {type: 'timeout', side: 'us', note: '排'.repeat(200)};

test.each([
  ['version', 'version number is missing', undefined],
  ['version', 'version number is missing or not valid', '1'],
  ['matches', 'missing or invalid “matches”', undefined],
  ['club.players[2].number', 'invalid “club.players[2].number”', 100],
  ['club.players[2].number', '“Mia” has a shirt number that is used twice', 1],
  ['club.players[2].id', '“Mia” has the same id', 'player-01'],
  ['club.players[2].teamId', '“Mia” belongs to a team that is not', 'gone'],
  ['club.teams[1]', '“Harbour” has the same id', club.teams[0]],
  ['club.teams', 'more than 40 teams', copies(club.teams[0], 41)],
  ['club.players', 'too large', copies(club.players[0], 21_000)],
  ['club.lineups', 'more than 10 lineups', copies(club.lineups[0], 11)],
  ['club.lineups[1].id', '“Two setters” has the same id', 'first-six'],
  ['club.lineups[0].teamId', '“First six” belongs to a team', 'gone'],
  ['club.lineups[0].zones[0]', 'names a player who is not', 'gone'],
  ['club.lineups[0].passers[0]', 'names a player who is not', 'gone'],
  ['club.lineups[0].zones[0]', 'one player in two places', 'player-07'],
  ['matches[1].id', '“St Anne’s” on 5 Dec 2026 has the same id', 'abandoned'],
  [
    'matches[1].date',
    'match number 2 has a missing or invalid “date”',
    '2026-02-30',
  ],
  ['matches[1].events[1].winner', 'tags contradict its winner', 'them'],
  ['matches[1].events[1].tags[0].by', 'names a player who is not', 'gone'],
  ['matches[1].events[0].plan.substitutions[0].inId', 'names a player', 'gone'],
  ['matches[1].undone', 'goes on after its last point', [[rally]]],
  ['matches[0].events[0]', 'no set is in play', rally],
  ['matches[0].rosterSnapshot[1].number', 'used twice', 1],
  ['matches[0].events[1].tags', 'more than 99 tags', Array(100).fill(attack)],
  ['matches[0].undone', 'too large', [Array(3200).fill(timeout)]],
])('a wrong %s: %s', async (path, cause, value) => {
  expect((await tryImport(withValue(path, value))).message).toContain(cause);
});

test('a file over the limit is refused unread', async () => {
  const file = {bytes: MAX_BACKUP_BYTES + 1, readText: jest.fn()};
  await expect(readBackup(file, noop)).rejects.toThrow('tooLarge');
  expect(file.readText).not.toHaveBeenCalled();
});

/** Long lists give only their first items, so that rallies do not crowd out the rest. */
function pathsIn(value: unknown): string[][] {
  return Object.entries(value instanceof Object ? value : {})
    .slice(0, 16)
    .flatMap(([key, inner]) => [
      [key],
      ...pathsIn(inner).map(path => [key, ...path]),
    ]);
}

test('a mutated backup is refused with nothing changed, or imports and works', () => {
  const json = JSON.parse(original);
  const anyPath = fc.constantFrom(...pathsIn(json));
  const anyPlace = fc.nat(original.length);
  const anyValue = fc.oneof(
    fc.jsonValue({maxDepth: 1}),
    fc.constantFrom(undefined, null, [], true, 0, 6, '__proto__', 'player-18'),
    anyPath.map(path => get(json, path)),
  );
  const anyMutation = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.tuple(anyPath, anyValue).map(edit => withValue(...edit)),
    },
    anyPlace.map(at => original.slice(0, at)),
    fc
      .tuple(anyPlace, fc.string({maxLength: 2}))
      .map(
        ([at, text]) => original.slice(0, at) + text + original.slice(at + 1),
      ),
  );
  return fc.assert(
    fc.asyncProperty(anyMutation, async file => {
      const {message, database} = await tryImport(file);
      if (message === null) {
        const store = await launch(database.copy());
        for (const record of (await everythingIn(store)).matches) {
          const match = replay(record!);
          const log = record!.events.map(e => eventInWords(e, match.roster));
          expect(log + matchCsv(match)).not.toMatch(/NaN|undefined/);
        }
        expect(await importInto(store, await exportFrom(store))).toBeNull();
      }
    }),
    {numRuns: 200},
  );
});
