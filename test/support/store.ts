import {readMatch} from 'data/redux/matches';
import {selectSummaries} from 'data/redux/selectors';
import {openStore, type AppStore} from 'data/redux/store';
import type {Database} from 'services/types';

export function launch(database: Database) {
  return openStore({database, crashReporter: {report() {}}});
}

/** Lets every queued write to a memory database finish. */
export function settled() {
  return new Promise(resolve => setImmediate(resolve));
}

/** The club and every match, newest first. An unreadable match is null. */
export async function everythingIn(store: AppStore) {
  const matches = await Promise.all(
    selectSummaries(store.getState()).map(({id}) =>
      store.dispatch(readMatch(id)),
    ),
  );
  return {club: store.getState().club, matches};
}
