import type {LiberoPlan, LineupPlan} from '../lineup/plan';
import type {BestOf, Side} from '../scoring';
import type {PlayerId, RosterPlayer} from '../team';
import type {Tag} from './tags';

export const MAX_TIMEOUT_NOTE_LENGTH = 200;

export interface SetStartEvent {
  type: 'setStart';
  firstServe: Side;
  /** The saved lineup that the plan came from, as it was named then. */
  lineup: {id: string; name: string} | null;
  plan: LineupPlan;
}

export interface RallyEvent {
  type: 'rally';
  winner: Side;
  tags: Tag[];
}

export interface SubstitutionEvent {
  type: 'substitution';
  outId: PlayerId;
  inId: PlayerId;
}

/** Replaces the libero plan for the rest of the set. Null takes the libero off. */
export interface LiberoChangeEvent {
  type: 'liberoChange';
  plan: LiberoPlan | null;
}

/** Names who takes the front-row turns of a libero who was one of the six. */
export interface LiberoPartnerEvent {
  type: 'liberoPartner';
  liberoId: PlayerId;
  partnerId: PlayerId;
}

export interface TimeoutEvent {
  type: 'timeout';
  side: Side;
  note: string;
}

/** The rotation and serving side set by hand, to agree with the referee. */
export interface CorrectionEvent {
  type: 'correction';
  rotation: number;
  serving: Side;
}

export type MatchEvent =
  | SetStartEvent
  | RallyEvent
  | SubstitutionEvent
  | LiberoChangeEvent
  | LiberoPartnerEvent
  | TimeoutEvent
  | CorrectionEvent;

export interface MatchHeader {
  id: string;
  teamId: string;
  teamName: string;
  opponent: string;
  /** A calendar day, `yyyy-MM-dd`, so that no time zone moves it. */
  date: string;
  bestOf: BestOf;
  createdAt: string;
}

/** All that is stored of a match. `replay` gives everything else. */
export interface MatchRecord extends MatchHeader {
  updatedAt: string;
  abandoned: boolean;
  rosterSnapshot: RosterPlayer[];
  /** Begins with the first set's start. */
  events: MatchEvent[];
  /** Tags of the rally in play. */
  pendingTags: Tag[];
  /** What each Undo removed, the latest last, until the next entry. */
  undone: MatchEvent[][];
}

export function snapshotOf({
  id,
  name,
  number,
  position,
}: RosterPlayer): RosterPlayer {
  return {id, name, number, position};
}

export function newMatch(
  header: MatchHeader,
  players: readonly RosterPlayer[],
  start: SetStartEvent,
): MatchRecord {
  return {
    ...header,
    updatedAt: header.createdAt,
    abandoned: false,
    rosterSnapshot: players.map(snapshotOf),
    events: [start],
    pendingTags: [],
    undone: [],
  };
}
