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
  /** Large enough for a hint. */
  isNotable: boolean;
}

export interface Finding extends Contrast {
  cause: Cause | null;
}

function evidence({
  here,
  elsewhere,
}: Pick<Contrast, 'here' | 'elsewhere'>): number {
  return Math.abs(zScore(here, elsewhere));
}

function hasRalliesForAHint(here: Rate, other: Rate): boolean {
  return here.total >= MIN_RALLIES && other.total >= MIN_CLEAR_RALLIES;
}

function isWorthAHint(here: Rate, other: Rate): boolean {
  return (
    hasRalliesForAHint(here, other) &&
    Math.abs(gapBetween(here, other)) >= MIN_GAP &&
    Math.abs(zScore(here, other)) >= MIN_Z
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
  const gaps = rates.map((here, index) => {
    const elsewhere = without([index]);
    return {
      index,
      phase,
      here,
      elsewhere,
      isWeak: gapBetween(here, elsewhere) < 0,
    };
  });
  const outliers = gaps.filter(gap =>
    differClearly(gap.here, gap.elsewhere, CLEAR_Z),
  );

  return gaps.map(gap => {
    // One or two very weak rotations must not make the ordinary ones look strong.
    const opposites = outliers.filter(({isWeak}) => isWeak !== gap.isWeak);
    const skewing = opposites.filter(
      other => opposites.length <= 2 && evidence(other) > evidence(gap),
    );
    const ordinary = without([gap, ...skewing].map(({index}) => index));
    const holds = (test: (other: Rate) => boolean): boolean =>
      gapBetween(gap.here, ordinary) < 0 === gap.isWeak &&
      [gap.elsewhere, ordinary].every(test);
    return {
      ...gap,
      isClear: holds(other => differClearly(gap.here, other, CLEAR_Z)),
      isNotable: holds(other => isWorthAHint(gap.here, other)),
    };
  });
}

/** Every clear contrast, and where there is none, the strongest hint each way. */
function notable(contrasts: readonly Contrast[]): Contrast[] {
  return [true, false].flatMap(weak => {
    const alike = contrasts.filter(({isWeak}) => isWeak === weak);
    const clear = alike.filter(({isClear}) => isClear);
    return clear.length > 0
      ? clear
      : orderBy(
          alike.filter(({isNotable}) => isNotable),
          evidence,
          'desc',
        ).slice(0, 1);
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

export type Verdict = 'weak' | 'strong' | 'low' | 'high' | 'level' | 'tooFew';

export function verdictOn(contrast: Contrast): Verdict {
  const {here, elsewhere, isWeak, isClear, isNotable} = contrast;
  if (isClear) {
    return isWeak ? 'weak' : 'strong';
  }
  if (isNotable) {
    return isWeak ? 'low' : 'high';
  }
  return hasRalliesForAHint(here, elsewhere) ? 'level' : 'tooFew';
}
