import type {ReactNode} from 'react';
import {Circle} from 'react-native-svg';

import {colors} from 'theme/colors';

const LOOKS = {
  us: {r: 4, fill: colors.warning, stroke: colors.warning},
  them: {r: 4, fill: colors.panel, stroke: colors.themText},
  substitution: {r: 1.5, fill: colors.good, stroke: colors.good},
};

/** A timeout by one of the sides, or a substitution. */
export type MarkKind = keyof typeof LOOKS;

export const MARK_KINDS = Object.keys(LOOKS) as MarkKind[];

interface MarkProps {
  kind: MarkKind;
  x: number | string;
  y: number;
}

export function Mark({kind, x, y}: MarkProps): ReactNode {
  return <Circle cx={x} cy={y} strokeWidth={2} {...LOOKS[kind]} />;
}
