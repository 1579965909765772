import {useState, type ReactNode} from 'react';

import {Button, IconButton} from 'components/Button';
import type {LineupEditProps} from 'components/LineupBoard';
import {ListRow} from 'components/ListRow';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {changeInWords, timingInWords} from 'i18n/lineups';
import type {PlannedSubstitution} from 'volleyball/lineup/plan';
import {
  freeForChange,
  MAX_PLANNED_SUBSTITUTIONS as max,
  planningProblem,
} from 'volleyball/lineup/plannedChanges';

import {ChangeSheet} from './ChangeSheet';

export function ChangesPanel({
  lineup,
  roster,
  onChange,
}: LineupEditProps): ReactNode {
  const planned = lineup.substitutions;
  // One past the last stands for a new change.
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const problem = planningProblem(lineup, roster);

  function replace(index: number, ...changes: PlannedSubstitution[]): void {
    const substitutions = [...planned];
    substitutions.splice(index, 1, ...changes);
    setOpenIndex(null);
    onChange({...lineup, substitutions});
  }

  return (
    <Panel
      title={t('lineup.changes.title')}
      aside={
        <Text variant="caption" tone="muted">
          {t('common.progress', {done: planned.length, total: max})}
        </Text>
      }>
      {planned.map((change, index) => (
        <ListRow
          key={index}
          title={changeInWords(change, roster)}
          detail={timingInWords(change, roster)}
          onPress={() => setOpenIndex(index)}
          accessory={
            <IconButton
              icon="x"
              label={t('lineup.changes.remove', {
                change: changeInWords(change, roster),
              })}
              onPress={() => replace(index)}
            />
          }
        />
      ))}
      <Text variant="caption" tone="muted">
        {problem
          ? t(`lineup.changes.${problem}`, {max})
          : t('lineup.changes.hint')}
      </Text>
      {!problem && (
        <Button
          icon="plus"
          label={t('lineup.changes.add')}
          onPress={() => setOpenIndex(planned.length)}
        />
      )}
      {openIndex !== null && (
        <ChangeSheet
          change={planned[openIndex]}
          free={freeForChange(lineup, roster, planned[openIndex])}
          roster={roster}
          onDone={change => replace(openIndex, change)}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Panel>
  );
}
