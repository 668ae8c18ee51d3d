import { IDLE_TIMEOUTS_MIN } from '@midwatch/core';
import * as z from 'zod';
import { createStore, useStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { perRuntime, useRuntime } from '../runtime';
import { FORMAT_VERSION, readRecord, SET_ASIDE_SUFFIX, writeRecordOrNotify } from '../storage';

const RECORD = 'settings';

const settingsSchema = z.object({
  autoLock: z.boolean(),
  idleTimeoutMin: z.literal(IDLE_TIMEOUTS_MIN),
  /** The store's last answer, which stands while the store cannot be reached. */
  isPro: z.boolean(),
  activeServerId: z.string().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settingsOf = perRuntime((runtime) => {
  const { storage } = runtime.services;
  // Defaults apply to saved settings only when those are damaged, which must not lift the lock.
  const everSaved = [RECORD, RECORD + SET_ASIDE_SUFFIX].some(
    (name) => storage.getString(name) !== undefined,
  );
  return createStore<Settings>()(
    persist(
      (): Settings => ({
        autoLock: everSaved,
        idleTimeoutMin: 1,
        isPro: false,
        activeServerId: null,
      }),
      {
        name: RECORD,
        version: FORMAT_VERSION,
        storage: {
          getItem: (name) => {
            const state = readRecord(runtime, name, settingsSchema);
            return state && { state, version: FORMAT_VERSION };
          },
          setItem: (name, { state }) => writeRecordOrNotify(runtime, name, state),
          removeItem: (name) => storage.remove(name),
        },
      },
    ),
  );
});

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(settingsOf(useRuntime()), (settings) => settings[name]);
}
