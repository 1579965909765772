import sortBy from 'lodash/sortBy';

import {restoreBackup} from 'data/backup/restore';
import {selectSaveHasFailed} from 'data/redux/selectors';
import {replay} from 'volleyball/match/replay';
import {summaryOf} from 'volleyball/match/summary';

import {seededRandom} from '../../../dev/demo/random';
import {MemoryDatabase} from '../../support/MemoryDatabase';
import {everythingIn, launch, settled} from '../../support/store';
import {standing} from './model';
import {MOVES, OPENING, type Walk} from './moves';

const STEPS = Number(process.env.STEPS ?? 2000);
const SEED = Number(process.env.SEED ?? 1);

function inModelTerms(record) {
  const {sets, winner, state} = replay(record);
  return {
    id: record.id,
    attackers: record.pendingTags.map(tag => tag.by),
    winner,
    state,
    sets: sets.map(({court, ...set}) => ({
      us: set.scoreUs,
      them: set.scoreThem,
      target: set.target,
      winner: set.winner,
      rotation: court.rotation,
      zones: court.zones,
      serving: court.serving,
      timeouts: set.timeouts.length,
      rallies: set.rallies.map(rally =>
        [
          rally.winner,
          rally.servingSide,
          rally.rotationIndex,
          ...rally.zonesBefore,
          ...rally.tags.map(tag => tag.by),
        ].join(),
      ),
    })),
  };
}

async function expectAgreement({store, model: {matches, ...club}}: Walk) {
  const stored = await everythingIn(store);
  const byId = items => sortBy(items, 'id');
  expect(stored.club).toMatchObject(club);
  expect(byId(stored.matches.map(inModelTerms))).toEqual(
    byId(
      matches.map(match => ({
        id: match.id,
        attackers: match.attackers,
        ...standing(match),
      })),
    ),
  );
  expect(byId(store.getState().matches.pages.flat())).toEqual(
    byId(stored.matches.map(summaryOf)),
  );
}

test(
  `${STEPS} random actions, with restarts and failing writes, agree with a model`,
  async () => {
    const random = seededRandom(SEED);
    let database = new MemoryDatabase();
    let ids = 0;
    const walk: Walk = {
      random,
      store: await launch(database),
      model: {teams: [], players: [], lineups: [], matches: []},
      nextId: () => `id${ids++}`,
    };
    OPENING.forEach(move => move(walk));
    await settled();
    let savedModel = {...walk.model};

    async function killAndRestart() {
      database = database.copy();
      database.beforeChange = () =>
        random.chance(0.2) && Promise.reject(new Error('disk full'));
      walk.store = await launch(database);
      walk.model = {...savedModel};
      await expectAgreement(walk);
    }

    async function restoreOwnData() {
      const restoring = walk.store.dispatch(
        restoreBackup(await everythingIn(walk.store), () => {}),
      );
      await restoring.catch(error => expect(error.message).toBe('disk full'));
    }

    for (let step = 0; step < STEPS; step++) {
      await (random.chance(0.005)
        ? restoreOwnData()
        : random.pick(MOVES)(walk));
      await settled();
      // Whatever the app does not flag as unsaved must survive a kill.
      if (!selectSaveHasFailed(walk.store.getState())) {
        savedModel = {...walk.model};
      }
      if (random.chance(0.02)) {
        await killAndRestart();
      }
    }
    await killAndRestart();
    expect(walk.model.matches.length).toBeGreaterThan(0);
  },
  30 * STEPS,
);
