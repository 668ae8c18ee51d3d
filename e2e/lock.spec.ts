import { createStandIn } from '../dev/server';
import {
  button,
  expect,
  expectAccessible,
  openApp,
  setForeground,
  shown,
  test,
} from './support/app';

const autoLock = (page) => page.getByRole('switch', { name: 'Auto-lock' });
const lockScreen = (page) => page.getByRole('heading', { name: 'Midwatch is locked' });
const authenticate = (page) => button(page, 'Authenticate').click();

async function turnOnAutoLock(page, timeout) {
  await button(page, 'Settings').click();
  await autoLock(page).click();
  await authenticate(page);
  await button(page, timeout).click();
}

function recordRequests(page, { endpoint }) {
  const asked = [];
  page.on('request', (request) => request.url().startsWith(endpoint) && asked.push(request.url()));
  return asked;
}

async function leaveAndReturn(page) {
  await setForeground(page, false);
  await setForeground(page, true);
}

test('with the immediate timeout, coming back asks for biometrics and keeps typed text', async ({
  page,
}) => {
  await openApp(page);
  await turnOnAutoLock(page, 'Immediately');
  await expectAccessible(page);
  await button(page, 'Add server').click();
  await page.getByLabel('Name').fill('Half typed');

  await setForeground(page, false);
  await expect(page.getByRole('heading')).toHaveText(['Midwatch']);
  await setForeground(page, true);
  await expect(page.getByRole('dialog', { name: 'Unlock Midwatch' })).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(lockScreen(page)).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Try again']);
  await expect(page.getByLabel('Name')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Try again').click();
  await authenticate(page);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Half typed');
});

test('a cold start by a link shows nothing and asks no server until it is unlocked', async ({
  page,
  serve,
}) => {
  const server = await serve(createStandIn(), { name: 'Shop' });
  await openApp(page, { servers: [server] });
  await turnOnAutoLock(page, '15 minutes');
  await page.goto('about:blank');

  const asked = recordRequests(page, server);
  await page.goto('/server/s1/health');
  await button(page, 'Cancel').click();
  await button(page, 'Try again').click();
  await expect(page.getByText('Shop')).toHaveCount(0);
  expect(asked).toEqual([]);

  await authenticate(page);
  await expect(shown(page, 'Pub/sub')).toBeVisible();
  expect(asked).not.toEqual([]);
});

test('only an absence as long as the timeout locks, and then no server is asked', async ({
  page,
  serve,
}) => {
  const server = await serve(createStandIn());
  await page.clock.install();
  await openApp(page, { servers: [server] });
  await expect(page.getByTestId('server-status')).toHaveText('Healthy');
  await turnOnAutoLock(page, '5 minutes');
  await leaveAndReturn(page);
  await expect(autoLock(page)).toBeChecked();

  await setForeground(page, false);
  await page.clock.fastForward('05:00');
  const asked = recordRequests(page, server);
  await setForeground(page, true);
  await button(page, 'Cancel').click();
  await page.clock.fastForward('02:00');
  await button(page, 'Try again').click();
  expect(asked).toEqual([]);
  await authenticate(page);
  await expect.poll(() => asked.length).toBeGreaterThan(0);
});

test('the lock covers an open sheet, and gives it back', async ({ page }) => {
  await openApp(page);
  await turnOnAutoLock(page, 'Immediately');
  await shown(page, 'Whom it calls').scrollIntoViewIfNeeded();
  await button(page, 'Dev panel').press('Enter');
  const sheet = page.getByRole('heading', { name: 'Dev panel' });
  await expect(sheet).toBeInViewport();
  await leaveAndReturn(page);
  await expect(sheet).toBeHidden();
  await authenticate(page);
  await expect(sheet).toBeInViewport();
  await expect(shown(page, 'Whom it calls')).toBeInViewport();
});

test('a device that has lost its passcode switches auto-lock off, with a notice', async ({
  page,
}) => {
  await openApp(page, { fleet: 'none' });
  await turnOnAutoLock(page, '1 minute');
  await button(page, 'Dev panel').press('Enter');
  await page.getByRole('switch', { name: 'Has a passcode' }).click();
  await page.reload();
  await expect(shown(page, 'This device has no passcode')).toBeVisible();
  await expect(autoLock(page)).not.toBeChecked();

  await button(page, 'Dismiss').click();
  await expect(shown(page, 'This device has no passcode')).toBeHidden();
  await autoLock(page).click();
  await expect(shown(page, 'This device has no passcode')).toBeVisible();
  await expect(autoLock(page)).not.toBeChecked();
});

test('Settings gives the version, the plan and every server, also past the free two', async ({
  page,
}) => {
  await openApp(page, { path: '/settings', fleet: 'large' });
  await expect(shown(page, /^\d+\.\d+\.\d+$/)).toBeVisible();
  await expect(shown(page, 'it pages no one')).toBeVisible();
  await expect(button(page, 'Restore')).toBeVisible();
  await page.getByRole('button', { name: 'Client portal' }).click();
  await expect(page.getByLabel('Name')).toHaveValue('Client portal');
});
