import { useIsFocused } from 'expo-router';
import { createContext, useState } from 'react';
import { weakMapMemoize } from 'reselect';
import { useStore } from 'zustand';

import type { DayIndex } from '@/lib/calendar-math';
import { createDateFormatter, type DateFormatter } from '@/lib/date-formatter';
import { useRequiredContext } from '@/services/services-context';

import type { Journal } from './create-journal';
import type { JournalState } from './journal-state';
import type { Trigger } from './schemas';
import type { Timeline } from './timeline';
import { createTriggerNameResolver, type TriggerNameResolver } from './trigger-names';

export const JournalContext = createContext<Journal | null>(null);

const getDateFormatter = weakMapMemoize(createDateFormatter);
const getTriggerNameResolver = weakMapMemoize(createTriggerNameResolver);

export function useJournal(): Journal {
  return useRequiredContext(JournalContext, 'JournalContext');
}

export function useJournalState<Selected>(selector: (state: JournalState) => Selected): Selected {
  return useStore(useJournal().store, selector);
}

export function useToday(): DayIndex {
  return useJournalState((state) => state.today);
}

export function useTriggers(): readonly Trigger[] {
  return useJournalState((state) => state.triggers);
}

export function useDateFormatter(): DateFormatter {
  return getDateFormatter(useJournalState((state) => state.locale));
}

export function useTriggerNameResolver(): TriggerNameResolver {
  return getTriggerNameResolver(useTriggers());
}

/**
 * Returns the timeline as of the last time the calling screen had focus. Hidden tabs stay mounted,
 * and a quick log must not wait for them to recompute.
 */
export function useFocusedTimeline(): Timeline {
  const { store } = useJournal();
  const isFocused = useIsFocused();
  const [retainedTimeline, setRetainedTimeline] = useState(() => store.getState().timeline);
  const timeline = useJournalState((state) => (isFocused ? state.timeline : retainedTimeline));
  if (timeline !== retainedTimeline) setRetainedTimeline(timeline);
  return timeline;
}
