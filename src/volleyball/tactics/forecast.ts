import {winnerOfSet, type Score, type Side} from '../scoring';
import {ROTATIONS} from '../zones';
import type {Phase} from './counts';

/** Our chance of winning a rally in each of six rotations, in the order of play. */
export type RallyChances = Record<Phase, readonly number[]>;

/** Our chance of winning the set in each rotation, by who serves next. */
export type SetChances = Record<Side, number[]>;

const LOVE_ALL: Score = {us: 0, them: 0};

function everywhere(chance: number): SetChances {
  return {us: ROTATIONS.map(() => chance), them: ROTATIONS.map(() => chance)};
}

const DECIDED: Record<Side, SetChances> = {
  us: everywhere(1),
  them: everywhere(0),
};

/** The chances before a rally, from those after winning it and after losing it. */
function beforeRally(
  {sideOut, breakPoint}: RallyChances,
  won: SetChances,
  lost: SetChances,
): SetChances {
  return {
    us: breakPoint.map((p, at) => p * won.us[at] + (1 - p) * lost.them[at]),
    them: sideOut.map(
      (p, at) => p * won.us[(at + 1) % 6] + (1 - p) * lost.them[at],
    ),
  };
}

/**
 * At a level score where two points in a row win. Two rallies either end the set
 * or level it again, so each rotation's chances follow from the next one's. A full
 * turn leads back to rotation 1, which leaves two linear equations.
 */
function atDeuce({sideOut, breakPoint}: RallyChances): SetChances {
  function fullTurnBefore(serving: number, receiving: number): SetChances {
    const chances = everywhere(0);
    let next = {us: serving, them: receiving};
    for (let at = 5; at >= 0; at--) {
      const out = sideOut[at];
      const hold = breakPoint[at];
      const nextHold = breakPoint[(at + 1) % 6];
      const behind = out * next.us;
      const them =
        out * (nextHold + (1 - nextHold) * next.them) + (1 - out) * behind;
      const us = hold * (hold + (1 - hold) * them) + (1 - hold) * behind;
      chances.us[at] = us;
      chances.them[at] = them;
      next = {us, them};
    }
    return chances;
  }

  const [base, byServing, byReceiving] = [
    fullTurnBefore(0, 0),
    fullTurnBefore(1, 0),
    fullTurnBefore(0, 1),
  ].map(({us, them}) => ({us: us[0], them: them[0]}));
  const a = 1 + base.us - byServing.us;
  const b = base.us - byReceiving.us;
  const c = base.them - byServing.them;
  const d = 1 + base.them - byReceiving.them;
  const determinant = a * d - b * c;
  // If the receivers win every rally, the set never ends and favours nobody.
  return determinant < Number.EPSILON
    ? everywhere(0.5)
    : fullTurnBefore(
        (base.us * d - b * base.them) / determinant,
        (a * base.them - c * base.us) / determinant,
      );
}

/** Exact, with the two-point rule and no cap. */
export function setChances(
  rallies: RallyChances,
  target: number,
  score: Score = LOVE_ALL,
): SetChances {
  const deuce = atDeuce(rallies);
  const solved: SetChances[][] = [];

  function at(us: number, them: number): SetChances {
    const winner = winnerOfSet(us, them, target);
    if (winner) {
      return DECIDED[winner];
    }
    if (us === them && us >= target - 2) {
      return deuce;
    }
    const row = (solved[us] ??= []);
    row[them] ??= beforeRally(rallies, at(us + 1, them), at(us, them + 1));
    return row[them];
  }

  return at(score.us, score.them);
}
