import {useRef, useState, type ReactNode} from 'react';

import {Notice} from 'components/Notice';
import {Sheet} from 'components/Sheet';
import {useAppSelector} from 'data/hooks/redux';
import {t} from 'i18n';
import {useServices} from 'services';
import type {Files} from 'services/types';
import type {MatchRecord} from 'volleyball/match/record';
import {replay} from 'volleyball/match/replay';

import {matchCsv} from './matchCsv';
import {selectIsUnlocked} from './purchases';
import {Shop} from './Shop';

async function shareCsv(files: Files, record: MatchRecord): Promise<void> {
  const file = await files.create({
    name: `${record.date} ${record.opponent}.csv`,
    mimeType: 'text/csv',
    encoding: 'utf8',
  });
  await file.append(matchCsv(replay(record)));
  await file.share();
}

interface CsvExport {
  isUnlocked: boolean;
  /** Shares the file, or offers the extra while it is locked. */
  start(): void;
  /** Render this in the screen: the offer, or word of a failure. */
  response: ReactNode;
}

export function useCsvExport(record: MatchRecord): CsvExport {
  const {files, crashReporter} = useServices();
  const isUnlocked = useAppSelector(state =>
    selectIsUnlocked(state, 'csv_export'),
  );
  const [shown, setShown] = useState<'offer' | 'failure' | null>(null);
  const isSharing = useRef(false);

  async function share(): Promise<void> {
    if (isSharing.current) {
      return;
    }
    isSharing.current = true;
    setShown(null);
    try {
      await shareCsv(files, record);
    } catch (error) {
      crashReporter.report('file', error);
      setShown('failure');
    }
    isSharing.current = false;
  }

  return {
    isUnlocked,
    start: isUnlocked ? share : () => setShown('offer'),
    response: (
      <>
        {shown === 'failure' && (
          <Notice message={t('settings.failed.exporting')} />
        )}
        {shown === 'offer' && (
          <Sheet title={t('report.csv.offer')} onClose={() => setShown(null)}>
            <Shop extras={['csv_export']} />
          </Sheet>
        )}
      </>
    ),
  };
}
