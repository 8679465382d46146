// Renders the app's icon, splash image and illustrations from Fluent Emoji Flat into assets/.
// Run it after changing a picture: node scripts/render-assets.mjs
import { createRequire } from 'node:module';

import { chromium } from '@playwright/test';

const require = createRequire(import.meta.url);
const { icons } = require('@iconify-json/fluent-emoji-flat/icons.json');

const { findChromium } = require('./findChromium.js');

const EMOJI_SOURCES = {
  poultry: 'chicken',
  piggery: 'pig-face',
  horticulture: 'tomato',
  dairy: 'cow-face',
  other: 'honeybee',
  seedling: 'seedling',
  basket: 'basket',
  search: 'magnifying-glass-tilted-left',
  chat: 'speech-balloon',
  video: 'clapper-board',
  receipt: 'receipt',
  money: 'money-bag',
  celebration: 'party-popper',
  antenna: 'satellite-antenna',
  rain: 'cloud-with-rain',
  book: 'open-book',
  phone: 'mobile-phone-with-arrow',
  hourglass: 'hourglass-not-done',
  farmer: 'farmer',
  done: 'check-mark-button',
};
const SKY_COLOR = '#FFE8C7';

const drawEmoji = (name, x, y, size) =>
  `<svg x="${x}" y="${y}" width="${size}" height="${size}" viewBox="0 0 32 32">${icons[name].body}</svg>`;
const drawSky = () => `<rect width="100%" height="100%" fill="${SKY_COLOR}"/>`;

const farmScene = `${drawSky()}
  <circle cx="322" cy="72" r="32" fill="#FFF8EE"/>
  <path d="M0 140C70 120 130 168 210 152S310 124 360 132V270H0Z" fill="#B8D98A"/>
  <path d="M0 204C70 184 150 196 220 214S320 226 360 222V270H0Z" fill="#8DBF61"/>
  ${drawEmoji('deciduous-tree', 8, 94, 58)}${drawEmoji('rooster', 100, 68, 156)}
  ${drawEmoji('baby-chick', 268, 170, 62)}${drawEmoji('seedling', 40, 196, 44)}`;

// Android masks an adaptive icon to its central two thirds, and draws a notification icon in one colour.
const pictures = [
  { path: 'icon', scale: 10.24, body: drawSky() + drawEmoji('seedling', 18, 16, 64) },
  { path: 'adaptive-icon', scale: 10.24, body: drawEmoji('seedling', 28, 26, 44) },
  { path: 'splash', scale: 5.12, body: drawEmoji('seedling', 18, 16, 64) },
  {
    path: 'notification-icon',
    scale: 0.96,
    body: `<g style="filter: brightness(0) invert(1)">${drawEmoji('seedling', 4, 4, 92)}</g>`,
  },
  { path: 'farm-scene', width: 360, height: 270, scale: 3, body: farmScene },
  ...Object.entries(EMOJI_SOURCES).map(([name, source]) => ({
    path: `emoji/${name}`,
    scale: 2.16,
    body: drawEmoji(source, 0, 0, 100),
  })),
];

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const { path, width = 100, height = 100, scale, body } of pictures) {
  await page.setViewportSize({ width: Math.round(width * scale), height: Math.round(height * scale) });
  await page.setContent(
    `<body style="margin: 0"><svg display="block" viewBox="0 0 ${width} ${height}">${body}</svg></body>`,
  );
  await page.screenshot({ path: `assets/${path}.png`, omitBackground: true });
}
await browser.close();
