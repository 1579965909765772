export const SIDES = ['us', 'them'] as const;

export type Side = (typeof SIDES)[number];
export type BestOf = 3 | 5;
export type Score = Record<Side, number>;

export const SET_TARGET = 25;
export const DECIDING_SET_TARGET = 15;
export const CHANGE_ENDS_AT = 8;

export function otherSide(side: Side): Side {
  return side === 'us' ? 'them' : 'us';
}

export function isDecidingSet(bestOf: BestOf, setNumber: number): boolean {
  return setNumber === bestOf;
}

export function targetOfSet(bestOf: BestOf, setNumber: number): number {
  return isDecidingSet(bestOf, setNumber) ? DECIDING_SET_TARGET : SET_TARGET;
}

export function setsToWin(bestOf: BestOf): number {
  return (bestOf + 1) / 2;
}

export function winnerOfSet(
  us: number,
  them: number,
  target: number,
): Side | null {
  if (Math.max(us, them) < target || Math.abs(us - them) < 2) {
    return null;
  }
  return us > them ? 'us' : 'them';
}
