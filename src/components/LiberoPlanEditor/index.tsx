import union from 'lodash/union';
import type {ReactNode} from 'react';

import {Choice, Options} from 'components/Choice';
import {Stack} from 'components/Layout';
import {PlayerChoices, playerOptions} from 'components/PlayerChoices';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {planForLibero, withCoverToggled} from 'volleyball/lineup/liberoPlan';
import type {LiberoPlan} from 'volleyball/lineup/plan';
import {liberosOf} from 'volleyball/match/libero';
import {isLibero, type PlayerId, type Roster} from 'volleyball/team';

interface LiberoPlanEditorProps {
  plan: LiberoPlan | null;
  /** The six who rotate. */
  zones: readonly (PlayerId | null)[];
  roster: Roster;
  onChange(plan: LiberoPlan | null): void;
}

/** Which libero plays, for whom, and whether they serve. */
export function LiberoPlanEditor({
  plan,
  zones,
  roster,
  onChange,
}: LiberoPlanEditorProps): ReactNode {
  const liberos = liberosOf(roster);
  const starters = zones
    .filter(id => id !== null)
    .filter(id => !isLibero(roster, id));
  if (liberos.length === 0) {
    return <Text tone="muted">{t('lineup.libero.noneInSquad')}</Text>;
  }
  return (
    <Stack gap="md">
      <Options<PlayerId | null>
        label={t('lineup.libero.title')}
        options={[
          ...playerOptions(liberos, roster, player =>
            t('lineup.libero.option', {player}),
          ),
          {value: null, label: t('lineup.libero.none')},
        ]}
        value={plan?.liberoId ?? null}
        onChange={id =>
          onChange(
            id === null ? null : planForLibero(plan, id, starters, roster),
          )
        }
      />
      {plan && (
        <PlayerChoices
          label={t('lineup.libero.covers')}
          options={playerOptions(union(starters, plan.covers), roster, player =>
            t('lineup.libero.coverOption', {player}),
          )}
          chosen={plan.covers}
          error={
            plan.covers.length > 0 ? undefined : t('lineup.libero.coversNobody')
          }
          onToggle={id => onChange(withCoverToggled(plan, id))}
        />
      )}
      {plan && plan.covers.length > 0 && (
        <Choice<PlayerId | null>
          label={t('lineup.libero.serve')}
          options={[
            {value: null, label: t('lineup.libero.nobody')},
            ...playerOptions(plan.covers, roster, player =>
              t('lineup.libero.serveOption', {player}),
            ),
          ]}
          value={plan.servesFor}
          onChange={servesFor => onChange({...plan, servesFor})}
        />
      )}
    </Stack>
  );
}
