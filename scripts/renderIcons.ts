import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';
import which from 'which';

// Renders the PNG files in assets/ from assets/logo.svg: `npx tsx scripts/renderIcons.ts`.

const VARIANTS = [
  { path: 'assets/logo.png', size: 512, css: '' },
  // The operating system rounds an app icon's corners.
  { path: 'assets/icon.png', size: 1024, css: '#background { rx: 0 }' },
  // Android may crop everything outside the central 61 % of an adaptive icon.
  {
    path: 'assets/adaptive-icon.png',
    size: 1024,
    css: '#background { display: none } #mark { scale: 0.68; transform-origin: center }',
  },
];

const svg = await readFile('assets/logo.svg', 'utf8');
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
});
for (const { path, size, css } of VARIANTS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
