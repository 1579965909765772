import {useState, type ReactNode} from 'react';

import {Labelled} from 'components/Labelled';
import {Notice} from 'components/Notice';
import {PlayerCourt, PlayerGrid} from 'components/PlayerGrid';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {labelIn} from 'i18n/players';
import type {CourtState} from 'volleyball/match/court';
import type {SubstitutionEvent} from 'volleyball/match/record';
import {
  benchOf,
  substitutionProblem,
  type PlayerChange,
} from 'volleyball/match/substitutions';
import type {PlayerId, Roster} from 'volleyball/team';

interface SubstitutionPickerProps {
  court: CourtState;
  roster: Roster;
  /** A bench player who was tagged, and so seems to have come on unrecorded. */
  missedId?: PlayerId;
  onSubstitute(event: SubstitutionEvent): void;
}

/** Who goes off and who comes on, in either order. The second tap makes the change. */
export function SubstitutionPicker({
  court,
  roster,
  missedId,
  onSubstitute,
}: SubstitutionPickerProps): ReactNode {
  const [chosen, setChosen] = useState<Partial<PlayerChange>>({inId: missedId});
  const [refusal, setRefusal] = useState<string>();
  const bench = benchOf(court, roster);

  function choose(half: Partial<PlayerChange>): void {
    const {outId, inId} = {...chosen, ...half};
    setChosen({outId, inId});
    if (!outId || !inId) {
      return;
    }
    const problem = substitutionProblem(court, {outId, inId}, roster);
    if (problem === 'liberoInFront' || problem === 'secondLibero') {
      setRefusal(t(`live.substitution.${problem}`));
    } else {
      onSubstitute({type: 'substitution', outId, inId});
    }
  }

  return (
    <>
      {missedId !== undefined && (
        <Notice
          message={t('live.substitution.missed', {
            player: labelIn(roster, missedId),
          })}
        />
      )}
      <Labelled label={t('live.substitution.off')} error={refusal}>
        <PlayerCourt
          zones={court.zones}
          roster={roster}
          selectedId={chosen.outId}
          onPick={outId => choose({outId})}
        />
      </Labelled>
      <Labelled label={t('live.substitution.on')}>
        <PlayerGrid
          playerIds={bench}
          roster={roster}
          selectedId={chosen.inId}
          onPick={inId => choose({inId})}
        />
        {bench.length === 0 && <Text>{t('live.substitution.emptyBench')}</Text>}
      </Labelled>
    </>
  );
}
