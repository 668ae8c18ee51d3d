import {
  AD_SILENCE_LIMIT,
  type AdEvent,
  type AdSlotState,
  INITIAL_AD_SLOT,
  isAdSlotEmpty,
  nextAdSlot,
} from '@midwatch/core';
import { createStore, useStore } from 'zustand';
import { perRuntime, type Runtime, useRuntime } from '../runtime';

export const adSlotOf = perRuntime((runtime) => {
  const store = createStore<AdSlotState>(() => INITIAL_AD_SLOT);
  let silence: ReturnType<typeof setTimeout> | undefined;
  store.subscribe((slot, before) => {
    if (!isAdSlotEmpty(slot)) clearTimeout(silence);
    else if (!isAdSlotEmpty(before)) {
      silence = setTimeout(() => sendAdEvent(runtime, { type: 'timedOut' }), AD_SILENCE_LIMIT);
    }
  });
  return store;
});

export function sendAdEvent(runtime: Runtime, event: AdEvent): void {
  adSlotOf(runtime).setState((slot) => nextAdSlot(slot, event, Date.now()), true);
}

export function useAdSlot<Selected>(select: (slot: AdSlotState) => Selected): Selected {
  return useStore(adSlotOf(useRuntime()), select);
}
