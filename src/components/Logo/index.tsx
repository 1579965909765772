import type {ReactNode} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

import {colors} from 'theme/colors';
import {ROTATIONS} from 'volleyball/zones';

const SEGMENT = 'M -15.6 -35.1 A 38.4 38.4 0 0 1 15.6 -35.1';

/** Six rotations round a ball, with the current one lit. */
export function Logo({size}: {size: number}): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
      {ROTATIONS.map(rotation => (
        <Path
          key={rotation}
          d={SEGMENT}
          transform={`rotate(${60 * rotation - 30})`}
          fill="none"
          stroke={rotation === 1 ? colors.text : colors.us}
          strokeWidth={18}
        />
      ))}
      <Circle r={16} fill={colors.text} />
    </Svg>
  );
}
