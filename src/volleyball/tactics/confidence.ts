import {sumCounts, type Rate} from '../stats/rate';

const Z_95 = 1.959964;

/** Below this many rallies on either side, no difference is called clear. */
export const MIN_CLEAR_RALLIES = 10;

export interface Range {
  low: number;
  high: number;
}

export function sumRates(rates: Iterable<Rate>): Rate {
  return sumCounts({count: 0, total: 0}, rates);
}

/** The 95% Wilson interval. Null for a rate over nothing. */
export function likelyRange({count, total}: Rate): Range | null {
  if (total === 0) {
    return null;
  }
  const squared = Z_95 ** 2;
  const centre = (count + squared / 2) / (total + squared);
  const reach =
    (Z_95 * Math.sqrt((count * (total - count)) / total + squared / 4)) /
    (total + squared);
  return {low: Math.max(0, centre - reach), high: Math.min(1, centre + reach)};
}

/** How far the first rate is above the second. Zero if either is over nothing. */
export function gapBetween(first: Rate, second: Rate): number {
  return first.total === 0 || second.total === 0
    ? 0
    : first.count / first.total - second.count / second.total;
}

/** The gap in standard errors: the pooled two-proportion z. */
export function zScore(first: Rate, second: Rate): number {
  const gap = gapBetween(first, second);
  if (gap === 0) {
    return 0;
  }
  const pooled = (first.count + second.count) / (first.total + second.total);
  const variance = pooled * (1 - pooled) * (1 / first.total + 1 / second.total);
  return gap / Math.sqrt(variance);
}

export function differClearly(first: Rate, second: Rate, z: number): boolean {
  return (
    Math.min(first.total, second.total) >= MIN_CLEAR_RALLIES &&
    Math.abs(zScore(first, second)) > z
  );
}
