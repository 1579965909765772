export const compare = {
  title: 'Compare',
  tooFew: {
    title: 'Nothing to compare yet',
    message:
      'Finish two matches with one team, then set them side by side here.',
  },
  choose: 'Choose %{min} to %{max} matches',
  chosen: '%{chosen} chosen',
  clear: 'Clear',
  chooseMore: {
    one: 'Choose 1 more match to see them side by side.',
    other: 'Choose %{count} matches to see them side by side.',
  },
  totals: 'Totals',
  match: 'Match',
  result: 'Result',
  pointsWon: 'Points won',
  pointsLost: 'Points lost',
  sameScale: 'The charts share one scale.',
  noAttackInPlay:
    'No attack in play was tagged in %{matches}, so attack success there counts only the attacks that ended a rally.',
  notTagged: 'Nothing was tagged for this in these matches.',
} as const;
