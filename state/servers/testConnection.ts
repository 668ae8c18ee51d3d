import type { ScopeFinding } from '@midwatch/client';
import {
  type Failure,
  failureOf,
  type ScopeArea,
  type Server,
  type ServerForm,
} from '@midwatch/core';
import type { Runtime } from '../runtime';

export type ConnectionReport =
  | { connected: false; failure: Failure }
  | {
      connected: true;
      version: string;
      roundTripMs: number;
      scopes: Record<ScopeArea, ScopeFinding>;
    };

/** Tries a form's values without saving them. An empty key stands for that of `saved`. */
export async function testConnection(
  runtime: Runtime,
  { endpoint, projectId, key }: ServerForm,
  saved?: Server,
): Promise<ConnectionReport> {
  const { makeClient, vault } = runtime.services;
  const client = makeClient({
    endpoint,
    projectId,
    readKey: async () => (key === '' && saved ? vault.read(saved.keyRef) : key),
  });
  try {
    // The keyless call goes first, so that a mistyped host is never handed the key.
    const { version, roundTripMs } = await client.ping();
    await client.proveKey();
    return { connected: true, version, roundTripMs, scopes: await client.readScopes() };
  } catch (error) {
    return { connected: false, failure: failureOf(error) };
  }
}
