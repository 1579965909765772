import isEqual from 'lodash/isEqual';
import {useMemo, useState} from 'react';

import type {LineupEditProps} from 'components/LineupBoard';
import {turnLineup} from 'volleyball/lineup/edits';
import {
  planOfZones,
  type LineupDraft,
  type LineupPlan,
} from 'volleyball/lineup/plan';
import {lineupWithin, playablePlan} from 'volleyball/lineup/within';
import type {Roster} from 'volleyball/team';
import {ZONES} from 'volleyball/zones';

const EMPTY_COURT: LineupDraft = planOfZones(ZONES.map(() => null));

export interface Draft {
  board: LineupEditProps;
  /** Null while the lineup cannot start a set. */
  plan: LineupPlan | null;
  isChanged: boolean;
  canUndo: boolean;
  undo(): void;
  turn(steps: number): void;
}

/** Unsaved edits to a lineup, or to an empty court. They start afresh when it is handed another one. */
export function useLineupDraft(
  source: LineupDraft | undefined,
  roster: Roster,
): Draft {
  const original = source ?? EMPTY_COURT;
  const [kept, keep] = useState([original]);
  const versions = isEqual(kept[0], original) ? kept : [original];
  const latest = versions[versions.length - 1];
  const lineup = useMemo(() => lineupWithin(latest, roster), [latest, roster]);
  const plan = useMemo(() => playablePlan(lineup, roster), [lineup, roster]);

  function onChange(edited: LineupDraft): void {
    if (!isEqual(edited, lineup)) {
      keep([...versions, edited]);
    }
  }

  return {
    board: {lineup, roster, onChange},
    plan,
    isChanged: !isEqual(latest, original),
    turn: steps => onChange(turnLineup(lineup, steps, roster).lineup),
    canUndo: versions.length > 1,
    undo: () => keep(all => all.slice(0, Math.max(1, all.length - 1))),
  };
}
