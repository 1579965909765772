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
    levelHint: 'The gaps between them are no larger than luck often makes.',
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
  rotation: {
    choose: 'Rotation shown',
    serves: '%{player} serves',
    servesMost: '%{player} served most',
    usualSix: 'These six played %{count} of its %{total} rallies.',
    unplayed: 'No rallies in this rotation',
    unplayedHint: 'Choose another one above, or go back and add more matches.',
    rates: 'Against the whole team',
    likelyRange: 'likely range %{low} to %{high}',
    team: 'team %{rate}',
    noRallies: 'No rallies on %{serve} yet.',
    verdict: {
      weak: 'Clearly below the other rotations.',
      strong: 'Clearly above the other rotations.',
      low: 'Below the other rotations so far, but this could be luck.',
      high: 'Above the other rotations so far, but this could be luck.',
      level: 'No clear difference from the other rotations.',
      tooFew: 'Too few rallies to compare with the other rotations.',
    },
    worth: {
      clear: 'Reaching the team’s rate would add about %{sets} won in 100.',
      unsure:
        'If the gap is real, closing it would add about %{sets} won in 100.',
    },
    closer: 'A closer look',
    here: 'Here',
    afterPass: {
      grade3: 'Side-out after a perfect pass (3)',
      grade2: 'After a good pass (2)',
      grade1: 'After a poor pass (1)',
      grade0: 'After a pass error (0)',
    },
    perTurn: 'Points per service turn',
    seeRun: 'See the longest run',
    needsPasses:
      'Grade the passes while you record to see side-out by pass grade and first-ball side-out.',
    needsAttacks:
      'First-ball side-out needs the attacks that stayed in play to be tagged too.',
    endings: {us: 'How points were won', them: 'How points were lost'},
    noPoints: {
      us: 'No points were won here.',
      them: 'No points were lost here.',
    },
    untagged: {
      us: 'No tag says how %{count} of %{total} (%{percent}) ended.',
      them: 'No tag says how %{count} of %{total} (%{percent}) ended. The opponent’s kills have no tag, so they count here.',
    },
    allUntagged:
      'Tag how rallies end while you record to see the reasons here.',
    players: 'Players in this rotation',
    player: 'Player',
    column: {
      attackSuccess: 'Attack',
      attackErrors: 'Attack errors',
      receptionAverage: 'Pass',
      serveEffectiveness: 'Serve',
    },
    needsTags:
      'Tag kills, passes and serves while you record to see each player’s part.',
    onlyEndings:
      'Where attacks that stayed in play were not tagged, attack looks better than it was.',
    trendPooled: 'Each dot adds up as many as %{count} matches.',
    earlier: {one: 'First match', other: 'First %{count} matches'},
    later: {one: 'Last match', other: 'Last %{count} matches'},
    rallies: 'The rallies',
    rallyMatch: 'Match',
    olderMatches: 'For older matches, go back and choose their dates.',
    rallyFilter: 'Rallies shown',
    noSuchRallies: 'None in this match.',
    showMore: 'Show all %{count}',
  },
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
  term: {
    rotation: {
      name: 'Rotation',
      meaning:
        'R1 is how we stand at the start of a set. We move on by one each time we win the serve back.',
    },
    setterZone: {
      name: 'Setter zone',
      meaning:
        'A rotation named by where the setter stands: S1 is the serving corner, and S4, S3 and S2 are at the net.',
    },
    sideOut: {
      name: 'Side-out',
      meaning: 'The share of rallies that we win when the opponent serves.',
    },
    breakPoint: {
      name: 'Break',
      meaning: 'The share of rallies that we win when we serve.',
    },
    points: {
      name: 'Points',
      meaning: 'Rallies won minus rallies lost. Below zero, we lose ground.',
    },
    court: {
      name: 'The small court',
      meaning: 'The six who played there most, with the net at the top.',
    },
    elsewhere: {
      name: 'Elsewhere',
      meaning: 'The other five rotations taken together.',
    },
    clear: {
      name: 'Clear',
      meaning: 'Luck alone would rarely make a gap this large.',
    },
    early: {
      name: 'Too early to tell',
      meaning:
        'It happened, but six equally good rotations often show such a gap by luck.',
    },
    cause: {
      name: 'Likeliest cause',
      meaning:
        'The tag that explains most of the gap. None is named unless one stands out.',
    },
    likelyRange: {
      name: 'Likely range',
      meaning:
        'Where the rate would probably settle over very many rallies. It narrows as you record more.',
    },
    firstBall: {
      name: 'First-ball side-out',
      meaning:
        'The share of graded passes after which our first attack scored.',
    },
    passGrade: {
      name: 'Pass grade',
      meaning:
        'How well we received the serve: 3 is perfect, 2 good, 1 poor, and 0 loses the point.',
    },
    serviceTurn: {
      name: 'Service turn',
      meaning: 'One player’s serves in a row, until we lose a rally.',
    },
    run: {
      name: 'Longest run lost',
      meaning: 'The most points that we lost in a row in one rotation.',
    },
    kill: {name: 'Kill', meaning: 'An attack that wins the point at once.'},
    ace: {name: 'Ace', meaning: 'A serve that wins the point at once.'},
    block: {
      name: 'Block',
      meaning: 'Stopping their attack at the net for a point.',
    },
    error: {
      name: 'Error',
      meaning: 'A touch that gives the point away, such as a ball hit out.',
    },
    untagged: {
      name: 'Untagged',
      meaning: 'The point was recorded without saying how it ended.',
    },
    attack: {
      name: 'Attack',
      meaning: 'The share of a player’s tagged attacks that won the point.',
    },
    pass: {
      name: 'Pass',
      meaning:
        'A player’s average grade, from 0 (error) to 3 (perfect): the grades added up, over the passes.',
    },
    serve: {
      name: 'Serve',
      meaning: 'Aces minus serve errors, as a share of a player’s serves.',
    },
    trend: {
      name: 'Across matches',
      meaning:
        'The oldest match is on the left. Single matches jump about by luck, so look at the whole line.',
    },
    lead: {
      name: 'Lead',
      meaning: 'Our score minus theirs after each rally.',
    },
    chance: {
      name: 'Chance of winning the set',
      meaning:
        'How many of 100 sets we would win if we went on playing as recorded, against like opponents.',
    },
    toss: {
      name: 'Toss',
      meaning: 'The coin toss, whose winner may choose to serve or to receive.',
    },
    cautious: {
      name: 'A cautious figure',
      meaning:
        'A rotation with few rallies is taken to be nearer the team’s rate than it looks.',
    },
  },
} as const;
