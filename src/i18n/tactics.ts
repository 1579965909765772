import type {Side} from 'volleyball/scoring';
import type {PointTotals} from 'volleyball/stats/pointTotals';
import {PHASE_RATES, ralliesIn, type Phase} from 'volleyball/tactics/counts';
import type {StartOutlook} from 'volleyball/tactics/decisions';
import {matchesOf, type MatchLabel} from 'volleyball/tactics/digest';
import {
  GROUP_NUMBERS,
  type Breakdown,
  type Grouping,
} from 'volleyball/tactics/groups';

import {formatDay, formatShortDay} from './days';
import {dotted, formatPercent} from './figures';
import {t} from './index';

export interface GroupName {
  /** "R2" or "S6". */
  short: string;
  name: string;
  /** For the middle of a sentence: "in rotation 2". */
  where: string;
}

export function groupNames(grouping: Grouping): GroupName[] {
  const isRotation = grouping === 'rotation';
  return GROUP_NUMBERS[grouping].map(number => ({
    short: t(isRotation ? 'common.rotationShort' : 'tactics.setterZoneShort', {
      number,
    }),
    name: t(isRotation ? 'common.rotation' : 'tactics.setterZone', {number}),
    where: t(`tactics.where.${grouping}`, {number}),
  }));
}

export function matchName(
  match: Pick<MatchLabel, 'opponent' | 'date'>,
): string {
  return dotted(formatShortDay(match.date), match.opponent);
}

/** `matches` are oldest first. */
export function daysInWords(matches: readonly MatchLabel[]): string {
  return matches.length === 1
    ? matchName(matches[0])
    : t('tactics.days', {
        from: formatDay(matches[0].date),
        to: formatDay(matches[matches.length - 1].date),
      });
}

export function formatShare(share: number): string {
  return formatPercent({count: share, total: 1});
}

/** A forecast is never certain, so it never rounds to 0% or 100%. */
export function formatChance(chance: number): string {
  if (chance < 0.005) {
    return t('tactics.start.almostNone');
  }
  return chance >= 0.995 ? t('tactics.start.almostSure') : formatShare(chance);
}

export function phaseInWords(totals: PointTotals, phase: Phase): string {
  const rate = PHASE_RATES[phase](totals);
  const name = t(`tactics.phase.${phase}`);
  return rate.total === 0
    ? t('tactics.noRateInWords', {phase: name})
    : t('tactics.rateInWords', {
        ...rate,
        phase: name,
        percent: formatPercent(rate),
      });
}

/** "3 matches", "11 sets" and "490 rallies". */
export function extentOf({
  sets,
  team,
}: Breakdown): Record<'matches' | 'sets' | 'rallies', string> {
  return {
    matches: t('tactics.matches', {count: matchesOf(sets).length}),
    sets: t('tactics.sets', {count: sets.length}),
    rallies: t('tactics.rallies', {count: ralliesIn(team.points)}),
  };
}

export function spreadInWords({choices}: StartOutlook, first: Side): string {
  const best = formatChance(choices[first].bestChance);
  const worst = formatChance(choices[first].worstChance);
  return best === worst
    ? t(`tactics.start.noSpread.${first}`, {best})
    : t(`tactics.start.spread.${first}`, {best, worst});
}

export function tossInWords({choices, toss}: StartOutlook): string {
  return t(`tactics.start.toss.${toss ?? 'either'}`, {
    us: formatChance(choices.us.bestChance),
    them: formatChance(choices.them.bestChance),
  });
}
