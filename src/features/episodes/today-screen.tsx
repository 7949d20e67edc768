import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { InlineButton } from '@/components/ui/inline-button';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { SPACING } from '@/constants/dimensions';
import { useDateFormatter, useJournalState, useToday } from '@/features/journal/journal-hooks';
import { selectRange } from '@/features/journal/timeline';
import { UnreadableNotice } from '@/features/journal/unreadable-notice';
import { getYear, isDayInRange, type DayIndex } from '@/lib/calendar-math';
import type { DateFormatter } from '@/lib/date-formatter';
import { formatCount } from '@/lib/numbers';

import { EpisodeRow } from './episode-row';
import { QuickLogControls } from './quick-log-controls';

const RECENT_EPISODE_COUNT = 3;

function formatDatePrefix(day: DayIndex, today: DayIndex, formatter: DateFormatter): string {
  if (day === today) return '';
  if (isDayInRange(day, { from: today - 6, to: today })) {
    return formatter.formatDay(day, 'shortWeekday');
  }
  const format = getYear(day) === getYear(today) ? 'shortDayMonth' : 'shortDayMonthYear';
  return `${formatter.formatDay(day, format)},`;
}

export function TodayScreen(): ReactNode {
  const formatter = useDateFormatter();
  const today = useToday();
  const timeline = useJournalState((state) => state.timeline);
  const defaultIntensity = useJournalState((state) => state.settings.defaultIntensity);
  const hasUnreadableEpisodes = useJournalState((state) => state.hasUnreadableEpisodes);
  const todayCount = selectRange(timeline, { from: today, to: today }).length;
  const recentEntries = timeline.slice(-RECENT_EPISODE_COUNT).reverse();

  return (
    // The key resets the selected intensity when the default changes.
    <ScrollScreen hasTabBar footer={<QuickLogControls key={defaultIntensity} />}>
      <View style={styles.content}>
        <AppText variant="weekday" role="heading" numberOfLines={1} adjustsFontSizeToFit>
          {formatter.formatDay(today, 'weekday')}
        </AppText>
        <AppText color="secondaryText">
          {formatter.formatDay(today, 'dayMonth')} ·{' '}
          <AppText color="secondaryText">{formatCount(todayCount, 'episode')} today</AppText>
        </AppText>
        <WrappingRow isJustified style={styles.recentHeader}>
          <AppText variant="caption" role="heading" aria-level={2}>
            Recent
          </AppText>
          <InlineButton
            label="Add an earlier one"
            onPress={() => router.navigate('/episode/new')}
          />
        </WrappingRow>
        <View style={styles.recentList}>
          <UnreadableNotice consequence="They are still stored, and you can keep logging." />
          {recentEntries.map((entry) => (
            <EpisodeRow
              key={entry.episode.id}
              entry={entry}
              datePrefix={formatDatePrefix(entry.dayIndex, today, formatter)}
            />
          ))}
          {timeline.length === 0 && !hasUnreadableEpisodes && (
            <EmptyState message="Nothing logged yet. Tap when you notice anxiety." />
          )}
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  recentHeader: { marginTop: SPACING.x1 },
  recentList: { flexGrow: 1, gap: SPACING.x2 },
});
