import {replay} from 'volleyball/match/replay';

import {playOut, startMatch, type PlayOptions} from '../../dev/demo/matches';

/** The first invented match from this seed on that goes to five sets. */
export function fiveSetMatch(
  seed: number,
  tagging: PlayOptions['tagging'] = 'all',
) {
  const record = playOut(startMatch(), seed, {tagging});
  return replay(record).sets.length === 5
    ? record
    : fiveSetMatch(seed + 1, tagging);
}
