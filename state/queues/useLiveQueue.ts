import { isYoungerThan, type QueueName, SECOND, type Server } from '@midwatch/core';
import { useQuery } from '@tanstack/react-query';
import { BACKGROUND_CHECK, isFailing, sampleQueues, useVerdict } from '../health';
import { useRuntime } from '../runtime';
import { installationKey } from '../servers';
import { countFailedJobs } from './failedJobs';
import { queueHistoriesOf } from './history';

const EVERY_MS = { size: 5 * SECOND, failedJobs: 14 * SECOND };

/** Samples one queue every 5 s while it is on show. Gives false where its server must be spared. */
export function useLiveQueue(server: Server, name: QueueName, onShow: boolean): boolean {
  const runtime = useRuntime();
  const isLive = !useVerdict(server).stale && !isFailing(runtime, server);

  useQuery({
    queryKey: installationKey(server, 'liveQueue', name),
    queryFn: async ({ signal }) => {
      await sampleQueues(runtime, server, [name], { signal });
      const counted = queueHistoriesOf(runtime, server)[name]?.failedCounts.at(-1);
      if (!isYoungerThan(EVERY_MS.failedJobs, counted?.at ?? 0, Date.now())) {
        await countFailedJobs(runtime, server, [name], { signal });
      }
      return null;
    },
    enabled: onShow && isLive,
    refetchInterval: EVERY_MS.size,
    staleTime: EVERY_MS.size,
    meta: BACKGROUND_CHECK,
  });
  return isLive;
}
