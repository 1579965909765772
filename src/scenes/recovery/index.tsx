import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Ground} from 'components/Screen';
import {Text} from 'components/Text';
import {TransferControls} from 'features/backup/TransferControls';
import {t} from 'i18n';

import {styles} from './styles';
import {useRecovery} from './useRecovery';

interface RecoveryProps {
  isNewerFormat: boolean;
  onReopen(): void;
}

/** Stands in for the whole app, so it has neither the store nor the navigator. */
export function Recovery({isNewerFormat, onReopen}: RecoveryProps): ReactNode {
  const {transfer, importing, exportRows} = useRecovery(onReopen);
  const cause = isNewerFormat ? 'newer' : 'unreadable';
  return (
    <Ground>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <EmptyState
          icon="database-zap"
          title={t(`settings.recovery.${cause}.title`)}
          message={t(`settings.recovery.${cause}.message`)}>
          <TransferControls transfer={transfer}>
            <Button kind="main" label={t('common.retry')} onPress={onReopen} />
            <Button
              icon="share"
              label={t('settings.recovery.export')}
              onPress={exportRows}
            />
            <Button
              icon="folder-open"
              label={t('settings.recovery.restore')}
              onPress={importing.start}
            />
          </TransferControls>
          {!isNewerFormat && (
            <Text variant="caption" tone="muted" align="center">
              {t('settings.recovery.noBackup')}
            </Text>
          )}
        </EmptyState>
      </ScrollView>
      {importing.question}
    </Ground>
  );
}
