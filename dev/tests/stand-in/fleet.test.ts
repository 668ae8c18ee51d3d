import { DAY, HOUR, MINUTE } from '@midwatch/core';
import { addServer, clientFor, serversOf } from '@midwatch/state';

import { clearDemoServers, DEMO_KEY, DEMO_SERVERS, fleetFetch, seedFleet } from '../../fleet';
import { readGauge } from '../../server';
import { createTestRuntime } from '../support/runtime';

async function launch(size, earlier?) {
  const runtime = createTestRuntime({ fetch: fleetFetch, ...earlier?.services });
  await seedFleet(runtime, size);
  return runtime;
}

const servers = (runtime) => serversOf(runtime).getState();
const names = (runtime) => servers(runtime).map((server) => server.name);

describe('seeding', () => {
  test.each([
    ['none', 0],
    ['small', 2],
    ['large', 50],
  ])('the %s fleet has %i servers', async (size, count) => {
    expect(new Set(names(await launch(size))).size).toBe(count);
  });

  test('a fleet that is asked for fills empty storage only', async () => {
    expect(names(await launch('large', await launch('small')))).toEqual([
      'Storefront',
      'Marketing site',
    ]);
    expect(names(await launch('small', await launch('none')))).toHaveLength(2);
  });

  test('the first launch seeds unasked, and cleared demo servers stay away', async () => {
    const runtime = await launch(undefined);
    expect(names(runtime)).toHaveLength(2);
    await clearDemoServers(runtime);
    expect(names(await launch(undefined, runtime))).toEqual([]);
  });

  test("clearing leaves a user's own server", async () => {
    const runtime = await launch('small');
    const endpoint = 'https://api.example.com/v1';
    await addServer(runtime, { name: 'Mine', kind: 'selfHosted', endpoint, projectId: 'p' }, 'k');
    await clearDemoServers(runtime);
    expect(names(runtime)).toEqual(['Mine']);
  });

  test('every demo project answers the test key, seeded or not', async () => {
    const replies = await Promise.all(
      DEMO_SERVERS.map(({ host, projectId }) =>
        fleetFetch(`https://${host}/v1/health`, {
          headers: { 'X-Appwrite-Project': projectId, 'X-Appwrite-Key': DEMO_KEY },
        }),
      ),
    );
    const refused = DEMO_SERVERS.filter((_, at) => !replies[at].ok);
    expect(refused.map(({ name }) => name)).toEqual(['Client portal']);
  });
});

describe('Storefront', () => {
  async function storefront() {
    const runtime = await launch('small');
    return clientFor(runtime, servers(runtime)[0]);
  }

  test('its certificate has 10 days left', async () => {
    const { expiresAt } = await (await storefront()).certificate();
    expect(Math.floor((expiresAt - Date.now()) / DAY)).toBe(10);
  });

  test('send-receipt has 3 failed runs with a bearer token, and 5 completed', async () => {
    const client = await storefront();
    const runs = (status) =>
      client.listExecutions({ functionId: 'send-receipt', statuses: [status] }, { limit: 25 });
    const failed = await runs('failed');
    expect(failed.items).toHaveLength(3);
    expect(failed.items[0].logs).toContain('Authorization: Bearer abc123');
    expect((await runs('completed')).items).toHaveLength(5);
  });

  test('an order has relations, a null and a 64-bit integer', async () => {
    const { data } = await (
      await storefront()
    ).getDocument(
      { databaseId: 'shop', collectionId: 'orders', documentId: 'ord_8841' },
      { relations: ['customer', 'items'] },
    );
    expect(data).toMatchObject({ customer: 'cus_204', items: ['itm_8841a', 'itm_8841b'] });
    expect(data.currency).toBeNull();
    expect(String(data.ledgerId)).toBe('9007199254740993');
  });

  test('Mails piles up and Webhooks drains, and a week on neither has run away or jumped', () => {
    const start = Date.UTC(2027, 0, 7);
    const { mails, webhooks } = DEMO_SERVERS[0].switches(start).queues;
    const week = (gauge) =>
      Array.from({ length: (7 * DAY) / MINUTE }, (_, at) => readGauge(gauge, start + at * MINUTE));
    const largestStep = (sizes) =>
      Math.max(...sizes.slice(1).map((size, at) => Math.abs(size - sizes[at])));

    expect(readGauge(mails, start - HOUR)).toBe(0);
    expect(readGauge(mails, start)).toBe(4210);
    expect(readGauge(mails, start + MINUTE)).toBeGreaterThan(4210);
    expect(readGauge(webhooks, start + MINUTE)).toBeLessThan(readGauge(webhooks, start));
    expect(Math.max(...week(mails))).toBeLessThan(20_000);
    expect(largestStep(week(mails))).toBeLessThan(2000);
    expect(Math.max(...week(webhooks))).toBeLessThan(1000);
  });
});
