import fs from 'node:fs';
import path from 'node:path';

import {planOfZones} from 'volleyball/lineup/plan';
import {
  newMatch,
  type MatchEvent,
  type MatchHeader,
  type SetStartEvent,
} from 'volleyball/match/record';
import {PLAY_MEANINGS, PLAYS, type Tag} from 'volleyball/match/tags';
import type {RosterPlayer} from 'volleyball/team';

import {shirt} from '../../dev/demo/club';
import {startMatch} from '../../dev/demo/matches';

// Scouted matches with their right answers. docs/testing.md gives the format.

export function readReference(file: string) {
  return JSON.parse(fs.readFileSync(file, 'utf8'));
}

export function referenceFiles() {
  if (!process.env.REFERENCE) {
    throw new Error('Set REFERENCE to a folder that holds matches/*.json.');
  }
  const folder = path.resolve(process.env.REFERENCE, 'matches');
  const files = fs.readdirSync(folder).filter(name => name.endsWith('.json'));
  if (files.length === 0) {
    throw new Error(`There is no match file in ${folder}.`);
  }
  return files.sort().map(name => path.join(folder, name));
}

function referencePlayers(reference): RosterPlayer[] {
  return reference.roster.map(({number, name, position}) => ({
    id: shirt(number),
    number,
    name,
    position,
  }));
}

function tagOf({player, kind, outcome, grade}): Tag {
  const play = PLAYS.find(name => {
    const meaning = PLAY_MEANINGS[name];
    return (
      meaning.kind === kind &&
      (kind === 'reception'
        ? meaning.grade === grade
        : meaning.outcome === outcome)
    );
  });
  if (!play) {
    throw new Error(`Unknown action: ${kind} ${outcome} ${grade}.`);
  }
  return {play, by: shirt(player)};
}

function eventOf(event): MatchEvent {
  switch (event.type) {
    case 'rally':
      return {
        type: 'rally',
        winner: event.winner,
        tags: event.actions.map(tagOf),
      };
    case 'substitution':
      return {
        type: 'substitution',
        outId: shirt(event.out),
        inId: shirt(event.in),
      };
    case 'timeout':
      return {type: 'timeout', side: event.side, note: ''};
    default:
      throw new Error(`Unknown event: ${event.type}.`);
  }
}

export function referenceEvents(reference): MatchEvent[] {
  return reference.sets.flatMap(({firstServe, startZones, events}) => [
    {
      type: 'setStart',
      firstServe,
      lineup: null,
      plan: planOfZones(startZones.map(shirt)),
    },
    ...events.map(eventOf),
  ]);
}

/** The match at 0–0. */
export function referenceStart(reference, header: Partial<MatchHeader> = {}) {
  return newMatch(
    startMatch({bestOf: reference.bestOf, ...header}),
    referencePlayers(reference),
    referenceEvents(reference)[0] as SetStartEvent,
  );
}

export function referenceRecord(reference, header?: Partial<MatchHeader>) {
  return {
    ...referenceStart(reference, header),
    events: referenceEvents(reference),
  };
}
