import isEqual from 'lodash/isEqual';
import {useState, type ReactNode} from 'react';

import {Button} from 'components/Button';
import {Labelled} from 'components/Labelled';
import {LiberoPlanEditor} from 'components/LiberoPlanEditor';
import {PlayerGrid} from 'components/PlayerGrid';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {briefLabelIn} from 'i18n/players';
import type {LiberoPlan} from 'volleyball/lineup/plan';
import {
  coverablePlayers,
  coveredPlayer,
  planCovering,
} from 'volleyball/match/court';
import {
  liberosOf,
  namePartner,
  planBeforeTakenOff,
  possiblePartners,
} from 'volleyball/match/libero';
import {isLibero, type PlayerId} from 'volleyball/team';

import {useWholeLive} from '../feed';
import {useRecorder} from '../recorder';

function PartnerQuestion({liberoId}: {liberoId: PlayerId}): ReactNode {
  const recorder = useRecorder();
  const {set, roster} = useWholeLive();
  const partners = possiblePartners(set.court, roster);
  if (partners.length === 0) {
    return <Text>{t('live.alert.liberoStays')}</Text>;
  }
  return (
    <>
      <Text>
        {t('live.libero.isOneOfSix', {
          libero: briefLabelIn(roster, liberoId),
        })}
      </Text>
      <PlayerGrid
        playerIds={partners}
        roster={roster}
        onPick={partnerId =>
          recorder.change(record => namePartner(record, liberoId, partnerId))
        }
      />
    </>
  );
}

function LiberoChanges(): ReactNode {
  const recorder = useRecorder();
  const {record, set, roster} = useWholeLive();
  const earlierPlan = planBeforeTakenOff(record);
  const {court} = set;
  const plan = court.libero;
  const covered = coveredPlayer(court);
  const [draft, setDraft] = useState<{plan: LiberoPlan | null} | null>(null);
  const named = (id: PlayerId): string => briefLabelIn(roster, id);
  const adopt = (next: LiberoPlan | null): void =>
    isEqual(next, plan)
      ? recorder.close()
      : recorder.enter({type: 'liberoChange', plan: next});

  if (draft) {
    return (
      <>
        <LiberoPlanEditor
          plan={draft.plan}
          zones={court.zones}
          roster={roster}
          onChange={next => setDraft({plan: next})}
        />
        <Button
          kind="main"
          label={t('common.save')}
          onPress={() => adopt(draft.plan)}
        />
      </>
    );
  }

  return (
    <>
      {plan && covered !== null ? (
        <>
          <Text>
            {t('live.libero.isOn', {
              libero: named(plan.liberoId),
              covered: named(covered),
            })}
          </Text>
          <Button
            label={t('live.libero.takeOff')}
            onPress={() => adopt(null)}
          />
          {liberosOf(roster)
            .filter(id => id !== plan.liberoId)
            .map(liberoId => (
              <Button
                key={liberoId}
                label={t('live.libero.changeTo', {libero: named(liberoId)})}
                onPress={() => adopt({...plan, liberoId})}
              />
            ))}
        </>
      ) : (
        <>
          <Text>{t('live.libero.isOff')}</Text>
          {liberosOf(roster).map(liberoId => (
            <Labelled
              key={liberoId}
              label={t('live.libero.bringOnFor', {libero: named(liberoId)})}>
              <PlayerGrid
                playerIds={coverablePlayers(court)}
                roster={roster}
                onPick={id => adopt(planCovering(court, liberoId, id))}
              />
            </Labelled>
          ))}
        </>
      )}
      {earlierPlan && (
        <Button
          label={t('live.libero.backAsBefore')}
          onPress={() => adopt(earlierPlan)}
        />
      )}
      <Button
        label={t('live.libero.editPlan')}
        onPress={() => setDraft({plan})}
      />
    </>
  );
}

export function LiberoSheet(): ReactNode {
  const recorder = useRecorder();
  const {set, roster} = useWholeLive();
  const oneOfSix = set.court.zones.find(id => isLibero(roster, id));
  return (
    <Sheet title={t('live.libero.title')} onClose={recorder.close}>
      {oneOfSix ? <PartnerQuestion liberoId={oneOfSix} /> : <LiberoChanges />}
    </Sheet>
  );
}
