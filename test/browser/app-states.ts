import { generateLog } from '../../dev/samples/generate-log';
import {
  buildBackup,
  buildCommuteLog,
  buildEpisode,
  buildTriggers,
  NOW,
} from '../support/builders';

const sample = generateLog({ episodeCount: 130, dayCount: 183, seed: 7, now: NOW });
const longTriggers = buildTriggers(4, 'Waiting rooms on a Wednesday');
const longEpisode = buildEpisode({
  occurredAt: NOW.toISOString(),
  intensity: 10,
  durationMinutes: 1440,
  triggerIds: longTriggers.map(({ id }) => id),
  notes: 'A very long note. '.repeat(112).slice(0, 2000),
});
const log = {
  triggers: [...sample.triggers, ...longTriggers],
  episodes: [...sample.episodes, longEpisode],
};
const editorPath = `/episode/${longEpisode.id}`;

/** Every screen, dialog, empty state and error. `presses` names the buttons that lead to it. */
export const APP_STATES = [
  { name: 'Today, empty', path: '/', stored: {} },
  { name: 'Today with the toast', path: '/', presses: ['Log episode'] },
  { name: 'Today, unreadable log', path: '/', stored: { episodes: '[{' } },
  { name: 'editor', path: editorPath },
  {
    name: 'editor with errors',
    path: editorPath,
    presses: ['New tag'],
    inputs: { 'Duration in minutes': '0', 'New tag name': 'work' },
  },
  { name: 'discard dialog', path: editorPath, presses: ['Decrease intensity', 'Close'] },
  { name: 'missing episode', path: '/episode/unknown-id' },
  { name: 'History', path: '/history' },
  { name: 'History, empty', path: '/history', stored: {} },
  { name: 'dates filter', path: '/history', presses: ['Dates'] },
  { name: 'trigger filter', path: '/history', presses: ['Trigger'] },
  { name: 'intensity filter', path: '/history', presses: ['Intensity'] },
  { name: 'Patterns with a day selected', path: '/patterns', presses: [/highest 10$/] },
  { name: 'Patterns for one trigger', path: '/patterns', presses: [/^Work, /] },
  { name: 'Patterns, empty', path: '/patterns', stored: {} },
  { name: 'month picker', path: '/patterns', presses: [/choose a month$/] },
  { name: 'Export', path: '/export' },
  { name: 'Export, empty', path: '/export', stored: {} },
  { name: 'Export with an invalid range', path: '/export', inputs: { To: '2027-01-01' } },
  { name: 'Settings', path: '/settings' },
  { name: 'default intensity dialog', path: '/settings', presses: ['Default intensity, 5'] },
  { name: 'delete all dialog', path: '/settings', presses: ['Delete all data'] },
  {
    name: 'restore dialog',
    path: '/settings',
    backup: JSON.stringify(buildBackup(buildCommuteLog())),
  },
  { name: 'restore error', path: '/settings', backup: 'date,time,intensity' },
  { name: 'Triggers', path: '/triggers', presses: [/^Caffeine, /] },
  { name: 'Triggers, empty', path: '/triggers', stored: {} },
  { name: 'newer version', path: '/', stored: { settings: { schemaVersion: 2 } } },
];

export async function openAppState(app, { path, stored = log, presses = [], inputs = {}, backup }) {
  await app.openApp(path, stored);
  await app.page.getByRole('heading').first().waitFor();
  for (const buttonName of presses) await app.getButton(buttonName).last().click();
  for (const [label, text] of Object.entries(inputs)) await app.typeText(label, text);
  if (backup) {
    await app.pickBackupFile(backup);
    await app.page.getByRole('dialog').waitFor();
  }
}
