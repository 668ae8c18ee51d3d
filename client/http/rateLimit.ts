import { HOUR, MINUTE, pauseLeftMs, SECOND, type Snapshot } from '@midwatch/core';
import { parseHttpDate } from './httpDate';
import type { HttpReply } from './transport';

const WAIT_IF_NOT_TOLD = MINUTE;
const LONGEST_WAIT = HOUR;

/** How long a 429 asks us to wait. A stated time is read against the server's own clock. */
export function requestedWaitMs({ headers }: HttpReply): number {
  const { date, 'retry-after': retryAfter, 'x-ratelimit-reset': resetAt } = headers;
  const serverNow = parseHttpDate(date) || Date.now();
  const told = [
    Number(retryAfter) * SECOND,
    parseHttpDate(retryAfter) - serverNow,
    Number(resetAt) * SECOND - serverNow,
  ].find((wait) => wait >= 0);
  return Math.min(told ?? WAIT_IF_NOT_TOLD, LONGEST_WAIT);
}

export interface Pause {
  start(waitMs: number): void;
  remainingMs(): number;
}

export function createPause(): Pause {
  let pause: Snapshot['pause'] = null;
  return {
    start: (waitMs) => void (pause = { at: Date.now(), waitMs }),
    remainingMs: () => pauseLeftMs({ pause }, Date.now()),
  };
}
