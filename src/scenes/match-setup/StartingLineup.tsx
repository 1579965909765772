import {useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';

import {Button} from 'components/Button';
import {SmallCourt} from 'components/Court/SmallCourt';
import {Row, Stack} from 'components/Layout';
import {LineupBoard} from 'components/LineupBoard';
import {LineupPlans} from 'components/LineupPlans';
import {Panel} from 'components/Panel';
import {StartAdvice} from 'components/StartAdvice';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {changesByNumber, liberoInWords, systemInWords} from 'i18n/lineups';
import {useTheme} from 'theme';
import {SET_TARGET} from 'volleyball/scoring';

import {NamedChoice} from './NamedChoice';
import type {MatchSetup} from './useMatchSetup';

interface StartingLineupProps {
  teamId: string;
  setup: MatchSetup;
}

/** The chosen lineup at a glance, which opens into the board for a change on the day. */
export function StartingLineup({
  teamId,
  setup,
}: StartingLineupProps): ReactNode {
  const courtWidth = useTheme().isTablet ? 198 : 132;
  const [isAdjusting, setIsAdjusting] = useState(false);
  const {draft} = setup;
  const {lineup, roster} = draft.board;
  const plans = [
    liberoInWords(lineup.libero, roster) || t('setup.noLiberoPlan'),
    changesByNumber(lineup.substitutions, roster),
  ].filter(Boolean);

  return (
    <>
      <NamedChoice
        title={t('setup.lineup')}
        options={setup.lineups.map(({id, name}) => ({value: id, label: name}))}
        value={setup.lineup?.id}
        onChange={lineupId => setup.choose({lineupId})}
      />
      {isAdjusting ? (
        <>
          <LineupBoard {...draft.board} />
          <Row>
            <Text variant="caption" tone="muted" fill>
              {t('setup.thisSetOnly')}
            </Text>
            <Button
              icon="undo-2"
              label={t('lineup.editor.undo')}
              disabled={!draft.canUndo}
              onPress={draft.undo}
            />
          </Row>
          <LineupPlans {...draft.board} />
        </>
      ) : (
        <Panel>
          <Row gap="md">
            <SmallCourt
              zones={lineup.zones}
              roster={roster}
              width={courtWidth}
            />
            <Stack gap="xs" fill>
              <Text variant="label">{systemInWords(lineup, roster)}</Text>
              <Text variant="caption" tone="muted">
                {plans.join('\n')}
              </Text>
            </Stack>
          </Row>
          <Button
            label={t('setup.adjust')}
            onPress={() => {
              Keyboard.dismiss();
              setIsAdjusting(true);
            }}
          />
        </Panel>
      )}
      {draft.plan && (
        <StartAdvice
          teamId={teamId}
          plan={draft.plan}
          roster={roster}
          firstServe={setup.choices.firstServe}
          target={SET_TARGET}
          onTurn={draft.turn}
        />
      )}
    </>
  );
}
