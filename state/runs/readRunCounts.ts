import type { CallOptions, ExecutionFilter, ServerReader } from '@midwatch/client';
import {
  createPatience,
  DAY,
  dueAt,
  type Execution,
  FAILED_OR_UNFINISHED,
  type Failure,
  failureOf,
  type FunctionCount,
  HOUR,
  isStuck,
  type Page,
  type RunCounts,
  type RunTally,
  type Server,
  type ServerFunction,
  stuckBefore,
  TOTAL_CAP,
  UNFINISHED,
} from '@midwatch/core';
import type { Runtime } from '../runtime';
import { clientFor } from '../servers';
import { AT_ONCE, inTurns } from './inTurns';

const FUNCTIONS_A_PAGE = 100;
/** Unfinished runs have no output yet, so a few of them weigh little more than a count. */
const UNFINISHED_SAMPLE = 10;

const QUIET: RunTally = {
  failed: 0,
  failedLastHour: 0,
  unfinished: 0,
  stuck: 0,
  oldestUnfinishedAt: null,
};

/** Makes one request. */
type Ask = <Reply>(
  call: (client: ServerReader, options: CallOptions) => Promise<Reply>,
) => Promise<Reply>;

interface CountOptions extends CallOptions {
  /** Called once the functions are known, before they are counted. */
  onFunctions?: (functions: ServerFunction[]) => void;
}

/** Counts a server's failed and unfinished runs. It downloads no logs, and never rejects. */
export async function readRunCounts(
  runtime: Runtime,
  server: Server,
  { onFunctions, ...options }: CountOptions = {},
): Promise<RunCounts> {
  const takenAt = Date.now();
  let requests = 0;
  const ask: Ask = (call) => {
    requests += 1;
    return call(clientFor(runtime, server), options);
  };
  try {
    const listed = await listAllFunctions(ask);
    onFunctions?.(listed);
    const functions = await countEach(ask, listed, takenAt);
    return { takenAt, functions, failure: null, requests };
  } catch (error) {
    return { takenAt, functions: [], failure: failureOf(error), requests };
  }
}

async function listAllFunctions(ask: Ask): Promise<ServerFunction[]> {
  const functions: ServerFunction[] = [];
  let after: string | null = null;
  do {
    const page: Page<ServerFunction> = await ask((client, options) =>
      client.listFunctions({ ...options, after, limit: FUNCTIONS_A_PAGE }),
    );
    functions.push(...page.items);
    after = page.items.length > 0 ? page.next : null;
  } while (after !== null);
  return functions;
}

async function countEach(
  ask: Ask,
  functions: ServerFunction[],
  now: number,
): Promise<FunctionCount[]> {
  const counts = new Map<ServerFunction, FunctionCount>();
  let stoppedBy: Failure = { kind: 'cancelled' };
  const goesOnAfter = createPatience();
  await inTurns([...functions], AT_ONCE, async (fn) => {
    try {
      counts.set(fn, { fn, tally: await tallyOf(ask, fn, now) });
      return goesOnAfter(null);
    } catch (error) {
      const failure = failureOf(error);
      counts.set(fn, { fn, failure });
      if (goesOnAfter(failure)) return true;
      stoppedBy = failure;
      return false;
    }
  });
  return functions.map((fn) => counts.get(fn) ?? { fn, failure: stoppedBy });
}

type Count = (filter: Omit<ExecutionFilter, 'functionId'>) => Promise<number>;

/** A quiet function costs one request. Each further one is sent only if it can tell something. */
async function tallyOf(ask: Ask, fn: ServerFunction, now: number): Promise<RunTally> {
  const lastDay = { functionId: fn.id, createdAfter: now - DAY };
  const count: Count = (filter) =>
    ask((client, options) => client.countExecutions({ ...lastDay, ...filter }, options));

  const troubled = await count({ statuses: FAILED_OR_UNFINISHED });
  if (troubled === 0) return QUIET;

  const oldest = await ask((client, options) =>
    client.listExecutions(
      { ...lastDay, statuses: UNFINISHED },
      { ...options, oldestFirst: true, limit: UNFINISHED_SAMPLE },
    ),
  );
  const stuck = await countStuck(count, oldest, fn, now);

  const countFailed = async (createdAfter: number, most: number): Promise<number> =>
    most > 0 ? Math.min(await count({ statuses: ['failed'], createdAfter }), most) : 0;
  const failed = await countFailed(now - DAY, troubled < TOTAL_CAP ? troubled - stuck : TOTAL_CAP);
  return {
    failed,
    failedLastHour: await countFailed(now - HOUR, failed),
    unfinished: oldest.total,
    stuck,
    oldestUnfinishedAt: oldest.items.length > 0 ? Math.min(...oldest.items.map(dueAt)) : null,
  };
}

/** The server cannot filter on when a delayed run was due, so the runs at hand are judged here. */
async function countStuck(
  count: Count,
  { items, total }: Page<Execution>,
  fn: ServerFunction,
  now: number,
): Promise<number> {
  const seen = items.filter((run) => isStuck(run, fn, now)).length;
  if (seen === 0 || total <= items.length) return seen;
  const cutOff = stuckBefore(fn, now);
  const old =
    total < TOTAL_CAP
      ? total - (await count({ statuses: UNFINISHED, createdAfter: cutOff }))
      : await count({ statuses: UNFINISHED, createdBefore: cutOff });
  return seen + Math.max(old - items.length, 0);
}
