import { addServer, refreshServers, snapshotOf, verdictOf, watchFleet } from '@midwatch/state';
import { environmentManager } from '@tanstack/react-query';
import { setMaxListeners } from 'node:events';
import { createStandInNetwork } from '../../server';
import { createTestRuntime } from '../support/runtime';

export const START = Date.UTC(2027, 0, 7, 3);
export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

const stops = [];

beforeEach(() => {
  setMaxListeners(32);
  environmentManager.setIsServer(() => false);
  jest.useFakeTimers({ now: START, doNotFake: ['nextTick', 'queueMicrotask'] });
});

afterEach(() => {
  stops.splice(0).forEach((stop) => stop());
  jest.useRealTimers();
});

/** A fault for the routes that match, and none for the rest. */
export const on = (route: RegExp, fault) => (request) => (route.test(request.path) ? fault : null);
export const json = (status, body) => ({ status, body: JSON.stringify(body) });

export function createFleet({
  delayMs = 0,
  network = createStandInNetwork({ delayMs }),
  ...services
} = {}) {
  const runtime = createTestRuntime({ fetch: network.fetch, isPro: true, ...services });

  function follow(server, standIn) {
    const verdict = () => verdictOf(runtime, server);
    return {
      runtime,
      server,
      standIn,
      verdict,
      snapshot: () => snapshotOf(runtime, server.id),
      /** Such as "down: failing backlog". */
      says: () =>
        [`${verdict().status}:`, ...verdict().reasons.map(({ type }) => type)]
          .join(' ')
          .replace(/:$/, ''),
      asked: (route = /./) => standIn.requests.filter(({ path }) => route.test(path)).length,
      refresh: async (waitMs = 100) => {
        void refreshServers(runtime, [server]);
        await pass(waitMs);
      },
    };
  }

  async function save(standIn, { key = standIn.key, ...details } = {}) {
    const { endpoint, projectId } = standIn;
    const kind = standIn.state?.version === 'cloud' ? 'cloud' : 'selfHosted';
    const record = { name: 'Shop', kind, endpoint, projectId, ...details };
    return follow(await addServer(runtime, record, key), standIn);
  }

  return {
    runtime,
    network,
    follow,
    save,
    add: (host, options, details) => save(network.add(host, options), details),
    watch: async (waitMs = 100) => {
      stops.push(watchFleet(runtime));
      await pass(waitMs);
    },
    stop: () => stops.pop()(),
  };
}

/** One stand-in, saved and watched, with its first round over unless something hangs. */
export async function watchOne(options = {}, details = {}) {
  const fleet = createFleet();
  const one = await fleet.add('shop.test', options, details);
  await fleet.watch();
  return { ...one, fleet };
}
