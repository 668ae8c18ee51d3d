import {
  addFailedJobCount,
  addQueueSample,
  NO_QUEUE_HISTORY,
  packedQueueHistorySchema,
  packQueueHistory,
  QUEUE_NAMES,
  type QueueDepth,
  type QueueHistories,
  type QueueHistory,
  type QueueName,
  type QueueSample,
  SECOND,
  type Server,
} from '@midwatch/core';
import type { QueryKey } from '@tanstack/react-query';
import { cachedState, keep } from '../health/cache';
import { perRuntime, type Runtime } from '../runtime';
import { findServer, installationKey, installationRecord } from '../servers';
import { readRecord, writeRecordOrNotify } from '../storage';

const CLOCK_TOLERANCE_MS = SECOND;

/** By record: how far the phone's clock stood from the monotonic one at the latest sample. */
const clockOffsetsOf = perRuntime(() => new Map<string, number>());

function recordOf(server: Server, name: QueueName): string {
  return installationRecord(server, `queue/${name}`);
}

/** Never fetched: `queueHistoriesOf` seeds it from storage, and each sample adds to it. */
export function historiesKey(server: Server): QueryKey {
  return installationKey(server, 'queueHistories');
}

export function cachedHistories(runtime: Runtime, server: Server): QueueHistories | undefined {
  return cachedState<QueueHistories>(runtime, historiesKey(server))?.data;
}

/** Reads storage on first use, so nothing may call it while a screen is being drawn. */
export function queueHistoriesOf(runtime: Runtime, server: Server): QueueHistories {
  const cached = cachedHistories(runtime, server);
  if (cached || !findServer(runtime, server.id)) return cached ?? {};

  const stored: QueueHistories = {};
  for (const name of QUEUE_NAMES) {
    const history = readRecord(runtime, recordOf(server, name), packedQueueHistorySchema);
    if (history) stored[name] = history;
  }
  keep(runtime, historiesKey(server), stored);
  return stored;
}

/** Changes the history of each named queue, in the cache and on the device. */
export function updateQueueHistories<Update extends { name: QueueName }>(
  runtime: Runtime,
  server: Server,
  updates: readonly Update[],
  apply: (history: QueueHistory, update: Update) => QueueHistory,
): void {
  if (updates.length === 0 || !findServer(runtime, server.id)) return;
  const histories = { ...queueHistoriesOf(runtime, server) };
  for (const update of updates) {
    const history = apply(histories[update.name] ?? NO_QUEUE_HISTORY, update);
    histories[update.name] = history;
    writeRecordOrNotify(runtime, recordOf(server, update.name), packQueueHistory(history));
  }
  keep(runtime, historiesKey(server), histories);
}

/** A sample of this moment. It follows a gap if the phone's clock was changed since the last. */
function sampleNow(runtime: Runtime, record: string, size: number): QueueSample {
  const at = Date.now();
  const offsets = clockOffsetsOf(runtime);
  const offset = at - performance.now();
  const afterGap = Math.abs(offset - (offsets.get(record) ?? offset)) > CLOCK_TOLERANCE_MS;
  offsets.set(record, offset);
  return { at, size, afterGap };
}

/** Call it once for each depth, as soon as it has come from the server. */
export function recordQueueDepths(
  runtime: Runtime,
  server: Server,
  depths: readonly QueueDepth[],
): void {
  const read = depths.filter((depth) => depth.state === 'read');
  updateQueueHistories(runtime, server, read, (history, { name, size }) => ({
    ...history,
    samples: addQueueSample(history.samples, sampleNow(runtime, recordOf(server, name), size)),
  }));
}

export function recordFailedJobs(
  runtime: Runtime,
  server: Server,
  counts: Partial<Record<QueueName, number>>,
): void {
  const read = QUEUE_NAMES.flatMap((name) => {
    const size = counts[name];
    return size === undefined ? [] : [{ name, size }];
  });
  updateQueueHistories(runtime, server, read, (history, { size }) => ({
    ...history,
    failedCounts: addFailedJobCount(history.failedCounts, { at: Date.now(), size }),
  }));
}
