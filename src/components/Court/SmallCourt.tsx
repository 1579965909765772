import {memo, type ReactNode} from 'react';
import {Text, View} from 'react-native';

import {t} from 'i18n';
import {NO_VALUE} from 'i18n/figures';
import {playerLabel} from 'i18n/players';
import {positionColors} from 'theme/colors';
import type {PlayerId, Roster, RosterPlayer} from 'volleyball/team';
import {BACK_ROW, FRONT_ROW} from 'volleyball/zones';

import {Court} from './index';
import {useStyles} from './styles';

interface SmallCourtProps {
  /** Who stands in each zone; index 0 is zone 1. */
  zones: readonly (PlayerId | null)[];
  roster: Roster;
  width: number;
}

/** The court as a picture: shirt numbers and position letters on their colours. */
export const SmallCourt = memo(function CourtPicture({
  zones,
  roster,
  width,
}: SmallCourtProps): ReactNode {
  const styles = useStyles();
  const playerAt = (zone: number): RosterPlayer | undefined =>
    roster.get(zones[zone - 1] ?? '');
  const inWords = (row: readonly number[]): string =>
    row
      .map(playerAt)
      .map(player => (player ? playerLabel(player) : NO_VALUE))
      .join(', ');
  const sized = (fontSize: number): {fontSize: number; lineHeight: number} => ({
    fontSize,
    lineHeight: Math.ceil(fontSize * 1.12),
  });
  const numberSize = sized(Math.max(12, width / 8));
  const lettersSize = sized(Math.max(8, width / 15));

  function renderZone(zone: number): ReactNode {
    const player = playerAt(zone);
    if (!player) {
      return <View style={[styles.smallTile, styles.emptyTile]} />;
    }
    const {fill, text: color} = positionColors[player.position];
    return (
      <View style={[styles.smallTile, {backgroundColor: fill}]}>
        <Text
          maxFontSizeMultiplier={1}
          style={[styles.smallNumber, numberSize, {color}]}>
          {player.number}
        </Text>
        <Text
          maxFontSizeMultiplier={1}
          style={[styles.smallLetters, lettersSize, {color}]}>
          {t(`common.positionLetters.${player.position}`)}
        </Text>
      </View>
    );
  }

  return (
    <Court
      bare
      accessible
      role="img"
      aria-label={t('common.courtInWords', {
        front: inWords(FRONT_ROW),
        back: inWords(BACK_ROW),
      })}
      renderZone={renderZone}
      style={{width, height: (2 * width) / 3 + 6}}
    />
  );
});
