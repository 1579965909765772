import {rotationPage} from './rotationPage';
import {terms} from './terms';

export const tactics = {
  title: 'Rotation tactics',
  reading: 'Reading matches',
  unreadable: {
    one: '1 match could not be read and is left out.',
    other: '%{count} matches could not be read and are left out.',
  },
  matches: {one: '1 match', other: '%{count} matches'},
  sets: {one: '1 set', other: '%{count} sets'},
  rallies: {one: '1 rally', other: '%{count} rallies'},
  wonLost: '%{won}\u00a0won, %{lost}\u00a0lost',
  days: '%{from} to %{to}',
  measure: 'Measure',
  team: 'Team',
  points: 'Points',
  wonLostHeading: 'won–lost',
  phase: {sideOut: 'Side-out', breakPoint: 'Break'},
  phaseHint: {sideOut: 'their serve', breakPoint: 'our serve'},
  phaseShort: {sideOut: 'receiving', breakPoint: 'serving'},
  rateInWords: '%{phase} %{percent}, %{count} of %{total}',
  noRateInWords: '%{phase}: no rallies',
  named: '%{name}: %{value}',
  setterZone: 'Setter in %{number}',
  setterZoneShort: 'S%{number}',
  where: {
    rotation: 'in rotation %{number}',
    setterZone: 'with the setter in %{number}',
  },
  ending: {
    kill: 'Kills',
    ace: 'Aces',
    block: 'Blocks',
    opponentError: 'Opponent errors',
    attackError: 'Attack errors',
    passError: 'Pass errors',
    serveError: 'Serve errors',
    blockError: 'Block errors',
    setError: 'Setting errors',
    untagged: 'Untagged',
  },
  scope: {
    period: 'Matches',
    all: 'All matches',
    last: 'Last %{count} matches',
    dates: 'Between dates',
    oneMatch: 'One match',
    olderMatches: 'For an older match, open its report from History.',
    set: 'Set',
    allSets: 'All sets',
    lineup: 'Lineup',
    allLineups: 'All lineups',
    opponent: 'Opponent',
    allOpponents: 'All opponents',
    grouping: 'Grouping',
    by: {rotation: 'By rotation', setterZone: 'By setter zone'},
    from: 'From',
    to: 'To',
    noSetter: 'No set here started with a setter, so they go by rotation.',
    setsWithoutSetter: {
      one: '1 set started without a setter and is left out.',
      other: '%{count} sets started without a setter and are left out.',
    },
    startsDiffer:
      'These sets started differently, so one rotation number mixes different formations.',
    regroup: 'Regroup',
    regroupBySetter: 'Regroup by setter zone',
    state: {live: 'Match in progress', abandoned: 'Abandoned match'},
  },
  empty: {
    noMatches: 'No finished matches yet',
    noMatchesHint:
      'Record a match, and this screen shows which rotations win and lose points. The score alone is enough.',
    noRallies: 'No rallies here',
    noRalliesHint: 'Nothing that you recorded fits the choices above.',
    showAll: 'Show all matches',
  },
  findings: {
    title: 'Findings',
    clear: {
      weak: '%{phase} is weak %{where}',
      strong: '%{phase} is strong %{where}',
      certainty: 'Clear: very unlikely to be luck',
    },
    early: {
      weak: '%{phase} has been low %{where}',
      strong: '%{phase} has been high %{where}',
      certainty: 'Too early to tell: this could be luck',
    },
    counts:
      'On %{serve} we won %{count} of %{total} rallies (%{percent}), against %{elsewhere} elsewhere.',
    cause: {
      ending:
        'Likeliest cause: %{ending}, which ended %{count} of the %{total} (%{percent}, against %{elsewhere}).',
      poorPass:
        'Likeliest cause: passing, with %{count} of %{total} passes poor or missed (%{percent}, against %{elsewhere}).',
      goodPass:
        'Likeliest cause: passing, with %{count} of %{total} passes good or perfect (%{percent}, against %{elsewhere}).',
    },
    tooFew: 'Too few rallies to compare rotations',
    tooFewHint:
      'The counts show what has happened so far. Findings appear as you record more.',
    level: 'No rotation stands out',
    levelHint: 'The gaps between them are small enough to be luck.',
  },
  chart: {
    rotation: 'Points by rotation',
    setterZone: 'Points by setter zone',
  },
  table: {
    title: 'The six rotations',
    hint: {
      rotation:
        'R1 is how each set started. Tap a rotation to see why it wins or loses.',
      setterZone:
        'S4 means that the setter is in zone 4. Tap a rotation to see why it wins or loses.',
    },
  },
  lead: {
    title: 'The lead, rally by rally',
    biggest: 'Biggest lead: us %{us}, them %{them}',
    mark: {
      us: 'Our timeout',
      them: 'Their timeout',
      substitution: 'Substitution',
    },
    timeoutBy: {us: 'ours at %{score}', them: 'theirs at %{score}'},
    substituted: '%{on} for %{off} at %{score}',
    many: '%{count}, listed in the rally log',
    timeouts: 'Timeouts',
    substitutions: 'Substitutions',
    bands: {
      rotation:
        'Bars rise while we lead and hang down while they do. The numbers are our rotations.',
      setterZone:
        'Bars rise while we lead and hang down while they do. The numbers are the setter’s zones.',
    },
    opensLog: 'Opens the rally log',
  },
  start: {
    title: 'Where to start',
    teaser: 'Our chances from each start',
    table: 'Chance of winning the set',
    heading: 'Start',
    first: {us: 'Serve first', them: 'Receive first'},
    any: 'Where you start hardly matters',
    withPlayer: 'Start with %{player} in zone 1',
    inGroup: {
      us: 'Serving, start %{where}',
      them: 'Receiving, start %{where}',
      either: 'Start %{where}',
    },
    best: 'best',
    spread: {
      us: 'Serving first, the chance of winning the set is %{best} from the best start and %{worst} from the worst.',
      them: 'Receiving first, the chance of winning the set is %{best} from the best start and %{worst} from the worst.',
    },
    noSpread: {
      us: 'Serving first, the chance of winning the set is %{best} from any start.',
      them: 'Receiving first, the chance of winning the set is %{best} from any start.',
    },
    turn: 'Turn to this start',
    stay: 'This is your start',
    toss: {
      us: 'If you win the toss, serve: %{us} against %{them} receiving.',
      them: 'If you win the toss, receive: %{them} against %{us} serving.',
      either: 'At the toss, serving and receiving are about equally good.',
    },
    inZoneOne: 'In zone 1',
    liberoInFront: 'Puts the libero in the front row',
    thin: 'A rough guess: some rotations have played few rallies.',
    mayBeLuck: 'A rough guess: no rotation differs clearly from the rest yet.',
    otherLineups:
      'These six have played little together, so other lineups count too, by where the setter stood.',
    basis:
      'For a set to %{target}, from %{rallies} in %{matches}. It knows nothing of the opponent’s rotations.',
    tooFew:
      'Too few rallies to work this out yet. It usually takes a whole set.',
    tooFewForLineup:
      'Too few rallies have been recorded with this lineup. Advice appears after about one set.',
    mixed:
      'These sets started differently and have no setter to line them up by. Match setup gives this advice for the lineup that you choose.',
    almostNone: '<1%',
    almostSure: '>99%',
  },
  practice: {
    title: 'What practice is worth',
    some: 'Playing like this, our chance of winning a set is %{chance}. Bringing one rate up to the team’s would add about:',
    none: 'Playing like this, our chance of winning a set is %{chance}. No rotation trails the team by enough to be worth one set in 100.',
    mayBeLuck: 'may be luck',
    item: '%{phase} %{where}',
    rates: 'Now %{rate}, team %{team}',
    gain: {one: '+1 set', other: '+%{count} sets'},
    perHundred: 'in 100',
  },
  rotation: rotationPage,
  brief: {
    now: 'Now: rotation %{number}',
    next: 'Next: rotation %{number}',
    thisSet: 'This set',
    wholeMatch:
      'Side-out and break are the share of rallies won. They and the errors cover the match so far.',
    renumbered:
      'Side-out and break are the share of rallies won. They and the errors cover this formation in every set so far, whatever its number was.',
  },
  record: {
    title: 'Record by rotation',
    sets: 'Sets: %{won} won, %{lost} lost',
    numbering:
      'R1 is the lineup as saved, however it was turned to start a set.',
    leftOut: {
      one: '1 set with mostly other players is left out.',
      other: '%{count} sets with mostly other players are left out.',
    },
    none: 'No record yet',
    noneHint:
      'Finish a match with this lineup, and its six rotations are counted here.',
  },
  comparison: {
    title: 'Compare lineups',
    first: 'First lineup',
    second: 'Second lineup',
    needsTwo: 'Two lineups are needed',
    needsTwoHint:
      'Save a second lineup and play some sets with each, and they are compared here.',
    overall: 'Overall',
    sets: 'Sets won–lost',
    unplayed: '%{name} has no finished match yet',
    unplayedHint: 'Finish a match with it, or choose another lineup above.',
    better: '%{name} has done better on %{serve}',
    betterHint:
      '%{rate} against %{other} is unlikely to be luck, but the two may have met different opponents.',
    level: 'No clear difference',
    levelHint: 'Luck could explain the gaps between these two so far.',
    byGroup: {
      rotation: '%{phase} by rotation',
      setterZone: '%{phase} by setter zone',
    },
  },
  explain: 'Explain: %{title}',
  term: terms,
} as const;
