import {
  type Failure,
  type FailureKind,
  HOUR,
  MINUTE,
  type ServerFunction,
  type ServerKind,
  TOTAL_CAP,
} from '../model';

/** One function's runs of the last 24 hours. Each figure stops at TOTAL_CAP. */
export interface RunTally {
  failed: number;
  failedLastHour: number;
  /** Waiting or processing, the stuck ones included. */
  unfinished: number;
  stuck: number;
  oldestUnfinishedAt: number | null;
}

export type FunctionCount =
  | { fn: ServerFunction; tally: RunTally; failure?: undefined }
  | { fn: ServerFunction; tally?: undefined; failure: Failure };

export interface RunCounts {
  takenAt: number;
  functions: FunctionCount[];
  /** Why the functions could not be listed. */
  failure: Failure | null;
  /** How many requests the count took. */
  requests: number;
}

export interface Amount {
  count: number;
  /** The true figure may be higher: a server stopped counting, or a part could not be read. */
  atLeast: boolean;
}

type TallyFigure = Exclude<keyof RunTally, 'oldestUnfinishedAt'>;

/** Adds up servers' totals, of which an unknown one is undefined. */
export function sumTotals(totals: readonly (number | undefined)[]): Amount {
  return {
    count: totals.reduce((sum: number, total) => sum + (total ?? 0), 0),
    atLeast: totals.some((total) => total === undefined || total >= TOTAL_CAP),
  };
}

export function totalRuns(functions: readonly FunctionCount[], figure: TallyFigure): Amount {
  return sumTotals(functions.map(({ tally }) => tally?.[figure]));
}

/** When the longest wait began, among the functions that have such runs. */
export function oldestRunAt(
  functions: readonly FunctionCount[],
  figure: 'unfinished' | 'stuck',
): number | null {
  const times = functions.flatMap(({ tally }) =>
    tally?.[figure] ? (tally.oldestUnfinishedAt ?? []) : [],
  );
  return times.length > 0 ? Math.min(...times) : null;
}

export type RunNote =
  { kind: 'stuck'; runs: Amount; oldestAt: number } | { kind: 'failedLastHour'; runs: Amount };

export function runNotes({ functions, takenAt }: RunCounts, now: number): RunNote[] {
  // A count this old says nothing of the last hour.
  if (now - takenAt >= HOUR) return [];
  const notes: RunNote[] = [];
  const oldestAt = oldestRunAt(functions, 'stuck');
  if (oldestAt !== null)
    notes.push({ kind: 'stuck', runs: totalRuns(functions, 'stuck'), oldestAt });
  const recent = totalRuns(functions, 'failedLastHour');
  if (recent.count > 0) notes.push({ kind: 'failedLastHour', runs: recent });
  return notes;
}

/** A function that could not be read ranks below any trouble, and above none. */
const trouble = ({ tally }: FunctionCount): number => (tally ? tally.failed + tally.stuck : 0.5);

export function worstFunctionsFirst(functions: readonly FunctionCount[]): FunctionCount[] {
  return [...functions].sort(
    (a, b) => trouble(b) - trouble(a) || a.fn.name.localeCompare(b.fn.name),
  );
}

/** The functions with failed or stuck runs, worst first. */
export function troubledFunctions(functions: readonly FunctionCount[]): FunctionCount[] {
  return worstFunctionsFirst(functions.filter((count) => trouble(count) >= 1));
}

/** Whether two counts found as many failed and stuck runs in each function. */
export function sameTrouble(a: RunCounts, b: RunCounts): boolean {
  const figures = ({ functions }: RunCounts): string =>
    troubledFunctions(functions)
      .map(({ fn, tally }) => [fn.id, tally?.failed, tally?.failedLastHour, tally?.stuck])
      .join();
  return figures(a) === figures(b);
}

const OF_ONE_FUNCTION: readonly FailureKind[] = [
  'notFound',
  'unsafeId',
  'refused',
  'serverError',
  'unreadable',
  'tooLarge',
];

/** After so many it is the server that fails, and not a function. */
const MOST_ERRORS_IN_A_ROW = 3;

/**
 * Gives a judge that is told each function's failure, or null, and says whether to ask about the
 * next. After most failures that would fail too, or burden the server.
 */
export function createPatience(): (failure: Failure | null) => boolean {
  let errorsInARow = 0;
  return (failure) => {
    errorsInARow = failure?.kind === 'serverError' ? errorsInARow + 1 : 0;
    return (
      !failure || (OF_ONE_FUNCTION.includes(failure.kind) && errorsInARow < MOST_ERRORS_IN_A_ROW)
    );
  };
}

export function countFailures({ functions, failure }: RunCounts): Failure[] {
  return failure ? [failure] : functions.flatMap((count) => count.failure ?? []);
}

export function whyNothingCounted(counts: RunCounts): Failure | undefined {
  return counts.functions.some(({ tally }) => tally) ? undefined : countFailures(counts)[0];
}

const COUNT_INTERVAL = 5 * MINUTE;
/** Cloud allows some projects 500 requests an hour, and health checks need half of them. */
const CLOUD_REQUESTS_AN_HOUR = 180;

/** A server that recovers from one of these should not read as uncounted for long. */
const PASSING: readonly FailureKind[] = ['timeout', 'unreachable', 'serverError'];

/** How long a count stands before the next is due. */
export function countLifetime(counts: RunCounts, kind: ServerKind): number {
  if (counts.failure && PASSING.includes(counts.failure.kind)) return MINUTE;
  const ration = kind === 'cloud' ? (counts.requests / CLOUD_REQUESTS_AN_HOUR) * HOUR : 0;
  return Math.max(COUNT_INTERVAL, ration);
}
