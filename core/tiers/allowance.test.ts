import { allowanceFor, mayOpenServer } from './allowance';

const servers = (...ids) => ids.map((id) => ({ id }));
const openable = (isPro, list) =>
  ['a', 'b', 'c', 'd'].filter((id) => mayOpenServer(allowanceFor(isPro), list, id));

it('gives the free tier two servers, one simple condition, ads and no writes', () => {
  expect(allowanceFor(false)).toEqual({
    servers: 2,
    conditions: 1,
    operators: ['equal', 'notEqual'],
    writeMode: false,
    adFree: false,
  });
});

it('gives Pro five conditions, all eight operators, writes and no ads', () => {
  expect(allowanceFor(true)).toMatchObject({ conditions: 5, writeMode: true, adFree: true });
  expect(allowanceFor(true).operators).toHaveLength(8);
});

it('opens every saved server on Pro, and the two oldest without it', () => {
  expect(openable(true, servers('a', 'b', 'c'))).toEqual(['a', 'b', 'c']);
  expect(openable(false, servers('a', 'b', 'c', 'd'))).toEqual(['a', 'b']);
  expect(openable(false, servers('b', 'c', 'd'))).toEqual(['b', 'c']);
});
