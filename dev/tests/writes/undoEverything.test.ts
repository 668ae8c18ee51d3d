import { reviewEdit, stringifyJson } from '@midwatch/core';
import { settleChanges } from '@midwatch/state';
import fc from 'fast-check';
import { createOperator, isWrite } from './operator';

const IDS = ['a', 'b', 'c'];
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 4 });
const text = fc.string({ unit: 'grapheme', maxLength: 8 });
const int64 = fc
  .bigInt({ min: -9223372036854775807n, max: 9223372036854775807n })
  .map((value) => (Number.isSafeInteger(Number(value)) ? Number(value) : value));
const time = fc
  .date({ min: new Date(0), max: new Date(4e12), noInvalidDate: true })
  .map((date) => date.toISOString().replace('Z', '+00:00'));
const oneId = maybe(fc.constantFrom(...IDS, 'unknown'));
const someIds = fc.shuffledSubarray([...IDS, 'unknown']);
const name = maybe(text);

/** Values by collection and field. */
const SEEDED = {
  items: {
    title: text,
    qty: maybe(int64),
    price: maybe(fc.integer().map((value) => value / 7)),
    active: maybe(fc.boolean()),
    due: maybe(time),
    tags: maybe(fc.array(text, { maxLength: 3 })),
  },
  kinds: { big: maybe(int64), state: maybe(fc.constantFrom('new', 'paid')), secret: maybe(text) },
  authors: { name },
  books: { name, author: oneId },
  orders: { name },
  lines: { name, order: oneId },
  posts: { name, labels: someIds },
  labels: { name },
  tickets: { name, agent: oneId },
  agents: { name },
};
const REWRITTEN_TIMES = ['', '2027-01-07T12:00+02:00'];
/** Unanswered, such an edit cannot be told from a stranger's. */
const leavesDoubt = ({ edit, trouble }) => trouble.fault && REWRITTEN_TIMES.includes(edit?.due);
const EDITED = {
  ...SEEDED,
  items: {
    ...SEEDED.items,
    due: fc.oneof(maybe(time), fc.constantFrom(...REWRITTEN_TIMES)),
  },
  authors: { name, books: someIds },
  labels: { name, posts: someIds },
};
const FAMILIES = [
  ['items', 'kinds'],
  ['authors', 'books'],
  ['orders', 'lines'],
  ['posts', 'labels'],
  ['tickets', 'agents'],
];

const $permissions = fc.subarray(['read("any")', 'update("users")', 'delete("team:ops")']);
const trouble = fc.record({
  fault: fc.constantFrom(null, null, null, 'lostReply', 'lostReply', 'reset', 'truncate'),
  readsFailToo: fc.boolean(),
});

const scenario = fc.constantFrom(...FAMILIES).chain((family) => {
  const seedOf = (id) =>
    fc.tuple(
      ...IDS.map(($id) => fc.record({ ...SEEDED[id], $id: fc.constant($id), $permissions })),
    );
  const actionOn = (id) =>
    fc.record({
      document: fc.constantFrom(...IDS).map((documentId) => `${id}/${documentId}`),
      edit: fc.option(fc.record(EDITED[id], { requiredKeys: [] }), { freq: 3 }),
      trouble,
    });
  return fc.record({
    seed: fc.record(Object.fromEntries(family.map((id) => [id, seedOf(id)]))),
    actions: fc.array(fc.oneof(...family.map(actionOn)), { minLength: 3, maxLength: 10 }),
    undoTroubles: fc.array(trouble, { minLength: 10, maxLength: 10 }),
  });
});

async function despite(operator, { fault, readsFailToo }, write) {
  const { state } = operator.standIn;
  state.fault = (request) => {
    if (!isWrite(request)) return null;
    state.fault = readsFailToo ? 'reset' : null;
    return fault;
  };
  const outcome = await write();
  state.fault = null;
  return outcome;
}

/** Every fact that undo should restore, under names such as "items/a.qty". */
async function factsOf(operator, seed) {
  const facts = {};
  for (const document of Object.keys(seed).flatMap((id) => IDS.map((own) => `${id}/${own}`))) {
    const found = await operator.read(document).catch(() => null);
    for (const [key, value] of Object.entries(
      found ? { ...found.data, $permissions: found.permissions } : {},
    )) {
      // A two-way link is the same fact on both sides, so only the seeded side is kept.
      if (/^(books|lines|posts)$/.test(key)) continue;
      facts[`${document}.${key}`] = stringifyJson(key === 'labels' ? [...value].sort() : value);
    }
  }
  return facts;
}

/** Carries out an action, and gives the starts of the names of the facts that the app warned of. */
async function perform(operator, { document, edit, trouble }) {
  const opened = await operator[edit ? 'open' : 'preview'](document).catch(() => null);
  if (!opened) return [];
  const { data } = opened.document;

  if (edit) {
    await despite(operator, trouble, () => operator.save(opened, edit));
    return reviewEdit(opened.target.collection, data, edit)
      .filter(({ cautions }) => /defaultReplacesNull|filledByAnyEdit/.test(cautions.join()))
      .map(({ key }) => `${document}.${key}`);
  }

  const tickets = await factsOf(operator, { tickets: [] });
  await despite(operator, trouble, () => operator.confirmDelete(opened));
  return opened.losses.flatMap(({ kind, key }) => {
    if (kind === 'defaultReplacesNull') return `${document}.${key}`;
    if (kind === 'cascade') return data.lines.map((id) => `lines/${id}.`);
    if (kind !== 'unlinked') return [];
    return Object.keys(tickets).filter(
      (fact) => fact.endsWith('agent') && tickets[fact] === `"${opened.document.id}"`,
    );
  });
}

test.each(['1.7.4', '1.9.6'])(
  'on Appwrite %s, undoing random edits and deletes loses only what was warned of',
  async (version) => {
    let undone = 0;
    await fc.assert(
      fc.asyncProperty(scenario, async ({ seed, actions, undoTroubles }) => {
        const operator = await createOperator(seed, { version });
        const start = await factsOf(operator, seed);
        const warned = [];
        for (const action of actions) warned.push(...(await perform(operator, action)));

        await settleChanges(operator.runtime, operator.server);
        for (const [index, change] of operator.changes().entries()) {
          await despite(operator, undoTroubles[index], () => operator.undo(change));
          const { current } = await operator.undo(change);
          if (!current) continue;
          // Only a write to a related document can have touched this one.
          if (!actions.some(leavesDoubt)) expect(seed.items).toBeUndefined();
          await operator.undo(change, current);
        }

        const statuses = operator
          .changes()
          .filter(
            ({ target: { path } }) => !warned.includes(`${path.collectionId}/${path.documentId}.`),
          )
          .map(({ status }) => status)
          .filter((status) => status !== 'notApplied');
        expect(statuses).toEqual(statuses.map(() => 'undone'));
        undone += statuses.length;
        const unwarned = (facts) =>
          Object.entries(facts).filter(([fact]) => !warned.some((lost) => fact.startsWith(lost)));
        expect(unwarned(await factsOf(operator, seed))).toEqual(unwarned(start));
      }),
      { seed: 6, numRuns: 40 },
    );
    expect(undone).toBeGreaterThan(80);
  },
);
