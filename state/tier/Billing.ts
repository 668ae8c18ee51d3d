export interface Product {
  /** As the store writes it, in the buyer's currency. */
  price: string;
}

/**
 * An app store's adapter. Each method rejects when the store fails or cannot be reached.
 * docs/ads-and-billing.md shows how to write one.
 */
export interface Billing {
  getProduct(): Promise<Product>;
  /** `pending` awaits an approval or a payment. `isPro` tells when it has gone through. */
  purchase(): Promise<'purchased' | 'cancelled' | 'pending'>;
  restore(): Promise<'restored' | 'nothingToRestore'>;
  /** False takes Pro away, so when in doubt, reject. */
  isPro(): Promise<boolean>;
}
