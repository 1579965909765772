import type {ReactNode} from 'react';
import {View} from 'react-native';

import {FIXED_BOX_TEXT_SCALE, Text} from 'components/Text';
import {t} from 'i18n';
import {makeStyles} from 'theme';
import {positionColors} from 'theme/colors';
import type {Position} from 'volleyball/team';

const useStyles = makeStyles(({radius, space, textSize}) => ({
  badge: {
    minWidth: 3 * textSize.tiny,
    padding: space.xs,
    borderRadius: radius.pill,
  },
}));

/** A position's colour, always with its letters. */
export function PositionBadge({position}: {position: Position}): ReactNode {
  const styles = useStyles();
  const {fill, text} = positionColors[position];
  return (
    <View aria-hidden style={[styles.badge, {backgroundColor: fill}]}>
      <Text
        variant="tiny"
        align="center"
        maxFontSizeMultiplier={FIXED_BOX_TEXT_SCALE}
        style={{color: text}}>
        {t(`common.positionLetters.${position}`)}
      </Text>
    </View>
  );
}
