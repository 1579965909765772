import uniqBy from 'lodash/uniqBy';
import {useMemo} from 'react';

import type {Option} from 'components/Choice';
import {useAppSelector} from 'data/hooks/redux';
import {
  selectFinishedMatches,
  selectLineups,
  selectSummaries,
} from 'data/redux/selectors';
import {t} from 'i18n';
import {matchName} from 'i18n/tactics';
import type {MatchSummary} from 'volleyball/match/summary';
import {opponentsOf, type Period} from 'volleyball/tactics/scope';

import type {Tactics} from './useTactics';

const LAST_COUNTS = [3, 5, 10];
const SINGLE_MATCHES = 6;

interface ScopeOptions {
  spans: Option<Period>[];
  matches: Option<Period>[];
  sets: Option<number | undefined>[];
  lineups: Option<string | undefined>[];
  opponents: Option<string | undefined>[];
  hasOlderMatches: boolean;
}

function spansOf(
  finished: readonly MatchSummary[],
  now: Period,
): Option<Period>[] {
  if (finished.length === 0) {
    return [];
  }
  const dates: Period =
    now.kind === 'dates'
      ? now
      : {
          kind: 'dates',
          from: finished[finished.length - 1].date,
          to: finished[0].date,
        };
  return [
    {value: {kind: 'all'}, label: t('tactics.scope.all')},
    ...LAST_COUNTS.filter(count => count < finished.length).map(
      (count): Option<Period> => ({
        value: {kind: 'last', count},
        label: t('tactics.scope.last', {count}),
      }),
    ),
    {value: dates, label: t('tactics.scope.dates')},
  ];
}

export function useScopeOptions(
  {scope: {teamId, period}, scan: {digests}}: Tactics,
  openedMatchId?: string,
): ScopeOptions {
  const finished = useAppSelector(state =>
    selectFinishedMatches(state, teamId),
  );
  const opened = useAppSelector(selectSummaries).find(
    ({id}) => id === openedMatchId,
  );
  const saved = useAppSelector(state => selectLineups(state, teamId));

  return useMemo(() => {
    const sets = digests?.flat() ?? [];
    const singles = finished.slice(0, SINGLE_MATCHES).concat(opened ?? []);
    // A lineup that has since been deleted is known only from its sets.
    const lineups = [...saved, ...sets.flatMap(({lineup}) => lineup ?? [])];
    return {
      spans: spansOf(finished, period),
      matches: uniqBy(singles, 'id').map(match => ({
        value: {kind: 'match', matchId: match.id},
        label: matchName(match),
      })),
      sets: [
        {value: undefined, label: t('tactics.scope.allSets')},
        ...(period.kind === 'match' ? sets : []).map(({number}) => ({
          value: number,
          label: t('common.set', {number}),
        })),
      ],
      lineups: [
        {value: undefined, label: t('tactics.scope.allLineups')},
        ...uniqBy(lineups, 'id').map(({id, name}) => ({
          value: id,
          label: name,
        })),
      ],
      opponents: [
        {value: undefined, label: t('tactics.scope.allOpponents')},
        ...opponentsOf(finished).map(name => ({value: name, label: name})),
      ],
      hasOlderMatches: finished.length > SINGLE_MATCHES,
    };
  }, [digests, finished, opened, period, saved]);
}
