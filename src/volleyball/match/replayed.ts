import type {LineupPlan} from '../lineup/plan';
import type {Score, Side} from '../scoring';
import type {PlayerId, Roster} from '../team';
import type {CourtState} from './court';
import type {EventProblem} from './problems';
import type {SetStartEvent} from './record';
import type {Outcome, Tag, TagKind} from './tags';

export type MatchState = 'live' | 'finished' | 'abandoned';

/** A tag that names one of our players. */
export interface Action {
  id: string;
  rallyId: string;
  playerId: PlayerId;
  kind: Exclude<TagKind, 'opponentError'>;
  outcome: Outcome;
  receptionGrade: number | null;
}

export interface Rally {
  id: string;
  setId: string;
  /** Counts from 1 in each set. */
  seq: number;
  eventIndex: number;
  winner: Side;
  servingSide: Side;
  rotationIndex: number;
  /** Where the lead setter's place in the order stood; null with no setter. */
  setterZone: number | null;
  /** The six who rotate. */
  zonesBefore: PlayerId[];
  /** Who stood in each zone, libero included. */
  onCourt: PlayerId[];
  /** The score after the rally. */
  scoreUs: number;
  scoreThem: number;
  /** With implied players resolved against this rally's court. */
  tags: Tag[];
  actions: Action[];
}

export interface Substitution {
  id: string;
  setId: string;
  eventIndex: number;
  afterRallySeq: number;
  outId: PlayerId;
  inId: PlayerId;
  zone: number;
}

export interface Timeout {
  eventIndex: number;
  afterRallySeq: number;
  side: Side;
  note: string;
}

export interface MatchSet {
  id: string;
  matchId: string;
  number: number;
  eventIndex: number;
  target: number;
  scoreUs: number;
  scoreThem: number;
  startZones: PlayerId[];
  startServe: Side;
  startSetterZone: number | null;
  lineup: SetStartEvent['lineup'];
  plan: LineupPlan;
  state: 'live' | 'finished';
  winner: Side | null;
  rallies: Rally[];
  substitutions: Substitution[];
  timeouts: Timeout[];
  /** The court after the set's last entry. */
  court: CourtState;
}

export interface ReplayProblem {
  eventIndex: number;
  reason: EventProblem;
}

export interface ReplayedMatch {
  roster: Roster;
  state: MatchState;
  winner: Side | null;
  setsWon: Score;
  sets: MatchSet[];
  /** Every rally of every set, in order. */
  rallies: Rally[];
  /** Entries that could not have happened, and were passed over. A stored match has none. */
  problems: ReplayProblem[];
}
