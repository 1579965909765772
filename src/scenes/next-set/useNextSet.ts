import {useState, type ReactNode} from 'react';

import {useLeaveGuard} from 'components/LeaveGuard';
import {useAppDispatch, useAppSelector} from 'data/hooks/redux';
import {changeMatch} from 'data/redux/matches';
import {t} from 'i18n';
import {emptyZonesInWords} from 'i18n/lineups';
import {useLineupDraft, type Draft} from 'scenes/lineups/useLineupDraft';
import type {SceneProps} from 'scenes/routes';
import type {Lineup} from 'volleyball/lineup/plan';
import type {MatchRecord} from 'volleyball/match/record';
import {enter} from 'volleyball/match/recording';
import {currentSet, replay} from 'volleyball/match/replay';
import {isDecidingSet, type Side} from 'volleyball/scoring';

interface NextSet {
  number: number;
  isDeciding: boolean;
  lineups: Lineup[];
  /** Null starts as the last set did. */
  lineupId: string | null;
  /** Undefined until the deciding set's toss is entered. */
  firstServe: Side | undefined;
  draft: Draft;
  /** What is still missing, once Start set has been tried. */
  refusal: string | null;
  leaveQuestion: ReactNode;
  chooseLineup(lineupId: string | null): void;
  chooseServe(side: Side): void;
  start(): void;
}

export function useNextSet(
  record: MatchRecord,
  {navigation, route: {params}}: SceneProps<'NextSet'>,
): NextSet {
  const dispatch = useAppDispatch();
  const match = replay(record);
  // Held, so that the screen does not move on a set while it slides away.
  const [lastSet] = useState(currentSet(match));
  const number = lastSet.number + 1;
  const isDeciding = isDecidingSet(record.bestOf, number);
  const lineups = useAppSelector(state => state.club.lineups).filter(
    ({teamId}) => teamId === record.teamId,
  );
  const [lineupId, chooseLineup] = useState<string | null>(null);
  const [firstServe, chooseServe] = useState(params.firstServe);
  const [wasTried, setWasTried] = useState(false);
  const saved = lineups.find(({id}) => id === lineupId);
  const draft = useLineupDraft(saved ?? params.plan, match.roster);
  const guard = useLeaveGuard(draft.isChanged || saved !== undefined);
  const {plan} = draft;

  function missing(): string | null {
    if (!plan) {
      const empty = emptyZonesInWords(draft.board.lineup);
      return t('setup.fillToStart', {empty});
    }
    return firstServe ? null : t('setup.nextSet.tossMissing');
  }

  function start(): void {
    setWasTried(true);
    if (!plan || !firstServe || !navigation.isFocused()) {
      return;
    }
    const lineup = saved ? {id: saved.id, name: saved.name} : lastSet.lineup;
    dispatch(
      changeMatch(record.id, latest =>
        enter(latest, {type: 'setStart', firstServe, lineup, plan}),
      ),
    );
    guard.release();
    navigation.goBack();
  }

  return {
    number,
    isDeciding,
    lineups,
    lineupId,
    firstServe,
    draft,
    refusal: wasTried ? missing() : null,
    leaveQuestion: guard.question,
    chooseLineup,
    chooseServe,
    start,
  };
}
