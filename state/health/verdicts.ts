import { judgeHealth, SECOND, type Server, type Verdict } from '@midwatch/core';
import { partialMatchKey, replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { perRuntime, presenceOf, type Runtime, useRuntime } from '../runtime';
import { installationKey, serverKey } from '../servers';
import { snapshotOf } from './snapshots';

/** Time alone can change a verdict: it goes stale, and its certificate runs out. */
const AGEING_STEP_MS = 5 * SECOND;

const latestVerdictsOf = perRuntime(() => new WeakMap<Server, Verdict>());

/** The verdict of this moment. It is the same object for as long as it says the same. */
export function verdictOf(runtime: Runtime, server: Server): Verdict {
  const latest = latestVerdictsOf(runtime);
  const { online } = presenceOf(runtime).getState();
  const verdict = replaceEqualDeep(
    latest.get(server),
    judgeHealth(snapshotOf(runtime, server.id), server.kind, { now: Date.now(), online }),
  );
  latest.set(server, verdict);
  return verdict;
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

/** Calls `listener` when an answer enters the cache, with a test for the servers that it is about. */
export function onServerNews(
  { queryClient }: Runtime,
  listener: (isAbout: (server: Server) => boolean) => void,
): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { queryKey } = event.query;
    listener((server) =>
      [serverKey(server.id), installationKey(server)].some((key) => partialMatchKey(queryKey, key)),
    );
  });
}

/** Observes only: it never asks the server. */
export function useVerdict(server: Server): Verdict {
  const runtime = useRuntime();
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [
        onVerdictsAgeing(runtime, listener),
        onServerNews(runtime, (isAbout) => isAbout(server) && listener()),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [runtime, server],
  );
  return useSyncExternalStore(subscribe, () => verdictOf(runtime, server));
}

/** Whether the server replied to a recent check, whatever it said. */
export function isAnswering(runtime: Runtime, server: Server): boolean {
  return snapshotOf(runtime, server.id).checkedAt !== null && !verdictOf(runtime, server).stale;
}

/** Whether its checks fail or are rate-limited. Such a server is asked only every 60 s. */
export function isFailing(runtime: Runtime, server: Server): boolean {
  const { status, reasons } = verdictOf(runtime, server);
  if (reasons.some(({ type }) => type === 'rateLimited')) return true;
  return status === 'down' || (status === 'unknown' && reasons[0]?.type !== 'notChecked');
}
