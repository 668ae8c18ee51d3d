import { stringifyJson } from '../json';
import { reviewEdit } from './cautions';
import { readDraft } from './draft';

const field = (key, type, rest = {}) => ({
  key,
  type,
  array: false,
  required: false,
  defaultValue: null,
  ...rest,
});
const collection = {
  fields: [
    field('title', 'string', { required: true }),
    field('qty', 'integer'),
    field('price', 'float'),
    field('state', 'string', { defaultValue: 'new' }),
    field('due', 'datetime'),
    field('tags', 'string', { array: true }),
    field('owner', 'relationship', { relation: { type: 'manyToOne', toMany: false } }),
    field('lines', 'relationship', { relation: { type: 'oneToMany', toMany: true } }),
  ],
};
const data = {
  title: 'Pie',
  qty: 5,
  price: 2.5,
  state: 'paid',
  due: null,
  tags: [],
  owner: 'u1',
  lines: ['l1', 'l2'],
};
const opened = { id: 'i1', createdAt: 'then', updatedAt: 'now', permissions: [], data };

const retyped = (from, to) =>
  readDraft(stringifyJson(data, 2).replace(from, to), opened, collection);
const withFields = (fields) => readDraft(stringifyJson({ ...data, ...fields }), opened, collection);
const INCREMENT = '{"method":"increment","values":[1]}';

test('a draft yields only the fields that differ', () => {
  const { changed } = withFields({ qty: 9007199254740993n, lines: ['l2', 'l1'], $id: 'i1' });
  expect(stringifyJson(changed)).toBe('{"qty":9007199254740993}');
  expect(retyped('2.5', '2.50').changed).toEqual({});
  expect(retyped('Pie', 'Ada’s “pie”').changed).toEqual({ title: 'Ada’s “pie”' });
  expect(withFields({ title: '{"method":"GET"}', extra: null }).changed).toEqual({
    title: '{"method":"GET"}',
    extra: null,
  });
});

test.each([
  ['a missing comma', '5,', '5', 'syntax', 3],
  ['a spare comma', '"l2"', '"l2",', 'syntax', 11],
  ['a bare word', '"paid"', 'paid', 'syntax', 5],
  ['an unclosed string', '"Pie",', '"Pie,', 'syntax', 2],
  ['a field with two values', '"price"', '"qty": 6, "price"', 'syntax', 4],
  ['curly quotes', '"paid"', '“paid”', 'curlyQuote', 5],
  ['a curly closing quote', '"paid"', '"paid”', 'curlyQuote', 5],
])('%s is named with its line', (_name, from, to, kind, line) => {
  expect(retyped(from, to).mistake).toMatchObject({ kind, line });
});

test.each([
  ['', 'syntax'],
  ['[]', 'notAnObject'],
  ['{"qty":1e999}', 'tooLarge'],
  ['['.repeat(100_000), 'tooLarge'],
])('text that is no document is refused (%#)', (text, kind) => {
  expect(readDraft(text, opened, collection).mistake.kind).toBe(kind);
});

test.each([
  ['qty', undefined, 'removed'],
  ['$id', 'i2', 'system'],
  ['$permissions', ['read("any")'], 'system'],
  ['$sequence', 7, 'system'],
  ['title', INCREMENT, 'operator'],
  ['qty', JSON.parse(INCREMENT), 'operator'],
  ['owner', { $id: 'u1' }, 'notAnId'],
  ['owner', ['u1'], 'notAnId'],
  ['lines', [{ $id: 'l1' }], 'notIds'],
  ['lines', null, 'notIds'],
])('%s given %j is refused', (key, value, kind) => {
  expect(withFields({ [key]: value }).mistake).toEqual({ kind, key });
});

test.each([
  ['qty', 5, null, []],
  ['state', 'paid', null, ['nullBecomesDefault']],
  ['state', null, 'paid', ['defaultReplacesNull']],
  ['title', null, 'Pie', ['requiredRefusesNull']],
  ['title', INCREMENT, 'Pie', ['oldValueIsOperator']],
  ['tags', ['a'], null, ['nullBecomesEmptyList']],
  ['due', null, '', ['emptyBecomesNow']],
  ['due', null, '2027-01-07 12:00', ['timeBecomesUtc']],
  ['due', null, '2027-01-07T12:00:00.000+00:00', []],
  ['price', 2.5, 9.99, []],
  ['price', 2.5, 0.12345678901234568, ['floatIsRounded']],
  ['owner', 'u1', 'u2', ['unknownIdIsDropped']],
  ['lines', ['l1', 'l2'], ['l1'], []],
  ['lines', ['l1'], ['l1', 'l9'], ['unknownIdIsDropped', 'takenFromOwner']],
])('changing %s from %j to %j is flagged with %j', (key, before, after, cautions) => {
  expect(reviewEdit(collection, { [key]: before }, { [key]: after })).toMatchObject([
    { key, before, after, cautions },
  ]);
});
