import { createDatabases, createStandIn, makeUser, PASSWORD_HASH } from '../dev/server';
import { button, expect, expectAccessible, openApp, shown, tab, test } from './support/app';

const ITEMS = '/server/s1/documents?databaseId=shop&collectionId=items';

function shop(count, options?) {
  const items = {
    id: 'items',
    name: 'Items',
    attributes: [
      { key: 'qty', type: 'integer' },
      { key: 'title', type: 'string' },
    ],
    documents: () =>
      Array.from({ length: count }, (_, index) => ({
        $id: `item${index}`,
        qty: index * 500,
        title: index % 2 === 0 ? "Cook's knife" : 'Mug',
      })),
  };
  const databases = createDatabases([{ id: 'shop', name: 'Shop', collections: [items] }]);
  return createStandIn({ ...options, project: { databases } });
}

const rows = (page, testId = 'document-row') => page.getByTestId(testId).filter({ visible: true });
const named = (scope, start) => scope.getByRole('button', { name: new RegExp(`^${start}`) });

async function pick(page, picker, choice) {
  await named(page, picker).click();
  await named(page.getByRole('dialog', { name: picker }), choice).click();
}

async function applyValue(page, value) {
  await page.getByLabel('Value').fill(value);
  await button(page, 'Apply').click();
}

async function scrollUntil(page, locator) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(locator).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('the demo leads to a read-only document that folds, and to files', async ({ page }) => {
  await openApp(page, { tier: 'pro' });
  await page.getByTestId('server-card').getByText('Storefront').click();
  await tab(page, 'Databases').click();
  await named(page, 'Shop').click();
  await named(page, 'Orders').click();
  await named(page, 'ord_8841').click();

  await expect(rows(page, 'json-line')).toContainText([
    'currency: null',
    'ledgerId: 9007199254740993',
  ]);
  await button(page, 'items: [2]').click();
  await expect(shown(page, '"itm_8841a"')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'items: [2]').click();
  await expect(shown(page, '"itm_8841a"')).toBeHidden();
  await expect(button(page, 'Edit').or(button(page, 'Delete'))).toHaveCount(0);

  for (const screen of ['Orders', 'Shop', 'Databases'])
    await button(page, `Back to ${screen}`).click();
  await tab(page, 'Storage').click();
  await named(page, 'Product').click();
  await expect(rows(page, 'file-row').first()).toHaveText(
    /\.\w+\d+ \w+ \d{4}, .+ · \w+\/\w+.* [kM]?B$/,
  );
});

test('a failed load is never an empty list, and a failed next page keeps its rows', async ({
  page,
  serve,
}) => {
  const dead = ({ path }) => (path.endsWith('/documents') ? { status: 500, body: '{}' } : null);
  const standIn = shop(12_400, { version: '1.5.11', fault: dead });
  await openApp(page, { servers: [await serve(standIn)], path: ITEMS });
  await expect(shown(page, 'The server answered with an error')).toBeVisible();
  await expect(shown(page, 'No documents')).toBeHidden();

  standIn.state.fault = null;
  await button(page, 'Try again').click();
  await expect(shown(page, '5,000+ documents')).toBeVisible();

  standIn.state.fault = dead;
  await scrollUntil(page, shown(page, 'Could not load more'));
  await expect(named(page, 'item24')).toBeVisible();
  standIn.state.fault = null;
  await button(page, 'Try again').click();
  await scrollUntil(page, named(page, 'item[6-9]\\d').first());

  await page.context().setOffline(true);
  await expect(shown(page, 'What you see is stale')).toBeAttached();
  await expect(rows(page).first()).toBeAttached();
});

test('the free tier filters by one equality and sorts, and the rest leads to Upgrade', async ({
  page,
  serve,
}) => {
  await openApp(page, { servers: [await serve(shop(6))], path: ITEMS });
  await button(page, 'Filter').click();
  await applyValue(page, '1.000');
  await expect(shown(page, 'could mark thousands or decimals')).toBeVisible();
  await expectAccessible(page);

  await pick(page, 'Operator', 'Less than');
  await expect(page).toHaveURL(/upgrade/);
  await button(page, 'Close').click();
  await expect(page.getByLabel('Value')).toHaveValue('1.000');

  await pick(page, 'Operator', 'Not equal');
  await applyValue(page, ' 1,000 ');
  await expect(button(page, 'qty ≠ 1000')).toBeVisible();
  await button(page, 'Sort').click();
  await button(page, 'Descending').click();
  await named(page.getByRole('dialog'), 'qty').click();
  await expect(shown(page, '5 documents match')).toBeVisible();
  const top = (id) => named(page, id).evaluate((row) => row.getBoundingClientRect().top);
  await expect.poll(async () => (await top('item0')) - (await top('item5'))).toBeGreaterThan(0);

  await button(page, 'Add condition').click();
  await expect(page).toHaveURL(/upgrade/);
});

test('Pro combines conditions, and a lapse clears them with a notice', async ({ page, serve }) => {
  await openApp(page, { servers: [await serve(shop(6))], path: ITEMS, tier: 'pro' });
  await button(page, 'Filter').click();
  await pick(page, 'Operator', 'Greater than');
  await applyValue(page, '1000');
  await button(page, 'Add condition').click();
  await pick(page, 'Field', 'title');
  await pick(page, 'Operator', 'Starts with');
  await applyValue(page, '“Cook’s”');
  await expect(rows(page)).toHaveText([/^item4/]);

  await button(page, 'Dev panel').click();
  await page.getByRole('switch', { name: 'The account owns Pro' }).click();
  await expect(shown(page, 'Your filter was cleared')).toBeVisible();
  await expect(rows(page)).toHaveCount(6);
});

test('users are searched, and a switch shows no row or late reply of the old server', async ({
  page,
  serve,
}) => {
  const users = [makeUser('ada', { name: 'Ada' }), makeUser('bob', { name: 'Bob', blocked: true })];
  const first = createStandIn({ project: { users } });
  const second = createStandIn({ project: { users: [makeUser('cyd')] } });
  let release;
  let held = Promise.resolve();
  const slow = { ...first, fetch: (url, init) => held.then(() => first.fetch(url, init)) };
  await openApp(page, {
    servers: [await serve(slow), await serve(second)],
    path: '/server/s1/users',
  });
  await expect(rows(page, 'user-row')).toHaveCount(2);
  expect(await page.content()).not.toContain(PASSWORD_HASH);

  await page.getByLabel('Search users').pressSequentially(' Bob ');
  await expect(rows(page, 'user-row')).toHaveText([/^BobBlockedbob@example.combobCreated \d/]);
  await expect(page.getByLabel('Search users')).toBeFocused();
  await expectAccessible(page);

  held = new Promise((resolve) => (release = resolve));
  await button(page, 'Refresh').click();
  await page.getByRole('button', { name: 'Server 1' }).click();
  await named(page.getByRole('dialog'), 'Server 2').click();
  await expect(rows(page, 'user-row')).toHaveText([/^cyd/]);
  release();
  await button(page, 'Refresh').click();
  await expect(page.getByTestId('user-row')).toHaveText([/^cyd/]);
});
