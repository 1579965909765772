import type {ReactNode} from 'react';

import {Button, IconButton} from 'components/Button';
import {CourtPanes} from 'components/CourtPanes';
import {LineupBoard} from 'components/LineupBoard';
import {LineupPlans} from 'components/LineupPlans';
import {MatchGate} from 'components/MatchGate';
import {Notice} from 'components/Notice';
import {Screen} from 'components/Screen';
import {StartAdvice} from 'components/StartAdvice';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {FirstServeChoice} from 'scenes/match-setup/FirstServeChoice';
import {NamedChoice} from 'scenes/match-setup/NamedChoice';
import type {SceneProps} from 'scenes/routes';
import type {MatchRecord} from 'volleyball/match/record';
import {targetOfSet} from 'volleyball/scoring';

import {useNextSet} from './useNextSet';

interface NextSetFormProps extends SceneProps<'NextSet'> {
  record: MatchRecord;
}

function NextSetForm({record, ...scene}: NextSetFormProps): ReactNode {
  const next = useNextSet(record, scene);
  const {number, draft, refusal} = next;
  const target = targetOfSet(record.bestOf, number);

  const choices = (
    <>
      {next.isDeciding && (
        <Text variant="label">{t('setup.nextSet.toss', {target})}</Text>
      )}
      <FirstServeChoice value={next.firstServe} onChange={next.chooseServe} />
      <NamedChoice
        title={t('setup.lineup')}
        options={[
          {
            value: null,
            label: t('setup.nextSet.asBefore', {number: number - 1}),
          },
          ...next.lineups.map(({id, name}) => ({value: id, label: name})),
        ]}
        value={next.lineupId}
        onChange={next.chooseLineup}
      />
    </>
  );

  return (
    <Screen
      wide
      title={t('common.set', {number})}
      actions={
        <IconButton
          icon="undo-2"
          label={t('lineup.editor.undo')}
          disabled={!draft.canUndo}
          onPress={draft.undo}
        />
      }
      footer={
        <>
          {refusal !== null && <Notice message={refusal} />}
          <Button
            kind="main"
            label={t('setup.nextSet.start')}
            onPress={next.start}
          />
        </>
      }>
      <CourtPanes picker={choices} court={<LineupBoard {...draft.board} />}>
        <Text variant="caption" tone="muted">
          {t('setup.thisSetOnly')}
        </Text>
        {draft.plan && next.firstServe && (
          <StartAdvice
            teamId={record.teamId}
            plan={draft.plan}
            roster={draft.board.roster}
            firstServe={next.firstServe}
            target={target}
            record={record}
            onTurn={draft.turn}
          />
        )}
        <LineupPlans {...draft.board} />
      </CourtPanes>
      {next.leaveQuestion}
    </Screen>
  );
}

export function NextSetScene({
  navigation,
  route,
}: SceneProps<'NextSet'>): ReactNode {
  return (
    <MatchGate matchId={route.params.matchId} title={t('setup.nextSet.title')}>
      {record => (
        <NextSetForm record={record} navigation={navigation} route={route} />
      )}
    </MatchGate>
  );
}
