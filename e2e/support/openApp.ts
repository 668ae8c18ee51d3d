import type { Page } from '@playwright/test';

export interface SavedServer {
  name: string;
  endpoint: string;
  projectId: string;
  key: string;
  kind?: 'cloud' | 'selfHosted';
}

interface Launch {
  /** Saved before the first launch, with the IDs s1, s2 and so on, in place of a demo fleet. */
  servers?: SavedServer[];
  path?: string;
  fleet?: string;
  tier?: string;
  ads?: string;
}

export async function openApp(page: Page, { servers, path = '/', ...options }: Launch = {}) {
  if (servers) {
    await page.addInitScript((saved) => {
      if (location.protocol !== 'http:' || localStorage.length > 0) return;
      saved.forEach(({ key, ...details }, index) => {
        const id = `s${index + 1}`;
        const state = { id, kind: 'selfHosted', keyRef: `key.${id}`, createdAt: index, ...details };
        localStorage.setItem(
          `mmkv.default\\server/${id}/server`,
          JSON.stringify({ version: 1, state }),
        );
        sessionStorage.setItem(state.keyRef, key);
      });
    }, servers);
  }
  const query = new URLSearchParams({ ...(servers && { fleet: 'none' }), ...options });
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
}
