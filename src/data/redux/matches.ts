import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import {isListed, withoutSummary, withSummary} from 'data/storage/pages';
import type {SavedState} from 'data/storage/RowStorage';
import type {MatchRecord} from 'volleyball/match/record';
import {replay} from 'volleyball/match/replay';
import {summaryOf} from 'volleyball/match/summary';

import {dataReplaced} from './dataReplaced';
import {selectRecord} from './selectors';
import type {AppThunk} from './store';
import {upserted} from './upsert';

type Matches = SavedState['matches'];

const initialState: Matches = {pages: [], records: []};

/** Reading through an Immer draft would put a proxy round every event. */
function plain(draft: Matches): Matches {
  return original(draft) as Matches;
}

export const matchesSlice = createSlice({
  name: 'matches',
  initialState,
  reducers: {
    matchSaved(draft, {payload: record}: PayloadAction<MatchRecord>) {
      const {pages, records} = plain(draft);
      const before = records.find(({id}) => id === record.id);
      const summary = summaryOf(record);
      return {
        records: upserted(records, record),
        pages:
          before && isEqual(summaryOf(before), summary)
            ? pages
            : withSummary(pages, summary),
      };
    },
    matchDeleted(draft, {payload: matchId}: PayloadAction<string>) {
      const {pages, records} = plain(draft);
      return {
        pages: withoutSummary(pages, matchId),
        records: records.filter(({id}) => id !== matchId),
      };
    },
    matchLoaded(draft, {payload: record}: PayloadAction<MatchRecord>) {
      const {pages, records} = plain(draft);
      if (
        isListed(pages, record.id) &&
        records.every(({id}) => id !== record.id)
      ) {
        draft.records = [...records, record];
      }
    },
    matchClosed(draft, {payload: matchId}: PayloadAction<string>) {
      draft.records = plain(draft).records.filter(
        record => record.id !== matchId || replay(record).state === 'live',
      );
    },
  },
  extraReducers: builder => {
    builder.addCase(dataReplaced, (_matches, {payload}) => payload.matches);
  },
});

export const {matchSaved, matchDeleted, matchLoaded, matchClosed} =
  matchesSlice.actions;

/** Applies a pure change to the match as it is now, so that quick taps never race a render. */
export function changeMatch(
  matchId: string,
  change: (record: MatchRecord) => MatchRecord,
): AppThunk {
  return (dispatch, getState) => {
    const record = selectRecord(getState(), matchId);
    const changed = record && change(record);
    if (changed && changed !== record) {
      dispatch(matchSaved({...changed, updatedAt: new Date().toISOString()}));
    }
  };
}

/** Reads a match without keeping it in the store. Null if it cannot be read. */
export function readMatch(
  matchId: string,
): AppThunk<Promise<MatchRecord | null>> {
  return async (_dispatch, getState, {storage, crashReporter}) => {
    try {
      return (
        selectRecord(getState(), matchId) ?? (await storage.readMatch(matchId))
      );
    } catch (error) {
      crashReporter.report('storage-read', error);
      return null;
    }
  };
}
