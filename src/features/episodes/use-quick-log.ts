import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useToast } from '@/components/ui/toast-provider';
import { useJournal } from '@/features/journal/journal-hooks';
import type { Episode } from '@/features/journal/schemas';
import { useWriteErrorHandler } from '@/features/journal/use-write-error-handler';
import { useServices } from '@/services/services-context';

import { openEpisodeEditor } from './episode-row';

/** A second tap at the same intensity within this interval is treated as the same tap. */
const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns the handler of the "Log episode" button. */
export function useQuickLog(): (intensity: number) => void {
  const journal = useJournal();
  const { playLightHaptic } = useServices();
  const { showToast, dismissToast } = useToast();
  const handleWriteError = useWriteErrorHandler();
  const lastTapRef = useRef<{ intensity: number; time: number } | null>(null);

  // Leaving Today ends Undo, so it cannot delete an episode that is open in the editor.
  useFocusEffect(useCallback(() => dismissToast, [dismissToast]));

  function undoLog(episode: Episode): void {
    lastTapRef.current = null;
    journal.deleteEpisode(episode.id).catch(handleWriteError);
  }

  function handleLogged(episode: Episode): void {
    if (journal.store.getState().settings.hapticsEnabled) playLightHaptic();
    showToast({
      message: 'Logged',
      isSuccess: true,
      actions: [
        { label: 'Add details', onPress: () => openEpisodeEditor(episode.id) },
        { label: 'Undo', onPress: () => undoLog(episode) },
      ],
    });
  }

  function handleLogError(): void {
    lastTapRef.current = null;
    handleWriteError();
  }

  return (intensity) => {
    const time = performance.now();
    const lastTap = lastTapRef.current;
    if (lastTap?.intensity === intensity && time - lastTap.time < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapRef.current = { intensity, time };

    journal.logEpisode(intensity).then(handleLogged, handleLogError);
  };
}
