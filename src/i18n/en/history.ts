export const history = {
  title: 'History',
  compare: 'Compare',
  team: 'Team',
  allTeams: 'All teams',
  deletedTeam: '%{name} (deleted)',
  result: 'Result',
  allResults: 'All results',
  count: {one: '1 match', other: '%{count} matches'},
  empty: {
    title: 'No matches yet',
    message: 'Start one from Home. Every match is saved here as you record it.',
  },
  noneFit: {
    title: 'No such match',
    message: 'No match fits this team and result.',
  },
  showAll: 'Show all matches',
  deleteNamed: 'Delete the match against %{opponent} on %{day}',
  deleteTitle: 'Delete this match?',
  deleteMessage:
    '%{team} v %{opponent} on %{day} is deleted with all its rallies. This cannot be undone.',
  deleteLive: 'This match is still live.',
} as const;
