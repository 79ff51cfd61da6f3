import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { chromiumPath } from '../test/support/chromium';

const ICON = readFileSync('assets/icon.svg', 'utf8');

/** `bleed` fills the square, for systems that cut their own shape, and leaves that share of it as a margin. */
const ICONS: { path: string; side: number; bleed?: number }[] = [
  { path: 'desktop/public/icon-192.png', side: 192 },
  { path: 'desktop/public/icon-512.png', side: 512 },
  { path: 'desktop/public/icon-maskable-512.png', side: 512, bleed: 0.06 },
];

async function drawIcons() {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  for (const { path, side, bleed } of ICONS) {
    const page = await browser.newPage({
      viewport: { width: side, height: side },
    });
    const ground =
      bleed === undefined
        ? ''
        : `background: #2563EB; padding: ${bleed * side}px`;
    await page.setContent(
      `<body style="margin: 0; display: grid; ${ground}">${ICON}</body>`,
    );
    await page.screenshot({ path, omitBackground: bleed === undefined });
  }
  await browser.close();
}

drawIcons();
