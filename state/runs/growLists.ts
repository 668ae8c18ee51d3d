import {
  createPatience,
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
  withoutRunPage,
  withRunPage,
} from '@midwatch/core';
import { mayAsk, presenceOf, type Runtime } from '../runtime';
import { clientFor } from '../servers';
import { AT_ONCE, inTurns } from './inTurns';
import { maskerOf } from './masker';
import { HEAVY_BYTES, overSharedLink } from './sharedLink';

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
  const goesOnAfter = createPatience();
  let loaded = start;

  const mayGoOn = (): boolean =>
    left.bytes > 0 && left.runs > 0 && mayAsk(presenceOf(runtime).getState());

  /** Null if the budget ran out while the page waited for the link. */
  function readPage(list: RunList, limit: number): Promise<RunList | null> {
    const { fn, statuses, next, lastPage } = list;
    const expectedBytes = lastPage ? (lastPage.bytes / lastPage.runs) * limit : 0;
    return overSharedLink(runtime, expectedBytes, async (link) => {
      if (left.bytes <= 0) return null;
      const maxBytes =
        limit > 1 ? Math.min(budget.bytes, link.maxBytes ?? Infinity) : link.maxBytes;
      const page = await clientFor(runtime, server).listExecutions(
        { functionId: fn.id, statuses, createdAfter: start.takenAt - DAY },
        { ...link, signal, after: next, limit, maxBytes },
      );
      left.bytes -= page.bytes;
      left.runs -= page.items.length;
      const room = KEPT_OUTPUT_CHARS - keptOutputChars(loaded.lists);
      return withRunPage(list, { ...page, items: page.items.map(mask) }, room);
    });
  }

  async function takeTurn(list: RunList): Promise<boolean> {
    const sharers = queue.length + 1;
    const limit = nextPageSize(list, { bytes: left.bytes / sharers, runs: left.runs / sharers });
    const grown = await readPage(list, limit).catch((error) =>
      withoutRunPage(list, limit, failureOf(error)),
    );
    if (!grown) return false;
    loaded = { ...loaded, lists: loaded.lists.map((other) => (other === list ? grown : other)) };
    if (!goesOnAfter(grown.failure)) return false;
    if (grown.failure) return mayGoOn();
    // A smaller try goes next, so that a server that hangs is found out by one list and not by each.
    if (grown.runs === list.runs) queue.unshift(grown);
    else if (hasMoreRuns(grown)) queue.push(grown);
    if (!signal.aborted) onPage?.(loaded);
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
