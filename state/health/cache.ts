import { SECOND, type Server } from '@midwatch/core';
import {
  hashKey,
  type Query,
  type QueryKey,
  QueryObserver,
  type QueryObserverOptions,
  type QueryState,
  skipToken,
} from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { createStore } from 'zustand';
import { perRuntime, presenceOf, type Runtime, useRuntime } from '../runtime';
import { serversOf } from '../servers';

/** Time alone can change a verdict or a reading: it goes stale, or its certificate runs out. */
export const AGEING_STEP_MS = 5 * SECOND;
/** A fleet's answers come by the hundred, and are looked at together. */
const GATHER_MS = 50;

/** The server's ID or the installation's endpoint under which this is cached. */
export function ownerOf(queryKey: QueryKey): string {
  return String(queryKey[1]);
}

/** By its hash, where the client's own methods would first merge options or scan the whole cache. */
export function cachedQuery<Data>(
  { queryClient }: Runtime,
  queryKey: QueryKey,
): Query<Data> | undefined {
  return queryClient.getQueryCache().get<Data>(hashKey(queryKey));
}

export function cachedState<Data>(
  runtime: Runtime,
  queryKey: QueryKey,
): QueryState<Data> | undefined {
  return cachedQuery<Data>(runtime, queryKey)?.state;
}

/** A query that is never fetched, only written to with `keep`. */
export function keptQuery<Data>(queryKey: QueryKey): QueryObserverOptions<Data> {
  return { queryKey, queryFn: skipToken, gcTime: Infinity, structuralSharing: false };
}

export function keep<Data>(runtime: Runtime, queryKey: QueryKey, data: Data): void {
  const { queryClient } = runtime;
  if (!cachedState(runtime, queryKey)) {
    queryClient.getQueryCache().build(queryClient, keptQuery(queryKey));
  }
  queryClient.setQueryData(queryKey, data);
}

/**
 * Waits for the query's run that is under way, or starts one. Undefined if that run was dropped.
 * `queryClient.query` would start none after the clock was set back, taking its data for fresh.
 */
export async function joinOrStart<Data>(
  { queryClient }: Runtime,
  query: QueryObserverOptions<Data>,
): Promise<Data | undefined> {
  const result = await new QueryObserver(queryClient, query).refetch({ cancelRefetch: false });
  return result.isSuccess && result.isFetchedAfterMount ? result.data : undefined;
}

/** Calls `listener` whenever a verdict may have changed with no news from its server. */
export function onVerdictsAgeing(runtime: Runtime, listener: () => void): () => void {
  const timer = setInterval(listener, AGEING_STEP_MS);
  const unsubscribe = presenceOf(runtime).subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

type IsAbout = (server: Server) => boolean;

/** Hundreds of parts listen, so the cache's many other events are sifted out once for them all. */
const newsOf = perRuntime(({ queryClient }) => {
  const news = createStore<{ isAbout: IsAbout }>(() => ({ isAbout: () => false }));
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const owner = ownerOf(event.query.queryKey);
    news.setState({ isAbout: ({ id, endpoint }) => owner === id || owner === endpoint });
  });
  return news;
});

/** Calls `listener` when an answer enters the cache, with a test for the servers that it is about. */
export function onServerNews(runtime: Runtime, listener: (isAbout: IsAbout) => void): () => void {
  return newsOf(runtime).subscribe(({ isAbout }) => listener(isAbout));
}

/** Derives a value anew as time passes, and after news of `server` or of any. It never asks one. */
export function useDerived<Value>(
  derive: (runtime: Runtime, now: number) => Value,
  server?: Server,
): Value {
  const runtime = useRuntime();
  const subscribe = useCallback(
    (listener: () => void) => {
      let gathering: ReturnType<typeof setTimeout> | undefined;
      function gather(): void {
        gathering ??= setTimeout(() => {
          gathering = undefined;
          listener();
        }, GATHER_MS);
      }
      const stops = [
        onVerdictsAgeing(runtime, listener),
        serversOf(runtime).subscribe(listener),
        onServerNews(runtime, server ? (isAbout) => isAbout(server) && listener() : gather),
        () => clearTimeout(gathering),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [runtime, server],
  );
  return useSyncExternalStore(subscribe, () => derive(runtime, Date.now()));
}
