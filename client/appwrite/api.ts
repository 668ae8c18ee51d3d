import { LOOPBACK, type Schema, ServerError, stringifyJson } from '@midwatch/core';
import type { InSlot } from '../http/slots';
import type { Transport } from '../http/transport';
import type { CallOptions, Connection, WriteOptions } from '../ServerClient';
import { type Answer, bodyOf, toAnswer } from './answers';
import { type ApiRequest, targetOf } from './requests';
import type { Installation, SharedState } from './sharedState';

export type SendOptions = CallOptions & Partial<WriteOptions>;

/** One project's way to its server. Every request leaves through `ask`. */
export interface Api {
  hostname: string;
  installation: Installation;
  /** Resolves with any reply, a refusal included. */
  ask(request: ApiRequest, options?: SendOptions): Promise<Answer>;
  read<Body>(request: ApiRequest, schema: Schema<Body>, options?: SendOptions): Promise<Body>;
}

interface ApiSetup extends SharedState {
  transport: Transport;
  inPhoneSlot: InSlot;
  allowLoopbackHttp: boolean;
}

const HEADER_VALUE = /^[!-~]+$/;

export function createApi(connection: Connection, setup: ApiSetup): Api {
  const { endpoint, projectId } = connection;
  const { transport, inPhoneSlot, host, installation, projectPause } = setup;
  const { protocol, hostname } = new URL(endpoint);
  const secure = protocol === 'https:' || (setup.allowLoopbackHttp && LOOPBACK.test(hostname));

  async function usableKey(): Promise<string> {
    if (!HEADER_VALUE.test(projectId)) throw new ServerError({ kind: 'projectNotFound' });
    const key = await connection.readKey().catch(() => null);
    if (!key) throw new ServerError({ kind: 'keyMissing' });
    if (!HEADER_VALUE.test(key)) throw new ServerError({ kind: 'keyRejected' });
    return key;
  }

  function checkMayLeave(signal?: AbortSignal): void {
    if (!secure) throw new ServerError({ kind: 'insecure' });
    if (signal?.aborted) throw new ServerError({ kind: 'cancelled' });
    const retryAfterMs = Math.max(host.pause.remainingMs(), projectPause.remainingMs());
    if (retryAfterMs > 0) throw new ServerError({ kind: 'rateLimited', retryAfterMs });
  }

  async function send(request: ApiRequest, options: SendOptions): Promise<Answer> {
    const { signal, maxBytes, onProgress } = options;
    const { method = 'GET' } = request;
    const url = endpoint + targetOf(request);
    const body = request.body && stringifyJson(request.body);
    const key = request.anonymous ? null : await usableKey();
    const headers: Record<string, string> = {
      Accept: 'application/json',
      'Cache-Control': 'no-store',
      ...request.headers,
    };
    if (body) headers['Content-Type'] = 'application/json';
    if (key) {
      headers['X-Appwrite-Project'] = projectId;
      headers['X-Appwrite-Key'] = key;
      // Later servers convert their replies down to this shape.
      headers['X-Appwrite-Response-Format'] = '1.8.0';
    }

    checkMayLeave(signal);
    options.beforeSend?.();
    const reply = await transport({ method, url, headers, body, signal, maxBytes, onProgress });

    const answer = toAnswer(reply, key ? [key] : []);
    if (!answer.failure) installation.lastSuccessAt = Date.now();
    else if (answer.failure.retryAfterMs) {
      // Appwrite limits one project. A proxy limits all that this phone sends to the host.
      (answer.errorType ? projectPause : host.pause).start(answer.failure.retryAfterMs);
    }
    return answer;
  }

  async function ask(request: ApiRequest, options: SendOptions = {}): Promise<Answer> {
    checkMayLeave(options.signal);
    return host.inSlot(options, () => inPhoneSlot(options, () => send(request, options)));
  }

  return {
    hostname,
    installation,
    ask,
    read: async (request, schema, options) => bodyOf(await ask(request, options), schema),
  };
}
