import { createAppwriteClients, DEADLINE_MS } from '@midwatch/client';
import { HOUR, MINUTE, SECOND, SERVICE_NAMES } from '@midwatch/core';
import { createStandInNetwork, makeProject } from '../../server';
import { connection, failureFrom, kindFrom, makerOver } from './clients';

const ROUND_TRIP = 100;

function setUp(options?) {
  const network = createStandInNetwork({ delayMs: ROUND_TRIP });
  const host = network.add('appwrite.test', { projects: { other: makeProject() }, ...options });
  const elsewhere = network.add('elsewhere.test');
  const makeClient = makerOver(network.fetch);
  return {
    ...host,
    client: makeClient(connection()),
    neighbour: makeClient(connection({ projectId: 'other' })),
    stranger: makeClient(connection({ endpoint: elsewhere.endpoint })),
  };
}

/** Runs the fake clock until `call` settles. */
async function finished(call) {
  let settled = false;
  const outcome = call.finally(() => (settled = true));
  outcome.catch(() => {});
  await jest.advanceTimersByTimeAsync(0);
  while (!settled) await jest.advanceTimersByTimeAsync(ROUND_TRIP / 2);
  return outcome;
}

const checkServices = (client, options?) =>
  SERVICE_NAMES.map((service) => client.health(service, { lane: 'services', ...options }));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'], now: 1.8e12 }));
afterEach(() => jest.useRealTimers());

it('starts no deadline while the platform would hold the request back', async () => {
  const network = createStandInNetwork({ delayMs: ROUND_TRIP });
  let [open, mostOpen] = [0, 0];
  const makeClient = createAppwriteClients({
    fetch: (url, init) => {
      mostOpen = Math.max(mostOpen, (open += 1));
      return network.fetch(url, init).finally(() => (open -= 1));
    },
    allowLoopbackHttp: false,
    platform: 'android',
  });
  const clients = Array.from({ length: 21 }, (_, at) => {
    const { endpoint } = network.add(`s${at}.test`, { fault: at < 20 ? 'hang' : null });
    return makeClient(connection({ endpoint }));
  });
  const checks = await finished(Promise.allSettled(clients.flatMap((one) => checkServices(one))));
  expect(mostOpen).toBeLessThan(64);
  expect(checks.at(-1).value).toMatchObject({ status: 'pass', roundTripMs: ROUND_TRIP });
});

it('sends no more counts of failed jobs once one has hung', async () => {
  const { client, requests } = setUp({ fault: 'hang' });
  const only = ['mails', 'builds', 'webhooks', 'deletes', 'messaging', 'migrations'];
  expect(await finished(client.failedJobs({ lane: 'rest', only }))).toEqual({});
  expect(requests).toHaveLength(4);
});

describe('a host’s slots', () => {
  it('go to services, then queues, then the rest, across its projects', async () => {
    const { client, neighbour, requests } = setUp();
    await finished(
      Promise.all([
        ...checkServices(client),
        client.listFunctions({ lane: 'rest' }),
        client.queues({ lane: 'queues', only: ['mails'] }),
        neighbour.health('db', { lane: 'services' }),
      ]),
    );
    expect(requests.slice(4).map(({ path }) => path)).toEqual([
      '/v1/health/db',
      '/v1/health/queue/mails',
      '/v1/functions',
    ]);
  });

  it('hold up neither a tap nor another host, and a deadline starts when its request leaves', async () => {
    const hangs = ({ headers, path }) =>
      headers['x-appwrite-project'] === 'demo' && path.includes('health') ? 'hang' : null;
    const { client, neighbour, stranger } = setUp({ fault: hangs });
    const start = Date.now();
    const hanging = Promise.all(checkServices(client).map(kindFrom));
    const waiting = neighbour.health('db', { lane: 'services' });

    await finished(Promise.all([client.listUsers(), ...checkServices(stranger)]));
    expect(Date.now() - start).toBe(ROUND_TRIP);
    expect(await finished(hanging)).toEqual(Array(4).fill('timeout'));
    expect(Date.now() - start).toBe(DEADLINE_MS);
    expect(await finished(waiting)).toMatchObject({ status: 'pass', roundTripMs: ROUND_TRIP });
  });

  it('let a caller drop its waiting checks once its services have all timed out', async () => {
    const { client, requests, state } = setUp({ fault: 'hang' });
    const round = new AbortController();
    const services = Promise.allSettled(checkServices(client)).then(() => round.abort());
    await finished(
      Promise.all([services, client.queues({ lane: 'queues', signal: round.signal })]),
    );
    await jest.advanceTimersByTimeAsync(SECOND);
    expect(requests).toHaveLength(4);

    state.fault = null;
    const start = Date.now();
    await finished(Promise.all(checkServices(client)));
    expect(Date.now() - start).toBe(ROUND_TRIP);
  });
});

describe('queues', () => {
  it.each([
    ['1.5.11', 'usageDump', 'statsUsage'],
    ['1.8.1', 'statsUsage', 'executions'],
    ['1.9.6', 'executions', 'usage'],
  ])(
    'of %s include %s but not %s, with no slot left idle for the version',
    async (version, has, lacks) => {
      const { client, requests } = setUp({ version });
      const start = Date.now();
      const [, depths] = await finished(
        Promise.all([client.ping({ lane: 'services' }), client.queues({ lane: 'queues' })]),
      );
      const names = depths.filter(({ state }) => state === 'read').map(({ name }) => name);
      expect(names).toContain(has);
      expect(names).not.toContain(lacks);
      expect(requests).toHaveLength(names.length + 1);
      expect(Date.now() - start).toBe(Math.ceil(requests.length / 4) * ROUND_TRIP);
    },
  );

  it('are all tried when the version cannot be read', async () => {
    const fault = ({ path }) => (path.endsWith('version') ? 'reset' : null);
    const { client } = setUp({ fault, queues: { executions: 4000 } });
    expect(await finished(client.queues())).toContainEqual({
      name: 'executions',
      state: 'read',
      size: 4000,
    });
  });

  it('that Appwrite lacks are asked for once, by any project', async () => {
    const { client, neighbour, requests } = setUp({ version: 'main' });
    await finished(client.ping());
    await finished(client.queues());
    requests.length = 0;
    const depths = await finished(neighbour.queues());
    expect(new Set(depths.map(({ state }) => state))).toEqual(new Set(['notReported']));
    expect(requests).toEqual([]);
  });

  const proxy404 = { status: 404, body: '404 page not found' };
  const appwrite404 = { status: 404, body: '{"type":"general_route_not_found"}' };

  it.each([
    ['a proxy, while the services pass', proxy404, (client) => client.health('db')],
    ['Appwrite, while no route answers', appwrite404, async () => {}],
    ['Appwrite, on a route that has answered', appwrite404, (client) => client.queues()],
  ])('are asked for again after a passing 404 from %s', async (_source, fault, before) => {
    const { client, state } = setUp({ queues: { mails: 4000 } });
    await finished(before(client));
    state.fault = fault;
    await finished(client.queues());
    state.fault = null;
    expect(await finished(client.queues({ only: ['mails'] }))).toMatchObject([{ size: 4000 }]);
  });
});

describe('a 429', () => {
  const inFiveMinutes = new Date(1.8e12 + 5 * MINUTE);
  const date = new Date(1.8e12).toUTCString();

  it.each([
    [{ 'retry-after': '90' }, 90 * SECOND],
    [{ date, 'retry-after': inFiveMinutes.toUTCString() }, 5 * MINUTE],
    [{ date, 'x-ratelimit-reset': String(inFiveMinutes.getTime() / SECOND) }, 5 * MINUTE],
    [{ 'retry-after': 'soon' }, MINUTE],
    [{ 'retry-after': '99999999' }, HOUR],
  ])('with %j is waited out', async (headers, wait) => {
    const { client, state, requests } = setUp({ fault: { status: 429, body: '', headers } });
    expect(await finished(failureFrom(client.health('db')))).toMatchObject({ retryAfterMs: wait });
    state.fault = null;

    jest.advanceTimersByTime(wait - SECOND);
    expect(await failureFrom(client.listUsers())).toEqual({
      kind: 'rateLimited',
      retryAfterMs: SECOND,
    });
    expect(requests).toHaveLength(1);
    jest.advanceTimersByTime(SECOND);
    expect(await finished(client.health('db'))).toMatchObject({ status: 'pass' });
  });

  it.each([
    ['a proxy pauses the host', 'Too Many Requests', 'rejected'],
    ['Appwrite pauses one project', '{"type":"general_rate_limit_exceeded"}', 'fulfilled'],
  ])('from %s', async (_source, body, status) => {
    const { client, neighbour, stranger, state } = setUp({ fault: { status: 429, body } });
    await finished(kindFrom(client.health('db')));
    state.fault = null;
    const others = await finished(
      Promise.allSettled([neighbour.health('db'), stranger.health('db')]),
    );
    expect(others).toMatchObject([{ status }, { status: 'fulfilled' }]);
  });
});
