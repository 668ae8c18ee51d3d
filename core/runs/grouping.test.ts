import { createMasker } from '../masking';
import { HOUR, MINUTE } from '../model';
import { groupByCause } from './grouping';
import { maskRun } from './run';
import { failedRunList, nextPageSize, withoutRunPage, withRunPage } from './runList';

const NOW = Date.UTC(2027, 0, 7, 3);
const fn = {
  id: 'charge',
  name: 'charge',
  runtime: 'node-22',
  enabled: true,
  timeoutSec: 15,
  logging: true,
};

const run = (age, details = {}) =>
  maskRun(
    {
      id: `run-${age}`,
      functionId: fn.id,
      status: 'failed',
      httpCode: 500,
      durationSec: 0.4,
      trigger: 'http',
      createdAt: NOW - age,
      scheduledAt: null,
      requestMethod: 'POST',
      requestPath: '/',
      deploymentId: null,
      logs: '',
      errors: 'TypeError: total is not a function',
      ...details,
    },
    createMasker([]),
  );
const refused = { errors: 'Error: connect ECONNREFUSED 10.0.0.4:5432' };

const listOf = (items, { next = null, bytes = 1000, room = Infinity } = {}) =>
  withRunPage(failedRunList({ fn }), { items, total: items.length, next, bytes }, room);

describe('grouping by cause', () => {
  test('gives each cause its count, latest run, first time and histogram', () => {
    const groups = groupByCause(
      listOf([run(MINUTE), run(HOUR, refused), run(90 * MINUTE), run(23 * HOUR)]),
      'day',
      NOW,
    );
    expect(
      groups.map(({ count, latest, history }) => [
        count,
        NOW - latest.createdAt,
        NOW - history.firstAt,
      ]),
    ).toEqual([
      [3, MINUTE, 23 * HOUR],
      [1, HOUR, HOUR],
    ]);
    expect(groups[0].history.histogram).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2]);
  });

  test.each(['hour', 'day'])(
    'calls a cause new only if it began in the last hour, in the %s window',
    (window) => {
      const groups = groupByCause(
        listOf([run(MINUTE), run(59 * MINUTE, refused), run(61 * MINUTE)]),
        window,
        NOW,
      );
      expect(groups.map(({ history }) => history.isNew)).toEqual([false, true]);
    },
  );

  test('claims no history from only the newest runs', () => {
    const [group] = groupByCause(
      listOf([run(MINUTE), run(2 * MINUTE)], { next: 'more' }),
      'day',
      NOW,
    );
    expect(group).toMatchObject({ count: 2, history: null });
  });

  test('knows the last hour, but not what is new, once it has read past that hour', () => {
    const groups = groupByCause(
      listOf([run(MINUTE), run(2 * HOUR, refused)], { next: 'more' }),
      'hour',
      NOW,
    );
    expect(groups).toMatchObject([{ count: 1, history: { firstAt: NOW - MINUTE, isNew: false } }]);
  });

  test('keeps a run that a fast server clock dates in the future', () => {
    const [group] = groupByCause(listOf([run(-10 * MINUTE)]), 'hour', NOW);
    expect(group.history.histogram).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
  });

  test('groups stuck runs apart, and leaves out those that may still finish', () => {
    const silent = { errors: '', httpCode: null };
    const runs = [
      run(MINUTE, { ...silent, status: 'waiting' }),
      run(20 * MINUTE, silent),
      run(30 * MINUTE, { ...silent, status: 'waiting' }),
      run(40 * MINUTE, { ...silent, status: 'processing' }),
      run(5 * HOUR, { ...silent, status: 'processing', scheduledAt: NOW - 2000 }),
      run(6 * HOUR, { status: 'completed' }),
    ];
    expect(
      groupByCause(listOf(runs), 'day', NOW).map(({ latest, count }) => [latest.status, count]),
    ).toEqual([
      ['failed', 1],
      ['waiting', 2],
    ]);
  });

  test('names a typical duration only where the runs are alike', () => {
    const typical = (...durations) =>
      groupByCause(
        listOf(durations.map((durationSec, at) => run(at, { durationSec }))),
        'day',
        NOW,
      )[0].typicalDurationSec;
    expect(typical(899, 900, 901)).toBe(900);
    expect(typical(1, 900)).toBeNull();
  });
});

describe('a list of runs', () => {
  const plenty = { bytes: 4_000_000, runs: 500 };

  test('starts with one run, and grows only as far as the bytes allow', () => {
    expect(nextPageSize(failedRunList({ fn }), plenty)).toBe(1);
    expect(nextPageSize(listOf([run(1)]), plenty)).toBe(3);
    expect(nextPageSize(listOf([run(1)], { bytes: 2_000_000 }), plenty)).toBe(2);
    expect(nextPageSize(listOf([run(1)], { bytes: 2_000_000 }), { ...plenty, bytes: 10 })).toBe(1);
  });

  test('does not take waiting runs as a sign that the failed ones are light', () => {
    const waiting = [1, 2, 3].map((age) => run(age, { status: 'waiting', errors: '' }));
    expect(nextPageSize(listOf(waiting), plenty)).toBe(3);
    expect(nextPageSize(listOf([run(1), run(2), run(3)]), plenty)).toBe(9);
  });

  test('starts small again after a page has failed', () => {
    expect(
      nextPageSize(withoutRunPage(listOf([run(1), run(2)]), 6, { kind: 'timeout' }), plenty),
    ).toBe(1);
  });

  test('lets go of output that it has no room for, and keeps the cause', () => {
    const { runs } = listOf([run(1), run(2)], { room: 40 });
    expect(runs.map(({ output }) => output !== null)).toEqual([true, false]);
    expect(runs[1]).toMatchObject({
      cause: runs[0].cause,
      headline: 'TypeError: total is not a function',
    });
  });
});
