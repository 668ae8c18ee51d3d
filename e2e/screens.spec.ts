import { button, expect, expectAccessible, openApp, shown, tab, test } from './support/app';

const storefront = (page) => page.getByTestId('server-card').getByText('Storefront');

async function inspectSheet(page, title) {
  await expect(page.getByRole('heading')).toHaveText([title]);
  await expectAccessible(page);
}

const dismissSheet = (page) => button(page, 'Dismiss').click({ position: { x: 20, y: 20 } });

test('a double tap opens a screen once', async ({ page }) => {
  await openApp(page);
  await storefront(page).click();
  for (const link of ['queue-row', 'failed-runs-link']) {
    const row = page.getByTestId(link).filter({ visible: true }).first();
    await row.evaluate((element) => [element.click(), element.click()]);
    await button(page, 'Back to Health').click();
    await expect(button(page, 'Back to Fleet')).toBeVisible();
  }
});

test('a tab that was left is hidden, and the browser’s Back finds Home as it was', async ({
  page,
}) => {
  await openApp(page);
  const count = await page.getByTestId('fleet-count').elementHandle();
  await storefront(page).click();
  await tab(page, 'Users').click();
  await expect(page.getByText('Pub/sub')).toBeHidden();
  await page.goBack();
  await expect(storefront(page)).toBeVisible();
  expect(await count.isVisible()).toBe(true);
});

test('a tab’s inner screens keep the tab bar, which leads out of them', async ({ page }) => {
  await openApp(page);
  await storefront(page).click();
  await page.getByTestId('queue-row').filter({ visible: true }).first().click();
  await expect(tab(page, 'Health')).toHaveAttribute('aria-selected', 'true');
  await tab(page, 'Storage').click();
  await shown(page, /^Invoices$/).click();
  await expect(tab(page, 'Storage')).toHaveAttribute('aria-selected', 'true');
  await tab(page, 'Storage').click();
  await expect(shown(page, /^\d+ buckets$/)).toBeVisible();
  await button(page, 'Back to Fleet').click();

  // Opened from Home, they have no tab under them yet.
  await button(page, 'Queues').click();
  await page.getByRole('button', { name: 'Marketing site' }).click();
  await page.getByRole('button', { name: /waiting/i }).click();
  await tab(page, 'Health').click();
  await expect(shown(page, 'Pub/sub')).toBeVisible();
  await button(page, 'Back to Fleet').click();
  await expect(page.getByTestId('fleet-count')).toBeVisible();
});

test.describe('on a small phone in the dark', () => {
  test.use({ viewport: { width: 320, height: 568 }, colorScheme: 'dark' });

  test('Home, the server form and their sheets are accessible', async ({ page }) => {
    await openApp(page);
    await expect(button(page, 'Failed runs')).toContainText('7');
    await expect(button(page, 'Failed runs')).toBeInViewport({ ratio: 1 });
    await button(page, 'Failed runs').click();
    await expect(page.getByTestId('cause-row').first()).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Last 24 hours').click();
    await inspectSheet(page, 'Show failed runs of');
    await dismissSheet(page);
    for (const sheet of ['Ad options', 'Why this ad?']) {
      await button(page, sheet).click();
      await inspectSheet(page, sheet);
    }
    await button(page, 'Done').click();

    await button(page, 'Settings').click();
    await shown(page, 'Storefront').click();
    await page.getByLabel('Name').fill('Shop');
    for (const [opener, title] of [
      ['Which scopes does it need?', 'Make a read-only key'],
      ['Delete server', 'Delete Storefront?'],
      ['Cancel', 'Discard what you typed?'],
    ]) {
      await button(page, opener).click();
      await inspectSheet(page, title);
      await dismissSheet(page);
    }
  });

  test('an unknown link and a crashed screen are accessible, and lead home', async ({
    page,
    cleanConsole,
  }) => {
    await openApp(page, { path: '/nowhere' });
    await button(page, 'Go to the fleet').waitFor();
    await expectAccessible(page);
    await button(page, 'Go to the fleet').click();

    await storefront(page).waitFor();
    await page.evaluate(() => {
      Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: null });
    });
    await storefront(page).click();
    await expect(shown(page, 'This screen stopped working')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Go to the fleet').click();
    await expect(storefront(page)).toBeVisible();
    expect(cleanConsole.splice(0).join()).toContain('format is not a function');
  });

  test('a server’s lists and their sheets are accessible', async ({ page }) => {
    await openApp(page, { tier: 'pro' });
    await storefront(page).click();
    for (const [step, landmark] of [
      [tab(page, 'Storage'), /^\d+ buckets$/],
      [shown(page, /^Invoices$/), /^\d+ files/],
      [button(page, 'Back to Storage')],
      [tab(page, 'Databases'), /^\d+ databases$/],
      [shown(page, /^Shop$/), /^\d+ collections$/],
      [shown(page, /^Orders$/)],
    ]) {
      await step.click();
      if (!landmark) continue;
      await expect(shown(page, landmark)).toBeVisible();
      await expectAccessible(page);
    }

    for (const [opener, title] of [
      ['Storefront, switch server', 'Switch server'],
      ['Write mode', 'Allow writes to Storefront?'],
      ['Sort', 'Sort'],
      ['Filter'],
      ['Field total', 'Field'],
      ['Operator Equal', 'Operator'],
    ]) {
      await button(page, opener).click();
      if (!title) continue;
      await inspectSheet(page, title);
      await dismissSheet(page);
    }
  });
});
