import {useState} from 'react';

import {useAppSelector} from 'data/hooks/redux';
import {selectFinishedMatches, selectLineups} from 'data/redux/selectors';
import type {Routes} from 'scenes/routes';
import type {Grouping} from 'volleyball/tactics/groups';
import type {Scope} from 'volleyball/tactics/scope';

import {useBreakdown, type ScopedBreakdown} from './useBreakdown';

export interface Tactics extends ScopedBreakdown {
  scope: Scope;
  hasFinishedMatches: boolean;
  hasTwoLineups: boolean;
  setScope(scope: Scope): void;
  setGrouping(grouping: Grouping): void;
}

export function useTactics({
  teamId,
  matchId,
  lineupId,
}: Routes['Tactics']): Tactics {
  const [scope, setScope] = useState<Scope>({
    teamId,
    lineupId,
    period: matchId === undefined ? {kind: 'all'} : {kind: 'match', matchId},
  });
  const [chosenGrouping, setGrouping] = useState<Grouping>();
  const hasFinishedMatches = useAppSelector(
    state => selectFinishedMatches(state, teamId).length > 0,
  );
  const hasTwoLineups = useAppSelector(
    state => selectLineups(state, teamId).length > 1,
  );
  return {
    ...useBreakdown(scope, chosenGrouping),
    scope,
    hasFinishedMatches,
    hasTwoLineups,
    setScope,
    setGrouping,
  };
}
