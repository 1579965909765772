import type {Roster} from '../team';
import {wrapSix} from '../zones';
import {serverOf, settingPlayer} from './court';
import type {RallyEvent} from './record';
import type {Action, MatchSet, Rally} from './replayed';
import {PLAY_MEANINGS, type Play, type Tag} from './tags';

/** Who makes a play when the recorder names nobody: the server or the setter. */
export function impliedPlayer(
  play: Play,
  {court, plan}: Pick<MatchSet, 'court' | 'plan'>,
  roster: Roster,
): string | null {
  switch (PLAY_MEANINGS[play].kind) {
    case 'serve':
      return serverOf(court);
    case 'set':
      return settingPlayer(court, plan, roster);
    default:
      return null;
  }
}

export function setterZoneIn(
  rotation: number,
  startSetterZone: number | null,
): number | null {
  return startSetterZone && wrapSix(startSetterZone - (rotation - 1));
}

function resolved(tag: Tag, set: MatchSet, roster: Roster): Tag {
  const by = tag.implied && impliedPlayer(tag.play, set, roster);
  return by && by !== tag.by ? {...tag, by} : tag;
}

function actionsOf(rallyId: string, tags: readonly Tag[]): Action[] {
  const actions: Action[] = [];
  for (const {play, by} of tags) {
    const {kind, outcome, grade} = PLAY_MEANINGS[play];
    if (by !== null && kind !== 'opponentError') {
      actions.push({
        id: `${rallyId}.${actions.length + 1}`,
        rallyId,
        playerId: by,
        kind,
        outcome,
        receptionGrade: grade ?? null,
      });
    }
  }
  return actions;
}

/** The rally that an event makes when it comes next in a set. */
export function nextRally(
  set: MatchSet,
  event: RallyEvent,
  eventIndex: number,
  roster: Roster,
): Rally {
  const {court} = set;
  const seq = set.rallies.length + 1;
  const id = `${set.id}.${seq}`;
  const tags = event.tags.map(tag => resolved(tag, set, roster));
  return {
    id,
    setId: set.id,
    seq,
    eventIndex,
    winner: event.winner,
    servingSide: court.serving,
    rotationIndex: court.rotation,
    setterZone: setterZoneIn(court.rotation, set.startSetterZone),
    zonesBefore: court.zones,
    onCourt: court.onCourt,
    scoreUs: set.scoreUs + (event.winner === 'us' ? 1 : 0),
    scoreThem: set.scoreThem + (event.winner === 'them' ? 1 : 0),
    tags,
    actions: actionsOf(id, tags),
  };
}
