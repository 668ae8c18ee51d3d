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

function keyRefsInUse(runtime: Runtime): string[] {
  const servers = serversOf(runtime).getState();
  return servers.map((server) => server.keyRef);
}

/** Removes the keys that a crash or a failed write left without a server. Call it at launch. */
export async function discardOrphanKeys(runtime: Runtime): Promise<void> {
  const { storage } = runtime.services;
  const inUse = keyRefsInUse(runtime);
  const names = storage.getAllKeys();
  // A record that this release cannot read may be whole to another, and a key cannot be got back.
  const isNamedInRecord = (keyRef: string): boolean =>
    names.some((name) => storage.getString(name)?.includes(keyRef));
  const orphans = names
    .filter((name) => name.startsWith(HANDLE_PREFIX))
    .map((name) => name.slice(HANDLE_PREFIX.length))
    .filter((keyRef) => !inUse.includes(keyRef) && !isNamedInRecord(keyRef));
  await Promise.all(orphans.map((keyRef) => discardKey(runtime, keyRef)));
}

/** Every saved key, for the masker alone. Keep the result in no store. */
export async function readSavedKeys(runtime: Runtime): Promise<string[]> {
  const { vault } = runtime.services;
  const keys = await Promise.all(
    keyRefsInUse(runtime).map((keyRef) => vault.read(keyRef).catch(() => undefined)),
  );
  // One unreadable key is as good as gone, and must not hide every server's runs.
  if (keys.length > 0 && keys.every((key) => key === undefined))
    throw new Error('The vault is shut');
  return keys.filter((key) => typeof key === 'string');
}
