import {unparse} from 'papaparse';

import {t} from 'i18n';
import type {ReplayedMatch} from 'volleyball/match/replayed';
import {
  FIGURES_BY_SKILL,
  playerFigure,
  type FigureName,
} from 'volleyball/stats/playerFigures';
import {playerLines, type PlayerTotals} from 'volleyball/stats/playerTotals';
import {
  breakRate,
  rotationTotals,
  sideOutRate,
} from 'volleyball/stats/pointTotals';
import {valueOfRate, type Rate} from 'volleyball/stats/rate';

type Value = string | number | null;

// Without it, Excel reads UTF-8 names in the system's own code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Papaparse's own pattern passes over a name that holds a line break.
const FORMULA_START = /^[=+\-@\t\r]/;

const FIGURES: FigureName[] = Object.values(FIGURES_BY_SKILL).flat();
const PERCENTAGES: FigureName[] = ['attackSuccess', 'serveEffectiveness'];
const ROTATION_COLUMNS = [
  'rotation',
  'won',
  'lost',
  'received',
  'sideOuts',
  'sideOutPercent',
  'served',
  'breakPoints',
  'breakPercent',
] as const;

/** A number that a spreadsheet can work with, or an empty cell for a rate over nothing. */
function decimal(rate: Rate, factor: number): Value {
  const value = valueOfRate(rate);
  return value === null ? null : Number((factor * value).toFixed(2));
}

function figureValue(totals: PlayerTotals, name: FigureName): Value {
  const figure = playerFigure(totals, name);
  return typeof figure === 'number'
    ? figure
    : decimal(figure, PERCENTAGES.includes(name) ? 100 : 1);
}

function playerRows(match: ReplayedMatch): Value[][] {
  return [
    [
      t('team.player.number'),
      t('report.player'),
      t('team.player.position'),
      ...FIGURES.map(
        name =>
          t(`report.figure.${name}`) + (PERCENTAGES.includes(name) ? ' %' : ''),
      ),
    ],
    ...playerLines(match).map(({player, totals}) => [
      player.number,
      player.name,
      t(`common.position.${player.position}`),
      ...FIGURES.map(name => figureValue(totals, name)),
    ]),
  ];
}

function rotationRows(match: ReplayedMatch): Value[][] {
  return [
    ROTATION_COLUMNS.map(column => t(`report.csv.column.${column}`)),
    ...rotationTotals(match.rallies).map((totals, at) => {
      const values = {
        ...totals,
        rotation: at + 1,
        sideOutPercent: decimal(sideOutRate(totals), 100),
        breakPercent: decimal(breakRate(totals), 100),
      };
      return ROTATION_COLUMNS.map(column => values[column]);
    }),
  ];
}

/** The player table, an empty line, then the rotation table. */
export function matchCsv(match: ReplayedMatch): string {
  const tables = [playerRows(match), rotationRows(match)].map(rows =>
    unparse(rows, {
      escapeFormulae: FORMULA_START,
      quotes: (value: Value) => typeof value === 'string',
    }),
  );
  return `${BYTE_ORDER_MARK}${tables.join('\r\n\r\n')}\r\n`;
}
