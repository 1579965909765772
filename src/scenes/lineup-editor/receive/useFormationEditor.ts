import {useMemo, useState} from 'react';

import type {MarkerProps} from 'components/FormationView/Marker';
import {overlapFaults, withPlayerAt} from 'volleyball/lineup/overlap';
import type {Formation, LineupPlan, Spot} from 'volleyball/lineup/plan';
import {passersWithToggled, receptionOf} from 'volleyball/lineup/reception';
import {sixRotations} from 'volleyball/lineup/rotations';
import type {PlayerId, Roster} from 'volleyball/team';

export interface FormationEditorProps {
  plan: LineupPlan;
  roster: Roster;
  rotation: number;
  onChange(change: Partial<Pick<LineupPlan, 'formations' | 'passers'>>): void;
}

export interface FormationEditor {
  scene: Omit<MarkerProps, 'zone'>;
  /** Drawn by the coach, and so no longer the suggestion. */
  isOwn: boolean;
  selectedZone: number | null;
  select(zone: number | null): void;
  /** Judges a formation that is still under the finger. */
  preview(formation: Formation): void;
  /** Null goes back to the suggestion. */
  place(formation: Formation | null): void;
  step(zone: number, by: Spot): void;
  togglePasser(playerId: PlayerId): void;
}

export function useFormationEditor({
  plan,
  roster,
  rotation,
  onChange,
}: FormationEditorProps): FormationEditor {
  const [selectedZone, select] = useState<number | null>(null);
  const [previewed, preview] = useState<Formation | null>(null);
  const reception = useMemo(() => {
    const {court} = sixRotations(plan, roster).them[rotation - 1];
    return receptionOf(court, plan, roster);
  }, [plan, roster, rotation]);
  const {formation} = reception;

  function place(placed: Formation | null): void {
    preview(null);
    onChange({
      formations: plan.formations.map((other, index) =>
        index === rotation - 1 ? placed : other,
      ),
    });
  }

  return {
    scene: {reception, roster, faults: overlapFaults(previewed ?? formation)},
    isOwn: plan.formations[rotation - 1] !== null,
    selectedZone,
    select,
    preview,
    place,
    step(zone, by) {
      const {x, y} = formation[zone - 1];
      place(withPlayerAt(formation, zone, {x: x + by.x, y: y + by.y}));
    },
    togglePasser: id =>
      onChange({passers: passersWithToggled(plan, rotation, id, roster)}),
  };
}
