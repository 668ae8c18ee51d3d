import { createAppwriteClients, type Fetch } from '@midwatch/client';
import { phoneDeviceAuth } from '@midwatch/mobile/device/deviceAuth';
import { secureVault } from '@midwatch/mobile/device/secureVault';
import { openStorage } from '@midwatch/mobile/device/storage';
import type { KeyVault, Services } from '@midwatch/state';
import { fetch as networkFetch } from 'expo/fetch';
import { Platform } from 'react-native';
import { createStandInAds } from './ads';
import { createStandInBilling } from './billing';
import { browserDeviceAuth } from './device-auth';
import { fleetFetch, isDemoKey } from './fleet';
import type { LaunchOptions } from './launchOptions';

/** A browser has no secure store, so a typed key lasts only as long as its tab. */
const browserVault: KeyVault = {
  read: async (keyRef) => sessionStorage.getItem(keyRef) ?? localStorage.getItem(keyRef),
  // Demo keys guard nothing, and the demo servers must still work in the next tab.
  write: async (keyRef, key) =>
    (isDemoKey(key) ? localStorage : sessionStorage).setItem(keyRef, key),
  remove: async (keyRef) =>
    [sessionStorage, localStorage].forEach((store) => store.removeItem(keyRef)),
};

const fetch: Fetch = (url, init) =>
  new URL(url).hostname.endsWith('.test') ? fleetFetch(url, init) : networkFetch(url, init);

export function createDevServices(options: LaunchOptions): Services {
  const inBrowser = Platform.OS === 'web';
  const storage = openStorage();
  return {
    makeClient: createAppwriteClients({ fetch, allowLoopbackHttp: true, platform: Platform.OS }),
    allowLoopbackHttp: true,
    vault: inBrowser ? browserVault : secureVault,
    storage,
    deviceAuth: inBrowser ? browserDeviceAuth : phoneDeviceAuth,
    billing: createStandInBilling(storage, options.tier),
    ads: createStandInAds(storage, options.ads),
  };
}
