import { HOUR, isSlowCheckDue, MINUTE, SECOND } from '@midwatch/core';
import {
  measureDrift,
  removeServer,
  renewHealth,
  sampleQueues,
  updatePresence,
  watchServerClosely,
} from '@midwatch/state';
import { createFleet, on, pass, START, watchOne } from './fleet';

const DB = /health\/db/;
const MAILS = /queue\/mails/;

/** Lets time go by with no rounds to play. */
async function leaveFor({ runtime }, ms) {
  updatePresence(runtime, { foreground: false });
  await pass(ms);
  updatePresence(runtime, { foreground: true });
  await pass(100);
}

describe('how often a server is asked', () => {
  test.each([
    ['on Home', {}, false, 3],
    ['with Health open', {}, true, 9],
    ['with Health open on a Degraded one', { queues: { mails: 2000 } }, true, 9],
    ['with Health open on Cloud', { version: 'cloud' }, true, 3],
    ['with Health open on a failing one', { failing: ['cache'] }, true, 3],
  ])('%s, in two minutes', async (_, options, closely, rounds) => {
    const shop = await watchOne(options);
    const stop = closely && watchServerClosely(shop.runtime, shop.server.id);
    await pass(2 * MINUTE + SECOND);
    expect(shop.asked(DB)).toBe(rounds);
    expect(shop.asked(MAILS)).toBe(shop.server.kind === 'cloud' ? 0 : rounds);
    if (stop) stop();
  });

  test.each([{ foreground: false }, { locked: true }, { online: false }])(
    'never while %j, and at once afterwards',
    async (away) => {
      const shop = await watchOne();
      shop.standIn.requests.length = 0;
      updatePresence(shop.runtime, away);
      await pass(10 * MINUTE);
      expect(shop.asked()).toBe(0);
      updatePresence(shop.runtime, { foreground: true, locked: false, online: true });
      await pass(100);
      expect([shop.asked(DB), shop.verdict().stale]).toEqual([1, false]);
    },
  );

  test('at once on coming back, also if the phone’s clock was set back meanwhile', async () => {
    const shop = await watchOne();
    jest.setSystemTime(START - HOUR);
    await leaveFor(shop, SECOND);
    expect([shop.asked(DB), shop.verdict().stale]).toEqual([2, false]);
  });

  test('at once on coming back, if the phone lost its network before it said so', async () => {
    const shop = await watchOne();
    shop.standIn.state.fault = 'reset';
    await shop.refresh();
    updatePresence(shop.runtime, { online: false });
    shop.standIn.state.fault = null;
    updatePresence(shop.runtime, { online: true });
    await pass(100);
    expect(shop.says()).toBe('healthy');
  });

  test.each([{ fault: 'hang' }, { fault: { status: 500, body: '{}' } }])(
    'no sooner for coming back, if it has only ever given %j',
    async (options) => {
      const shop = await watchOne(options);
      await pass(11 * SECOND);
      await leaveFor(shop, SECOND);
      expect(shop.asked(DB)).toBe(1);
    },
  );

  test('a round cut off by leaving the app gives no verdict and sends no more', async () => {
    const shop = await watchOne();
    shop.standIn.state.fault = on(/queue/, 'hang');
    await shop.refresh();
    const sent = shop.asked();
    updatePresence(shop.runtime, { foreground: false });
    await pass(MINUTE);
    expect([shop.says(), shop.asked()]).toEqual(['healthy', sent]);
  });

  test('a 429 is waited out, whatever is tapped', async () => {
    const shop = await watchOne({ fault: 'rateLimit' });
    shop.standIn.state.fault = null;
    shop.standIn.requests.length = 0;
    await shop.refresh(118 * SECOND);
    expect(shop.asked()).toBe(0);
    await pass(5 * SECOND);
    expect(shop.verdict()).toMatchObject({ status: 'healthy', stale: false });
  });

  test('repeated refreshes neither pile onto a hanging server nor put off its Down', async () => {
    const shop = await watchOne();
    shop.standIn.state.fault = 'hang';
    for (let tap = 0; tap < 5; tap += 1) await shop.refresh(2010);
    expect(shop.verdict().status).toBe('down');
    expect(shop.asked(DB)).toBe(2);
  });

  test('sampling a queue does not put off the services', async () => {
    const shop = await watchOne();
    for (let sample = 0; sample < 13; sample += 1) {
      void sampleQueues(shop.runtime, shop.server, ['mails']);
      await pass(5 * SECOND);
    }
    expect(shop.asked(DB)).toBe(2);
  });

  test('a phone clock set back does not keep an old queue reading fresh', async () => {
    const shop = await watchOne();
    jest.setSystemTime(START - HOUR);
    shop.standIn.state.queues.mails = 3000;
    await pass(MINUTE + SECOND);
    expect(shop.says()).toBe('degraded: backlog');
  });

  test('a slow round does not undo a newer sample', async () => {
    const shop = await watchOne();
    shop.standIn.state.fault = on(/builds/, 'hang');
    await shop.refresh();
    shop.standIn.state.queues.mails = 2000;
    void sampleQueues(shop.runtime, shop.server, ['mails']);
    await pass(11 * SECOND);
    expect(shop.says()).toBe('degraded: backlog queuesUnreadable');
  });

  test('a server deleted in mid-round is left alone, and leaves nothing', async () => {
    const shop = await watchOne({ fault: on(/queue|certificate/, 'hang') });
    await removeServer(shop.runtime, shop.server);
    const sent = shop.asked();
    await pass(2 * MINUTE);
    expect(shop.asked()).toBe(sent);
    expect(shop.runtime.services.storage.getAllKeys()).toEqual(['settings']);
    expect(shop.runtime.queryClient.getQueryCache().getAll()).toEqual([]);
  });
});

describe('the time and certificate checks', () => {
  test.each(['1.5.11', '1.8.1'])('%s is sent a time check only by hand', async (version) => {
    const shop = await watchOne({ version, driftSec: 12 });
    await shop.refresh();
    await leaveFor(shop, 2 * HOUR);
    expect(shop.asked(/time/)).toBe(0);
    void measureDrift(shop.runtime, shop.server);
    void measureDrift(shop.runtime, shop.server);
    await pass(100);
    expect([shop.asked(/time/), shop.snapshot().driftSec]).toEqual([1, 12]);
  });

  test('a measurement that is dropped while it hangs counts as hung', async () => {
    const shop = await watchOne({ version: '1.8.1', ntp: 'silent' });
    void measureDrift(shop.runtime, shop.server);
    await pass(SECOND);
    await leaveFor(shop, SECOND);
    expect(isSlowCheckDue(shop.snapshot().timeCheck, true, Date.now())).toBe(false);
  });

  test('a server that no longer tells its version is sent no time check', async () => {
    const shop = await watchOne();
    shop.standIn.state.fault = on(/version/, 'reset');
    await shop.refresh();
    expect(shop.asked(/time/)).toBe(1);
  });

  test('run hourly, on a manual refresh and on opening Health', async () => {
    const shop = await watchOne();
    const sent = () => [shop.asked(/time/), shop.asked(/health\/certificate/)];
    await leaveFor(shop, 59 * MINUTE);
    expect(sent()).toEqual([1, 1]);
    await pass(MINUTE + SECOND);
    expect(sent()).toEqual([2, 2]);
    await shop.refresh();
    void renewHealth(shop.runtime, shop.server);
    await pass(100);
    expect(sent()).toEqual([4, 4]);
  });

  test('run only hourly after a timeout, also across a relaunch', async () => {
    const shop = await watchOne({ fault: on(/time/, 'hang') });
    await pass(11 * SECOND);
    shop.fleet.stop();
    const { storage, vault } = shop.runtime.services;
    const fleet = createFleet({ network: shop.fleet.network, storage, vault });
    await fleet.watch();
    await fleet.follow(shop.server).refresh();
    expect(shop.asked(/time/)).toBe(1);
    await leaveFor(fleet, HOUR);
    expect(shop.asked(/time/)).toBe(2);
  });

  test.each([
    ['leaving the app', (shop) => leaveFor(shop, SECOND)],
    ['a restart of the watch', ({ fleet }) => (fleet.stop(), fleet.watch())],
  ])('cut off by %s are made up for at once, if the first verdict waits', async (_, interrupt) => {
    const shop = await watchOne({ fault: on(/health\/certificate/, 'hang') });
    shop.standIn.state.fault = null;
    await interrupt(shop);
    expect(shop.says()).toBe('healthy');
  });

  test('hold up only the very first Healthy', async () => {
    const shop = await watchOne({ fault: on(/health\/certificate/, 'hang') });
    expect(shop.says()).toBe('unknown: notChecked');
    await pass(11 * SECOND);
    expect(shop.says()).toBe('healthy');
    await leaveFor(shop, HOUR);
    expect(shop.asked(/health\/certificate/)).toBe(2);
    expect(shop.verdict()).toMatchObject({ status: 'healthy', stale: false });
  });
});

test('a first round asks for the version once, though the queues need it too', async () => {
  const fleet = createFleet({ delayMs: 100 });
  const shop = await fleet.add('shop.test');
  await fleet.watch(SECOND);
  expect(shop.says()).toBe('healthy');
  expect(shop.asked(/version/)).toBe(1);
});
