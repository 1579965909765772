import maxBy from 'lodash/maxBy';
import mean from 'lodash/mean';
import orderBy from 'lodash/orderBy';

import {SET_TARGET, type Side} from '../scoring';
import {sumPointTotals, type PointTotals} from '../stats/pointTotals';
import {valueOfRate} from '../stats/rate';
import {ROTATIONS} from '../zones';
import {MIN_CLEAR_RALLIES} from './confidence';
import {PHASE_RATES, PHASES, type Phase} from './counts';
import {contrastsIn, fewestRallies} from './findings';
import {setChances, type RallyChances, type SetChances} from './forecast';

/** Each rotation's rate is mixed with this many rallies at the team's rate. */
const TEAM_WEIGHT = 50;

/** A smaller gap in the chance of winning a set hardly matters. */
const MIN_WORTHWHILE_GAP = 0.02;

/** A forecast is a rough guess while any of its twelve rates has fewer rallies. */
const MIN_SOLID_RALLIES = 20;

const EVERY_GROUP = ROTATIONS.map((_, index) => index);

export function canForecast(totals: readonly PointTotals[]): boolean {
  return fewestRallies([sumPointTotals(totals)]) >= MIN_CLEAR_RALLIES;
}

export function isThin(totals: readonly PointTotals[]): boolean {
  return fewestRallies(totals) < MIN_SOLID_RALLIES;
}

function teamChance(totals: readonly PointTotals[], phase: Phase): number {
  return valueOfRate(PHASE_RATES[phase](sumPointTotals(totals))) ?? 0;
}

/** Recorded rates pulled toward the team's, the more so the fewer rallies they rest on. */
export function rallyChances(totals: readonly PointTotals[]): RallyChances {
  function pulled(phase: Phase): number[] {
    const prior = TEAM_WEIGHT * teamChance(totals, phase);
    return totals
      .map(PHASE_RATES[phase])
      .map(({count, total}) => (count + prior) / (total + TEAM_WEIGHT));
  }
  return {sideOut: pulled('sideOut'), breakPoint: pulled('breakPoint')};
}

export interface StartChoice {
  best: number;
  bestChance: number;
  worstChance: number;
  matters: boolean;
}

export interface StartOutlook {
  chances: SetChances;
  /** By who serves first. */
  choices: Record<Side, StartChoice>;
  /** Who should serve first if we win the toss. Null if it hardly matters. */
  toss: Side | null;
  isThin: boolean;
  /** A start is recommended though no rotation differs clearly from the others. */
  mayBeLuck: boolean;
}

/** Chooses among the `allowed` groups only. Null while there is too little to go on. */
export function startOutlook(
  totals: readonly PointTotals[],
  target: number,
  allowed: readonly number[] = EVERY_GROUP,
): StartOutlook | null {
  if (!canForecast(totals) || allowed.length === 0) {
    return null;
  }
  const chances = setChances(rallyChances(totals), target);

  function choose(from: readonly number[]): StartChoice {
    const best = maxBy(allowed, index => from[index]) ?? allowed[0];
    const worstChance = Math.min(...allowed.map(index => from[index]));
    const matters = from[best] - worstChance >= MIN_WORTHWHILE_GAP;
    return {best, bestChance: from[best], worstChance, matters};
  }

  const choices = {us: choose(chances.us), them: choose(chances.them)};
  const gap = choices.us.bestChance - choices.them.bestChance;
  const contrasts = PHASES.flatMap(phase => contrastsIn(totals, phase));
  const better = gap > 0 ? 'us' : 'them';
  return {
    chances,
    choices,
    toss: Math.abs(gap) >= MIN_WORTHWHILE_GAP ? better : null,
    isThin: isThin(totals),
    mayBeLuck:
      (choices.us.matters || choices.them.matters) &&
      !contrasts.some(({isClear}) => isClear),
  };
}

export function isRecommended(
  {choices}: StartOutlook,
  firstServe: Side,
  index: number,
): boolean {
  return choices[firstServe].matters && choices[firstServe].best === index;
}

export interface PracticeGain {
  index: number;
  phase: Phase;
  /** The rise in the chance of winning a set. */
  gain: number;
  /** The same in whole sets, and at least 1. */
  setsInHundred: number;
}

export interface PracticeWorth {
  /** The chance of winning a set today, over all twelve ways to start. */
  chance: number;
  /** Largest first. */
  gains: PracticeGain[];
}

/** What it is worth to bring each rate that trails the team's up to it. */
export function practiceWorth(
  totals: readonly PointTotals[],
  indices: readonly number[] = EVERY_GROUP,
): PracticeWorth | null {
  if (!canForecast(totals)) {
    return null;
  }
  const overAllStarts = (rallies: RallyChances): number =>
    mean(Object.values(setChances(rallies, SET_TARGET)).flat());
  const today = rallyChances(totals);
  const chance = overAllStarts(today);
  const gains = PHASES.flatMap(phase => {
    const team = teamChance(totals, phase);
    return indices
      .filter(index => today[phase][index] < team)
      .map(index => {
        const raised = today[phase].map((p, at) => (at === index ? team : p));
        const gain = overAllStarts({...today, [phase]: raised}) - chance;
        return {index, phase, gain, setsInHundred: Math.round(100 * gain)};
      });
  });
  return {
    chance,
    gains: orderBy(
      gains.filter(({setsInHundred}) => setsInHundred > 0),
      'gain',
      'desc',
    ),
  };
}
