import maxBy from 'lodash/maxBy';

import type {Rate} from '../stats/rate';
import {gapBetween, sumRates} from './confidence';
import {
  PHASE_RATES,
  TAGGED_ENDINGS,
  type Phase,
  type RallyCounts,
  type TaggedEnding,
} from './counts';

const MIN_OCCURRENCES = 3;
const MIN_SHARE_OF_GAP = 1 / 3;
const LOWEST_GOOD_PASS = 2;

/** Something tagged that happens more often in a rotation than in the others. */
export interface Cause {
  kind: TaggedEnding | 'poorPass' | 'goodPass';
  here: Rate;
  elsewhere: Rate;
  /** How many of the rallies won or lost beyond the usual it accounts for. */
  points: number;
}

function surplus(here: Rate, elsewhere: Rate): number {
  return gapBetween(here, elsewhere) * here.total;
}

function sideOutAfter({sideOutByPass}: RallyCounts, isGood: boolean): Rate {
  return sumRates(
    sideOutByPass.filter((_, grade) => grade >= LOWEST_GOOD_PASS === isGood),
  );
}

/** A pass is worth the side-out gap between good and poor passes. */
function passingCause(
  group: RallyCounts,
  others: RallyCounts,
  isGood: boolean,
): Cause {
  const [here, elsewhere] = [group, others].map(counts => ({
    count: sideOutAfter(counts, isGood).total,
    total: sumRates(counts.sideOutByPass).total,
  }));
  const [afterGood, afterPoor] = [true, false].map(good =>
    sumRates([sideOutAfter(group, good), sideOutAfter(others, good)]),
  );
  const worth = Math.max(0, gapBetween(afterGood, afterPoor));
  return {
    kind: isGood ? 'goodPass' : 'poorPass',
    here,
    elsewhere,
    points: surplus(here, elsewhere) * worth,
  };
}

/** The tag that accounts for most of a rotation's gap to the others, if any accounts for much. */
export function likeliestCause(
  group: RallyCounts,
  others: RallyCounts,
  phase: Phase,
): Cause | null {
  const rateOf = PHASE_RATES[phase];
  const gap = surplus(rateOf(group.points), rateOf(others.points));
  const causes = TAGGED_ENDINGS[gap > 0 ? 'us' : 'them'].map((kind): Cause => {
    const [here, elsewhere] = [group, others].map(({endings, points}) => ({
      count: endings[phase][kind],
      total: rateOf(points).total,
    }));
    return {kind, here, elsewhere, points: surplus(here, elsewhere)};
  });
  if (phase === 'sideOut') {
    causes.push(passingCause(group, others, gap > 0));
  }
  const weighty = causes.filter(
    ({here, points}) =>
      here.count >= MIN_OCCURRENCES &&
      points >= Math.abs(gap) * MIN_SHARE_OF_GAP,
  );
  return maxBy(weighty, 'points') ?? null;
}
