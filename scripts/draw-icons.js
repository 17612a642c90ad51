import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from './lib/chromium.js';
import { MOBILE } from './lib/commands.js';

/** Draws the app's icons into mobile/assets: a lorry whose load is a consignment note. */

const [GREEN, LEAF, WHITE] = ['#0F3D26', '#4CAF50', '#FFFFFF'];

const lorry = (cab) => `
  <mask id="gaps">
    <rect width="100" height="100" fill="white"/>
    <path d="M20 38h18M20 47h30M20 56h22" stroke="black" stroke-width="4.5" stroke-linecap="round"/>
    <path d="M69 43h6.5l6.5 9H69z"/>
    <circle cx="28" cy="71" r="11"/><circle cx="73" cy="71" r="11"/>
  </mask>
  <g mask="url(#gaps)">
    <path d="M15 22h31v10a4 4 0 0 0 4 4h10v35H15a5 5 0 0 1-5-5V27a5 5 0 0 1 5-5z" fill="${WHITE}"/>
    <path d="M49 22l11 11h-9a2 2 0 0 1-2-2zM64 38h12a4 4 0 0 1 3.2 1.6L89 53a5 5 0 0 1 1 3v11a4 4 0 0 1-4 4H64z" fill="${cab}"/>
  </g>
  <g fill="none" stroke="${WHITE}" stroke-width="5"><circle cx="28" cy="71" r="5.5"/><circle cx="73" cy="71" r="5.5"/></g>`;

const drawing = ({ scale, corner, cab = LEAF }) => `
  <svg viewBox="0 0 100 100" style="position:fixed;inset:0">
    ${corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="${GREEN}"/>`}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${lorry(cab)}</g>
  </svg>`;

const ICONS = {
  icon: { size: 1024, scale: 0.84, corner: 0 },
  // Android may crop all but the middle 61% of an adaptive icon.
  'adaptive-icon': { size: 1024, scale: 0.62 },
  'notification-icon': { size: 96, scale: 1.1, cab: WHITE },
  mark: { size: 384, scale: 0.84, corner: 24 },
  favicon: { size: 96, scale: 1, corner: 22 },
};

const browser = await chromium.launch({ executablePath: findChromium() });
for (const [name, { size, ...look }] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(drawing(look));
  await page.screenshot({ path: path.join(MOBILE, 'assets', `${name}.png`), omitBackground: true });
}
await browser.close();
