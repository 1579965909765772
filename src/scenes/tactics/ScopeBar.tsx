import type {ReactNode} from 'react';

import {Dropdown} from 'components/Dropdown';
import {Footnote} from 'components/ExplainedPanel';
import {Labelled} from 'components/Labelled';
import {Row} from 'components/Layout';
import {t} from 'i18n';
import {useServices} from 'services';
import {GROUPINGS, hasSetter} from 'volleyball/tactics/groups';
import type {Scope} from 'volleyball/tactics/scope';

import {useScopeOptions} from './useScopeOptions';
import type {Tactics} from './useTactics';

const DATE_ENDS = ['from', 'to'] as const;

interface ScopeBarProps {
  tactics: Tactics;
  openedMatchId?: string;
}

export function ScopeBar({tactics, openedMatchId}: ScopeBarProps): ReactNode {
  const {DatePicker} = useServices();
  const {scope, sets, grouping, setScope, setGrouping} = tactics;
  const {period} = scope;
  const options = useScopeOptions(tactics, openedMatchId);
  const change = (part: Partial<Scope>): void => setScope({...scope, ...part});
  return (
    <>
      <Row wrap>
        <Dropdown
          title={t('tactics.scope.period')}
          options={options.spans}
          more={{label: t('tactics.scope.oneMatch'), options: options.matches}}
          value={
            period.kind === 'match'
              ? {kind: 'match', matchId: period.matchId}
              : period
          }
          onChange={chosen => change({period: chosen})}>
          {options.hasOlderMatches && (
            <Footnote>{t('tactics.scope.olderMatches')}</Footnote>
          )}
        </Dropdown>
        {period.kind === 'match' ? (
          <Dropdown
            title={t('tactics.scope.set')}
            options={options.sets}
            value={period.setNumber}
            onChange={setNumber => change({period: {...period, setNumber}})}
          />
        ) : (
          <Dropdown
            title={t('tactics.scope.opponent')}
            options={options.opponents}
            value={scope.opponent}
            onChange={opponent => change({opponent})}
          />
        )}
        <Dropdown
          title={t('tactics.scope.lineup')}
          options={options.lineups}
          value={scope.lineupId}
          onChange={lineupId => change({lineupId})}
        />
        {sets && hasSetter(sets) && (
          <Dropdown
            title={t('tactics.scope.grouping')}
            options={GROUPINGS.map(value => ({
              value,
              label: t(`tactics.scope.by.${value}`),
            }))}
            value={grouping}
            onChange={setGrouping}
          />
        )}
      </Row>
      {period.kind === 'dates' && (
        <Row wrap>
          {DATE_ENDS.map(end => (
            <Labelled key={end} label={t(`tactics.scope.${end}`)}>
              <DatePicker
                label={t(`tactics.scope.${end}`)}
                value={period[end]}
                onChange={day => change({period: {...period, [end]: day}})}
              />
            </Labelled>
          ))}
        </Row>
      )}
    </>
  );
}
