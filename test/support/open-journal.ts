import { createJournal } from '@/features/journal/create-journal';
import { listEpisodes } from '@/features/journal/timeline';

import { createFakeServices } from '../fakes/fake-services';
import { NOW } from './builders';

/** Simulates a launch with whatever `services.storage` holds. */
export async function launchJournal(services, now = NOW) {
  const journal = createJournal(services, () => now);
  await journal.loadData();
  return journal;
}

export async function openJournal(storedValues = {}) {
  const services = createFakeServices(storedValues);
  return { services, storage: services.storage, journal: await launchJournal(services) };
}

export function getEpisodes(journal) {
  return listEpisodes(journal.store.getState().timeline);
}
