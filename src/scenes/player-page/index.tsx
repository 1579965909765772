import type {ReactNode} from 'react';

export function PlayerPageScene(): ReactNode {
  return null;
}
