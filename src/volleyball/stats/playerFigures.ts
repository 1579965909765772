import {
  attackSuccess,
  receptionAverage,
  serveEffectiveness,
  type PlayerTotals,
} from './playerTotals';
import type {Rate} from './rate';

/** What is reported of a player, in the order of every table and export. */
export const FIGURES_BY_SKILL = {
  attack: ['attacks', 'kills', 'attackErrors', 'attackSuccess'],
  serve: ['serves', 'aces', 'serveErrors', 'serveEffectiveness'],
  reception: ['receptions', 'perfectReceptions', 'receptionAverage'],
  blockAndSet: ['blockPoints', 'blockErrors', 'sets', 'assists'],
} as const;

export type Skill = keyof typeof FIGURES_BY_SKILL;
export type FigureName = (typeof FIGURES_BY_SKILL)[Skill][number];

export const SKILLS = Object.keys(FIGURES_BY_SKILL) as Skill[];

export function playerFigure(
  totals: PlayerTotals,
  name: FigureName,
): number | Rate {
  switch (name) {
    case 'attackSuccess':
      return attackSuccess(totals);
    case 'serveEffectiveness':
      return serveEffectiveness(totals);
    case 'receptionAverage':
      return receptionAverage(totals);
    default:
      return totals[name];
  }
}
