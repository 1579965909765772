import {useMemo} from 'react';

import type {Scope} from 'volleyball/tactics/scope';

import {useScopedSets, type ScopedSets} from './useScopedSets';

/** Every set of a finished match that started from a saved lineup. */
export function useLineupSets(teamId: string, lineupId: string): ScopedSets {
  return useScopedSets(
    useMemo(
      (): Scope => ({teamId, lineupId, period: {kind: 'all'}}),
      [teamId, lineupId],
    ),
  );
}
