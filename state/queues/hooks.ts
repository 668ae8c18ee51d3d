import type { FleetQueueGroups, QueueHistories, QueueOverview, Server } from '@midwatch/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { keptQuery, useDerived } from '../health/cache';
import { useRuntime } from '../runtime';
import { historiesKey, queueHistoriesOf } from './history';
import { fleetQueuesOf, queueOverviewOf } from './overviews';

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
  return useQuery(keptQuery<QueueHistories>(historiesKey(server))).data ?? {};
}
