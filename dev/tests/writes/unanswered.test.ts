import { settleChanges } from '@midwatch/state';
import { createOperator, isWrite } from './operator';

const SHOP = { items: [{ $id: 'i1', title: 'Pie', qty: 5 }] };

const WRITES = {
  edit: (operator) => operator.edit('items/i1', { qty: 6 }),
  delete: (operator) => operator.remove('items/i1'),
};

/** The next write meets `fault`, and every request after it meets `afterwards`. */
function failNextWrite({ standIn: { state } }, fault, afterwards = null) {
  state.fault = (request) => {
    if (!isWrite(request)) return null;
    state.fault = afterwards;
    return fault;
  };
}

describe.each(Object.entries(WRITES))('%s', (_name, write) => {
  let operator;
  const statuses = () => operator.changes().map(({ status }) => status);
  beforeEach(async () => {
    operator = await createOperator(SHOP);
  });

  test('with its reply lost is confirmed by a read, and so is its undo', async () => {
    failNextWrite(operator, 'lostReply');
    expect((await write(operator)).kind).toBe('done');
    failNextWrite(operator, 'lostReply');
    expect((await operator.undo()).kind).toBe('done');

    expect(statuses()).toEqual(['undone']);
    expect(operator.writes()).toHaveLength(2);
    expect((await operator.read('items/i1')).data.qty).toBe(5);
  });

  test.each([
    ['lostReply', 'applied'],
    ['reset', 'notApplied'],
    [{ status: 504, body: '' }, 'notApplied'],
  ])('stays unconfirmed after %j until a read shows it %s', async (fault, status) => {
    failNextWrite(operator, fault, 'reset');
    expect((await write(operator)).kind).toBe('unconfirmed');
    expect(statuses()).toEqual(['unconfirmed']);

    operator.standIn.state.fault = null;
    await settleChanges(operator.runtime, operator.server);
    expect(statuses()).toEqual([status]);
    expect(operator.writes()).toHaveLength(1);
  });

  test('that a slow server carries out late can still be undone', async () => {
    failNextWrite(operator, 'reset');
    expect((await write(operator)).kind).toBe('notApplied');
    const [request] = operator.writes();
    await operator.standIn.fetch(request.url, request);

    await settleChanges(operator.runtime, operator.server);
    await operator.undo();
    expect(statuses()).toEqual(['undone']);
    expect((await operator.read('items/i1')).data.qty).toBe(5);
  });

  test('that is delivered twice, and then cannot be read back, can still be undone', async () => {
    const { state, fetch } = operator.standIn;
    state.fault = (request) => {
      if (!isWrite(request)) return null;
      state.fault = (next) => (isWrite(next) ? null : 'reset');
      void fetch(request.url, request);
      return null;
    };
    expect((await write(operator)).kind).toBe('unconfirmed');

    state.fault = null;
    await settleChanges(operator.runtime, operator.server);
    await operator.undo();
    expect((await operator.read('items/i1')).data.qty).toBe(5);
  });

  test('that the network delivers twice is kept, though the second copy is refused', async () => {
    const { state, fetch } = operator.standIn;
    state.fault = (request) => {
      if (!isWrite(request)) return null;
      state.fault = null;
      void fetch(request.url, request);
      return null;
    };
    expect((await write(operator)).kind).toBe('done');
    expect(statuses()).toEqual(['applied']);
  });

  test('tried again after it was lost is listed once', async () => {
    failNextWrite(operator, 'reset');
    await write(operator);
    await write(operator);
    expect(statuses()).toEqual(['applied']);
  });

  test('tapped twice is sent once, and so is its undo', async () => {
    await Promise.all([write(operator), write(operator)]);
    await Promise.all([operator.undo(), operator.undo()]);
    await operator.undo();
    expect(operator.writes()).toHaveLength(2);
  });
});

test("a stranger's edit is not taken for a lost one of ours", async () => {
  const operator = await createOperator(SHOP);
  failNextWrite(operator, 'reset');
  await operator.edit('items/i1', { qty: 6 });
  await operator.editElsewhere('items/i1', { qty: 60 });
  await settleChanges(operator.runtime, operator.server);
  expect(operator.changes()[0].status).toBe('notApplied');
});

test('an unanswered undo is not taken for an earlier lost edit with the same result', async () => {
  const operator = await createOperator(SHOP);
  const { change } = await operator.edit('items/i1', { qty: 6 });
  failNextWrite(operator, 'reset');
  await operator.edit('items/i1', { qty: 5 });
  failNextWrite(operator, 'lostReply');
  await operator.undo(change);
  expect(operator.changes()).toMatchObject([{ id: change.id, status: 'undone' }]);
});

const LIBRARY = { authors: [{ $id: 'a1', books: ['b1'] }], books: [{ $id: 'b1' }, { $id: 'b2' }] };

test('an unanswered edit of links is settled before another write can move them', async () => {
  const operator = await createOperator(LIBRARY);
  failNextWrite(operator, 'lostReply', 'reset');
  await operator.edit('authors/a1', { books: [] });
  operator.standIn.state.fault = null;
  await operator.edit('books/b2', { author: 'a1' });
  expect(operator.changes().map(({ status }) => status)).toEqual(['applied', 'applied']);
});

test('a link made from the other side is not taken for a lost edit arriving late', async () => {
  const operator = await createOperator(LIBRARY, { version: '1.7.4' });
  failNextWrite(operator, 'reset');
  await operator.edit('books/b2', { author: 'a1' });
  const { change } = await operator.edit('authors/a1', { books: ['b1', 'b2'] });
  await settleChanges(operator.runtime, operator.server);
  expect(operator.changes()).toEqual([change]);
});

test.each([
  [
    { qty: 6, title: 'Tart' },
    { qty: 6, title: 'Theirs' },
  ],
  [{ due: '2027-02-01T10:00:00Z' }, { due: '2030-01-01T00:00:00Z' }],
])(
  'undo asks first where a stranger’s edit may have been taken for a lost %j',
  async (ours, theirs) => {
    const operator = await createOperator(SHOP);
    failNextWrite(operator, 'reset');
    await operator.edit('items/i1', ours);
    await operator.editElsewhere('items/i1', theirs);
    await settleChanges(operator.runtime, operator.server);
    expect((await operator.undo()).kind).toBe('changed');
  },
);

test('an unanswered delete keeps its copy when the ID is used again', async () => {
  const operator = await createOperator(SHOP);
  failNextWrite(operator, 'lostReply', 'reset');
  await operator.remove('items/i1');
  operator.standIn.state.fault = null;
  const [{ url, headers }] = operator.writes();
  const body = '{"rowId":"i1","data":{"title":"New"}}';
  await operator.standIn.fetch(url.replace('/i1', ''), { method: 'POST', headers, body });

  await operator.edit('items/i1', { qty: 1 });
  expect(operator.changes()[1]).toMatchObject({
    status: 'applied',
    before: { data: { title: 'Pie' } },
  });
});
