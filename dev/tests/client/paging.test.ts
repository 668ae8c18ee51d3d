import { TOTAL_CAP } from '@midwatch/core';
import { RECORDED_VERSIONS } from '../../fixtures/recordings';
import { createDatabases } from '../../server';
import { ALWAYS, onStandIn } from './clients';

const ITEMS = { databaseId: 'shop', collectionId: 'items' };
const BY_QUANTITY = { field: 'qty', direction: 'asc' };

/** Every third has no quantity, the rest tie in fours, and all were made in the same instant. */
function shopOf(count, options?) {
  const documents = Array.from({ length: count }, (_, index) => ({
    $id: `i${index}`,
    $createdAt: '2027-01-07T00:00:00.000Z',
    qty: index % 3 === 0 ? null : index % 4,
  }));
  const attributes = [{ key: 'qty', type: 'integer' }];
  const collections = [{ id: 'items', name: 'Items', attributes, documents }];
  const databases = createDatabases([{ id: 'shop', name: 'Shop', collections }]);
  return {
    ...onStandIn({ ...options, project: { databases } }),
    ids: documents.map(({ $id }) => $id).sort(),
  };
}

async function readAll(client, { sort, limit, after = null, afterPage = async (_page) => {} }) {
  const ids = [];
  do {
    const page = await client.listDocuments({ ...ITEMS, sort }, { after, limit });
    ids.push(...page.items.map(({ id }) => id));
    await afterPage(page);
    after = page.next;
  } while (after);
  return ids.sort();
}

it.each(RECORDED_VERSIONS)('reaches each document once under any sort, on %s', async (version) => {
  const { client, ids } = shopOf(75, { version });
  expect(await readAll(client, {})).toEqual(ids);
  for (const field of ['qty', '$id', '$createdAt', '$updatedAt']) {
    for (const direction of ['asc', 'desc']) {
      expect(await readAll(client, { sort: { field, direction } })).toEqual(ids);
    }
  }
});

it.each([0, 1, 3, 4, 7])(
  'reaches each of %d documents, in pages of one and three',
  async (count) => {
    const { client, ids } = shopOf(count);
    for (const limit of [1, 3]) {
      expect(await readAll(client, { limit })).toEqual(ids);
      expect(await readAll(client, { limit, sort: BY_QUANTITY })).toEqual(ids);
    }
  },
);

it('pages by cursor past the 5,000 at which the total stops', async () => {
  const { client, ids, requests } = shopOf(12_400);
  expect((await client.listDocuments(ITEMS)).total).toBe(TOTAL_CAP);
  expect(await readAll(client, { limit: TOTAL_CAP })).toEqual(ids);
  expect(requests.at(-1).url).toContain('cursorAfter');
});

describe.each([undefined, BY_QUANTITY])('sorted by %j', (sort) => {
  it('skips nothing when the rows that ended a page are deleted', async () => {
    const { client, ids } = shopOf(90);
    async function afterPage({ items }) {
      for (const { id } of items.slice(-3))
        await client.deleteDocument({ ...ITEMS, documentId: id }, ALWAYS);
    }
    expect(await readAll(client, { sort, afterPage })).toEqual(ids);
  });

  it('repeats nothing when rows are added meanwhile', async () => {
    const { client, ids } = shopOf(90);
    let added = 0;
    async function afterPage() {
      const content = { data: { qty: -1 }, permissions: [], createdAt: '2027-01-01T00:00:00Z' };
      await client.createDocument({ ...ITEMS, documentId: `new${(added += 1)}` }, content, ALWAYS);
    }
    const read = await readAll(client, { sort, afterPage });
    expect(read.filter((id) => !id.startsWith('new'))).toEqual(ids);
  });
});

it.each(['1.7.4', '1.9.6'])(
  'finds the routes of %s when its version is closed off',
  async (version) => {
    const fault = ({ path }) =>
      path.includes('/health') ? { status: 403, body: 'Forbidden' } : null;
    const { client, ids } = shopOf(3, { version, fault });
    expect(await readAll(client, {})).toEqual(ids);
  },
);
