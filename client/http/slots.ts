import { ServerError } from '@midwatch/core';
import type { Lane } from '../ServerClient';

/** As many connections as iOS opens to one host. More would only wait, with their clocks running. */
const SLOTS = 4;

export interface Slots {
  /** Resolves once the caller holds a slot, which it must then release. */
  take(lane: Lane, signal?: AbortSignal): Promise<void>;
  release(): void;
}

interface Waiter {
  signal?: AbortSignal;
  admit: () => void;
  refuse: (error: ServerError) => void;
}

export function createSlots(): Slots {
  const lanes: Record<Lane, Set<Waiter>> = {
    services: new Set(),
    queues: new Set(),
    rest: new Set(),
  };
  let free = SLOTS;

  function dropAborted(): void {
    for (const lane of Object.values(lanes)) {
      for (const waiter of lane) {
        if (!waiter.signal?.aborted) continue;
        lane.delete(waiter);
        waiter.refuse(new ServerError({ kind: 'cancelled' }));
      }
    }
  }

  return {
    take(lane, signal) {
      if (free > 0) {
        free -= 1;
        return Promise.resolve();
      }
      signal?.addEventListener('abort', dropAborted);
      return new Promise((admit, refuse) => lanes[lane].add({ signal, admit, refuse }));
    },

    release() {
      const lane = Object.values(lanes).find((waiters) => waiters.size > 0) ?? new Set<Waiter>();
      const [next] = lane;
      if (next) {
        lane.delete(next);
        next.admit();
      } else free += 1;
    },
  };
}
