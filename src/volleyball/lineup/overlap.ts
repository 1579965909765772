import type {Formation, Spot} from './plan';

// The functions marked as worklets also run on the UI thread, under a moving finger.

/** At the serve, `first` is no further along the axis than `second`. Both are zones. */
export interface OverlapRule {
  axis: keyof Spot;
  first: number;
  second: number;
}

const OVERLAP_RULES: readonly OverlapRule[] = [
  {axis: 'y', first: 4, second: 5},
  {axis: 'y', first: 3, second: 6},
  {axis: 'y', first: 2, second: 1},
  {axis: 'x', first: 4, second: 3},
  {axis: 'x', first: 3, second: 2},
  {axis: 'x', first: 5, second: 6},
  {axis: 'x', first: 6, second: 1},
];

/** Keeps a player's whole marker on the court. */
const EDGE = 0.08;
/** No finger lands exactly level, so this far over a limit counts as on it. */
const SNAP = 0.025;

export type Limits = Record<keyof Spot, {min: number; max: number}>;

export function overlapFaults(formation: Formation): OverlapRule[] {
  'worklet';
  return OVERLAP_RULES.filter(
    ({axis, first, second}) =>
      formation[first - 1][axis] > formation[second - 1][axis],
  );
}

/** Where one player may stand while the other five stay put. */
export function limitsOf(formation: Formation, zone: number): Limits {
  'worklet';
  const limits = {x: {min: 0, max: 1}, y: {min: 0, max: 1}};
  OVERLAP_RULES.forEach(({axis, first, second}) => {
    if (zone === first) {
      limits[axis].max = formation[second - 1][axis];
    } else if (zone === second) {
      limits[axis].min = formation[first - 1][axis];
    }
  });
  return limits;
}

/** Moves one player, legally or not. Hundredths of the court keep a stored formation small. */
export function withPlayerAt(
  formation: Formation,
  zone: number,
  spot: Spot,
): Formation {
  'worklet';
  const limits = limitsOf(formation, zone);
  const along = (axis: keyof Spot): number => {
    const {min, max} = limits[axis];
    const wanted = Math.min(Math.max(spot[axis], EDGE), 1 - EDGE);
    const legal = Math.min(Math.max(wanted, min), max);
    const isJustOver = legal !== wanted && Math.abs(legal - wanted) <= SNAP;
    return isJustOver ? legal : Math.round(100 * wanted) / 100;
  };
  const moved = {x: along('x'), y: along('y')};
  return formation.map((other, index) => (index === zone - 1 ? moved : other));
}
