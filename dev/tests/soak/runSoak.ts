import { setMaxListeners } from 'node:events';
import { inspect } from 'node:util';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { MINUTE, SECOND } from '@midwatch/core';
import { addServer, verdictOf, watchFleet, watchQueues, watchRunCounts } from '@midwatch/state';
import { cachedCounts } from '@midwatch/state/runs/counts';
import { environmentManager } from '@tanstack/react-query';

import { createTestRuntime } from '../support/runtime';
import { FAILED_RUNS, faultyFleet, KEY_PATTERN } from './faultyFleet';
import { trafficMeter } from './trafficMeter';

const SEED = Number(process.env.SOAK_SEED ?? 1);
/** By then a verdict has been renewed, or says that it is stale. */
const TIME_TO_NOTICE = 2 * MINUTE + 20 * SECOND;
/** Long enough for every count of failed runs to be taken again. */
const CALM_MINUTES = 6;

function judge(runtime, { server, ill, spell }, findings) {
  const { status, stale } = verdictOf(runtime, server);
  const overdue = spell.rulesOutHealthy && Date.now() - spell.since > TIME_TO_NOTICE;
  const place = `${server.name}: ${spell.name}`;
  findings.statuses.add(status);
  if (status === 'healthy' && (ill || (overdue && !stale))) findings.falseHealthy.add(place);

  const counts = cachedCounts(runtime, server);
  const [count] = counts?.functions ?? [];
  const claimsToKnow = counts && !counts.failure && !count?.failure;
  if (claimsToKnow && count?.tally.failed !== FAILED_RUNS) findings.wrongCounts.add(place);
}

function hasRecovered(runtime, { server, ill }) {
  const { status, stale } = verdictOf(runtime, server);
  const counted = cachedCounts(runtime, server)?.functions[0]?.tally;
  return counted && !stale && (ill || status === 'healthy');
}

function keysKeptBy({ queryClient, services }) {
  const cached = queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey, state }) => [queryKey, state.data, inspect(state.error, { depth: null })]);
  return JSON.stringify([cached, [...services.storage.records]]).match(KEY_PATTERN) ?? [];
}

function footprint(runtime, members) {
  for (const { standIn } of members) standIn.requests.length = 0;
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
  return {
    heap: process.memoryUsage().heapUsed,
    queries: runtime.queryClient.getQueryCache().getAll().length,
    timers: jest.getTimerCount(),
  };
}

/** Runs the app's checks against a faulty fleet, in simulated time. The last minutes are calm. */
export async function runSoak({ servers, minutes, delayMs = 0, makeOperator = null }) {
  jest.useFakeTimers({
    now: Date.UTC(2027, 0, 7, 3),
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
  // A round's queue checks share one signal, and Node takes more than ten listeners for a leak.
  setMaxListeners(32);
  environmentManager.setIsServer(() => false);
  const logs = ['log', 'info', 'warn', 'error'].map((level) => jest.spyOn(console, level));

  const { members, ...fleet } = faultyFleet({ seed: SEED, servers, delayMs });
  const meter = trafficMeter(fleet.fetch);
  const runtime = createTestRuntime({ fetch: meter.fetch, isPro: true });
  for (const member of members) {
    member.server = await addServer(runtime, member.details, member.standIn.key);
  }
  const stops = [watchFleet, watchQueues, watchRunCounts].map((watch) => watch(runtime));
  const findings = { statuses: new Set(), falseHealthy: new Set(), wrongCounts: new Set() };
  const keysKept = [];

  async function live(forMinutes: number, operator?) {
    for (let second = 1; second <= forMinutes * 60; second += 1) {
      fleet.moveOn();
      await operator?.act();
      jest.advanceTimersByTime(SECOND);
      await new Promise((resolve) => setImmediate(resolve));
      if (operator || second % 10 === 0) members.forEach((one) => judge(runtime, one, findings));
      if (second % (operator ? 5 : 60) === 0) keysKept.push(...keysKeptBy(runtime));
    }
    return footprint(runtime, members);
  }

  const operator = makeOperator?.(runtime, members, SEED);
  const early = await live((minutes - CALM_MINUTES) / 2, operator);
  const late = await live((minutes - CALM_MINUTES) / 2, operator);
  operator?.rest();
  fleet.calmDown();
  await live(CALM_MINUTES);

  const result = {
    ...findings,
    keysKept,
    early,
    late,
    logged: logs.flatMap((log) => log.mock.calls),
    unrecovered: members.filter((one) => !hasRecovered(runtime, one)).map((one) => one.server.name),
    traffic: members.map(({ server, standIn }) => ({
      name: server.name,
      version: standIn.state.version,
      ...meter.trafficTo(server.endpoint),
    })),
  };
  stops.forEach((stop) => stop());
  runtime.queryClient.clear();
  jest.restoreAllMocks().useRealTimers();
  return result;
}
