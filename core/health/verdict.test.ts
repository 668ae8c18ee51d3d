import fc from 'fast-check';
import { DAY, failureKindSchema, HOUR, SERVICE_NAMES } from '../model';
import { countFleet, isEveryHostSilent, worstStandingsFirst } from './fleet';
import { certificateCountdown, clockDrift } from './measures';
import { withPause, withRound } from './news';
import { pauseLeftMs } from './schedule';
import { NEVER_CHECKED } from './snapshot';
import { judgeHealth } from './verdict';

const now = Date.UTC(2027, 0, 7);
const PASS = { state: 'pass', pingMs: 40 };
const everyService = (check) => Object.fromEntries(SERVICE_NAMES.map((name) => [name, check]));
const WELL = {
  ...NEVER_CHECKED,
  checkedAt: now,
  services: everyService(PASS),
  queues: [{ name: 'mails', state: 'read', size: 0 }],
  queuesReadAt: now,
  slowChecksTried: true,
};
const judge = (change, kind = 'selfHosted') =>
  judgeHealth({ ...WELL, ...change }, kind, { now, online: true });

test('a server that was never checked is Unknown, and not stale', () => {
  expect(judge(NEVER_CHECKED)).toMatchObject({ status: 'unknown', stale: false });
});

describe('Healthy needs evidence', () => {
  const mostly = (usual, other) => fc.oneof({ arbitrary: fc.constant(usual), weight: 4 }, other);
  const failure = fc.record({ kind: fc.constantFrom(...failureKindSchema.options) });
  const error = fc.record({ state: fc.constant('error'), failure });
  const check = fc.oneof(error, fc.constant({ state: 'fail', pingMs: 1 }));
  const snapshots = (service) =>
    fc.record({
      services: fc.record(everyService(service), { requiredKeys: ['db', 'cache', 'pubsub'] }),
      api: fc.oneof(fc.constantFrom(null, PASS), error),
      queues: fc.array(
        fc.oneof(
          fc.record({ state: fc.constant('read'), size: fc.integer({ min: 990, max: 1002 }) }),
          mostly({ state: 'notReported' }, fc.record({ state: fc.constant('failed'), failure })),
        ),
        { maxLength: 3 },
      ),
      queuesReadAt: mostly(now, fc.constant(null)),
      slowChecksTried: mostly(true, fc.constant(false)),
    });
  const RUNS = { seed: 1, numRuns: 2000 };

  test('self-hosted: exactly when every service passes and every queue is under 1,000', () => {
    const property = fc.property(snapshots(mostly(PASS, check)), (snapshot) => {
      const proved =
        SERVICE_NAMES.every((name) => snapshot.services[name]?.state === 'pass') &&
        snapshot.queues.every(({ state, size }) => state === 'notReported' || size < 1000) &&
        snapshot.queuesReadAt !== null &&
        snapshot.slowChecksTried;
      expect(judge(snapshot).status === 'healthy').toBe(proved);
    });
    fc.assert(property, RUNS);
  });

  test('Cloud: refusals alone never give it', () => {
    const property = fc.property(snapshots(error), (snapshot) => {
      fc.pre(snapshot.api !== PASS);
      expect(judge(snapshot, 'cloud').status).not.toBe('healthy');
    });
    fc.assert(property, RUNS);
  });
});

test.each([
  [15 * DAY, 15, 'valid'],
  [15 * DAY - 1, 14, 'expiring'],
  [DAY, 1, 'expiring'],
  [DAY - 1, 0, 'expired'],
  [-1, -1, 'expired'],
])('a certificate with %d ms left has %d days and is %s', (left, daysLeft, state) => {
  const countdown = certificateCountdown({ certificate: { expiresAt: now + left } }, now);
  expect(countdown).toMatchObject({ daysLeft, state });
});

test('a drift measured by hand gives way to the Date header after an hour, if there is one', () => {
  const measured = (ago, behindPhoneSec) =>
    clockDrift({
      ...WELL,
      version: '1.8.1',
      driftSec: 45,
      timeCheck: { at: now - ago },
      behindPhoneSec,
    });
  expect(measured(HOUR, 2)).toMatchObject({ seconds: 45, against: 'ntp' });
  expect(measured(2 * HOUR, 2)).toMatchObject({ seconds: 2, against: 'phone' });
  expect(measured(2 * HOUR, null)).toMatchObject({ seconds: 45, against: 'ntp' });
  expect(clockDrift(WELL)).toBeNull();
});

test('a clock set back does not lengthen a pause', () => {
  const paused = withPause(WELL, { kind: 'rateLimited', retryAfterMs: HOUR }, now);
  expect(pauseLeftMs(paused, now)).toBe(HOUR);
  expect(pauseLeftMs(paused, now - DAY)).toBe(0);
});

test('a 429 outlasts a round that was already under way, but not a later one', () => {
  const paused = withPause(WELL, { kind: 'rateLimited', retryAfterMs: 5000 }, now);
  expect(withRound(paused, WELL, now + 100).pause).toEqual(paused.pause);
  expect(withRound(paused, WELL, now + 5000).pause).toBeNull();
});

describe('the fleet', () => {
  const standing = (name, status, noted = false) => ({
    server: { name, createdAt: name.charCodeAt(0) },
    verdict: { status, reasons: [], unconfirmed: false },
    noted,
  });
  const fleet = [
    standing('b', 'healthy'),
    standing('a', 'healthy'),
    standing('c', 'healthy', true),
    standing('d', 'unknown', true),
    standing('e', 'degraded'),
    standing('f', 'down'),
  ];

  test('is listed worst first, then by note, then by age', () => {
    expect(worstStandingsFirst(fleet).map(({ server }) => server.name)).toEqual([...'fedcab']);
  });

  test('counts a healthy server with a note as healthy', () => {
    expect(countFleet(fleet)).toEqual({ total: 6, healthy: 3, healthyWithNote: 1, stale: false });
  });

  test('points at the connection only if no host answers at all', () => {
    const services = everyService({ state: 'error', failure: { kind: 'timeout' } });
    const [silent, hanging] = [false, true].map((reachable) => ({
      verdict: judge({ services, reachable }),
    }));
    expect([[silent, silent], [silent, hanging], []].map(isEveryHostSilent)).toEqual([
      true,
      false,
      false,
    ]);
  });
});
