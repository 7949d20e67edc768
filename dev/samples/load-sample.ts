import { createBackupMerger } from '@/features/backup/backup-merger';
import { createJournal } from '@/features/journal/create-journal';
import { DEFAULT_PREFERENCES } from '@/features/journal/schemas';
import type { Services } from '@/services/service-types';

import { generateLog } from './generate-log';

const SAMPLES = new Map([
  ['six-months', { episodeCount: 130, dayCount: 183 }],
  ['large', { episodeCount: 10_000, dayCount: 1826 }],
]);

/** Replaces the preview's log with the sample that the `sample` query parameter names. */
export async function loadRequestedSample(services: Services): Promise<void> {
  const url = new URL(location.href);
  const sample = SAMPLES.get(url.searchParams.get('sample') ?? '');
  if (!sample) return;
  url.searchParams.delete('sample');
  history.replaceState(null, '', url);

  const journal = createJournal(services, () => new Date());
  await journal.loadData();
  if (localStorage.length > 0 && !confirm("Replace this preview's log with the sample?")) return;

  const log = generateLog({ ...sample, seed: 7, now: new Date() });
  await journal.deleteAllData();
  await journal.importRecords(createBackupMerger({ ...log, preferences: DEFAULT_PREFERENCES }));
}
