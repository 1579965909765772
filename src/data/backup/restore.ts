import difference from 'lodash/difference';

import {purchaseChecked} from 'data/redux/club';
import {dataReplaced} from 'data/redux/dataReplaced';
import type {AppThunk} from 'data/redux/store';
import {clubSchema} from 'data/schemas/club';
import {replaceStored, type Replacement} from 'data/storage/replace';
import {CLUB_KEY, decodeRow} from 'data/storage/rows';
import type {Purchase} from 'features/extras/billing';
import type {Database} from 'services/types';

import type {OnProgress} from './batches';
import type {Backup} from './format';

function replacementBy(
  {club, matches}: Backup,
  purchases: Purchase[],
  onProgress: OnProgress,
): Replacement {
  return {
    club: {...club, purchases},
    matches,
    onProgress: written => onProgress(written, matches.length),
  };
}

/** Replaces everything but the purchases, or rejects and changes nothing. */
export function restoreBackup(
  backup: Backup,
  onProgress: OnProgress,
): AppThunk<Promise<void>> {
  return (dispatch, getState, {storage}) =>
    storage.replaceAll(
      replacementBy(backup, getState().club.purchases, onProgress),
      state => {
        // The app store may have answered while the matches were written.
        const news = difference(
          getState().club.purchases,
          state.club.purchases,
        );
        dispatch(dataReplaced(state));
        news.forEach(purchase => dispatch(purchaseChecked(purchase)));
      },
    );
}

async function salvagePurchases(database: Database): Promise<Purchase[]> {
  try {
    const row = (await database.getMany([CLUB_KEY]))[CLUB_KEY];
    return decodeRow(clubSchema.pick({purchases: true}), row).purchases;
  } catch {
    return [];
  }
}

/** The same for a database that would not open, and so has no store. */
export async function restoreOverUnreadable(
  database: Database,
  backup: Backup,
  onProgress: OnProgress,
): Promise<void> {
  const purchases = await salvagePurchases(database);
  await replaceStored(database, replacementBy(backup, purchases, onProgress));
}
