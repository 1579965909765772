import type {Rally} from '../match/replayed';
import {endingTag} from '../match/tags';
import type {Side} from '../scoring';
import {
  breakRate,
  pointTotals,
  sideOutRate,
  sumPointTotals,
  type PointTotals,
} from '../stats/pointTotals';
import {sumCounts, type Rate} from '../stats/rate';
import {sumRates} from './confidence';

/** Rallies that we receive, and rallies that we serve. */
export const PHASES = ['sideOut', 'breakPoint'] as const;
export type Phase = (typeof PHASES)[number];

export const PHASE_RATES: Record<Phase, (totals: PointTotals) => Rate> = {
  sideOut: sideOutRate,
  breakPoint: breakRate,
};

export const PASS_GRADES = [0, 1, 2, 3] as const;

/** The tags that end a rally, by who wins it. */
export const TAGGED_ENDINGS = {
  us: ['kill', 'ace', 'block', 'opponentError'],
  them: ['attackError', 'passError', 'serveError', 'blockError', 'setError'],
} as const;

const UNTAGGED_ENDINGS = {
  us: 'untaggedWon',
  them: 'untaggedLost',
} as const;

export type TaggedEnding = (typeof TAGGED_ENDINGS)[Side][number];
export type Ending = TaggedEnding | (typeof UNTAGGED_ENDINGS)[Side];
export type EndingCounts = Record<Ending, number>;

const NO_ENDINGS: EndingCounts = {
  kill: 0,
  ace: 0,
  block: 0,
  opponentError: 0,
  untaggedWon: 0,
  attackError: 0,
  passError: 0,
  serveError: 0,
  blockError: 0,
  setError: 0,
  untaggedLost: 0,
};

/** What is counted of some rallies. Counts of different rallies add up. */
export interface RallyCounts {
  points: PointTotals;
  endings: Record<Phase, EndingCounts>;
  /** The index is the pass grade. */
  sideOutByPass: Rate[];
  firstBall: Rate;
}

export function phaseOf({servingSide}: Pick<Rally, 'servingSide'>): Phase {
  return servingSide === 'us' ? 'breakPoint' : 'sideOut';
}

function endingOf({tags, winner}: Rally): Ending {
  const play = endingTag(tags)?.play as TaggedEnding | undefined;
  return play ?? UNTAGGED_ENDINGS[winner];
}

/** `attacksTagged` is `hasAttacksInPlay` of the whole match: without them every kill looks like a first ball. */
export function countRallies(
  rallies: readonly Rally[],
  attacksTagged: boolean,
): RallyCounts {
  const endings = {sideOut: {...NO_ENDINGS}, breakPoint: {...NO_ENDINGS}};
  const sideOutByPass = PASS_GRADES.map(() => ({count: 0, total: 0}));
  const firstBall = {count: 0, total: 0};
  for (const rally of rallies) {
    const {actions, winner} = rally;
    const phase = phaseOf(rally);
    endings[phase][endingOf(rally)] += 1;

    const passAt = actions.findIndex(({kind}) => kind === 'reception');
    if (phase !== 'sideOut' || passAt < 0) {
      continue;
    }
    const afterPass = sideOutByPass[actions[passAt].receptionGrade ?? 0];
    afterPass.total += 1;
    afterPass.count += winner === 'us' ? 1 : 0;
    if (attacksTagged) {
      const attack = actions.find(
        ({kind}, at) => at > passAt && kind === 'attack',
      );
      firstBall.total += 1;
      firstBall.count += attack?.outcome === 'success' ? 1 : 0;
    }
  }
  return {points: pointTotals(rallies), endings, sideOutByPass, firstBall};
}

export function sumRallyCounts(parts: readonly RallyCounts[]): RallyCounts {
  const endingsIn = (phase: Phase): EndingCounts =>
    sumCounts(
      NO_ENDINGS,
      parts.map(({endings}) => endings[phase]),
    );
  return {
    points: sumPointTotals(parts.map(({points}) => points)),
    endings: {
      sideOut: endingsIn('sideOut'),
      breakPoint: endingsIn('breakPoint'),
    },
    sideOutByPass: PASS_GRADES.map(grade =>
      sumRates(parts.map(({sideOutByPass}) => sideOutByPass[grade])),
    ),
    firstBall: sumRates(parts.map(({firstBall}) => firstBall)),
  };
}

export interface EndingsOfSide {
  /** Those that happened, commonest first. */
  tagged: {ending: TaggedEnding; count: number}[];
  untagged: Rate;
}

/** How one side's points came about. */
export function endingsOf(
  {endings, points}: RallyCounts,
  winner: Side,
): EndingsOfSide {
  const countOf = (ending: Ending): number =>
    endings.sideOut[ending] + endings.breakPoint[ending];
  return {
    tagged: TAGGED_ENDINGS[winner]
      .map(ending => ({ending, count: countOf(ending)}))
      .filter(({count}) => count > 0)
      .sort((a, b) => b.count - a.count),
    untagged: {
      count: countOf(UNTAGGED_ENDINGS[winner]),
      total: winner === 'us' ? points.won : points.lost,
    },
  };
}

export function ralliesIn({won, lost}: PointTotals): number {
  return won + lost;
}
