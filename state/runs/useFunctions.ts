import {
  type FunctionCount,
  type Server,
  ServerError,
  type ServerFunction,
  worstFunctionsFirst,
} from '@midwatch/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRuntime } from '../runtime';
import { useCountReading, whyNotCurrent } from './countReadings';
import { countsQuery, refreshRuns } from './counts';
import { functionsKey } from './keys';

/** It has neither tally nor failure while it is being counted. */
export type ListedFunction = Partial<FunctionCount> & { fn: ServerFunction };

interface Functions {
  items: ListedFunction[] | undefined;
  error: ServerError | null;
  isFetching: boolean;
  refetch: () => Promise<void>;
}

/** Every function of the server: listed at once, and worst first when they have been counted. */
export function useFunctions(server: Server): Functions {
  const runtime = useRuntime();
  const { data: counts, isFetching } = useQuery(countsQuery(runtime, server));
  const { data: listed } = useQuery<ServerFunction[]>({
    queryKey: functionsKey(server.id),
    queryFn: skipToken,
  });
  const failure = whyNotCurrent(useCountReading(server));
  const items = useMemo(
    () =>
      counts && !counts.failure
        ? worstFunctionsFirst(counts.functions)
        : listed?.map((fn) => ({ fn, failure: failure ?? undefined })),
    [counts, listed, failure],
  );
  return {
    items,
    error: failure && new ServerError(failure),
    isFetching,
    refetch: () => refreshRuns(runtime, server),
  };
}
