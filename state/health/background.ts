import { type Failure, failureOf, noServiceAnswers, type Server } from '@midwatch/core';
import type { QueryKey } from '@tanstack/react-query';
import type { Runtime } from '../runtime';
import { installationKey, serverKey } from '../servers';
import { cachedState, joinOrStart } from './cache';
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
 * installation go too, unless another project there still answers, or is finding out if it does.
 */
export function dropWaitingChecks(runtime: Runtime, server: Server): void {
  const keys = [serverKey(server.id)];
  const isSilent = (project: Server): boolean =>
    project.id === server.id ||
    (noServiceAnswers(snapshotOf(runtime, project.id).services) && !isChecking(runtime, project));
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
  return cachedState(runtime, roundKey(server.id))?.fetchStatus === 'fetching';
}

/** Runs `work`, or joins the run that is under way for this key. Undefined if it was dropped. */
export function runCheck<Result>(
  runtime: Runtime,
  queryKey: QueryKey,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result | undefined> {
  return joinOrStart<Result>(runtime, {
    queryKey,
    queryFn: ({ signal }) => work(signal),
    gcTime: Infinity,
    meta: BACKGROUND_CHECK,
  });
}

type Outcome<Value> = { value: Value; failure: null } | { value: null; failure: Failure };

export function outcomeOf<Value>(call: Promise<Value>): Promise<Outcome<Value>> {
  return call.then(
    (value) => ({ value, failure: null }),
    (error: unknown) => ({ value: null, failure: failureOf(error) }),
  );
}
