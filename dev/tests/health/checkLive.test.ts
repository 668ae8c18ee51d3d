import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { liveReport } from '../../scripts/liveReport';
import { createStandIn, makeFunction, makeRuns } from '../../server';
import { listen } from '../../server/listen';

let socket;
afterEach(() => socket.close());

async function serve(options) {
  const standIn = createStandIn(options);
  socket = await listen(standIn);
  const env = {
    APPWRITE_ENDPOINT: socket.endpoint,
    APPWRITE_PROJECT_ID: standIn.projectId,
    APPWRITE_API_KEY: standIn.key,
  };
  return { standIn, env };
}

test('the command prints the verdict and the failed runs, sends only GETs and shows no key', async () => {
  const functions = [
    makeFunction('mailer', { name: 'mail\u001ber', runs: makeRuns(3, { status: 'failed' }) }),
  ];
  const { standIn, env } = await serve({ version: '1.8.1', project: { functions } });
  const { stdout, stderr } = await promisify(execFile)('npm', ['run', '--silent', 'check:live'], {
    env: { ...process.env, ...env },
  });

  expect(stdout).toMatch(
    /^Status: Healthy\nAppwrite 1.8.1\n[^]*Failed runs in 24 h: 3\n {2}mailer: 3\n$/,
  );
  expect(stderr).toBe('');
  expect(stdout).not.toContain(standIn.key);
  expect([...new Set(standIn.requests.map(({ method }) => method))]).toEqual(['GET']);
  expect(standIn.requests.map(({ path }) => path)).not.toContain('/v1/health/time');
});

test.each([
  [{ queues: { mails: 1200 } }, 1, 'backlog: 1200 in mails'],
  [{ failing: ['cache'] }, 2, 'failing: cache'],
  [{ fault: { status: 200, body: '{"status":"fail"}' } }, 2, 'failing: db'],
  [{ fault: 'reset' }, 2, 'no answer: unreachable'],
  [{ fault: 'html' }, 3, 'Failed runs: could not be read'],
  [{ fault: 'rateLimit' }, 3, 'rate limited'],
])('%j exits with %d and says why', async (options, code, line) => {
  const { lines, exitCode } = await liveReport((await serve(options)).env);
  expect([exitCode, lines.join('\n')]).toEqual([code, expect.stringContaining(line)]);
});

test('a missing variable is named, and nothing is sent', async () => {
  const { standIn, env } = await serve();
  const { lines } = await liveReport({ ...env, APPWRITE_API_KEY: undefined });
  expect(lines).toContain('APPWRITE_API_KEY: key empty');
  expect(standIn.requests).toEqual([]);
});
