import { IDLE_TIMEOUTS_MIN } from '@midwatch/core';
import { z } from 'zod/v3';
import { createStore, useStore } from 'zustand';
import { perRuntime, useRuntime } from '../runtime';
import { readRecord, wasEverWritten, writeRecordOrNotify } from '../storage';

const RECORD = 'settings';

const settingsSchema = z.object({
  autoLock: z.boolean(),
  idleTimeoutMin: z
    .number()
    .refine((minutes) => IDLE_TIMEOUTS_MIN.some((offered) => offered === minutes)),
  /** The store's last answer, which stands while the store cannot be reached. */
  isPro: z.boolean(),
  activeServerId: z.string().nullable(),
});

type Settings = z.infer<typeof settingsSchema>;

export const settingsOf = perRuntime((runtime) => {
  const store = createStore<Settings>(
    () =>
      readRecord(runtime, RECORD, settingsSchema) ?? {
        // Settings that cannot be read must not lift the lock.
        autoLock: wasEverWritten(runtime, RECORD),
        idleTimeoutMin: 1,
        isPro: false,
        activeServerId: null,
      },
  );
  store.subscribe((settings) => writeRecordOrNotify(runtime, RECORD, settings));
  return store;
});

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(settingsOf(useRuntime()), (settings) => settings[name]);
}
