import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/dimensions';
import { EpisodeRow } from '@/features/episodes/episode-row';
import { useDateFormatter, useToday } from '@/features/journal/journal-hooks';
import type { TimelineEntry } from '@/features/journal/timeline';
import { getYear, type DayIndex } from '@/lib/calendar-math';
import type { DateFormatter } from '@/lib/date-formatter';

function formatDayHeading(day: DayIndex, today: DayIndex, formatter: DateFormatter): string {
  if (day === today) return 'Today';
  if (day === today - 1) return 'Yesterday';
  const format = getYear(day) === getYear(today) ? 'weekdayDayMonth' : 'weekdayDayMonthYear';
  return formatter.formatDay(day, format);
}

type Props = { entry: TimelineEntry; isFirstOfDay: boolean };

export const HistoryItem = memo(function HistoryItem({ entry, isFirstOfDay }: Props): ReactNode {
  const formatter = useDateFormatter();
  const today = useToday();
  return (
    <View style={styles.item}>
      {isFirstOfDay && (
        <AppText variant="caption" role="heading" aria-level={2} style={styles.heading}>
          {formatDayHeading(entry.dayIndex, today, formatter)}
        </AppText>
      )}
      <EpisodeRow entry={entry} />
    </View>
  );
});

const styles = StyleSheet.create({
  item: { gap: SPACING.x2, paddingTop: SPACING.x2 },
  heading: { paddingTop: SPACING.x3 },
});
