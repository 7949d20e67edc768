import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../server/chromium';
import { PREVIEW_URL } from '../server/preview-server';

const CAPTURE_TIME = new Date('2027-04-28T18:47:00+01:00');
const TRANSITION_WAIT_MS = 600;

/** Writes the screenshots and the sample report under docs/ from a running preview. */
async function captureDocs(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });

  async function captureScreen(name: string): Promise<void> {
    await page.waitForTimeout(TRANSITION_WAIT_MS);
    await page.screenshot({ path: `docs/images/${name}.png` });
  }

  await page.clock.setFixedTime(CAPTURE_TIME);
  await page.goto(`${PREVIEW_URL}/?sample=six-months`);
  await page.getByRole('button', { name: 'Log episode' }).click();
  await captureScreen('today');

  await page.getByRole('tab', { name: 'History' }).click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen('history');

  await page.getByRole('tab', { name: 'Patterns' }).click();
  await page.emulateMedia({ colorScheme: 'light' });
  await captureScreen('patterns');

  await page.getByText('Top triggers').evaluate((title) => {
    title.style.scrollMarginTop = '36px';
    title.scrollIntoView();
  });
  await captureScreen('insights');

  await page.goto(`${PREVIEW_URL}/export?range=90`);
  await page.getByRole('switch', { name: 'Include notes' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export' }).click();
  await (await download).saveAs('docs/sample-report.pdf');
  await browser.close();
}

void captureDocs();
