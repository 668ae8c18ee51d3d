import { SECOND, type Server } from '@midwatch/core';
import { partialMatchKey } from '@tanstack/react-query';
import { isAnswering, isChecking, isFailing, snapshotOf } from '../health';
import { mayAsk, presenceOf, type Runtime } from '../runtime';
import { serverKey, serversOf } from '../servers';
import { sampleEarlyIfDue } from './earlySamples';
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

/** Both jobs are kept by installation, so its second project finds nothing left to do. */
function doWhatIsDue(runtime: Runtime, server: Server): void {
  if (!mayAsk(presenceOf(runtime).getState()) || !hasRoom(runtime, server)) return;
  sampleEarlyIfDue(runtime, server, Date.now());
  countFailedJobsIfDue(runtime, server, Date.now());
}

/** Takes early samples and counts failed jobs, until the returned function is called. */
export function watchQueues(runtime: Runtime): () => void {
  const servers = serversOf(runtime);
  const timer = setInterval(() => {
    for (const server of servers.getState()) doWhatIsDue(runtime, server);
  }, SECOND);
  // What waits for a round of health checks starts as it ends, not at the next tick.
  const unsubscribe = runtime.queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) return;
    const checked = servers
      .getState()
      .find(({ id }) => partialMatchKey(event.query.queryKey, serverKey(id)));
    if (checked) doWhatIsDue(runtime, checked);
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
