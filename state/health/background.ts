import { type Failure, failureOf, noServiceAnswers, type Server } from '@midwatch/core';
import { type QueryKey, QueryObserver } from '@tanstack/react-query';
import type { Runtime } from '../runtime';
import { installationKey, serverKey } from '../servers';
import { projectsBeside, snapshotOf } from './snapshots';

/** The `meta` of a query that is dropped when its server hangs or nobody is watching. */
export const BACKGROUND_CHECK = { background: true };

const ROUND = 'healthRound';

export function roundKey(serverId: string): QueryKey {
  return serverKey(serverId, ROUND);
}

export function dropBackgroundChecks({ queryClient }: Runtime): void {
  void queryClient.cancelQueries({
    fetchStatus: 'fetching',
    predicate: ({ meta }) => meta === BACKGROUND_CHECK,
  });
}

/**
 * Drops a hanging server's background checks, but for the round that found it so. Those of its
 * installation go too, unless another project there still answers.
 */
export function dropWaitingChecks(runtime: Runtime, server: Server): void {
  const keys = [serverKey(server.id)];
  const isSilent = ({ id }: Server): boolean => noServiceAnswers(snapshotOf(runtime, id).services);
  if (projectsBeside(runtime, server).every(isSilent)) keys.push(installationKey(server));
  for (const key of keys) {
    void runtime.queryClient.cancelQueries({
      queryKey: key,
      predicate: ({ meta, queryKey }) => meta === BACKGROUND_CHECK && queryKey.at(-1) !== ROUND,
    });
  }
}

/** Whether a round of health checks is under way. */
export function isChecking(runtime: Runtime, server: Server): boolean {
  return runtime.queryClient.getQueryState(roundKey(server.id))?.fetchStatus === 'fetching';
}

/**
 * Runs `work`, or waits for the run that another project of the installation has begun. Tells
 * whether that run was completed.
 */
export async function shareCheck(
  { queryClient }: Runtime,
  server: Server,
  name: string,
  work: (signal: AbortSignal) => Promise<boolean>,
): Promise<boolean> {
  const queryKey = installationKey(server, 'sharedCheck', name);
  const { data } = await new QueryObserver(queryClient, {
    queryKey,
    queryFn: ({ signal }) => {
      // A cancelled query falls back on its earlier data, which must not vouch for this run.
      queryClient.setQueryData(queryKey, false);
      return work(signal);
    },
    meta: BACKGROUND_CHECK,
    gcTime: Infinity,
  }).refetch({ cancelRefetch: false });
  return data === true;
}

type Outcome<Value> = { value: Value; failure: null } | { value: null; failure: Failure };

export function outcomeOf<Value>(call: Promise<Value>): Promise<Outcome<Value>> {
  return call.then(
    (value) => ({ value, failure: null }),
    (error: unknown) => ({ value: null, failure: failureOf(error) }),
  );
}
