import {useState, type ReactNode} from 'react';

import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {EmptyState} from 'components/EmptyState';
import {MenuSheet} from 'components/MenuSheet';
import {Notice} from 'components/Notice';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {t} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {MAX_LINEUPS_PER_TEAM as max, type Lineup} from 'volleyball/lineup/plan';

import {LineupCard} from './LineupCard';
import {RenameSheet} from './RenameSheet';
import {useLineups} from './useLineups';

interface OpenSheet {
  kind: 'options' | 'rename' | 'delete';
  lineup: Lineup;
}

export function LineupsScene({
  navigation,
  route,
}: SceneProps<'Lineups'>): ReactNode {
  const {teamId} = route.params;
  const {lineups, roster, isFull, ...actions} = useLineups(teamId);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const close = (): void => setSheet(null);
  const edit = (lineupId?: string): void =>
    navigation.navigate('LineupEditor', {teamId, lineupId});

  return (
    <Screen
      title={t('lineup.list.title')}
      footer={
        <>
          {isFull && <Notice message={t('lineup.list.limit', {max})} />}
          <Button
            kind="main"
            label={t('lineup.list.new')}
            disabled={isFull}
            onPress={() => edit()}
          />
        </>
      }>
      {lineups.map(lineup => (
        <LineupCard
          key={lineup.stored.id}
          lineup={lineup}
          roster={roster}
          onOpen={() => edit(lineup.stored.id)}
          onOptions={() => setSheet({kind: 'options', lineup: lineup.stored})}
        />
      ))}
      {lineups.length === 0 ? (
        <EmptyState
          icon="layout-grid"
          title={t('lineup.list.emptyTitle')}
          message={t('lineup.list.emptyMessage')}
        />
      ) : (
        <Text variant="caption" tone="muted" align="center">
          {t('lineup.list.count', {saved: lineups.length, max})}
        </Text>
      )}
      {sheet?.kind === 'options' && (
        <MenuSheet
          title={sheet.lineup.name}
          onClose={close}
          items={[
            {
              label: t('lineup.list.rename'),
              icon: 'pencil',
              onPress: () => setSheet({...sheet, kind: 'rename'}),
            },
            !isFull && {
              label: t('lineup.list.duplicate'),
              icon: 'copy',
              onPress: () => actions.duplicate(sheet.lineup),
            },
            {
              label: t('common.delete'),
              icon: 'trash-2',
              isDestructive: true,
              onPress: () => setSheet({...sheet, kind: 'delete'}),
            },
          ]}
        />
      )}
      {sheet?.kind === 'rename' && (
        <RenameSheet
          name={sheet.lineup.name}
          onClose={close}
          onRename={name => {
            actions.rename(sheet.lineup, name);
            close();
          }}
        />
      )}
      {sheet?.kind === 'delete' && (
        <ConfirmSheet
          title={t('lineup.list.deleteTitle', {name: sheet.lineup.name})}
          message={t('lineup.list.deleteMessage')}
          confirmLabel={t('common.delete')}
          onCancel={close}
          onConfirm={() => {
            actions.remove(sheet.lineup);
            close();
          }}
        />
      )}
    </Screen>
  );
}
