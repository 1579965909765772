import type {Rally} from '../match/replayed';
import {ROTATIONS} from '../zones';
import {sumCounts, type Rate} from './rate';

export interface PointTotals {
  won: number;
  lost: number;
  received: number;
  sideOuts: number;
  served: number;
  breakPoints: number;
}

type RallyResult = Pick<Rally, 'winner' | 'servingSide'>;

export function pointTotals(rallies: readonly RallyResult[]): PointTotals {
  let served = 0;
  let breakPoints = 0;
  let won = 0;
  for (const {winner, servingSide} of rallies) {
    const point = winner === 'us' ? 1 : 0;
    won += point;
    if (servingSide === 'us') {
      served += 1;
      breakPoints += point;
    }
  }
  return {
    won,
    lost: rallies.length - won,
    received: rallies.length - served,
    sideOuts: won - breakPoints,
    served,
    breakPoints,
  };
}

export function sumPointTotals(parts: Iterable<PointTotals>): PointTotals {
  return sumCounts(pointTotals([]), parts);
}

/** Six totals: index 0 is rotation 1. */
export function rotationTotals(rallies: readonly Rally[]): PointTotals[] {
  return ROTATIONS.map(rotation =>
    pointTotals(rallies.filter(rally => rally.rotationIndex === rotation)),
  );
}

export function sideOutRate({sideOuts, received}: PointTotals): Rate {
  return {count: sideOuts, total: received};
}

export function breakRate({breakPoints, served}: PointTotals): Rate {
  return {count: breakPoints, total: served};
}
