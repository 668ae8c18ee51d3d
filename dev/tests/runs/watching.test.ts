import { HOUR, MINUTE, SECOND } from '@midwatch/core';
import {
  countFirst,
  countReadingOf,
  hasRunNote,
  refreshServers,
  updatePresence,
  watchFleet,
  watchRunCounts,
} from '@midwatch/state';
import { environmentManager } from '@tanstack/react-query';
import { makeFunction, makeRuns } from '../../server';
import { createFleet } from './fleet';

environmentManager.setIsServer(() => false);
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

const stops = [];
const watch = (runtime) => stops.push(watchFleet(runtime), watchRunCounts(runtime));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => {
  stops.splice(0).forEach((stop) => stop());
  jest.useRealTimers();
});

test('counts come after the verdict, then every 5 minutes and on a manual refresh', async () => {
  const { runtime, add, asked } = createFleet({ delayMs: 100 });
  const { server, standIn } = await add([]);
  const lastQueueCheck = () =>
    standIn.requests.findLastIndex(({ path }) => path.includes('/health/queue'));
  const lastCount = () => standIn.requests.findLastIndex(({ path }) => path === '/v1/functions');
  watch(runtime);
  await pass(3 * SECOND);
  expect(lastCount()).toBeGreaterThan(lastQueueCheck());

  await pass(4.5 * MINUTE);
  expect(asked).toHaveLength(1);
  await pass(MINUTE);
  expect(asked).toHaveLength(2);

  void refreshServers(runtime, [server]);
  await pass(3 * SECOND);
  expect(asked).toHaveLength(3);
  expect(lastCount()).toBeGreaterThan(lastQueueCheck());
});

test('counts go on after the phone’s clock is set back', async () => {
  const { runtime, add, asked } = createFleet();
  await add([]);
  watch(runtime);
  await pass(SECOND);
  jest.setSystemTime(Date.now() - HOUR);
  await pass(2 * MINUTE);
  expect(asked).toHaveLength(2);
});

test('servers whose cards are on screen are counted first', async () => {
  const { runtime, add, asked } = createFleet({ delayMs: 100 });
  const fleet = [];
  for (let count = 0; count < 20; count += 1) fleet.push(await add([]));
  countFirst(runtime, fleet[19].server.id);
  watch(runtime);
  await pass(3 * SECOND);
  // Its verdict is the last to come, by when the first counts are under way.
  expect(asked.indexOf(fleet[19].host)).toBeLessThan(10);
  expect(asked).toHaveLength(20);
});

test('a server that does not answer is spared, and is unread rather than zero', async () => {
  const { runtime, add, asked } = createFleet();
  const { server, standIn } = await add([makeFunction('f', { runs: makeRuns(1) })], {
    fault: 'hang',
  });
  watch(runtime);
  await pass(30 * SECOND);
  expect(asked).toEqual([]);
  expect(countReadingOf(runtime, server)).toMatchObject({
    state: 'unread',
    failure: { kind: 'timeout' },
  });
  expect(hasRunNote(runtime, server, Date.now())).toBe(false);

  standIn.state.fault = null;
  await pass(MINUTE);
  expect(hasRunNote(runtime, server, Date.now())).toBe(true);
  expect(hasRunNote(runtime, server, Date.now() + HOUR)).toBe(false);
});

test('nothing is asked while the app is locked', async () => {
  const { runtime, add, asked } = createFleet({ delayMs: 100 });
  const { server } = await add(Array.from({ length: 60 }, (_, at) => makeFunction(`f${at}`)));
  watch(runtime);
  while (asked.length < 5) await pass(100);
  updatePresence(runtime, { locked: true });
  const before = asked.length;
  await pass(6 * MINUTE);
  expect(asked).toHaveLength(before);
  expect(countReadingOf(runtime, server).state).toBe('counting');

  updatePresence(runtime, { locked: false });
  await pass(10 * SECOND);
  expect(countReadingOf(runtime, server).state).toBe('read');
});

test('a 429 is waited out for as long as it says', async () => {
  const { runtime, add, asked } = createFleet();
  const limited = { status: 429, body: '{}', headers: { 'Retry-After': '480' } };
  await add([], { fault: ({ path }) => (path === '/v1/functions' ? limited : null) });
  watch(runtime);
  await pass(7 * MINUTE);
  expect(asked).toHaveLength(1);
  await pass(3 * MINUTE);
  expect(asked).toHaveLength(2);
});

test('servers that the free tier may not open are not counted', async () => {
  const { runtime, add, asked } = createFleet({ isPro: false });
  const fleet = [await add([]), await add([]), await add([])];
  watch(runtime);
  await pass(3 * SECOND);
  expect(asked.sort()).toEqual([fleet[0].host, fleet[1].host]);
});
