import {purchaseChecked} from 'data/redux/club';
import type {AppThunk, RootState} from 'data/redux/store';
import {EMPTY_CLUB} from 'data/schemas/club';
import type {CourtThemeName} from 'theme/courtThemes';

import type {Billing, Purchase} from './billing';

export const EXTRAS = ['court_themes', 'csv_export'] as const;

export type Extra = (typeof EXTRAS)[number];

function selectPurchase(state: RootState, extra: Extra): Purchase | undefined {
  return state.club.purchases.find(({productId}) => productId === extra);
}

export function selectIsUnlocked(state: RootState, extra: Extra): boolean {
  return selectPurchase(state, extra)?.active ?? false;
}

/** A backup can bring a chosen theme, but only a purchase shows it. */
export function selectCourtTheme(state: RootState): CourtThemeName {
  return selectIsUnlocked(state, 'court_themes')
    ? state.club.courtTheme
    : EMPTY_CLUB.courtTheme;
}

function storeAnswered(productId: Extra, active: boolean): AppThunk {
  return (dispatch, getState) => {
    if (active || selectPurchase(getState(), productId)) {
      const checkedAt = new Date().toISOString();
      dispatch(purchaseChecked({productId, active, checkedAt}));
    }
  };
}

export type StoreOutcome =
  'purchased' | 'cancelled' | 'restored' | 'nothingToRestore' | 'offline';

export function buy(
  billing: Billing,
  extra: Extra,
): AppThunk<Promise<StoreOutcome>> {
  return async dispatch => {
    const outcome = await billing.purchase(extra).catch(() => null);
    if (outcome === 'purchased') {
      dispatch(storeAnswered(extra, true));
    }
    return outcome ?? 'offline';
  };
}

export function restorePurchases(
  billing: Billing,
): AppThunk<Promise<StoreOutcome>> {
  return async dispatch => {
    const owned = await billing.restore().catch(() => null);
    if (!owned) {
      return 'offline';
    }
    for (const extra of EXTRAS) {
      dispatch(storeAnswered(extra, owned.includes(extra)));
    }
    return EXTRAS.some(extra => owned.includes(extra))
      ? 'restored'
      : 'nothingToRestore';
  };
}

/** Learns of a refund, or of a purchase made elsewhere. Offline, the saved record stands. */
export function recheck(
  billing: Billing,
  extra: Extra,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const asked = selectPurchase(getState(), extra);
    const isOwned = await billing.status(extra).catch(() => null);
    // A slow answer must not undo a purchase made since the question.
    if (isOwned !== null && selectPurchase(getState(), extra) === asked) {
      dispatch(storeAnswered(extra, isOwned));
    }
  };
}
