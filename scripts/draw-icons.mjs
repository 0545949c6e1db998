// Draws the app's icons into app/assets: the map's trail, climbing to a star.
// Usage: node scripts/draw-icons.mjs PATH_TO_CHROMIUM
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

const star = Array.from({ length: 10 }, (_, corner) => {
  const reach = corner % 2 ? 5.2 : 11;
  const angle = (corner * Math.PI) / 5;
  return [65 + reach * Math.sin(angle), 28.6 - reach * Math.cos(angle)];
}).join(' ');

const mark = ({ trail, disc, ring, light }) => `
  <path d="M30 83 H60 a13.5 13.5 0 0 0 0 -27 H36 a14 14 0 0 1 0 -28 H46"
    fill="none" stroke="${trail}" stroke-width="6.5" stroke-linecap="round"/>
  <circle cx="25" cy="83" r="8" fill="${disc}"/>
  <circle cx="48" cy="56" r="8" fill="${disc}"/>
  <circle cx="65" cy="28" r="18" fill="${ring}" stroke="${disc}" stroke-width="4"/>
  <polygon points="${star}" fill="${light}" stroke="${light}" stroke-width="1.5" stroke-linejoin="round"/>`;

const COLOURED = mark({
  trail: '#AE451F',
  disc: '#E7775B',
  ring: '#310A00',
  light: '#F2C14E',
});
const WHITE = mark({
  trail: '#FFF',
  disc: '#FFF',
  ring: 'none',
  light: '#FFF',
});

const GROUND = `
  <linearGradient id="glow" x2="0" y2="1"><stop stop-color="#5C1619"/><stop offset="1" stop-color="#0D0D0D"/></linearGradient>
  <rect width="100" height="100" fill="url(#glow)"/>`;

const scaled = (drawing, scale) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-51 -49.5)">${drawing}</g>`;

const PICTURES = {
  icon: [1024, GROUND + scaled(COLOURED, 0.8)],
  favicon: [48, GROUND + scaled(COLOURED, 1)],
  emblem: [384, scaled(COLOURED, 1)],
  // Android crops these to a shape of its own.
  'adaptive-icon': [1024, scaled(COLOURED, 0.56)],
  'monochrome-icon': [1024, scaled(WHITE, 0.56)],
  'notification-icon': [96, scaled(WHITE, 1)],
};

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const [name, [size, drawing]] of Object.entries(PICTURES)) {
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  await page.setContent(
    `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${drawing}</svg>`
  );
  await page.screenshot({
    path: fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
