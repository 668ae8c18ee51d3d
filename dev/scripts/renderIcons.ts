import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from '../../e2e/support/chromium';

const ASSETS = 'mobile/assets';
const NIGHT = 'background: linear-gradient(#17315c, #0a0e16);';
const TILE = `${NIGHT} border-radius: 22.5%;`;

/** `mark` is the drawing's share of the width. Android may crop all but a circle of 61%. */
const PICTURES = [
  { name: 'icon', size: 1024, mark: 70, style: NIGHT },
  { name: 'adaptive-background', size: 432, mark: 0, style: NIGHT },
  { name: 'adaptive-foreground', size: 432, mark: 50, style: '' },
  { name: 'adaptive-monochrome', size: 432, mark: 50, style: 'filter: brightness(0) invert(1);' },
  { name: 'splash', size: 512, mark: 70, style: TILE },
  { name: 'favicon', size: 48, mark: 78, style: TILE },
];

async function renderIcons(): Promise<void> {
  const drawing = readFileSync(`${ASSETS}/mark.svg`, 'utf8');
  const browser = await chromium.launch(launchOptions);
  for (const { name, size, mark, style } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        main { position: fixed; inset: 0; display: grid; place-items: center; ${style} }
        svg { width: ${mark}vw; }
      </style>
      <main>${drawing}</main>`);
    await page.screenshot({ path: `${ASSETS}/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
