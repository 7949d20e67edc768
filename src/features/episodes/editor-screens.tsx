import { useState, type ReactNode } from 'react';

import { CloseButton } from '@/components/ui/close-button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { TitleBar } from '@/components/ui/title-bar';
import { createBlankFields } from '@/features/journal/episode-actions';
import { useJournal } from '@/features/journal/journal-hooks';
import { getPresetIntensity } from '@/features/journal/journal-state';
import { findEpisode } from '@/features/journal/timeline';

import { EpisodeEditor } from './episode-editor';

export function NewEpisodeScreen(): ReactNode {
  const { store } = useJournal();
  const [fields] = useState(() =>
    createBlankFields(getPresetIntensity(store.getState()), new Date()),
  );
  return <EpisodeEditor episodeId={null} original={fields} />;
}

export function EditEpisodeScreen({ episodeId }: { episodeId: string }): ReactNode {
  const { store } = useJournal();
  // Read once, so the editor stays on screen while it closes after a deletion.
  const [episode] = useState(() => findEpisode(store.getState().timeline, episodeId));
  if (episode) return <EpisodeEditor episodeId={episodeId} original={episode} />;

  return (
    <ScrollScreen>
      <TitleBar title="Episode" trailing={<CloseButton />} />
      <EmptyState message="This episode isn't in your log." />
    </ScrollScreen>
  );
}
