import { nanoid } from 'nanoid/non-secure';
import type { Runtime } from '../runtime';
import { writeRecord } from '../storage';
import { serversOf } from './serverList';

// A secure store cannot list what it holds, so each handle is noted before its key is written.
const HANDLE_PREFIX = 'key-handle/';

export async function storeKey(runtime: Runtime, key: string): Promise<string> {
  const keyRef = `key.${nanoid()}`;
  writeRecord(runtime, HANDLE_PREFIX + keyRef, null);
  await runtime.services.vault.write(keyRef, key);
  return keyRef;
}

export async function discardKey(runtime: Runtime, keyRef: string): Promise<void> {
  try {
    await runtime.services.vault.remove(keyRef);
    runtime.services.storage.remove(HANDLE_PREFIX + keyRef);
  } catch {
    // The handle stays noted, so the next launch tries again.
  }
}

/** Removes the keys that a crash or a failed write left without a server. Call it at launch. */
export async function discardOrphanKeys(runtime: Runtime): Promise<void> {
  const inUse = new Set(
    serversOf(runtime)
      .getState()
      .map((server) => server.keyRef),
  );
  const orphans = runtime.services.storage
    .getAllKeys()
    .filter((name) => name.startsWith(HANDLE_PREFIX))
    .map((name) => name.slice(HANDLE_PREFIX.length))
    .filter((keyRef) => !inUse.has(keyRef));
  await Promise.all(orphans.map((keyRef) => discardKey(runtime, keyRef)));
}

/** Every saved key, for the masker alone. Keep the result in no store. */
export async function readSavedKeys(runtime: Runtime): Promise<string[]> {
  const keys = await Promise.all(
    serversOf(runtime)
      .getState()
      .map((server) => runtime.services.vault.read(server.keyRef)),
  );
  return keys.filter((key) => key !== null);
}
