import { createDatabases, createStandIn } from '../dev/server';
import { recordedShop } from '../dev/tests/databases/recordedShop';
import { button, expect, expectAccessible, openApp, shown, test } from './support/app';

const DOCUMENT = '/server/s1/document?databaseId=shop&collectionId=items&documentId=i1';

function shop() {
  const items = [
    { $id: 'i1', title: 'Pie', qty: 9223372036854775807n, $permissions: ['read("any")'] },
  ];
  const standIn = createStandIn({
    project: { databases: createDatabases([recordedShop({ items })]) },
  });
  const read = () =>
    standIn.fetch('https://shop.test/v1/databases/shop/collections/items/documents/i1', {
      headers: { 'X-Appwrite-Project': standIn.projectId, 'X-Appwrite-Key': standIn.key },
    });
  return {
    standIn,
    writes: () => standIn.requests.filter(({ method }) => method !== 'GET'),
    stored: async () =>
      (await (await read()).text()).replace(/"\$(sequence|updatedAt)":"[^"]*"/g, ''),
  };
}

async function turnOn(page) {
  await button(page, 'Write mode').click();
  await button(page, 'Turn on').click();
  await expect(page.getByTestId('write-banner')).toContainText(/Server 1 · (10:00|9:[45]\d)/);
  await expect(page.getByText('Turn on')).toHaveCount(0);
}

async function retype(page, from, to) {
  const field = page.getByLabel('Document JSON');
  await field.fill((await field.inputValue()).replace(from, to));
}

test('a document is read-only after a relaunch', async ({ page, serve }) => {
  await openApp(page, { servers: [await serve(shop().standIn)], tier: 'pro', path: DOCUMENT });
  await turnOn(page);
  await expect(button(page, 'Edit')).toBeVisible();

  await page.reload();
  await expect(shown(page, 'Pie')).toBeVisible();
  await expect(button(page, 'Edit').or(button(page, 'Delete'))).toHaveCount(0);
  // Still on Pro, so it was not the tier that hid them.
  await turnOn(page);
});

test('the toggle leads to Upgrade on the free tier', async ({ page, serve }) => {
  await openApp(page, { servers: [await serve(shop().standIn)], path: DOCUMENT });
  await button(page, 'Write mode').click();
  await expect(page).toHaveURL(/upgrade\?reason=writeMode/);
});

test('after ten minutes Save is blocked, and the draft waits', async ({ page, serve }) => {
  const { standIn, writes } = shop();
  await page.clock.install();
  await openApp(page, { servers: [await serve(standIn)], tier: 'pro', path: DOCUMENT });
  await turnOn(page);
  await button(page, 'Edit').click();
  await retype(page, 'Pie', 'Tart');

  await page.clock.fastForward('10:00');
  await expect(page.getByTestId('write-banner')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(shown(page, 'Write mode is off')).toBeVisible();

  await turnOn(page);
  expect(writes()).toEqual([]);
  await button(page, 'Save').click();
  await expect.poll(writes).toMatchObject([{ body: '{"data":{"title":"Tart"}}' }]);
});

test('a switch of server ends write mode', async ({ page, serve }) => {
  const servers = [await serve(shop().standIn), await serve(shop().standIn)];
  await openApp(page, { servers, tier: 'pro', path: DOCUMENT });
  await turnOn(page);

  for (const [from, to] of [
    ['Server 1', 'Server 2'],
    ['Server 2', 'Server 1'],
  ]) {
    await page.getByRole('button', { name: from }).click();
    await page.getByRole('dialog').getByRole('button', { name: to }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.getByRole('button', { name: to })).toBeVisible();
    await expect(page.getByTestId('write-banner')).toHaveCount(0);
  }
});

test('the delete sheet names its target, and Undo brings it back', async ({ page, serve }) => {
  const { standIn, stored, writes } = shop();
  const before = await stored();
  const path = '/server/s1/documents?databaseId=shop&collectionId=items';
  await openApp(page, { servers: [await serve(standIn)], tier: 'pro', path });
  await page.getByRole('button', { name: 'i1' }).click();
  await turnOn(page);
  await button(page, 'Delete').click();

  const sheet = page.getByTestId('delete-sheet');
  for (const text of ['Server 1', 'shop', 'items', 'i1', 'qty: 9223372036854775807']) {
    await expect(sheet.getByText(text, { exact: true })).toBeVisible();
  }
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await expect.poll(stored).toContain('document_not_found');
  await expect(shown(page, 'i1')).toHaveCount(0);

  await button(page, 'Write mode').click();
  await button(page, 'Changes').click();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Write mode is off')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Turn on').click();
  await expect(shown(page, /^Undone$/)).toBeVisible();
  expect(await stored()).toBe(before);
  expect(writes().map(({ method }) => method)).toEqual(['DELETE', 'POST']);
});

test('Cancel stops a delete that a slow server has kept from leaving', async ({ page, serve }) => {
  const { standIn, writes } = shop();
  await openApp(page, { servers: [await serve(standIn)], tier: 'pro', path: DOCUMENT });
  await turnOn(page);
  await button(page, 'Delete').click();
  const sheet = page.getByTestId('delete-sheet');
  await expect(sheet).toContainText('Document ID');

  const held = [];
  await page.route('**/rows/i1', (route) => held.push(route), { times: 1 });
  await button(page, 'Delete').click();
  await button(page, 'Cancel').click();
  await expect(sheet).toHaveCount(0);
  await held[0].continue();
  await expect(shown(page, /Nothing was written|Document deleted/)).toBeVisible();
  expect(writes()).toEqual([]);
});

test('an edit names its mistakes, and asks before it overwrites', async ({ page, serve }) => {
  const { standIn, stored, writes } = shop();
  await openApp(page, { servers: [await serve(standIn)], tier: 'pro', path: DOCUMENT });
  await turnOn(page);
  await button(page, 'Edit').click();

  await retype(page, '"Pie",', '7');
  await expect(shown(page, 'Invalid JSON on line 2')).toBeVisible();
  await button(page, 'Save').click();
  await retype(page, '7', '7,');
  await button(page, 'Save').click();
  await expect(shown(page, 'Attribute "title" has invalid type')).toBeVisible();
  await expectAccessible(page);

  const [refused] = writes();
  await standIn.fetch(refused.url, { ...refused, body: '{"data":{"price":2.5}}' });
  await retype(page, '7,', '"Tart",');
  await button(page, 'Save').click();
  await expect(shown(page, 'This document changed since you opened it')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Overwrite').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(shown(page, 'Tart')).toBeVisible();

  await button(page, 'Changes').click();
  await button(page, 'Undo').dblclick();
  await expect(shown(page, /^Undone$/)).toBeVisible();
  await expectAccessible(page);
  expect(await stored()).toContain('"title":"Pie","qty":9223372036854775807,"price":2.5');
  expect(writes()).toHaveLength(4);
});

test('a large field stays out of the text and out of the write, until it is brought in', async ({
  page,
  serve,
}) => {
  const attributes = ['title', 'body'].map((key) => ({ key, type: 'string', size: 100_000 }));
  const documents = [{ $id: 'i1', title: 'Pie', body: 'Knead. '.repeat(9000) }];
  const collections = [{ id: 'items', name: 'Items', attributes, documents }];
  const standIn = createStandIn({
    project: { databases: createDatabases([{ id: 'shop', name: 'Shop', collections }]) },
  });
  const sent = () => standIn.requests.flatMap(({ body }) => (body ? JSON.parse(body).data : []));
  await openApp(page, { servers: [await serve(standIn)], tier: 'pro', path: DOCUMENT });
  await turnOn(page);
  await button(page, 'Edit').click();
  await expect(page.getByLabel('Document JSON')).toHaveValue('{\n  "title": "Pie"\n}');
  await expectAccessible(page);
  await retype(page, 'Pie', 'Tart');
  await button(page, 'Save').click();

  await button(page, 'Edit').click();
  await button(page, 'Edit body too').click();
  await retype(page, 'Knead', 'Bake');
  await button(page, 'Save').click();
  await expect.poll(sent).toEqual([{ title: 'Tart' }, { body: `Bake. ${'Knead. '.repeat(8999)}` }]);
});
