import { failureOf } from '@midwatch/core';
import { z } from 'zod/v3';
import type { CallOptions, Timing } from '../ServerClient';
import { bodyOf } from './answers';
import type { Api } from './api';

const versionBody = z.object({ version: z.string().regex(/^\d[\w.+-]{0,39}$/) });

export function ping(api: Api, options?: CallOptions): Promise<Timing & { version: string }> {
  const { installation } = api;
  const pinged = api
    // This route answers 401 to a valid key.
    .ask({ path: ['health', 'version'], anonymous: true }, options)
    .then((answer) => {
      installation.version = bodyOf(answer, versionBody).version;
      return { ...answer.timing, version: installation.version };
    })
    .finally(() => {
      if (installation.awaitedVersion === pinged) installation.awaitedVersion = undefined;
    });
  // The last lane leaves too late to be worth waiting for.
  if (options?.lane !== 'rest') installation.awaitedVersion ??= pinged;
  return pinged;
}

export async function versionOf(api: Api, options?: CallOptions): Promise<string> {
  const { version, awaitedVersion } = api.installation;
  if (version) return version;
  if (awaitedVersion && options?.lane) {
    try {
      return (await awaitedVersion).version;
    } catch (error) {
      if (failureOf(error).kind !== 'cancelled') throw error;
    }
  }
  return (await ping(api, options)).version;
}
