import {useState, type ReactNode} from 'react';

import {useLeaveGuard} from 'components/LeaveGuard';
import {useAppDispatch, useAppSelector} from 'data/hooks/redux';
import {useIdFor} from 'data/hooks/useIdFor';
import {matchSaved} from 'data/redux/matches';
import {
  selectActiveRoster,
  selectLineups,
  selectSummaries,
} from 'data/redux/selectors';
import {dayOf} from 'i18n/days';
import {useLineupDraft, type Draft} from 'scenes/lineups/useLineupDraft';
import {useNameForm, type NameForm} from 'scenes/lineups/useNameForm';
import type {SceneProps} from 'scenes/routes';
import {
  startProblem,
  usualLineup,
  type StartProblem,
} from 'volleyball/lineup/matchDay';
import type {Lineup} from 'volleyball/lineup/plan';
import {newMatch} from 'volleyball/match/record';
import type {BestOf, Side} from 'volleyball/scoring';
import type {Team} from 'volleyball/team';

interface Choices {
  date: string;
  firstServe: Side;
  bestOf: BestOf;
  lineupId?: string;
}

export interface MatchSetup {
  /** The opponent's name. */
  control: NameForm['control'];
  choices: Choices;
  lineups: Lineup[];
  lineup: Lineup | undefined;
  /** The chosen lineup with any changes for the first set. */
  draft: Draft;
  problem: StartProblem | null;
  leaveQuestion: ReactNode;
  choose(change: Partial<Choices>): void;
  /** Opens the screen where the problem is put right. This one waits below it. */
  remedy(): void;
  start(): void;
}

export function useMatchSetup(
  {id: teamId, name: teamName}: Team,
  navigation: SceneProps<'MatchSetup'>['navigation'],
): MatchSetup {
  const dispatch = useAppDispatch();
  const [id] = useIdFor();
  const roster = useAppSelector(state => selectActiveRoster(state, teamId));
  const lineups = useAppSelector(state => selectLineups(state, teamId));
  const matches = useAppSelector(selectSummaries);
  const {control, formState, handleSubmit} = useNameForm('');
  const [choices, setChoices] = useState<Choices>(() => ({
    date: dayOf(new Date()),
    firstServe: 'us',
    bestOf: 5,
  }));
  const lineup =
    lineups.find(saved => saved.id === choices.lineupId) ??
    usualLineup(lineups, matches);
  const draft = useLineupDraft(lineup, roster);
  const guard = useLeaveGuard(formState.isDirty || draft.isChanged);
  const problem = startProblem(roster, lineup && draft.board.lineup);

  const submit = handleSubmit(({name: opponent}) => {
    const {plan} = draft;
    if (problem || !lineup || !plan || !navigation.isFocused()) {
      return;
    }
    const {date, bestOf, firstServe} = choices;
    const createdAt = new Date().toISOString();
    const match = newMatch(
      {id, teamId, teamName, opponent, date, bestOf, createdAt},
      [...roster.values()],
      {
        type: 'setStart',
        firstServe,
        lineup: {id: lineup.id, name: lineup.name},
        plan,
      },
    );
    dispatch(matchSaved(match));
    guard.release();
    navigation.replace('Live', {matchId: id});
  });

  return {
    control,
    choices,
    lineups,
    lineup,
    draft,
    problem,
    leaveQuestion: guard.question,
    choose: change => setChoices(before => ({...before, ...change})),
    remedy() {
      if (problem === 'noLineup' || problem === 'hole') {
        navigation.navigate('LineupEditor', {teamId, lineupId: lineup?.id});
      } else {
        navigation.navigate('Team', {teamId});
      }
    },
    start: () => submit(),
  };
}
