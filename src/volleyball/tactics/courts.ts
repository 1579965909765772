import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

import type {Rally} from '../match/replayed';
import type {PlayerId} from '../team';

/** How often the same six held the same zones. */
export interface CourtUse {
  zones: PlayerId[];
  /** With the libero, and on our serve if we ever served, so that the server is in the picture. */
  onCourt: PlayerId[];
  showsServer: boolean;
  rallies: number;
}

export function courtsUsed(rallies: readonly Rally[]): CourtUse[] {
  const uses: CourtUse[] = [];
  for (const {zonesBefore, onCourt, servingSide} of rallies) {
    let use = uses.find(({zones}) =>
      zones.every((id, at) => id === zonesBefore[at]),
    );
    if (!use) {
      use = {zones: zonesBefore, onCourt, showsServer: false, rallies: 0};
      uses.push(use);
    }
    use.rallies += 1;
    if (servingSide === 'us') {
      use.onCourt = onCourt;
      use.showsServer = true;
    }
  }
  return uses;
}

/** The six who played the most rallies. Null if nobody played. */
export function usualCourt(uses: readonly CourtUse[]): CourtUse | null {
  const merged = Object.values(groupBy(uses, ({zones}) => zones.join())).map(
    alike => ({
      ...(alike.find(({showsServer}) => showsServer) ?? alike[0]),
      rallies: sumBy(alike, 'rallies'),
    }),
  );
  return maxBy(merged, 'rallies') ?? null;
}
