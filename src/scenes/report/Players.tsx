import type {ReactNode} from 'react';

import {Panel} from 'components/Panel';
import {SkillTable} from 'components/SkillTable';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {playerLabel} from 'i18n/players';
import type {ReplayedMatch} from 'volleyball/match/replayed';
import {SKILLS, type Skill} from 'volleyball/stats/playerFigures';
import {
  hasAttacksInPlay,
  hasServeTags,
  playerLines,
} from 'volleyball/stats/playerTotals';

export function Players({match}: {match: ReplayedMatch}): ReactNode {
  const rows = playerLines(match).map(({player, totals}) => ({
    key: player.id,
    name: playerLabel(player),
    totals,
  }));
  const cautions: Partial<Record<Skill, string | false>> = {
    attack:
      rows.some(({totals}) => totals.attacks > 0) &&
      !hasAttacksInPlay(match.rallies) &&
      t('report.noAttackInPlay'),
    serve: !hasServeTags(match.rallies) && t('report.noServeTag'),
  };
  return SKILLS.map(skill => (
    <Panel key={skill} title={t(`report.skill.${skill}`)}>
      {cautions[skill] ? (
        <Text variant="caption" tone="warning">
          {cautions[skill]}
        </Text>
      ) : null}
      <SkillTable skill={skill} nameHeading={t('report.player')} rows={rows} />
      <Text variant="caption" tone="muted">
        {t(`report.meaning.${skill}`)}
      </Text>
    </Panel>
  ));
}
