import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';

import {Button} from 'components/Button';
import {CourtPanes} from 'components/CourtPanes';
import {useLeaveGuard} from 'components/LeaveGuard';
import {LineupBoard} from 'components/LineupBoard';
import {LineupPlans} from 'components/LineupPlans';
import {MatchGate} from 'components/MatchGate';
import {Notice} from 'components/Notice';
import {Screen} from 'components/Screen';
import {t} from 'i18n';
import {emptyZonesInWords} from 'i18n/lineups';
import {useLineupDraft} from 'scenes/lineups/useLineupDraft';
import {FirstServeChoice} from 'scenes/match-setup/FirstServeChoice';
import {useCorrection} from 'scenes/rally-log/useCorrection';
import type {SceneProps} from 'scenes/routes';
import type {LineupPlan} from 'volleyball/lineup/plan';
import type {MatchRecord} from 'volleyball/match/record';
import {replay} from 'volleyball/match/replay';

interface StartFormProps {
  record: MatchRecord;
  setNumber: number;
  title: string;
}

function StartForm({record, setNumber, title}: StartFormProps): ReactNode {
  const navigation = useNavigation();
  const {sets, roster} = replay(record);
  const set = sets[setNumber - 1];
  const [firstServe, setFirstServe] = useState(set.startServe);
  const {board, plan, isChanged} = useLineupDraft(set.plan, roster);
  const guard = useLeaveGuard(isChanged || firstServe !== set.startServe);
  const correction = useCorrection(record, () => {
    guard.release();
    navigation.goBack();
  });

  function save(corrected: LineupPlan): void {
    correction.propose({
      kind: 'replace',
      at: set.eventIndex,
      event: {
        type: 'setStart',
        firstServe,
        lineup: set.lineup,
        plan: corrected,
      },
    });
  }

  return (
    <Screen
      wide
      title={title}
      footer={
        plan ? (
          <Button
            kind="main"
            label={t('common.save')}
            onPress={() => save(plan)}
          />
        ) : (
          <Notice message={emptyZonesInWords(board.lineup)} />
        )
      }>
      <CourtPanes
        picker={
          <FirstServeChoice value={firstServe} onChange={setFirstServe} />
        }
        court={<LineupBoard {...board} />}>
        <LineupPlans {...board} />
      </CourtPanes>
      {correction.review}
      {guard.question}
    </Screen>
  );
}

export function SetStartScene({route}: SceneProps<'SetStart'>): ReactNode {
  const {matchId, setNumber} = route.params;
  const title = t('log.startOfSet', {number: setNumber});
  return (
    <MatchGate matchId={matchId} title={title}>
      {record => (
        <StartForm record={record} setNumber={setNumber} title={title} />
      )}
    </MatchGate>
  );
}
