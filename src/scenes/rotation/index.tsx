import type {ReactNode} from 'react';

export function RotationScene(): ReactNode {
  return null;
}
