import type {ReactNode} from 'react';

import {Table, type TableRow} from 'components/Table';
import {formatDay, formatShortDay} from 'i18n/days';
import {dotted} from 'i18n/figures';
import {MIN_COMPARED, type MatchFigures} from 'volleyball/stats/comparison';

export interface ComparedProps {
  matches: readonly MatchFigures[];
}

/** Four opponents' names do not fit across a phone, so each match has a letter. */
export function letterAt(column: number): string {
  return 'ABCD'[column];
}

/** "A · Northside · 11 Dec 2026". */
export function captionOf({summary}: MatchFigures, column: number): string {
  return dotted(letterAt(column), summary.opponent, formatDay(summary.date));
}

interface MatchesTableProps extends ComparedProps {
  label: string;
  nameHeading: string;
  rows: readonly TableRow[];
}

/** A table with a column for each match. */
export function MatchesTable({
  matches,
  nameHeading,
  ...table
}: MatchesTableProps): ReactNode {
  return (
    <Table
      {...table}
      nameWidth={matches.length / 2}
      headings={[
        nameHeading,
        ...matches.map(({summary}, at) => ({
          text: dotted(
            letterAt(at),
            matches.length === MIN_COMPARED && summary.opponent,
          ),
          detail: formatShortDay(summary.date),
        })),
      ]}
    />
  );
}
