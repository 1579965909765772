export const home = {
  welcome: 'Know your rotations',
  promise:
    'Record a match with a tap or two a point, and see which rotations win and lose it. Everything stays on this device.',
  createFirstTeam: 'Create your first team',
  settings: 'Settings',
  teams: 'Teams',
  newTeam: 'New team',
  playerCount: {one: '1 player', other: '%{count} players'},
  recentMatches: 'Recent matches',
  history: 'History',
  noMatches: 'No matches yet. Tap New match when you are at the court.',
  newMatch: 'New match',
  resume: 'Resume',
  setsWon: 'Sets %{score}',
} as const;
