import {
  FILTER_OPERATORS,
  filterableFields,
  operatorsFor,
  parseJson,
  readClause,
  sortableFields,
} from '@midwatch/core';
import { RECORDED_VERSIONS, recordedExchange } from '../../fixtures/recordings';
import { replaying } from '../client/clients';

const ITEMS = { databaseId: 'shop', collectionId: 'items' };

async function recordedCollection(id) {
  const { items } = await replaying('1.7.4', 'collections/list').client.listCollections('shop');
  return items.find((collection) => collection.id === id);
}

async function queriesSentFor(field, operator, typed) {
  const { client, sent } = replaying('1.7.4', 'documents/list');
  await client.listDocuments({
    ...ITEMS,
    conditions: readClause(field, operator, typed).value.conditions,
  });
  return sent[0].queries.map(parseJson).filter(({ method }) => method !== 'limit');
}

function expectAcceptedEverywhere(queries, name) {
  for (const version of RECORDED_VERSIONS) {
    const { request, response } = recordedExchange(version, name);
    // "filter/datetime with Z" shows that both spellings of UTC are taken.
    expect(queries).toEqual(
      request.query['queries[]'].map((query) => parseJson(query.replace('+00:00', 'Z'))),
    );
    expect(response.status).toBe(200);
  }
}

const TYPED_PARTS = { contains: 'nan', startsWith: 'ban' };

it.each([
  ['string', 'title', '“banana”', FILTER_OPERATORS.length],
  ['integer', 'qty', ' 5 ', 6],
  ['float', 'price', '3,0', 6],
  ['boolean', 'active', 'TRUE', 4],
  ['datetime', 'due', '2026-01-15 10:00', 6],
  ['string array', 'tags', 'red', 3],
  ['integer array', 'scores', '3', 3],
])(
  'each operator offered for a %s sends what every server accepted',
  async (kind, key, typed, offered) => {
    const field = (await recordedCollection('items')).fields.find((each) => each.key === key);
    expect(operatorsFor(field)).toHaveLength(offered);
    for (const operator of operatorsFor(field)) {
      const text = (kind === 'string' && TYPED_PARTS[operator]) || typed;
      expectAcceptedEverywhere(
        await queriesSentFor(field, operator, text),
        `filter/${kind} ${operator}`,
      );
    }
  },
);

it.each([
  ['kinds', 'big', '9,007,199,254,740,993', 'int64/filter exact'],
  ['books', 'author', 'a1', 'relations/filter child by parent'],
  ['items', '$id', 'i2', 'filter/$id equal'],
  ['items', 'due', '2026-01-15T12:00:00+02:00', 'filter/datetime with Z'],
])('%s.%s equal to %s sends what every server accepted', async (id, key, typed, name) => {
  const field = filterableFields(await recordedCollection(id)).find((each) => each.key === key);
  expectAcceptedEverywhere(await queriesSentFor(field, 'equal', typed), name);
});

it('offers no field that servers refuse to filter or sort by', async () => {
  const keys = async (pick, id) => pick(await recordedCollection(id)).map(({ key }) => key);
  expect(await keys(filterableFields, 'authors')).toEqual([
    'name',
    '$id',
    '$createdAt',
    '$updatedAt',
  ]);
  expect(await keys(filterableFields, 'kinds')).not.toContain('secret');
  expect(await keys(sortableFields, 'items')).not.toContain('tags');
  expect(await keys(sortableFields, 'books')).not.toContain('author');
});
