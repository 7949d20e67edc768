import { chromium } from '@playwright/test';
import pTimeout from 'p-timeout';

import { getLaunchOptions } from './chromium';

const PRINT_TIMEOUT_MS = 240_000;
const POINTS_PER_INCH = 72;

/** `width` and `height` are in points. */
export type PrintRequest = { html: string; width: number; height: number };

/** Prints `html` with scripts and the network disabled. */
export async function printPdf({ html, width, height }: PrintRequest): Promise<Buffer> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html, { timeout: PRINT_TIMEOUT_MS });
    const size = { width: `${width / POINTS_PER_INCH}in`, height: `${height / POINTS_PER_INCH}in` };
    return await pTimeout(page.pdf(size), { milliseconds: PRINT_TIMEOUT_MS });
  } finally {
    await browser.close();
  }
}
