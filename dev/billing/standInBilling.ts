import type { Billing, KeyValueStorage } from '@midwatch/state';
import { createStore, type StoreApi } from 'zustand';

const OWNED_RECORD = 'stand-in/owns-pro';
/** About as long as a store's own sheet takes to come up, and longer than a double tap. */
const CHECKOUT_MS = 600;

export type StoreAnswer = 'grant' | 'decline' | 'pending' | 'fail' | 'unreachable';

interface Shop {
  owned: boolean;
  answer: StoreAnswer;
}

export interface StandInBilling extends Billing {
  shop: StoreApi<Shop>;
}

/** With no `tier`, the account owns what it owned at the last launch. */
export function createStandInBilling(
  storage: KeyValueStorage,
  tier?: 'free' | 'pro',
): StandInBilling {
  const shop = createStore<Shop>(() => ({
    owned: storage.getString(OWNED_RECORD) === 'true',
    answer: 'grant',
  }));
  shop.subscribe(({ owned }, before) => {
    if (owned !== before.owned) storage.set(OWNED_RECORD, String(owned));
  });
  if (tier) shop.setState({ owned: tier === 'pro' });

  async function reach(): Promise<Shop> {
    if (shop.getState().answer === 'unreachable')
      throw new Error('The stand-in store is unreachable');
    return shop.getState();
  }

  async function checkOut(): Promise<Shop> {
    await new Promise((resolve) => setTimeout(resolve, CHECKOUT_MS));
    const { answer } = await reach();
    if (answer === 'fail') throw new Error('The stand-in store failed');
    if (answer === 'grant') shop.setState({ owned: true });
    return shop.getState();
  }

  return {
    shop,
    getProduct: () => reach().then(() => ({ price: '$9.99' })),
    isPro: async () => (await reach()).owned,
    restore: async () => ((await checkOut()).owned ? 'restored' : 'nothingToRestore'),
    async purchase() {
      const { owned, answer } = await checkOut();
      if (owned) return 'purchased';
      return answer === 'pending' ? 'pending' : 'cancelled';
    },
  };
}
