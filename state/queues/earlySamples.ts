import {
  isYoungerThan,
  MINUTE,
  QUEUE_NAMES,
  SECOND,
  type Server,
  wantsEarlySample,
} from '@midwatch/core';
import { sampleQueues } from '../health';
import type { Runtime } from '../runtime';
import { installationKey } from '../servers';
import { queueHistoriesOf } from './history';
import { startJob } from './jobs';

/** With the watch's one-second tick, samples come about five seconds apart. */
const SPACING_MS = 4.5 * SECOND;
const MOST_A_MINUTE = 3;

/** Samples the queues whose course is not yet plain, so that it shows within 20 seconds. */
export function sampleEarlyIfDue(runtime: Runtime, server: Server, now: number): void {
  const queryKey = installationKey(server, 'earlySamples');
  // Its data is the times of the latest early rounds.
  const rounds = (runtime.queryClient.getQueryData<number[]>(queryKey) ?? []).filter((at) =>
    isYoungerThan(MINUTE, at, now),
  );
  const isTooSoon = (at = 0): boolean => isYoungerThan(SPACING_MS, at, now);
  if (rounds.length >= MOST_A_MINUTE || isTooSoon(rounds.at(-1))) return;

  const histories = queueHistoriesOf(runtime, server);
  const due = QUEUE_NAMES.filter((name) => {
    const samples = histories[name]?.samples ?? [];
    return !isTooSoon(samples.at(-1)?.at) && wantsEarlySample(samples, now);
  });
  if (due.length === 0) return;

  startJob(runtime, queryKey, async (options) => {
    await sampleQueues(runtime, server, due, options);
    return [...rounds, now];
  });
}
