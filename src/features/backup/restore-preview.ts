import { shallow } from 'zustand/vanilla/shallow';

import type { ImportMerger } from '@/features/journal/import-actions';
import type { JournalState } from '@/features/journal/journal-state';
import { listEpisodes } from '@/features/journal/timeline';
import { formatCount } from '@/lib/numbers';

/** Describes what `merger` would change in `state`. Returns null when it would change nothing. */
export function describeRestore(merger: ImportMerger, state: JournalState): string | null {
  const triggers = merger.mergeTriggers(state.triggers);
  const addedTriggerCount = triggers.length - state.triggers.length;
  const { added, updated } = merger.mergeEpisodes(listEpisodes(state.timeline), triggers);
  const settings = { ...state.settings, ...merger.mergePreferences(state.settings) };
  const changesSettings = !shallow(settings, state.settings);
  if (added.length + updated.length + addedTriggerCount === 0 && !changesSettings) return null;

  return [
    `This adds ${formatCount(added.length, 'episode')} and ${formatCount(addedTriggerCount, 'trigger')}.`,
    updated.length > 0 && `It updates ${formatCount(updated.length, 'episode')} with later edits.`,
    changesSettings && "Settings you haven't changed take the backup's values.",
    'Nothing is deleted.',
  ]
    .filter(Boolean)
    .join(' ');
}
