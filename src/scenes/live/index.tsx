import type {ReactNode} from 'react';

export function LiveScene(): ReactNode {
  return null;
}
