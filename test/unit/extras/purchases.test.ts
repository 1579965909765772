import {courtThemeChosen} from 'data/redux/club';
import {
  buy,
  EXTRAS,
  recheck,
  restorePurchases,
  selectCourtTheme,
  selectIsUnlocked,
} from 'features/extras/purchases';

import {MemoryDatabase} from '../../support/MemoryDatabase';
import {StandInBilling} from '../../support/StandInBilling';
import {launch, settled} from '../../support/store';

const unlocked = store =>
  EXTRAS.filter(extra => selectIsUnlocked(store.getState(), extra));

async function themeOwner() {
  const database = new MemoryDatabase();
  const store = await launch(database);
  const billing = new StandInBilling();
  await store.dispatch(buy(billing, 'court_themes'));
  store.dispatch(courtThemeChosen('maple'));
  await settled();
  return {database, store, billing};
}

test('a purchase unlocks one extra, and outlives a restart', async () => {
  const store = await launch((await themeOwner()).database.copy());
  expect(unlocked(store)).toEqual(['court_themes']);
  expect(selectCourtTheme(store.getState())).toBe('maple');
});

test.each(['cancelled', 'offline'] as const)(
  'a purchase that ends %s changes no record',
  async outcome => {
    const {store, billing} = await themeOwner();
    const {club} = store.getState();
    billing.outcome = outcome;
    expect(await store.dispatch(buy(billing, 'csv_export'))).toBe(outcome);
    expect(store.getState().club).toBe(club);
  },
);

test('offline, the last saved purchase stands', async () => {
  const {store, billing} = await themeOwner();
  const {club} = store.getState();
  billing.outcome = 'offline';
  await store.dispatch(recheck(billing, 'court_themes'));
  expect(await store.dispatch(restorePurchases(billing))).toBe('offline');
  expect(store.getState().club).toBe(club);
});

test('restoring brings the account’s purchases to a new phone', async () => {
  const store = await launch(new MemoryDatabase());
  const restore = billing => store.dispatch(restorePurchases(billing));
  expect(await restore(new StandInBilling())).toBe('nothingToRestore');
  expect(await restore((await themeOwner()).billing)).toBe('restored');
  expect(unlocked(store)).toEqual(['court_themes']);
});

test('a refund locks the extra again', async () => {
  const {store} = await themeOwner();
  await store.dispatch(recheck(new StandInBilling(), 'court_themes'));
  expect(unlocked(store)).toEqual([]);
  expect(selectCourtTheme(store.getState())).toBe('night');
});

test('a slow answer from the store does not undo a later purchase', async () => {
  const store = await launch(new MemoryDatabase());
  const billing = new StandInBilling();
  billing.status = () => settled().then(() => false);
  const slowCheck = store.dispatch(recheck(billing, 'csv_export'));
  await store.dispatch(buy(billing, 'csv_export'));
  await slowCheck;
  expect(unlocked(store)).toEqual(['csv_export']);
});
