import {
  countLifetime,
  HOUR,
  MINUTE,
  runNotes,
  totalRuns,
  whyNothingCounted,
  worstFunctionsFirst,
} from '@midwatch/core';
import { readRunCounts } from '@midwatch/state';
import { badDeploy, makeFunction, makeRun, makeRuns, scopesWithout, VERSIONS } from '../../server';
import { oneServer } from './fleet';

const ago = (ms) => Date.now() - ms;
const quietFunctions = (count) =>
  Array.from({ length: count }, (_, at) => makeFunction(`quiet-${at}`));

async function tallyOf(runs, options) {
  const { runtime, server } = await oneServer([makeFunction('f', { runs })], options);
  return (await readRunCounts(runtime, server)).functions[0].tally;
}

describe.each(VERSIONS)('on Appwrite %s', (version) => {
  test('runs that never finish are a note, and no failures', async () => {
    const createdAt = ago(40 * MINUTE);
    const runs = [
      makeRun({ status: 'processing', createdAt }),
      ...makeRuns(5, { status: 'waiting', createdAt }),
    ];
    const { runtime, server } = await oneServer([makeFunction('f', { runs })], { version });
    const counts = await readRunCounts(runtime, server);
    expect(runNotes(counts, Date.now())).toEqual([
      { kind: 'stuck', runs: { count: 6, atLeast: false }, oldestAt: createdAt },
    ]);
    expect(totalRuns(counts.functions, 'failed').count).toBe(0);
  });

  test('each run is counted once, by the plainest filters alone', async () => {
    const runs = [
      ...makeRuns(2),
      makeRun({ createdAt: ago(3 * HOUR) }),
      makeRun({ createdAt: ago(25 * HOUR) }),
      ...makeRuns(5, { status: 'completed' }),
      ...makeRuns(30, { status: 'waiting', createdAt: ago(20 * MINUTE) }),
      ...makeRuns(4, { status: 'waiting', createdAt: ago(MINUTE) }),
    ];
    const fault = ({ url }) => (/notEqual|lessThan/.test(url) ? { status: 400, body: '{}' } : null);
    expect(await tallyOf(runs, { version, fault })).toMatchObject({
      failed: 3,
      failedLastHour: 2,
      unfinished: 34,
      stuck: 30,
    });
  });
});

test('a delayed run that has just begun is not stuck', async () => {
  const scheduledAt = ago(2000);
  expect(
    await tallyOf([makeRun({ status: 'processing', createdAt: ago(5 * HOUR), scheduledAt })]),
  ).toMatchObject({
    failed: 0,
    stuck: 0,
    oldestUnfinishedAt: scheduledAt,
  });
});

test('a backlog past the server’s counting limit hides no failure and adds none', async () => {
  const runs = [...makeRuns(3), ...makeRuns(5200, { status: 'waiting', createdAt: ago(2 * HOUR) })];
  expect(await tallyOf(runs)).toMatchObject({ failed: 3, stuck: 5000 });
});

test('counting a bad deploy downloads no logs', async () => {
  const { runtime, server, replies } = await oneServer([makeFunction('f', { runs: badDeploy() })]);
  const { functions } = await readRunCounts(runtime, server);
  expect(totalRuns(functions, 'failed')).toEqual({ count: 5000, atLeast: true });
  expect(replies.join('').length).toBeLessThan(2000);
});

test('every one of 130 functions is counted, a quiet one with one request', async () => {
  const { runtime, server, asked } = await oneServer([
    ...quietFunctions(129),
    makeFunction('worst', { runs: makeRuns(2) }),
  ]);
  const counts = await readRunCounts(runtime, server);
  expect(counts.functions).toHaveLength(130);
  expect(worstFunctionsFirst(counts.functions)[0]).toMatchObject({
    fn: { id: 'worst' },
    tally: { failed: 2 },
  });
  expect(asked).toHaveLength(2 + 129 + 4);
  expect(countLifetime(counts, 'selfHosted')).toBe(5 * MINUTE);
  expect((HOUR / countLifetime(counts, 'cloud')) * asked.length).toBeLessThanOrEqual(180);
});

test('a function that cannot be read has no count, and costs the others nothing', async () => {
  const { runtime, server } = await oneServer(
    [makeFunction('broken'), makeFunction('f', { runs: makeRuns(2) })],
    {
      fault: ({ path }) => (path.includes('/broken/') ? { status: 500, body: '{}' } : null),
    },
  );
  const { functions } = await readRunCounts(runtime, server);
  expect(functions.map(({ tally, failure }) => tally?.failed ?? failure.kind)).toEqual([
    'serverError',
    2,
  ]);
  expect(totalRuns(functions, 'failed')).toEqual({ count: 2, atLeast: true });
});

test.each([
  [['functions.read'], 1],
  [['execution.read', 'executions.read'], 4],
])('a key without %s is not tried on function after function', async (missing, requests) => {
  const { runtime, server, standIn, asked } = await oneServer(quietFunctions(30));
  standIn.project.keys[standIn.key] = { scopes: scopesWithout(...missing) };
  expect(whyNothingCounted(await readRunCounts(runtime, server))).toMatchObject({
    kind: 'scopeMissing',
  });
  expect(asked).toHaveLength(requests);
});

test('a count past the cap leaves the run in its reply unread', async () => {
  const runs = badDeploy({ count: 5001 });
  const { runtime, server } = await oneServer([makeFunction('f', { runs })]);
  const parse = jest.spyOn(JSON, 'parse');
  const { functions } = await readRunCounts(runtime, server);
  const longest = Math.max(...parse.mock.calls.map(([text]) => text.length));
  parse.mockRestore();
  expect(totalRuns(functions, 'failed')).toEqual({ count: 5000, atLeast: true });
  expect(longest).toBeLessThan(5000);
});

test('a server that fails every count with a long error page is soon left alone', async () => {
  const page = { status: 502, body: '<html>'.padEnd(20_000) };
  const fault = ({ path }) => (path.endsWith('/executions') ? page : null);
  const { runtime, server } = await oneServer(quietFunctions(40), { fault });
  const counts = await readRunCounts(runtime, server);
  expect(whyNothingCounted(counts).kind).toBe('serverError');
  expect(counts.requests).toBeLessThanOrEqual(6);
});

test('a long web page is not taken for a count past the cap', async () => {
  const page = {
    status: 200,
    body: '<html>'.padEnd(20_000),
    headers: { 'Content-Type': 'text/html' },
  };
  const fault = ({ path }) => (path.endsWith('/executions') ? page : null);
  const { runtime, server } = await oneServer(quietFunctions(1), { fault });
  expect(whyNothingCounted(await readRunCounts(runtime, server)).kind).toBe('webPage');
});
