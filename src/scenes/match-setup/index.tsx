import type {ReactNode} from 'react';

export function MatchSetupScene(): ReactNode {
  return null;
}
