// A second, naive account of the rules. It imports nothing from the app.

export interface ModelMatch {
  id: string;
  bestOf: number;
  squad: string[];
  abandoned: boolean;
  entries: any[];
  attackers: string[];
  undone: any[][];
}

const rotate = set => {
  set.zones.push(set.zones.shift());
  set.rotation = (set.rotation % 6) + 1;
};

function playRally(set, {point, attackers}) {
  set.rallies.push(
    [point, set.serving, set.rotation, ...set.zones, ...attackers].join(),
  );
  set[point] += 1;
  if (point === 'us' && set.serving === 'them') {
    rotate(set);
  }
  set.serving = point;
  if (set[point] >= set.target && Math.abs(set.us - set.them) > 1) {
    set.winner = point;
  }
}

/** Null if some entry could not have happened. */
export function standing({bestOf, entries, abandoned}: ModelMatch) {
  const sets = [];
  const winner = () =>
    ['us', 'them'].find(
      side => sets.filter(set => set.winner === side).length > bestOf / 2,
    ) ?? null;

  for (const entry of entries) {
    const set = sets.at(-1);
    const isBetweenSets = !set || set.winner !== null;
    if (winner() || isBetweenSets !== 'start' in entry) {
      return null;
    }
    if (entry.start) {
      const target = sets.length === bestOf - 1 ? 15 : 25;
      const {start, serving} = entry;
      sets.push({
        us: 0,
        them: 0,
        target,
        rotation: 1,
        zones: [...start],
        serving,
        winner: null,
        timeouts: 0,
        rallies: [],
      });
    } else if (entry.point) {
      playRally(set, entry);
    } else if (entry.timeout) {
      set.timeouts += 1;
    } else if (entry.rotation) {
      while (set.rotation !== entry.rotation) {
        rotate(set);
      }
      set.serving = entry.serving;
    } else if (set.zones.includes(entry.off) && !set.zones.includes(entry.on)) {
      set.zones[set.zones.indexOf(entry.off)] = entry.on;
    } else {
      return null;
    }
  }
  const unfinished = abandoned ? 'abandoned' : 'live';
  return {sets, winner: winner(), state: winner() ? 'finished' : unfinished};
}

export function withEntry(match: ModelMatch, entry): ModelMatch {
  const next = {
    ...match,
    entries: [...match.entries, entry],
    attackers: entry.point ? [] : match.attackers,
    undone: [],
  };
  return !match.abandoned && standing(next) ? next : match;
}

export function withAttack(match: ModelMatch, player: string): ModelMatch {
  const isInPlay = withEntry(match, {timeout: true}) !== match;
  return isInPlay
    ? {...match, attackers: [...match.attackers, player], undone: []}
    : match;
}

export function afterUndo(match: ModelMatch): ModelMatch {
  const last = match.entries.findLastIndex(entry => entry.point);
  if (match.abandoned) {
    return match;
  }
  if (match.attackers.length > 0 || last < 0) {
    return {...match, attackers: match.attackers.slice(0, -1)};
  }
  return {
    ...match,
    entries: match.entries.slice(0, last),
    undone: [match.entries.slice(last), ...match.undone],
  };
}

export function afterRedo(match: ModelMatch): ModelMatch {
  const [entries = [], ...undone] = match.undone;
  return match.abandoned
    ? match
    : {...match, entries: [...match.entries, ...entries], undone};
}
