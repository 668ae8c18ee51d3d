import { MINUTE } from '@midwatch/core';
import { slowLink } from '../support/slowLink';
import { clientOver } from './clients';

const LONG = '{"total":0,"users":[]}'.padEnd(200_000);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it.each([
  [8, 'read'],
  [20, 'timeout'],
])('a reply that arrives steadily over %i s ends as: %s', async (seconds, expected) => {
  const client = clientOver(slowLink(LONG.length / seconds)(async () => new Response(LONG)));
  const outcome = client.listUsers({}).then(
    () => 'read',
    ({ failure }) => failure.kind,
  );
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(await outcome).toBe(expected);
});
