import { HOUR, MINUTE } from '@midwatch/core';
import {
  badDeploy,
  createStandIn,
  makeFunction,
  makeRun,
  makeRuns,
  scopesWithout,
} from '../dev/server';
import { button, expect, expectAccessible, openApp, shown, test } from './support/app';

const withFunctions = (functions, options = {}) =>
  createStandIn({ ...options, project: { functions } });
const withRuns = (runs, options = {}) =>
  withFunctions([makeFunction('charge-card', { runs })], options);
const ago = (ms) => Date.now() - ms;

async function copied(page) {
  await button(page, 'Copy').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('two taps from a card show the error with its secrets masked, in copied text too', async ({
  page,
  serve,
}) => {
  const standIn = withRuns(
    makeRuns(2, (at) => ({
      requestPath: '/charge?token=in-the-path',
      errors:
        "\u001b[31mTypeError: Cannot read properties of undefined (reading 'currency')\u001b[0m",
      logs: `order ${8841 - at} received\nAuthorization: Bearer abc123\n`,
    })),
  );
  await openApp(page, { servers: [await serve(standIn)] });
  await expect(page.getByTestId('failed-runs-link')).toHaveText('2 failed runs in 24 h');
  await page.getByTestId('failed-runs-link').click();
  await expect(page.getByTestId('cause-row')).toContainText(
    /New.*TypeError.*First 2 min ago.*2 runs.*latest 1 min ago/,
  );
  await page.getByTestId('cause-row').click();

  const output = page.getByTestId('run-output');
  await expect(output).toContainText(
    /Failed.*500.*0\.41 s.*http.*POST \/charge\?token=••••••.*Deployment 6b3f/,
  );
  await expect(output).toContainText(/2 secrets masked.*order 8841.*Authorization:.*••••••/s);
  expect(await page.content()).not.toMatch(/abc123|in-the-path|\[31m/);
  await expectAccessible(page);

  const text = await copied(page);
  expect(text).toMatch(/TypeError.*Authorization:.*••••••/s);
  expect(text).not.toMatch(/abc123|in-the-path|\[31m/);

  await page.getByLabel('Find in logs').pressSequentially('abc123');
  await expect(shown(page, 'No matches')).toBeVisible();
  await button(page, 'Next run').click();
  await expect(shown(page, '2 of 2')).toBeVisible();
  await expect(output).toContainText('order 8840');
});

test('the worst of 30 functions comes first, and opens only its failed runs', async ({
  page,
  serve,
}) => {
  const runs = [
    ...makeRuns(3, { errors: 'Error: no receipt' }),
    ...makeRuns(5, { status: 'completed' }),
  ];
  const quiet = Array.from({ length: 29 }, (_, at) => makeFunction(`quiet-${at}`));
  const standIn = withFunctions([...quiet, makeFunction('send-receipt', { runs })]);
  await openApp(page, { servers: [await serve(standIn)], path: '/server/s1/functions' });
  const worst = page.getByTestId('function-row').first();
  await expect(worst).toHaveText(/send-receipt.*node-22.*3 failed/);
  await expectAccessible(page);
  await worst.click();
  await expect(page.getByTestId('cause-row')).toContainText('3 runs');
  await expect(page.getByTestId('run-row')).toHaveCount(3);
  await expectAccessible(page);
});

test('runs that never finish are a note on a healthy card, and are listed once each', async ({
  page,
  serve,
}) => {
  const createdAt = ago(39.6 * MINUTE);
  const runs = [
    makeRun({ status: 'processing', createdAt }),
    ...makeRuns(5, { status: 'waiting', createdAt }),
  ];
  await openApp(page, { servers: [await serve(withRuns(runs, { version: '1.9.6' }))] });
  await expect(page.getByTestId('server-card')).toContainText('6 stuck runs, oldest 40 minutes');
  await expect(page.getByTestId('server-status')).toHaveText('Healthy');
  await page.getByTestId('failed-runs-link').click();
  await expect(page.getByTestId('cause-row')).toContainText(
    /no result recorded.*may have run.*6 runs/,
  );

  await page.goto('/server/s1/waiting-runs');
  await expect(page.getByTestId('run-row').filter({ hasText: 'Stuck' })).toHaveCount(6);
  await expectAccessible(page);
});

test('the fleet’s causes describe silent runs and timeouts, and name what is left out', async ({
  page,
  serve,
}) => {
  const timeouts = [900012, 900047, 900103].map((ms) =>
    makeRun({
      errors: `Operation timed out after ${ms} milliseconds with 0 bytes received`,
      httpCode: null,
      durationSec: ms / 1000,
      createdAt: ago(3 * HOUR),
    }),
  );
  const troubled = withFunctions(
    [
      makeFunction('export', { runs: [makeRun({ trigger: 'event' }), ...timeouts] }),
      makeFunction('sync'),
    ],
    { fault: ({ path }) => (path.includes('/sync/') ? { status: 500, body: '{}' } : null) },
  );
  const shut = createStandIn();
  shut.project.keys[shut.key] = { scopes: scopesWithout('functions.read') };
  await openApp(page, {
    servers: [
      await serve(troubled, { name: 'Shop' }),
      await serve(shut, { name: 'Portal' }),
      await serve(withRuns(makeRuns(1)), { name: 'Third' }),
    ],
  });
  await expect(page.getByTestId('server-card').filter({ hasText: 'Shop' })).toContainText(
    'Not counted: sync',
  );
  await expect(page.getByTestId('server-card').filter({ hasText: 'Portal' })).toContainText(
    'Failed runs could not be read',
  );

  await button(page, 'Failed runs').click();
  const cause = (hasText) => page.getByTestId('cause-row').filter({ hasText });
  await expect(cause('No output recorded')).toContainText('HTTP 500 · event · 0.41 s');
  await expect(cause('timed out')).toContainText(
    /No HTTP response · about 15 minutes each.*3 runs/,
  );
  await expect(
    shown(page, 'Portal is not included: Key lacks permission for this action'),
  ).toBeVisible();
  await expect(shown(page, 'sync on Shop is not included')).toBeVisible();
  await expect(shown(page, 'Third is not included')).toBeVisible();

  await button(page, 'Last 24 hours').click();
  await button(page, 'Last hour').click();
  await expect(page.getByTestId('cause-row')).toHaveText([/No output recorded/]);
});

test('runs that cannot be loaded are an error with a retry, never an empty list', async ({
  page,
  serve,
}) => {
  const standIn = withRuns([], { outage: true });
  await openApp(page, { servers: [await serve(standIn)], path: '/server/s1/failed-runs' });
  await expect(shown(page, 'The server answered with an error')).toBeVisible();
  standIn.state.outage = false;
  await button(page, 'Try again').click();
  await expect(shown(page, 'No failed runs in the last 24 hours')).toBeVisible();

  standIn.project.functions[0].runs.push(makeRun());
  await button(page, 'Refresh').click();
  await expect(page.getByTestId('cause-row')).toHaveCount(1);
  standIn.state.outage = true;
  await button(page, 'Refresh').click();
  await expect(shown(page, 'Could not refresh, so this is stale')).toBeVisible();
  await expect(page.getByTestId('cause-row')).toHaveCount(1);
});

test('a bad deploy shows its cause from the newest runs, and says so', async ({ page, serve }) => {
  await openApp(page, { servers: [await serve(withRuns(badDeploy()))] });
  await expect(page.getByTestId('failed-runs-link')).toHaveText('5,000+ failed runs in 24 h');
  await page.getByTestId('failed-runs-link').click();
  await expect(shown(page, 'Only the newest 2 runs of 5,000+')).toBeVisible();
  await expect(page.getByTestId('cause-row')).toContainText(/Cannot find module.*2\+ runs/);
  await expect(page.getByTestId('cause-row')).not.toContainText(/New|First/);
  await expect(page.getByTestId('cause-histogram')).toHaveCount(0);
  await button(page, 'Load more').click();
  await expect(page.getByTestId('cause-row')).toContainText('4+ runs');

  await page.getByTestId('cause-row').click();
  for (const place of ['2 of 4+', '3 of 4+', '4 of 4+', '5 of 6+']) {
    await button(page, 'Next run').click();
    await expect(shown(page, place)).toBeVisible();
  }
  await expect(page.getByTestId('run-output')).toContainText('Cannot find module');
});

test('errors and logs of 1,000,000 characters on one line are drawn in part, searched and copied whole', async ({
  page,
  serve,
}) => {
  const logs = 'the-needle password=hunter2'.padStart(1_000_000, '{"row":1234567}');
  const standIn = withRuns([makeRun({ errors: 'Error: '.padEnd(1_000_000, 'x'), logs })]);
  await openApp(page, { servers: [await serve(standIn)], path: '/server/s1/failed-runs' });
  await page.getByTestId('cause-row').click();
  await button(page, 'Show all 1,000,000 characters').click();

  await page.getByLabel('Find in logs').fill('The-Needle');
  await expect(page.getByTestId('current-match').first()).toBeInViewport();
  const drawn = await page.getByTestId('run-output').textContent();
  expect(drawn.length).toBeLessThan(20_000);
  expect((await copied(page)).endsWith(logs.replace('hunter2', '••••••'))).toBe(true);
});

test('a server that has gone silent is given no all-clear on the strength of its last count', async ({
  page,
  serve,
}) => {
  const standIn = createStandIn();
  await page.clock.install();
  await openApp(page, { servers: [await serve(standIn)], path: '/server/s1/waiting-runs' });
  await expect(shown(page, 'No runs are waiting')).toBeVisible();
  await expect(page.getByTestId('server-status')).toHaveText('Healthy');
  standIn.state.fault = 'reset';
  await page.clock.fastForward(61_000);
  await expect(shown(page, 'Server 1 is not included')).toBeVisible();
  await expect(shown(page, 'No runs are waiting')).toBeHidden();
});
