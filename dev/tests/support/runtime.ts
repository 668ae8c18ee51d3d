import { createAppwriteClients, type Fetch } from '@midwatch/client';
import { createRuntime, type Services, settingsOf } from '@midwatch/state';
import { onlineManager } from '@tanstack/react-query';

export function memoryStorage(records = new Map<string, string>()) {
  return {
    records,
    getString: (name: string) => records.get(name),
    set: (name: string, text: string) => void records.set(name, text),
    remove: (name: string) => void records.delete(name),
    getAllKeys: () => [...records.keys()],
  };
}

export function memoryVault(keys = new Map<string, string>()) {
  return {
    keys,
    read: async (keyRef: string) => keys.get(keyRef) ?? null,
    write: async (keyRef: string, key: string) => void keys.set(keyRef, key),
    remove: async (keyRef: string) => void keys.delete(keyRef),
  };
}

const noNetwork: Fetch = () => Promise.reject(new TypeError('fetch failed'));

/** The real client and state over `fetch`. Pass an earlier runtime's storage and vault to relaunch. */
export function createTestRuntime({
  fetch = noNetwork,
  isPro = false,
  ...services
}: Partial<Services> & { fetch?: Fetch; isPro?: boolean } = {}) {
  onlineManager.setOnline(true);
  const runtime = createRuntime({
    makeClient: createAppwriteClients({ fetch, allowLoopbackHttp: true }),
    allowLoopbackHttp: true,
    vault: memoryVault(),
    storage: memoryStorage(),
    deviceAuth: { authenticate: async () => 'passed', coverInSwitcher: async () => {} },
    billing: null,
    ads: null,
    ...services,
  });
  if (isPro) settingsOf(runtime).setState({ isPro });
  return runtime;
}
