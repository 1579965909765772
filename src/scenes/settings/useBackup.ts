import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

import {restoreBackup} from 'data/backup/restore';
import {writeBackup, type WrittenBackup} from 'data/backup/writeBackup';
import {useAppDispatch, useAppSelector} from 'data/hooks/redux';
import {selectSummaries} from 'data/redux/selectors';
import {useImport, type Import} from 'features/backup/useImport';
import {useTransfer, type Transfer} from 'features/backup/useTransfer';
import {t} from 'i18n';
import {useServices} from 'services';
import type {MatchSummary} from 'volleyball/match/summary';

export interface IncompleteBackup {
  leftOut: MatchSummary[];
  share(): void;
  discard(): void;
}

interface BackupActions {
  transfer: Transfer;
  importing: Import;
  startExport(): void;
  /** An export that lacks unreadable matches, and waits for an answer. */
  incomplete: IncompleteBackup | null;
}

export function useBackup(): BackupActions {
  const {files} = useServices();
  const dispatch = useAppDispatch();
  const club = useAppSelector(state => state.club);
  const matches = useAppSelector(selectSummaries);
  const [held, setHeld] = useState<WrittenBackup | null>(null);
  const transfer = useTransfer();
  const importing = useImport(transfer, {club, matches}, (backup, onProgress) =>
    dispatch(restoreBackup(backup, onProgress)),
  );

  // Nothing may be recorded halfway through, so going back cancels first.
  usePreventRemove(transfer.state.status === 'working', transfer.cancel);

  async function share({file, leftOut}: WrittenBackup): Promise<string> {
    await file.share();
    return t('settings.exported', {count: matches.length - leftOut.length});
  }

  function startExport(): void {
    transfer.run('exporting', async onProgress => {
      const written = await dispatch(writeBackup(files, onProgress));
      return written.leftOut.length > 0 ? setHeld(written) : share(written);
    });
  }

  return {
    transfer,
    importing,
    startExport,
    incomplete: held && {
      leftOut: held.leftOut,
      share() {
        setHeld(null);
        transfer.run('exporting', () => share(held));
      },
      discard() {
        setHeld(null);
        held.file.discard();
      },
    },
  };
}
