import type {ReactNode} from 'react';

import {ExplainedPanel, Footnote} from 'components/ExplainedPanel';
import {figureCell} from 'components/SkillTable/figures';
import {Table} from 'components/Table';
import {t} from 'i18n';
import {NO_VALUE} from 'i18n/figures';
import {playerLabel} from 'i18n/players';
import {overstatesAttack, playerLinesIn} from 'volleyball/tactics/detail';

import type {RotationProps} from './useRotation';

const FIGURES = [
  'attackSuccess',
  'attackErrors',
  'receptionAverage',
  'serveEffectiveness',
] as const;

export function Players({breakdown, group}: RotationProps): ReactNode {
  const lines = playerLinesIn(group.spells, breakdown.roster);
  return (
    <ExplainedPanel
      title={t('tactics.rotation.players')}
      terms={['attack', 'error', 'pass', 'serve']}>
      {lines.length === 0 ? (
        <Footnote>{t('tactics.rotation.needsTags')}</Footnote>
      ) : (
        <Table
          label={t('tactics.rotation.players')}
          nameWidth={1.4}
          headings={[
            t('tactics.rotation.player'),
            ...FIGURES.map(name => t(`tactics.rotation.column.${name}`)),
          ]}
          rows={lines.map(({player, totals}) => ({
            key: player.id,
            cells: [
              playerLabel(player),
              ...FIGURES.map(name =>
                name === 'attackErrors' && totals.attacks === 0
                  ? NO_VALUE
                  : figureCell(totals, name),
              ),
            ],
          }))}
        />
      )}
      {overstatesAttack(group.spells) && (
        <Footnote>{t('tactics.rotation.onlyEndings')}</Footnote>
      )}
    </ExplainedPanel>
  );
}
