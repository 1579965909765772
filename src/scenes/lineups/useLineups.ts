import {useAppDispatch, useAppSelector} from 'data/hooks/redux';
import {newId} from 'data/ids';
import {lineupDeleted, lineupSaved} from 'data/redux/club';
import {
  selectActiveRoster,
  selectFinishedMatches,
  selectPlayers,
} from 'data/redux/selectors';
import {numberedName} from 'i18n/lineups';
import {setsWonWith} from 'volleyball/lineup/matchDay';
import {MAX_LINEUPS_PER_TEAM, type Lineup} from 'volleyball/lineup/plan';
import {lineupWithin} from 'volleyball/lineup/within';
import type {Score} from 'volleyball/scoring';
import type {Player, Roster} from 'volleyball/team';

export interface ListedLineup {
  /** Still names an inactive player, who returns to their zone when active again. */
  stored: Lineup;
  today: Lineup;
  lostPlayers: Player[];
  setsWon: Score;
}

interface Lineups {
  lineups: ListedLineup[];
  roster: Roster;
  isFull: boolean;
  duplicate(lineup: Lineup): void;
  rename(lineup: Lineup, name: string): void;
  remove(lineup: Lineup): void;
}

export function useLineups(teamId: string): Lineups {
  const dispatch = useAppDispatch();
  const players = useAppSelector(state => selectPlayers(state, teamId));
  const roster = useAppSelector(state => selectActiveRoster(state, teamId));
  const matches = useAppSelector(state => selectFinishedMatches(state, teamId));
  const saved = useAppSelector(state => state.club.lineups).filter(
    lineup => lineup.teamId === teamId,
  );

  function listed(stored: Lineup): ListedLineup {
    const today = lineupWithin(stored, roster);
    return {
      stored,
      today,
      lostPlayers: players.filter(
        ({id}) => stored.zones.includes(id) && !today.zones.includes(id),
      ),
      setsWon: setsWonWith(stored.id, matches),
    };
  }

  return {
    lineups: saved.map(listed),
    roster,
    isFull: saved.length >= MAX_LINEUPS_PER_TEAM,
    duplicate(lineup) {
      const name = numberedName(lineup.name.replace(/ \d$/, ''), 2, saved);
      dispatch(lineupSaved({...lineup, id: newId(), name}));
    },
    rename: (lineup, name) => dispatch(lineupSaved({...lineup, name})),
    remove: ({id}) => dispatch(lineupDeleted(id)),
  };
}
