import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {Stack} from 'components/Layout';
import {Sheet} from 'components/Sheet';
import {SubstitutionPicker} from 'components/SubstitutionPicker';
import {useAppDispatch, useAppSelector} from 'data/hooks/redux';
import {changeMatch} from 'data/redux/matches';
import {selectActiveRoster} from 'data/redux/selectors';
import {t} from 'i18n';
import {labelIn, playerLabel} from 'i18n/players';
import {liberosOf} from 'volleyball/match/libero';
import {addLatecomer, latecomers} from 'volleyball/match/recording';
import {
  dueSubstitutions,
  reversals,
  type PlayerChange,
} from 'volleyball/match/substitutions';
import type {PlayerId} from 'volleyball/team';

import {useWholeLive} from '../feed';
import {useRecorder} from '../recorder';

/** Planned changes that are due and reversals of earlier ones, a tap each. */
function Shortcuts(): ReactNode {
  const recorder = useRecorder();
  const {set, roster} = useWholeLive();
  const back = reversals(set.court, set.substitutions, roster);
  const due = dueSubstitutions(
    set.court,
    set.plan.substitutions,
    roster,
  ).filter(
    ({inId, outId}) =>
      !back.some(change => change.inId === inId && change.outId === outId),
  );

  function shortcut(change: PlayerChange): ReactNode {
    const names = {
      on: labelIn(roster, change.inId),
      off: labelIn(roster, change.outId),
    };
    const isBack = back.includes(change);
    return (
      <Button
        key={`${change.inId} ${change.outId}`}
        icon={isBack ? 'undo-2' : 'clipboard-list'}
        label={t(
          isBack ? 'live.substitution.back' : 'log.entry.substitution',
          names,
        )}
        onPress={() => recorder.enter({type: 'substitution', ...change})}
      />
    );
  }

  const changes = [...due, ...back];
  return changes.length > 0 && <Stack>{changes.map(shortcut)}</Stack>;
}

export function SubstitutionSheet({
  missedId,
}: {
  missedId?: PlayerId;
}): ReactNode {
  const dispatch = useAppDispatch();
  const recorder = useRecorder();
  const {record, set, roster} = useWholeLive();
  const team = useAppSelector(state =>
    selectActiveRoster(state, record.teamId),
  );
  const isMissed = missedId !== undefined;
  return (
    <Sheet
      title={t('live.substitution.title')}
      onClose={recorder.close}
      footer={
        isMissed && (
          <Button
            label={t('live.substitution.noneMissed')}
            onPress={recorder.close}
          />
        )
      }>
      {!isMissed && <Shortcuts />}
      <SubstitutionPicker
        court={set.court}
        roster={roster}
        missedId={missedId}
        onSubstitute={recorder.enter}
      />
      {latecomers(record, team).map(player => (
        <Button
          key={player.id}
          icon="user-plus"
          label={t('live.substitution.addLatecomer', {
            player: playerLabel(player),
          })}
          onPress={() =>
            dispatch(
              changeMatch(record.id, match => addLatecomer(match, player)),
            )
          }
        />
      ))}
      {!isMissed && liberosOf(roster).length > 0 && (
        <Button
          icon="arrow-left-right"
          label={t('live.libero.title')}
          onPress={() => recorder.open({name: 'libero'})}
        />
      )}
    </Sheet>
  );
}
