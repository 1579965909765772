import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';

import {Button} from 'components/Button';
import {SmallCourt} from 'components/Court/SmallCourt';
import {Row, Stack} from 'components/Layout';
import {SetRotations} from 'components/SetRotations';
import {Sheet} from 'components/Sheet';
import {SideChoice} from 'components/SideChoice';
import {StartAdvice} from 'components/StartAdvice';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {dotted, formatScore} from 'i18n/figures';
import {turnLineup} from 'volleyball/lineup/edits';
import {playablePlan} from 'volleyball/lineup/within';
import {nextSetStart} from 'volleyball/match/setStart';
import {undo} from 'volleyball/match/undo';
import {isDecidingSet, targetOfSet, type Side} from 'volleyball/scoring';

import {useWholeLive} from '../feed';
import {useRecorder} from '../recorder';

export function SetSummarySheet(): ReactNode {
  const navigation = useNavigation();
  const recorder = useRecorder();
  const {record, set, roster} = useWholeLive();
  const number = set.number + 1;
  const isDeciding = isDecidingSet(record.bestOf, number);
  const [plan, setPlan] = useState(set.plan);
  const [tossed, setTossed] = useState<Side>();
  const [isTossMissed, setIsTossMissed] = useState(false);
  const usual = nextSetStart(set);
  const firstServe = tossed ?? usual.firstServe;

  function turn(steps: number): void {
    const {lineup} = turnLineup(plan, steps, roster);
    setPlan(playablePlan(lineup, roster) ?? plan);
  }

  function startNextSet(): void {
    if (isDeciding && !tossed) {
      setIsTossMissed(true);
    } else {
      recorder.enter({...usual, plan, firstServe});
    }
  }

  return (
    <Sheet
      guarded
      title={t(`live.summary.title.${set.winner ?? 'us'}`, {
        number: set.number,
        score: formatScore(set.scoreUs, set.scoreThem),
      })}
      onClose={() => recorder.showSummary(false)}
      footer={
        <>
          {isDeciding && (
            <SideChoice
              ofServe
              label={t('live.summary.decidingServe')}
              value={tossed}
              error={
                isTossMissed && !tossed
                  ? t('live.summary.decidingServeMissing')
                  : undefined
              }
              onChange={setTossed}
            />
          )}
          <Row>
            <Button
              label={t('live.summary.undo')}
              onPress={() => recorder.change(undo)}
              fill
            />
            <Button
              kind="main"
              label={t('live.summary.nextSet')}
              onPress={startNextSet}
              fill
            />
          </Row>
        </>
      }>
      <Row gap="md">
        <SmallCourt zones={plan.zones} roster={roster} width={120} />
        <Stack fill>
          <Text variant="captionBold" tone="muted">
            {dotted(
              t('live.summary.nextLineup', {number}),
              !isDeciding && t(`log.served.${firstServe}`),
            )}
          </Text>
          <Button
            label={t('live.summary.changeLineup')}
            onPress={() =>
              navigation.navigate('NextSet', {
                matchId: record.id,
                plan,
                firstServe: isDeciding ? tossed : firstServe,
              })
            }
          />
        </Stack>
      </Row>
      <SetRotations set={set} roster={roster} />
      <StartAdvice
        teamId={record.teamId}
        plan={plan}
        roster={roster}
        firstServe={firstServe}
        target={targetOfSet(record.bestOf, number)}
        record={record}
        onTurn={turn}
      />
    </Sheet>
  );
}
