import { onlineManager } from '@tanstack/react-query';
import { createStore, useStore } from 'zustand';
import { perRuntime, type Runtime } from './runtime';
import { useRuntime } from './RuntimeProvider';

interface Presence {
  foreground: boolean;
  online: boolean;
  locked: boolean;
}

export const presenceOf = perRuntime(() =>
  createStore<Presence>(() => ({ foreground: true, online: true, locked: false })),
);

/** Servers are asked only while somebody can see the answer. */
export function mayAsk({ foreground, online, locked }: Presence): boolean {
  return foreground && online && !locked;
}

export function untilMayAsk(runtime: Runtime): Promise<void> {
  const store = presenceOf(runtime);
  return new Promise((resolve) => {
    if (mayAsk(store.getState())) return resolve();
    const stop = store.subscribe((presence) => {
      if (!mayAsk(presence)) return;
      stop();
      resolve();
    });
  });
}

export function updatePresence(runtime: Runtime, change: Partial<Presence>): void {
  const store = presenceOf(runtime);
  // TanStack Query holds back every fetch while it believes itself offline.
  onlineManager.setOnline(mayAsk({ ...store.getState(), ...change }));
  store.setState(change);
}

export function usePresence<Selected>(select: (presence: Presence) => Selected): Selected {
  return useStore(presenceOf(useRuntime()), select);
}
