import {
  addServer,
  discardOrphanKeys,
  editServer,
  installationKey,
  installationRecord,
  removeServer,
  serverKey,
  serverRecord,
  serversOf,
  settingsOf,
  writeRecord,
} from '@midwatch/state';
import { createTestRuntime } from '../support/runtime';

jest.useFakeTimers();

const KEY = 'standard_first-secret';
const shop = {
  name: 'Shop',
  kind: 'selfHosted',
  endpoint: 'https://shop.test/v1',
  projectId: 'shop',
};

const listed = (runtime) => serversOf(runtime).getState();
const keysIn = (runtime) => [...runtime.services.vault.keys.values()];
const recordsIn = (runtime) => runtime.services.storage.records;

async function relaunch({ services: { storage, vault } }) {
  const runtime = createTestRuntime({ storage, vault });
  await discardOrphanKeys(runtime);
  return runtime;
}

/** Makes the nth write fail, or with `andLater` every write from it on, as a crash would. */
function failWrite({ services: { storage, vault } }, nth, andLater) {
  let writes = 0;
  const spies = [
    [storage, 'set'],
    [storage, 'remove'],
    [vault, 'write'],
    [vault, 'remove'],
  ].map(([target, method]) => {
    const real = target[method];
    return jest.spyOn(target, method).mockImplementation((...args) => {
      writes++;
      if (writes === nth || (andLater && writes > nth)) throw new Error('disk full');
      return real(...args);
    });
  });
  return () => spies.forEach((spy) => spy.mockRestore());
}

test('a saved server returns after a relaunch, with its key in the vault alone', async () => {
  const runtime = createTestRuntime();
  const server = await addServer(runtime, { ...shop, key: KEY }, KEY);
  const next = await relaunch(runtime);
  expect(listed(next)).toEqual([server]);
  expect(keysIn(next)).toEqual([KEY]);
  expect(JSON.stringify([...recordsIn(next), server])).not.toContain(KEY);
});

test('a server added after the clock was set back is still the newest', async () => {
  const runtime = createTestRuntime();
  await addServer(runtime, shop, KEY);
  jest.setSystemTime(Date.now() - 86_400_000);
  await addServer(runtime, { ...shop, name: 'Later' }, KEY);
  expect(listed(await relaunch(runtime)).map(({ name }) => name)).toEqual(['Shop', 'Later']);
});

describe.each([
  ['adding', (runtime) => addServer(runtime, { ...shop, projectId: 'blog' }, 'new-key')],
  ['changing the key of', (runtime, server) => editServer(runtime, server, shop, 'new-key')],
  [
    'moving',
    (runtime, server) =>
      editServer(runtime, server, { ...shop, endpoint: 'https://new.test/v1' }, 'new-key'),
  ],
  [
    'changing the project of',
    (runtime, server) => editServer(runtime, server, { ...shop, projectId: 'blog' }, null),
  ],
  ['deleting', removeServer],
])('%s a server', (action, change) => {
  test.each([false, true])(
    'pairs each server with one key whichever write fails (later ones too: %s)',
    async (andLater) => {
      for (let nth = 1; nth <= 8; nth++) {
        const runtime = createTestRuntime();
        const server = await addServer(runtime, shop, KEY);
        const mend = failWrite(runtime, nth, andLater);
        await change(runtime, server).catch(() => {});
        mend();

        const next = await relaunch(runtime);
        expect([...next.services.vault.keys.keys()].sort()).toEqual(
          listed(next)
            .map(({ keyRef }) => keyRef)
            .sort(),
        );
        if (action !== 'deleting') expect(listed(next)).not.toEqual([]);
      }
    },
  );
});

test('deleting removes all that was kept for a server, and a host’s data with its last project', async () => {
  const runtime = createTestRuntime();
  const first = await addServer(runtime, shop, KEY);
  const second = await addServer(runtime, { ...shop, projectId: 'blog' }, 'second-key');
  writeRecord(runtime, serverRecord(first.id, 'snapshot'), 1);
  writeRecord(runtime, installationRecord(first, 'history'), 1);
  runtime.queryClient.setQueryData(serverKey(first.id, 'users'), 1);
  runtime.queryClient.setQueryData(installationKey(first, 'queues'), 1);

  await removeServer(runtime, first);
  expect(
    runtime.queryClient
      .getQueryCache()
      .getAll()
      .map(({ queryKey }) => queryKey),
  ).toEqual([installationKey(second, 'queues')]);
  expect(keysIn(runtime)).toEqual(['second-key']);

  await removeServer(runtime, second);
  expect([
    ...recordsIn(runtime),
    ...keysIn(runtime),
    ...runtime.queryClient.getQueryCache().getAll(),
  ]).toEqual([]);
});

test('a rename keeps a server’s data, and a changed project starts afresh in the same place', async () => {
  const runtime = createTestRuntime();
  const server = await addServer(runtime, shop, KEY);
  runtime.queryClient.setQueryData(serverKey(server.id, 'users'), 1);

  const renamed = await editServer(runtime, server, { ...shop, name: 'Store' }, null);
  expect(runtime.queryClient.getQueryData(serverKey(renamed.id, 'users'))).toBe(1);

  const moved = await editServer(runtime, renamed, { ...shop, projectId: 'blog' }, null);
  expect(moved.id).not.toBe(server.id);
  expect(moved.createdAt).toBe(server.createdAt);
  expect(runtime.queryClient.getQueryCache().getAll()).toEqual([]);
  expect(keysIn(runtime)).toEqual([KEY]);
});

test('damaged settings leave the lock on', async () => {
  const runtime = createTestRuntime();
  expect(settingsOf(runtime).getState().autoLock).toBe(false);
  recordsIn(runtime).set('settings', '{');
  expect(settingsOf(await relaunch(runtime)).getState().autoLock).toBe(true);
  expect(settingsOf(await relaunch(runtime)).getState().autoLock).toBe(true);
});
