import {restoreOverUnreadable} from 'data/backup/restore';
import {writeRawRows} from 'data/backup/writeRawRows';
import {useImport, type Import} from 'features/backup/useImport';
import {useTransfer, type Transfer} from 'features/backup/useTransfer';
import {t} from 'i18n';
import {useServices} from 'services';

interface RecoveryActions {
  transfer: Transfer;
  importing: Import;
  exportRows(): void;
}

export function useRecovery(onRestored: () => void): RecoveryActions {
  const services = useServices();
  const transfer = useTransfer();
  const importing = useImport(transfer, null, async (backup, onProgress) => {
    await restoreOverUnreadable(services.database, backup, onProgress);
    onRestored();
  });

  function exportRows(): void {
    transfer.run('exporting', async onProgress => {
      const {file, unreadRows} = await writeRawRows(services, onProgress);
      await file.share();
      return unreadRows > 0
        ? t('settings.recovery.copiedExcept', {count: unreadRows})
        : t('settings.recovery.copied');
    });
  }

  return {transfer, importing, exportRows};
}
