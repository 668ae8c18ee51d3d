import { MINUTE, SECOND } from '@midwatch/core';
import {
  BACKGROUND_CHECK,
  clientFor,
  refreshServers,
  sampleQueues,
  serverKey,
  serversOf,
} from '@midwatch/state';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { createFleet, on, pass, START, watchOne } from './fleet';

const DB = /health\/db/;
const MAILS = /queue\/mails/;

async function twoProjects(options) {
  const fleet = createFleet({ delayMs: 10 });
  const first = await fleet.add('shop.test', options);
  first.standIn.state.projects.second = first.standIn.project;
  return { fleet, first, second: await fleet.save(first.standIn, { projectId: 'second' }) };
}

describe('a host', () => {
  test('is asked for services, then queues, then the rest, four at a time', async () => {
    const fleet = createFleet({ delayMs: 100 });
    const { standIn } = await fleet.add('shop.test');
    await fleet.watch(SECOND);
    const kinds = standIn.requests.map(({ path }) => path.split('/')[3]);
    expect([...new Set(kinds)].join(' ')).toBe(
      'db cache pubsub storage version queue certificate time',
    );
    const waves = new Set(standIn.requests.map(({ at }) => Math.round((at - START) / 100)));
    expect(waves.size).toBe(Math.ceil(kinds.length / 4));
  });

  test('keeps that order in a fleet whose replies come faster than it can be asked', async () => {
    const fleet = createFleet({ delayMs: 1 });
    let last;
    for (let count = 0; count < 20; count += 1) last = await fleet.add(`shop${count}.test`);
    await fleet.watch(SECOND);
    const kinds = last.standIn.requests.map(({ path }) => path.split('/')[3]);
    expect(kinds.slice(-3)).toEqual(['queue', 'certificate', 'time']);
  });

  test('is asked once in a refresh, however far apart in the fleet its projects stand', async () => {
    const fleet = createFleet({ delayMs: 2 });
    const first = await fleet.add('shop.test');
    for (let count = 0; count < 20; count += 1) await fleet.add(`other${count}.test`);
    first.standIn.state.projects.second = first.standIn.project;
    await fleet.save(first.standIn, { projectId: 'second' });
    await fleet.watch(SECOND);
    void refreshServers(fleet.runtime, serversOf(fleet.runtime).getState());
    await pass(SECOND);
    expect([MAILS, /health\/certificate/, /time/].map((route) => first.asked(route))).toEqual([
      2, 2, 2,
    ]);
  });

  test('is asked in a refresh for only the first page of a long list', async () => {
    const shop = await watchOne();
    const readPage = jest.fn(({ pageParam }) => pageParam);
    const list = new InfiniteQueryObserver(shop.runtime.queryClient, {
      queryKey: serverKey(shop.server.id, 'users'),
      queryFn: readPage,
      initialPageParam: 1,
      getNextPageParam: (page) => page + 1,
    });
    const close = list.subscribe(() => {});
    for (let page = 0; page < 20; page += 1) await list.fetchNextPage();
    readPage.mockClear();
    await shop.refresh();
    expect(readPage).toHaveBeenCalledTimes(1);
    close();
  });

  test('that was Down is the first to be asked at the next launch', async () => {
    const fleet = createFleet();
    await fleet.add('well.test');
    await fleet.add('sick.test', { failing: ['cache'] });
    await fleet.watch();
    fleet.stop();
    const fetch = jest.fn(fleet.network.fetch);
    const { storage, vault } = fleet.runtime.services;
    await createFleet({ network: { fetch }, storage, vault }).watch();
    expect(fetch.mock.calls[0][0]).toContain('sick.test');
  });

  test('is found Down before the queues of a whole fleet have been asked for', async () => {
    const fleet = createFleet({ delayMs: 100 });
    const others = [];
    for (let count = 0; count < 20; count += 1) others.push(await fleet.add(`shop${count}.test`));
    const sick = await fleet.add('sick.test', { failing: ['cache'] });
    await fleet.watch(102);
    expect(sick.verdict().status).toBe('down');
    await pass(100);
    expect(others.filter(({ asked }) => asked(/queue/) > 0).length).toBeLessThan(5);
  });

  test.each([
    [{ version: 'main' }, MAILS],
    [{ version: 'cloud' }, /pubsub/],
    [{ version: 'cloud', cloudHealth: 'none' }, /certificate/],
  ])('of %j is asked once for %s, which it lacks', async (options, route) => {
    const shop = await watchOne(options);
    await pass(2 * MINUTE);
    await shop.refresh();
    expect([shop.asked(route), shop.verdict().status]).toEqual([1, 'healthy']);
  });

  test('is spared the remaining queues once one has hung', async () => {
    const shop = await watchOne({ fault: on(/queue/, 'hang') });
    await pass(50 * SECOND);
    expect([shop.says(), shop.asked(/queue/)]).toEqual(['unknown: queuesUnreadable', 4]);
  });

  test('loses a hanging project’s waiting checks, and no other’s', async () => {
    const { fleet, first, second } = await twoProjects({
      fault: ({ headers }) => (headers['x-appwrite-project'] === 'demo' ? 'hang' : null),
    });
    await fleet.watch();
    for (const { runtime, server } of [first, second]) {
      const queryFn = ({ signal }) =>
        clientFor(runtime, server).listFunctions({ signal, lane: 'rest' });
      const query = { queryKey: serverKey(server.id, 'waiting'), queryFn, meta: BACKGROUND_CHECK };
      runtime.queryClient.query(query).catch(() => {});
    }
    await pass(15 * SECOND);
    const listings = first.standIn.requests.filter(({ path }) => path === '/v1/functions');
    expect(listings.map(({ headers }) => headers['x-appwrite-project'])).toEqual(['second']);
    expect([first.says(), second.says()]).toEqual(['down: noAnswer', 'healthy']);
  });
});

describe('the projects of one installation', () => {
  test('share each reading of the queues', async () => {
    const { fleet, first, second } = await twoProjects({ queues: { mails: 1500 } });
    await fleet.watch(2 * MINUTE + 5 * SECOND);
    expect([first.asked(DB), first.asked(MAILS)]).toEqual([6, 3]);
    expect([first.says(), second.says()]).toEqual(['degraded: backlog', 'degraded: backlog']);
  });

  test('recover one by one', async () => {
    const { fleet, first, second } = await twoProjects({ fault: 'reset' });
    await fleet.watch();
    first.standIn.state.fault = ({ headers }) =>
      headers['x-appwrite-project'] === 'second' ? 'hang' : null;
    await pass(MINUTE + 15 * SECOND);
    expect([first.says(), second.says()]).toEqual(['healthy', 'down: noAnswer']);
  });

  test('do not take an older reading over a backlog that has just been seen', async () => {
    const { fleet, first, second } = await twoProjects();
    await fleet.watch(30 * SECOND);
    await first.refresh(28 * SECOND);
    Object.assign(first.standIn.state, { queues: { mails: 2000 }, fault: on(/builds/, 'hang') });
    await first.refresh(5 * SECOND);
    expect([first.says(), second.says()]).toEqual(['degraded: backlog', 'degraded: backlog']);
  });

  test('all follow a sample, and a proxy’s 404 does not end a backlog', async () => {
    const { fleet, first, second } = await twoProjects();
    await fleet.watch(SECOND);
    const sample = async (change) => {
      Object.assign(first.standIn.state, change);
      void sampleQueues(fleet.runtime, first.server, ['mails']);
      await pass(100);
      return [first.verdict().status, second.verdict().status];
    };
    expect(await sample({ queues: { mails: 1000 } })).toEqual(['degraded', 'degraded']);
    expect(await sample({ fault: { status: 404, body: 'gone' } })).toEqual(['unknown', 'unknown']);
    expect(await sample({ queues: { mails: 9 }, fault: null })).toEqual(['healthy', 'healthy']);
  });
});
