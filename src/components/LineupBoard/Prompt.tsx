import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';

import {Button} from 'components/Button';
import {Row} from 'components/Layout';
import {Notice} from 'components/Notice';
import {FIXED_BOX_TEXT_SCALE, Text} from 'components/Text';
import {t} from 'i18n';
import {shortLabelIn} from 'i18n/players';
import type {Roster} from 'volleyball/team';

import {BENCH} from './geometry';
import {useStyles} from './styles';
import type {BoardEdits, Tile} from './useBoardEdits';

function nextStep({place, playerId}: Tile, roster: Roster): string {
  if (playerId === null) {
    return t('lineup.board.hintForZone', {zone: place});
  }
  const player = shortLabelIn(roster, playerId);
  return place === BENCH
    ? t('lineup.board.hintForReserve', {player})
    : t('lineup.board.hintForStarter', {player});
}

interface PromptProps {
  edits: BoardEdits;
  roster: Roster;
  height: number;
}

/** The line between court and bench: what to do next, or why not. */
export function Prompt({edits, roster, height}: PromptProps): ReactNode {
  const styles = useStyles();
  const {selected, refusal} = edits;
  const step = selected && nextStep(selected, roster);
  const starterId = selected?.place === BENCH ? null : selected?.playerId;

  useEffect(() => {
    if (step) {
      AccessibilityInfo.announceForAccessibility(step);
    }
  }, [step]);

  return (
    <Row style={{height}}>
      {refusal ? (
        <View style={styles.refusal}>
          <Notice message={t(`lineup.refusal.${refusal}`)} />
        </View>
      ) : (
        <Text
          variant={step ? 'captionBold' : 'caption'}
          tone={step ? 'text' : 'muted'}
          numberOfLines={2}
          maxFontSizeMultiplier={FIXED_BOX_TEXT_SCALE}
          fill>
          {step ?? t('lineup.board.hint')}
        </Text>
      )}
      {starterId ? (
        <Button
          kind="quiet"
          icon="arrow-down-to-line"
          label={t('lineup.board.toBench')}
          onPress={() => edits.move(starterId, BENCH)}
        />
      ) : null}
    </Row>
  );
}
