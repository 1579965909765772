import type {ReactNode} from 'react';

export function NextSetScene(): ReactNode {
  return null;
}
