import { keysRelinkedUnchecked } from './change';

test.each([
  ['a delete', false, null, ['lines']],
  ['an edit that unlinked', false, { lines: [] }, ['lines']],
  ['an edit that only linked', false, { lines: ['l1', 'l2'] }, []],
  ['a delete', true, null, []],
])('undoing %s (two-way: %s, %j) warns of taking %j', (_name, twoWay, edited, keys) => {
  const lines = { key: 'lines', relation: { type: 'oneToMany', toMany: true, twoWay } };
  const change = {
    target: { collection: { fields: [lines] } },
    before: { data: { lines: ['l1'] } },
    edited,
    after: edited && { data: edited },
  };
  expect(keysRelinkedUnchecked(change)).toEqual(keys);
});
