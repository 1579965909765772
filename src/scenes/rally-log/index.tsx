import type {ReactNode} from 'react';

export function RallyLogScene(): ReactNode {
  return null;
}
