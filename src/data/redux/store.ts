import {
  combineSlices,
  configureStore,
  isAction,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  FLUSH,
  persistReducer,
  persistStore,
  type Persistor,
} from 'redux-persist';

import {loadStored} from 'data/storage/load';
import {RowStorage, type SavedState} from 'data/storage/RowStorage';
import type {CrashReporter, Services} from 'services/types';

import {clubSlice} from './club';
import {matchesSlice} from './matches';
import {saveFailed, saveRecovered, savingSlice} from './saving';

const rootReducer = combineSlices(clubSlice, matchesSlice, savingSlice);

interface ThunkTools {
  storage: RowStorage;
  crashReporter: CrashReporter;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkTools,
  UnknownAction
>;

function persistedReducer(storage: RowStorage): typeof rootReducer {
  // The storage engine takes objects, and writes only the rows that changed.
  const config = {
    key: 'root',
    whitelist: [clubSlice.name, matchesSlice.name],
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async () => storage.state,
      setItem: (_key: string, {club, matches}: SavedState) =>
        storage.save({club, matches}),
      removeItem: () => Promise.reject(new Error('The store is never purged.')),
    },
  };
  return persistReducer(config, rootReducer) as unknown as typeof rootReducer;
}

/**
 * Rejects if the database cannot be read. No store exists then, so nothing
 * can be written over the unread data.
 */
export async function openStore({
  database,
  crashReporter,
}: Pick<Services, 'database' | 'crashReporter'>): Promise<AppStore> {
  let persistor: Persistor | undefined;

  const storage = new RowStorage(database, await loadStored(database), {
    onSaved() {
      if (store.getState().saving.hasFailed) {
        store.dispatch(saveRecovered());
      }
    },
    onFailed(error) {
      if (!store.getState().saving.hasFailed) {
        crashReporter.report('storage-write', error);
        store.dispatch(saveFailed());
      }
    },
  });

  // Left alone, redux-persist waits for a timer, and retries only on a change.
  const saveAtOnce: Middleware<object, RootState> = api => next => action => {
    const result = next(action);
    if (isAction(action) && action.type === FLUSH) {
      return result;
    }
    persistor?.flush();
    if (api.getState().saving.hasFailed && !saveFailed.match(action)) {
      storage.save();
    }
    return result;
  };

  const store: AppStore = configureStore({
    reducer: persistedReducer(storage),
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: {storage, crashReporter}},
        // Both checks walk the whole history on every rally.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(saveAtOnce),
  });

  await new Promise<void>(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  return store;
}
