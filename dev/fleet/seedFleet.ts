import { QUEUE_NAMES, type Server } from '@midwatch/core';
import {
  addServer,
  readRecord,
  removeServer,
  serversOf,
  writeRecordOrNotify,
  type Runtime,
} from '@midwatch/state';
import { z } from 'zod/v3';

import { seedQueueHistory } from '../queue-history';
import { endpointOf, readGauge } from '../server';
import { DEMO_KEY } from './demoKey';
import { demoClock } from './hosts';
import { DEMO_SERVERS, FLEET_SIZES, type DemoServer, type FleetSize } from './servers';

const START_RECORD = 'dev/demo-start';

/** The demo project that a saved server points at, whether it was seeded or added by hand. */
export function demoBehind({ endpoint, projectId }: Server): DemoServer | undefined {
  return DEMO_SERVERS.find(
    (demo) => demo.projectId === projectId && endpointOf(demo.host) === endpoint,
  );
}

function seedHistory(runtime: Runtime, server: Server, demo: DemoServer): void {
  const { queues = {}, failedJobs = {} } = demo.switches?.(demoClock.start) ?? {};
  const past = QUEUE_NAMES.filter((name) => name in queues || name in failedJobs).map((name) => [
    name,
    {
      sizeAt: (at: number) => readGauge(queues[name], at),
      failedAt: (at: number) => readGauge(failedJobs[name], at),
    },
  ]);
  if (past.length > 0) {
    seedQueueHistory(runtime, server, Object.fromEntries(past), demo.watchedMinutes);
  }
}

/** Saves those of the fleet's servers that are not saved yet. */
export async function addDemoServers(runtime: Runtime, size: FleetSize): Promise<void> {
  const saved = serversOf(runtime).getState().map(demoBehind);
  for (const demo of DEMO_SERVERS.slice(0, FLEET_SIZES[size])) {
    if (saved.includes(demo)) continue;
    const { name, host, projectId, version } = demo;
    const kind = version === 'cloud' ? 'cloud' : 'selfHosted';
    const endpoint = endpointOf(host);
    const server = await addServer(runtime, { name, kind, endpoint, projectId }, DEMO_KEY);
    if (kind === 'selfHosted') seedHistory(runtime, server, demo);
  }
}

export async function clearDemoServers(runtime: Runtime): Promise<void> {
  const demoServers = serversOf(runtime).getState().filter(demoBehind);
  await Promise.all(demoServers.map((server) => removeServer(runtime, server)));
}

/** Call it at every launch. Unasked, only the very first one seeds, so that cleared servers stay away. */
export async function seedFleet(runtime: Runtime, asked?: FleetSize): Promise<void> {
  const start = readRecord(runtime, START_RECORD, z.number());
  demoClock.start = start ?? Date.now();
  const size = asked ?? (start === null ? 'small' : 'none');
  if (start === null) writeRecordOrNotify(runtime, START_RECORD, demoClock.start);
  if (serversOf(runtime).getState().length === 0) await addDemoServers(runtime, size);
}
