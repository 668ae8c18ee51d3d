import { createAppwriteClients } from '@midwatch/client';
import fc from 'fast-check';
import { createDatabases, createStandIn } from '../../server';
import { ALWAYS, clientOver, connection, kindFrom, onStandIn } from './clients';

const DOCUMENT = { databaseId: 'shop', collectionId: 'items', documentId: 'i1' };
const CONTENT = { data: {}, permissions: [], createdAt: '2027-01-07T00:00:00.000+00:00' };
const UNSAFE_IDS = [
  '',
  '0',
  '.',
  '..',
  'a/b',
  'a?b',
  'a#b',
  '%30',
  'a\\b',
  ' ',
  'a\n',
  '０',
  'unique()',
  undefined,
];

describe('nothing is sent', () => {
  it.each([
    ['insecure', { endpoint: 'http://appwrite.test/v1' }],
    ['insecure', { endpoint: 'http://127.0.0.1.appwrite.test/v1' }],
    ['keyMissing', { readKey: async () => null }],
    ['keyMissing', { readKey: () => Promise.reject(new Error('The keychain is locked')) }],
    ['keyRejected', { readKey: async () => 'abc\r\nX-Appwrite-Mode: admin' }],
    ['keyRejected', { readKey: async () => 'abc…' }],
    ['projectNotFound', { projectId: 'my project\n' }],
  ])('and the call fails as %s, given %j', async (kind, details) => {
    const fetch = jest.fn();
    expect(await kindFrom(clientOver(fetch, details).health('db', { lane: 'services' }))).toBe(
      kind,
    );
    expect(fetch).not.toHaveBeenCalled();
  });

  it('over HTTP to this very machine, unless the entry point allows it', async () => {
    const fetch = jest.fn();
    const makeClient = createAppwriteClients({ fetch, allowLoopbackHttp: false });
    expect(await kindFrom(makeClient(connection({ endpoint: 'http://localhost/v1' })).ping())).toBe(
      'insecure',
    );
    expect(fetch).not.toHaveBeenCalled();
  });

  it.each(UNSAFE_IDS)('for the ID %j, wherever it stands', async (id) => {
    const { client, requests } = onStandIn({ version: '1.8.1' });
    await client.ping();
    const calls = Object.keys(DOCUMENT).flatMap((part) => {
      const path = { ...DOCUMENT, [part]: id };
      return [
        client.getDocument(path),
        client.updateDocument(path, {}, ALWAYS),
        client.createDocument(path, CONTENT, ALWAYS),
        client.deleteDocument(path, ALWAYS),
      ];
    });
    calls.push(client.getDatabase(id), client.listFiles(id), client.getExecution('receipts', id));
    expect(new Set(await Promise.all(calls.map(kindFrom)))).toEqual(new Set(['unsafeId']));
    expect(requests).toHaveLength(1);
  });

  it('when the last check before a write throws', async () => {
    const { client, requests } = onStandIn();
    const blocked = new Error('Write mode is off');
    const beforeSend = () => {
      throw blocked;
    };
    await expect(client.deleteDocument(DOCUMENT, { beforeSend })).rejects.toBe(blocked);
    expect(requests.map(({ method }) => method)).toEqual(['GET']);
  });
});

describe('a write', () => {
  it('goes to its own document or nowhere, whatever the ID', async () => {
    const { client, requests } = onStandIn({ version: '1.8.1' });
    await client.ping();
    const ids = fc.string({ unit: fc.constantFrom(...'a0._-/?#%2eE\\; \n'), maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(ids, async (documentId) => {
        requests.length = 0;
        const kind = await kindFrom(client.deleteDocument({ ...DOCUMENT, documentId }, ALWAYS));
        const paths =
          kind === 'unsafeId' ? [] : [`/v1/tablesdb/shop/tables/items/rows/${documentId}`];
        expect(requests.map(({ path }) => decodeURIComponent(path))).toEqual(paths);
      }),
      { seed: 7, numRuns: 300 },
    );
  });

  it('leaves with nothing awaited after its last check, and only once', async () => {
    const standIn = createStandIn({
      fault: ({ method }) => (method === 'GET' ? null : 'lostReply'),
    });
    const events = [];
    const client = clientOver((url, init) => {
      events.push(init.method);
      return standIn.fetch(url, init);
    });
    const beforeSend = () => {
      events.push('check');
      queueMicrotask(() => events.push('anything else'));
    };
    expect(await kindFrom(client.updateDocument(DOCUMENT, { qty: 1 }, { beforeSend }))).toBe(
      'unreachable',
    );
    expect(events).toEqual(['GET', 'check', 'PATCH', 'anything else']);
  });
});

it('reads a database that is named like a route without calling that route', async () => {
  const databases = createDatabases([{ id: 'usage', name: 'Usage', collections: [] }]);
  const { client, requests } = onStandIn({ project: { databases } });
  expect(await client.getDatabase('usage')).toEqual({ id: 'usage', name: 'Usage' });
  expect(await kindFrom(client.listCollections('transactions'))).toBe('unsafeId');
  expect(requests.at(-1).path).toBe('/v1/tablesdb');
});
