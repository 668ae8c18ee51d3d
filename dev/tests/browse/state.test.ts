import {
  addServer,
  applyFilter,
  documentQuery,
  filterAt,
  removeServer,
  settingsOf,
} from '@midwatch/state';
import { createDatabases, createStandInNetwork } from '../../server';
import { recordedShop } from '../databases/recordedShop';
import { createTestRuntime } from '../support/runtime';

const clause = (operator) => ({ field: 'qty', operator, text: '5', conditions: [] });
const sort = { field: 'qty', direction: 'desc' };
const ADVANCED = [[[clause('lessThan')]], [[clause('equal'), clause('notEqual')]]];

async function setUp({ isPro = false, ...options } = {}) {
  const network = createStandInNetwork();
  const { endpoint, projectId, key } = network.add('shop.test', options);
  const runtime = createTestRuntime({ fetch: network.fetch, isPro });
  const server = await addServer(
    runtime,
    { name: 'Shop', kind: 'selfHosted', endpoint, projectId },
    key,
  );
  return {
    runtime,
    server,
    place: { serverId: server.id, databaseId: 'shop', collectionId: 'items' },
  };
}

it.each(ADVANCED)('applies nothing of an advanced filter on the free tier', async (clauses) => {
  const { runtime, place } = await setUp();
  const basic = { clauses: [clause('notEqual')], sort };
  expect(applyFilter(runtime, place, basic)).toBe(true);
  expect(applyFilter(runtime, place, { clauses })).toBe(false);
  expect(filterAt(runtime, place)).toEqual(basic);
});

it('allows Pro five conditions', async () => {
  const { runtime, place } = await setUp({ isPro: true });
  expect(applyFilter(runtime, place, { clauses: Array(5).fill(clause('contains')) })).toBe(true);
  expect(applyFilter(runtime, place, { clauses: Array(6).fill(clause('contains')) })).toBe(false);
});

it.each(ADVANCED)(
  'clears an advanced filter whole when Pro lapses, and no other',
  async (clauses) => {
    const { runtime, place } = await setUp({ isPro: true });
    const elsewhere = { ...place, collectionId: 'books' };
    applyFilter(runtime, place, { clauses, sort });
    applyFilter(runtime, elsewhere, { clauses: [clause('equal')] });
    settingsOf(runtime).setState({ isPro: false });
    expect(filterAt(runtime, place)).toEqual({ clauses: [], sort, clearedByLapse: true });
    expect(filterAt(runtime, elsewhere)).toEqual({ clauses: [clause('equal')] });
  },
);

it('keeps a filter to its own server, off the disk, and no longer than that server', async () => {
  const { runtime, server, place } = await setUp();
  applyFilter(runtime, place, { clauses: [clause('equal')] });
  expect(filterAt(runtime, { ...place, serverId: 'another' }).clauses).toEqual([]);
  expect([...runtime.services.storage.records.values()].join()).not.toContain('"qty"');
  await removeServer(runtime, server);
  expect(filterAt(runtime, place).clauses).toEqual([]);
});

it.each(['1.7.4', '1.9.6'])(
  'reads a document with its to-many relations on %s',
  async (version) => {
    const shop = recordedShop({
      books: [{ $id: 'b1' }, { $id: 'b2' }],
      authors: [{ $id: 'a1', name: 'A1', books: ['b1', 'b2'] }],
    });
    const { runtime, server } = await setUp({
      version,
      project: { databases: createDatabases([shop]) },
    });
    const path = { databaseId: 'shop', collectionId: 'authors', documentId: 'a1' };
    const { data } = await runtime.queryClient.fetchQuery(documentQuery(runtime, server, path));
    runtime.queryClient.clear();
    expect(data).toEqual({ name: 'A1', books: ['b1', 'b2'] });
  },
);
