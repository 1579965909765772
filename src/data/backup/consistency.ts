import {MAX_TEAMS} from 'data/schemas/club';
import {encodeRow} from 'data/storage/rows';
import {
  MAX_LINEUPS_PER_TEAM,
  zonesProblem,
  type LineupDraft,
} from 'volleyball/lineup/plan';
import type {MatchRecord} from 'volleyball/match/record';
import {recordProblem} from 'volleyball/match/soundness';
import {MAX_TAGS_PER_RALLY} from 'volleyball/match/tags';
import {rosterOf, type Roster, type Team} from 'volleyball/team';

import {MEGABYTE, type BackupClub} from './format';
import {
  WHOLE_BACKUP,
  type BackupProblem,
  type ContentCause,
  type Place,
} from './problem';

// Hermes has it, but React Native's types leave it out.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

/** Android writes a larger row, but cannot read it back. */
const MAX_ROW_BYTES = 2 * MEGABYTE;

function fitsOneRow(data: unknown): boolean {
  return new TextEncoder().encode(encodeRow(data)).length <= MAX_ROW_BYTES;
}

function firstRepeat<Item>(
  items: readonly Item[],
  field: keyof Item,
): Item | undefined {
  const seen = new Set<unknown>();
  return items.find((item, at) => seen.add(item[field]).size === at);
}

function namesStranger(lineup: LineupDraft, roster: Roster): boolean {
  const {zones, libero, leadSetterId, substitutions, passers} = lineup;
  return [
    ...zones,
    ...(libero ? [libero.liberoId, libero.servesFor, ...libero.covers] : []),
    leadSetterId,
    ...substitutions.flatMap(({inId, outId}) => [inId, outId]),
    ...(passers ?? []),
  ].some(id => id !== null && !roster.has(id));
}

function blame(
  part: Place['part'],
  cause: ContentCause,
  culprit: {name: string} | false | undefined,
): BackupProblem | null {
  return culprit ? {cause, place: {part, name: culprit.name}} : null;
}

function teamProblem(club: BackupClub, team: Team): BackupProblem | null {
  const players = club.players.filter(({teamId}) => teamId === team.id);
  const lineups = club.lineups.filter(({teamId}) => teamId === team.id);
  const roster = rosterOf(players);
  const isOverfull = lineups.length > MAX_LINEUPS_PER_TEAM;
  // Editing a player can leave a zone empty or a libero in front, so both pass.
  return (
    blame('player', 'doubledNumber', firstRepeat(players, 'number')) ??
    blame('team', 'tooManyLineups', isOverfull && team) ??
    blame(
      'lineup',
      'unknownPlayer',
      lineups.find(lineup => namesStranger(lineup, roster)),
    ) ??
    blame(
      'lineup',
      'doubledPlayer',
      lineups.find(
        ({zones}) => zonesProblem(zones, roster) === 'doubledPlayer',
      ),
    )
  );
}

/** The first thing in a well-shaped club that the app could not have stored. */
export function clubProblem(club: BackupClub): BackupProblem | null {
  const {teams, players, lineups} = club;
  if (teams.length > MAX_TEAMS) {
    return {cause: 'tooManyTeams', place: WHOLE_BACKUP};
  }
  if (!fitsOneRow(club)) {
    return {cause: 'tooLargeToStore', place: WHOLE_BACKUP};
  }
  const hasNoTeam = ({teamId}: {teamId: string}): boolean =>
    !teams.some(({id}) => id === teamId);
  return (
    blame('team', 'doubledId', firstRepeat(teams, 'id')) ??
    blame('player', 'doubledId', firstRepeat(players, 'id')) ??
    blame('lineup', 'doubledId', firstRepeat(lineups, 'id')) ??
    blame('player', 'unknownTeam', players.find(hasNoTeam)) ??
    blame('lineup', 'unknownTeam', lineups.find(hasNoTeam)) ??
    teams.map(team => teamProblem(club, team)).find(Boolean) ??
    null
  );
}

/** A match answers only to its own roster, since its team may have been deleted. */
export function matchProblem(record: MatchRecord): ContentCause | null {
  const {rosterSnapshot, events, undone, pendingTags} = record;
  if (!fitsOneRow(record)) {
    return 'tooLargeToStore';
  }
  if (firstRepeat(rosterSnapshot, 'number')) {
    return 'doubledNumber';
  }
  if (pendingTags.length > MAX_TAGS_PER_RALLY) {
    return 'tooManyTags';
  }
  const roster = rosterOf(rosterSnapshot);
  for (const event of events.concat(undone.flat())) {
    if (event.type === 'rally' && event.tags.length > MAX_TAGS_PER_RALLY) {
      return 'tooManyTags';
    }
    if (event.type === 'setStart' && namesStranger(event.plan, roster)) {
      return 'unknownPlayer';
    }
  }
  // A replay lives as long as its record, so check a short-lived copy.
  return recordProblem({...record})?.reason ?? null;
}
