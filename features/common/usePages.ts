import { type Failure, failureOf, type Page } from '@midwatch/core';
import {
  clientFor,
  keepFirstPages,
  mayAsk,
  type PageOptions,
  presenceOf,
  type ServerReader,
  useRuntime,
} from '@midwatch/state';
import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRouteServer } from './routeServer';

export interface Pages<Item> {
  /** Undefined until the first page has come. */
  items: Item[] | undefined;
  total: number | undefined;
  /** Why the first page, or its refresh, failed. */
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
  nextPageFailure: Failure | null;
  isFetchingNextPage: boolean;
  fetchNextPage: () => void;
}

type ReadPage<Item> = (client: ServerReader, options: PageOptions) => Promise<Page<Item>>;

/** A row that moves while the list is paged can come twice. */
function distinctItems<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  const byId = new Map<string, Item>();
  for (const page of pages) for (const item of page.items) byId.set(item.id, item);
  return [...byId.values()];
}

/** Pages through a list on the route's server. `queryKey` starts with that server's `serverKey`. */
export function usePages<Item extends { id: string }>(
  queryKey: QueryKey,
  readPage: ReadPage<Item>,
): Pages<Item> {
  const runtime = useRuntime();
  const server = useRouteServer();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      readPage(clientFor(runtime, server), { after: pageParam, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    // Renewing a list reads each loaded page again, so that never happens unasked.
    gcTime: 0,
    refetchOnReconnect: false,
    structuralSharing: false,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages && distinctItems(pages), [pages]);

  return {
    items,
    total: pages?.[0]?.total,
    error: query.isFetchNextPageError ? null : query.error,
    isFetching: query.isFetching,
    refetch: async () => {
      if (!mayAsk(presenceOf(runtime).getState())) return;
      keepFirstPages(runtime, { queryKey });
      await query.refetch();
    },
    nextPageFailure:
      query.isFetchNextPageError && !query.isFetching ? failureOf(query.error) : null,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
