import type {MatchEvent, MatchRecord} from './record';
import {removePendingTag} from './recording';
import {replay} from './replay';

export function canUndo(record: MatchRecord): boolean {
  return record.pendingTags.length + replay(record).rallies.length > 0;
}

/** Takes back the last pending tag, or else the last rally and all entered after it. */
export function undo(record: MatchRecord): MatchRecord {
  if (record.abandoned) {
    return record;
  }
  if (record.pendingTags.length > 0) {
    return removePendingTag(record, record.pendingTags.length - 1);
  }
  const rally = replay(record).rallies.at(-1);
  if (!rally) {
    return record;
  }
  return {
    ...record,
    events: record.events.slice(0, rally.eventIndex),
    undone: [...record.undone, record.events.slice(rally.eventIndex)],
  };
}

export function redo(record: MatchRecord): MatchRecord {
  const restored = record.undone.at(-1);
  if (!restored || record.abandoned) {
    return record;
  }
  return {
    ...record,
    events: record.events.concat(restored),
    undone: record.undone.slice(0, -1),
  };
}

/** The last entry, if it is one that can go without losing a rally. */
export function entryToTakeBack({events}: MatchRecord): MatchEvent | null {
  const last = events[events.length - 1];
  return last.type === 'rally' || last.type === 'setStart' ? null : last;
}

export function takeBack(record: MatchRecord): MatchRecord {
  return entryToTakeBack(record)
    ? {...record, events: record.events.slice(0, -1), undone: []}
    : record;
}
