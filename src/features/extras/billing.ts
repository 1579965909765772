export interface Product {
  id: string;
  /** As the store words it, currency included. */
  price: string;
}

export interface Purchase {
  productId: string;
  active: boolean;
  checkedAt: string;
}

/** An app store's billing. Every call rejects when the store is out of reach. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<'purchased' | 'cancelled'>;
  /** The ids of all products that the store account owns. */
  restore(): Promise<string[]>;
  status(productId: string): Promise<boolean>;
}
