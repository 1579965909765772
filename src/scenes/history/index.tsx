import type {ReactNode} from 'react';

export function HistoryScene(): ReactNode {
  return null;
}
