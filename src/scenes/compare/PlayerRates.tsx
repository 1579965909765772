import type {ReactNode} from 'react';

import {Panel} from 'components/Panel';
import {figureCell} from 'components/SkillTable/figures';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {playerLabel} from 'i18n/players';
import {playersAcross} from 'volleyball/stats/comparison';
import {
  attackSuccess,
  receptionAverage,
  serveEffectiveness,
} from 'volleyball/stats/playerTotals';

import {MatchesTable, type ComparedProps} from './MatchesTable';

const RATES = [
  ['attackSuccess', attackSuccess],
  ['serveEffectiveness', serveEffectiveness],
  ['receptionAverage', receptionAverage],
] as const;

export function PlayerRates({matches}: ComparedProps): ReactNode {
  const players = playersAcross(matches);
  return RATES.map(([name, rateOf]) => {
    const title = t(`report.figure.${name}`);
    const rows = players
      .filter(({byMatch}) => byMatch.some(totals => rateOf(totals).total > 0))
      .map(({player, byMatch}) => ({
        key: player.id,
        cells: [
          playerLabel(player),
          ...byMatch.map(totals => figureCell(totals, name)),
        ],
      }));
    return (
      <Panel key={name} title={title}>
        {rows.length === 0 ? (
          <Text tone="muted">{t('compare.notTagged')}</Text>
        ) : (
          <MatchesTable
            label={title}
            nameHeading={t('report.player')}
            matches={matches}
            rows={rows}
          />
        )}
      </Panel>
    );
  });
}
