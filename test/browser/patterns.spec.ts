import { expect } from '@playwright/test';

import { buildCommuteLog, buildEpisode, buildEpisodes } from '../support/builders';
import { readCase } from '../support/cases';
import { test } from './app-fixture';

test('acceptance 5: heatmap cell', async ({ app, page }) => {
  await app.openApp('/patterns', {
    episodes: buildEpisodes(2, (index) => ({ intensity: [3, 8][index] })),
  });

  await app.pressButton('30 June, 2 episodes, highest 8');

  await expect(page.locator('rect[fill^="#"]')).toHaveAttribute('fill', '#47785f');
  await expect(app.getEpisodeRows()).toHaveCount(2);
});

test('acceptance 6: too few episodes', async ({ app }) => {
  await app.openApp('/patterns', { episodes: buildEpisodes(2) });

  await expect(app.getText('Log a few more episodes to see patterns')).toBeVisible();
  await expect(app.getText(/Weekly average|Time of day|Top triggers/)).toHaveCount(0);
});

test('acceptance 7: top trigger', async ({ app }) => {
  await app.openApp('/patterns', buildCommuteLog());

  await app.getControl('radio', '30 days').click();

  await expect(app.getButton('Commute, 5 episodes, mean 6.0')).toBeVisible();
});

test('a swipe to the right shows the previous month', async ({ app }) => {
  await app.openApp('/patterns', {
    episodes: [buildEpisode({ occurredAt: '2027-04-10T12:00:00Z' })],
  });

  await app
    .getButton('7 June, no episodes')
    .dragTo(app.getButton('12 June, no episodes'), { steps: 10, force: true });

  await expect(app.getText('May 2027')).toBeVisible();
});

test('a tap on the weekly chart reads out that week', async ({ app }) => {
  const episodes = [
    ...buildEpisodes(2),
    buildEpisode({ occurredAt: '2027-06-15T12:00:00Z', intensity: 9 }),
  ];
  await app.openApp('/patterns', { episodes });

  await app.getControl('img', /^Week 22/).click();

  await expect(app.getText('Week 24, 14 Jun 2027')).toBeVisible();
  await expect(app.getText('1 episode, average 9.0')).toBeVisible();
});

for (const caseName of ['halves-and-ties', 'same-log-in-tokyo']) {
  const { zone, now, episodes, triggers, expected } = readCase(caseName);

  test.describe(caseName, () => {
    test.use({ timezoneId: zone });

    test('the screen shows the expected figures for All', async ({ app }) => {
      const figures = expected.ranges.all;
      await app.openApp('/patterns', { episodes, triggers }, now);

      await app.getControl('radio', 'All').click();

      await expect(app.getControl('group', /^Episodes: /)).toHaveAccessibleName(
        new RegExp(`^Episodes: ${figures.count}, on ${figures.daysWithEpisodes} of`),
      );
      await expect(app.getControl('group', /^Average intensity/)).toContainText(
        figures.meanIntensity.toFixed(1),
      );
      await expect(app.getControl('group', /^Average duration/)).toContainText(
        figures.meanDuration?.toFixed(1) ?? 'Not recorded',
      );
      const dayPartLabel = await app.getControl('img', /^Night: /).getAttribute('aria-label');
      expect(dayPartLabel.match(/\d+/g).map(Number)).toEqual(figures.nightMorningAfternoonEvening);
      for (const { name, count, meanIntensity } of figures.topTriggers) {
        await expect(
          app.getButton(
            new RegExp(`^${name}, ${count} episodes?, mean ${meanIntensity.toFixed(1)}$`),
          ),
        ).toBeVisible();
      }
    });
  });
}
