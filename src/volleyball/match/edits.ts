import {doubtsIn, type Doubt} from './doubts';
import type {MatchEvent, MatchRecord} from './record';
import {currentSet, replay, replayEvents} from './replay';
import type {MatchSet, Rally, ReplayProblem} from './replayed';
import type {Tag} from './tags';

export type Edit =
  | {kind: 'insert' | 'replace'; at: number; event: MatchEvent}
  | {kind: 'remove'; at: number};

/** An edit's result and all that follows from it, for the recorder to see first. */
export interface EditPreview {
  edited: MatchRecord;
  /** Like `edited`, with the doubtful tags reassigned or removed. */
  mended: MatchRecord;
  /** Entries that become impossible, by their index in the record before the edit. */
  dropped: ReplayProblem[];
  dropsPendingTags: boolean;
  /** Tags that fitted before the edit and do not after it. */
  doubts: Doubt[];
  /** The latest set, if the edit ends it, reopens it or changes its winner. */
  changedSet: MatchSet | null;
}

interface Entry {
  event: MatchEvent;
  /** Its index before the edit; null for the event that the edit brings. */
  was: number | null;
}

function entriesAfter(events: readonly MatchEvent[], edit: Edit): Entry[] {
  const entries = events.map((event, was): Entry => ({event, was}));
  const brought =
    edit.kind === 'remove' ? [] : [{event: edit.event, was: null}];
  entries.splice(edit.at, edit.kind === 'insert' ? 0 : 1, ...brought);
  return entries;
}

function mendedTags(before: Rally, after: Rally, doubts: Doubt[]): Tag[] {
  return after.tags.flatMap((tag, index) => {
    const doubt = doubts.find(({tagIndex}) => tagIndex === index);
    if (doubt?.reason === 'wrongServe') {
      return [];
    }
    const zoneIndex = before.zonesBefore.findIndex(id => id === tag.by);
    return doubt && zoneIndex >= 0
      ? [{play: tag.play, by: after.onCourt[zoneIndex]}]
      : [tag];
  });
}

export function previewEdit(record: MatchRecord, edit: Edit): EditPreview {
  const before = replay(record);
  const {roster} = before;
  const entries = entriesAfter(record.events, edit);
  const events = entries.map(({event}) => event);
  const after = replayEvents(record, events);

  const doubts: Doubt[] = [];
  const mendedEvents = [...events];
  const ralliesBefore = new Map(
    before.rallies.map(rally => [rally.eventIndex, rally]),
  );
  for (const rally of after.rallies) {
    const earlier = ralliesBefore.get(entries[rally.eventIndex].was ?? -1);
    if (!earlier) {
      continue;
    }
    const known = doubtsIn(earlier, roster).map(({tagIndex}) => tagIndex);
    const fresh = doubtsIn(rally, roster).filter(
      ({tagIndex}) => !known.includes(tagIndex),
    );
    if (fresh.length > 0) {
      doubts.push(...fresh);
      const tags = mendedTags(earlier, rally, fresh);
      mendedEvents[rally.eventIndex] = {
        type: 'rally',
        winner: rally.winner,
        tags,
      };
    }
  }

  const set = currentSet(after);
  const impossible = new Set(after.problems.map(({eventIndex}) => eventIndex));
  const recordWith = (all: MatchEvent[]): MatchRecord => ({
    ...record,
    events: all.filter((_, index) => !impossible.has(index)),
    pendingTags: set.winner ? [] : record.pendingTags,
    abandoned: record.abandoned && !after.winner,
    undone: [],
  });

  return {
    edited: recordWith(events),
    mended: recordWith(mendedEvents),
    dropped: after.problems.map(({eventIndex, reason}) => ({
      eventIndex: entries[eventIndex].was ?? edit.at,
      reason,
    })),
    dropsPendingTags: set.winner !== null && record.pendingTags.length > 0,
    doubts,
    changedSet: set.winner === currentSet(before).winner ? null : set,
  };
}

export function hasSideEffects(preview: EditPreview): boolean {
  return (
    preview.dropped.length > 0 ||
    preview.doubts.length > 0 ||
    preview.changedSet !== null
  );
}

/** The set as it stood just before one of its entries. */
export function setBefore(record: MatchRecord, eventIndex: number): MatchSet {
  return currentSet(replayEvents(record, record.events.slice(0, eventIndex)));
}
