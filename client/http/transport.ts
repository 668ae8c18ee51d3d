import { type FailureKind, SECOND, ServerError } from '@midwatch/core';
import { Axios } from 'axios';
import { type Fetch, fetchAdapter, type OnProgress, type ReplyHeaders } from './fetchAdapter';
import { networkFailureKind } from './networkFailure';

export const DEADLINE_MS = 10 * SECOND;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
  maxBytes?: number;
  onProgress?: OnProgress;
}

export interface HttpReply {
  /** 0 for a redirect in a browser, which hides the rest. */
  status: number;
  headers: ReplyHeaders;
  text: string;
  roundTripMs: number;
}

/** Sends at once, and resolves with the whole reply, whatever its status. */
export type Transport = (request: HttpRequest) => Promise<HttpReply>;

export function createTransport(fetch: Fetch): Transport {
  let axios: Axios | undefined;

  return ({ method, url, headers, body, signal, maxBytes, onProgress }) =>
    new Promise((resolve, reject) => {
      // Made late, to keep axios out of the launch, and without its defaults, which round 64-bit integers.
      axios ??= new Axios({});
      const connection = new AbortController();
      const finish = (): void => {
        clearTimeout(deadline);
        signal?.removeEventListener('abort', cancel);
      };
      // A thrown error may hold the request's headers, key included, so only a kind goes further.
      const fail = (kind: FailureKind): void => {
        finish();
        reject(new ServerError({ kind }));
        connection.abort();
      };
      const cancel = (): void => fail('cancelled');
      const deadline = setTimeout(() => fail('timeout'), DEADLINE_MS);
      const noteProgress: OnProgress = (receivedBytes) => {
        if (!connection.signal.aborted) onProgress?.(receivedBytes);
      };
      signal?.addEventListener('abort', cancel);

      const leftAt = performance.now();
      axios
        .request<string>({
          method,
          url,
          adapter: fetchAdapter(fetch, headers, onProgress && noteProgress),
          data: body,
          signal: connection.signal,
          maxContentLength: maxBytes,
        })
        .then(
          (response) => {
            finish();
            resolve({
              status: response.status,
              headers: response.headers as ReplyHeaders,
              text: response.data,
              roundTripMs: Math.round(performance.now() - leftAt),
            });
          },
          (error) =>
            fail(
              error instanceof ServerError ? error.failure.kind : networkFailureKind(error, url),
            ),
        );
    });
}
