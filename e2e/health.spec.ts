import { createStandIn } from '../dev/server';
import { button, expect, expectAccessible, openApp, shown, test } from './support/app';

const status = (page) => page.getByTestId('server-status');

/** A real server checks no certificate for 127.0.0.1, so this one is asked about a domain. */
function onPublicDomain(standIn) {
  const fetch = (url, init) => standIn.fetch(url.replace(/domain=[^&]*/, 'domain=shop.test'), init);
  return { ...standIn, fetch };
}

test('a fresh install invites the first server and counts 0 of 0', async ({ page }) => {
  await openApp(page, { fleet: 'none' });
  await expect(page.getByText('0 of 0 servers healthy')).toBeVisible();
  await button(page, 'Add your first server').click();
  await expect(page.getByLabel('Endpoint URL')).toBeVisible();
});

test('a refresh finds a failed cache, and Health marks it', async ({ page, serve }) => {
  const shop = createStandIn();
  await openApp(page, { servers: [await serve(createStandIn()), await serve(shop)] });
  await expect(page.getByText('2 of 2 servers healthy')).toBeVisible();

  shop.state.failing = ['cache'];
  await button(page, 'Refresh').click();
  await expect(status(page)).toHaveText(['Down', 'Healthy']);
  await expect(page.getByText('1 of 2 servers healthy')).toBeVisible();
  await expectAccessible(page);

  await page.getByText('Cache is failing').click();
  await expect(page.getByTestId('service-row')).toHaveText([
    /^Database[\d,]+ msPass$/,
    'CacheFail',
    /^Pub\/sub.*Pass$/,
    /^Storage.*Pass$/,
  ]);
});

test('a certificate with 10 days left makes the server Degraded', async ({ page, serve }) => {
  const shop = onPublicDomain(createStandIn({ certificate: { daysLeft: 10 } }));
  await openApp(page, { servers: [await serve(shop)] });
  await expect(status(page)).toHaveText('Degraded');
  await status(page).click();
  await expect(page.getByText('10 days', { exact: true })).toBeVisible();
  await expect(page.getByTestId('certificate-row')).toContainText('Example CA · expires');
  await expect(page.getByTestId('health-summary')).toContainText('Degraded');
  await expectAccessible(page);
});

test('a key without the health scope gives the scope card and Unknown', async ({ page, serve }) => {
  await openApp(page, { servers: [await serve(createStandIn({ healthScope: false }))] });
  await status(page).click();
  await expect(page.getByTestId('scope-card')).toContainText(
    'Add the health-read scope to this key',
  );
  await expect(page.getByTestId('health-summary')).toContainText('Unknown');
  await expect(page.getByTestId('service-row')).toHaveCount(0);
});

test('the wrong region is Unknown, with advice and a way to edit', async ({ page, serve }) => {
  const elsewhere = createStandIn({ version: 'cloud', wrongRegion: true });
  await openApp(page, { servers: [await serve(elsewhere, { kind: 'cloud' })] });
  await status(page).click();
  await expect(page.getByTestId('health-summary')).toContainText(
    /Unknown.*endpoint from the project settings/,
  );
  await expect(page.getByTestId('scope-card')).toHaveCount(0);
  await button(page, 'Edit server').click();
  await expect(page.getByLabel('Endpoint URL')).toBeVisible();
});

test('an old server’s clock is measured only on request', async ({ page, serve }) => {
  const old = createStandIn({ version: '1.8.1', driftSec: 45 });
  const timeChecks = () => old.requests.filter(({ path }) => path === '/v1/health/time').length;
  await openApp(page, { servers: [await serve(old)], path: '/server/s1/health' });
  await expect(page.getByTestId('health-summary')).toContainText('Healthy');
  await expect(page.getByTestId('drift-row')).toContainText('Not measured');
  await expect(button(page, 'Measure')).toContainText('can block a server worker');
  expect(timeChecks()).toBe(0);

  await button(page, 'Measure').click();
  await expect(page.getByTestId('health-summary')).toContainText(/Degraded.*Clock is 45 s behind/);
  expect(timeChecks()).toBe(1);
});

test('the last snapshot stays, as stale, offline and when the server is gone', async ({
  page,
  serve,
}) => {
  const shop = createStandIn();
  await openApp(page, { servers: [await serve(shop)] });
  await expect(status(page)).toHaveText('Healthy');

  await page.context().setOffline(true);
  await expect(page.getByTestId('fleet-count')).toContainText('stale');
  await expect(page.getByTestId('server-card')).toContainText(/Healthy.*stale/);

  shop.state.fault = 'reset';
  await page.context().setOffline(false);
  await expect(page.getByText('This phone is offline')).toBeHidden();
  await status(page).click();
  await expect(page.getByTestId('health-summary')).toContainText(
    /Down.*Unreachable from this phone/,
  );
  await expect(shown(page, /^Services · stale/)).toBeVisible();
  await expect(page.getByTestId('service-row').first()).toContainText('Pass');
});
