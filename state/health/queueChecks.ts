import type { CallOptions, QueueOptions } from '@midwatch/client';
import {
  isBadDepth,
  isYoungerThan,
  mergeDepths,
  type QueueDepth,
  type QueueName,
  type Server,
  type Snapshot,
} from '@midwatch/core';
import { recordQueueDepths } from '../queues/history';
import type { Runtime } from '../runtime';
import { clientFor, findServer, installationKey } from '../servers';
import { isChecking, runCheck } from './background';
import { cachedState, keep } from './cache';
import { isPaused, pauseChecks, projectsBeside, updateSnapshot } from './snapshots';

/** An installation's latest depths, which each of its projects takes at the end of a round. */
type Reading = Pick<Snapshot, 'queues' | 'queuesReadAt'>;

const READING = 'depths';
const NOT_READ: Reading = { queues: [], queuesReadAt: null };

export function readingOf(runtime: Runtime, server: Server): Reading {
  return cachedState<Reading>(runtime, installationKey(server, READING))?.data ?? NOT_READ;
}

/** Adds single depths to the installation's reading, and shows them for `projects` at once. */
function showDepths(
  runtime: Runtime,
  server: Server,
  depths: QueueDepth[],
  projects: Server[],
): void {
  const { queues, queuesReadAt } = readingOf(runtime, server);
  keep(runtime, installationKey(server, READING), {
    queues: mergeDepths(queues, depths),
    queuesReadAt,
  });
  for (const { id } of projects) {
    updateSnapshot(runtime, id, (known) => ({
      ...known,
      queues: mergeDepths(known.queues, depths),
    }));
  }
}

/** A project in mid-round takes good news only when its services have answered too. */
function idleProjects(runtime: Runtime, server: Server): Server[] {
  return projectsBeside(runtime, server).filter((project) => !isChecking(runtime, project));
}

function holdsJobs(depth: QueueDepth): boolean {
  return depth.state === 'read' && depth.size > 0;
}

/** Shows bad news as it arrives. Null if the read was cut short, which says nothing of the queues. */
async function readDepths(
  runtime: Runtime,
  server: Server,
  options: QueueOptions,
): Promise<QueueDepth[] | null> {
  const isWanted = (): boolean =>
    !options.signal?.aborted && findServer(runtime, server.id) !== undefined;
  let rateLimited = false;
  const onDepth = (depth: QueueDepth): void => {
    // A rate needs the exact time of each sample. Empty queues have none, and are recorded together.
    if (holdsJobs(depth) && isWanted()) recordQueueDepths(runtime, server, [depth]);
    if (depth.state === 'failed' && depth.failure.kind === 'rateLimited') {
      rateLimited = true;
      for (const project of projectsBeside(runtime, server)) {
        pauseChecks(runtime, project, depth.failure);
      }
    } else if (isBadDepth(depth) && isWanted()) {
      showDepths(runtime, server, [depth], projectsBeside(runtime, server));
    }
  };

  const depths = await clientFor(runtime, server).queues({ ...options, onDepth });
  if (rateLimited || !isWanted()) return null;
  recordQueueDepths(
    runtime,
    server,
    depths.filter((depth) => !holdsJobs(depth)),
  );
  return depths;
}

/** Reads every queue, unless a project beside this one has within `maxAgeMs`. False if cut short. */
export async function checkQueues(
  runtime: Runtime,
  server: Server,
  maxAgeMs: number,
): Promise<boolean> {
  const before = readingOf(runtime, server);
  if (isYoungerThan(maxAgeMs, before.queuesReadAt ?? 0, Date.now())) return true;

  const completed = await runCheck(runtime, installationKey(server, 'queues'), async (signal) => {
    const queues = await readDepths(runtime, server, { lane: 'queues', signal });
    if (!queues) return false;
    // One slow queue holds up the others' answers, and a sample may have overtaken them.
    const newer = readingOf(runtime, server).queues.filter((one) => !before.queues.includes(one));
    const reading = { queues: mergeDepths(queues, newer), queuesReadAt: Date.now() };
    keep(runtime, installationKey(server, READING), reading);
    for (const { id } of idleProjects(runtime, server)) {
      updateSnapshot(runtime, id, (known) => ({ ...known, ...reading }));
    }
    return true;
  });
  return completed === true;
}

/** Reads some queues again, for every project of the installation. It never rejects. */
export async function sampleQueues(
  runtime: Runtime,
  server: Server,
  only: readonly QueueName[],
  options: CallOptions = {},
): Promise<QueueDepth[]> {
  if (server.kind === 'cloud' || isPaused(runtime, server)) return [];
  const answers = await readDepths(runtime, server, { ...options, only });
  if (!answers) return [];

  // A 404 counts only while the services pass: a proxy gives one when the server behind it is gone.
  const depths = answers.filter(({ state }) => state !== 'notReported');
  showDepths(runtime, server, depths, idleProjects(runtime, server));
  return depths;
}
