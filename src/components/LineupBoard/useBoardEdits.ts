import {useState} from 'react';

import {
  movePlayer,
  turnLineup,
  type Edit,
  type Refusal,
} from 'volleyball/lineup/edits';
import type {LineupDraft} from 'volleyball/lineup/plan';
import type {PlayerId, Roster} from 'volleyball/team';

import {BENCH} from './geometry';

export interface LineupEditProps {
  lineup: LineupDraft;
  roster: Roster;
  onChange(lineup: LineupDraft): void;
}

/** A tapped tile: a player in a zone or on the `BENCH`, or an empty zone. */
export interface Tile {
  place: number;
  playerId: PlayerId | null;
}

interface Feedback {
  selected?: Tile;
  refusal?: Refusal;
}

export interface BoardEdits extends Feedback {
  allows(playerId: PlayerId, place: number): boolean;
  /** False if the player stays where they were. */
  move(playerId: PlayerId, place: number): boolean;
  tap(tile: Tile): void;
  turn(steps: number): void;
}

export function useBoardEdits({
  lineup,
  roster,
  onChange,
}: LineupEditProps): BoardEdits {
  // Feedback belongs to one arrangement, so an undo or a fill from outside ends it.
  const arrangement = lineup.zones.join();
  const [given, setGiven] = useState<Feedback & {arrangement?: string}>({});
  const {selected, refusal}: Feedback =
    given.arrangement === arrangement ? given : {};

  function apply(edit: Edit): boolean {
    setGiven(edit.refusal ? {arrangement, refusal: edit.refusal} : {});
    if (!edit.refusal) {
      onChange(edit.lineup);
    }
    return !edit.refusal;
  }

  const moved = (playerId: PlayerId, place: number): Edit =>
    movePlayer(lineup, playerId, place === BENCH ? null : place, roster);

  function move(playerId: PlayerId, place: number): boolean {
    const isThere = lineup.zones.indexOf(playerId) + 1 === place;
    return !isThere && apply(moved(playerId, place));
  }

  function tap(tile: Tile): void {
    const isElsewhere = selected && selected.place !== tile.place;
    if (isElsewhere && selected.playerId && tile.place !== BENCH) {
      move(selected.playerId, tile.place);
    } else if (isElsewhere && tile.playerId) {
      move(tile.playerId, selected.place);
    } else {
      const isSame = !isElsewhere && selected?.playerId === tile.playerId;
      setGiven(isSame ? {} : {arrangement, selected: tile});
    }
  }

  return {
    selected,
    refusal,
    allows: (playerId, place) => !moved(playerId, place).refusal,
    move,
    tap,
    turn: steps => apply(turnLineup(lineup, steps, roster)),
  };
}
