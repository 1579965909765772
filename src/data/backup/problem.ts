import type {EventProblem} from 'volleyball/match/problems';

/** Why a file is no backup that this release can read. */
export type FileCause =
  | 'tooLarge'
  | 'empty'
  | 'encoding'
  | 'cutOff'
  | 'notBackup'
  | 'rawRows'
  | 'newerVersion'
  | 'unknownVersion';

/** Why the app could not have stored something of the right shape. */
export type ContentCause =
  | EventProblem
  | 'doubledId'
  | 'doubledNumber'
  | 'unknownTeam'
  | 'tooManyTeams'
  | 'tooManyLineups'
  | 'tooManyTags'
  | 'tooLargeToStore';

export interface Place {
  part: 'backup' | 'team' | 'player' | 'lineup' | 'match' | 'numberedMatch';
  name: string;
  /** A match's day. */
  date?: string;
}

export type BackupProblem =
  | {cause: FileCause}
  | {cause: ContentCause; place: Place}
  | {cause: 'badField'; place: Place; field: string};

export const WHOLE_BACKUP: Place = {part: 'backup', name: ''};

export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(problem.cause);
  }
}
