import type {ReactNode} from 'react';

export function LineupEditorScene(): ReactNode {
  return null;
}
