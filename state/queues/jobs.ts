import type { CallOptions } from '@midwatch/client';
import { type QueryKey, QueryObserver } from '@tanstack/react-query';
import { BACKGROUND_CHECK } from '../health';
import type { Runtime } from '../runtime';

/** Starts `work` behind all other checks, unless it is running. Its result is kept under the key. */
export function startJob<Result>(
  { queryClient }: Runtime,
  queryKey: QueryKey,
  work: (options: CallOptions) => Promise<Result>,
): void {
  // prefetchQuery would do nothing after the clock was set back, taking its data for fresh.
  void new QueryObserver(queryClient, {
    queryKey,
    queryFn: ({ signal }) => work({ signal, lane: 'rest' }),
    gcTime: Infinity,
    meta: BACKGROUND_CHECK,
  }).refetch({ cancelRefetch: false });
}
