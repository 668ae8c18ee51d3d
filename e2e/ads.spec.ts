import { createStandIn } from '../dev/server';
import { button, expect, expectAccessible, openApp, shown, test } from './support/app';

const slot = (page) => page.getByTestId('ad-slot');
const banner = (page) => slot(page).getByText('Placeholder banner');
const cards = (page) => page.getByTestId('server-card');
const cardTops = (page) =>
  cards(page).evaluateAll((all) => all.map((card) => card.getBoundingClientRect().top));

/** Runs in the page: notes where the cards are in every frame, and whether the slot ever opened. */
function recordFrames() {
  const seen = (window.seen = { layouts: new Set(), slot: false });
  new MutationObserver(() => {
    seen.slot ||= document.querySelector('[data-testid=ad-slot]') !== null;
  }).observe(document, { childList: true, subtree: true });
  requestAnimationFrame(function record() {
    const boxes = [...document.querySelectorAll('[data-testid=server-card]')].map((card) =>
      card.getBoundingClientRect(),
    );
    if (boxes.length === 2) seen.layouts.add(boxes.map(({ x, y }) => `${x},${y}`).join(' '));
    requestAnimationFrame(record);
  });
}

/** A check that was still under way would time out along with the ad. */
async function outlastTheAd(page) {
  await page.waitForLoadState('networkidle');
  await page.clock.fastForward(10_000);
}

const healthyFleet = (serve, length) =>
  Promise.all(Array.from({ length }, () => serve(createStandIn())));

test('no card moves in any frame, whatever becomes of the ad', async ({
  page,
  serve,
  cleanConsole,
}) => {
  await page.clock.install();
  await page.addInitScript(recordFrames);
  await openApp(page, { servers: await healthyFleet(serve, 2), tier: 'pro' });
  await expect(shown(page, '2 of 2 servers healthy')).toBeVisible();
  expect(await page.evaluate(() => window.seen.slot), 'a slot flashed on Pro').toBe(false);

  for (const ads of ['fill', 'nofill', 'error', 'hang', 'throw']) {
    await test.step(ads, async () => {
      await openApp(page, { tier: 'free', ads });
      await page.waitForFunction(() => window.seen.slot && window.seen.layouts.size > 0);
      if (ads === 'hang') await outlastTheAd(page);
      if (ads === 'fill') await expect(banner(page)).toBeVisible();
      else await expect(slot(page)).toHaveCount(0);
      await page.clock.runFor(50);
      expect(await page.evaluate(() => [...window.seen.layouts])).toHaveLength(1);
      await expect(shown(page, '2 of 2 servers healthy')).toBeVisible();
    });
  }
  // React logs each error that a boundary catches.
  expect(cleanConsole.splice(0)).toEqual([expect.stringContaining('The stand-in banner threw')]);
});

test('a list scrolled to its end stays put as the slot collapses, and it reopens on an entry', async ({
  page,
  serve,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await page.clock.install();
  await openApp(page, { servers: await healthyFleet(serve, 5), ads: 'hang' });
  await expect(shown(page, '5 of 5 servers healthy')).toBeVisible();
  await outlastTheAd(page);
  await page.clock.fastForward(31_000);
  await expect(slot(page)).toHaveCount(0);

  await button(page, 'Add server').click();
  await button(page, 'Cancel').click();
  await expect(slot(page)).toBeVisible();
  const unscrolled = await cardTops(page);
  await cards(page)
    .first()
    .evaluate((card) => {
      for (let box = card; box; box = box.parentElement) box.scrollTop = box.scrollHeight;
    });
  await page.clock.runFor(200);
  const before = await cardTops(page);
  expect(before).not.toEqual(unscrolled);
  await expect(slot(page)).toBeVisible();

  await page.clock.fastForward(10_000);
  await expect(slot(page)).toHaveCount(0);
  expect(await cardTops(page)).toEqual(before);
});

test('the slot fits 320 points, comes last, explains itself and takes a report', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await expect(banner(page)).toBeInViewport({ ratio: 1 });
  expect(await slot(page).boundingBox()).toEqual({ x: 0, y: 455, width: 320, height: 113 });
  const lastRead = await page.getByRole('main').ariaSnapshot();
  expect(lastRead.split('complementary "Advertisement"')[1].match(/button "[^"]+"/g)).toEqual([
    'button "Remove ads"',
    'button "Ad options"',
    'button "Dev panel"',
  ]);
  await expectAccessible(page);

  await button(page, 'Ad options').click();
  await button(page, 'Why this ad?').click();
  await expect(shown(page, 'shows everyone the same placeholder')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Ad options').click();
  await button(page, 'Report this ad').click();
  await expect(shown(page, 'Ad reported and hidden')).toBeVisible();
  await expect(slot(page)).toHaveCount(0);
});

test('consent can be withdrawn in the menu and given again in Settings', async ({ page }) => {
  await openApp(page);
  await expect(banner(page)).toBeVisible();
  await button(page, 'Ad options').click();
  await button(page, 'Privacy choices').click();
  await button(page, 'Refuse').click();
  await expect(slot(page)).toHaveCount(0);

  await button(page, 'Settings').click();
  await button(page, 'Privacy choices').click();
  await button(page, 'Consent').click();
  await page.goBack();
  await expect(banner(page)).toBeVisible();
});
