import {useDeferredValue, type ReactNode} from 'react';

/** For the far end of a long screen: it is drawn in the background, once the top is on show. */
export function Deferred({children}: {children: ReactNode}): ReactNode {
  return useDeferredValue(true, false) && children;
}
