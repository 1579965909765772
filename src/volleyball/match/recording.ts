import type {Side} from '../scoring';
import {eventProblem, tagsProblem} from './problems';
import type {MatchEvent, MatchRecord} from './record';
import {currentSet, replay} from './replay';
import {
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

/** Ends the rally with its pending tags. An ending tag for the other side is dropped. */
export function awardPoint(record: MatchRecord, winner: Side): MatchRecord {
  const tags = record.pendingTags.filter(
    tag => (winnerByTag(tag) ?? winner) === winner,
  );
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

/** A quick key: adds the tag, and awards the point if the tag ends the rally. */
export function enterPlay(record: MatchRecord, tag: Tag): MatchRecord {
  const winner = winnerByTag(tag);
  if (!winner) {
    return addPendingTag(record, tag);
  }
  const tags = withTag(record.pendingTags, tag);
  return enter(record, {type: 'rally', winner, tags});
}

export function abandon(record: MatchRecord): MatchRecord {
  return replay(record).state === 'live'
    ? {...record, abandoned: true}
    : record;
}

export function resumeAbandoned(record: MatchRecord): MatchRecord {
  return record.abandoned ? {...record, abandoned: false} : record;
}
