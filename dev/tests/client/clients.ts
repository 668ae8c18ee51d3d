import { createAppwriteClients } from '@midwatch/client';
import { ServerError } from '@midwatch/core';
import { recordedExchange, recordedResponse } from '../../fixtures/recordings';
import { createStandIn, TEST_KEY } from '../../server';

export const ALWAYS = { beforeSend() {} };

export function connection(details = {}) {
  return {
    endpoint: 'https://appwrite.test/v1',
    projectId: 'demo',
    readKey: async () => TEST_KEY,
    ...details,
  };
}

export const makerOver = (fetch) => createAppwriteClients({ fetch, allowLoopbackHttp: true });
export const clientOver = (fetch, details?) => makerOver(fetch)(connection(details));

export function onStandIn(options?) {
  const standIn = createStandIn(options);
  return { ...standIn, client: clientOver(standIn.fetch) };
}

/** A client whose every request gets this reply. */
export function answered(status, body, headers = {}) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return clientOver(async () => new Response(text, { status, headers }));
}

/** A client on a server that calls itself `claimed`, and gives all else the recorded reply `name`. */
export function replaying(version, name, claimed = version) {
  const sent = [];
  const client = clientOver(async (url, init) => {
    const { pathname, searchParams } = new URL(url);
    if (pathname.endsWith('/version')) return recordedResponse(claimed, 'health/version no key');
    const checksKey = pathname === '/v1/health';
    if (!checksKey) sent.push({ ...init, pathname, queries: searchParams.getAll('queries[]') });
    return recordedResponse(version, name);
  });
  return { client, sent, recorded: recordedExchange(version, name) };
}

export async function failureFrom(call) {
  const outcome = await call.catch((error) => error);
  expect(outcome).toBeInstanceOf(ServerError);
  return outcome.failure;
}

export const kindFrom = async (call) => (await failureFrom(call)).kind;
