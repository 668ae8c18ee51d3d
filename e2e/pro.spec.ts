import { createStandIn, makeFunction, makeRuns } from '../dev/server';
import { button, expect, expectAccessible, openApp, shown, tab, test } from './support/app';

const BUY = 'Buy Pro for $9.99';
const upgrade = (page) => page.getByRole('heading', { name: 'Midwatch Pro' });
const cards = (page) => page.getByTestId('server-card');
const field = (page, label) => page.getByLabel(label, { exact: true });

async function setStoreAnswer(page, answer) {
  await button(page, 'Dev panel').dispatchEvent('click');
  await button(page, answer).dispatchEvent('click');
  await button(page, 'Dismiss').dispatchEvent('click');
}

test('a third server opens Upgrade and is not saved; buying returns to what was typed', async ({
  page,
  serve,
}) => {
  const { endpoint, projectId, key } = await serve(createStandIn({ key: 'standard_third_key' }));
  const typed = {
    Name: 'Billing API',
    'Endpoint URL': endpoint,
    'Project ID': projectId,
    'API key': key,
  };
  await openApp(page);
  await button(page, 'Add server').click();
  for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
  await button(page, 'Save').click();

  await expect(upgrade(page)).toBeVisible();
  await expect(shown(page, 'The free tier holds 2 servers.')).toBeVisible();
  const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  for (const text of [typed.Name, endpoint, key]) expect(stored).not.toContain(text);
  await expectAccessible(page);

  await button(page, BUY).dblclick();
  await expect(upgrade(page)).toHaveCount(0);
  for (const [label, text] of Object.entries(typed))
    await expect(field(page, label)).toHaveValue(text);
  await button(page, 'Save').click();
  await expect(cards(page)).toHaveCount(3);
});

test('Remove ads leads to a purchase that removes the ad and survives a reload', async ({
  page,
}) => {
  await openApp(page, { tier: 'free' });
  await button(page, 'Remove ads').click();
  await button(page, BUY).click();
  await expect(cards(page).first()).toBeVisible();
  expect(await page.getByTestId('ad-slot').count()).toBe(0);

  await page.reload();
  await button(page, 'Settings').click();
  await expect(shown(page, /^Pro$/)).toBeVisible();
});

test('each setback has its own words and leaves the tier alone, until Restore finds Pro', async ({
  page,
}) => {
  await openApp(page, { path: '/settings', fleet: 'none' });
  await button(page, 'Upgrade to Pro').click();
  for (const [answer, action, words] of [
    ['Cancelled, or nothing to restore', BUY, 'Purchase cancelled'],
    [null, 'Restore', /^Nothing to restore/],
    ['Pending', BUY, 'Purchase pending'],
    ['Fail', BUY, 'The purchase failed'],
  ]) {
    if (answer) await setStoreAnswer(page, answer);
    await button(page, action).click();
    await expect(page.getByRole('alert')).toContainText(words);
  }
  await button(page, 'Close').click();
  await expect(shown(page, /^Free$/)).toBeVisible();

  await setStoreAnswer(page, 'Succeed');
  await button(page, 'Restore').click();
  await expect(shown(page, /^Pro$/)).toBeVisible();
});

test('after a lapse the third server is kept, checked and deletable, and no route opens it', async ({
  page,
  serve,
}) => {
  const troubled = () =>
    createStandIn({
      queues: { mails: 1200 },
      project: {
        functions: [makeFunction('charge', { runs: makeRuns(3, { errors: 'Error: boom' }) })],
      },
    });
  const third = troubled();
  const servers = [await serve(createStandIn()), await serve(troubled()), await serve(third)];
  const card = (name) => cards(page).filter({ hasText: name });
  async function expectRefusal(control) {
    await control.click();
    await expect(shown(page, /free tier opens your (2|two) oldest servers/)).toBeVisible();
    await page.goBack();
  }

  await openApp(page, { servers, tier: 'pro', path: '/server/s3/health' });
  await expect(tab(page, 'Health')).toBeVisible();

  for (const screen of ['health', 'documents?databaseId=shop&collectionId=orders']) {
    await openApp(page, { tier: 'free', path: `/server/s3/${screen}` });
    await expect(shown(page, 'Server 3 opens with Pro')).toBeVisible();
  }

  third.state.failing = ['cache'];
  await openApp(page);
  await expect(card('Server 3').getByTestId('server-status')).toHaveText('Down');
  await expectRefusal(card('Server 3').getByText('Server 3'));
  await expect(card('Server 2').getByTestId('failed-runs-link')).toBeVisible();
  await expect(page.getByTestId('failed-runs-link')).toHaveCount(1);
  await button(page, 'Queues').click();
  await expectRefusal(page.getByTestId('queue-row').filter({ hasText: 'Server 3' }).first());
  await button(page, 'Failed runs').click();
  await expect(page.getByTestId('cause-row')).toHaveText([/Server 2/]);

  await button(page, 'Servers').click();
  await card('Server 2').getByText('Server 2').click();
  await button(page, 'Server 2, switch server').click();
  await expectRefusal(page.getByRole('dialog').getByText('Server 3'));
  await page.goBack();

  await button(page, 'Settings').click();
  await shown(page, 'Server 3').click();
  await button(page, 'Delete server').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Server 3')).toHaveCount(0);
});
