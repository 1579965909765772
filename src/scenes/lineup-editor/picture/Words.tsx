import sumBy from 'lodash/sumBy';
import toArray from 'lodash/toArray';
import type {ReactNode} from 'react';
import {Text, type TextAnchor} from 'react-native-svg';

import {colors} from 'theme/colors';
import {fonts} from 'theme/tokens';

const SMALLEST_SCALE = 0.75;

/** SVG text cannot be measured before it is drawn, so this errs on the wide side. */
function widthInEms(characters: string[]): number {
  return sumBy(characters, character => {
    if (/[ ,.·'Iijlrtf]/.test(character)) {
      return 0.38;
    }
    if (/[MWmw@%\u0900-\uffff]/.test(character)) {
      return 1.05;
    }
    return character === character.toLowerCase() ? 0.66 : 0.8;
  });
}

interface WordsProps {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  size: number;
  room: number;
  anchor?: TextAnchor;
  weight?: keyof typeof fonts;
  color?: string;
}

/** One line of the picture. To fit its room it shrinks a little, and is then cut short. */
export function Words({
  text,
  size,
  room,
  anchor = 'start',
  weight = 'bold',
  color = colors.ink,
  ...position
}: WordsProps): ReactNode {
  const characters = toArray(text);
  const fitting = Math.min(size, room / widthInEms(characters));
  const fontSize = Math.max(fitting, SMALLEST_SCALE * size);
  while (fontSize > fitting && fontSize * widthInEms(characters) > room) {
    characters.splice(-2, 2, '…');
  }
  return (
    <Text
      {...position}
      fill={color}
      fontFamily={`${fonts[weight]}, sans-serif`}
      fontSize={fontSize}
      textAnchor={anchor}>
      {characters.join('')}
    </Text>
  );
}
