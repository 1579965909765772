import {createAction} from '@reduxjs/toolkit';

import type {Replacement} from 'data/storage/replace';
import type {SavedState} from 'data/storage/RowStorage';

import type {AppThunk} from './store';

export const dataReplaced = createAction<SavedState>('data/replaced');

/** Replaces everything on disk and in the store, or rejects and changes nothing. */
export function replaceAllData(
  replacement: Replacement,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, {storage}) =>
    storage.replaceAll(replacement, state => dispatch(dataReplaced(state)));
}
