import {memo, type ReactNode} from 'react';

import {RotationTable} from 'components/RotationTable';
import type {MatchSet} from 'volleyball/match/replayed';
import {pointTotals} from 'volleyball/stats/pointTotals';
import {courtsUsed, usualCourt} from 'volleyball/tactics/courts';
import {ralliesByRotation} from 'volleyball/tactics/digest';
import type {Roster} from 'volleyball/team';

interface SetRotationsProps {
  set: MatchSet;
  roster: Roster;
}

/** One set's six rotations. */
export const SetRotations = memo(
  ({set, roster}: SetRotationsProps): ReactNode => (
    <RotationTable
      roster={roster}
      rows={ralliesByRotation(set).map(rallies => ({
        points: pointTotals(rallies),
        court: usualCourt(courtsUsed(rallies)),
      }))}
    />
  ),
);
