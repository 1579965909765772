import clamp from 'lodash/clamp';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import {BACK_ROW, FRONT_ROW, isFrontRow, ZONES} from '../zones';
import type {Formation, Spot} from './plan';

// Everything here is in hundredths of the court, so that comparisons are exact.

/** Level is legal, but a referee should see daylight. */
const DAYLIGHT = 4;
const ELBOW_ROOM = 18;
const STEPS = range(10, 91, DAYLIGHT);
const GRID = STEPS.flatMap(x => STEPS.map(y => ({x, y})));

/** Where each passer stands across the court, by how many pass. */
const LANES = [
  [],
  [50],
  [34, 70],
  [22, 50, 78],
  [18, 38, 62, 82],
  [14, 32, 50, 68, 86],
  [14, 26, 42, 58, 74, 86],
];
const SETTING_SPOT = {x: 62, y: 10};

/** Out of the passers' way, in zone order: at the attack line, or on the end line. */
const WAITING_SPOTS: Formation = [
  {x: 90, y: 90},
  {x: 86, y: 26},
  {x: 46, y: 26},
  {x: 10, y: 26},
  {x: 34, y: 90},
  {x: 62, y: 90},
];

type Placed = Map<number, Spot>;

function columnOf(zone: number): number {
  return (isFrontRow(zone) ? FRONT_ROW : BACK_ROW).indexOf(zone);
}

function distance(a: Spot, b: Spot): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

function passingLine(passers: number[], setter: number | null): Placed {
  const isLoneHitter = passers.filter(isFrontRow).length === 1;
  const isCrowded = passers.length > 3;
  const fromLeft = sortBy(passers, zone => {
    if (!isFrontRow(zone)) {
      return columnOf(zone);
    }
    // A hitter passes on the left, to attack there, unless the setter hides behind them.
    const crosses = isLoneHitter && !isCrowded && !(zone === 2 && setter === 1);
    return crosses ? -1 : 1.4 * columnOf(zone) - 0.5;
  });
  const depthOf = (zone: number): number => {
    if (isFrontRow(zone)) {
      return isCrowded ? 50 : 62;
    }
    const isPeakOfW = zone === 6 && passers.length === 5 && setter === 3;
    return isPeakOfW ? 50 : 70;
  };
  return new Map(
    fromLeft.map((zone, lane) => [
      zone,
      {x: LANES[passers.length][lane], y: depthOf(zone)},
    ]),
  );
}

function wishOf(zone: number, setter: number | null, placed: Placed): Spot {
  const otherRow = isFrontRow(zone) ? BACK_ROW : FRONT_ROW;
  const partner = otherRow[columnOf(zone)];
  const partnerSpot = placed.get(partner);
  if (zone !== setter) {
    const spot = WAITING_SPOTS[zone - 1];
    // Up at the net, so that the setter behind can start near it too.
    return partner === setter && isFrontRow(zone)
      ? {x: zone === 3 ? 74 : spot.x, y: SETTING_SPOT.y}
      : spot;
  }
  if (isFrontRow(zone)) {
    return SETTING_SPOT;
  }
  return partnerSpot
    ? {
        x: clamp(partnerSpot.x + (zone === 5 ? -12 : 12), 10, 90),
        y: partnerSpot.y + 16,
      }
    : {x: zone === 5 ? 38 : SETTING_SPOT.x, y: 26};
}

function isClearOf(zone: number, spot: Spot, placed: Placed): boolean {
  return [...placed].every(([other, otherSpot]) => {
    const columns = columnOf(zone) - columnOf(other);
    const rows = Number(isFrontRow(other)) - Number(isFrontRow(zone));
    const keepsOrder =
      rows === 0
        ? (spot.x - otherSpot.x) / columns >= DAYLIGHT
        : columns !== 0 || (spot.y - otherSpot.y) / rows >= DAYLIGHT;
    return keepsOrder && distance(spot, otherSpot) >= ELBOW_ROOM;
  });
}

/** The legal spot nearest to a wish that still leaves one for each player yet to be placed. */
function bestSpot(zone: number, wish: Spot, placed: Placed): Spot {
  const suits = (spot: Spot): boolean => {
    if (!isClearOf(zone, spot, placed)) {
      return false;
    }
    const taken = new Map(placed).set(zone, spot);
    return ZONES.every(
      later =>
        taken.has(later) || GRID.some(left => isClearOf(later, left, taken)),
    );
  };
  return suits(wish)
    ? wish
    : (sortBy(GRID, spot => distance(spot, wish)).find(suits) ?? wish);
}

/** The passers share the width of the court, the setter is placed next, and then the rest. Arguments are zones. */
export function suggestedFormation(
  passers: number[],
  setter: number | null,
): Formation {
  const line = passingLine(passers, setter);
  const placed: Placed = new Map();
  const order = sortBy(ZONES, [
    zone => !line.has(zone),
    zone => zone !== setter,
  ]);
  for (const zone of order) {
    const wish = line.get(zone) ?? wishOf(zone, setter, placed);
    placed.set(zone, bestSpot(zone, wish, placed));
  }
  return sortBy([...placed], ([zone]) => zone).map(([, {x, y}]) => ({
    x: x / 100,
    y: y / 100,
  }));
}
