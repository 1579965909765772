import {useNavigation} from '@react-navigation/native';

import {useAppDispatch} from 'data/hooks/redux';
import {changeMatch} from 'data/redux/matches';
import type {SceneProps} from 'scenes/routes';
import type {MatchRecord} from 'volleyball/match/record';
import {resumeAbandoned} from 'volleyball/match/recording';
import {undo} from 'volleyball/match/undo';

interface ReportActions {
  openRallyLog(): void;
  openTactics(): void;
  resume(): void;
  undoLastRally(): void;
}

export function useReport(record: MatchRecord): ReportActions {
  const {id: matchId, teamId} = record;
  const navigation = useNavigation<SceneProps<'Report'>['navigation']>();
  const dispatch = useAppDispatch();

  function playOnAfter(change: (shown: MatchRecord) => MatchRecord): void {
    // Only the match as shown, so that a double tap changes it once.
    dispatch(changeMatch(matchId, now => (now === record ? change(now) : now)));
    // Goes back to a live screen below this one, or else takes this one's place.
    navigation.popTo('Live', {matchId});
  }

  return {
    openRallyLog: () => navigation.navigate('RallyLog', {matchId}),
    openTactics: () => navigation.navigate('Tactics', {teamId, matchId}),
    resume: () => playOnAfter(resumeAbandoned),
    undoLastRally: () => playOnAfter(undo),
  };
}
