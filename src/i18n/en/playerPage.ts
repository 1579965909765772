export const playerPage = {
  title: 'Player statistics',
  played: {one: '1 finished match', other: '%{count} finished matches'},
  empty: {
    title: 'No statistics yet',
    message:
      'They appear once this player has been on court in a finished match. Tag rallies to count attacks, serves and passes.',
  },
  totals: 'Totals',
  unratedServes:
    'Effectiveness leaves out matches in which no serve was tagged.',
  byMatch: 'Match by match',
  skill: 'Skill',
  match: 'Match',
  noAttackInPlay: {
    one: 'In 1 match no attack in play was tagged, which raises attack success.',
    other:
      'In %{count} matches no attack in play was tagged, which raises attack success.',
  },
} as const;
