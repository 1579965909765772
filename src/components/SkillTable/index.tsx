import type {ReactNode} from 'react';

import {Table, type Cell} from 'components/Table';
import {t} from 'i18n';
import {FIGURES_BY_SKILL, type Skill} from 'volleyball/stats/playerFigures';
import type {PlayerTotals} from 'volleyball/stats/playerTotals';

import {figureCell} from './figures';

export interface SkillRow {
  key: string;
  name: Cell;
  totals: PlayerTotals;
}

interface SkillTableProps {
  skill: Skill;
  /** What the rows are: players of one match, or matches of one player. */
  nameHeading: string;
  rows: readonly SkillRow[];
}

/** One skill's columns of the player statistics, few enough to fit a phone. */
export function SkillTable({
  skill,
  nameHeading,
  rows,
}: SkillTableProps): ReactNode {
  const figures = FIGURES_BY_SKILL[skill];
  return (
    <Table
      label={t(`report.skill.${skill}`)}
      headings={[
        nameHeading,
        ...figures.map(figure => t(`report.column.${figure}`)),
      ]}
      rows={rows.map(({key, name, totals}) => ({
        key,
        cells: [name, ...figures.map(figure => figureCell(totals, figure))],
      }))}
    />
  );
}
