import * as z from 'zod';
import type { Runtime } from '../runtime';
import { reportStorageTrouble } from './trouble';

export const FORMAT_VERSION = 1;
export const SET_ASIDE_SUFFIX = '.unreadable';

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), state: z.unknown() });

/** Null if there is no such record. An unreadable one is set aside, with a notice. */
export function readRecord<Value>(
  runtime: Runtime,
  name: string,
  schema: z.ZodType<Value>,
): Value | null {
  const text = runtime.services.storage.getString(name);
  if (text === undefined) return null;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).state);
  } catch {
    setAside(runtime, name, text);
    return null;
  }
}

function setAside(runtime: Runtime, name: string, text: string): void {
  reportStorageTrouble(runtime, 'unreadable');
  withNoticeOnFailure(runtime, () => {
    runtime.services.storage.set(name + SET_ASIDE_SUFFIX, text);
    runtime.services.storage.remove(name);
  });
}

/** Throws if the device refuses the write. */
export function writeRecord(runtime: Runtime, name: string, state: unknown): void {
  runtime.services.storage.set(name, JSON.stringify({ version: FORMAT_VERSION, state }));
}

/** For writes that no screen waits on: a failure becomes a notice on Home, and the app goes on. */
export function writeRecordOrNotify(runtime: Runtime, name: string, state: unknown): void {
  withNoticeOnFailure(runtime, () => writeRecord(runtime, name, state));
}

export function removeRecordsUnder(runtime: Runtime, prefix: string): void {
  const { storage } = runtime.services;
  for (const name of storage.getAllKeys()) {
    if (name.startsWith(prefix)) withNoticeOnFailure(runtime, () => storage.remove(name));
  }
}

function withNoticeOnFailure(runtime: Runtime, write: () => void): void {
  try {
    write();
  } catch {
    reportStorageTrouble(runtime, 'writeFailed');
  }
}
