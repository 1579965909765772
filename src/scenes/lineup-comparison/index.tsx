import type {ReactNode} from 'react';

export function LineupComparisonScene(): ReactNode {
  return null;
}
