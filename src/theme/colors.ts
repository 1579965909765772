import mapValues from 'lodash/mapValues';
import tinycolor from 'tinycolor2';

import type {Side} from 'volleyball/scoring';
import type {Position} from 'volleyball/team';

export type GradientColors = readonly [string, string];

export const colors = {
  ground: '#050506',
  panel: '#15161B',
  raised: '#1F2128',
  hairline: '#2E3039',
  outline: '#6B7080',
  text: '#FFFFFF',
  muted: '#A3A7B3',
  ink: '#0B0C10',
  us: '#D91F2A',
  usText: '#FF8A8F',
  usTint: '#27090C',
  them: '#91A2BA',
  themText: '#B9C7DB',
  themTint: '#151A22',
  warning: '#FFB648',
  warningTint: '#2B1F0B',
  good: '#4FD6A0',
  untagged: '#62656E',
  courtLine: '#77839A',
  pressed: 'rgba(163, 167, 179, 0.4)',
  scrim: '#000000',
  clear: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const sideGradients: Record<Side, GradientColors> = {
  us: ['#8F1118', '#DC1F28'],
  them: ['#323C4A', '#56667F'],
};

const positionFills: Record<Position, string> = {
  outside: '#5AB4FF',
  opposite: '#D19BFF',
  middle: '#4FD6A0',
  setter: '#FFD23F',
  libero: '#F2F2F2',
};

interface PositionColors {
  fill: string;
  gradient: GradientColors;
  text: string;
}

export const positionColors: Record<Position, PositionColors> = mapValues(
  positionFills,
  (fill): PositionColors => ({
    fill,
    gradient: [fill, tinycolor.mix(fill, colors.scrim, 13).toHexString()],
    text: tinycolor.mostReadable(fill, [colors.ink, colors.text]).toHexString(),
  }),
);
