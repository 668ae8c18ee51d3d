import { DAY, HOUR } from '../model';
import { isStuck, type Run } from './run';
import { hasMoreRuns, type RunList } from './runList';

export const RUN_WINDOWS = { hour: HOUR, day: DAY };
export type RunWindow = keyof typeof RUN_WINDOWS;

/** What can be said of a cause only once every run of the window has been read. */
interface CauseHistory {
  firstAt: number;
  /** Runs in each equal part of the window, oldest first. */
  histogram: number[];
  /** Its first run of the 24 hours is in the last one. */
  isNew: boolean;
}

export interface CauseGroup {
  /** The runs among which it was found. */
  list: RunList;
  latest: Run;
  count: number;
  /** Null where the runs' durations are not alike. */
  typicalDurationSec: number | null;
  /** Null where the group covers only the newest runs. */
  history: CauseHistory | null;
}

const HISTOGRAM_BARS = 12;
const ALIKE_WITHIN = 0.25;

/** The list's failed and stuck runs in the window that ends at `now`, newest first. */
export function troubledRuns({ fn, runs }: RunList, window: RunWindow, now: number): Run[] {
  const start = now - RUN_WINDOWS[window];
  return runs.filter(
    (run) => run.createdAt >= start && (run.status === 'failed' || isStuck(run, fn, now)),
  );
}

export function coversWindow(list: RunList, window: RunWindow, now: number): boolean {
  const readBackTo = list.runs.at(-1)?.createdAt ?? Infinity;
  return !hasMoreRuns(list) || readBackTo < now - RUN_WINDOWS[window];
}

export function groupByCause(list: RunList, window: RunWindow, now: number): CauseGroup[] {
  const byCause = new Map<string, [Run, ...Run[]]>();
  for (const run of troubledRuns(list, window, now)) {
    const runs = byCause.get(run.cause);
    if (runs) runs.push(run);
    else byCause.set(run.cause, [run]);
  }
  const older = new Set(
    list.runs.filter((run) => run.createdAt < now - HOUR).map((run) => run.cause),
  );
  const isNew = ({ cause }: Run): boolean => coversWindow(list, 'day', now) && !older.has(cause);
  return [...byCause.values()].map((runs) => ({
    list,
    latest: runs[0],
    count: runs.length,
    typicalDurationSec: typicalDuration(runs),
    history: coversWindow(list, window, now)
      ? { ...spreadOf(runs, window, now), isNew: isNew(runs[0]) }
      : null,
  }));
}

function spreadOf(
  runs: readonly Run[],
  window: RunWindow,
  now: number,
): Omit<CauseHistory, 'isNew'> {
  const firstAt = runs.reduce((first, run) => Math.min(first, run.createdAt), Infinity);
  const barSpan = RUN_WINDOWS[window] / HISTOGRAM_BARS;
  const histogram = new Array<number>(HISTOGRAM_BARS).fill(0);
  for (const { createdAt } of runs) {
    // A server whose clock is ahead dates runs in the future.
    const bar = Math.min(
      HISTOGRAM_BARS - 1,
      Math.floor(HISTOGRAM_BARS - (now - createdAt) / barSpan),
    );
    histogram[bar] = (histogram[bar] ?? 0) + 1;
  }
  return { firstAt, histogram };
}

function typicalDuration(runs: readonly Run[]): number | null {
  const mean = runs.reduce((sum, run) => sum + run.durationSec, 0) / runs.length;
  return runs.every((run) => Math.abs(run.durationSec - mean) <= mean * ALIKE_WITHIN) ? mean : null;
}
