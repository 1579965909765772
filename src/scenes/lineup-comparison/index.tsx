import type {ReactNode} from 'react';

import {Dropdown} from 'components/Dropdown';
import {EmptyState} from 'components/EmptyState';
import {Panes, Row, Stack} from 'components/Layout';
import {ScanStatus} from 'components/ScanStatus';
import {Screen} from 'components/Screen';
import {t} from 'i18n';
import type {SceneProps} from 'scenes/routes';

import {Charts} from './Charts';
import {Overall} from './Overall';
import {PhaseTable} from './PhaseTable';
import {useLineupComparison} from './useLineupComparison';

const PLACES = ['first', 'second'] as const;

export function LineupComparisonScene({
  route,
}: SceneProps<'LineupComparison'>): ReactNode {
  const {lineups, pair, comparison, scan, choose} = useLineupComparison(
    route.params,
  );
  const title = t('tactics.comparison.title');
  if (pair.length < PLACES.length) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="columns-2"
          title={t('tactics.comparison.needsTwo')}
          message={t('tactics.comparison.needsTwoHint')}
        />
      </Screen>
    );
  }

  const unplayed = comparison?.records.find(({sets}) => sets.length === 0);
  return (
    <Screen wide title={title}>
      <Row gap="md">
        {PLACES.map((place, at) => (
          <Stack key={place} gap="none" fill>
            <Dropdown
              title={t(`tactics.comparison.${place}`)}
              options={lineups.map(({id, name}) => ({value: id, label: name}))}
              value={pair[at].id}
              onChange={id => choose(at, id)}
            />
          </Stack>
        ))}
      </Row>
      <ScanStatus scan={scan} />
      {unplayed && (
        <EmptyState
          icon="chart-column"
          title={t('tactics.comparison.unplayed', {name: unplayed.name})}
          message={t('tactics.comparison.unplayedHint')}
        />
      )}
      {comparison && !unplayed && (
        <>
          <Panes
            first={<Overall {...comparison} />}
            second={<Charts {...comparison} />}
          />
          <Panes
            first={<PhaseTable {...comparison} phase="sideOut" />}
            second={<PhaseTable {...comparison} phase="breakPoint" />}
          />
        </>
      )}
    </Screen>
  );
}
