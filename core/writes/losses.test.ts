import { deleteLosses } from './losses';

const kindsLost = (fields, data, surroundings = {}) =>
  deleteLosses(
    { fields },
    { data },
    { collections: [], referrers: [], keepsCreationTime: true, ...surroundings },
  ).map(({ kind }) => kind);

test.each([
  ['oneToOne', 'parent', 'x', ['cascade']],
  ['oneToOne', 'child', 'x', ['cascade']],
  ['oneToMany', 'parent', ['x'], ['cascade']],
  ['oneToMany', 'parent', [], []],
  ['oneToMany', 'child', 'x', []],
  ['manyToOne', 'parent', 'x', []],
  ['manyToOne', 'child', ['x'], ['cascade']],
  ['manyToMany', 'parent', ['x'], ['cascade']],
  ['manyToMany', 'child', ['x'], []],
])('deleting a cascading %s %s linked to %j loses %j', (type, side, link, kinds) => {
  const relation = { type, side, onDelete: 'cascade', toMany: Array.isArray(link) };
  expect(kindsLost([{ key: 'link', relation }], { link })).toEqual(kinds);
});

test.each([
  ['manyToOne', 'cascade', 2, ['cascade']],
  ['manyToOne', 'setNull', 2, ['unlinked']],
  ['manyToOne', 'restrict', 2, []],
  ['manyToOne', 'cascade', 0, []],
  ['oneToOne', 'restrict', 1, ['unlinked']],
  ['manyToMany', 'cascade', null, ['maybeUnlinked']],
])(
  'deleting the target of a one-way %s (%s, %j links) loses %j',
  (type, onDelete, count, kinds) => {
    const referrers = [{ collection: { name: 'Tickets' }, relation: { type, onDelete }, count }];
    expect(kindsLost([], {}, { referrers })).toEqual(kinds);
  },
);

test('a document that no server would accept again is named as lost', () => {
  expect(kindsLost([{ key: 'title', required: true }], { title: null })).toEqual([
    'requiredRefusesNull',
  ]);
  expect(kindsLost([], {}, { keepsCreationTime: false })).toEqual(['noFields']);
});
