import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { listen } from '../../dev/server/listen';

export { expect };
export { openApp } from './openApp';

export const test = base.extend({
  /** Fails a test whose page throws or complains. Chromium's own lines about 4xx replies pass. */
  cleanConsole: [
    async ({ page }, provide) => {
      const complaints = [];
      page.on('pageerror', (error) => complaints.push(error.message));
      page.on('console', (line) => {
        const complains = ['error', 'warning'].includes(line.type());
        if (complains && !line.text().startsWith('Failed to load resource'))
          complaints.push(line.text());
      });
      await provide(complaints);
      expect(complaints).toEqual([]);
    },
    { auto: true },
  ],

  /** Puts a stand-in on a loopback socket for this test, and gives a server for `openApp`. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for its fixtures
  serve: async ({}, provide) => {
    const sockets = [];
    await provide(async (standIn, { delayMs = 0, ...details } = {}) => {
      const socket = await listen(standIn, { delayMs });
      sockets.push(socket);
      return {
        name: `Server ${sockets.length}`,
        endpoint: socket.endpoint,
        projectId: standIn.projectId,
        key: standIn.key,
        ...details,
      };
    });
    await Promise.all(sockets.map((socket) => socket.close()));
  },
});

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
/** Screens under the open one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export async function setForeground(page: Page, foreground: boolean) {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    },
    foreground ? 'visible' : 'hidden',
  );
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(grave.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}
