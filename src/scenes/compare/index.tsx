import type {ReactNode} from 'react';

export function CompareScene(): ReactNode {
  return null;
}
