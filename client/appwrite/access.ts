import { compareVersions, type Failure, failureOf, type Schema, ServerError } from '@midwatch/core';
import { z } from 'zod/v3';
import type { CallOptions, ScopeFinding, ServerReader } from '../ServerClient';
import { bodyOf, isRefusal } from './answers';
import type { Api } from './api';
import { dialectOf } from './dialect';
import { healthBody } from './health';
import { type ApiRequest, where } from './requests';
import { versionOf } from './version';

/** Scopes are checked before anything is looked up, so asking for this downloads nothing. */
const UNUSED_ID = 'midwatch-scope-probe';

const listBody = z.object({ total: z.number() });

interface Probe {
  scope: string;
  request: ApiRequest;
  schema: Schema;
}

const HEALTH: Probe = { scope: 'health.read', request: { path: ['health'] }, schema: healthBody };

function listing(scope: string, path: string[]): Probe {
  return {
    scope,
    request: { path, queries: [where('$id', 'equal', UNUSED_ID)] },
    schema: listBody,
  };
}

export function accessCalls(api: Api): Pick<ServerReader, 'proveKey' | 'readScopes'> {
  return {
    async proveKey(options) {
      async function prove({ request, schema }: Probe): ReturnType<ServerReader['proveKey']> {
        const answer = await api.ask(request, options);
        // Only a key that the server knows can lack a scope.
        if (answer.failure?.kind !== 'scopeMissing') bodyOf(answer, schema);
        return answer.timing;
      }
      return prove(HEALTH).catch((error: ServerError) => {
        if (!isRefusal(error.failure)) throw error;
        // Cloud may refuse its health routes to a good key.
        return prove(listing('databases.read', ['databases']));
      });
    },

    async readScopes(options) {
      const find = (...probes: Probe[]): Promise<ScopeFinding> => findScopes(api, probes, options);
      const unusedCollection = { databaseId: UNUSED_ID, collectionId: UNUSED_ID };
      const [health, functions, databases, storage, users] = await Promise.all([
        find(HEALTH),
        find(
          listing('functions.read', ['functions']),
          listing('execution.read', ['functions', UNUSED_ID, 'executions']),
        ),
        dialectOf(api, options).then(
          (dialect) =>
            find(
              listing('databases.read', dialect.databasesPath),
              listing('collections.read', dialect.collectionsPath(UNUSED_ID)),
              listing('documents.read', dialect.documentsPath(unusedCollection)),
            ),
          (error): ScopeFinding => ({ state: 'unknown', failure: failureOf(error) }),
        ),
        find(
          listing('buckets.read', ['storage', 'buckets']),
          listing('files.read', ['storage', 'buckets', UNUSED_ID, 'files']),
        ),
        find(listing('users.read', ['users'])),
      ]);
      return { health, functions, databases, storage, users };
    },
  };
}

async function findScopes(api: Api, probes: Probe[], options?: CallOptions): Promise<ScopeFinding> {
  const outcomes = await Promise.all(
    probes.map(({ scope, request, schema }) =>
      api.read(request, schema, options).then(
        () => [],
        (error): [{ scope: string; failure: Failure }] => [{ scope, failure: failureOf(error) }],
      ),
    ),
  );
  const failed = outcomes.flat().filter(({ failure }) => failure.kind !== 'notFound');
  const scopes = failed
    .filter(({ failure }) => failure.kind === 'scopeMissing')
    .map(({ scope, failure }) => failure.scope ?? scope);
  if (scopes.length > 0) return { state: 'missing', scopes };
  return failed[0] ? { state: 'unknown', failure: failed[0].failure } : { state: 'granted' };
}

/**
 * 1.5 takes a revoked key for a guest and answers with only the public documents and files, which
 * would pass for all of them. There, `read` counts only if the key is still known.
 */
export async function unlessGuest<Result>(
  api: Api,
  read: Promise<Result>,
  options?: CallOptions,
): Promise<Result> {
  async function keyFailure(): Promise<Failure | undefined> {
    if (compareVersions(await versionOf(api, options), '1.6.0') >= 0) return undefined;
    return (await api.ask(HEALTH.request, options)).failure;
  }
  const [, check] = await Promise.allSettled([read, keyFailure()]);
  if (check.status === 'fulfilled' && check.value?.kind === 'keyRejected')
    throw new ServerError(check.value);
  return read;
}
