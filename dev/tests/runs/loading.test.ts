import { DEADLINE_MS } from '@midwatch/client';
import {
  groupByCause,
  HOUR,
  KEPT_OUTPUT_CHARS,
  keptOutputChars,
  MASK,
  MINUTE,
} from '@midwatch/core';
import { listsQuery, refreshRuns, runQuery } from '@midwatch/state';
import { countsQuery } from '@midwatch/state/runs/counts';
import { QueryObserver } from '@tanstack/react-query';
import {
  badDeploy,
  FUNCTION_SECRET,
  makeFunction,
  makeRun,
  makeRuns,
  VERSIONS,
} from '../../server';
import { oneServer } from './fleet';

/** Opens a view as a screen would, and keeps each state of it. */
async function open({ runtime, server }, scope = { of: 'server' }, onChange = () => {}) {
  const view = new QueryObserver(runtime.queryClient, listsQuery(runtime, server, scope));
  view.subscribe(onChange);
  await view.refetch({ cancelRefetch: false });
  return { view, loaded: () => view.getCurrentResult().data, loadMore: () => view.refetch() };
}

const causesOf = ({ lists, takenAt }) =>
  lists.flatMap((list) => groupByCause(list, 'day', takenAt));
const cacheText = ({ queryClient }) =>
  JSON.stringify(
    queryClient
      .getQueryCache()
      .getAll()
      .map(({ queryKey, state }) => [queryKey, state]),
  );

describe('a bad deploy of 5,000 failures of 2 MB', () => {
  test('shows its cause after one run, and stops within the budget', async () => {
    const setup = await oneServer([makeFunction('f', { runs: badDeploy() })]);
    const downloaded = () => setup.replies.reduce((sum, text) => sum + text.length, 0);
    let bytesAtFirstCause;
    const { loaded } = await open(setup, { of: 'server' }, ({ data }) => {
      if (data && causesOf(data).length > 0) bytesAtFirstCause ??= downloaded();
    });
    expect(bytesAtFirstCause).toBeLessThan(2_200_000);
    expect(downloaded()).toBeLessThan(4_400_000);
    expect(causesOf(loaded())).toMatchObject([
      { latest: { headline: "Error: Cannot find module './prices.json'" }, history: null },
    ]);
  });

  test('holds a bounded amount of output however much is loaded, and fetches the rest when opened', async () => {
    const setup = await oneServer([makeFunction('f', { runs: badDeploy({ count: 20 }) })]);
    const { loaded, loadMore } = await open(setup);
    await loadMore();
    await loadMore();
    const { runs } = loaded().lists[0];
    expect(new Set(runs.map(({ id }) => id)).size).toBe(6);
    expect(keptOutputChars(loaded().lists)).toBeLessThanOrEqual(KEPT_OUTPUT_CHARS);

    expect(runs[5].output).toBeNull();
    const opened = await setup.runtime.queryClient.query(
      runQuery(setup.runtime, setup.server, 'f', runs[5].id),
    );
    expect(opened.output.logs.slice(0, 40)).toContain(MASK);
  });

  test('shares one budget among all the functions that it broke', async () => {
    const functions = Array.from({ length: 10 }, (_, at) =>
      makeFunction(`f${at}`, { runs: badDeploy({ count: 5 }) }),
    );
    const { loaded, loadMore } = await open(await oneServer(functions));
    const lengths = () => loaded().lists.map(({ runs }) => runs.length);
    expect(lengths()).toEqual([1, 1, 0, 0, 0, 0, 0, 0, 0, 0]);
    await loadMore();
    expect(lengths()).toEqual([1, 1, 1, 1, 0, 0, 0, 0, 0, 0]);
  });
});

describe('a page that turns out too heavy', () => {
  const limitOf = ({ url }) =>
    Number(/"limit","values":\[(\d+)/.exec(decodeURIComponent(url))?.[1]);

  test('is given up, and its runs are read one by one within the budget', async () => {
    const runs = [
      ...makeRuns(15),
      ...makeRuns(30, { logs: ' '.repeat(500_000), createdAt: Date.now() - HOUR }),
    ];
    const { loaded } = await open(await oneServer([makeFunction('f', { runs })]));
    expect(loaded().lists[0].failure).toBeNull();
    expect(loaded().lists[0].runs.length).toBe(15 + 8);
  });

  test.each([
    ['for the link is read one by one', (request) => limitOf(request) > 3, 13, undefined],
    ['for the server is tried once more', ({ url }) => url.includes('cursor'), 1, 'timeout'],
  ])('%s', async (_, hangs, count, kind) => {
    const setup = await oneServer([makeFunction('f', { runs: makeRuns(13) })]);
    await setup.runtime.queryClient.query(countsQuery(setup.runtime, setup.server));
    setup.standIn.state.fault = (request) => (hangs(request) ? 'hang' : null);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    const opening = open(setup);
    await jest.advanceTimersByTimeAsync(2 * DEADLINE_MS);
    jest.useRealTimers();
    const [list] = (await opening).loaded().lists;
    expect([list.runs.length, list.failure?.kind]).toEqual([count, kind]);
  });
});

test('300 small runs load at once, and the rest on request', async () => {
  const { loaded, loadMore } = await open(
    await oneServer([makeFunction('f', { runs: makeRuns(450, { errors: 'Error: no' }) })]),
  );
  expect(causesOf(loaded())).toMatchObject([{ count: 300, history: null }]);
  await loadMore();
  expect(causesOf(loaded())).toMatchObject([{ count: 450, history: { isNew: false } }]);
});

test.each(VERSIONS)(
  'on Appwrite %s, runs that a dropped worker left waiting are listed once each',
  async (version) => {
    const runs = [
      makeRun({ errors: 'Error: no' }),
      ...makeRuns(4, { status: 'waiting', createdAt: Date.now() - HOUR }),
    ];
    const { loaded } = await open(await oneServer([makeFunction('f', { runs })], { version }), {
      of: 'function',
      functionId: 'f',
    });
    expect(causesOf(loaded()).map(({ latest, count }) => [latest.status, count])).toEqual([
      ['failed', 1],
      ['waiting', 4],
    ]);
  },
);

test('a backlog does not bury the failures that came before it', async () => {
  const runs = [
    ...makeRuns(2200, { status: 'waiting', createdAt: Date.now() - 10 * MINUTE }),
    ...makeRuns(3, { errors: 'Error: no', createdAt: Date.now() - HOUR }),
  ];
  const { loaded } = await open(await oneServer([makeFunction('f', { runs })]));
  expect(causesOf(loaded())).toMatchObject([{ count: 3 }]);
  expect(loaded().lists[0].backlog).toBe(2200);
});

test('a refresh starts from the newest run, and a failed one keeps what is on show', async () => {
  const fn = makeFunction('f', { runs: makeRuns(2) });
  const setup = await oneServer([fn]);
  const { view, loaded } = await open(setup);
  fn.runs.push(makeRun());
  await refreshRuns(setup.runtime, setup.server);
  expect(loaded().lists[0].runs).toHaveLength(3);

  setup.standIn.state.fault = 'reset';
  await refreshRuns(setup.runtime, setup.server);
  expect(view.getCurrentResult().error.failure.kind).toBe('unreachable');
  expect(loaded().lists[0].runs).toHaveLength(3);
});

test('an open view reloads when a count finds new failures, and not otherwise', async () => {
  const fn = makeFunction('f', { runs: makeRuns(1) });
  const setup = await oneServer([fn]);
  const { view, loaded } = await open(setup);
  const recount = () =>
    setup.runtime.queryClient.query({ ...countsQuery(setup.runtime, setup.server), staleTime: 0 });
  await recount();
  expect(view.getCurrentResult().isFetching).toBe(false);

  fn.runs.push(makeRun());
  await recount();
  await view.refetch({ cancelRefetch: false });
  expect(loaded().lists[0].runs).toHaveLength(2);
});

test('a list that was paged through is renewed when failures begin, and not as they go on', async () => {
  const fn = makeFunction('f', { runs: makeRuns(310, { createdAt: Date.now() - 2 * HOUR }) });
  const setup = await oneServer([fn]);
  const { queryClient } = setup.runtime;
  const { loaded, loadMore } = await open(setup);
  async function newestAfterFailure() {
    await loadMore();
    fn.runs.push(makeRun({ id: `run${fn.runs.length + 1}` }));
    await queryClient.query({ ...countsQuery(setup.runtime, setup.server), staleTime: 0 });
    while (queryClient.isFetching()) await new Promise(setImmediate);
    return [loaded().lists[0].runs[0].id, loaded().extended];
  }
  expect(await newestAfterFailure()).toEqual(['run311', false]);
  expect(await newestAfterFailure()).toEqual(['run311', true]);
});

describe('the query cache', () => {
  const OTHER_KEY = 'plain words that open another server';

  test('never holds unmasked text', async () => {
    const leaky = makeRuns(3, {
      requestPath: '/hook?token=path-secret-1',
      errors: `\u001b[31mError: rejected ${OTHER_KEY}\u001b[0m\npassword=hunter2`,
      logs: 'Authorization: Bearer abc123',
    });
    const setup = await oneServer([makeFunction('f', { runs: leaky })]);
    await setup.add([], { key: OTHER_KEY });
    let everCached = '';
    setup.runtime.queryClient
      .getQueryCache()
      .subscribe(() => (everCached += cacheText(setup.runtime)));

    const { loaded } = await open(setup);
    await setup.runtime.queryClient.query(runQuery(setup.runtime, setup.server, 'f', leaky[0].id));

    expect(everCached).toContain(`Error: rejected ${MASK}`);
    const secrets = [
      'path-secret-1',
      OTHER_KEY,
      'hunter2',
      'abc123',
      FUNCTION_SECRET,
      setup.standIn.key,
      '[31m',
    ];
    expect(secrets.filter((secret) => everCached.includes(secret))).toEqual([]);
    expect(loaded().lists[0].runs[0].secretCount).toBe(4);
  });

  test('drops runs that were masked before a key in them was saved', async () => {
    const setup = await oneServer([
      makeFunction('f', { runs: makeRuns(1, { logs: `using ${OTHER_KEY}` }) }),
    ]);
    const { view, loaded } = await open(setup);
    await setup.add([], { key: OTHER_KEY });
    expect(cacheText(setup.runtime)).not.toContain(OTHER_KEY);
    await view.refetch({ cancelRefetch: false });
    expect(loaded().lists[0].runs[0].output.logs).toBe(`using ${MASK}`);
  });
});

test('open views follow a count in which runs pile up, and then drain', async () => {
  const fn = makeFunction('f');
  const shop = await oneServer([fn]);
  const waiting = await open(shop, { of: 'waiting' });
  const failed = await open(shop, { of: 'function', functionId: 'f' });
  const recount = async (runs) => {
    fn.runs = runs;
    const { queryClient } = shop.runtime;
    await queryClient.query({ ...countsQuery(shop.runtime, shop.server), staleTime: 0 });
    while (queryClient.isFetching()) await new Promise(setImmediate);
  };

  await recount(makeRuns(3, { status: 'waiting', createdAt: Date.now() }));
  expect(waiting.loaded().lists[0].runs).toHaveLength(3);
  await recount(makeRuns(100, { status: 'waiting', createdAt: Date.now() - HOUR }));
  expect(failed.loaded().lists[0].backlog).toBe(100);
  await recount([]);
  expect(failed.loaded().lists[0].backlog).toBe(0);
});

test('a server that fails every page is soon left alone', async () => {
  const shop = await oneServer(
    Array.from({ length: 40 }, (_, at) => makeFunction(`f${at}`, { runs: makeRuns(1) })),
  );
  await shop.runtime.queryClient.query(countsQuery(shop.runtime, shop.server));
  shop.standIn.state.fault = { status: 500, body: '{}' };
  shop.asked.length = 0;
  await open(shop);
  expect(shop.asked.length).toBeLessThanOrEqual(5);
});
