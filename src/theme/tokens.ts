/** One family for each weight: Android ignores `fontWeight` on a bundled font. */
export const fonts = {
  medium: 'Nunito-Medium',
  bold: 'Nunito-Bold',
  black: 'Nunito-Black',
} as const;

export const radius = {small: 6, control: 14, panel: 20, pill: 999} as const;

export const MIN_TOUCH = 48;

/** The widest that a single column grows on a tablet. */
export const COLUMN_WIDTH = 640;

export const baseSpace = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const baseTextSize = {
  tiny: 11,
  caption: 13,
  body: 15,
  heading: 17,
  title: 20,
  display: 28,
};
