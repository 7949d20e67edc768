import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { ActionButton } from '@/components/ui/action-button';
import { COLUMN_STYLE } from '@/components/ui/column-style';
import { EmptyState } from '@/components/ui/empty-state';
import { InlineButton } from '@/components/ui/inline-button';
import { ScreenFrame } from '@/components/ui/screen-frame';
import { TitleBar } from '@/components/ui/title-bar';
import { SPACING } from '@/constants/dimensions';
import { EPISODE_LIST_PAGE_SIZE } from '@/features/episodes/episode-row';
import {
  useFocusedTimeline,
  useJournalState,
  useToday,
  useTriggers,
} from '@/features/journal/journal-hooks';
import { UnreadableNotice } from '@/features/journal/unreadable-notice';
import { useContentInsets } from '@/hooks/use-content-insets';

import { FilterBar } from './filter-bar';
import { HistoryItem } from './history-item';
import { NO_FILTERS, queryHistory, type HistoryFilters } from './history-query';

export function HistoryScreen(): ReactNode {
  const { paddingTop, paddingBottom } = useContentInsets(true);
  const timeline = useFocusedTimeline();
  const triggers = useTriggers();
  const today = useToday();
  const hasUnreadableEpisodes = useJournalState((state) => state.hasUnreadableEpisodes);
  const [chosenFilters, setChosenFilters] = useState(NO_FILTERS);
  const [limit, setLimit] = useState(EPISODE_LIST_PAGE_SIZE);

  // A filter on a trigger that has been deleted no longer applies.
  const triggerId = triggers.find(({ id }) => id === chosenFilters.triggerId)?.id ?? null;
  const filters = { ...chosenFilters, triggerId };
  const isFiltered = !shallow(filters, NO_FILTERS);
  const entries = queryHistory(timeline, { ...filters, today, limit });

  function applyFilters(nextFilters: HistoryFilters): void {
    setChosenFilters(nextFilters);
    setLimit(EPISODE_LIST_PAGE_SIZE);
  }

  function loadNextPage(): void {
    if (entries.length === limit) setLimit(limit + EPISODE_LIST_PAGE_SIZE);
  }

  const clearProps = { label: 'Clear', onPress: () => applyFilters(NO_FILTERS) };
  const header = (
    <View style={[COLUMN_STYLE, styles.header, { paddingTop }]}>
      <TitleBar
        title="History"
        trailing={isFiltered && entries.length > 0 && <InlineButton {...clearProps} />}
      />
      <FilterBar filters={filters} onChange={applyFilters} />
    </View>
  );
  const emptyLog = hasUnreadableEpisodes ? null : <EmptyState message="No episodes yet." />;
  const noMatches = (
    <EmptyState message="No episodes match these filters">
      <ActionButton variant="tonal" {...clearProps} />
    </EmptyState>
  );

  return (
    <ScreenFrame hasTabBar>
      {header}
      <FlatList
        // New filters start a new list at the top, which renders one screen of rows first.
        key={JSON.stringify(filters)}
        data={entries}
        keyExtractor={(entry) => entry.episode.id}
        renderItem={({ item, index }) => (
          <HistoryItem
            entry={item}
            isFirstOfDay={index === 0 || entries[index - 1].dayIndex !== item.dayIndex}
          />
        )}
        ListHeaderComponent={
          <UnreadableNotice consequence="They are still stored, but not listed here." />
        }
        ListEmptyComponent={isFiltered ? noMatches : emptyLog}
        onEndReached={loadNextPage}
        windowSize={7}
        contentContainerStyle={[COLUMN_STYLE, styles.content, { paddingBottom }]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: SPACING.x4, paddingBottom: SPACING.x2 },
});
