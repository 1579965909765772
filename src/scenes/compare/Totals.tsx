import type {ReactNode} from 'react';

import {Stack} from 'components/Layout';
import {setsScore} from 'components/MatchRow';
import {Panel} from 'components/Panel';
import {figureCell} from 'components/SkillTable/figures';
import {rateCell, type Cell, type TableRow} from 'components/Table';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {resultOf} from 'volleyball/history';
import type {MatchFigures} from 'volleyball/stats/comparison';
import type {FigureName} from 'volleyball/stats/playerFigures';
import {breakRate, sideOutRate} from 'volleyball/stats/pointTotals';

import {
  captionOf,
  letterAt,
  MatchesTable,
  type ComparedProps,
} from './MatchesTable';

const TEAM_FIGURES: readonly FigureName[] = [
  'kills',
  'attackErrors',
  'attackSuccess',
  'aces',
  'serveErrors',
  'serveEffectiveness',
  'blockPoints',
  'receptionAverage',
  'assists',
];

export function Totals({matches}: ComparedProps): ReactNode {
  const row = (
    name: string,
    cellOf: (match: MatchFigures) => Cell,
  ): TableRow => ({key: name, cells: [name, ...matches.map(cellOf)]});
  const flattered = matches.flatMap((match, at) =>
    match.lacksAttacksInPlay ? letterAt(at) : [],
  );
  return (
    <Panel title={t('compare.totals')}>
      <Stack gap="none">
        {matches.map((match, at) => (
          <Text key={match.summary.id}>{captionOf(match, at)}</Text>
        ))}
      </Stack>
      <MatchesTable
        label={t('compare.totals')}
        nameHeading={t('compare.match')}
        matches={matches}
        rows={[
          row(t('compare.result'), ({summary}) => ({
            text: setsScore(summary),
            detail: t(`common.result.${resultOf(summary)}`),
          })),
          row(t('compare.pointsWon'), ({points}) => points.won),
          row(t('compare.pointsLost'), ({points}) => points.lost),
          row(t('report.rotations.sideOut'), ({points}) =>
            rateCell(sideOutRate(points)),
          ),
          row(t('report.rotations.break'), ({points}) =>
            rateCell(breakRate(points)),
          ),
          ...TEAM_FIGURES.map(name =>
            row(t(`report.figure.${name}`), ({team}) => figureCell(team, name)),
          ),
        ]}
      />
      {flattered.length > 0 && (
        <Text variant="caption" tone="warning">
          {t('compare.noAttackInPlay', {matches: flattered.join(', ')})}
        </Text>
      )}
    </Panel>
  );
}
