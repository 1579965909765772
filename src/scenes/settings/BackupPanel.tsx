import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {LIMITS} from 'features/backup/problemInWords';
import {TransferControls} from 'features/backup/TransferControls';
import {t} from 'i18n';

import {LeftOut} from './LeftOut';
import {useBackup} from './useBackup';

export function BackupPanel(): ReactNode {
  const {transfer, importing, startExport, incomplete} = useBackup();
  return (
    <Panel title={t('settings.backup')}>
      <Text tone="muted">{t('settings.whyBackup')}</Text>
      <TransferControls transfer={transfer}>
        {incomplete ? (
          <LeftOut {...incomplete} />
        ) : (
          <>
            <Button
              kind="main"
              icon="share"
              label={t('settings.export')}
              onPress={startExport}
            />
            <Button
              icon="folder-open"
              label={t('settings.import')}
              onPress={importing.start}
            />
          </>
        )}
      </TransferControls>
      <Text variant="caption" tone="muted">
        {t('settings.aboutImport', LIMITS)}
      </Text>
      {importing.question}
    </Panel>
  );
}
