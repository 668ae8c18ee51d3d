import { createStore, useStore } from 'zustand';
import { perRuntime, type Runtime, useRuntime } from '../runtime';

type StorageTrouble = 'unreadable' | 'writeFailed';

export const storageTroublesOf = perRuntime(() => createStore<StorageTrouble[]>(() => []));

export function reportStorageTrouble(runtime: Runtime, trouble: StorageTrouble): void {
  // Records are first read while a screen is being drawn, when no other may be updated.
  void Promise.resolve().then(() =>
    storageTroublesOf(runtime).setState(
      (known) => (known.includes(trouble) ? known : [...known, trouble]),
      true,
    ),
  );
}

export function dismissStorageTrouble(runtime: Runtime, trouble: StorageTrouble): void {
  storageTroublesOf(runtime).setState((known) => known.filter((other) => other !== trouble), true);
}

export function useStorageTroubles(): StorageTrouble[] {
  return useStore(storageTroublesOf(useRuntime()));
}
