import type { Schema } from '@midwatch/core';
import { z } from 'zod/v3';
import type { Runtime } from '../runtime';
import { reportStorageTrouble } from './trouble';

const FORMAT_VERSION = 1;
const SET_ASIDE_SUFFIX = '.unreadable';

const envelopeSchema = z.object({ version: z.number().int().positive(), state: z.unknown() });

/** Null if there is no such record or, with a notice, if it cannot be read. */
export function readRecord<Value>(
  runtime: Runtime,
  name: string,
  schema: Schema<Value>,
): Value | null {
  const { storage } = runtime.services;
  const text = storage.getString(name);
  if (text === undefined) return null;
  try {
    const { version, state } = envelopeSchema.parse(JSON.parse(text));
    // One from a later release stays where that release will look for it.
    if (version <= FORMAT_VERSION) return schema.parse(state);
  } catch {
    tryWriting(runtime, () => {
      storage.set(name + SET_ASIDE_SUFFIX, text);
      storage.remove(name);
    });
  }
  reportStorageTrouble(runtime, 'unreadable');
  return null;
}

/** True also for a record that has been set aside. */
export function wasEverWritten({ services: { storage } }: Runtime, name: string): boolean {
  return (storage.getString(name) ?? storage.getString(name + SET_ASIDE_SUFFIX)) !== undefined;
}

/** Throws if the device refuses the write. */
export function writeRecord(runtime: Runtime, name: string, state: unknown): void {
  runtime.services.storage.set(name, JSON.stringify({ version: FORMAT_VERSION, state }));
}

/** For writes that no screen waits on: a failure becomes a notice on Home, and gives false. */
export function writeRecordOrNotify(runtime: Runtime, name: string, state: unknown): boolean {
  return tryWriting(runtime, () => writeRecord(runtime, name, state));
}

/** The same, for a record whose outdated copy would mislead the next launch. */
export function writeRecordOrDrop(runtime: Runtime, name: string, state: unknown): void {
  if (!writeRecordOrNotify(runtime, name, state)) removeRecord(runtime, name);
}

export function removeRecordsUnder(runtime: Runtime, prefix: string): void {
  for (const name of runtime.services.storage.getAllKeys()) {
    if (name.startsWith(prefix)) removeRecord(runtime, name);
  }
}

function removeRecord(runtime: Runtime, name: string): void {
  tryWriting(runtime, () => runtime.services.storage.remove(name));
}

function tryWriting(runtime: Runtime, write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    reportStorageTrouble(runtime, 'writeFailed');
    return false;
  }
}
