import {
  concernsOneFunction,
  DAY,
  failureOf,
  hasMoreRuns,
  KEPT_OUTPUT_CHARS,
  keptOutputChars,
  type Load,
  type LoadedRuns,
  nextPageSize,
  type RunList,
  type Server,
  UNFINISHED,
  withRunFailure,
  withRunPage,
} from '@midwatch/core';
import { mayAsk, presenceOf, type Runtime } from '../runtime';
import { clientFor } from '../servers';
import { AT_ONCE, inTurns } from './inTurns';
import { maskerOf } from './masker';

/** Pages this heavy are fetched one at a time, so that on a slow link each still meets its deadline. */
const HEAVY_BYTES = 200_000;

interface Growth {
  budget: Load;
  signal: AbortSignal;
  onPage?: (loaded: LoadedRuns) => void;
}

/** Reads a page of each list in turn, until they end or the budget is spent. */
export async function growLists(
  runtime: Runtime,
  server: Server,
  start: LoadedRuns,
  { budget, signal, onPage }: Growth,
): Promise<LoadedRuns> {
  const mask = await maskerOf(runtime)();
  const left = { ...budget };
  const queue = start.lists.filter(hasMoreRuns).sort((a, b) => a.runs.length - b.runs.length);
  let loaded = start;

  const mayGoOn = (): boolean =>
    left.bytes > 0 && left.runs > 0 && mayAsk(presenceOf(runtime).getState());

  function replace(old: RunList, list: RunList): void {
    loaded = { ...loaded, lists: loaded.lists.map((other) => (other === old ? list : other)) };
  }

  async function readPage(list: RunList): Promise<void> {
    const { fn, statuses } = list;
    const sharers = queue.length + 1;
    const page = await clientFor(runtime, server).listExecutions(
      {
        functionId: fn.id,
        statuses,
        except: UNFINISHED.filter((status) => !statuses.includes(status)),
        createdAfter: start.takenAt - DAY,
      },
      {
        signal,
        after: list.next,
        limit: nextPageSize(list, { bytes: left.bytes / sharers, runs: left.runs / sharers }),
      },
    );
    left.bytes -= page.bytes;
    left.runs -= page.items.length;
    const room = KEPT_OUTPUT_CHARS - keptOutputChars(loaded.lists);
    const grown = withRunPage(list, { ...page, items: page.items.map(mask) }, room);
    replace(list, grown);
    if (hasMoreRuns(grown)) queue.push(grown);
    if (!signal.aborted) onPage?.(loaded);
  }

  async function takeTurn(list: RunList): Promise<boolean> {
    try {
      await readPage(list);
    } catch (error) {
      const failure = failureOf(error);
      replace(list, withRunFailure(list, failure));
      if (!concernsOneFunction(failure)) return false;
    }
    return mayGoOn();
  }

  // The first page has the link to itself, and shows how heavy this server's runs are.
  const first = queue.shift();
  if (first) await takeTurn(first);
  if (mayGoOn()) {
    await inTurns(queue, budget.bytes - left.bytes > HEAVY_BYTES ? 1 : AT_ONCE, takeTurn);
  }
  return loaded;
}
