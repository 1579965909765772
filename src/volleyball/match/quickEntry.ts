import {isLibero, type PlayerId} from '../team';
import {isFrontRow} from '../zones';
import {serverOf} from './court';
import {impliedPlayer} from './rally';
import type {MatchRecord} from './record';
import {isInPlay} from './recording';
import {currentSet, replay} from './replay';
import {fitsServingSide, PLAY_MEANINGS, type Play, type Tag} from './tags';

/** A tap on a player or on a quick key. Either may come first. */
export type QuickTap =
  {playerId: PlayerId; play?: undefined} | {play: Play; playerId?: undefined};

export interface QuickResult {
  /** The first half of a tag, while it waits for the other. */
  waiting: QuickTap | null;
  tag: Tag | null;
}

/** Whether the play can come next in the rally, by this player if one is given. */
export function isPossible(
  record: MatchRecord,
  play: Play,
  playerId?: PlayerId,
): boolean {
  const match = replay(record);
  const {court} = currentSet(match);
  if (!isInPlay(record) || !fitsServingSide(play, court.serving)) {
    return false;
  }
  switch (PLAY_MEANINGS[play].kind) {
    case 'serve':
      return (
        record.pendingTags.length === 0 &&
        (!playerId ||
          playerId === serverOf(court) ||
          isLibero(match.roster, playerId))
      );
    case 'reception':
      return record.pendingTags.every(
        tag => PLAY_MEANINGS[tag.play].kind !== 'reception',
      );
    case 'block':
      return !playerId || isFrontRow(court.onCourt.indexOf(playerId) + 1);
    default:
      return true;
  }
}

function tagOfKeyAlone(record: MatchRecord, play: Play): Tag | null {
  const match = replay(record);
  const by = impliedPlayer(play, currentSet(match), match.roster);
  return by === null ? null : {play, by, implied: true};
}

export function afterQuickTap(
  record: MatchRecord,
  waiting: QuickTap | null,
  tap: QuickTap,
): QuickResult {
  const play = tap.play ?? waiting?.play;
  const playerId = tap.playerId ?? waiting?.playerId;
  const isRepeat =
    tap.play === waiting?.play && tap.playerId === waiting?.playerId;
  if (isRepeat || !isInPlay(record)) {
    return {waiting: null, tag: null};
  }
  if (!play) {
    return {waiting: tap, tag: null};
  }
  if (!isPossible(record, play, playerId)) {
    return {waiting, tag: null};
  }
  if (play === 'opponentError') {
    return {waiting: null, tag: {play, by: null}};
  }
  const tag = playerId ? {play, by: playerId} : tagOfKeyAlone(record, play);
  return {waiting: tag ? null : tap, tag};
}
