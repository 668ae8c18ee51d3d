import {
  type Failure,
  failureOf,
  hasMoreRuns,
  type LoadedRuns,
  type RunList,
  type Server,
  type ServerFunction,
  troubledFunctions,
} from '@midwatch/core';
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime';
import {
  type CountReading,
  useCountReading,
  useCountReadings,
  whyNotCurrent,
} from './countReadings';
import { listsQuery, type RunScope } from './lists';

export interface ServerRunList {
  server: Server;
  list: RunList;
  takenAt: number;
}

/** A server, or one of its functions, whose runs a view does not show. */
export interface RunGap {
  server: Server;
  fn?: ServerFunction;
  reason: Failure | 'counting' | 'unloaded' | 'closed';
}

export interface RunLists {
  /** Undefined until some server has been read. */
  lists: ServerRunList[] | undefined;
  gaps: RunGap[];
  /** Why the lists could not be loaded or renewed. */
  error: unknown;
  isFetching: boolean;
  loadMore: () => void;
}

/** The runs of a server that the user has opened. It is asked whatever its health. */
export function useServerRunLists(server: Server, scope: RunScope): RunLists {
  const reading = useCountReading(server);
  const query = useQuery(listsQuery(useRuntime(), server, scope));
  const lists = query.data && listsOf(server, query.data);
  // Only a count renews the lists, so without a current one they may hide new runs.
  const byCount = [
    ...(reading.state === 'counting' ? [] : unanswered(reading)),
    ...(scope.of === 'function' ? [] : uncounted(reading)),
  ];
  return {
    lists,
    gaps: lists ? [...byCount, ...unloaded(lists)] : [],
    error: query.error,
    isFetching: query.isFetching || query.isPending,
    loadMore: () => loadMore(query),
  };
}

/** The fleet's failed runs. Only servers that answer, and whose count found some, are asked. */
export function useFleetRunLists(servers: readonly Server[]): RunLists {
  const runtime = useRuntime();
  const readings = useCountReadings(servers);
  const current = readings.flatMap((reading) =>
    reading.state === 'read' && !reading.silence ? reading : [],
  );
  const asked = current.filter(({ counts }) => troubledFunctions(counts.functions).length > 0);
  const queries = useQueries({
    queries: asked.map(({ server }) => listsQuery(runtime, server, { of: 'server' }, asked.length)),
  });

  const lists = asked.flatMap(({ server }, at) =>
    queries[at]?.data ? listsOf(server, queries[at].data) : [],
  );
  const refused = asked.flatMap(({ server }, at) =>
    queries[at]?.isLoadingError ? { server, reason: failureOf(queries[at].error) } : [],
  );
  const someWasRead = current.length > asked.length || queries.some((query) => query.data);
  return {
    lists: someWasRead ? lists : undefined,
    gaps: [
      ...readings.flatMap(unanswered),
      ...refused,
      ...current.flatMap(uncounted),
      ...unloaded(lists),
    ],
    error: queries.find((query) => query.isRefetchError)?.error,
    isFetching:
      queries.some((query) => query.isFetching || query.isPending) ||
      (lists.length === 0 && readings.some(({ state }) => state === 'counting')),
    loadMore: () => queries.forEach(loadMore),
  };
}

function listsOf(server: Server, { lists, takenAt }: LoadedRuns): ServerRunList[] {
  return lists.map((list) => ({ server, list, takenAt }));
}

function loadMore(query: UseQueryResult<LoadedRuns>): void {
  if (query.data?.lists.some(hasMoreRuns)) void query.refetch({ cancelRefetch: false });
}

function unanswered(reading: CountReading): RunGap[] {
  const reason = reading.state === 'counting' ? 'counting' : whyNotCurrent(reading);
  return reason ? [{ server: reading.server, reason }] : [];
}

function uncounted(reading: CountReading): RunGap[] {
  if (reading.state !== 'read') return [];
  return reading.counts.functions.flatMap(({ fn, failure }) =>
    failure ? { server: reading.server, fn, reason: failure } : [],
  );
}

function unloaded(lists: readonly ServerRunList[]): RunGap[] {
  return lists
    .filter(({ list }) => list.total === undefined)
    .map(({ server, list }) => ({ server, fn: list.fn, reason: list.failure ?? 'unloaded' }));
}
