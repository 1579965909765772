import type {ReactNode} from 'react';

import {Choice} from 'components/Choice';
import {LiberoPlanEditor} from 'components/LiberoPlanEditor';
import type {LineupEditProps} from 'components/LineupBoard';
import {Panel} from 'components/Panel';
import {playerOptions} from 'components/PlayerChoices';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {labelIn} from 'i18n/players';
import {
  reserves,
  unpairedLibero,
  withLiberoPartner,
} from 'volleyball/lineup/edits';
import {withLiberoPlan} from 'volleyball/lineup/liberoPlan';
import {isLibero, type PlayerId} from 'volleyball/team';

function PartnerQuestion({
  liberoId,
  lineup,
  roster,
  onChange,
}: LineupEditProps & {liberoId: PlayerId}): ReactNode {
  const libero = {player: labelIn(roster, liberoId)};
  const partners = reserves(lineup, roster)
    .map(({id}) => id)
    .filter(id => !isLibero(roster, id));
  if (partners.length === 0) {
    return <Text tone="muted">{t('lineup.libero.noPartner', libero)}</Text>;
  }
  return (
    <>
      <Choice
        label={t('lineup.libero.partner', libero)}
        options={playerOptions(partners, roster, player =>
          t('lineup.libero.partnerOption', {player}),
        )}
        value={undefined}
        onChange={id => onChange(withLiberoPartner(lineup, liberoId, id))}
      />
      <Text variant="caption" tone="muted">
        {t('lineup.libero.partnerLater')}
      </Text>
    </>
  );
}

export function LiberoPanel(props: LineupEditProps): ReactNode {
  const {lineup, roster, onChange} = props;
  const liberoId = unpairedLibero(lineup, roster);
  return (
    <Panel title={t('lineup.libero.title')}>
      {liberoId ? (
        <PartnerQuestion liberoId={liberoId} {...props} />
      ) : (
        <LiberoPlanEditor
          plan={lineup.libero}
          zones={lineup.zones}
          roster={roster}
          onChange={plan => onChange(withLiberoPlan(lineup, plan))}
        />
      )}
    </Panel>
  );
}
