import {createAction} from '@reduxjs/toolkit';

import type {SavedState} from 'data/storage/RowStorage';

export const dataReplaced = createAction<SavedState>('data/replaced');
