import {useIsFocused} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';

import {Button} from 'components/Button';
import {Panes} from 'components/Layout';
import {MatchGate} from 'components/MatchGate';
import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {t} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import type {MatchRecord} from 'volleyball/match/record';
import {replay} from 'volleyball/match/replay';

import {Actions} from './Actions';
import {MvpPanel} from './MvpPanel';
import {Players} from './Players';
import {Result} from './Result';
import {Rotations} from './Rotations';
import {useReport} from './useReport';

interface ReportProps {
  record: MatchRecord;
  isFocused: boolean;
}

function Report({record}: ReportProps): ReactNode {
  const {resume} = useReport(record);
  const match = replay(record);
  return (
    <Screen
      wide={match.rallies.length > 0}
      title={t('report.title')}
      footer={
        match.state !== 'finished' && (
          <Button
            kind="main"
            icon="play"
            label={t('report.resume')}
            onPress={resume}
          />
        )
      }>
      {match.rallies.length === 0 ? (
        <>
          <Result record={record} />
          <Panel>
            <Text tone="muted">{t('report.noRallies')}</Text>
          </Panel>
        </>
      ) : (
        <Panes
          first={
            <>
              <Result record={record} />
              <MvpPanel match={match} />
              <Actions record={record} />
              <Rotations match={match} />
            </>
          }
          second={<Players record={record} />}
        />
      )}
    </Screen>
  );
}

// Under another screen the report waits, and catches up when it is shown again.
const ReportInView = memo(Report, (_shown, {isFocused}) => !isFocused);

export function ReportScene({route}: SceneProps<'Report'>): ReactNode {
  const isFocused = useIsFocused();
  return (
    <MatchGate matchId={route.params.matchId} title={t('report.title')}>
      {record => <ReportInView record={record} isFocused={isFocused} />}
    </MatchGate>
  );
}
