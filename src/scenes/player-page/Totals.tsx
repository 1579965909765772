import type {ReactNode} from 'react';

import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {t} from 'i18n';
import type {Appearance} from 'volleyball/stats/comparison';
import {SKILLS} from 'volleyball/stats/playerFigures';
import {sumPlayerTotals} from 'volleyball/stats/playerTotals';

import {SkillTotals} from './SkillTotals';

export function Totals({played}: {played: readonly Appearance[]}): ReactNode {
  const totals = sumPlayerTotals(played.map(match => match.totals));
  const flattered = played.filter(match => match.lacksAttacksInPlay).length;
  return (
    <Panel
      title={t('playerPage.totals')}
      aside={
        <Text variant="caption" tone="muted">
          {t('playerPage.played', {count: played.length})}
        </Text>
      }>
      {SKILLS.map(skill => (
        <SkillTotals key={skill} skill={skill} totals={totals} />
      ))}
      <Text variant="caption" tone="muted">
        {t('report.meaning.attack')} {t('report.meaning.serve')}
      </Text>
      {flattered > 0 && (
        <Text variant="caption" tone="warning">
          {t('playerPage.noAttackInPlay', {count: flattered})}
        </Text>
      )}
      {totals.ratedServes < totals.serves && (
        <Text variant="caption" tone="warning">
          {t('playerPage.unratedServes')}
        </Text>
      )}
    </Panel>
  );
}
