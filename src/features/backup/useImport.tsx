import {useRef, useState, type ReactNode} from 'react';

import type {OnProgress} from 'data/backup/batches';
import type {Backup} from 'data/backup/format';
import {readBackup} from 'data/backup/readBackup';
import {t} from 'i18n';
import {useServices} from 'services';

import {
  ImportQuestion,
  type BackupPreview,
  type Holdings,
} from './ImportQuestion';
import type {Transfer} from './useTransfer';

export interface Import {
  start(): void;
  /** Render this in the screen: it asks before anything is replaced. */
  question: ReactNode;
}

/** Picks a file, checks all of it, asks, and only then calls `restore`. */
export function useImport(
  transfer: Transfer,
  onDevice: Holdings | null,
  restore: (backup: Backup, onProgress: OnProgress) => Promise<void>,
): Import {
  const {files} = useServices();
  // Kept out of props: the sheet library holds on to those of its last sheet.
  const checked = useRef<Backup | null>(null);
  const [preview, setPreview] = useState<BackupPreview | null>(null);

  function askAbout(backup: Backup | null): void {
    checked.current = backup;
    setPreview(
      backup && {...backup, matches: backup.matches.map(({id}) => ({id}))},
    );
  }

  function start(): void {
    transfer.run('checking', async onProgress => {
      const file = await files.pick();
      askAbout(file && (await readBackup(file, onProgress)));
    });
  }

  function confirm(): void {
    const backup = checked.current;
    askAbout(null);
    if (backup) {
      transfer.run('importing', async onProgress => {
        await restore(backup, onProgress);
        return t('settings.imported', {count: backup.matches.length});
      });
    }
  }

  return {
    start,
    question: preview && (
      <ImportQuestion
        backup={preview}
        onDevice={onDevice}
        onConfirm={confirm}
        onCancel={() => askAbout(null)}
      />
    ),
  };
}
