import { MINUTE } from '@midwatch/core';
import { slowLink } from '../support/slowLink';
import { clientOver } from './clients';

const LONG = '{"total":0,"users":[]}'.padEnd(200_000);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it.each([
  ['is read to its end for the user', 10_000, {}, {}, 'read'],
  ['times out if it only drips', 1000, {}, {}, 'timeout'],
  ['times out in a background check', 10_000, { lane: 'rest' }, {}, 'timeout'],
  ['times out if it is an error', 10_000, {}, { status: 500 }, 'timeout'],
])('a reply that takes over 10 s %s', async (_, bytesASecond, options, init, expected) => {
  const client = clientOver(slowLink(bytesASecond)(async () => new Response(LONG, init)));
  const outcome = client.listUsers(options).then(
    () => 'read',
    ({ failure }) => failure.kind,
  );
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(await outcome).toBe(expected);
});
