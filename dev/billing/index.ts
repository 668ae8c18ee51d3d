import type { Billing, KeyValueStorage } from '@midwatch/state';
import type { LaunchOptions } from '../launchOptions';

export const createStandInBilling = (
  _storage: KeyValueStorage,
  _tier: LaunchOptions['tier'],
): Billing | null => null;
export const BillingControls = (): null => null;
