import { MINUTE, SECOND } from '@midwatch/core';
import { listsQuery, runQuery, updatePresence } from '@midwatch/state';
import { countsQuery } from '@midwatch/state/runs/counts';
import { QueryObserver } from '@tanstack/react-query';
import { badDeploy, makeFunction, makeRuns } from '../../server';
import { slowLink } from '../support/slowLink';
import { createFleet } from './fleet';

/** A run of 2 MB takes 7 s on this link, so two at once would both time out. */
const BYTES_A_SECOND = 300_000;

const heavy = (id = 'f') => makeFunction(id, { runs: badDeploy({ count: 3 }) });
const light = (count) => makeFunction('light', { runs: makeRuns(count) });
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** Opens the fleet's view on a server for each list of functions. */
async function openFleet(...projects) {
  const fleet = createFleet({ link: slowLink(BYTES_A_SECOND) });
  const { runtime } = fleet;
  const views = [];
  for (const functions of projects) {
    const { server } = await fleet.add(functions);
    await Promise.all([runtime.queryClient.query(countsQuery(runtime, server)), pass(SECOND)]);
    const query = listsQuery(runtime, server, { of: 'server' }, projects.length);
    views.push(new QueryObserver(runtime.queryClient, query));
  }
  const closers = views.map((view) => view.subscribe(() => {}));
  const shown = () =>
    views.map(
      (view) => view.getCurrentResult().data?.lists.flatMap(({ runs }) => runs).length ?? 0,
    );
  return { ...fleet, shown, closers };
}

test('heavy servers take turns, so that the first cause waits for one run only', async () => {
  const { shown } = await openFleet([heavy()], [heavy()], [heavy()]);
  await pass(10 * SECOND);
  expect(shown()).toEqual([1, 0, 0]);
  await pass(2 * MINUTE);
  expect(shown()).toEqual([1, 1, 1]);
});

test('light runs do not wait for a heavy one', async () => {
  const { shown } = await openFleet([heavy()], [light(5)]);
  await pass(5 * SECOND);
  expect(shown()).toEqual([0, 5]);
});

test('heavy functions that follow a light one stop at the budget', async () => {
  // The function with the most failures is read first.
  const { shown } = await openFleet([light(4), heavy('a'), heavy('b'), heavy('c')]);
  await pass(5 * MINUTE);
  expect(shown()).toEqual([4 + 2]);
});

test('a view that is closed gives up the link', async () => {
  const { shown, closers } = await openFleet([heavy()], [heavy()], [heavy()]);
  await pass(5 * SECOND);
  closers.slice(0, 2).forEach((close) => close());
  await pass(8 * SECOND);
  expect(shown()).toEqual([0, 0, 1]);
});

test('a page whose turn comes while the app is locked is asked for after unlocking', async () => {
  const { runtime, shown, asked } = await openFleet([heavy()], [heavy()]);
  await pass(5 * SECOND);
  updatePresence(runtime, { locked: true });
  asked.length = 0;
  await pass(2 * MINUTE);
  expect(asked).toEqual([]);
  updatePresence(runtime, { locked: false });
  await pass(MINUTE);
  expect(shown()).toEqual([1, 1]);
});

test('a heavy run that no list holds can be opened', async () => {
  const { runtime, add } = createFleet({ link: slowLink(BYTES_A_SECOND) });
  const fn = heavy();
  const { server } = await add([fn]);
  const opening = runtime.queryClient.query(runQuery(runtime, server, fn.id, fn.runs[0].id));
  const [run] = await Promise.all([opening, pass(MINUTE)]);
  expect(run.headline).toContain('Cannot find module');
});
