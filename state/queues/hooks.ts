import type { FleetQueueGroups, QueueHistories, QueueOverview, Server } from '@midwatch/core';
import { partialMatchKey, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { onVerdictsAgeing } from '../health';
import { type Runtime, useRuntime } from '../runtime';
import { installationKey, serverKey, serversOf } from '../servers';
import { historiesQuery, queueHistoriesOf } from './history';
import { fleetQueuesOf, queueOverviewOf } from './overviews';

/** A fleet's answers come by the hundred, and are looked at together. */
const GATHER_MS = 50;

/** Derives a value anew after news of `server`, or of any server. It never asks one. */
function useDerived<Value>(
  derive: (runtime: Runtime, now: number) => Value,
  server?: Server,
): Value {
  const runtime = useRuntime();
  const subscribe = useCallback(
    (listener: () => void) => {
      const keys = server ? [serverKey(server.id), installationKey(server)] : [[]];
      let timer: ReturnType<typeof setTimeout> | undefined;
      const stops = [
        onVerdictsAgeing(runtime, listener),
        serversOf(runtime).subscribe(listener),
        runtime.queryClient.getQueryCache().subscribe(({ type, query }) => {
          if (type !== 'updated' || !keys.some((key) => partialMatchKey(query.queryKey, key)))
            return;
          timer ??= setTimeout(() => {
            timer = undefined;
            listener();
          }, GATHER_MS);
        }),
        () => clearTimeout(timer),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [runtime, server],
  );
  return useSyncExternalStore(subscribe, () => derive(runtime, Date.now()));
}

export function useQueueOverview(server: Server): QueueOverview {
  return useDerived((runtime, now) => queueOverviewOf(runtime, server, now), server);
}

export function useFleetQueues(): FleetQueueGroups {
  return useDerived(fleetQueuesOf);
}

export function useQueueAttentionCount(): number {
  return useDerived((runtime, now) => fleetQueuesOf(runtime, now).needAttention.length);
}

/** Also brings them from storage, where no sample has done so since the launch. */
export function useQueueHistories(server: Server): QueueHistories {
  const runtime = useRuntime();
  useEffect(() => {
    queueHistoriesOf(runtime, server);
  }, [runtime, server]);
  return useQuery(historiesQuery(server)).data ?? {};
}
