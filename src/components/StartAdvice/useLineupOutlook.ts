import {useMemo} from 'react';

import {useScopedSets, type ScopedSets} from 'data/hooks/useScopedSets';
import type {LineupPlan} from 'volleyball/lineup/plan';
import type {MatchRecord} from 'volleyball/match/record';
import {digestMatch} from 'volleyball/tactics/digest';
import type {Scope} from 'volleyball/tactics/scope';
import {lineupOutlook, type LineupOutlook} from 'volleyball/tactics/starts';
import type {Roster} from 'volleyball/team';

/** About a season: older matches say little of today's team, and would only add to the wait. */
const RECENT_MATCHES = 20;

export interface OutlookSubject {
  teamId: string;
  plan: LineupPlan;
  roster: Roster;
  target: number;
  /** The match in progress, whose rallies count too. */
  record?: MatchRecord;
}

export function useLineupOutlook({
  teamId,
  plan,
  roster,
  target,
  record,
}: OutlookSubject): Pick<ScopedSets, 'scan'> & {advice: LineupOutlook | null} {
  const scope = useMemo(
    (): Scope => ({teamId, period: {kind: 'last', count: RECENT_MATCHES}}),
    [teamId],
  );
  const {sets, scan} = useScopedSets(scope);
  const advice = useMemo(() => {
    if (!sets) {
      return null;
    }
    const today = record ? digestMatch(record) : [];
    const earlier = sets.filter(({match}) => match.id !== record?.id);
    return lineupOutlook([...today, ...earlier], plan, roster, target);
  }, [sets, record, plan, roster, target]);
  return {scan, advice};
}
