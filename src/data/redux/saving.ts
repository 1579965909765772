import {createSlice} from '@reduxjs/toolkit';

export const savingSlice = createSlice({
  name: 'saving',
  initialState: {hasFailed: false},
  reducers: {
    saveFailed(saving) {
      saving.hasFailed = true;
    },
    saveRecovered(saving) {
      saving.hasFailed = false;
    },
    /** Any action retries a failed save. This one does nothing else. */
    saveRetried() {},
  },
});

export const {saveFailed, saveRecovered, saveRetried} = savingSlice.actions;
