import {useEffect, useRef, useState} from 'react';

import {useAppDispatch} from 'data/hooks/redux';
import type {AppThunk} from 'data/redux/store';
import {useServices} from 'services';

import type {Billing, Product} from './billing';
import {
  buy,
  restorePurchases,
  type Extra,
  type StoreOutcome,
} from './purchases';

interface Shop {
  status: 'unavailable' | 'loading' | 'offline' | 'open';
  /** How the last purchase or restore ended. */
  outcome: StoreOutcome | null;
  isBusy: boolean;
  /** Undefined unless the store is offering it. */
  priceOf(extra: Extra): string | undefined;
  buy(extra: Extra): void;
  restore(): void;
  reload(): void;
}

export function useShop(): Shop {
  const {billing} = useServices();
  const dispatch = useAppDispatch();
  const [products, setProducts] = useState<Product[] | 'loading' | 'offline'>(
    'loading',
  );
  const [outcome, setOutcome] = useState<StoreOutcome | 'pending' | null>(null);
  const isAsking = useRef(false);
  const isOpen = Array.isArray(products);

  useEffect(() => {
    if (products === 'loading') {
      billing?.getProducts().then(setProducts, () => setProducts('offline'));
    }
  }, [billing, products]);

  async function ask(
    request: (store: Billing) => AppThunk<Promise<StoreOutcome>>,
  ): Promise<void> {
    if (billing && !isAsking.current) {
      isAsking.current = true;
      setOutcome('pending');
      setOutcome(await dispatch(request(billing)));
      isAsking.current = false;
    }
  }

  const reach = isOpen ? 'open' : products;
  return {
    status: billing ? reach : 'unavailable',
    outcome: outcome === 'pending' ? null : outcome,
    isBusy: outcome === 'pending',
    priceOf: extra =>
      isOpen ? products.find(({id}) => id === extra)?.price : undefined,
    buy: extra => ask(store => buy(store, extra)),
    restore: () => ask(restorePurchases),
    reload() {
      setOutcome(null);
      setProducts('loading');
    },
  };
}
