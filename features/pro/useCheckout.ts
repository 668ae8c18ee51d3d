import {
  type Billing,
  checkOut,
  type CheckoutAction,
  type CheckoutOutcome,
  grantsPro,
  useRunningCheckout,
  useRuntime,
} from '@midwatch/state';
import { showToast } from '@midwatch/ui';
import { useState } from 'react';
import { t } from './strings';

/** An outcome that left the tier as it was. */
export type Setback = Exclude<CheckoutOutcome, 'purchased' | 'restored'>;

interface Checkout {
  run: (action: CheckoutAction) => Promise<void>;
  running: CheckoutAction | null;
  setback: Setback | null;
}

export function useCheckout(billing: Billing): Checkout {
  const runtime = useRuntime();
  const [setback, setSetback] = useState<Setback | null>(null);

  async function run(action: CheckoutAction): Promise<void> {
    setSetback(null);
    const outcome = await checkOut(runtime, billing, action);
    if (outcome && grantsPro(outcome)) showToast(t(outcome));
    else setSetback(outcome);
  }

  return { run, running: useRunningCheckout(), setback };
}
