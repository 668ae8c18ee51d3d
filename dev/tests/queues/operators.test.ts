import { MINUTE, SECOND } from '@midwatch/core';
import { fleetQueuesOf, hasQueueNote, refreshServers } from '@midwatch/state';
import { RECORDED_VERSIONS } from '../../fixtures/recordings';
import { drain, noisy, pileUp } from '../../server';
import { createReplay, RECORDED_PROJECT } from '../../server/replay';
import { createTestRuntime } from '../support/runtime';
import { pass, save, watch, watchStandIn } from './watching';

const isNoted = ({ runtime, server }) => hasQueueNote(runtime, server, Date.now());

async function watchRecording(version, prefer) {
  const runtime = createTestRuntime({ fetch: createReplay(version, prefer).fetch });
  const recorded = {
    endpoint: 'https://recorded.test/v1',
    projectId: RECORDED_PROJECT,
    key: 'any-recorded-key',
  };
  return watch(runtime, await save(runtime, recorded));
}

it('follows traffic that outruns the worker, and then stops', async () => {
  const app = await watchStandIn({ queues: { functions: pileUp({ from: 400, perMinute: 900 }) } });
  expect(app.status()).toBe('healthy');

  await pass(2 * MINUTE);
  expect(app.status()).toBe('degraded');
  expect(app.queue('functions')).toMatchObject({
    size: 2200,
    reading: { kind: 'growing', perMinute: expect.closeTo(900, -1) },
  });

  app.standIn.state.queues.functions = drain({
    from: 2200,
    perMinute: 600,
    since: Date.now() - 500,
  });
  await pass(2 * MINUTE);
  expect(app.status()).toBe('degraded');
  expect(app.queue('functions')).toMatchObject({
    size: 1000,
    reading: { kind: 'draining', clearInMs: expect.closeTo(100 * SECOND, -3) },
  });

  await pass(MINUTE);
  expect([app.status(), app.queue('functions').size]).toEqual(['healthy', 400]);
});

it('notes schema changes that never finish, though not from one sample', async () => {
  const app = await watchStandIn({ queues: { databases: 3, functions: noisy() } });
  expect(isNoted(app)).toBe(false);

  await pass(10 * MINUTE);
  expect(app.queue('databases').stalledMs).toBeCloseTo(10 * MINUTE, -4);
  expect(app.queue('functions').stalledMs).toBeNull();
  expect([app.status(), isNoted(app)]).toEqual(['healthy', true]);
});

it.each(['1.8.1', 'main'])(
  'notes mail that fails silently on %s, and not an old count',
  async (version) => {
    const app = await watchStandIn({ version, failedJobs: { mails: 12 } });
    await pass(MINUTE);
    expect(app.queue('mails').failedJobs).toMatchObject({ count: 12, rise: 0 });
    expect(isNoted(app)).toBe(false);

    for (const count of [15, 19]) {
      app.standIn.state.failedJobs.mails = count;
      await pass(MINUTE + SECOND);
    }
    expect(app.queue('mails').failedJobs).toMatchObject({ count: 19, rise: 7 });
    expect([app.status(), isNoted(app)]).toEqual(['healthy', true]);
  },
);

it('is Healthy at 999 and Degraded at 1,000', async () => {
  const app = await watchStandIn({ queues: { mails: 999 } });
  const verdict = () => [app.status(), fleetQueuesOf(app.runtime, Date.now()).needAttention.length];
  expect(verdict()).toEqual(['healthy', 0]);

  app.standIn.state.queues.mails = 1000;
  void refreshServers(app.runtime, [app.server]);
  await pass(500);
  expect(verdict()).toEqual(['degraded', 1]);
});

describe('recorded servers', () => {
  const ALWAYS =
    'audits builds certificates databases deletes functions mails messaging migrations webhooks';
  const SIZES_READ = {
    '1.5.11': `${ALWAYS} usage usageDump`,
    '1.7.4': `${ALWAYS} statsResources statsUsage`,
    '1.8.1': `${ALWAYS} statsResources statsUsage`,
    '1.9.6': `${ALWAYS} statsResources statsUsage executions screenshots`,
  };
  const NOT_COUNTED = {
    '1.5.11': ['databases', 'functions'],
    '1.7.4': ['databases', 'functions'],
    '1.8.1': ['functions'],
    '1.9.6': ['databases', 'executions', 'functions'],
    main: ['databases', 'executions', 'functions', 'jobs'],
  };
  const namesOf = (reports) => reports.map(({ name }) => name).sort();

  it.each(Object.entries(SIZES_READ))(
    '%s shows each of its queues once, with a size',
    async (version, names) => {
      const { reports } = (await watchRecording(version, '1200')).overview();
      expect(namesOf(reports)).toEqual(names.split(' ').sort());
      expect(reports.filter(({ size }) => !size)).toEqual([]);
    },
  );

  it.each(Object.keys(SIZES_READ))(
    '%s is Degraded, not Down, by the 503 at 5,000',
    async (version) => {
      const app = await watchRecording(version, 'exactly 5000');
      expect([app.status(), app.queue('functions').size]).toEqual(['degraded', 5000]);
    },
  );

  it('main shows no size, rather than zero', async () => {
    const { coverage, reports, release } = (await watchRecording('main')).overview();
    expect([coverage.kind, release.isMain]).toEqual(['noDepth', true]);
    expect(new Set(reports.map(({ size }) => size))).toEqual(new Set([null]));
    expect(namesOf(reports)).toContain('notifications');
    expect(namesOf(reports)).not.toContain('audits');
  });

  it.each(RECORDED_VERSIONS)(
    '%s shows only the failed counts that mean something',
    async (version) => {
      const { reports } = (await watchRecording(version, ' some')).overview();
      expect(namesOf(reports.filter(({ failedJobs }) => !failedJobs))).toEqual(
        NOT_COUNTED[version],
      );
      expect(reports.find(({ name }) => name === 'mails').failedJobs.count).toBe(7);
    },
  );
});
