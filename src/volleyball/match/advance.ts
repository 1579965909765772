import {leadSetterZone} from '../lineup/plan';
import {setsToWin, targetOfSet, winnerOfSet} from '../scoring';
import {
  courtAfterRally,
  courtAfterSubstitution,
  courtAtStart,
  courtInRotation,
  courtWithLiberoPartner,
  courtWithLiberoPlan,
} from './court';
import {eventProblem} from './problems';
import {nextRally} from './rally';
import type {MatchEvent, MatchRecord, SetStartEvent} from './record';
import type {MatchSet, Rally, ReplayedMatch} from './replayed';

function startSet(
  {sets, roster}: ReplayedMatch,
  record: MatchRecord,
  {plan, lineup, firstServe}: SetStartEvent,
  eventIndex: number,
): void {
  const number = sets.length + 1;
  sets.push({
    id: `${record.id}.${number}`,
    matchId: record.id,
    number,
    eventIndex,
    target: targetOfSet(record.bestOf, number),
    scoreUs: 0,
    scoreThem: 0,
    startZones: plan.zones,
    startServe: firstServe,
    startSetterZone: leadSetterZone(plan, roster),
    lineup,
    plan,
    state: 'live',
    winner: null,
    rallies: [],
    substitutions: [],
    timeouts: [],
    court: courtAtStart(plan, firstServe, roster),
  });
}

function scoreRally(
  match: ReplayedMatch,
  record: MatchRecord,
  set: MatchSet,
  rally: Rally,
): void {
  set.rallies.push(rally);
  match.rallies.push(rally);
  set.scoreUs = rally.scoreUs;
  set.scoreThem = rally.scoreThem;
  set.court = courtAfterRally(set.court, rally.winner, match.roster);
  set.winner = winnerOfSet(set.scoreUs, set.scoreThem, set.target);
  if (!set.winner) {
    return;
  }
  set.state = 'finished';
  match.setsWon[set.winner] += 1;
  if (match.setsWon[set.winner] === setsToWin(record.bestOf)) {
    match.winner = set.winner;
    match.state = 'finished';
  }
}

/** One step of a replay. It changes `match`, so never hand it a result of `replay`. */
export function advance(
  match: ReplayedMatch,
  record: MatchRecord,
  event: MatchEvent,
  eventIndex: number,
): void {
  const reason = eventProblem(match, event);
  if (reason) {
    match.problems.push({eventIndex, reason});
    return;
  }
  const {roster, sets} = match;
  const set = sets[sets.length - 1];
  switch (event.type) {
    case 'setStart':
      startSet(match, record, event, eventIndex);
      break;
    case 'rally':
      scoreRally(match, record, set, nextRally(set, event, eventIndex, roster));
      break;
    case 'substitution':
      set.substitutions.push({
        id: `${set.id}.s${set.substitutions.length + 1}`,
        setId: set.id,
        eventIndex,
        afterRallySeq: set.rallies.length,
        outId: event.outId,
        inId: event.inId,
        zone: set.court.zones.indexOf(event.outId) + 1,
      });
      set.court = courtAfterSubstitution(set.court, event, roster);
      break;
    case 'liberoChange':
      set.court = courtWithLiberoPlan(set.court, event.plan, roster);
      break;
    case 'liberoPartner':
      set.court = courtWithLiberoPartner(set.court, event, roster);
      break;
    case 'timeout':
      set.timeouts.push({
        eventIndex,
        afterRallySeq: set.rallies.length,
        side: event.side,
        note: event.note,
      });
      break;
    case 'correction':
      set.court = courtInRotation(
        set.court,
        event.rotation,
        event.serving,
        roster,
      );
      break;
  }
}
