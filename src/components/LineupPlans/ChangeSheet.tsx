import {useState, type ReactNode} from 'react';

import {Button} from 'components/Button';
import {Choice, type Option} from 'components/Choice';
import {Notice} from 'components/Notice';
import {playerOptions} from 'components/PlayerChoices';
import {Sheet} from 'components/Sheet';
import {t} from 'i18n';
import type {PlannedSubstitution} from 'volleyball/lineup/plan';
import type {FreePlayers} from 'volleyball/lineup/plannedChanges';
import type {Roster} from 'volleyball/team';
import {oppositeZone, ZONES} from 'volleyball/zones';

type Timing = Pick<PlannedSubstitution, 'atZone' | 'backAtZone'>;

const THROUGH_THE_BACK_ROW: Timing = {atZone: 1, backAtZone: 4};

function zoneOptions(
  name: 'atOption' | 'backOption',
  barred?: number,
): Option<number>[] {
  return ZONES.map(zone => ({
    value: zone,
    label: String(zone),
    name: t(`lineup.changes.${name}`, {zone}),
    disabled: zone === barred,
  }));
}

interface ChangeSheetProps {
  /** Undefined for a new one. */
  change: PlannedSubstitution | undefined;
  free: FreePlayers;
  roster: Roster;
  onDone(change: PlannedSubstitution): void;
  onClose(): void;
}

export function ChangeSheet({
  change,
  free,
  roster,
  onDone,
  onClose,
}: ChangeSheetProps): ReactNode {
  const [outId, setOutId] = useState(change?.outId);
  const [inId, setInId] = useState(change?.inId);
  const [{atZone, backAtZone}, setTiming] = useState<Timing>(
    change ?? THROUGH_THE_BACK_ROW,
  );
  const [wasTried, setWasTried] = useState(false);

  function finish(): void {
    setWasTried(true);
    if (outId && inId) {
      onDone({outId, inId, atZone, backAtZone});
    }
  }

  return (
    <Sheet
      title={t('lineup.changes.sheetTitle')}
      onClose={onClose}
      footer={
        <>
          {wasTried && !(outId && inId) && (
            <Notice
              message={t(`lineup.changes.${outId ? 'on' : 'off'}Missing`)}
            />
          )}
          <Button
            kind="main"
            label={t('lineup.changes.done')}
            onPress={finish}
          />
        </>
      }>
      <Choice
        label={t('lineup.changes.off')}
        options={playerOptions(free.starters, roster, player =>
          t('lineup.changes.offOption', {player}),
        )}
        value={outId}
        onChange={setOutId}
      />
      <Choice
        label={t('lineup.changes.on')}
        options={playerOptions(free.substitutes, roster, player =>
          t('lineup.changes.onOption', {player}),
        )}
        value={inId}
        onChange={setInId}
      />
      <Choice
        label={t('lineup.changes.at')}
        options={zoneOptions('atOption')}
        value={atZone}
        onChange={zone =>
          setTiming({
            atZone: zone,
            backAtZone: zone === backAtZone ? oppositeZone(zone) : backAtZone,
          })
        }
      />
      <Choice<number | null>
        label={t('lineup.changes.back')}
        options={[
          ...zoneOptions('backOption', atZone),
          {value: null, label: t('lineup.changes.staysOn')},
        ]}
        value={backAtZone}
        onChange={zone => setTiming({atZone, backAtZone: zone})}
      />
    </Sheet>
  );
}
