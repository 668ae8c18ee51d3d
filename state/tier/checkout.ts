import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createStore, useStore } from 'zustand';
import { perRuntime, type Runtime, useRuntime } from '../runtime';
import type { Billing, Product } from './Billing';
import { grantPro } from './tier';

export type CheckoutAction = 'purchase' | 'restore';
export type CheckoutOutcome =
  Awaited<ReturnType<Billing[CheckoutAction]>> | `${CheckoutAction}Failed`;

const runningCheckoutOf = perRuntime(() => createStore<CheckoutAction | null>(() => null));

export function grantsPro(outcome: CheckoutOutcome): outcome is 'purchased' | 'restored' {
  return outcome === 'purchased' || outcome === 'restored';
}

/** Gives null, and asks nothing, while the store is busy with an earlier tap. */
export async function checkOut(
  runtime: Runtime,
  billing: Billing,
  action: CheckoutAction,
): Promise<CheckoutOutcome | null> {
  const running = runningCheckoutOf(runtime);
  if (running.getState()) return null;
  running.setState(action);
  try {
    const outcome = await billing[action]();
    if (grantsPro(outcome)) grantPro(runtime);
    return outcome;
  } catch {
    return `${action}Failed`;
  } finally {
    running.setState(null);
  }
}

export function useRunningCheckout(): CheckoutAction | null {
  return useStore(runningCheckoutOf(useRuntime()));
}

export function useProduct(billing: Billing): UseQueryResult<Product> {
  return useQuery({
    queryKey: ['product'],
    queryFn: () => billing.getProduct(),
    // A store may know its price offline, and says so itself if it does not.
    networkMode: 'always',
  });
}
