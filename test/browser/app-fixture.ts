import { readFile } from 'node:fs/promises';

import { test as baseTest, expect } from '@playwright/test';

import { NOW } from '../support/builders';

class AppDriver {
  constructor(page) {
    this.page = page;
  }

  /** Stores `storedValues` before the first load only, so a reload sees what the app wrote. */
  async openApp(path = '/', storedValues = {}, now = NOW) {
    await this.page.clock.setFixedTime(now);
    await this.page.addInitScript((values) => {
      if (sessionStorage.isSeeded) return;
      sessionStorage.isSeeded = true;
      for (const [key, value] of Object.entries(values)) {
        localStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
      }
    }, storedValues);
    await this.page.goto(path);
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getEpisodeRows() {
    return this.getButton(/, intensity \d/);
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  openTab(name) {
    return this.getControl('tab', name).click();
  }

  typeText(label, text) {
    return this.getControl('textbox', label).fill(text);
  }

  failAllWrites() {
    return this.page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('Injected write failure.');
      };
    });
  }

  async downloadFile(buttonName = 'Export') {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton(buttonName),
    ]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  async pickBackupFile(content) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton('Restore'),
    ]);
    await chooser.setFiles({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(content),
    });
  }
}

/** The `app` fixture also fails a test on a console error or a request that leaves the preview. */
export const test = baseTest.extend({
  async app({ page, baseURL }, provideFixture) {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(message.text());
    });
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) problems.push(request.url());
    });

    await provideFixture(new AppDriver(page));

    expect(problems).toEqual([]);
  },
});
