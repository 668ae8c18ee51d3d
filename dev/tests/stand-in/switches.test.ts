import { createAppwriteClients } from '@midwatch/client';
import { MINUTE } from '@midwatch/core';

import {
  badDeploy,
  createStandIn,
  createStandInNetwork,
  deadWorker,
  drain,
  makeFunction,
  makeProject,
  makeRun,
  makeUser,
  noisy,
  pileUp,
  readGauge,
  TEST_KEY,
} from '../../server';
import { listen } from '../../server/listen';

function clientOn({ fetch }, { endpoint = 'https://a.test/v1', projectId = 'demo' } = {}) {
  const makeClient = createAppwriteClients({ fetch, allowLoopbackHttp: true });
  return makeClient({ endpoint, projectId, readKey: async () => TEST_KEY });
}

const failureKind = (call) => call.then(String, (error) => error.failure.kind);

describe('wire faults', () => {
  const standIn = createStandIn();
  let socket;
  beforeAll(async () => (socket = await listen(standIn)));
  afterAll(() => socket.close());

  test.each([
    ['reset', 'unreachable'],
    ['lostReply', 'unreachable'],
    ['truncate', 'unreadable'],
    ['redirect', 'redirect'],
    ['rateLimit', 'rateLimited'],
    ['html', 'webPage'],
    ['wrongShape', 'unreadable'],
  ])('%s reaches the client as %s, in-process and on a socket', async (fault, kind) => {
    standIn.state.fault = fault;
    expect(await failureKind(clientOn(standIn).listUsers())).toBe(kind);
    expect(await failureKind(clientOn({ fetch }, socket).listUsers())).toBe(kind);
  });

  test('a TLS failure is told from an unknown host', async () => {
    const network = createStandInNetwork();
    const untrusted = network.add('untrusted.test', { fault: 'tls' });
    expect(await failureKind(clientOn(network, untrusted).ping())).toBe('tls');
    expect(await failureKind(clientOn(network).ping())).toBe('unreachable');
  });

  test('a hanging request ends when it is aborted', async () => {
    standIn.state.fault = 'hang';
    const controller = new AbortController();
    const reply = standIn.fetch('https://a.test/v1/health', { signal: controller.signal });
    controller.abort();
    await expect(reply).rejects.toMatchObject({ name: 'AbortError' });
  });

  test('any origin passes the preflight, and only a local one may read a reply', async () => {
    standIn.state.fault = null;
    const allowed = async (method, Origin) => {
      const reply = await fetch(`${socket.endpoint}/health`, { method, headers: { Origin } });
      return reply.headers.get('access-control-allow-origin') === Origin;
    };
    expect(await allowed('OPTIONS', 'https://other.test')).toBe(true);
    expect(await allowed('GET', 'https://other.test')).toBe(false);
    expect(await allowed('GET', 'http://localhost:8081')).toBe(true);
  });
});

test('two projects on one host share queues and nothing else', async () => {
  const standIn = createStandIn({
    queues: { mails: 7 },
    projects: { other: makeProject({ users: [makeUser('ada')] }) },
  });
  const other = clientOn(standIn, { projectId: 'other' });
  expect(await other.queues({ only: ['mails'] })).toMatchObject([{ size: 7 }]);
  expect((await other.listUsers()).total).toBe(1);
  expect((await clientOn(standIn).listUsers()).total).toBe(0);
});

test('queues move with time', () => {
  const tenMinutes = (gauge) =>
    Array.from({ length: 11 }, (_, at) => readGauge(gauge, at * MINUTE));
  const falls = (sizes) => sizes.filter((size, at) => size < sizes[at - 1]).length;

  expect(tenMinutes(pileUp({ from: 400, perMinute: 900, since: 0 }))[2]).toBe(2200);
  expect(tenMinutes(drain({ from: 100, perMinute: 60, since: 0 })).slice(0, 4)).toEqual([
    100, 40, 0, 0,
  ]);
  expect(falls(tenMinutes(deadWorker({ since: 0 })))).toBe(0);
  expect(falls(tenMinutes(noisy()))).toBeGreaterThan(1);
});

test.each([
  ['1.8.1', []],
  ['1.9.6', ['failed']],
])('on %s an overdue run is listed among the failed as %j', async (version, asFailed) => {
  const runs = [makeRun({ status: 'waiting' })];
  const standIn = createStandIn({ version, project: { functions: [makeFunction('f', { runs })] } });
  async function listed(...values) {
    const query = JSON.stringify({ method: 'equal', attribute: 'status', values });
    const headers = { 'X-Appwrite-Project': standIn.projectId, 'X-Appwrite-Key': standIn.key };
    const url = `https://appwrite.test/v1/functions/f/executions?queries[]=${query}`;
    const { executions } = await (await standIn.fetch(url, { headers })).json();
    return executions.map((run) => run.status);
  }
  expect(await listed('failed')).toEqual(asFailed);
  expect(await listed('failed', 'waiting')).toEqual(['waiting']);
  const trulyFailed = { functionId: 'f', statuses: ['failed'] };
  expect(await clientOn(standIn).countExecutions(trulyFailed)).toBe(0);
});

test('a bad deploy has 5,000 failures of 2 MB each', async () => {
  const client = clientOn(
    createStandIn({ project: { functions: [makeFunction('f', { runs: badDeploy() })] } }),
  );
  const filter = { functionId: 'f', statuses: ['failed'] };
  const [run] = (await client.listExecutions(filter, { limit: 1 })).items;
  expect(await client.countExecutions(filter)).toBe(5000);
  expect(run.logs.length + run.errors.length).toBe(2_000_000);
});
