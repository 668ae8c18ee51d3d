import { HOUR, MINUTE, SECOND } from '@midwatch/core';
import {
  fleetQueuesOf,
  hasQueueNote,
  refreshServers,
  removeServer,
  storageTroublesOf,
  updatePresence,
} from '@midwatch/state';
import { pileUp } from '../../server';
import { createTestRuntime } from '../support/runtime';
import { pass, save, watch, watchStandIn } from './watching';

function relaunch({ runtime, network, stop }) {
  stop();
  const { storage, vault } = runtime.services;
  return createTestRuntime({ fetch: network.fetch, storage, vault });
}

const queueRecords = ({ services }) =>
  services.storage.getAllKeys().filter((name) => name.includes('/queue/'));

describe('early samples', () => {
  it('show a trend within 20 seconds, and leave empty queues alone', async () => {
    const app = await watchStandIn({ queues: { mails: pileUp({ from: 120, perMinute: 90 }) } });
    await pass(19 * SECOND);
    expect(app.queue('mails').reading.kind).toBe('growing');

    await pass(2 * MINUTE);
    expect([app.asked('/queue/mails'), app.asked('/queue/builds')]).toEqual([6, 3]);
  });

  it('number at most three a minute, however wildly a queue behaves', async () => {
    const wild = (now) => 100 * 10 ** (Math.floor(now / 5000) % 5);
    const app = await watchStandIn({ queues: { mails: wild } });
    await pass(3 * MINUTE - SECOND);
    expect(app.asked('/queue/mails')).toBeLessThanOrEqual(3 * (1 + 3));
  });
});

describe('failed jobs', () => {
  it('are counted every five minutes, each minute where there are any, and on a refresh', async () => {
    const app = await watchStandIn({ failedJobs: { mails: 12 } });
    const counted = () => [app.asked('failed/v1-mails'), app.asked('failed/v1-builds')];
    await pass(5.5 * MINUTE);
    expect(counted()).toEqual([6, 2]);

    void refreshServers(app.runtime, [app.server]);
    await pass(100);
    expect(counted()).toEqual([7, 3]);
  });

  it('are counted only after the sizes', async () => {
    const paths = (await watchStandIn()).standIn.requests.map(({ path }) => path);
    expect(paths.findIndex((path) => path.includes('/failed/'))).toBeGreaterThan(
      paths.findLastIndex((path) => /queue\/(?!failed)/.test(path)),
    );
  });
});

describe('nothing more is asked', () => {
  it('of a failing server', async () => {
    const app = await watchStandIn({ failing: ['cache'], queues: { mails: 500 } });
    await pass(50 * SECOND);
    expect([app.asked('/queue/mails'), app.asked('/failed/')]).toEqual([1, 0]);
  });

  it('of Cloud', async () => {
    const app = await watchStandIn({ version: 'cloud' }, { kind: 'cloud' });
    await pass(MINUTE);
    expect([app.asked('/queue/'), app.overview().coverage.kind]).toEqual([0, 'cloud']);
  });

  it.each([{ foreground: false }, { locked: true }, { online: false }])(
    'while %j',
    async (presence) => {
      const app = await watchStandIn({ queues: { mails: 500 } });
      updatePresence(app.runtime, presence);
      const before = app.asked('/');
      await pass(6 * MINUTE);
      expect(app.asked('/')).toBe(before);
    },
  );
});

describe('two projects on one host', () => {
  it('show their queues once, and add no request', async () => {
    const app = await watchStandIn({ queues: { mails: 1200 } });
    const { projects } = app.standIn.state;
    projects.blog = projects[app.standIn.projectId];
    const blog = await save(app.runtime, app.standIn, { name: 'Blog', projectId: 'blog' });
    await pass(30 * SECOND);
    expect(fleetQueuesOf(app.runtime, Date.now()).needAttention).toMatchObject([
      { report: { name: 'mails' }, installation: { server: app.server, otherProjects: 1 } },
    ]);
    expect([app.asked('/queue/mails'), app.asked('failed/v1-mails')]).toEqual([4, 1]);

    await removeServer(app.runtime, app.server);
    expect(queueRecords(app.runtime)).not.toEqual([]);
    await removeServer(app.runtime, blog);
    expect(queueRecords(app.runtime)).toEqual([]);
  });

  it('show them through the project whose key works', async () => {
    const app = await watchStandIn({ queues: { mails: 1200 } }, { projectId: 'mistyped' });
    const working = await save(app.runtime, app.standIn);
    await pass(SECOND);
    expect(fleetQueuesOf(app.runtime, Date.now())).toMatchObject({
      needAttention: [{ installation: { server: working } }],
      notReported: [],
    });
  });
});

describe('history', () => {
  it('outlives a restart, and is not read for the first paint', async () => {
    const before = await watchStandIn({ queues: { mails: 1200 }, failedJobs: { mails: 12 } });
    const runtime = relaunch(before);
    await pass(3 * HOUR);

    const reads = jest.spyOn(runtime.services.storage, 'getString');
    expect(fleetQueuesOf(runtime, Date.now()).needAttention).toHaveLength(1);
    expect(hasQueueNote(runtime, before.server, Date.now())).toBe(false);
    expect(reads.mock.calls.filter(([name]) => name.includes('/queue/'))).toEqual([]);

    Object.assign(before.standIn.state, { queues: { mails: 4000 }, failedJobs: { mails: 19 } });
    const mails = (await watch(runtime, before.server)).queue('mails');
    expect(mails).toMatchObject({
      size: 4000,
      reading: { kind: 'tooFewSamples' },
      lastVisit: { size: 1200, at: expect.closeTo(Date.now() - 3 * HOUR, -4) },
      failedJobs: { rise: 7 },
    });
  });

  it('loses only the queue whose record is damaged', async () => {
    const before = await watchStandIn({ queues: { mails: 120, builds: 6 } });
    const runtime = relaunch(before);
    const record = queueRecords(runtime).find((name) => name.endsWith('/mails'));
    runtime.services.storage.set(record, '{"version":1,"state":{"stretches":7}}');
    await pass(HOUR);

    const app = await watch(runtime, before.server);
    expect(app.queue('mails')).toMatchObject({ size: 120, lastVisit: null });
    expect(app.queue('builds').lastVisit.size).toBe(6);
    expect(storageTroublesOf(runtime).getState()).toEqual(['unreadable']);
  });

  it.each([-HOUR, -30 * SECOND, 45 * SECOND, HOUR])(
    'gives no false rate when the clock moves by %d ms',
    async (shift) => {
      const app = await watchStandIn({
        queues: { mails: () => 2000 + (600 * performance.now()) / MINUTE },
      });
      await pass(70 * SECOND);
      jest.setSystemTime(Date.now() + shift);

      const rates = [];
      for (let step = 0; step < 18; step++) {
        await pass(5 * SECOND);
        rates.push(app.queue('mails').reading.perMinute);
      }
      expect(rates.filter((rate) => Math.abs(rate - 600) > 10)).toEqual([]);
      expect(rates.at(-1)).toBeDefined();
    },
  );
});
