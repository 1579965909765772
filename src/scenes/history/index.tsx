import {FlashList} from '@shopify/flash-list';
import {useState, type ReactNode} from 'react';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {RowGap} from 'components/Layout';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {t} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import type {MatchSummary} from 'volleyball/match/summary';

import {DeleteQuestion} from './DeleteQuestion';
import {Filters} from './Filters';
import {HistoryRow} from './HistoryRow';
import {NO_FILTER, useHistory} from './useHistory';

export function HistoryScene({navigation}: SceneProps<'History'>): ReactNode {
  const {teams, filter, matches, setFilter, deleteMatch} = useHistory();
  const [toDelete, setToDelete] = useState<MatchSummary | null>(null);

  if (teams.length === 0) {
    return (
      <Screen title={t('history.title')}>
        <EmptyState
          icon="history"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('history.title')}
      scrolls={false}
      footer={
        <Button
          icon="columns-2"
          label={t('history.compare')}
          onPress={() =>
            navigation.navigate('Compare', {teamId: filter.teamId ?? undefined})
          }
        />
      }>
      <Filters teams={teams} filter={filter} onChange={setFilter} />
      <Text variant="caption" tone="muted" aria-live="polite">
        {t('history.count', {count: matches.length})}
      </Text>
      <FlashList
        // Another filter is another list, which starts at its top.
        key={`${filter.teamId} ${filter.result}`}
        data={matches}
        keyExtractor={({id}) => id}
        renderItem={({item}) => (
          <HistoryRow summary={item} onDelete={setToDelete} />
        )}
        maintainVisibleContentPosition={{disabled: true}}
        ItemSeparatorComponent={RowGap}
        ListEmptyComponent={
          <EmptyState
            icon="search-x"
            title={t('history.noneFit.title')}
            message={t('history.noneFit.message')}>
            <Button
              label={t('history.showAll')}
              onPress={() => setFilter(NO_FILTER)}
            />
          </EmptyState>
        }
      />
      {toDelete && (
        <DeleteQuestion
          summary={toDelete}
          onCancel={() => setToDelete(null)}
          onConfirm={() => {
            setToDelete(null);
            deleteMatch(toDelete.id);
          }}
        />
      )}
    </Screen>
  );
}
