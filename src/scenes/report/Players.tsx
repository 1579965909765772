import type {ReactNode} from 'react';

import {Panel} from 'components/Panel';
import {SkillTable} from 'components/SkillTable';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {playerLabel} from 'i18n/players';
import type {MatchRecord} from 'volleyball/match/record';
import {replay} from 'volleyball/match/replay';
import {matchFigures} from 'volleyball/stats/comparison';
import {SKILLS, type Skill} from 'volleyball/stats/playerFigures';
import {hasServeTags} from 'volleyball/stats/playerTotals';

export function Players({record}: {record: MatchRecord}): ReactNode {
  const {players, lacksAttacksInPlay} = matchFigures(record);
  const rows = players.map(({player, totals}) => ({
    key: player.id,
    name: playerLabel(player),
    totals,
  }));
  const cautions: Partial<Record<Skill, string | false>> = {
    attack: lacksAttacksInPlay && t('report.noAttackInPlay'),
    serve: !hasServeTags(replay(record).rallies) && t('report.noServeTag'),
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
