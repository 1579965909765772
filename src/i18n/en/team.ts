export const team = {
  newTeam: 'New team',
  name: 'Team name',
  limit: {
    title: 'No room for another team',
    message:
      'Rallywheel holds %{max} teams. Delete one to add another; its matches stay in History.',
  },
  players: 'Players',
  noPlayers: 'Add your players. A match needs at least %{min}.',
  addPlayer: 'Add player',
  inactive: 'Inactive',
  statisticsOf: 'Statistics of %{player}',
  lineups: 'Lineups',
  tactics: 'Rotation tactics',
  newMatch: 'New match',
  delete: 'Delete team',
  deleteTitle: 'Delete %{name}?',
  deleteMessage:
    'Its players and lineups are deleted too. Its matches stay in History.',
  player: {
    newTitle: 'New player',
    editTitle: 'Edit player',
    name: 'Name',
    number: 'Shirt number',
    numberInvalid: 'Enter a shirt number from 0 to %{max}.',
    numberTaken: 'Number %{number} is already taken by %{name}.',
    position: 'Position',
    positionMissing: 'Choose a position.',
    status: 'Status',
    active: 'Active',
    inactiveHint:
      'An inactive player keeps their statistics, and is left out of lineups and new matches.',
    saveAndAdd: 'Save and add another',
    added: '%{player} added.',
    delete: 'Delete player',
    deleteMessage:
      'Recorded matches keep this player. Saved lineups will have an empty zone in their place.',
  },
} as const;
