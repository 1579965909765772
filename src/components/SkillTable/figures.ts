import {averageCell, rateCell, type Figure} from 'components/Table';
import {playerFigure, type FigureName} from 'volleyball/stats/playerFigures';
import type {PlayerTotals} from 'volleyball/stats/playerTotals';

export function figureCell(totals: PlayerTotals, name: FigureName): Figure {
  const figure = playerFigure(totals, name);
  if (typeof figure === 'number') {
    return {text: String(figure), detail: ''};
  }
  return name === 'receptionAverage' ? averageCell(figure) : rateCell(figure);
}
