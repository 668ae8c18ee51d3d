import {
  isYoungerThan,
  MINUTE,
  QUEUE_NAMES,
  SECOND,
  type Server,
  wantsEarlySample,
} from '@midwatch/core';
import { sampleQueues } from '../health';
import { runCheck } from '../health/background';
import type { Runtime } from '../runtime';
import { installationKey } from '../servers';
import { queueHistoriesOf } from './history';

export const EARLY_INTERVAL_MS = 5 * SECOND;
const MOST_A_MINUTE = 3;

/**
 * Samples the queues whose course is not yet plain, so that it shows within 20 seconds. Tells
 * whether there are any, due now or not.
 */
export function sampleEarlyIfDue(runtime: Runtime, server: Server, now: number): boolean {
  const histories = queueHistoriesOf(runtime, server);
  const unclear = QUEUE_NAMES.filter((name) =>
    wantsEarlySample(histories[name]?.samples ?? [], now),
  );
  const due = unclear.filter(
    (name) => !isYoungerThan(EARLY_INTERVAL_MS / 2, histories[name]?.samples.at(-1)?.at ?? 0, now),
  );

  const queryKey = installationKey(server, 'earlySamples');
  // Its data is the times of the latest early rounds.
  const rounds = (runtime.queryClient.getQueryData<number[]>(queryKey) ?? []).filter((at) =>
    isYoungerThan(MINUTE, at, now),
  );
  if (due.length > 0 && rounds.length < MOST_A_MINUTE) {
    void runCheck(runtime, queryKey, async (signal) => {
      await sampleQueues(runtime, server, due, { lane: 'rest', signal });
      return [...rounds, now];
    });
  }
  return unclear.length > 0;
}
