import fc from 'fast-check';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import {replay} from 'volleyball/match/replay';
import {SIDES} from 'volleyball/scoring';
import {playerLines, sumPlayerTotals} from 'volleyball/stats/playerTotals';
import {
  pointTotals,
  rotationTotals,
  sumPointTotals,
} from 'volleyball/stats/pointTotals';
import {sumRates} from 'volleyball/tactics/confidence';
import {endingsOf, ralliesIn} from 'volleyball/tactics/counts';
import {pointsPerServiceTurn, trendOf} from 'volleyball/tactics/detail';
import {GROUPINGS, pointsOf} from 'volleyball/tactics/groups';
import {ralliesOfGroup, stretchesOf} from 'volleyball/tactics/timeline';
import {timeoutFacts} from 'volleyball/tactics/timeout';

import {inventMatches} from '../../../dev/demo/matches';
import {anyMatch} from '../../support/arbitraryMatch';
import {setOf} from '../../support/play';
import {analyse} from './support';

const anyGrouping = fc.constantFrom(...GROUPINGS);

function forAnyMatch(check) {
  fc.assert(fc.property(anyMatch, anyGrouping, check), {numRuns: 25});
}

test('the rotations and the players have the figures of the report', () => {
  forAnyMatch(record => {
    const match = replay(record);
    const breakdown = analyse([record]);
    expect(pointsOf(breakdown)).toEqual(rotationTotals(match.rallies));

    const spells = breakdown.groups.flatMap(group => group.spells);
    for (const {player, totals} of playerLines(match)) {
      const parts = spells.flatMap(({players}) => players.get(player.id) ?? []);
      expect(sumPlayerTotals(parts)).toEqual(totals);
    }

    const {now, next} = timeoutFacts(record);
    const inSet = rotationTotals(setOf(record).rallies);
    expect(now.inSet).toEqual(inSet[setOf(record).court.rotation - 1]);
    expect(next.inSet).toEqual(inSet[now.rotation % 6]);
  });
});

test('every rally is in one group, or in a set counted as left out', () => {
  forAnyMatch((record, grouping) => {
    const played = replay(record).sets.filter(set => set.rallies.length > 0);
    const kept = played.filter(
      set => grouping === 'rotation' || set.startSetterZone !== null,
    );
    const {groups, team, setsLeftOut} = analyse([record], grouping);
    expect(setsLeftOut).toBe(played.length - kept.length);
    expect(team.points).toEqual(pointTotals(kept.flatMap(set => set.rallies)));

    groups.forEach(({points}, index) => {
      const listed = kept.flatMap(set => ralliesOfGroup(set, grouping, index));
      expect(pointTotals(listed)).toEqual(points);
    });
    for (const set of played) {
      expect(sumBy(stretchesOf(set, grouping), 'length')).toBe(
        set.rallies.length,
      );
    }
  });
});

test('the endings, passes and courts of a group add up to its rallies', () => {
  forAnyMatch((record, grouping) => {
    analyse([record], grouping).groups.forEach((group, index) => {
      const {points, endings, spells, sideOutByPass, firstBall} = group;
      expect(sum(Object.values(endings.sideOut))).toBe(points.received);
      expect(sum(Object.values(endings.breakPoint))).toBe(points.served);
      for (const side of SIDES) {
        const {tagged, untagged} = endingsOf(group, side);
        expect(sumBy(tagged, 'count') + untagged.count).toBe(
          side === 'us' ? points.won : points.lost,
        );
      }

      const passed = replay(record)
        .sets.flatMap(set => ralliesOfGroup(set, grouping, index))
        .filter(({actions}) => actions.some(({kind}) => kind === 'reception'));
      const {sideOuts: count, received: total} = pointTotals(passed);
      expect(sumRates(sideOutByPass)).toEqual({count, total});
      expect(firstBall.count).toBeLessThanOrEqual(count);

      const courts = spells.flatMap(spell => spell.courts);
      expect(sumBy(courts, 'rallies')).toBe(ralliesIn(points));
      const turns = pointsPerServiceTurn(spells).total;
      expect(turns).toBeGreaterThanOrEqual(points.served - points.breakPoints);
      expect(turns).toBeLessThanOrEqual(points.served);
    });
  });
});

test('a trend holds every match once, oldest first', () => {
  const season = inventMatches(30, 1, {tagging: 'none'});
  fc.assert(
    fc.property(fc.subarray(season, {minLength: 2}), matches => {
      const [group] = analyse(matches).groups;
      const {steps, earlier, later} = trendOf(group.spells);
      expect(steps.length).toBeLessThanOrEqual(12);
      for (const parts of [steps, [earlier, later]]) {
        expect(sumPointTotals(parts.map(part => part.points))).toEqual(
          group.points,
        );
        expect(
          parts.flatMap(part => part.matches.map(({date}) => date)),
        ).toEqual(matches.map(({date}) => date).sort());
      }
    }),
    {numRuns: 10},
  );
});
