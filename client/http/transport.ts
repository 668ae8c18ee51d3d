import { type FailureKind, SECOND, ServerError } from '@midwatch/core';
import { AxiosError, create as createAxios } from 'axios';
import { networkFailureKind } from './networkFailure';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export const DEADLINE_MS = 10 * SECOND;

/** Above a full page of the largest runs that Appwrite stores. */
export const MAX_REPLY_BYTES = 64 * 1024 * 1024;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

export interface HttpReply {
  /** 0 for a redirect in a browser, which hides the rest. */
  status: number;
  headers: Partial<Record<string, string>>;
  text: string;
  roundTripMs: number;
}

/** Sends at once, and resolves with the whole reply, whatever its status. */
export type Transport = (request: HttpRequest) => Promise<HttpReply>;

export function createTransport(fetch: Fetch): Transport {
  const axios = createAxios({
    adapter: 'fetch',
    responseType: 'text',
    // Both would pass the body through JSON.parse, which rounds 64-bit integers.
    transformRequest: [],
    transformResponse: [],
    validateStatus: null,
    env: {
      // React Native's Request drops the options that keep cookies and redirects off.
      Request: null as never,
      fetch: (url, { hangUp, ...init }: RequestInit & { hangUp?: AbortSignal } = {}) =>
        fetch(String(url), { ...init, signal: hangUp, redirect: 'manual', credentials: 'omit' }),
    },
  });

  return ({ method, url, headers, body, signal }) =>
    new Promise((resolve, reject) => {
      const connection = new AbortController();
      const finish = (): void => {
        clearTimeout(deadline);
        signal?.removeEventListener('abort', cancel);
      };
      // An axios error holds the request's headers, key included, so only a kind goes further.
      const fail = (kind: FailureKind): void => {
        finish();
        reject(new ServerError({ kind }));
        connection.abort();
      };
      const cancel = (): void => fail('cancelled');
      const deadline = setTimeout(() => fail('timeout'), DEADLINE_MS);
      signal?.addEventListener('abort', cancel);

      const leftAt = performance.now();
      axios
        .request<string>({
          method,
          url,
          headers: { ...headers, 'Cache-Control': 'no-store' },
          data: body,
          // The cap rebuilds the Response around a stream, which a write's 204 does not allow.
          maxContentLength: method === 'DELETE' ? -1 : MAX_REPLY_BYTES,
          // Axios lets go of its own `signal` on refusing a reply, leaving the download running.
          fetchOptions: { hangUp: connection.signal },
        })
        .then(
          (response) => {
            finish();
            resolve({
              status: response.status,
              headers: response.headers as HttpReply['headers'],
              text: response.data,
              roundTripMs: Math.round(performance.now() - leftAt),
            });
          },
          (error: AxiosError) =>
            fail(
              error.code === AxiosError.ERR_BAD_RESPONSE
                ? 'tooLarge'
                : networkFailureKind(error, url),
            ),
        );
    });
}
