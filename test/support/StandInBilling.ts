import type {Billing, Product} from 'features/extras/billing';

export const BILLING_OUTCOMES = ['success', 'cancelled', 'offline'] as const;

export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

/** What the store account owns. A `Set` will do. */
export interface Account {
  has(productId: string): boolean;
  add(productId: string): unknown;
}

const PRODUCTS: Product[] = [
  {id: 'court_themes', price: '£1.99'},
  {id: 'csv_export', price: '£2.99'},
];

/** An app store with fixed products, whose outcome can be set. No money moves. */
export class StandInBilling implements Billing {
  constructor(
    public outcome: BillingOutcome = 'success',
    private readonly account: Account = new Set(),
  ) {}

  async getProducts() {
    this.connect();
    return PRODUCTS;
  }

  async purchase(productId: string) {
    this.connect();
    if (this.outcome === 'cancelled') {
      return 'cancelled' as const;
    }
    this.account.add(productId);
    return 'purchased' as const;
  }

  async restore() {
    this.connect();
    return PRODUCTS.map(({id}) => id).filter(id => this.account.has(id));
  }

  async status(productId: string) {
    this.connect();
    return this.account.has(productId);
  }

  private connect() {
    if (this.outcome === 'offline') {
      throw new Error('The store is out of reach.');
    }
  }
}
