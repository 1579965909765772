import differenceBy from 'lodash/differenceBy';
import type {ReactNode} from 'react';

import {ConfirmSheet} from 'components/ConfirmSheet';
import {Notice} from 'components/Notice';
import {Table} from 'components/Table';
import type {BackupClub} from 'data/backup/format';
import {t} from 'i18n';
import {dayOf, formatDay} from 'i18n/days';

export interface Holdings {
  club: BackupClub;
  matches: readonly {id: string}[];
}

export interface BackupPreview extends Holdings {
  exportedAt: string;
}

const KINDS = ['teams', 'players', 'lineups', 'matches'] as const;

function countOf(
  kind: (typeof KINDS)[number],
  {club, matches}: Holdings,
): number {
  return (kind === 'matches' ? matches : club[kind]).length;
}

interface ImportQuestionProps {
  backup: BackupPreview;
  /** Null when what is on the device cannot be read. */
  onDevice: Holdings | null;
  onConfirm(): void;
  onCancel(): void;
}

export function ImportQuestion({
  backup,
  onDevice,
  ...answers
}: ImportQuestionProps): ReactNode {
  const lost = differenceBy(onDevice?.matches, backup.matches, 'id').length;
  return (
    <ConfirmSheet
      title={t('settings.replace.title')}
      message={t('settings.replace.message', {
        day: formatDay(dayOf(new Date(backup.exportedAt))),
      })}
      confirmLabel={t('settings.replace.confirm')}
      {...answers}>
      {lost > 0 && (
        <Notice message={t('settings.replace.lost', {count: lost})} />
      )}
      {!onDevice && <Notice message={t('settings.replace.unreadableLost')} />}
      <Table
        label={t('settings.replace.title')}
        nameWidth={1}
        headings={[
          t('settings.replace.data'),
          t('settings.replace.onDevice'),
          t('settings.replace.inBackup'),
        ]}
        rows={KINDS.map(kind => ({
          key: kind,
          cells: [
            t(`settings.replace.${kind}`),
            onDevice ? countOf(kind, onDevice) : t('settings.replace.unknown'),
            countOf(kind, backup),
          ],
        }))}
      />
    </ConfirmSheet>
  );
}
