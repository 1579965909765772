import {memo, type ReactNode} from 'react';
import {Text, View} from 'react-native';

import {GradientFill} from 'components/GradientFill';
import {FIXED_BOX_TEXT_SCALE} from 'components/Text';
import {t} from 'i18n';
import {positionColors} from 'theme/colors';
import type {RosterPlayer} from 'volleyball/team';

import {inks, useStyles} from './styles';

export interface PlayerTileProps {
  player: RosterPlayer;
  zone?: number;
  /** Replaces the name, as in "Ivy for 15". */
  caption?: string;
  /** The size of the shirt number. `small` fits a tile of 48 points. */
  size?: 'small' | 'medium' | 'large';
  selected?: boolean;
}

const fitted = {numberOfLines: 1, maxFontSizeMultiplier: FIXED_BOX_TEXT_SCALE};

/** A player in their position's colour. It fills its parent, which takes the touches. */
export const PlayerTile = memo(function Tile({
  player,
  zone,
  caption = player.name,
  size = 'medium',
  selected = false,
}: PlayerTileProps): ReactNode {
  const styles = useStyles();
  const ink = inks[player.position];
  return (
    <View style={styles.tile}>
      <GradientFill colors={positionColors[player.position].gradient} />
      <Text {...fitted} style={[styles.corner, styles.zone, ink]}>
        {zone}
      </Text>
      <Text
        {...fitted}
        style={[
          styles.corner,
          styles.letters,
          size === 'small' && styles.smallLetters,
          ink,
        ]}>
        {t(`common.positionLetters.${player.position}`)}
      </Text>
      <Text
        maxFontSizeMultiplier={1}
        style={[styles.number, styles[size], ink]}>
        {player.number}
      </Text>
      <Text {...fitted} ellipsizeMode="middle" style={[styles.caption, ink]}>
        {caption}
      </Text>
      {selected && (
        <View style={styles.outerRing}>
          <View style={styles.innerRing} />
        </View>
      )}
    </View>
  );
});
