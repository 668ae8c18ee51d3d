import { createAppwriteClients } from '@midwatch/client';
import { DAY, HOUR, SERVICE_NAMES } from '@midwatch/core';

import { RECORDED_VERSIONS } from '../../fixtures/recordings';
import { createReplay } from '../../server/replay';

function clientOn({ fetch }, projectId = 'demo') {
  const makeClient = createAppwriteClients({ fetch, allowLoopbackHttp: false });
  return makeClient({ endpoint: 'https://replay.test/v1', projectId, readKey: async () => 'any' });
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2031, 5, 1), doNotFake: ['queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe.each(RECORDED_VERSIONS)('a replay of %s, years after it was recorded', (version) => {
  test('gives all that a verdict needs', async () => {
    const client = clientOn(createReplay(version));
    for (const service of SERVICE_NAMES) expect((await client.health(service)).status).toBe('pass');
    expect((await client.queues()).filter(({ state }) => state === 'failed')).toEqual([]);
    expect(Math.round(((await client.certificate()).expiresAt - Date.now()) / DAY)).toBe(90);
    const scopes = Object.values(await client.readScopes());
    expect(scopes.filter(({ state }) => state !== 'granted')).toEqual([]);
  });

  test('counts, lists and opens the failed runs of the last hour', async () => {
    const client = clientOn(createReplay(version));
    const filter = {
      functionId: 'receipts',
      statuses: ['failed'],
      createdAfter: Date.now() - HOUR,
    };
    expect((await client.listFunctions()).items).toHaveLength(4);
    // 1.5 also calls a run that answered 404 failed.
    expect(await client.countExecutions(filter)).toBe(version === '1.5.11' ? 4 : 3);
    const { items } = await client.listExecutions(filter, { limit: 5 });
    const opened = await Promise.all(items.map(({ id }) => client.getExecution('receipts', id)));
    expect(opened).toEqual(items);
    expect(opened.map(({ logs }) => logs).join()).toContain('Authorization: Bearer abc123');
  });
});

test('a replay can prefer a recorded outage, and refuses another project', async () => {
  await expect(clientOn(createReplay('1.9.6', 'redis down')).queues()).resolves.toContainEqual(
    expect.objectContaining({ name: 'functions', state: 'failed' }),
  );
  await expect(clientOn(createReplay('1.9.6'), 'other').proveKey()).rejects.toMatchObject({
    failure: { kind: 'projectNotFound' },
  });
});
