import mapValues from 'lodash/mapValues';
import {createContext, useContext} from 'react';
import {
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import {colors} from './colors';
import type {CourtThemeName} from './courtThemes';
import {baseSpace, baseTextSize, radius} from './tokens';

const MEDIUM_WIDTH = 600;
const EXPANDED_WIDTH = 960;
const SHORT_HEIGHT = 500;
const TABLET_SCALE = 1.15;

export interface Theme {
  colors: typeof colors;
  radius: typeof radius;
  space: typeof baseSpace;
  textSize: typeof baseTextSize;
  width: number;
  height: number;
  widthClass: 'compact' | 'medium' | 'expanded';
  /** Both sides are long, unlike those of a phone held sideways. */
  isTablet: boolean;
  /** A phone held sideways. */
  isShort: boolean;
}

function widthClassOf(width: number): Theme['widthClass'] {
  if (width >= EXPANDED_WIDTH) {
    return 'expanded';
  }
  return width >= MEDIUM_WIDTH ? 'medium' : 'compact';
}

export function themeForWindow(width: number, height: number): Theme {
  const isTablet = Math.min(width, height) >= MEDIUM_WIDTH;
  const scaled = (size: number): number =>
    Math.round(size * (isTablet ? TABLET_SCALE : 1));
  return {
    colors,
    radius,
    space: mapValues(baseSpace, scaled),
    textSize: mapValues(baseTextSize, scaled),
    width,
    height,
    widthClass: widthClassOf(width),
    isTablet,
    isShort: height < SHORT_HEIGHT && width > height,
  };
}

export const ThemeContext = createContext<Theme>(themeForWindow(390, 844));
export const CourtThemeContext = createContext<CourtThemeName>('night');

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** A hook for styles made from the tokens. They are built once for each window size. */
export function makeStyles<Sheet extends Styles>(
  build: (theme: Theme) => Sheet,
): () => Sheet {
  const sheets = new WeakMap<Theme, Sheet>();
  return function useStyles(): Sheet {
    const theme = useTheme();
    let sheet = sheets.get(theme);
    if (!sheet) {
      sheet = StyleSheet.create(build(theme)) as Sheet;
      sheets.set(theme, sheet);
    }
    return sheet;
  };
}
