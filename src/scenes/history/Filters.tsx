import type {ReactNode} from 'react';

import {Dropdown} from 'components/Dropdown';
import {Row} from 'components/Layout';
import {t} from 'i18n';
import {teamOption} from 'i18n/teams';
import {
  MATCH_RESULTS,
  type HistoryFilter,
  type PastTeam,
} from 'volleyball/history';

interface FiltersProps {
  teams: readonly PastTeam[];
  filter: HistoryFilter;
  onChange(filter: HistoryFilter): void;
}

export function Filters({teams, filter, onChange}: FiltersProps): ReactNode {
  return (
    <Row wrap>
      <Dropdown
        title={t('history.team')}
        options={[
          {value: null, label: t('history.allTeams')},
          ...teams.map(teamOption),
        ]}
        value={filter.teamId}
        onChange={teamId => onChange({...filter, teamId})}
      />

      <Dropdown
        title={t('history.result')}
        options={[
          {value: null, label: t('history.allResults')},
          ...MATCH_RESULTS.map(value => ({
            value,
            label: t(`common.result.${value}`),
          })),
        ]}
        value={filter.result}
        onChange={result => onChange({...filter, result})}
      />
    </Row>
  );
}
