import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';

import {Options} from 'components/Choice';
import {RowGap, Stack} from 'components/Layout';
import {MatchGate} from 'components/MatchGate';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {t} from 'i18n';
import type {Routes, SceneProps} from 'scenes/routes';
import type {MatchRecord} from 'volleyball/match/record';
import {replay} from 'volleyball/match/replay';

import {EntryRow} from './EntryRow';
import {RallyEditing} from './RallyEditing';
import {useStyles} from './styles';
import {useRallyLog} from './useRallyLog';

function Log({
  record,
  params,
}: {
  record: MatchRecord;
  params: Routes['RallyLog'];
}): ReactNode {
  const styles = useStyles();
  const log = useRallyLog(record, params);
  const {sets, roster} = replay(record);
  return (
    <Screen title={t('log.title')} scrolls={false}>
      <FlashList
        data={log.entries}
        keyExtractor={({eventIndex}) => String(eventIndex)}
        getItemType={({event}) => event.type}
        maintainVisibleContentPosition={{disabled: true}}
        ItemSeparatorComponent={RowGap}
        renderItem={({item}) => (
          <EntryRow entry={item} roster={roster} onOpen={log.openEntry} />
        )}
        ListHeaderComponent={
          <Stack style={styles.header}>
            <Options
              role="tab"
              label={t('live.sets')}
              options={sets.map(({number}) => ({
                value: number,
                label: t('common.set', {number}),
              }))}
              value={log.setNumber}
              onChange={log.showSet}
            />
            <Text variant="caption" tone="muted">
              {t('log.hint')}
            </Text>
          </Stack>
        }
      />
      {log.open && <RallyEditing record={record} open={log.open} log={log} />}
      {log.review}
    </Screen>
  );
}

export function RallyLogScene({route}: SceneProps<'RallyLog'>): ReactNode {
  return (
    <MatchGate matchId={route.params.matchId} title={t('log.title')}>
      {record => <Log record={record} params={route.params} />}
    </MatchGate>
  );
}
