import type {ReactNode} from 'react';

import type {LineupEditProps} from 'components/LineupBoard';

import {ChangesPanel} from './ChangesPanel';
import {LiberoPanel} from './LiberoPanel';
import {SettersPanel} from './SettersPanel';

/** All that a lineup says besides its six: the libero, the setters and planned substitutions. */
export function LineupPlans(props: LineupEditProps): ReactNode {
  return (
    <>
      <LiberoPanel {...props} />
      <SettersPanel {...props} />
      <ChangesPanel {...props} />
    </>
  );
}
