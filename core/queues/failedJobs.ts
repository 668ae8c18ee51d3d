import { HOUR, MINUTE } from '../model';

interface FailedJobCount {
  at: number;
  size: number;
}

/** Oldest first, and never falling. */
export type FailedJobCounts = readonly FailedJobCount[];

export interface FailedJobs {
  count: number;
  /** How many of them are new. */
  rise: number;
  /** When the count that they are new against was read. */
  since: number;
  checkedAt: number;
}

const CROWDED_MS = 5 * MINUTE;

/** The last count of over an hour ago, which after a long gap is that of the last visit. */
function baselineIndex(counts: FailedJobCounts, now: number): number {
  return Math.max(
    0,
    counts.findLastIndex(({ at }) => at <= now - HOUR),
  );
}

export function addFailedJobCount(counts: FailedJobCounts, count: FailedJobCount): FailedJobCounts {
  // A count falls when its jobs are retried or cleared, and those are no longer news.
  if (count.size < (counts.at(-1)?.size ?? 0)) return [count];

  const kept = counts
    .slice(baselineIndex(counts, count.at))
    .map(({ at, size }) => ({ at: Math.min(at, count.at), size }));
  const beforeLast = kept.at(-2);
  if (beforeLast && count.at - beforeLast.at < CROWDED_MS) kept.pop();
  return [...kept, count];
}

/** Null if the count was never read. */
export function readFailedJobs(counts: FailedJobCounts, now: number): FailedJobs | null {
  const [baseline, latest] = [counts[baselineIndex(counts, now)], counts.at(-1)];
  if (!baseline || !latest) return null;
  return {
    count: latest.size,
    rise: latest.size - baseline.size,
    since: baseline.at,
    checkedAt: latest.at,
  };
}
