import type {ReactNode} from 'react';

export function TacticsScene(): ReactNode {
  return null;
}
