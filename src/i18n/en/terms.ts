export const terms = {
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
    meaning: 'The share of graded passes after which our first attack scored.',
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
} as const;
