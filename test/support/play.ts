import type {MatchRecord} from 'volleyball/match/record';
import {awardPoint, enter} from 'volleyball/match/recording';
import {currentSet, replay} from 'volleyball/match/replay';
import {nextSetStart} from 'volleyball/match/setStart';

export function setOf(record: MatchRecord) {
  return currentSet(replay(record));
}

/** Enters "u" as our point, "t" as theirs and "|" as the next set's start. */
export function play(record: MatchRecord, entries: string) {
  return [...entries].reduce(
    (match, entry) =>
      entry === '|'
        ? enter(match, nextSetStart(setOf(match)))
        : awardPoint(match, entry === 'u' ? 'us' : 'them'),
    record,
  );
}

/** Entries that reach a score with the sides level for as long as possible. */
export function toScore(us: number, them: number) {
  const level = Math.min(us, them);
  return 'ut'.repeat(level) + 'u'.repeat(us - level) + 't'.repeat(them - level);
}
