import { SECOND } from '@midwatch/core';
import { z } from 'zod/v3';
import type { ServerReader } from '../ServerClient';
import { bodyOf } from './answers';
import type { Api } from './api';
import { ping, versionOf } from './version';

const entry = z.object({ status: z.string() }).transform(({ status }) => status);

/** One failing entry is a failure. A pass needs entries, all of which say so. */
export const healthBody = z
  .union([
    z.object({ statuses: z.array(entry) }).transform(({ statuses }) => statuses),
    entry.transform((status) => [status]),
  ])
  .transform((statuses) =>
    statuses.includes('fail') ? 'fail' : (statuses.find((one) => one !== 'pass') ?? statuses[0]),
  )
  .pipe(z.enum(['pass', 'fail']));

const LAST_SECOND_OF_9999 = 253402300799;

const certificateBody = z.object({
  issuerOrganisation: z.string().catch(''),
  // Declared as a string, sent as a number.
  validTo: z.coerce.number().positive().max(LAST_SECOND_OF_9999),
});

const timeBody = z.object({ diff: z.number() });

export function healthCalls(
  api: Api,
): Pick<ServerReader, 'ping' | 'version' | 'health' | 'certificate' | 'timeDrift'> {
  return {
    ping: (options) => ping(api, options),
    version: (options) => versionOf(api, options),

    async health(service, options) {
      const answer = await api.ask({ path: ['health', service] }, options);
      return { ...answer.timing, status: bodyOf(answer, healthBody) };
    },

    async certificate(options) {
      const domain = api.hostname;
      const request = { path: ['health', 'certificate'], params: { domain } };
      const { issuerOrganisation, validTo } = await api.read(request, certificateBody, options);
      return { domain, issuer: issuerOrganisation || null, expiresAt: validTo * SECOND };
    },

    async timeDrift(options) {
      return (await api.read({ path: ['health', 'time'] }, timeBody, options)).diff;
    },
  };
}
