import {
  lineupDeleted,
  lineupSaved,
  playerDeleted,
  playerSaved,
  teamDeleted,
  teamSaved,
} from 'data/redux/club';
import {
  changeMatch,
  matchClosed,
  matchDeleted,
  matchLoaded,
  matchSaved,
  readMatch,
} from 'data/redux/matches';
import type {AppStore} from 'data/redux/store';
import {planOfZones} from 'volleyball/lineup/plan';
import {previewEdit} from 'volleyball/match/edits';
import {
  abandon,
  addPendingTag,
  awardPoint,
  enter,
  resumeAbandoned,
} from 'volleyball/match/recording';
import {redo, undo} from 'volleyball/match/undo';
import {SIDES} from 'volleyball/scoring';
import {ROTATIONS} from 'volleyball/zones';

import {team as inventedTeam} from '../../../dev/demo/club';
import {startMatch} from '../../../dev/demo/matches';
import type {Random} from '../../../dev/demo/random';
import {play} from '../../support/play';
import {
  afterRedo,
  afterUndo,
  standing,
  withAttack,
  withEntry,
  type ModelMatch,
} from './model';

// Each move does one thing that a user can do, to the app and to the model alike.

export interface Walk {
  random: Random;
  store: AppStore;
  model: {teams: any[]; players: any[]; lineups: any[]; matches: ModelMatch[]};
  nextId(): string;
}

const NAMES = [
  'Kim',
  '=SUM(A1)',
  '"quoted", \\',
  '山田 花子',
  'ليلى',
  '🏐'.repeat(40),
];

const without = (items, field, value) =>
  items.filter(item => item[field] !== value);

function foundTeam({random, store, model, nextId}: Walk) {
  const team = {...inventedTeam, id: nextId(), name: random.pick(NAMES)};
  const players = Array.from({length: 9}, (_, number) => ({
    id: nextId(),
    teamId: team.id,
    name: random.pick(NAMES),
    number,
    position: 'outside',
    active: true,
  }));
  const zones = players.slice(0, 6).map(({id}) => id);
  const lineup = {
    ...planOfZones(zones),
    id: nextId(),
    teamId: team.id,
    name: 'Six',
  };
  [
    teamSaved(team),
    ...players.map(player => playerSaved(player)),
    lineupSaved(lineup),
  ].forEach(action => store.dispatch(action));
  model.teams = [...model.teams, team];
  model.players = [...model.players, ...players];
  model.lineups = [...model.lineups, lineup];
}

function deleteTeam({random, store, model}: Walk) {
  const id = random.pick(model.teams)?.id;
  store.dispatch(teamDeleted(id));
  model.teams = without(model.teams, 'id', id);
  model.players = without(model.players, 'teamId', id);
  model.lineups = without(model.lineups, 'teamId', id);
}

function renamePlayer({random, store, model}: Walk) {
  const player = random.pick(model.players);
  if (player) {
    const renamed = {...player, name: random.pick(NAMES)};
    store.dispatch(playerSaved(renamed));
    model.players = model.players.map(old => (old === player ? renamed : old));
  }
}

function deletePlayer({random, store, model}: Walk) {
  const id = random.pick(model.players)?.id;
  store.dispatch(playerDeleted(id));
  model.players = without(model.players, 'id', id);
  model.lineups = model.lineups.map(lineup => ({
    ...lineup,
    zones: lineup.zones.map(placed => (placed === id ? null : placed)),
  }));
}

function deleteLineup({random, store, model}: Walk) {
  const id = random.pick(model.lineups)?.id;
  store.dispatch(lineupDeleted(id));
  model.lineups = without(model.lineups, 'id', id);
}

function beginMatch({random, store, model, nextId}: Walk) {
  const lineup = random.pick(
    model.lineups.filter(({zones}) => !zones.includes(null)),
  );
  if (!lineup) {
    return;
  }
  const {teamId} = lineup;
  const players = model.players.filter(player => player.teamId === teamId);
  const header = {id: nextId(), bestOf: random.pick([3, 3, 5])};
  const serving = random.pick(SIDES);
  store.dispatch(
    matchSaved(
      startMatch({...header, teamId, players, lineup, firstServe: serving}),
    ),
  );
  const squad = players.map(({id}) => id);
  const entries = [{start: lineup.zones, serving}];
  model.matches = [
    ...model.matches,
    {...header, squad, entries, abandoned: false, attackers: [], undone: []},
  ];
}

function deleteMatch({random, store, model}: Walk) {
  const id = random.pick(model.matches)?.id;
  store.dispatch(matchDeleted(id));
  model.matches = without(model.matches, 'id', id);
}

/** Opens a match, mostly the oldest live one, changes it and closes it again. */
function inMatch(
  choose: (match: ModelMatch, random: Random) => [ModelMatch, (record) => any],
) {
  return async ({random, store, model}: Walk) => {
    const live =
      random.chance(0.9) &&
      model.matches.find(match => standing(match).state === 'live');
    const match = live || random.pick(model.matches);
    if (match) {
      const [expected, change] = choose(match, random);
      store.dispatch(matchLoaded(await store.dispatch(readMatch(match.id))));
      store.dispatch(changeMatch(match.id, change));
      store.dispatch(matchClosed(match.id));
      model.matches = model.matches.map(old =>
        old === match ? expected : old,
      );
    }
  };
}

const point = inMatch((match, random) => {
  const side = random.pick(SIDES);
  return [
    withEntry(match, {point: side, attackers: match.attackers}),
    record => awardPoint(record, side),
  ];
});

const tagAttack = inMatch((match, random) => {
  const by = random.pick(match.squad);
  return [
    withAttack(match, by),
    record => addPendingTag(record, {play: 'attack', by}),
  ];
});

const nextSet = inMatch(match => {
  const {start, serving} = match.entries.findLast(entry => entry.start);
  return [
    withEntry(match, {start, serving: serving === 'us' ? 'them' : 'us'}),
    record => play(record, '|'),
  ];
});

const substitute = inMatch((match, random) => {
  const [on, off] = [random.pick(match.squad), random.pick(match.squad)];
  return [
    withEntry(match, {on, off}),
    record => enter(record, {type: 'substitution', inId: on, outId: off}),
  ];
});

const timeout = inMatch(match => [
  withEntry(match, {timeout: true}),
  record => enter(record, {type: 'timeout', side: 'us', note: ''}),
]);

const setByHand = inMatch((match, random) => {
  const court = {rotation: random.pick(ROTATIONS), serving: random.pick(SIDES)};
  return [
    withEntry(match, court),
    record => enter(record, {type: 'correction', ...court}),
  ];
});

const deleteEntry = inMatch((match, random) => {
  const first = match.entries.findLastIndex(entry => entry.start) + 1;
  const at = random.pick([...match.entries.keys()].slice(first));
  const edited = {
    ...match,
    entries: match.entries.filter((_, index) => index !== at),
    undone: [],
  };
  if (at === undefined || match.abandoned) {
    return [match, record => record];
  }
  // The recorder cancels when told that other entries would go too.
  return [
    standing(edited) ? edited : match,
    record => {
      const preview = previewEdit(record, {kind: 'remove', at});
      return preview.dropped.length > 0 ? record : preview.edited;
    },
  ];
});

const giveUp = inMatch(match => [
  standing(match).winner ? match : {...match, abandoned: true},
  abandon,
]);

const weights: [number, (walk: Walk) => unknown][] = [
  [300, point],
  [50, tagAttack],
  [60, nextSet],
  [30, substitute],
  [8, timeout],
  [8, setByHand],
  [8, deleteEntry],
  [30, inMatch(match => [afterUndo(match), undo])],
  [20, inMatch(match => [afterRedo(match), redo])],
  [1, giveUp],
  [10, inMatch(match => [{...match, abandoned: false}, resumeAbandoned])],
  [4, beginMatch],
  [1, deleteMatch],
  [4, foundTeam],
  [1, deleteTeam],
  [4, renamePlayer],
  [1, deletePlayer],
  [1, deleteLineup],
];

export const OPENING = [foundTeam, beginMatch];
export const MOVES = weights.flatMap(([weight, move]) =>
  Array(weight).fill(move),
);
