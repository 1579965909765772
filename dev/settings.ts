import type {Billing} from 'features/extras/billing';

import {
  BILLING_OUTCOMES,
  StandInBilling,
  type Account,
} from '../test/support/StandInBilling';

/** Like a real store account, it outlives a restart of the app. */
const account: Account = {
  has: productId => localStorage.getItem(`bought/${productId}`) !== null,
  add: productId => localStorage.setItem(`bought/${productId}`, 'yes'),
};

/**
 * `?billing=success` (the default), `cancelled` or `offline` sets the stand-in's
 * outcome. `?billing=none` hands in no store, as the phone entry does.
 */
export function chosenBilling(): Billing | null {
  const chosen =
    new URLSearchParams(location.search).get('billing') ?? 'success';
  const outcome = BILLING_OUTCOMES.find(name => name === chosen);
  return outcome ? new StandInBilling(outcome, account) : null;
}
