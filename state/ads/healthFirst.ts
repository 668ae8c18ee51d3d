import type { Query } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime';
import { serversOf } from '../servers';

/** A saved snapshot is a query's initial data, which counts as no update. */
function hasAnswer({ queryKey, state }: Query): boolean {
  return queryKey[0] === 'server' && state.dataUpdateCount + state.errorUpdateCount > 0;
}

/**
 * A check that has begun may still be waiting for its key or for its turn on the host, so the
 * proof that checks have gone out is that one has come back.
 */
export function useHealthAsked(): boolean {
  const runtime = useRuntime();
  const cache = runtime.queryClient.getQueryCache();
  const noServers = useStore(serversOf(runtime), (servers) => servers.length === 0);
  const [answered, setAnswered] = useState(() => cache.getAll().some(hasAnswer));

  useEffect(() => {
    if (answered) return;
    return cache.subscribe(({ query }) => {
      if (hasAnswer(query)) setAnswered(true);
    });
  }, [cache, answered]);

  return answered || noServers;
}
