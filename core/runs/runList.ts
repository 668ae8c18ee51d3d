import type { ExecutionStatus, Failure, Page, ServerFunction } from '../model';
import type { RunTally } from './counts';
import { FAILED_OR_UNFINISHED, isUnfinished, type Run, UNFINISHED } from './run';

/** One function's runs, newest first, as far as they have been read. */
export interface RunList {
  fn: ServerFunction;
  statuses: readonly ExecutionStatus[];
  /** How many unfinished runs the list leaves out. */
  backlog: number;
  runs: Run[];
  /** Undefined until the first page has come. */
  total: number | undefined;
  next: string | null;
  /** What the next page's size is judged by. Null where nothing is known. */
  lastPage: Load | null;
  /** How many of the next runs are read one by one, having been too heavy together. */
  singles: number;
  /** Why the latest page did not come. */
  failure: Failure | null;
}

export interface LoadedRuns {
  /** The end of the 24 hours that the lists cover. */
  takenAt: number;
  lists: RunList[];
  /** Whether more was loaded on request. */
  extended: boolean;
}

/** An amount of downloading. */
export interface Load {
  bytes: number;
  runs: number;
}

/** What a view downloads by itself, and again for each "Load more". Cloud bills by the run. */
export const LOAD_BUDGET: Load = { bytes: 4_000_000, runs: 300 };
/** The most output that one server's lists hold. The rest is fetched when its run is opened. */
export const KEPT_OUTPUT_CHARS = 8_000_000;

const PAGE_GROWTH = 3;
/** Appwrite's own default. Heavy runs can follow light ones, and the server must hold a whole page. */
const LARGEST_PAGE = 25;

/** More unfinished runs than this would bury the failed ones, so they are listed apart. */
const BACKLOG_FROM = 30;

interface ListSource {
  fn: ServerFunction;
  tally?: RunTally;
}

function emptyList(fn: ServerFunction, statuses: RunList['statuses']): RunList {
  return {
    fn,
    statuses,
    backlog: 0,
    runs: [],
    total: undefined,
    next: null,
    lastPage: null,
    singles: 0,
    failure: null,
  };
}

export function failedRunList({ fn, tally }: ListSource): RunList {
  return tally && tally.unfinished > BACKLOG_FROM
    ? { ...emptyList(fn, ['failed']), backlog: tally.unfinished }
    : emptyList(fn, FAILED_OR_UNFINISHED);
}

export function waitingRunList({ fn }: ListSource): RunList {
  return emptyList(fn, UNFINISHED);
}

export function hasMoreRuns({ total, next }: RunList): boolean {
  return total === undefined || next !== null;
}

/** A list carries whole logs, up to 2 MB a run, so pages start at one run and grow by what they weigh. */
export function nextPageSize({ lastPage, singles }: RunList, allowed: Load): number {
  if (!lastPage || singles > 0) return 1;
  const affordable = (allowed.bytes / lastPage.bytes) * lastPage.runs;
  return Math.max(
    1,
    Math.floor(Math.min(affordable, allowed.runs, lastPage.runs * PAGE_GROWTH, LARGEST_PAGE)),
  );
}

const outputChars = ({ output }: Run): number =>
  output ? output.errors.length + output.logs.length : 0;

export function keptOutputChars(lists: readonly RunList[]): number {
  return lists.flatMap((list) => list.runs).reduce((sum, run) => sum + outputChars(run), 0);
}

/** `room` is how many more characters of output may be kept. */
export function withRunPage(
  list: RunList,
  page: Page<Run> & { bytes: number },
  room: number,
): RunList {
  let left = room;
  const added = page.items.map((run) => {
    if (outputChars(run) > left) return { ...run, output: null };
    left -= outputChars(run);
    return run;
  });
  // An unfinished run has no output yet, so it tells nothing of what the failed ones weigh.
  const weighed = added.filter((run) => !isUnfinished(run) || !list.statuses.includes('failed'));
  return {
    ...list,
    runs: list.runs.concat(added),
    total: list.total ?? page.total,
    next: added.length > 0 ? page.next : null,
    lastPage: { bytes: page.bytes, runs: Math.max(weighed.length, 1) },
    singles: Math.max(list.singles - 1, 0),
    failure: null,
  };
}

/** After a page of `asked` runs did not come. If its weight may be why, that is no failure yet. */
export function withoutRunPage(list: RunList, asked: number, failure: Failure): RunList {
  const mayBeTooHeavy = asked > 1 && (failure.kind === 'tooLarge' || failure.kind === 'timeout');
  return {
    ...list,
    singles: Math.max(list.singles, asked),
    failure: mayBeTooHeavy ? null : failure,
  };
}
