import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './app-fixture';
import { APP_STATES, openAppState } from './app-states';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const DISPLAYS = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
];

for (const display of DISPLAYS) {
  test.describe(`${display.colorScheme}, ${display.viewport.width} wide`, () => {
    // Without transitions, axe never measures the contrast of a half-faded element.
    test.use({ ...display, contextOptions: { reducedMotion: 'reduce' } });

    for (const state of APP_STATES) {
      test(`${state.name} has no WCAG 2.2 AA violations`, async ({ app, page }) => {
        await openAppState(app, state);

        const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();

        expect(
          violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
        ).toEqual([]);
      });
    }
  });
}
