import type {MatchRecord} from 'volleyball/match/record';
import {enter} from 'volleyball/match/recording';
import type {Play} from 'volleyball/match/tags';
import type {Side} from 'volleyball/scoring';
import {sumRallyCounts} from 'volleyball/tactics/counts';
import {digestMatch} from 'volleyball/tactics/digest';
import {breakDown, PLACINGS, type Grouping} from 'volleyball/tactics/groups';

import {shirt} from '../../../dev/demo/club';

export function analyse(records: MatchRecord[], by: Grouping = 'rotation') {
  return breakDown(records.flatMap(digestMatch), PLACINGS[by]);
}

/** Enters rallies in which number 7 makes every play. */
export function tagged(record: MatchRecord, ...rallies: [Side, ...Play[]][]) {
  return rallies.reduce(
    (match, [winner, ...plays]) =>
      enter(match, {
        type: 'rally',
        winner,
        tags: plays.map(play => ({play, by: shirt(7)})),
      }),
    record,
  );
}

/** Six rotations that each received and served `rallies`, and broke 40% of the time. */
export function totalsWithSideOuts(counts: number[], rallies = 100) {
  const breakPoints = 0.4 * rallies;
  return counts.map(sideOuts => ({
    sideOuts,
    breakPoints,
    received: rallies,
    served: rallies,
    won: sideOuts + breakPoints,
    lost: 2 * rallies - sideOuts - breakPoints,
  }));
}

export function groupsWithSideOuts(counts: number[], rallies?: number) {
  return totalsWithSideOuts(counts, rallies).map(points => ({
    ...sumRallyCounts([]),
    points,
  }));
}
