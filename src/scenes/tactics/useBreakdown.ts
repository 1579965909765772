import {useMemo} from 'react';

import {useScopedSets, type ScopedSets} from 'data/hooks/useScopedSets';
import {
  breakDown,
  groupingFor,
  PLACINGS,
  type Breakdown,
  type Grouping,
} from 'volleyball/tactics/groups';
import type {Scope} from 'volleyball/tactics/scope';

export interface ScopedBreakdown extends ScopedSets {
  grouping: Grouping;
  /** Null until every match is read. */
  breakdown: Breakdown | null;
}

/** What every panel of the analysis is drawn from. */
export interface AnalysisProps {
  breakdown: Breakdown;
  grouping: Grouping;
}

export interface OpenableProps extends AnalysisProps {
  onOpen(index: number): void;
}

export function useBreakdown(scope: Scope, chosen?: Grouping): ScopedBreakdown {
  const {sets, scan} = useScopedSets(scope);
  const grouping = groupingFor(sets ?? [], chosen);
  const breakdown = useMemo(
    () => sets && breakDown(sets, PLACINGS[grouping]),
    [sets, grouping],
  );
  return {sets, scan, grouping, breakdown};
}
