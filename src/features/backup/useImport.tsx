import {useState, type ReactNode} from 'react';

import type {OnProgress} from 'data/backup/batches';
import type {Backup} from 'data/backup/format';
import {readBackup} from 'data/backup/readBackup';
import {t} from 'i18n';
import {useServices} from 'services';

import {ImportQuestion, type Holdings} from './ImportQuestion';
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
  const [checked, setChecked] = useState<Backup | null>(null);

  function start(): void {
    transfer.run('checking', async onProgress => {
      const file = await files.pick();
      setChecked(file && (await readBackup(file, onProgress)));
    });
  }

  function replaceWith(backup: Backup): void {
    setChecked(null);
    transfer.run('importing', async onProgress => {
      await restore(backup, onProgress);
      return t('settings.imported', {count: backup.matches.length});
    });
  }

  return {
    start,
    question: checked && (
      <ImportQuestion
        backup={checked}
        onDevice={onDevice}
        onConfirm={() => replaceWith(checked)}
        onCancel={() => setChecked(null)}
      />
    ),
  };
}
