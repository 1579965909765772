import type {MatchSet} from '../match/replayed';

/** Rotation 1 is each set's start, so unlike starts put unlike formations under one number. */
export function startedDifferently(sets: readonly MatchSet[]): boolean {
  const starts = sets
    .filter(({rallies}) => rallies.length > 0)
    .map(({startZones}) => startZones.join());
  return new Set(starts).size > 1;
}
