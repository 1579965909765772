import {
  useBreakdown,
  type AnalysisProps,
  type ScopedBreakdown,
} from 'scenes/tactics/useBreakdown';
import type {CourtUse} from 'volleyball/tactics/courts';
import type {Group} from 'volleyball/tactics/groups';

import type {RotationParams} from './params';

export interface RotationProps extends AnalysisProps {
  index: number;
  group: Group;
  court: CourtUse;
}

interface ScopedRotation extends Pick<ScopedBreakdown, 'scan'> {
  /** Null until every match is read, and for a rotation that played no rally. */
  rotation: RotationProps | null;
}

export function useRotation(params: RotationParams): ScopedRotation {
  const {index} = params;
  const {scan, breakdown, grouping} = useBreakdown(
    params.scope,
    params.grouping,
  );
  const group = breakdown?.groups[index];
  return {
    scan,
    rotation:
      breakdown && group?.court
        ? {breakdown, grouping, index, group, court: group.court}
        : null,
  };
}
