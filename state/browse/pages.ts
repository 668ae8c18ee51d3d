import type { InfiniteData, QueryFilters } from '@tanstack/react-query';
import { mayAsk, presenceOf, type Runtime } from '../runtime';

/** Call it before renewing queries, because a paged list reads each page that it holds again. */
export function keepFirstPages(runtime: Runtime, filters: QueryFilters, count = 1): void {
  // Offline, the pages at hand are all that there is.
  if (!mayAsk(presenceOf(runtime).getState())) return;
  runtime.queryClient.setQueriesData<Partial<InfiniteData<unknown>> | null>(filters, (data) =>
    data?.pageParams && data.pageParams.length > count
      ? { pages: data.pages?.slice(0, count), pageParams: data.pageParams.slice(0, count) }
      : undefined,
  );
}
