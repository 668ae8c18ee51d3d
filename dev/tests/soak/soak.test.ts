import { MINUTE, SERVICE_NAMES } from '@midwatch/core';

import { restlessOperator } from './restlessOperator';
import { runSoak } from './runSoak';

let soak;

const serversWhere = (test) => soak.traffic.filter(test).map(({ name }) => name);

function testWhatAlwaysHolds() {
  test('shows every status, and never a false Healthy', () => {
    expect([...soak.statuses].sort()).toEqual(['degraded', 'down', 'healthy', 'unknown']);
    expect([...soak.falseHealthy]).toEqual([]);
  });

  test('never miscounts failed runs', () => {
    expect([...soak.wrongCounts]).toEqual([]);
  });

  test('has every server checked and counted again once the faults stop', () => {
    expect(soak.unrecovered).toEqual([]);
  });

  test('keeps no key in storage, the cache or an error, and logs nothing', () => {
    expect(soak.keysKept).toEqual([]);
    expect(soak.logged).toEqual([]);
  });

  test('waits as a 429 tells it', () => {
    expect(serversWhere(({ quietUntil }) => quietUntil > 0)).not.toEqual([]);
    expect(serversWhere(({ sentWhileLimited }) => sentWhileLimited > 0)).toEqual([]);
  });

  test('never sends the time check to a version that it can block', () => {
    const isAtRisk = ({ version, sent }) => /^1\.[578]/.test(version) && sent['/v1/health/time'];
    expect(serversWhere(isAtRisk)).toEqual([]);
  });
}

describe('an hour on Home with 50 faulty servers', () => {
  beforeAll(async () => (soak = await runSoak({ servers: 50, minutes: 60 })), 5 * MINUTE);

  testWhatAlwaysHolds();

  test('has at most four requests open to a host', () => {
    expect(Math.max(...soak.traffic.map(({ mostOpen }) => mostOpen))).toBe(4);
  });

  test.each([
    ...SERVICE_NAMES.map((service) => [`/health/${service}`, 61]),
    ['/health/queue/builds', 61],
    ['/health/queue/failed/v1-builds', 13],
    // A count takes four requests. One that could not even begin is tried again in a minute.
    ['/functions/charge/executions', 13 * 4],
    ['/functions', 61],
    // Hourly, and again only if a 429 turned it away.
    ['/health/certificate', 4],
    ['/health/time', 4],
  ])('asks a server for %s at most %i times', (route, most) => {
    expect(serversWhere(({ sent }) => sent[`/v1${route}`] > 0)).not.toEqual([]);
    expect(serversWhere(({ sent }) => sent[`/v1${route}`] > most)).toEqual([]);
  });

  test('holds no more in its second half than in its first', () => {
    const { early, late } = soak;
    expect(late.heap - early.heap).toBeLessThan(3_000_000);
    expect(late.queries).toBeLessThan(early.queries * 1.1);
    expect(late.timers).toBeLessThan(early.timers * 2);
  });
});

describe('half an hour of taps on a slow link to 8 faulty servers', () => {
  const scene = { servers: 8, minutes: 30, delayMs: 800, makeOperator: restlessOperator };
  beforeAll(async () => (soak = await runSoak(scene)), 5 * MINUTE);

  testWhatAlwaysHolds();
});
