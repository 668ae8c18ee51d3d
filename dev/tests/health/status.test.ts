import { certificateCountdown, clockDrift, DAY, HOUR, MINUTE, SECOND } from '@midwatch/core';
import { isAnswering, updatePresence } from '@midwatch/state';
import { createFleet, json, on, pass, START, watchOne } from './fleet';

const SERVICES = /health\/(db|cache|pubsub|storage)/;
const PROXY_404 = { status: 404, body: '404 page not found', headers: {} };
const TIMED_OUT = 21 * SECOND;

test.each([
  ['all is well', {}, 'healthy'],
  ['a service answers 500', { failing: ['cache'] }, 'down: failing'],
  ['a service times out', { fault: on(/storage/, 'hang') }, 'down: silent'],
  ['every service answers 500', { outage: true }, 'down: allFailing'],
  ['a proxy answers 502', { fault: { status: 502, body: '<html>' } }, 'down: allFailing'],
  ['the handshake fails', { fault: 'tls' }, 'down: tls'],
  ['a queue holds 999', { queues: { mails: 999 } }, 'healthy'],
  ['a queue holds 1,000', { queues: { mails: 1000 } }, 'degraded: backlog'],
  [
    'a queue answers 503 for its size',
    { fault: on(/mails/, json(503, { type: 'health_queue_size_exceeded', message: 'Full' })) },
    'degraded: backlog',
  ],
  ['queue checks fail', { queuesFailing: true }, 'unknown: queuesUnreadable'],
  ['one queue check hangs', { fault: on(/mails/, 'hang') }, 'unknown: queuesUnreadable'],
  ['one queue route is missing', { fault: on(/mails/, PROXY_404) }, 'healthy'],
  ['every queue route is missing', { version: 'main' }, 'healthy: queuesNotReported'],
  ['the health scope is missing', { healthScope: false }, 'unknown: scopeMissing'],
  ['a web page answers', { fault: 'html' }, 'unknown: somethingElse'],
  ['one service redirects', { fault: on(/db/, 'redirect') }, 'unknown: somethingElse'],
  ['a body is cut short', { fault: on(/db/, 'truncate') }, 'unknown: somethingElse'],
  ['a body is unfamiliar', { fault: 'wrongShape' }, 'unknown: somethingElse'],
  ['a service route is missing', { fault: on(/pubsub/, PROXY_404) }, 'unknown: somethingElse'],
  ['the certificate check fails', { certificate: null }, 'healthy'],
  ['the version route is blocked', { fault: on(/version/, 'html') }, 'healthy'],
  ['the clock is 30 s behind', { driftSec: 30 }, 'healthy'],
  ['the clock is 31 s ahead', { driftSec: -31 }, 'degraded: drift'],
  ['Down meets Degraded', { failing: ['db'], queues: { mails: 1000 } }, 'down: failing backlog'],
  [
    'Degraded meets Unknown',
    { queuesFailing: true, certificate: { daysLeft: 3 } },
    'degraded: certificate queuesUnreadable',
  ],
  ['Cloud shows some services', { version: 'cloud' }, 'healthy'],
  ['Cloud shows none', { version: 'cloud', cloudHealth: 'none' }, 'healthy: apiOnly'],
  [
    'a Cloud service reports its own timeout',
    { version: 'cloud', fault: on(/db/, json(408, { type: 'database_timeout' })) },
    'down: failing',
  ],
  ['a Cloud service fails', { version: 'cloud', failing: ['db'] }, 'down: failing'],
  [
    'a Cloud key lacks the scope',
    { version: 'cloud', healthScope: false },
    'unknown: scopeMissing',
  ],
  [
    'a Cloud address serves only 404',
    { version: 'cloud', fault: PROXY_404 },
    'unknown: somethingElse',
  ],
  ['the very first check meets a 429', { fault: 'rateLimit' }, 'unknown: notChecked rateLimited'],
])('when %s', async (_, options, expected) => {
  const shop = await watchOne(options);
  await pass(TIMED_OUT);
  expect(shop.says()).toBe(expected);
});

describe('no way in', () => {
  const expired = { project: { keys: { old: { scopes: [], expired: true } } } };
  const hidden = { version: 'cloud', cloudHealth: 'none' };

  test.each([
    ['keyRejected', {}, { key: 'wrong' }],
    ['keyRejected', { version: '1.5.11' }, { key: 'wrong' }],
    ['keyRejected', hidden, { key: 'wrong' }],
    ['keyExpired', expired, { key: 'old' }],
    ['projectNotFound', {}, { projectId: 'other' }],
    ['wrongHost', { version: 'cloud', wrongRegion: true }, {}],
  ])('is Unknown with the cause %s, and no queue is asked for', async (kind, options, details) => {
    const shop = await watchOne(options, details);
    expect(shop.verdict()).toMatchObject({
      status: 'unknown',
      reasons: [{ type: 'noAccess', failure: { kind } }],
    });
    expect(shop.asked(/queue|certificate|time/)).toBe(0);
  });

  test('a key gone from the device ends an earlier Degraded', async () => {
    const shop = await watchOne({ queues: { mails: 4000 }, certificate: { daysLeft: 2 } });
    shop.runtime.services.vault.keys.clear();
    await shop.refresh();
    expect(shop.verdict().reasons).toEqual([{ type: 'noAccess', failure: { kind: 'keyMissing' } }]);
  });

  test('the server’s own words are shown, but never stored', async () => {
    const shop = await watchOne({ fault: json(403, { type: 'odd', message: 'Ask the admin' }) });
    expect(shop.verdict().reasons[0].failure.message).toBe('Ask the admin');
    const stored = [...shop.runtime.services.storage.records.values()].join();
    expect(stored).toContain('forbidden');
    expect(stored).not.toContain('Ask the admin');
  });
});

describe('when no service answers', () => {
  test.each([
    [true, on(SERVICES, 'hang')],
    [false, 'hang'],
    [false, 'reset'],
  ])('the version route tells whether it is reachable (%s)', async (reachable, fault) => {
    const shop = await watchOne();
    const before = shop.snapshot().services;
    shop.standIn.state.fault = fault;
    await shop.refresh(TIMED_OUT);
    expect(shop.verdict()).toEqual({
      status: 'down',
      reasons: [{ type: 'noAnswer', reachable }],
      stale: true,
      unconfirmed: false,
    });
    expect(shop.snapshot().lastAnswered.services).toEqual(before);
    expect(isAnswering(shop.runtime, shop.server)).toBe(false);
  });

  test('the same holds on Cloud where only the API is checked', async () => {
    const shop = await watchOne({ version: 'cloud', cloudHealth: 'none' });
    shop.standIn.state.fault = 'reset';
    await shop.refresh();
    expect(shop.verdict()).toMatchObject({ reasons: [{ reachable: false }], stale: true });
  });
});

describe('the status is unchanged, and stale,', () => {
  const STALE = { status: 'healthy', stale: true, unconfirmed: true };

  test('while the phone is offline', async () => {
    const shop = await watchOne();
    updatePresence(shop.runtime, { online: false });
    await shop.refresh();
    expect(shop.verdict()).toMatchObject(STALE);
    expect(isAnswering(shop.runtime, shop.server)).toBe(false);
  });

  test.each([/./, /cache/, /mails/])('after a 429 on %s', async (route) => {
    const shop = await watchOne();
    shop.standIn.state.fault = on(route, 'rateLimit');
    await shop.refresh();
    expect(shop.verdict()).toMatchObject(STALE);
  });

  test('once the snapshot is over 2 minutes old', async () => {
    const shop = await watchOne();
    updatePresence(shop.runtime, { foreground: false });
    await pass(2 * MINUTE - SECOND);
    expect(shop.verdict().stale).toBe(false);
    await pass(2 * SECOND);
    expect(shop.verdict()).toMatchObject(STALE);
  });

  test('at a later launch, before any request', async () => {
    const shop = await watchOne({ failing: ['cache'] });
    shop.fleet.stop();
    await pass(HOUR);
    const { storage, vault } = shop.runtime.services;
    const relaunched = createFleet({ storage, vault }).follow(shop.server);
    expect(relaunched.verdict()).toMatchObject({ ...STALE, status: 'down' });
  });
});

describe('the order of news', () => {
  test('bad news shows while other checks are still out', async () => {
    const shop = await watchOne();
    Object.assign(shop.standIn.state, { queues: { builds: 2000 }, fault: on(/db|mails/, 'hang') });
    await shop.refresh();
    expect(shop.says()).toBe('degraded: backlog');
  });

  test.each([/storage/, /mails/])('good news waits for %s', async (route) => {
    const shop = await watchOne({ failing: ['cache'], queues: { builds: 2000 } });
    Object.assign(shop.standIn.state, { failing: [], queues: {}, fault: on(route, 'hang') });
    await shop.refresh(9 * SECOND);
    expect(shop.says()).toBe('down: failing backlog');
  });

  test('a 429 on the queues does not let passing services end a Down', async () => {
    const shop = await watchOne({ failing: ['cache'] });
    Object.assign(shop.standIn.state, { failing: [], fault: on(/mails/, 'rateLimit') });
    await shop.refresh();
    expect(shop.verdict().status).toBe('down');
  });
});

describe('a health body', () => {
  const entries = (...statuses) => ({
    total: statuses.length,
    statuses: statuses.map((status) => ({ status, ping: 4 })),
  });

  test.each([
    [{ status: 'pass', ping: 4 }, 'healthy'],
    [entries('pass', 'pass'), 'healthy'],
    [entries('pass', 'fail'), 'down: failing'],
    [entries(), 'unknown: somethingElse'],
    [{ status: 'OK' }, 'unknown: somethingElse'],
  ])('%j gives %s', async (body, expected) => {
    expect((await watchOne({ fault: on(/db/, json(200, body)) })).says()).toBe(expected);
  });

  test('has the measured round trip as its ping, which covers its slowest entry', async () => {
    const fleet = createFleet({ delayMs: 40 });
    const shop = await fleet.add('shop.test');
    await fleet.watch(SECOND);
    expect(shop.snapshot().services.db).toEqual({ state: 'pass', pingMs: 40 });
  });
});

describe('the certificate', () => {
  test('whose renewal stops goes from Healthy through Degraded and Expired to Down', async () => {
    const expiresAt = START + 15 * DAY + HOUR;
    const shop = await watchOne({ certificate: { expiresAt } });
    const at = async (time) => {
      jest.setSystemTime(time);
      await shop.refresh();
      return [shop.says(), certificateCountdown(shop.snapshot(), time).state];
    };
    expect(await at(START)).toEqual(['healthy', 'valid']);
    expect(await at(START + DAY)).toEqual(['degraded: certificate', 'expiring']);
    expect(await at(expiresAt - 5 * HOUR)).toEqual(['degraded: certificate', 'expired']);
    shop.standIn.state.fault = 'tls';
    expect(await at(expiresAt + HOUR)).toEqual(['down: tls certificate', 'expired']);
    expect(shop.verdict().stale).toBe(true);
  });

  test('is judged by its last known expiry, until a good reply comes after that', async () => {
    const shop = await watchOne({ certificate: { daysLeft: 3 } });
    shop.standIn.state.certificate = null;
    await shop.refresh();
    expect(shop.says()).toBe('degraded: certificate');
    expect(shop.snapshot().certificateCheck.failure).not.toBeNull();
    jest.setSystemTime(START + 4 * DAY);
    await shop.refresh();
    expect([shop.says(), shop.snapshot().certificate]).toEqual(['healthy', null]);
  });
});

test.each([
  ['ntp', { driftSec: 45 }],
  ['phone', { driftSec: 90 }],
  ['phone', { driftSec: 45, version: '1.8.1' }],
])('drift is measured against %s for %j', async (against, options) => {
  const shop = await watchOne(options);
  const drift = clockDrift(shop.snapshot());
  expect([shop.says(), drift.against]).toEqual(['degraded: drift', against]);
  expect(Math.abs(drift.seconds - options.driftSec)).toBeLessThanOrEqual(1);
});

test('a backlog does not turn Healthy when Appwrite dies behind its proxy in mid-round', async () => {
  const shop = await watchOne({ queues: { mails: 4000 } });
  shop.standIn.state.fault = on(/mails/, PROXY_404);
  await shop.refresh();
  expect(shop.says()).toBe('unknown: queuesUnreadable');
});

test.each([null, 'reset'])(
  'a clock that jumps shows in the next round, after a fault of %s',
  async (fault) => {
    const shop = await watchOne();
    shop.standIn.state.fault = fault;
    await pass(MINUTE + SECOND);
    Object.assign(shop.standIn.state, { fault: null, driftSec: 600 });
    await pass(MINUTE);
    expect(shop.says()).toBe('degraded: drift');
    await pass(3 * MINUTE);
    expect([clockDrift(shop.snapshot()).seconds, shop.asked(/time/)]).toEqual([600, 2]);
  },
);

test('a clock that creeps past the limit shows in the next round', async () => {
  const shop = await watchOne({ driftSec: 20 });
  shop.standIn.state.driftSec = 45;
  await pass(MINUTE + SECOND);
  expect(shop.says()).toBe('degraded: drift');
});
