import type {Side} from '../scoring';
import {rosterOf, type Roster, type RosterPlayer} from '../team';
import {eventProblem, tagsProblem} from './problems';
import {snapshotOf, type MatchEvent, type MatchRecord} from './record';
import {currentSet, replay} from './replay';
import {
  endingTag,
  MAX_TAGS_PER_RALLY,
  withoutEnding,
  withTag,
  winnerByTag,
  type Tag,
} from './tags';

// Each function hands back the record it was given when the entry cannot be made.

export function isInPlay(record: MatchRecord): boolean {
  const match = replay(record);
  return match.state === 'live' && currentSet(match).state === 'live';
}

export function enter(record: MatchRecord, event: MatchEvent): MatchRecord {
  if (record.abandoned || eventProblem(replay(record), event)) {
    return record;
  }
  return {
    ...record,
    events: record.events.concat(event),
    pendingTags: event.type === 'rally' ? [] : record.pendingTags,
    undone: [],
  };
}

/** A pending tag that ends the rally otherwise than this point, or this new tag, would. */
export function rivalEnding(
  record: MatchRecord,
  winner: Side,
  ending?: Tag,
): Tag | undefined {
  const tagged = endingTag(record.pendingTags);
  return tagged && (ending || winnerByTag(tagged) !== winner)
    ? tagged
    : undefined;
}

/** Ends the rally with its pending tags, less a rival ending. */
export function awardPoint(
  record: MatchRecord,
  winner: Side,
  ending?: Tag,
): MatchRecord {
  const rival = rivalEnding(record, winner, ending);
  const tags = record.pendingTags
    .filter(tag => tag !== rival)
    .concat(ending ?? []);
  return enter(record, {type: 'rally', winner, tags});
}

export function addPendingTag(record: MatchRecord, tag: Tag): MatchRecord {
  const pendingTags = withTag(record.pendingTags, tag);
  const isRefused =
    !isInPlay(record) ||
    // The last place is kept for the tag that ends the rally.
    withoutEnding(pendingTags).length >= MAX_TAGS_PER_RALLY ||
    tagsProblem(pendingTags, null, replay(record).roster);
  return isRefused ? record : {...record, pendingTags, undone: []};
}

export function removePendingTag(
  record: MatchRecord,
  index: number,
): MatchRecord {
  const pendingTags = record.pendingTags.filter((_, at) => at !== index);
  return {...record, pendingTags};
}

export function abandon(record: MatchRecord): MatchRecord {
  return replay(record).state === 'live'
    ? {...record, abandoned: true}
    : record;
}

export function resumeAbandoned(record: MatchRecord): MatchRecord {
  return record.abandoned ? {...record, abandoned: false} : record;
}

/** Team players who joined after the match began, and whose number is free in it. */
export function latecomers(record: MatchRecord, team: Roster): RosterPlayer[] {
  return [...team.values()].filter(player =>
    record.rosterSnapshot.every(
      ({id, number}) => id !== player.id && number !== player.number,
    ),
  );
}

export function addLatecomer(
  record: MatchRecord,
  player: RosterPlayer,
): MatchRecord {
  const joining = latecomers(record, rosterOf([player])).map(snapshotOf);
  return {...record, rosterSnapshot: record.rosterSnapshot.concat(joining)};
}
