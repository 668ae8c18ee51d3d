import { SECOND } from '@midwatch/core';

import { JSON_TYPE } from './protocol';
import type { CannedReply, Fault } from './state';

export type Fetch = (url: string | URL, init?: RequestInit) => Promise<Response>;

const RATE_LIMIT_SEC = 120;
const HTML_TYPE = { 'Content-Type': 'text/html; charset=UTF-8' };
const LOGIN_PAGE = '<!DOCTYPE html><html><title>Sign in</title><body>Sign in first</body></html>';

/** Worded as expo/fetch words them on Android. */
const CONNECTION_FAILURES = {
  reset: 'java.net.SocketException: Connection reset',
  unknownHost: 'java.net.UnknownHostException: Unable to resolve host',
  tls: 'javax.net.ssl.SSLHandshakeException: java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
};

export function connectionFailure(kind: keyof typeof CONNECTION_FAILURES): Error {
  return new TypeError(`fetch failed: ${CONNECTION_FAILURES[kind]}`);
}

export function never(): Promise<never> {
  return new Promise(() => {});
}

export function cannedResponse({ status, body, headers }: CannedReply): Response {
  return new Response(body || null, { status, headers: headers ?? JSON_TYPE });
}

function rateLimited(): Response {
  return cannedResponse({
    status: 429,
    body: JSON.stringify({
      message: 'Rate limit for the current endpoint has been exceeded.',
      code: 429,
      type: 'general_rate_limit_exceeded',
    }),
    headers: {
      ...JSON_TYPE,
      'X-RateLimit-Limit': '500',
      'X-RateLimit-Remaining': '0',
      'X-RateLimit-Reset': String(Math.floor(Date.now() / SECOND) + RATE_LIMIT_SEC),
    },
  });
}

/** What the caller gets when `fault` sits between it and the server's `answer`. */
export async function throughFault(
  fault: Fault,
  answer: () => Response | Promise<Response>,
): Promise<Response> {
  if (!fault) return answer();
  switch (fault) {
    case 'hang':
      return never();
    case 'reset':
    case 'tls':
      throw connectionFailure(fault);
    case 'lostReply':
      await answer();
      throw connectionFailure('reset');
    case 'truncate': {
      const whole = await answer();
      const body = await whole.text();
      return cannedResponse({ status: whole.status, body: body.slice(0, body.length / 2) });
    }
    case 'redirect':
      return cannedResponse({ status: 302, body: '', headers: { Location: 'https://sso.test/' } });
    case 'rateLimit':
      return rateLimited();
    case 'html':
      return cannedResponse({ status: 200, body: LOGIN_PAGE, headers: HTML_TYPE });
    case 'wrongShape':
      return cannedResponse({ status: 200, body: '{"status":"OK","size":"many","total":null}' });
    default:
      return cannedResponse(fault);
  }
}

/** Rejects as fetch does when the signal fires. Hono's own `fetch` ignores it. */
export function abortable<Result>(
  signal: AbortSignal | null | undefined,
  work: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const abort = (): void =>
      reject(Object.assign(new Error('The operation was aborted.'), { name: 'AbortError' }));
    if (signal?.aborted) return abort();
    signal?.addEventListener('abort', abort);
    work()
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', abort));
  });
}

/** With no delay it starts no timer, so that it also settles under fake timers. */
export async function pause(delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}
