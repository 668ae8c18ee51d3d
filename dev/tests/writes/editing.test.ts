import { alteredKeys, reviewEdit } from '@midwatch/core';
import { saveEdit } from '@midwatch/state';
import { RECORDED_VERSIONS } from '../../fixtures/recordings';
import { createOperator } from './operator';

const INT64_MAX = 9223372036854775807n;
const PERMISSIONS = ['read("any")', 'update("team:ops")'];

const SHOP = {
  items: [{ $id: 'i1', title: 'Pie', qty: 5, $permissions: PERMISSIONS }],
  kinds: [
    { $id: 'k1', big: INT64_MAX, stars: 3, state: 'paid' },
    { $id: 'k2', state: null },
  ],
  authors: [
    { $id: 'a1', name: 'A1', books: ['b1', 'b2'], $permissions: PERMISSIONS },
    { $id: 'a2' },
  ],
  books: [{ $id: 'b1' }, { $id: 'b2' }, { $id: 'spare' }],
  orders: [{ $id: 'o1', lines: ['l1', 'l2'] }],
  lines: [{ $id: 'l1' }, { $id: 'l2' }],
  people: [{ $id: 'pe1', passport: 'pa1' }],
  passports: [{ $id: 'pa1' }, { $id: 'pa2' }],
  tickets: [{ $id: 't1', agent: 'ag1' }],
  agents: [{ $id: 'ag1' }, { $id: 'idle' }],
};

describe.each(RECORDED_VERSIONS)('on Appwrite %s', (version) => {
  let operator;
  beforeEach(async () => {
    operator = await createOperator(SHOP, { version });
  });

  test('a document with relations is edited and restored by sending only the changed field', async () => {
    expect((await operator.edit('authors/a1', { name: 'Renamed' })).kind).toBe('done');
    expect((await operator.undo()).change).toMatchObject({ status: 'undone', unrestored: [] });
    expect(operator.writes().map(({ body }) => body)).toEqual([
      '{"data":{"name":"Renamed"}}',
      '{"data":{"name":"A1"}}',
    ]);
  });

  test('a 64-bit integer keeps its digits through edit, delete and undo', async () => {
    const big = async () => String((await operator.read('kinds/k1')).data.big);
    await operator.edit('kinds/k1', { big: INT64_MAX - 1n });
    await operator.remove('kinds/k1');
    await operator.undo();
    expect(await big()).toBe('9223372036854775806');
    await operator.undo(operator.changes()[1]);
    expect(await big()).toBe('9223372036854775807');
  });

  test('a deleted document returns with all that the sheet did not warn of', async () => {
    const preview = await operator.preview('authors/A1');
    await operator.confirmDelete(preview);
    await expect(operator.read('authors/a1')).rejects.toThrow('notFound');
    await operator.undo();

    const restored = await operator.read('authors/a1');
    expect(restored).toMatchObject({
      id: 'a1',
      permissions: PERMISSIONS,
      data: { name: 'A1', books: ['b1', 'b2'] },
    });
    const keptTime = restored.createdAt === preview.document.createdAt;
    expect(keptTime).toBe(!/^1\.[57]/.test(version));
    expect(preview.losses).toEqual(keptTime ? [] : [{ kind: 'creationTime' }]);
  });

  test('save, delete and undo each ask before writing over a newer document', async () => {
    const opened = await operator.preview('items/i1');
    await operator.editElsewhere('items/i1', { qty: 6 });
    expect((await operator.confirmDelete(opened)).kind).toBe('changed');
    const { kind, current } = await operator.save(opened, { title: 'Tart' });
    expect([kind, operator.writes()]).toEqual(['changed', []]);

    await saveEdit(operator.runtime, { ...opened, document: current }, { title: 'Tart' });
    await operator.editElsewhere('items/i1', { qty: 7 });
    const asked = await operator.undo();
    expect([asked.kind, operator.writes().length]).toEqual(['changed', 1]);

    await operator.undo(undefined, asked.current);
    expect((await operator.read('items/i1')).data).toMatchObject({ title: 'Pie', qty: 7 });
  });

  test('undoing several changes to one document, newest first, asks nothing', async () => {
    await operator.edit('items/i1', { qty: 6, price: 0.12345678901234568 });
    await operator.edit('items/i1', { qty: 7, title: 'Tart' });
    await operator.remove('items/i1');
    for (const change of operator.changes())
      expect((await operator.undo(change)).kind).toBe('done');
    expect((await operator.read('items/i1')).data).toMatchObject({
      title: 'Pie',
      qty: 5,
      price: null,
    });
  });
});

test("a stranger's edit between two changes is noticed when the older one is undone", async () => {
  const operator = await createOperator(SHOP);
  await operator.edit('items/i1', { qty: 6 });
  await operator.editElsewhere('items/i1', { qty: 60 });
  await operator.edit('items/i1', { title: 'Tart' });
  expect((await operator.undo()).kind).toBe('done');
  expect((await operator.undo(operator.changes()[1])).kind).toBe('changed');
});

test('an edit that rewinds the update time still counts as a change', async () => {
  const operator = await createOperator(SHOP);
  const opened = await operator.open('items/i1');
  await operator.editElsewhere('items/i1', { qty: 6, $updatedAt: opened.document.updatedAt });
  expect((await operator.save(opened, { qty: 7 })).kind).toBe('changed');
});

test('an edit links a free document, but takes none from another owner', async () => {
  const operator = await createOperator(SHOP);
  const refusal = await operator.edit('authors/a2', { books: ['spare', 'b2'] });
  expect(refusal).toMatchObject({ kind: 'owned', id: 'b2', ownerId: 'a1', ownerKey: 'author' });

  const { change } = await operator.edit('authors/a2', { books: ['spare', 'unknown'] });
  expect([change.after.data.books, alteredKeys(change)]).toEqual([['spare'], ['books']]);
});

test.each([
  ['an edit', (operator) => operator.edit('authors/a1', { books: [] })],
  ['a delete', (operator) => operator.remove('authors/a1')],
])('undoing %s leaves a document with its newer owner, and says so', async (_name, write) => {
  const operator = await createOperator(SHOP);
  await write(operator);
  await operator.editElsewhere('books/b2', { author: 'a2' });
  expect((await operator.undo()).change.unrestored).toEqual(['books']);
  expect((await operator.read('authors/a1')).data.books).toEqual(['b1']);
  expect((await operator.read('books/b2')).data.author).toBe('a2');
});

test('a deleted document returns although its one partner has since taken another', async () => {
  const operator = await createOperator(SHOP);
  await operator.remove('passports/pa1');
  await operator.editElsewhere('people/pe1', { passport: 'pa2' });
  expect((await operator.undo()).change).toMatchObject({
    status: 'undone',
    unrestored: ['person'],
  });
});

test('a null that the server fills on any edit is flagged first, and named after undo', async () => {
  const operator = await createOperator(SHOP);
  const { target, document } = await operator.open('kinds/k2');
  expect(reviewEdit(target.collection, document.data, {})).toEqual([]);
  expect(reviewEdit(target.collection, document.data, { stars: 2 })).toMatchObject([
    { key: 'stars' },
    { key: 'state', before: null, after: 'new', cautions: ['filledByAnyEdit'] },
  ]);
  await operator.edit('kinds/k2', { stars: 2 });
  expect((await operator.undo()).change.unrestored).toEqual(['state']);
  expect(operator.writes().map(({ body }) => body)).toEqual([
    '{"data":{"stars":2}}',
    '{"data":{"stars":null}}',
  ]);
});

test('a delete asks again if it would now cost more than the sheet said', async () => {
  const operator = await createOperator(SHOP);
  const preview = await operator.preview('agents/idle');
  await operator.editElsewhere('tickets/t1', { agent: 'idle' });
  expect((await operator.confirmDelete(preview)).kind).toBe('changed');
  expect(operator.writes()).toEqual([]);
});

test('a change holds what the server stored, not what it echoed', async () => {
  const operator = await createOperator(SHOP);
  const { change } = await operator.edit('items/i1', { qty: 1, price: 0.12345678901234568 });
  expect(change.after.data.price).toBe(0.12345678901235);
  expect(alteredKeys(change)).toEqual(['price']);
});

test("a refusal comes with the server's words, and lists no change", async () => {
  const operator = await createOperator(SHOP);
  const { failure } = await operator.edit('kinds/k1', { stars: 9 });
  expect(failure.message).toContain('between 1 and 5');
  expect((await operator.remove('people/pe1')).failure.kind).toBe('deleteRestricted');
  expect(operator.changes()).toEqual([]);
});

test.each([
  ['orders/o1', [{ kind: 'cascade', collection: 'Lines', count: 2 }], ['lines']],
  ['agents/ag1', [{ kind: 'unlinked', collection: 'Tickets', count: 1 }], []],
  ['kinds/k2', [{ kind: 'defaultReplacesNull', key: 'state' }], ['state']],
  ['lines/l1', [], []],
  ['agents/idle', [], []],
])('deleting %s warns of what undo then cannot restore', async (name, losses, unrestored) => {
  const operator = await createOperator(SHOP);
  const preview = await operator.preview(name);
  expect(preview.losses).toEqual(losses);
  await operator.confirmDelete(preview);
  expect((await operator.undo()).change.unrestored).toEqual(unrestored);
});

test('a failed undo says why, and works when tried again', async () => {
  const operator = await createOperator(SHOP);
  await operator.edit('items/i1', { qty: 6 });
  await operator.remove('items/i1');
  expect((await operator.undo(operator.changes()[1])).kind).toBe('gone');

  const key = operator.standIn.project.keys[operator.standIn.key];
  const { scopes } = key;
  key.scopes = scopes.filter((scope) => !scope.endsWith('.write'));
  expect((await operator.undo()).failure.kind).toBe('scopeMissing');

  key.scopes = scopes;
  for (const change of operator.changes()) await operator.undo(change);
  expect((await operator.read('items/i1')).data.qty).toBe(5);
});
