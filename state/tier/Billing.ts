export interface Billing {
  getProduct(): Promise<{ price: string }>;
  purchase(): Promise<'purchased' | 'cancelled' | 'pending'>;
  restore(): Promise<'restored' | 'nothingToRestore'>;
  isPro(): Promise<boolean>;
}
