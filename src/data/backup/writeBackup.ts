import omit from 'lodash/omit';

import {readMatch} from 'data/redux/matches';
import type {AppThunk} from 'data/redux/store';
import type {Files, OutgoingFile} from 'services/types';
import type {MatchSummary} from 'volleyball/match/summary';

import {inBatches, type OnProgress} from './batches';
import {BACKUP_FORMAT, MAX_BACKUP_BYTES} from './format';
import {writeJsonFile} from './jsonFile';
import {BackupError} from './problem';

export interface WrittenBackup {
  /** Not shared yet. */
  file: OutgoingFile;
  /** Matches that could not be read. Ask before sharing a file that lacks them. */
  leftOut: MatchSummary[];
}

export function writeBackup(
  files: Files,
  onProgress: OnProgress,
): AppThunk<Promise<WrittenBackup>> {
  return async (dispatch, getState) => {
    const {club, matches} = getState();
    const summaries = matches.pages.flat();
    const leftOut: MatchSummary[] = [];
    const file = await writeJsonFile(files, {
      format: BACKUP_FORMAT,
      head: {club: omit(club, 'purchases')},
      listName: 'matches',
      writeList: add =>
        inBatches(summaries.length, onProgress, async (start, end) => {
          const batch = summaries.slice(start, end);
          const records = await Promise.all(
            batch.map(({id}) => dispatch(readMatch(id))),
          );
          leftOut.push(...batch.filter((_, at) => !records[at]));
          // A file that import would refuse must not pass for a backup.
          if ((await add(records.filter(Boolean))) > MAX_BACKUP_BYTES) {
            throw new BackupError({cause: 'tooLarge'});
          }
        }),
    });
    return {file, leftOut};
  };
}
