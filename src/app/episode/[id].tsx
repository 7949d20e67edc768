import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditEpisodeScreen } from '@/features/episodes/editor-screens';

export default function EpisodeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditEpisodeScreen key={id} episodeId={id} />;
}
