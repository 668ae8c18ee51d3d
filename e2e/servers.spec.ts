import { createStandIn } from '../dev/server';
import { button, expect, expectAccessible, openApp, shown, tab, test } from './support/app';

async function fillForm(page, { name, endpoint, projectId, key }) {
  await page.getByLabel('Name').fill(name);
  await page.getByLabel('Endpoint URL').fill(endpoint);
  await page.getByLabel('Project ID').fill(projectId);
  await page.getByLabel('API key').fill(key);
}

const stored = (page, store) => page.evaluate((name) => JSON.stringify(window[name]), store);

test('a server pasted from a .env file is tested, saved and checked', async ({ page, serve }) => {
  const server = await serve(createStandIn({ version: '1.8.1' }));
  await openApp(page, { fleet: 'none' });
  await button(page, 'Add your first server').click();
  await fillForm(page, {
    name: 'Shop',
    endpoint: `APPWRITE_ENDPOINT="${server.endpoint}/health"`,
    projectId: ` ${server.projectId} `,
    key: 'wrong',
  });
  await expect(page.getByLabel('Endpoint URL')).toHaveValue(server.endpoint);

  await button(page, 'Test connection').click();
  await expect(shown(page, 'The key is not recognised')).toBeVisible();
  await page.getByLabel('API key').fill(`KEY='${server.key}'`);
  await expect(shown(page, 'The key is not recognised')).toBeHidden();
  await button(page, 'Test connection').click();
  await expect(shown(page, /Connected to Appwrite 1\.8\.1 in [\d,]+ ms/)).toBeVisible();
  await expect(shown(page, 'Granted')).toHaveCount(5);
  await expect(shown(page, 'Not tested')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Save').click();
  await expect(page.getByTestId('server-status')).toHaveText('Healthy');
  expect(await stored(page, 'localStorage')).not.toContain(server.key);
});

test('a console link and plain HTTP become offers, and typed text is not lost unasked', async ({
  page,
}) => {
  await openApp(page, { fleet: 'none', path: '/add-server' });
  const endpoint = page.getByLabel('Endpoint URL');
  await endpoint.fill('http://api.shop.test');
  await button(page, 'Use https://api.shop.test/v1').click();
  await expect(endpoint).toHaveValue('https://api.shop.test/v1');

  await endpoint.fill('https://cloud.appwrite.io/console/project-fra-shop1/overview');
  await button(page, 'Use https://fra.cloud.appwrite.io/v1 and project shop1').click();
  await endpoint.fill('https://api.shop.test');
  await expect(button(page, 'Self-hosted')).toHaveAttribute('aria-pressed', 'true');
  await endpoint.fill('https://fra.cloud.appwrite.io/v1');
  await expect(page.getByLabel('Project ID')).toHaveValue('shop1');
  await expect(button(page, 'Cloud')).toHaveAttribute('aria-pressed', 'true');

  await button(page, 'Cancel').click();
  await button(page, 'Keep typing').click();
  await expect(endpoint).toHaveValue('https://fra.cloud.appwrite.io/v1');
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Add your first server')).toBeVisible();
});

test('a duplicate is pointed out before it is saved', async ({ page, serve }) => {
  const server = await serve(createStandIn(), { name: 'Shop' });
  await openApp(page, { servers: [server], path: '/add-server' });
  await fillForm(page, { ...server, name: 'Again', endpoint: `${server.endpoint}/` });
  await button(page, 'Save').click();
  await expect(shown(page, 'Already saved as Shop')).toBeVisible();
  expect(await stored(page, 'localStorage')).not.toContain('Again');
});

test('editing never shows the key or sends it to a new host, and deleting removes it', async ({
  page,
  serve,
}) => {
  const server = await serve(createStandIn(), { name: 'Shop' });
  const elsewhere = createStandIn();
  const { endpoint } = await serve(elsewhere);
  await openApp(page, { servers: [server], path: '/edit-server?serverId=s1' });
  await expect(page.getByLabel('API key')).toHaveValue('');

  await page.getByLabel('Endpoint URL').fill(endpoint);
  await button(page, 'Test connection').click();
  await expect(shown(page, 'The host has changed, so enter the key again.')).toBeVisible();
  await button(page, 'Save').click();

  await button(page, 'Delete server').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Add your first server')).toBeVisible();
  expect(elsewhere.requests).toEqual([]);
  expect(await stored(page, 'sessionStorage')).not.toContain(server.key);
  expect(await stored(page, 'localStorage')).not.toMatch(/server\/|installation\//);
});

test('the switcher changes server on the same tab, one step from the fleet', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('server-card').getByText('Storefront').click();
  await tab(page, 'Users').click();
  await button(page, 'Storefront, switch server').click();
  await page.getByRole('dialog').getByText('Marketing site').click();
  await expect(button(page, 'Marketing site, switch server')).toBeVisible();
  await expect(tab(page, 'Users')).toHaveAttribute('aria-selected', 'true');
  await button(page, 'Back to Fleet').click();
  await expect(shown(page, /of 2 servers healthy/)).toBeVisible();
});

for (const path of ['/nowhere', '/server/gone/health']) {
  test(`the dead link ${path} offers a way home`, async ({ page }) => {
    await openApp(page, { fleet: 'none', path });
    await expect(button(page, 'Go to the fleet')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Go to the fleet').click();
    await expect(button(page, 'Add your first server')).toBeVisible();
  });
}

test('a reload in the middle of a check stores no failure', async ({ page, serve }) => {
  const standIn = createStandIn();
  await openApp(page, { servers: [await serve(standIn)] });
  await expect(page.getByTestId('server-status')).toHaveText('Healthy');
  standIn.state.fault = 'hang';
  const asked = standIn.requests.length;
  await button(page, 'Refresh').click();
  await expect.poll(() => standIn.requests.length).toBeGreaterThan(asked);
  await page.reload();
  await expect(page.getByTestId('server-status')).toHaveText('Healthy');
});
