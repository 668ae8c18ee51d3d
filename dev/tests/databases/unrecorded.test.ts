import { createStandIn } from '../../server';
import { createDatabases } from '../../server/databases';
import { recordedShop } from './recordedShop';

function shopWithPages(version, count) {
  const pages = () => Array.from({ length: count }, (_, n) => ({ $id: `p${n}`, n: n % 1000 }));
  const databases = createDatabases([
    recordedShop({ pages }),
    { id: 'modern', name: 'Modern', type: 'tablesdb', collections: [] },
  ]);
  const standIn = createStandIn({ version, project: { databases } });
  return async (method, path, queries = []) => {
    const search = new URLSearchParams(
      queries.map((query) => ['queries[]', JSON.stringify(query)]),
    );
    const answer = await standIn.fetch(`https://shop.test/v1${path}?${search}`, {
      method,
      headers: { 'X-Appwrite-Project': 'demo', 'X-Appwrite-Key': standIn.key },
    });
    return { status: answer.status, ...(answer.ok && (await answer.json())) };
  };
}

const PAGES = '/databases/shop/collections/pages/documents';

test.each([
  ['1.5.11', '', 3],
  ['1.7.4', '', 0],
  ['1.8.1', '', 0],
  ['1.8.1', '0', 0],
  ['1.9.6', '', 0],
  ['1.9.6', '0', 3],
])('on %s, deleting the ID "%s" leaves %i of 3 documents', async (version, id, left) => {
  const call = shopWithPages(version, 3);
  await call('DELETE', `${PAGES}/${id}`);
  expect((await call('GET', PAGES)).total).toBe(left);
});

test.each([
  ['1.8.1', 2],
  ['1.9.6', 1],
  ['main', 2],
])('on %s, /databases lists %i of the 2 that /tablesdb lists', async (version, listed) => {
  const call = shopWithPages(version, 0);
  expect((await call('GET', '/databases')).total).toBe(listed);
  expect((await call('GET', '/tablesdb')).total).toBe(2);
});

test('a cursor deep in 100,000 sorted documents continues through ties', async () => {
  const call = shopWithPages('1.9.6', 100_000);
  const page = (from) => call('GET', PAGES, [{ method: 'orderDesc', attribute: 'n' }, from]);
  const first = await page({ method: 'offset', values: [90_010] });
  const second = await page({ method: 'cursorAfter', values: [first.documents.at(-1).$id] });

  expect(second.total).toBe(5000);
  expect(second.documents).toHaveLength(25);
  expect(second).toEqual(await page({ method: 'offset', values: [90_035] }));
});
