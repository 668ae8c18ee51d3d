import {
  countsFailedJobs,
  isYoungerThan,
  MINUTE,
  QUEUE_NAMES,
  type QueueName,
  releaseIn,
  SECOND,
  type Server,
} from '@midwatch/core';
import type { CallOptions } from '@midwatch/client';
import { snapshotOf } from '../health';
import { runCheck } from '../health/background';
import type { Runtime } from '../runtime';
import { clientFor, installationKey } from '../servers';
import { queueHistoriesOf, recordFailedJobs } from './history';

/** Counts start when a round of checks ends, and rounds differ in length. */
const SLACK_MS = 10 * SECOND;
/** Queues that have had failures are counted with the fleet's checks, the others less often. */
const EVERY_MS = { withFailures: MINUTE - SLACK_MS, all: 5 * MINUTE - SLACK_MS };

/** Reads and records those of the counts that mean something on this server. */
export async function countFailedJobs(
  runtime: Runtime,
  server: Server,
  names: readonly QueueName[],
  options: CallOptions,
): Promise<void> {
  const release = releaseIn(snapshotOf(runtime, server.id));
  const only = names.filter((name) => release && countsFailedJobs(release, name));
  recordFailedJobs(
    runtime,
    server,
    await clientFor(runtime, server).failedJobs({ ...options, only }),
  );
}

export function countFailedJobsIfDue(runtime: Runtime, server: Server, now: number): void {
  const queryKey = installationKey(server, 'failedJobsRound');
  // Its data is the time at which every queue was last counted. A manual refresh invalidates it.
  const round = runtime.queryClient.getQueryState<number>(queryKey);
  const allCountedAt = round?.isInvalidated ? 0 : (round?.data ?? 0);
  const allAreDue = !isYoungerThan(EVERY_MS.all, allCountedAt, now);
  if (!allAreDue && isYoungerThan(EVERY_MS.withFailures, round?.dataUpdatedAt ?? 0, now)) return;

  void runCheck(runtime, queryKey, async (signal) => {
    const histories = queueHistoriesOf(runtime, server);
    const due = QUEUE_NAMES.filter(
      (name) => allAreDue || histories[name]?.failedCounts.at(-1)?.size,
    );
    await countFailedJobs(runtime, server, due, { lane: 'rest', signal });
    return allAreDue ? now : allCountedAt;
  });
}
