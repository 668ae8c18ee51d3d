import type { CallOptions, ServerReader } from '@midwatch/client';
import {
  isBadDepth,
  isYoungerThan,
  mergeDepths,
  type QueueDepth,
  type QueueName,
  type Server,
} from '@midwatch/core';
import { skipToken } from '@tanstack/react-query';
import { recordQueueDepths } from '../queues/history';
import type { Runtime } from '../runtime';
import { clientFor, findServer, installationKey } from '../servers';
import { isChecking, shareCheck } from './background';
import { isPaused, pauseChecks, projectsBeside, updateSnapshot } from './snapshots';

type DepthOptions = NonNullable<Parameters<ServerReader['queues']>[0]>;

/** An installation's latest depths, which each of its projects takes at the end of a round. */
interface Reading {
  queues: QueueDepth[];
  queuesReadAt: number;
}

export function readingOf({ queryClient }: Runtime, server: Server): Reading | undefined {
  return queryClient.getQueryData(installationKey(server, 'depths'));
}

function keepReading({ queryClient }: Runtime, server: Server, reading: Reading): void {
  const queryKey = installationKey(server, 'depths');
  queryClient
    .getQueryCache()
    .build(queryClient, { queryKey, queryFn: skipToken, gcTime: Infinity });
  queryClient.setQueryData(queryKey, reading);
}

function showDepths(runtime: Runtime, projects: Server[], depths: QueueDepth[]): void {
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

/** The queues share one Redis, so after one timeout the rest would each only hold a worker too. */
async function askUntilOneHangs(
  client: ServerReader,
  { signal, onDepth, ...options }: DepthOptions,
): Promise<QueueDepth[]> {
  const remaining = new AbortController();
  const stop = (): void => remaining.abort();
  if (signal?.aborted) stop();
  signal?.addEventListener('abort', stop);
  const blameTimeout = (depth: QueueDepth): QueueDepth =>
    depth.state === 'failed' && depth.failure.kind === 'cancelled'
      ? { ...depth, failure: { kind: 'timeout' } }
      : depth;

  const depths = await client.queues({
    ...options,
    signal: remaining.signal,
    onDepth: (depth) => {
      if (depth.state === 'failed' && depth.failure.kind === 'timeout') stop();
      onDepth?.(blameTimeout(depth));
    },
  });
  signal?.removeEventListener('abort', stop);
  return depths.map(blameTimeout);
}

function holdsJobs(depth: QueueDepth): boolean {
  return depth.state === 'read' && depth.size > 0;
}

/** Shows bad news as it arrives. Null if the read was cut short, which says nothing of the queues. */
async function readDepths(
  runtime: Runtime,
  server: Server,
  options: DepthOptions,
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
      showDepths(runtime, projectsBeside(runtime, server), [depth]);
    }
  };

  const depths = await askUntilOneHangs(clientFor(runtime, server), { ...options, onDepth });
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
  const before = readingOf(runtime, server)?.queuesReadAt;
  if (before !== undefined && isYoungerThan(maxAgeMs, before, Date.now())) return true;

  return shareCheck(runtime, server, 'queues', async (signal) => {
    const queues = await readDepths(runtime, server, { lane: 'queues', signal });
    if (!queues) return false;
    const reading = { queues, queuesReadAt: Date.now() };
    keepReading(runtime, server, reading);
    for (const { id } of idleProjects(runtime, server)) {
      updateSnapshot(runtime, id, (known) => ({ ...known, ...reading }));
    }
    return true;
  });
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
  const reading = readingOf(runtime, server);
  if (reading)
    keepReading(runtime, server, { ...reading, queues: mergeDepths(reading.queues, depths) });
  showDepths(runtime, idleProjects(runtime, server), depths);
  return depths;
}
