import {averageCell, rateCell, type Cell} from 'components/Table';
import {playerFigure, type FigureName} from 'volleyball/stats/playerFigures';
import type {PlayerTotals} from 'volleyball/stats/playerTotals';

export function figureCell(totals: PlayerTotals, name: FigureName): Cell {
  const figure = playerFigure(totals, name);
  if (typeof figure === 'number') {
    return figure;
  }
  return name === 'receptionAverage' ? averageCell(figure) : rateCell(figure);
}
