import {useCallback, type ReactNode} from 'react';

import {Button, IconButton} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {ScanStatus} from 'components/ScanStatus';
import {Screen} from 'components/Screen';
import {t} from 'i18n';
import type {SceneProps} from 'scenes/routes';

import {Analysis} from './Analysis';
import {ScopeBar} from './ScopeBar';
import {ScopeNotes} from './ScopeNotes';
import {useTactics} from './useTactics';

export function TacticsScene({
  navigation,
  route: {params},
}: SceneProps<'Tactics'>): ReactNode {
  const tactics = useTactics(params);
  const {scope, scan, breakdown, grouping, hasFinishedMatches} = tactics;
  const {teamId, lineupId} = scope;
  const openGroup = useCallback(
    (index: number) =>
      navigation.navigate('Rotation', {scope, grouping, index}),
    [navigation, scope, grouping],
  );

  if (!hasFinishedMatches && params.matchId === undefined) {
    return (
      <Screen title={t('tactics.title')}>
        <EmptyState
          icon="chart-column"
          title={t('tactics.empty.noMatches')}
          message={t('tactics.empty.noMatchesHint')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      wide
      title={t('tactics.title')}
      actions={
        tactics.hasTwoLineups && (
          <IconButton
            icon="columns-2"
            label={t('tactics.comparison.title')}
            onPress={() =>
              navigation.navigate('LineupComparison', {teamId, lineupId})
            }
          />
        )
      }>
      <ScopeBar tactics={tactics} openedMatchId={params.matchId} />
      <ScanStatus scan={scan} />
      {breakdown && breakdown.sets.length > 0 && (
        <>
          <ScopeNotes {...tactics} breakdown={breakdown} />
          <Analysis
            breakdown={breakdown}
            grouping={grouping}
            onOpen={openGroup}
          />
        </>
      )}
      {breakdown?.sets.length === 0 && (
        <EmptyState
          icon="search-x"
          title={t('tactics.empty.noRallies')}
          message={t('tactics.empty.noRalliesHint')}>
          {hasFinishedMatches && (
            <Button
              label={t('tactics.empty.showAll')}
              onPress={() => tactics.setScope({teamId, period: {kind: 'all'}})}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
