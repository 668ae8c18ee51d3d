import { addServer, queueOverviewOf, verdictOf, watchFleet, watchQueues } from '@midwatch/state';
import { environmentManager } from '@tanstack/react-query';
import { createStandInNetwork } from '../../server';
import { createTestRuntime } from '../support/runtime';

const stops = [];

export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  environmentManager.setIsServer(() => false);
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 7, 3), doNotFake: ['nextTick', 'queueMicrotask'] });
});

afterEach(() => {
  stops.splice(0).forEach((stop) => stop());
  jest.useRealTimers();
});

/** Watches as Home does, and lets the first checks finish. */
export async function watch(runtime, server) {
  const own = [watchFleet(runtime), watchQueues(runtime)];
  const stop = () => own.splice(0).forEach((each) => each());
  stops.push(stop);
  await pass(500);
  const overview = () => queueOverviewOf(runtime, server, Date.now());
  return {
    runtime,
    server,
    stop,
    overview,
    queue: (name) => overview().reports.find((report) => report.name === name),
    status: () => verdictOf(runtime, server).status,
  };
}

export function save(runtime, { endpoint, projectId, key }, details = {}) {
  return addServer(
    runtime,
    { name: 'Shop', kind: 'selfHosted', endpoint, projectId, ...details },
    key,
  );
}

/** One stand-in, saved and watched. */
export async function watchStandIn(options, details) {
  const network = createStandInNetwork();
  const standIn = network.add('shop.test', options);
  const runtime = createTestRuntime({ fetch: network.fetch, isPro: true });
  const asked = (route) => standIn.requests.filter(({ path }) => path.includes(route)).length;
  return {
    network,
    standIn,
    asked,
    ...(await watch(runtime, await save(runtime, standIn, details))),
  };
}
