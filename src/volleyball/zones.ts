/** Lists of six are in zone order: index 0 is zone 1. */
export const ZONES: readonly number[] = [1, 2, 3, 4, 5, 6];
export const ROTATIONS: readonly number[] = [1, 2, 3, 4, 5, 6];

/** The zones that one player passes through, from the serve onwards. */
export const ZONE_PATH: readonly number[] = [1, 6, 5, 4, 3, 2];

/** Each row from the left, seen with the net at the top. */
export const FRONT_ROW: readonly number[] = [4, 3, 2];
export const BACK_ROW: readonly number[] = [5, 6, 1];

export function isFrontRow(zone: number): boolean {
  return FRONT_ROW.includes(zone);
}

/** Brings any whole number into 1 to 6, for zones and rotations alike. */
export function wrapSix(value: number): number {
  return ((((value - 1) % 6) + 6) % 6) + 1;
}

export function oppositeZone(zone: number): number {
  return wrapSix(zone + 3);
}

/** Rotates clockwise, so zone 2 moves to zone 1. Negative steps turn back. */
export function turned<T>(six: readonly T[], steps: number): T[] {
  const first = wrapSix(steps + 1) - 1;
  return six.slice(first).concat(six.slice(0, first));
}
