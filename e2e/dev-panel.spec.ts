import { button, expect, expectAccessible, openApp, test } from './support/app';

const panel = (page) => page.getByRole('dialog', { name: 'Dev panel' });
const cards = (page) => page.getByTestId('server-card');

async function closePanel(page) {
  await page.mouse.click(200, 10);
  await expect(panel(page)).toBeHidden();
}

test("a switch in the dev panel changes a demo server's verdict", async ({ page }) => {
  await openApp(page);
  const status = (name) => cards(page).filter({ hasText: name }).getByTestId('server-status');
  await expect(status('Storefront')).toHaveText('Degraded');
  await expect(status('Marketing site')).toHaveText('Healthy');

  await button(page, 'Dev panel').click();
  await button(page, 'Fail cache').click();
  await expect(button(page, 'Fail cache')).toHaveAttribute('aria-pressed', 'true');
  await expectAccessible(page);
  await closePanel(page);
  await button(page, 'Refresh').click();

  await expect(status('Storefront')).toHaveText('Down');
  await expect(status('Marketing site')).toHaveText('Healthy');
});

test('cleared demo servers stay away, and one can be added back by hand', async ({ page }) => {
  await openApp(page, { fleet: 'small' });
  await button(page, 'Dev panel').click();
  const copied = async (name) => {
    await panel(page).getByRole('button', { name }).click();
    return page.evaluate(() => navigator.clipboard.readText());
  };
  const fields = {
    Name: 'Shop',
    'Endpoint URL': await copied('Address'),
    'Project ID': await copied('Project'),
    'API key': await copied('Test key'),
  };
  await button(page, 'Clear the demo servers').click();
  await expect(cards(page)).toHaveCount(0);

  await page.reload();
  await button(page, 'Add your first server').click();
  for (const [label, value] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
  await button(page, 'Self-hosted').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('server-status')).toHaveText('Degraded');
});
