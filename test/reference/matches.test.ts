import path from 'node:path';

import omit from 'lodash/omit';

import {changeMatch, matchSaved, readMatch} from 'data/redux/matches';
import {selectRecord} from 'data/redux/selectors';
import {addPendingTag, awardPoint, enter} from 'volleyball/match/recording';
import {replay} from 'volleyball/match/replay';
import {mvpOf} from 'volleyball/stats/mvp';
import {NO_PLAYER_TOTALS, playerLines} from 'volleyball/stats/playerTotals';
import {rotationTotals} from 'volleyball/stats/pointTotals';

import {shirt} from '../../dev/demo/club';
import {MemoryDatabase} from '../support/MemoryDatabase';
import {setOf} from '../support/play';
import {
  readReference,
  referenceEvents,
  referenceFiles,
  referenceStart,
} from '../support/reference';
import {launch, settled} from '../support/store';

/** Enters the match as the live screen would, then reads it back after a restart. */
async function recordThroughStore(reference) {
  const database = new MemoryDatabase();
  const store = await launch(database);
  const {id} = store.dispatch(matchSaved(referenceStart(reference))).payload;
  const change = step => store.dispatch(changeMatch(id, step));
  const liveSet = () => setOf(selectRecord(store.getState(), id)!);
  const seenLive = [];

  for (const event of referenceEvents(reference).slice(1)) {
    if (event.type !== 'rally') {
      change(record => enter(record, event));
      continue;
    }
    const {serving, zones, rotation} = liveSet().court;
    event.tags.forEach(tag => change(record => addPendingTag(record, tag)));
    change(record => awardPoint(record, event.winner));
    const {scoreUs, scoreThem} = liveSet();
    seenLive.push({serving, zones, rotation, score: [scoreUs, scoreThem]});
  }

  await settled();
  const restarted = await launch(database.copy());
  return {seenLive, record: (await restarted.dispatch(readMatch(id)))!};
}

test.each(referenceFiles().map(file => [path.basename(file), file]))(
  '%s',
  async (_name, file) => {
    const reference = readReference(file);
    const {seenLive, record} = await recordThroughStore(reference);
    const match = replay(record);

    const rallies = reference.sets
      .flatMap(set => set.events)
      .filter(event => event.type === 'rally')
      .map(({expect: {serving, zones, rotation, score}}) => ({
        serving,
        zones: zones.map(shirt),
        rotation,
        score,
      }));
    expect(seenLive).toEqual(rallies);
    expect(record.events).toHaveLength(referenceEvents(reference).length);
    expect(
      match.rallies.map(rally => ({
        serving: rally.servingSide,
        zones: rally.zonesBefore,
        rotation: rally.rotationIndex,
        score: [rally.scoreUs, rally.scoreThem],
      })),
    ).toEqual(rallies);
    expect(match.sets.map(set => [set.scoreUs, set.scoreThem])).toEqual(
      reference.sets.map(set => set.expect.score),
    );

    const mvp = mvpOf(match);
    const {winner, sets, rotations, players} = reference.expect;
    expect(match.winner).toBe(winner);
    expect([match.setsWon.us, match.setsWon.them]).toEqual(sets);
    expect(rotationTotals(match.rallies)).toEqual(rotations);
    expect(mvp && {number: mvp.player.number, score: mvp.score}).toEqual(
      reference.expect.mvp,
    );

    const lines = playerLines(match);
    const counts = (totals = NO_PLAYER_TOTALS) => omit(totals, 'ratedServes');
    for (const {number} of reference.roster) {
      const line = lines.find(({player}) => player.number === number);
      expect([number, counts(line?.totals)]).toEqual([
        number,
        counts(players[number]),
      ]);
    }
  },
);
