import type {ReactNode} from 'react';

import {Choice} from 'components/Choice';
import type {LineupEditProps} from 'components/LineupBoard';
import {Panel} from 'components/Panel';
import {playerOptions} from 'components/PlayerChoices';
import {t} from 'i18n';
import {leadSetterZone} from 'volleyball/lineup/plan';
import {isSetter} from 'volleyball/team';

const SETTING_ROWS = ['back', 'front'] as const;

/** Shown once two setters can be on court together. */
export function SettersPanel({
  lineup,
  roster,
  onChange,
}: LineupEditProps): ReactNode {
  const leadZone = leadSetterZone(lineup, roster);
  const starting = lineup.zones
    .filter(id => id !== null)
    .filter(id => isSetter(roster, id));
  const joining = lineup.substitutions.filter(
    ({inId, outId}) => isSetter(roster, inId) && !isSetter(roster, outId),
  );
  if (leadZone === null || starting.length + joining.length < 2) {
    return null;
  }
  return (
    <Panel title={t('lineup.setters.title')}>
      <Choice
        label={t('lineup.setters.row')}
        options={SETTING_ROWS.map(value => ({
          value,
          label: t(`lineup.setters.${value}`),
        }))}
        value={lineup.settingRow}
        onChange={settingRow => onChange({...lineup, settingRow})}
      />
      {starting.length > 1 && (
        <Choice
          label={t('lineup.setters.lead')}
          options={playerOptions(starting, roster, player =>
            t('lineup.setters.leadOption', {player}),
          )}
          value={lineup.zones[leadZone - 1]}
          onChange={leadSetterId => onChange({...lineup, leadSetterId})}
        />
      )}
    </Panel>
  );
}
