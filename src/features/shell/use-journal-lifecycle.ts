import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createJournal, type Journal } from '@/features/journal/create-journal';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/lib/calendar-math';
import { useServices } from '@/services/services-context';

/** Calls `listener` at the start of each minute, which covers midnight in every zone. */
function subscribeToMinutes(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        listener();
        scheduleTick();
      },
      MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
    );
  }
  scheduleTick();
  return () => clearTimeout(timer);
}

/** Creates the journal, loads it, and keeps its day, zone and locale current. */
export function useJournalLifecycle(): Journal {
  const services = useServices();
  const [journal] = useState(() => createJournal(services, () => new Date()));

  useEffect(() => {
    journal
      .loadData()
      .then(() => services.files.deleteFilesBefore(Date.now() - MS_PER_DAY))
      .catch(() => journal.diagnostics.report('storage_error', 'cleanup_failed'));
  }, [journal, services]);

  useEffect(() => subscribeToMinutes(journal.refreshClock), [journal]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') journal.refreshClock();
    });
    return () => subscription.remove();
  }, [journal]);

  return journal;
}
