import type { AdProvider, KeyValueStorage } from '@midwatch/state';
import type { LaunchOptions } from '../launchOptions';

export const createStandInAds = (
  _storage: KeyValueStorage,
  _outcome: LaunchOptions['ads'],
): AdProvider | null => null;
export const AdControls = (): null => null;
