import {
  type Failure,
  NEVER_CHECKED,
  pauseLeftMs,
  type Server,
  type Snapshot,
  snapshotSchema,
  withPause,
} from '@midwatch/core';
import { type QueryObserverOptions, replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { type Runtime, useRuntime } from '../runtime';
import { findServer, serverKey, serverRecord, serversOf } from '../servers';
import { readRecord, writeRecordOrDrop } from '../storage';
import { cachedState, keptQuery } from './cache';

const SNAPSHOT = 'snapshot';

/**
 * Checks write to it answer by answer. Their timer runs on a query of its own, because each write
 * to a query restarts its interval, and a queue sampled every 5 s would put the services off for ever.
 */
function snapshotQuery(runtime: Runtime, serverId: string): QueryObserverOptions<Snapshot> {
  return {
    ...keptQuery<Snapshot>(serverKey(serverId, SNAPSHOT)),
    initialData: () =>
      readRecord(runtime, serverRecord(serverId, SNAPSHOT), snapshotSchema) ?? NEVER_CHECKED,
  };
}

export function snapshotOf(runtime: Runtime, serverId: string): Snapshot {
  const { queryClient } = runtime;
  const cached = cachedState<Snapshot>(runtime, serverKey(serverId, SNAPSHOT))?.data;
  if (cached || !findServer(runtime, serverId)) return cached ?? NEVER_CHECKED;
  const seeded = queryClient.getQueryCache().build(queryClient, snapshotQuery(runtime, serverId));
  return seeded.state.data ?? NEVER_CHECKED;
}

/** Observes only: it never asks the server. */
export function useSnapshot(server: Server): Snapshot {
  return useQuery(snapshotQuery(useRuntime(), server.id)).data ?? NEVER_CHECKED;
}

export function updateSnapshot(
  runtime: Runtime,
  serverId: string,
  change: (snapshot: Snapshot) => Snapshot,
): void {
  if (!findServer(runtime, serverId)) return;
  const before = snapshotOf(runtime, serverId);
  const after = replaceEqualDeep(before, change(before));
  if (after === before) return;
  runtime.queryClient.setQueryData(serverKey(serverId, SNAPSHOT), after);
  writeRecordOrDrop(runtime, serverRecord(serverId, SNAPSHOT), snapshotSchema.parse(after));
}

/** The saved projects of this server's installation, itself included. */
export function projectsBeside(runtime: Runtime, { endpoint, kind }: Server): Server[] {
  return serversOf(runtime)
    .getState()
    .filter((other) => other.endpoint === endpoint && other.kind === kind);
}

/** Notes a 429, so that this server's health checks wait as it was told. */
export function pauseChecks(runtime: Runtime, server: Server, failure: Failure): void {
  updateSnapshot(runtime, server.id, (snapshot) => withPause(snapshot, failure, Date.now()));
}

export function isPaused(runtime: Runtime, server: Server): boolean {
  return pauseLeftMs(snapshotOf(runtime, server.id), Date.now()) > 0;
}
