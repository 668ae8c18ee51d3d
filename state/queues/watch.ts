import type { Server } from '@midwatch/core';
import { isAnswering, isChecking, isFailing, snapshotOf } from '../health';
import { ownerOf } from '../health/cache';
import { mayAsk, presenceOf, type Runtime } from '../runtime';
import { findServer } from '../servers';
import { EARLY_INTERVAL_MS, sampleEarlyIfDue } from './earlySamples';
import { countFailedJobsIfDue } from './failedJobs';

/** Its verdict is in, and it is well enough for more questions. */
function hasRoom(runtime: Runtime, server: Server): boolean {
  return (
    server.kind === 'selfHosted' &&
    snapshotOf(runtime, server.id).queuesReadAt !== null &&
    !isChecking(runtime, server) &&
    isAnswering(runtime, server) &&
    !isFailing(runtime, server)
  );
}

/** Takes early samples and counts failed jobs, until the returned function is called. */
export function watchQueues(runtime: Runtime): () => void {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  // Both jobs are kept by installation, so its second project finds nothing left to do.
  function doWhatIsDue(serverId: string): void {
    const server = findServer(runtime, serverId);
    if (!server || !mayAsk(presenceOf(runtime).getState()) || !hasRoom(runtime, server)) return;
    countFailedJobsIfDue(runtime, server, Date.now());
    if (!sampleEarlyIfDue(runtime, server, Date.now()) || timers.has(serverId)) return;
    const lookAgain = (): void => {
      timers.delete(serverId);
      doWhatIsDue(serverId);
    };
    timers.set(serverId, setTimeout(lookAgain, EARLY_INTERVAL_MS));
  }

  const unsubscribe = runtime.queryClient.getQueryCache().subscribe((event) => {
    const hasEnded =
      event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
    if (hasEnded) doWhatIsDue(ownerOf(event.query.queryKey));
  });
  return () => {
    unsubscribe();
    timers.forEach((timer) => clearTimeout(timer));
  };
}
