import fc from 'fast-check';

import {
  movePlayer,
  reserves,
  turnLineup,
  unpairedLibero,
  withLiberoPartner,
} from 'volleyball/lineup/edits';
import {filledLineup} from 'volleyball/lineup/fill';
import {
  planForLibero,
  withCoverToggled,
  withLiberoPlan,
} from 'volleyball/lineup/liberoPlan';
import {planOfZones, type LineupDraft} from 'volleyball/lineup/plan';
import {freeForChange, planningProblem} from 'volleyball/lineup/plannedChanges';
import {SYSTEMS} from 'volleyball/lineup/system';
import {playablePlan} from 'volleyball/lineup/within';
import {isLibero, rosterOf} from 'volleyball/team';
import {ZONES} from 'volleyball/zones';

import {firstSix, players, shirt} from '../../../dev/demo/club';

export const roster = rosterOf(players);
export const emptyCourt: LineupDraft = planOfZones(ZONES.map(() => null));

export function squadOf(...numbers: number[]) {
  return rosterOf(players.filter(({number}) => numbers.includes(number)));
}

export function numbersOf(ids: readonly (string | null)[]) {
  return ids.map(id => (id ? roster.get(id)!.number : null));
}

export function planOf(change: Partial<LineupDraft> = {}) {
  return playablePlan({...firstSix, ...change}, roster)!;
}

export function planned(on: number, off: number, atZone = 1, backAtZone = 4) {
  return {inId: shirt(on), outId: shirt(off), atZone, backAtZone};
}

type Pick = <Item>(items: readonly Item[]) => Item;

function startersOf({zones}: LineupDraft) {
  return zones.filter(id => id !== null).filter(id => !isLibero(roster, id));
}

/** Everything that the editor's controls can do. */
const EDITS: Record<string, (lineup: LineupDraft, pick: Pick) => LineupDraft> =
  {
    move: (lineup, pick) =>
      movePlayer(lineup, pick(players).id, pick([...ZONES, null]), roster)
        .lineup,
    turn: (lineup, pick) => turnLineup(lineup, pick(ZONES) - 3, roster).lineup,
    fill: (lineup, pick) => filledLineup(lineup, pick(SYSTEMS), roster),
    libero: (lineup, pick) =>
      withLiberoPlan(
        lineup,
        planForLibero(
          lineup.libero,
          shirt(pick([1, 18])),
          startersOf(lineup),
          roster,
        ),
      ),
    cover(lineup, pick) {
      const id = pick(startersOf(lineup));
      return lineup.libero && id
        ? withLiberoPlan(lineup, withCoverToggled(lineup.libero, id))
        : lineup;
    },
    serve: (lineup, pick) =>
      withLiberoPlan(
        lineup,
        lineup.libero && {
          ...lineup.libero,
          servesFor: pick([...lineup.libero.covers, null]),
        },
      ),
    partner(lineup, pick) {
      const liberoId = unpairedLibero(lineup, roster);
      const partner = pick(
        reserves(lineup, roster).filter(({id}) => !isLibero(roster, id)),
      );
      return liberoId
        ? withLiberoPartner(lineup, liberoId, partner.id)
        : lineup;
    },
    plan(lineup, pick) {
      if (planningProblem(lineup, roster)) {
        return lineup;
      }
      const {starters, substitutes} = freeForChange(lineup, roster);
      const atZone = pick(ZONES);
      const change = {
        outId: pick(starters),
        inId: pick(substitutes),
        atZone,
        backAtZone: pick([...ZONES.filter(zone => zone !== atZone), null]),
      };
      return {...lineup, substitutions: [...lineup.substitutions, change]};
    },
  };

/** Each version of a lineup through some sequence of edits. */
export const anyHistory = fc
  .tuple(
    fc.constantFrom<LineupDraft>(emptyCourt, firstSix),
    fc.array(
      fc.tuple(
        fc.constantFrom('move', 'move', ...Object.keys(EDITS)),
        fc.array(fc.nat(839), {minLength: 4, maxLength: 4}),
      ),
      {maxLength: 30, size: 'max'},
    ),
  )
  .map(([start, steps]) => {
    const versions = [start];
    for (const [name, choices] of steps) {
      let used = 0;
      const pick: Pick = items => items[choices[used++] % items.length];
      versions.push(EDITS[name](versions.at(-1)!, pick));
    }
    return versions;
  });

export const anyPlan = anyHistory.map(versions =>
  playablePlan(filledLineup(versions.at(-1)!, '5-1', roster), roster)!,
);
