import type { Lane } from '@midwatch/client';
import {
  countFailures,
  countLifetime,
  isYoungerThan,
  type LoadedRuns,
  type RunCounts,
  runNotes,
  sameTrouble,
  type Server,
  totalRuns,
} from '@midwatch/core';
import type { UseQueryOptions } from '@tanstack/react-query';
import { BACKGROUND_CHECK } from '../health/background';
import { cachedState } from '../health/cache';
import { pauseChecks } from '../health/snapshots';
import { mayAsk, presenceOf, type Runtime } from '../runtime';
import { countsKey, functionsKey, listsKey, runsKey } from './keys';
import { readRunCounts } from './readRunCounts';

/** Give a `lane` unless the user asked for the count. */
export function countsQuery(
  runtime: Runtime,
  server: Server,
  lane?: Lane,
): UseQueryOptions<RunCounts> {
  const { queryClient } = runtime;
  return {
    queryKey: countsKey(server.id),
    queryFn: async ({ signal }) => {
      const counts = await readRunCounts(runtime, server, {
        signal,
        lane,
        onFunctions: (functions) => queryClient.setQueryData(functionsKey(server.id), functions),
      });
      if (!signal.aborted) followCounts(runtime, server, counts);
      return counts;
    },
    staleTime: ({ state }) => (state.data ? countLifetime(state.data, server.kind) : 0),
    gcTime: Infinity,
    meta: BACKGROUND_CHECK,
  };
}

function followCounts(runtime: Runtime, server: Server, counts: RunCounts): void {
  const limited = countFailures(counts).find(({ kind }) => kind === 'rateLimited');
  if (limited) pauseChecks(runtime, server, limited);

  const before = cachedCounts(runtime, server);
  if (!before || counts.failure) return;
  const waiting = ({ functions }: RunCounts): string =>
    functions.map(({ tally }) => [tally?.unfinished, tally?.oldestUnfinishedAt]).join();
  const isFailing = ({ functions }: RunCounts): boolean =>
    totalRuns(functions, 'failedLastHour').count > 0;
  const hasBegunToFail = isFailing(counts) && !isFailing(before);
  const troubleStands = sameTrouble(before, counts);
  if (troubleStands && waiting(before) === waiting(counts)) return;
  // The lists start from the count.
  runtime.queryClient.setQueryData(countsKey(server.id), counts);
  void runtime.queryClient.invalidateQueries(
    {
      queryKey: troubleStands ? listsKey(server.id, { of: 'waiting' }) : listsKey(server.id),
      // What somebody has paged through is renewed only when they ask, or would hide new trouble.
      predicate: ({ state }) => hasBegunToFail || !(state.data as LoadedRuns | undefined)?.extended,
    },
    { cancelRefetch: false },
  );
}

export function cachedCounts(runtime: Runtime, server: Server): RunCounts | undefined {
  return cachedState<RunCounts>(runtime, countsKey(server.id))?.data;
}

/** Whether the server has stuck runs, or runs that failed in the last hour. It asks nothing. */
export function hasRunNote(runtime: Runtime, server: Server, now: number): boolean {
  const counts = cachedCounts(runtime, server);
  return counts !== undefined && runNotes(counts, now).length > 0;
}

/** Renews a server's counts and whichever of its runs are on show. */
export async function refreshRuns(runtime: Runtime, server: Server): Promise<void> {
  if (!mayAsk(presenceOf(runtime).getState())) return;
  await runtime.queryClient.invalidateQueries({ queryKey: runsKey(server.id) });
}

export function areCountsDue(runtime: Runtime, server: Server): boolean {
  const state = cachedState<RunCounts>(runtime, countsKey(server.id));
  if (state && state.fetchStatus !== 'idle') return false;
  if (!state?.data || state.isInvalidated) return true;
  return !isYoungerThan(countLifetime(state.data, server.kind), state.data.takenAt, Date.now());
}
