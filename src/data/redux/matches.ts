import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import type {SavedState} from 'data/storage/RowStorage';
import type {MatchRecord} from 'volleyball/match/record';
import {replay} from 'volleyball/match/replay';
import {summaryOf} from 'volleyball/match/summary';

import {dataReplaced} from './dataReplaced';
import {selectRecord} from './selectors';
import type {AppThunk} from './store';
import {upserted} from './upsert';

type Matches = SavedState['matches'];

const initialState: Matches = {summaries: [], records: []};

/** Reading through an Immer draft would put a proxy round every event. */
function plain(draft: Matches): Matches {
  return original(draft) as Matches;
}

export const matchesSlice = createSlice({
  name: 'matches',
  initialState,
  reducers: {
    matchSaved(draft, {payload: record}: PayloadAction<MatchRecord>) {
      const {summaries, records} = plain(draft);
      const before = records.find(({id}) => id === record.id);
      const summary = summaryOf(record);
      return {
        records: upserted(records, record),
        summaries:
          before && isEqual(summaryOf(before), summary)
            ? summaries
            : upserted(summaries, summary),
      };
    },
    matchDeleted(draft, {payload: matchId}: PayloadAction<string>) {
      const {summaries, records} = plain(draft);
      return {
        summaries: summaries.filter(({id}) => id !== matchId),
        records: records.filter(({id}) => id !== matchId),
      };
    },
    matchLoaded(draft, {payload: record}: PayloadAction<MatchRecord>) {
      const {summaries, records} = plain(draft);
      const isThisMatch = ({id}: {id: string}): boolean => id === record.id;
      if (summaries.some(isThisMatch) && !records.some(isThisMatch)) {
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
