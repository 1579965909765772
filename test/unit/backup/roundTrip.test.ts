import fc from 'fast-check';
import noop from 'lodash/noop';

import {MAX_BACKUP_BYTES} from 'data/backup/format';
import {writeBackup} from 'data/backup/writeBackup';
import {
  courtThemeChosen,
  lineupDeleted,
  playerDeleted,
  playerSaved,
  teamDeleted,
  teamSaved,
} from 'data/redux/club';
import {nameInput} from 'data/schemas/inputs';
import {abandon} from 'volleyball/match/recording';
import {POSITIONS} from 'volleyball/team';

import {firstSix, players, team} from '../../../dev/demo/club';
import {inventMatches} from '../../../dev/demo/matches';
import {anyMatch} from '../../support/arbitraryMatch';
import {exportFrom, importInto, MemoryFiles} from '../../support/backup';
import {readFixture} from '../../support/fixtures';
import {MemoryDatabase} from '../../support/MemoryDatabase';
import {seededDatabase} from '../../support/seed';
import {everythingIn, launch} from '../../support/store';

/** What a new phone holds after importing the file and restarting. */
async function onNewPhone(file: string) {
  const database = new MemoryDatabase();
  expect(await importInto(await launch(database), file)).toBeNull();
  return everythingIn(await launch(database.copy()));
}

const anyName = fc
  .oneof(
    fc.string({unit: 'binary', maxLength: 40, size: 'max'}),
    fc.constantFrom('\uFFFD', '"]}', '\\u0041', '%{name}', '\ud83c'),
  )
  .map(typed => nameInput.safeParse(typed).data ?? 'Mia');

const anyClubEdit = fc.oneof(
  fc
    .record({
      player: fc.constantFrom(...players),
      name: anyName,
      position: fc.constantFrom(...POSITIONS),
      active: fc.boolean(),
    })
    .map(({player, ...changes}) => playerSaved({...player, ...changes})),
  fc.constantFrom(...players).map(({id}) => playerDeleted(id)),
  anyName.map(name => teamSaved({...team, id: 'second', name})),
  fc.constantFrom(lineupDeleted(firstSix.id), courtThemeChosen('plum')),
);

const anySeason = fc
  .array(fc.tuple(anyMatch, anyName, fc.boolean()), {maxLength: 3})
  .map(entries =>
    entries.map(([match, opponent, isAbandoned], at) => ({
      ...(isAbandoned ? abandon(match) : match),
      id: `match-${at}`,
      opponent,
    })),
  );

test('export, wipe and import give the same data', () =>
  fc.assert(
    fc.asyncProperty(
      anySeason,
      fc.nat(12),
      fc.array(anyClubEdit),
      fc.nat(4),
      async (season, finished, edits, teamFate) => {
        const matches = [...season, ...inventMatches(finished, finished)];
        const store = await launch(await seededDatabase({matches}));
        edits.forEach(edit => store.dispatch(edit));
        if (teamFate === 0) {
          store.dispatch(teamDeleted(team.id));
        }
        expect(await onNewPhone(await exportFrom(store))).toEqual(
          await everythingIn(store),
        );
      },
    ),
    {numRuns: 15},
  ));

describe('a backup saved again by an editor imports the same', () => {
  const original = readFixture('backup-format-1.json');
  const reversed = (_key, value) =>
    value?.constructor === Object
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;

  test.each([
    ['a byte-order mark', `\uFEFF${original}`],
    ['CRLF', original.replaceAll('\n', '\r\n')],
    ['blank lines', `\n\n${original}  \n`],
    ['indentation', JSON.stringify(JSON.parse(original), null, '\t')],
    ['local times', original.replaceAll('T18:00:00.000Z', ' 23:30:00+05:30')],
    ['another key order', JSON.stringify(JSON.parse(original), reversed)],
  ])('with %s', async (_change, file) => {
    expect(await onNewPhone(file)).toEqual(await onNewPhone(original));
  });
});

test('the size limit holds 3,000 fully tagged matches twice over', async () => {
  const store = await launch(
    await seededDatabase({matches: inventMatches(10)}),
  );
  const bytes = Buffer.byteLength(await exportFrom(store));
  expect(2 * 300 * bytes).toBeLessThan(MAX_BACKUP_BYTES);
});

test('an export names the matches that it cannot read, and holds the rest', async () => {
  const matches = inventMatches(12, 1, {tagging: 'none'});
  const database = await seededDatabase({matches});
  const damagedKeys = [...database.rows.keys()].slice(0, 10);
  damagedKeys.forEach(key => database.rows.set(key, '{'));
  const files = new MemoryFiles();

  const store = await launch(database);
  const {leftOut} = await store.dispatch(writeBackup(files, noop));
  expect(leftOut.map(({id}) => id)).toEqual(
    matches.slice(0, 10).map(({id}) => id),
  );
  expect((await onNewPhone(files.text!)).matches).toEqual(matches.slice(10));
});

test.each([0, 1, 2])('a full disk at piece %i leaves no file', async piece => {
  const store = await launch(await seededDatabase({matches: inventMatches(1)}));
  const files = new MemoryFiles();
  let appends = 0;
  files.beforeAppend = () => {
    if (appends++ === piece) {
      throw new Error('Disk full');
    }
  };
  await expect(store.dispatch(writeBackup(files, noop))).rejects.toThrow(
    'full',
  );
  expect(files.text).toBeNull();
});
