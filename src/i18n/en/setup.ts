export const setup = {
  title: 'New match',
  team: 'Team',
  opponent: 'Opponent',
  date: 'Date',
  firstServe: 'First serve',
  serves: {us: 'We serve', them: 'They serve'},
  format: 'Format',
  bestOf: 'Best of %{sets}',
  lineup: 'Lineup',
  start: 'Start',
  noLiberoPlan: 'No libero plan',
  adjust: 'Change for this match',
  thisSetOnly: 'Changes here leave the saved lineup as it is.',
  fillToStart: '%{empty} Fill all six to start.',
  noTeam: {
    title: 'No team yet',
    message: 'A match needs a team with its players.',
    action: 'New team',
  },
  missing: {
    tooFew: 'A match needs %{min} active players. This team has %{active}.',
    tooMany:
      'A match takes up to %{max} active players. This team has %{active}: mark the others inactive.',
    tooManyLiberos:
      'Only one libero plays at a time, so a match needs five other active players.',
    noLineup: 'This team has no lineup yet.',
    hole: '%{name} cannot start. %{empty}',
  },
  remedy: {
    tooFew: 'Add players',
    tooMany: 'Edit players',
    tooManyLiberos: 'Edit players',
    noLineup: 'Create a lineup',
    hole: 'Complete the lineup',
  },
  nextSet: {
    title: 'Next set',
    asBefore: 'As in set %{number}',
    toss: 'The deciding set goes to %{target}, after a new toss.',
    tossMissing: 'Choose who serves first.',
    start: 'Start set',
  },
} as const;
