import { ServerError } from '@midwatch/core';
import type { Lane } from '../ServerClient';

/** As many connections as iOS opens to one host. More would only wait, with their clocks running. */
const SLOTS = 4;

export interface Slots {
  /** Resolves once the caller holds a slot, which it must then release. */
  take(lane: Lane, signal?: AbortSignal): Promise<void>;
  release(): void;
}

export function createSlots(): Slots {
  const waiting: Record<Lane, Set<() => void>> = {
    services: new Set(),
    queues: new Set(),
    rest: new Set(),
  };
  let free = SLOTS;

  return {
    take(lane, signal) {
      if (free > 0) {
        free -= 1;
        return Promise.resolve();
      }
      return new Promise((resolve, reject) => {
        const admit = (): void => {
          waiting[lane].delete(admit);
          signal?.removeEventListener('abort', drop);
          resolve();
        };
        const drop = (): void => {
          waiting[lane].delete(admit);
          reject(new ServerError({ kind: 'cancelled' }));
        };
        waiting[lane].add(admit);
        signal?.addEventListener('abort', drop);
      });
    },

    release() {
      const [admitNext] = Object.values(waiting).find((lane) => lane.size > 0) ?? [];
      if (admitNext) admitNext();
      else free += 1;
    },
  };
}
