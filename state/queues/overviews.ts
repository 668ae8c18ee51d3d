import {
  currentReports,
  type FleetQueueGroups,
  groupFleetQueues,
  type QueueOverview,
  raisesQueueNote,
  type Server,
  surveyQueues,
} from '@midwatch/core';
import { shallow } from 'zustand/shallow';
import { snapshotOf, verdictOf } from '../health';
import { AGEING_STEP_MS } from '../health/cache';
import { steadyPerServer } from '../health/steady';
import { perRuntime, type Runtime } from '../runtime';
import { serversOf } from '../servers';
import { cachedHistories } from './history';

const steadyOverview = steadyPerServer<QueueOverview>();
const latestFleetOf = perRuntime((): { inputs?: unknown[]; groups?: FleetQueueGroups } => ({}));

/** From the cache alone. It is the same object for as long as it says the same. */
export function queueOverviewOf(runtime: Runtime, server: Server, now: number): QueueOverview {
  const snapshot = snapshotOf(runtime, server.id);
  const histories = cachedHistories(runtime, server);
  const { stale } = verdictOf(runtime, server);
  const inputs = [snapshot, histories, stale, Math.floor(now / AGEING_STEP_MS)];
  return steadyOverview(runtime, server, inputs, () =>
    surveyQueues(snapshot, server.kind, histories ?? {}, { now, stale }),
  );
}

/** Whether a queue has stalled or has new failed jobs. */
export function hasQueueNote(runtime: Runtime, server: Server, now: number): boolean {
  return currentReports(queueOverviewOf(runtime, server, now)).some(raisesQueueNote);
}

export function fleetQueuesOf(runtime: Runtime, now: number): FleetQueueGroups {
  const latest = latestFleetOf(runtime);
  const servers = serversOf(runtime).getState();
  const overviewOf = (server: Server): QueueOverview => queueOverviewOf(runtime, server, now);
  const inputs = [servers, ...servers.map(overviewOf)];
  if (latest.groups && shallow(latest.inputs, inputs)) return latest.groups;
  latest.inputs = inputs;
  latest.groups = groupFleetQueues(servers, overviewOf);
  return latest.groups;
}
