import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { COLOR_SCHEMES } from '@/constants/colors';

import { getLaunchOptions } from '../server/chromium';

const { light, dark } = COLOR_SCHEMES;

/** `scale` is the mark's share of the width. Android masks all but the central 61% of its icons. */
const ICON_VARIANTS = [
  { path: 'assets/icon.png', color: light.featuredPanel, background: light.accent, scale: 0.7 },
  { path: 'assets/android-foreground.png', color: light.featuredPanel, scale: 0.48 },
  { path: 'assets/android-monochrome.png', color: light.page, scale: 0.48 },
  { path: 'assets/splash-light.png', color: light.accent, scale: 0.7 },
  { path: 'assets/splash-dark.png', color: dark.accent, scale: 0.7 },
  { path: 'dev/favicon.png', color: light.accent, scale: 1 },
];

async function renderIcons(): Promise<void> {
  const markSvg = await readFile('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const { path, color, background = 'transparent', scale } of ICON_VARIANTS) {
    const bodyStyle = `margin:0;height:100vh;display:grid;place-items:center;background:${background}`;
    await page.setContent(
      `<body style="${bodyStyle}"><div style="display:grid;width:${scale * 100}vw;color:${color}">${markSvg}</div>`,
    );
    await page.screenshot({ path, omitBackground: background === 'transparent' });
  }
  await browser.close();
}

void renderIcons();
