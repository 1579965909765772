import type {AppStore} from 'data/redux/store';
import {selectCourtTheme} from 'features/extras/purchases';
import {replay} from 'volleyball/match/replay';
import {redo} from 'volleyball/match/undo';
import {mvpOf} from 'volleyball/stats/mvp';
import {rotationTotals} from 'volleyball/stats/pointTotals';

import {importInto} from '../../support/backup';
import {readFixture} from '../../support/fixtures';
import {MemoryDatabase} from '../../support/MemoryDatabase';
import {setOf} from '../../support/play';
import {everythingIn, launch} from '../../support/store';

// Users hold data like these fixtures. Make the code open them; never edit them.

function scores(record) {
  return replay(record).sets.map(set => `${set.scoreUs}-${set.scoreThem}`);
}

async function expectFormat1Season(store: AppStore) {
  const {club, matches} = await everythingIn(store);
  expect(club.players).toHaveLength(14);
  expect(club.players[11]).toMatchObject({number: 15, name: 'Zoë'});
  expect(club.players[12]).toMatchObject({number: 17, active: false});
  expect(club.lineups[0]).toMatchObject({
    name: 'First six',
    libero: {servesFor: 'player-12'},
    substitutions: [{inId: 'player-02', atZone: 1, backAtZone: 4}],
    passers: ['player-01', 'player-04', 'player-07'],
  });
  expect(club.lineups[0].formations[0]![0]).toEqual({x: 0.85, y: 0.8});
  expect(club.lineups[1].zones[0]).toBeNull();

  expect(
    matches.map(match => [
      match!.teamName,
      replay(match!).state,
      scores(match),
    ]),
  ).toEqual([
    ['Harbour', 'live', ['2-1']],
    ['Harbour', 'live', ['1-1']],
    ['Harbour', 'finished', ['21-25', '29-27', '18-16']],
    ['Harbour Juniors', 'abandoned', ['3-2']],
  ]);
  const [live, undone, finished] = matches.map(match => match!);
  const kinds = [...live.events, ...finished.events].map(({type}) => type);
  expect([...new Set(kinds)].sort()).toEqual([
    'correction',
    'liberoChange',
    'liberoPartner',
    'rally',
    'setStart',
    'substitution',
    'timeout',
  ]);
  expect(live.pendingTags).toEqual([{play: 'pass2', by: 'player-07'}]);
  expect(setOf(live).court).toMatchObject({rotation: 2, serving: 'them'});
  expect(scores(redo(undone))).toEqual(['1-2']);

  const match = replay(finished);
  expect(match.sets[0].timeouts[0].note).toBe('Serve at their 5');
  expect(mvpOf(match)).toMatchObject({player: {name: 'Lea'}, score: 6});
  expect(
    rotationTotals(match.rallies).map(({won, lost}) => won - lost),
  ).toEqual([6, 1, 3, -4, -2, -4]);
}

test('a database of format 1 opens', async () => {
  const rows = JSON.parse(readFixture('database-format-1.json'));
  const store = await launch(new MemoryDatabase(Object.entries<string>(rows)));
  await expectFormat1Season(store);
  expect(selectCourtTheme(store.getState())).toBe('maple');
});

test('a backup of format 1 imports', async () => {
  const store = await launch(new MemoryDatabase());
  expect(
    await importInto(store, readFixture('backup-format-1.json')),
  ).toBeNull();
  await expectFormat1Season(store);
});
