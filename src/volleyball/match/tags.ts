import type {Side} from '../scoring';
import type {PlayerId} from '../team';

export const TAG_KINDS = [
  'serve',
  'attack',
  'block',
  'reception',
  'set',
  'opponentError',
] as const;

/** Far above the longest real rally, so that a stored match stays small. */
export const MAX_TAGS_PER_RALLY = 99;

export type TagKind = (typeof TAG_KINDS)[number];
export type Outcome = 'success' | 'neutral' | 'error';

export interface PlayMeaning {
  kind: TagKind;
  outcome: Outcome;
  /** The side that wins the rally by this play, if it ends there. */
  winner: Side | null;
  grade?: number;
}

const meanings = {
  ace: {kind: 'serve', outcome: 'success', winner: 'us'},
  serve: {kind: 'serve', outcome: 'neutral', winner: null},
  serveError: {kind: 'serve', outcome: 'error', winner: 'them'},
  kill: {kind: 'attack', outcome: 'success', winner: 'us'},
  attack: {kind: 'attack', outcome: 'neutral', winner: null},
  attackError: {kind: 'attack', outcome: 'error', winner: 'them'},
  block: {kind: 'block', outcome: 'success', winner: 'us'},
  blockTouch: {kind: 'block', outcome: 'neutral', winner: null},
  blockError: {kind: 'block', outcome: 'error', winner: 'them'},
  pass3: {kind: 'reception', outcome: 'success', winner: null, grade: 3},
  pass2: {kind: 'reception', outcome: 'neutral', winner: null, grade: 2},
  pass1: {kind: 'reception', outcome: 'neutral', winner: null, grade: 1},
  passError: {kind: 'reception', outcome: 'error', winner: 'them', grade: 0},
  goodSet: {kind: 'set', outcome: 'success', winner: null},
  set: {kind: 'set', outcome: 'neutral', winner: null},
  setError: {kind: 'set', outcome: 'error', winner: 'them'},
  opponentError: {kind: 'opponentError', outcome: 'success', winner: 'us'},
} satisfies Record<string, PlayMeaning>;

/** An action with its outcome, so that no impossible pair can be stored. */
export type Play = keyof typeof meanings;

export const PLAY_MEANINGS: Record<Play, PlayMeaning> = meanings;
export const PLAYS = Object.keys(meanings) as Play[];

export interface Tag {
  play: Play;
  /** Null for an opponent error, and only then. */
  by: PlayerId | null;
  /**
   * The recorder named nobody, so the tag belongs to the server or the setter
   * and follows a later correction of the court.
   */
  implied?: true;
}

export function winnerByTag(tag: Tag): Side | null {
  return PLAY_MEANINGS[tag.play].winner;
}

export function endingTag(tags: readonly Tag[]): Tag | undefined {
  return tags.find(winnerByTag);
}

export function withoutEnding(tags: readonly Tag[]): Tag[] {
  return tags.filter(tag => !winnerByTag(tag));
}

/**
 * A serve or pass opens the rally however late it is tagged, and the one
 * ending stays last. A new ending replaces the old.
 */
export function withTag(tags: readonly Tag[], tag: Tag): Tag[] {
  if (winnerByTag(tag)) {
    return [...withoutEnding(tags), tag];
  }
  const {kind} = PLAY_MEANINGS[tag.play];
  return kind === 'serve' || kind === 'reception'
    ? [tag, ...tags]
    : [...withoutEnding(tags), tag, ...tags.filter(winnerByTag)];
}

/** We serve only our own serve, and receive only theirs. */
export function fitsServingSide(play: Play, serving: Side): boolean {
  return (
    PLAY_MEANINGS[play].kind !== (serving === 'us' ? 'reception' : 'serve')
  );
}
