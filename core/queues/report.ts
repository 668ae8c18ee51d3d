import { type Failure, MINUTE, SECOND } from '../model';
import { BACKLOG_LIMIT, type QueueDepth, type QueueName } from './catalog';
import { type FailedJobCounts, type FailedJobs, readFailedJobs } from './failedJobs';
import { QUEUE_GAP_MS, type QueueSample, type QueueSamples, stretchStart } from './history';
import { type QueueReading, readQueue, stalledFor } from './reading';

/** All that the device remembers of one queue. */
export interface QueueHistory {
  samples: QueueSamples;
  failedCounts: FailedJobCounts;
}

export type QueueHistories = Partial<Record<QueueName, QueueHistory>>;

export const NO_QUEUE_HISTORY: QueueHistory = { samples: [], failedCounts: [] };

/** All that the screens say of one queue. Null always means unknown, never zero. */
export interface QueueReport {
  name: QueueName;
  size: number | null;
  /** Why the size is unknown, unless the server simply does not report it. */
  failure: Failure | null;
  reading: QueueReading | null;
  stalledMs: number | null;
  failedJobs: FailedJobs | null;
  /** The last sample before the latest gap, for as long as little has been seen since. */
  lastVisit: QueueSample | null;
  /** The latest unbroken checks, for a sparkline. */
  recent: QueueSamples;
}

const LAST_VISIT_MATTERS_MS = 5 * MINUTE;
const SPARKLINE_MS = 15 * MINUTE;
const EARLY_SAMPLING_MS = 14 * SECOND;

export function reportQueue(
  depth: QueueDepth,
  { samples, failedCounts }: QueueHistory,
  now: number,
): QueueReport {
  const size = depth.state === 'read' ? depth.size : null;
  const latest = samples.at(-1);
  const isCurrent = size !== null && latest && Math.abs(now - latest.at) <= QUEUE_GAP_MS;
  const start = isCurrent ? stretchStart(samples) : samples.length;
  const stretch = samples.slice(start);
  const watchedMs = now - (stretch[0]?.at ?? now);

  return {
    name: depth.name,
    size,
    failure: depth.state === 'failed' ? depth.failure : null,
    reading: size === null ? null : readingAt(size, stretch),
    stalledMs: size ? stalledFor(stretch) : null,
    failedJobs: readFailedJobs(failedCounts, now),
    lastVisit: watchedMs < LAST_VISIT_MATTERS_MS ? (samples[start - 1] ?? null) : null,
    recent: stretch.filter(({ at }) => now - at <= SPARKLINE_MS),
  };
}

/** While a check is under way, the size on show and the latest sample may differ. */
function readingAt(size: number, stretch: QueueSamples): QueueReading {
  if (size === 0) return { kind: 'empty' };
  return stretch.at(-1)?.size ? readQueue(stretch) : { kind: 'tooFewSamples' };
}

/** A queue holds jobs, and what it is doing is not yet plain. */
export function wantsEarlySample(samples: QueueSamples, now: number): boolean {
  const [first, latest] = [samples[stretchStart(samples)], samples.at(-1)];
  if (!first || !latest || latest.size === 0 || now - latest.at > QUEUE_GAP_MS) return false;
  return latest.at - first.at < EARLY_SAMPLING_MS || readQueue(samples).kind === 'tooFewSamples';
}

export function isBacklog({ size }: QueueReport): boolean {
  return size !== null && size >= BACKLOG_LIMIT;
}

export function newFailures({ failedJobs }: QueueReport): number {
  return failedJobs?.rise ?? 0;
}

/** Trouble that the server's status does not show. */
export function raisesQueueNote(report: QueueReport): boolean {
  return report.stalledMs !== null || newFailures(report) > 0;
}

/** Jobs are piling up or standing still. */
export function isHeldUp(report: QueueReport): boolean {
  return isBacklog(report) || report.stalledMs !== null || report.reading?.kind === 'growing';
}

export function needsAttention(report: QueueReport): boolean {
  return isHeldUp(report) || newFailures(report) > 0;
}

const WORST_FIRST: ((report: QueueReport) => boolean)[] = [
  (report) => isBacklog(report) && report.reading?.kind !== 'draining',
  isBacklog,
  (report) => report.stalledMs !== null,
  isHeldUp,
  needsAttention,
  (report) => report.failure !== null,
  () => true,
];

export function worstQueueFirst(a: QueueReport, b: QueueReport): number {
  const rank = (report: QueueReport): number => WORST_FIRST.findIndex((fits) => fits(report));
  return (
    rank(a) - rank(b) ||
    (b.size ?? -1) - (a.size ?? -1) ||
    newFailures(b) - newFailures(a) ||
    (b.failedJobs?.count ?? -1) - (a.failedJobs?.count ?? -1)
  );
}
