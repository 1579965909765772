import type {ReactNode} from 'react';

export function LineupsScene(): ReactNode {
  return null;
}
