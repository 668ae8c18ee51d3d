import {
  addFailedJobCount,
  addQueueSample,
  type FailedJobCounts,
  MINUTE,
  QUEUE_NAMES,
  type QueueHistory,
  type QueueName,
  type QueueSamples,
  type Server,
} from '@midwatch/core';
import { type Runtime, updateQueueHistories } from '@midwatch/state';

/** A queue's counts at any time of the last 24 hours. */
interface QueuePast {
  sizeAt(at: number): number;
  failedAt?(at: number): number;
}

/** When the app was open: from and until so many minutes ago. */
const EARLIER_VISITS = [
  [1380, 1290],
  [1010, 880],
  [560, 500],
  [215, 180],
] as const;
const LATEST_GAP_MINUTES = 14;

function checkTimes(now: number, watchedMinutes: number): number[] {
  const left = watchedMinutes + LATEST_GAP_MINUTES;
  return [...EARLIER_VISITS, [left + 30, left] as const, [watchedMinutes, 1] as const].flatMap(
    ([from, until]) =>
      Array.from({ length: from - until + 1 }, (_, minute) => now - (from - minute) * MINUTE),
  );
}

function historyAt(times: number[], { sizeAt, failedAt }: QueuePast): QueueHistory {
  let samples: QueueSamples = [];
  let failedCounts: FailedJobCounts = [];
  for (const at of times) {
    samples = addQueueSample(samples, { at, size: sizeAt(at), afterGap: false });
    if (failedAt) failedCounts = addFailedJobCount(failedCounts, { at, size: failedAt(at) });
  }
  return { samples, failedCounts };
}

/** Gives a demo server the history of a day's visits, the last of which leads up to now. */
export function seedQueueHistory(
  runtime: Runtime,
  server: Server,
  pasts: Partial<Record<QueueName, QueuePast>>,
  watchedMinutes = 26,
): void {
  const times = checkTimes(Date.now(), watchedMinutes);
  const queues = QUEUE_NAMES.flatMap((name) => (pasts[name] ? [{ name, ...pasts[name] }] : []));
  updateQueueHistories(runtime, server, queues, (_, past) => historyAt(times, past));
}
