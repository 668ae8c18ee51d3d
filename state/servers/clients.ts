import type { ServerClient, ServerReader } from '@midwatch/client';
import type { Server } from '@midwatch/core';
import { perRuntime, type Runtime } from '../runtime';
import { findServer } from './serverList';

const clientsOf = perRuntime(() => new WeakMap<Server, ServerClient>());

/** For the write gate alone, so the package does not export it. */
export function writingClientFor(runtime: Runtime, server: Server): ServerClient {
  const clients = clientsOf(runtime);
  const client =
    clients.get(server) ??
    runtime.services.makeClient({
      endpoint: server.endpoint,
      projectId: server.projectId,
      // Looked up afresh, so that a replaced key applies at once and a removed server is left alone.
      readKey: async () => {
        const current = findServer(runtime, server.id);
        return current ? runtime.services.vault.read(current.keyRef) : null;
      },
    });
  clients.set(server, client);
  return client;
}

export function clientFor(runtime: Runtime, server: Server): ServerReader {
  return writingClientFor(runtime, server);
}
