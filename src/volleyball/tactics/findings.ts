import orderBy from 'lodash/orderBy';

import type {PointTotals} from '../stats/pointTotals';
import type {Rate} from '../stats/rate';
import {likeliestCause, type Cause} from './causes';
import {
  differClearly,
  gapBetween,
  MIN_CLEAR_RALLIES,
  sumRates,
  zScore,
} from './confidence';
import {
  PHASE_RATES,
  PHASES,
  sumRallyCounts,
  type Phase,
  type RallyCounts,
} from './counts';

const MAX_FINDINGS = 3;

/** A 5% risk of a false alarm, shared among twelve comparisons. */
const CLEAR_Z = 2.87;

// Less than any of these is not worth a coach's attention, even as a hint.
const MIN_RALLIES = 5;
const MIN_GAP = 0.05;
const MIN_Z = 1.28;

/** One group's rate in one phase against that of the other five. */
export interface Contrast {
  index: number;
  phase: Phase;
  here: Rate;
  elsewhere: Rate;
  isWeak: boolean;
  /** False while luck could explain the gap. */
  isClear: boolean;
}

export interface Finding extends Contrast {
  cause: Cause | null;
}

function evidence({here, elsewhere}: Contrast): number {
  return Math.abs(zScore(here, elsewhere));
}

function isWorthAHint(contrast: Contrast): boolean {
  const {here, elsewhere} = contrast;
  return (
    here.total >= MIN_RALLIES &&
    elsewhere.total >= MIN_CLEAR_RALLIES &&
    Math.abs(gapBetween(here, elsewhere)) >= MIN_GAP &&
    evidence(contrast) >= MIN_Z
  );
}

/** Six contrasts, in group order. */
export function contrastsIn(
  totals: readonly PointTotals[],
  phase: Phase,
): Contrast[] {
  const rates = totals.map(PHASE_RATES[phase]);
  const without = (indices: readonly number[]): Rate =>
    sumRates(rates.filter((_, at) => !indices.includes(at)));
  const contrasts = rates.map((here, index): Contrast => {
    const elsewhere = without([index]);
    const isWeak = gapBetween(here, elsewhere) < 0;
    return {index, phase, here, elsewhere, isWeak, isClear: false};
  });
  for (const contrast of orderBy(contrasts, evidence, 'desc')) {
    // One very weak rotation must not make five ordinary ones look strong.
    const opposites = contrasts
      .filter(({isClear, isWeak}) => isClear && isWeak !== contrast.isWeak)
      .map(({index}) => index);
    const rest = without([contrast.index, ...opposites]);
    contrast.isClear =
      differClearly(contrast.here, contrast.elsewhere, CLEAR_Z) &&
      differClearly(contrast.here, rest, CLEAR_Z) &&
      gapBetween(contrast.here, rest) < 0 === contrast.isWeak;
  }
  return contrasts;
}

/** Every clear contrast, and where there is none, the strongest hint each way. */
function notable(contrasts: readonly Contrast[]): Contrast[] {
  return [true, false].flatMap(weak => {
    const alike = contrasts.filter(({isWeak}) => isWeak === weak);
    const clear = alike.filter(({isClear}) => isClear);
    return clear.length > 0
      ? clear
      : orderBy(alike.filter(isWorthAHint), evidence, 'desc').slice(0, 1);
  });
}

/** Clear findings come first, and a weakness before a strength. */
export function findingsOf(groups: readonly RallyCounts[]): Finding[] {
  const totals = groups.map(({points}) => points);
  return orderBy(
    PHASES.flatMap(phase => notable(contrastsIn(totals, phase))),
    ['isClear', 'isWeak', evidence],
    ['desc', 'desc', 'desc'],
  )
    .slice(0, MAX_FINDINGS)
    .map(contrast => {
      const {index, phase} = contrast;
      const others = sumRallyCounts(groups.filter((_, at) => at !== index));
      return {...contrast, cause: likeliestCause(groups[index], others, phase)};
    });
}

/** The rallies behind the least played of the twelve rates. */
export function fewestRallies(totals: readonly PointTotals[]): number {
  return Math.min(
    ...totals.flatMap(({served, received}) => [served, received]),
  );
}

/** Whether having no finding says anything about the rotations. */
export function canCompare(totals: readonly PointTotals[]): boolean {
  return fewestRallies(totals) >= MIN_RALLIES;
}
