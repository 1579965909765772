import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {Row, Stack} from 'components/Layout';
import {useCsvExport} from 'features/extras/useCsvExport';
import {t} from 'i18n';
import type {MatchRecord} from 'volleyball/match/record';
import {replay} from 'volleyball/match/replay';

import {UndoLastRally} from './UndoLastRally';
import {useReport} from './useReport';

export function Actions({record}: {record: MatchRecord}): ReactNode {
  const {openRallyLog, openTactics, undoLastRally} = useReport(record);
  const csv = useCsvExport(record);
  const match = replay(record);
  return (
    <Stack>
      <Row>
        <Button
          icon="list"
          label={t('report.rallyLog')}
          onPress={openRallyLog}
          fill
        />
        <Button
          icon="chart-column"
          label={t('report.tactics')}
          onPress={openTactics}
          fill
        />
      </Row>
      <Row>
        <Button
          icon={csv.isUnlocked ? 'file-spreadsheet' : 'lock'}
          label={t('report.csv.export')}
          onPress={csv.start}
          fill
        />
        {match.state === 'finished' && (
          <UndoLastRally match={match} onUndo={undoLastRally} />
        )}
      </Row>
      {csv.response}
    </Stack>
  );
}
