import mapValues from 'lodash/mapValues';
import type {ReactNode} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import {makeStyles} from 'theme';
import {colors, type ColorName} from 'theme/colors';
import {fonts} from 'theme/tokens';

/** How far the system text size may grow text inside a box that cannot grow. */
export const FIXED_BOX_TEXT_SCALE = 1.15;

const useVariants = makeStyles(({textSize}) => ({
  display: {fontFamily: fonts.black, fontSize: textSize.display},
  title: {fontFamily: fonts.black, fontSize: textSize.title},
  heading: {fontFamily: fonts.bold, fontSize: textSize.heading},
  label: {fontFamily: fonts.bold, fontSize: textSize.body},
  body: {fontFamily: fonts.medium, fontSize: textSize.body},
  caption: {fontFamily: fonts.medium, fontSize: textSize.caption},
  captionBold: {fontFamily: fonts.bold, fontSize: textSize.caption},
  tiny: {fontFamily: fonts.black, fontSize: textSize.tiny},
}));

const tones = StyleSheet.create(mapValues(colors, color => ({color})));
const layouts = StyleSheet.create({
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
  fill: {flex: 1},
});

export type TextVariant = keyof ReturnType<typeof useVariants>;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the rest of a row, and wraps inside it. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align = 'left',
  fill,
  style,
  ...props
}: TextProps): ReactNode {
  const variants = useVariants();
  return (
    <NativeText
      style={[
        variants[variant],
        tones[tone],
        layouts[align],
        fill && layouts.fill,
        style,
      ]}
      {...props}
    />
  );
}

/** One line in a box that cannot grow. */
export function FittedText(props: TextProps): ReactNode {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={FIXED_BOX_TEXT_SCALE}
      {...props}
    />
  );
}
