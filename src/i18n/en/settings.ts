export const settings = {
  title: 'Settings',
  backup: 'Backup',
  whyBackup:
    'Your teams and matches are on this device only, and are left out of iCloud and other system backups. Export a backup to keep them safe or to move to a new phone.',
  aboutImport:
    'An import replaces all teams and matches on this device, and asks first. A backup can be up to %{megabytes} MB, which is more than 3,000 fully tagged matches.',
  export: 'Export backup',
  import: 'Import backup',
  exported: {
    one: 'Made a backup with 1 match. Keep a copy off this device.',
    other: 'Made a backup with %{count} matches. Keep a copy off this device.',
  },
  imported: {
    one: 'Imported the backup, with 1 match.',
    other: 'Imported the backup, with %{count} matches.',
  },
  leftOut: {
    one: '1 match cannot be read, so the backup would not hold it.',
    other:
      '%{count} matches cannot be read, so the backup would not hold them.',
  },
  andMore: 'and %{unnamed} more',
  exportRest: 'Export the rest',
  step: {
    exporting: 'Exporting',
    checking: 'Checking the file',
    importing: 'Importing',
  },
  failed: {
    exporting:
      'The file could not be written or shared. Check that the device has free storage, then try again.',
    checking:
      'The file could not be opened. Save it to this device, then try again.',
    importing:
      'The backup could not be stored. Free some storage on this device, then try again.',
  },
  unchanged: '%{reason} Nothing on this device was changed.',
  replace: {
    title: 'Replace all data?',
    message:
      'The backup of %{day} replaces everything on this device except your purchases. This cannot be undone.',
    lost: {
      one: '1 match on this device is not in the backup, and will be lost.',
      other:
        '%{count} matches on this device are not in the backup, and will be lost.',
    },
    unreadableLost:
      'The data that cannot be read will be erased. Export it first if you want to keep it.',
    confirm: 'Replace',
    data: 'Data',
    onDevice: 'On this device',
    inBackup: 'In the backup',
    unknown: 'Unknown',
    teams: 'Teams',
    players: 'Players',
    lineups: 'Lineups',
    matches: 'Matches',
  },
  fileProblem: {
    tooLarge: 'The file is too large: a backup can be up to %{megabytes} MB.',
    empty: 'The file is empty. Copy or export the backup again.',
    encoding:
      'The file was not saved as UTF-8, so names in it would be spoilt. Save it as UTF-8, or use the original backup.',
    cutOff:
      'The file is cut off or damaged: it is not valid JSON. Copy or export the backup again.',
    notBackup:
      'This is not a Rallywheel backup. Choose the .json file, in UTF-8, that Export backup made.',
    rawRows:
      'This is raw data from the recovery screen, not a backup. Choose a file that Export backup made.',
    newerVersion:
      'The backup was made by a newer version of Rallywheel. Update the app, then import it.',
    unknownVersion: 'The backup’s version number is missing or not valid.',
  },
  inconsistent: 'The backup is inconsistent: %{place} %{fault}.',
  place: {
    backup: 'it',
    team: 'the team “%{name}”',
    player: 'the player “%{name}”',
    lineup: 'the lineup “%{name}”',
    match: 'the match against “%{name}” on %{day}',
    numberedMatch: 'match number %{name}',
  },
  badField: 'has a missing or invalid “%{field}”',
  fault: {
    doubledId: 'has the same id as another',
    doubledNumber: 'has a shirt number that is used twice',
    unknownTeam: 'belongs to a team that is not in the file',
    tooManyTeams: 'has more than %{teams} teams',
    tooManyLineups: 'has more than %{lineups} lineups',
    tooManyTags: 'has a rally with more than %{tags} tags',
    tooLargeToStore: 'holds a record too large for a phone to store',
    emptyZone: 'starts a set with an empty zone',
    unknownPlayer: 'names a player who is not on its roster',
    doubledPlayer: 'has one player in two places',
    liberoInFront: 'puts a libero in the front row',
    secondLibero: 'has two liberos on court',
    notOnCourt: 'takes off a player who is not on court',
    alreadyOnCourt: 'brings on a player who is already on court',
    twoEndings: 'has a rally that ends twice',
    tagContradictsWinner: 'has a rally whose tags contradict its winner',
    matchOver: 'goes on after its last point',
    noSetInPlay: 'has an entry while no set is in play',
    setStillInPlay: 'starts a set before the last one has ended',
    unsoundLiberoPlan: 'has a libero plan that cannot be played',
  },
  recovery: {
    unreadable: {
      title: 'Your data cannot be read',
      message:
        'Nothing has been changed or deleted. Try again, and restart the device if that does not help.',
    },
    newer: {
      title: 'Update Rallywheel',
      message:
        'Your data was saved by a newer version of the app. It is untouched, and opens again once you update.',
    },
    export: 'Export raw data',
    restore: 'Restore a backup',
    copied: 'Made a copy of the raw data.',
    copiedExcept: {
      one: 'Made a copy of the raw data, except 1 entry that the device could not read.',
      other:
        'Made a copy of the raw data, except %{count} entries that the device could not read.',
    },
    noBackup:
      'No backup? Export the raw data so that it can be repaired, then reinstall the app to start afresh.',
  },
  extras: {
    title: 'Extras',
    court_themes: {
      name: 'Court colours',
      about: 'Maple, forest and plum floors for every court.',
    },
    csv_export: {
      name: 'CSV export',
      about: 'A match report’s player and rotation tables, for a spreadsheet.',
    },
    buy: 'Buy %{price}',
    buyNamed: 'Buy %{price}, %{name}',
    unlocked: 'Unlocked',
    locked: 'Locked',
    restore: 'Restore purchases',
    loading: 'Asking the store for prices…',
    unavailable:
      'The store is unavailable in this version, so extras cannot be bought.',
    noPrices: 'The store cannot be reached. What you own stays unlocked.',
    offline:
      'That needs a connection to the store. Your extras stay as they were.',
    purchased: 'Thank you. It is ready to use.',
    cancelled: 'The purchase was cancelled.',
    restored: 'Your purchases are restored.',
    nothingToRestore: 'This store account has no purchases to restore.',
  },
  courtColour: 'Court colour',
  courtTheme: {night: 'Night', maple: 'Maple', forest: 'Forest', plum: 'Plum'},
  privacy: {
    title: 'Privacy',
    message:
      'Rallywheel has no accounts. A crash report says where the app failed, and never holds names or scores.',
  },
} as const;
