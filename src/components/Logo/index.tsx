import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';

import {colors} from 'theme/colors';

const ARROW =
  'M52.88,22.02A32,32 0 0 1 79.22,34.3L78.25,40L72.91,39.22A24,24 0 0 0 53.16,30.01L56.93,26.15Z';
const BALL_PANELS = [
  'M73.12,61.38A20.50,20.50 0 0 1 70.25,66.5A21.25,21.25 0 0 0 54.56,53.34A19.75,19.75 0 0 1 53.56,48.33A26.05,26.05 0 0 1 73.12,61.38Z',
  'M74.45,52.5A20.50,20.50 0 0 1 73.75,59.5A27.55,27.55 0 0 0 53.51,46.81A19.75,19.75 0 0 1 54.14,42.05A32.35,32.35 0 0 1 74.45,52.5Z',
  'M58.4,33.98A20.50,20.50 0 0 1 74.1,49.98A33.85,33.85 0 0 0 54.58,40.59A19.75,19.75 0 0 1 58.4,33.98Z',
].join('');

function repeatedRound(path: string, times: number, fill: string): ReactNode {
  return Array.from({length: times}, (_, turn) => (
    <Path
      key={turn}
      d={path}
      fill={fill}
      transform={`rotate(${(360 * turn) / times} 54 54)`}
    />
  ));
}

/** Six rotations round a ball, as on the app's icon. */
export function Logo({size}: {size: number}): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="22 22 64 64" aria-hidden>
      {repeatedRound(ARROW, 6, colors.us)}
      {repeatedRound(BALL_PANELS, 3, colors.text)}
    </Svg>
  );
}
