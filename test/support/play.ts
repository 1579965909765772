import type {MatchEvent, MatchRecord} from 'volleyball/match/record';
import {addPendingTag, awardPoint, enter} from 'volleyball/match/recording';
import {currentSet, replay} from 'volleyball/match/replay';
import {nextSetStart} from 'volleyball/match/setStart';
import type {Play} from 'volleyball/match/tags';

import {shirt} from '../../dev/demo/club';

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

export function substitution(on: number, off: number): MatchEvent {
  return {type: 'substitution', inId: shirt(on), outId: shirt(off)};
}

export function substitute(record: MatchRecord, on: number, off: number) {
  return enter(record, substitution(on, off));
}

/** Adds pending tags written as "9 kill". */
export function tag(record: MatchRecord, ...tags: string[]) {
  return tags.reduce((match, words) => {
    const [number, name] = words.split(' ');
    return addPendingTag(match, {
      play: name as Play,
      by: shirt(Number(number)),
    });
  }, record);
}
