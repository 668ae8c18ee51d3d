import { isSameProject, type Server } from '@midwatch/core';
import { nanoid } from 'nanoid/non-secure';
import type { Runtime } from '../runtime';
import { settingsOf } from '../settings';
import { removeRecordsUnder, writeRecord } from '../storage';
import { discardKey, storeKey } from './keys';
import { installationKey, installationRecord, serverKey, serverRecord } from './ownership';
import { SERVER_RECORD, serversOf } from './serverList';

type ServerDetails = Pick<Server, 'name' | 'kind' | 'endpoint' | 'projectId'>;

const ID_LENGTH = 12;

/** Stores the server with its key, or rejects and stores neither. */
export async function addServer(
  runtime: Runtime,
  details: ServerDetails,
  key: string,
): Promise<Server> {
  const servers = serversOf(runtime);
  return withStoredKey(runtime, key, (keyRef) => {
    // Age decides which servers the free tier opens, so a clock set back must not jump the line.
    const createdAt = Math.max(Date.now(), (servers.getState().at(-1)?.createdAt ?? 0) + 1);
    const server = writeServer(runtime, details, { id: nanoid(ID_LENGTH), keyRef, createdAt });
    servers.setState((known) => [...known, server], true);
    return server;
  });
}

/** With no `key` the saved one is kept. A changed endpoint or project gives a new ID. */
export async function editServer(
  runtime: Runtime,
  old: Server,
  details: ServerDetails,
  key: string | null,
): Promise<Server> {
  const moved = !isSameProject(details, old);
  const id = moved ? nanoid(ID_LENGTH) : old.id;
  const write = (keyRef: string): Server =>
    writeServer(runtime, details, { id, keyRef, createdAt: old.createdAt });
  // A move copies the key, so that one cut short leaves two whole servers.
  const newKey = key ?? (moved ? await runtime.services.vault.read(old.keyRef) : null);
  const server = newKey === null ? write(old.keyRef) : await withStoredKey(runtime, newKey, write);

  const inPlaceOfOld = moved ? [server, old] : [server];
  serversOf(runtime).setState(
    (known) => known.flatMap((other) => (other.id === old.id ? inPlaceOfOld : other)),
    true,
  );
  if (moved) {
    await removeServer(runtime, old);
  } else {
    void runtime.queryClient.invalidateQueries({ queryKey: serverKey(id) });
    if (newKey !== null) await discardKey(runtime, old.keyRef);
  }
  return server;
}

export async function removeServer(runtime: Runtime, server: Server): Promise<void> {
  runtime.services.storage.remove(serverRecord(server.id, SERVER_RECORD));
  serversOf(runtime).setState((known) => known.filter((other) => other.id !== server.id), true);
  forget(runtime, server);
  await discardKey(runtime, server.keyRef);
}

function writeServer(
  runtime: Runtime,
  { name, kind, endpoint, projectId }: ServerDetails,
  identity: Omit<Server, keyof ServerDetails>,
): Server {
  // Named fields only: a form's values also hold the key.
  const server = { ...identity, name, kind, endpoint, projectId };
  writeRecord(runtime, serverRecord(server.id, SERVER_RECORD), server);
  return server;
}

async function withStoredKey(
  runtime: Runtime,
  key: string,
  save: (keyRef: string) => Server,
): Promise<Server> {
  const keyRef = await storeKey(runtime, key);
  try {
    return save(keyRef);
  } catch (error) {
    await discardKey(runtime, keyRef);
    throw error;
  }
}

/** Drops all that was stored or cached for a server that has left the list. */
function forget(runtime: Runtime, server: Server): void {
  const settings = settingsOf(runtime);
  if (settings.getState().activeServerId === server.id) settings.setState({ activeServerId: null });

  runtime.queryClient.removeQueries({ queryKey: serverKey(server.id) });
  removeRecordsUnder(runtime, serverRecord(server.id, ''));

  const remaining = serversOf(runtime).getState();
  if (remaining.some((other) => other.endpoint === server.endpoint)) return;
  runtime.queryClient.removeQueries({ queryKey: installationKey(server) });
  removeRecordsUnder(runtime, installationRecord(server, ''));
}
