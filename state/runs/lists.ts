import {
  failedRunList,
  type FunctionCount,
  LOAD_BUDGET,
  type LoadedRuns,
  type Run,
  type RunList,
  type Server,
  ServerError,
  type ServerFunction,
  troubledFunctions,
  waitingRunList,
  whyNothingCounted,
} from '@midwatch/core';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { Runtime } from '../runtime';
import { clientFor } from '../servers';
import { cachedCounts, countsQuery } from './counts';
import { growLists } from './growLists';
import { countsKey, functionsKey, listsKey, maskedKey } from './keys';
import { maskerOf } from './masker';
import { withProgress } from './progress';

/** Which of a server's runs are listed. Failed ones come with those that are stuck. */
export type RunScope =
  { of: 'server' } | { of: 'function'; functionId: string } | { of: 'waiting' };

/**
 * Invalidating it starts again from the newest run; any other refetch loads more. `sharers` is how
 * many servers divide the byte budget.
 */
export function listsQuery(
  runtime: Runtime,
  server: Server,
  scope: RunScope,
  sharers = 1,
): UseQueryOptions<LoadedRuns> {
  const { queryClient } = runtime;
  const queryKey = listsKey(server.id, scope);
  const budget = { ...LOAD_BUDGET, bytes: LOAD_BUDGET.bytes / sharers };
  const onPage = (loaded: LoadedRuns): void => void queryClient.setQueryData(queryKey, loaded);
  return {
    queryKey,
    queryFn: async ({ signal }) => {
      const { data: shown, isInvalidated } = queryClient.getQueryState<LoadedRuns>(queryKey) ?? {};
      if (shown && !isInvalidated) {
        return growLists(runtime, server, { ...shown, extended: true }, { budget, signal, onPage });
      }
      const lists = await listsIn(runtime, server, scope);
      const start = { takenAt: Date.now(), lists, extended: false };
      // What is on show stays until its renewal is whole, and for good if that fails.
      const loaded = await growLists(runtime, server, start, {
        budget,
        signal,
        onPage: shown ? undefined : onPage,
      });
      const failure = loaded.lists.find((list) => list.failure)?.failure;
      if (failure && loaded.lists.every((list) => list.total === undefined))
        throw new ServerError(failure);
      return loaded;
    },
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  };
}

async function listsIn(runtime: Runtime, server: Server, scope: RunScope): Promise<RunList[]> {
  if (scope.of === 'function') return [await functionList(runtime, server, scope.functionId)];
  const functions = await latestCounts(runtime, server);
  return scope.of === 'server'
    ? troubledFunctions(functions).map(failedRunList)
    : functions.filter(({ tally }) => tally?.unfinished).map(waitingRunList);
}

/** A function that has been listed opens at once, even while the others are still being counted. */
async function functionList(
  runtime: Runtime,
  server: Server,
  functionId: string,
): Promise<RunList> {
  const isWanted = ({ fn }: { fn: ServerFunction }): boolean => fn.id === functionId;
  const listed = runtime.queryClient.getQueryData<ServerFunction[]>(functionsKey(server.id));
  const found =
    cachedCounts(runtime, server)?.functions.find(isWanted) ??
    listed?.map((fn) => ({ fn })).find(isWanted) ??
    (await latestCounts(runtime, server)).find(isWanted);
  if (!found) throw new ServerError({ kind: 'notFound' });
  return failedRunList(found);
}

/** Waits for a count that is under way, and starts one only if there is none to go by. */
async function latestCounts(runtime: Runtime, server: Server): Promise<FunctionCount[]> {
  const { queryClient } = runtime;
  const underWay = queryClient.isFetching({ queryKey: countsKey(server.id) }) > 0;
  const counts = await queryClient
    .query({
      ...countsQuery(runtime, server),
      staleTime: underWay ? 0 : Infinity,
    })
    .catch(() => {
      throw new ServerError({ kind: 'cancelled' });
    });
  const failure = whyNothingCounted(counts);
  if (failure) throw new ServerError(failure);
  return counts.functions;
}

/** One run with its output, for when no list holds that. */
export function runQuery(
  runtime: Runtime,
  server: Server,
  functionId: string,
  runId: string,
): UseQueryOptions<Run> {
  return {
    queryKey: maskedKey(server.id, 'run', functionId, runId),
    queryFn: async ({ signal }) => {
      const mask = await maskerOf(runtime)();
      const execution = await withProgress(runtime, 'run', (options) =>
        clientFor(runtime, server).getExecution(functionId, runId, { ...options, signal }),
      );
      return mask(execution);
    },
    staleTime: Infinity,
    gcTime: 0,
  };
}
