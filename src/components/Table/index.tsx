import type {ReactNode} from 'react';
import {View} from 'react-native';

import {FIXED_BOX_TEXT_SCALE, Text} from 'components/Text';
import {
  breakable,
  formatAverage,
  formatCounts,
  formatPercent,
} from 'i18n/figures';
import type {Rate} from 'volleyball/stats/rate';

import {useStyles} from './styles';

/** A figure with, below it, the counts or the note that explain it. */
export interface Figure {
  text: string;
  detail: string;
}

export type Cell = string | number | Figure;

export interface TableRow {
  key: string;
  /** The first cell names the row. */
  cells: readonly Cell[];
}

interface TableProps {
  label: string;
  headings: readonly Cell[];
  rows: readonly TableRow[];
  /** The width of the first column against each of the others. */
  nameWidth?: number;
}

export function rateCell(rate: Rate): Figure {
  return {text: formatPercent(rate), detail: formatCounts(rate)};
}

export function averageCell(rate: Rate): Figure {
  return {text: formatAverage(rate), detail: formatCounts(rate)};
}

/** Shares the width between its columns: up to five figures fit a phone. */
export function Table({
  label,
  headings,
  rows,
  nameWidth = 1.6,
}: TableProps): ReactNode {
  const styles = useStyles();

  function renderCell(cell: Cell, at: number, isHeading: boolean): ReactNode {
    const {text, detail} =
      typeof cell === 'object' ? cell : {text: cell, detail: ''};
    const isName = at === 0;
    const bodyRole = isName ? 'rowheader' : 'cell';
    const shared = {
      align: isName ? 'left' : 'right',
      maxFontSizeMultiplier: FIXED_BOX_TEXT_SCALE,
    } as const;
    return (
      <View
        key={at}
        role={isHeading ? 'columnheader' : bodyRole}
        style={isName ? {flex: nameWidth} : styles.figure}>
        <Text
          {...shared}
          variant={isHeading ? 'caption' : 'label'}
          tone={isHeading ? 'muted' : 'text'}
          numberOfLines={3}>
          {text}
        </Text>
        {detail !== '' && (
          <Text {...shared} variant="caption" tone="muted">
            {breakable(detail)}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View role="table" aria-label={label}>
      <View role="row" style={[styles.row, styles.headings]}>
        {headings.map((cell, at) => renderCell(cell, at, true))}
      </View>
      {rows.map(({key, cells}) => (
        <View key={key} role="row" style={[styles.row, styles.ruled]}>
          {cells.map((cell, at) => renderCell(cell, at, false))}
        </View>
      ))}
    </View>
  );
}
