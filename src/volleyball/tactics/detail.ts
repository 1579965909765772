import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import {sumPlayerTotals, type PlayerLine} from '../stats/playerTotals';
import {sumPointTotals, type PointTotals} from '../stats/pointTotals';
import type {Rate} from '../stats/rate';
import type {Roster} from '../team';
import {matchesOf, type MatchLabel, type Spell} from './digest';

/** More dots than this would crowd a phone, so longer histories are pooled. */
const MAX_TREND_STEPS = 12;

export function pointsPerServiceTurn(spells: readonly Spell[]): Rate {
  return {
    count: sumBy(spells, ({points}) => points.breakPoints),
    total: sumBy(spells, 'serviceTurns'),
  };
}

/** The spell with the longest run lost. Null if no rally was lost. */
export function worstSpell(spells: readonly Spell[]): Spell | null {
  const worst = maxBy(spells, ({longestRunLost}) => longestRunLost.length);
  return worst && worst.points.lost > 0 ? worst : null;
}

function linesOf(spells: readonly Spell[], roster: Roster): PlayerLine[] {
  return sortBy([...roster.values()], 'number').map(player => ({
    player,
    totals: sumPlayerTotals(
      spells.flatMap(({players}) => players.get(player.id) ?? []),
    ),
  }));
}

/** Everyone with an attack, a pass or a rated serve, in shirt order. */
export function playerLinesIn(
  spells: readonly Spell[],
  roster: Roster,
): PlayerLine[] {
  return linesOf(spells, roster).filter(
    ({totals}) => totals.attacks + totals.receptions + totals.ratedServes > 0,
  );
}

/** Often a serving specialist or the libero, and so not one of the usual six. */
export function usualServer(
  spells: readonly Spell[],
  roster: Roster,
): PlayerLine | null {
  const servers = linesOf(spells, roster).filter(
    ({totals}) => totals.serves > 0,
  );
  return maxBy(servers, ({totals}) => totals.serves) ?? null;
}

/** True if some kills come from a match where attacks that stayed in play went untagged. */
export function overstatesAttack(spells: readonly Spell[]): boolean {
  return spells.some(
    ({match, endings}) =>
      !match.attacksTagged &&
      endings.sideOut.kill + endings.breakPoint.kill > 0,
  );
}

/** One match, or several in a row. */
export interface TrendStep {
  matches: MatchLabel[];
  points: PointTotals;
}

export interface Trend {
  /** Oldest first. */
  steps: TrendStep[];
  earlier: TrendStep;
  later: TrendStep;
}

/** `spells` are newest first. Null for fewer than two matches. */
export function trendOf(spells: readonly Spell[]): Trend | null {
  const newestFirst = matchesOf(spells);
  if (newestFirst.length < 2) {
    return null;
  }
  const byMatch = groupBy(spells, ({match}) => match.id);
  const pooledInto = (count: number): TrendStep[] =>
    chunk(newestFirst, Math.ceil(newestFirst.length / count))
      .reverse()
      .map(matches => ({
        matches: matches.reverse(),
        points: sumPointTotals(
          matches.flatMap(({id}) => byMatch[id]).map(({points}) => points),
        ),
      }));
  const [earlier, later] = pooledInto(2);
  return {steps: pooledInto(MAX_TREND_STEPS), earlier, later};
}
