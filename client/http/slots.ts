import { failureOf, ServerError } from '@midwatch/core';
import type { CallOptions, Lane } from '../ServerClient';

/** Requests that left together time out together. Their caller gets this long to drop the rest. */
const REST_AFTER_TIMEOUT_MS = 200;

/** Calls `send` once a slot is free, or at once if the call has no lane. */
export type InSlot = <Reply>(options: CallOptions, send: () => Promise<Reply>) => Promise<Reply>;

interface Waiter {
  signal?: AbortSignal;
  admit: () => void;
  refuse: (error: ServerError) => void;
}

export function createSlots(count: number): InSlot {
  const lanes: Record<Lane, Waiter[]> = { services: [], queues: [], rest: [] };
  let free = count;

  function dropAborted(): void {
    for (const lane of Object.values(lanes)) {
      for (const waiter of lane.splice(0)) {
        if (waiter.signal?.aborted) waiter.refuse(new ServerError({ kind: 'cancelled' }));
        else lane.push(waiter);
      }
    }
  }

  function release(): void {
    const next = lanes.services.shift() ?? lanes.queues.shift() ?? lanes.rest.shift();
    if (next) next.admit();
    else free += 1;
  }

  function releaseAfterFailure(error: unknown): void {
    if (failureOf(error).kind === 'timeout') setTimeout(release, REST_AFTER_TIMEOUT_MS);
    else release();
  }

  function holdFor<Reply>(reply: Promise<Reply>): Promise<Reply> {
    reply.then(release, releaseAfterFailure);
    return reply;
  }

  return ({ lane, signal }, send) => {
    if (!lane) return send();
    if (free > 0) {
      free -= 1;
      return holdFor(send());
    }
    signal?.addEventListener('abort', dropAborted);
    const turn = new Promise<void>((admit, refuse) => lanes[lane].push({ signal, admit, refuse }));
    return turn.then(() => holdFor(send()));
  };
}
