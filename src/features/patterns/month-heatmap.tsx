import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { CORNER_RADIUS } from '@/constants/dimensions';
import { useDateFormatter, useToday } from '@/features/journal/journal-hooks';
import type { Timeline } from '@/features/journal/timeline';
import { useColors } from '@/hooks/use-colors';
import { getMonthRange, type DayIndex, type MonthIndex } from '@/lib/calendar-math';
import type { DateFormatter } from '@/lib/date-formatter';
import { formatCount } from '@/lib/numbers';

import { summarizeDays } from './day-summaries';
import type { Shape } from './drawing';
import { DrawingView } from './drawing-view';
import { createCellRect, layoutHeatmap, type DayCell } from './heatmap-layout';

function describeCell({ dayIndex, summary }: DayCell, formatter: DateFormatter): string {
  const date = formatter.formatDay(dayIndex, 'dayMonth');
  if (!summary) return `${date}, no episodes`;
  return `${date}, ${formatCount(summary.count, 'episode')}, highest ${summary.maxIntensity}`;
}

/** The inner ring in the page colour separates the outer ring from the darkest shade. */
function createRing(cell: DayCell, strokeWidth: number): Shape[] {
  return [
    { ...createCellRect(cell, strokeWidth + 0.5), stroke: 'page', strokeWidth: 2 },
    { ...createCellRect(cell, strokeWidth / 2), stroke: 'primaryText', strokeWidth },
  ];
}

type Props = {
  timeline: Timeline;
  monthIndex: MonthIndex;
  /** Later days are drawn as future days. */
  lastDay: DayIndex;
  width: number;
  selectedDay: DayIndex | null;
  onSelectDay(dayIndex: DayIndex): void;
};

export function MonthHeatmap(props: Props): ReactNode {
  const { timeline, monthIndex, lastDay, width, selectedDay, onSelectDay } = props;
  const colors = useColors();
  const formatter = useDateFormatter();
  const today = useToday();
  const month = getMonthRange(monthIndex);
  const layout = layoutHeatmap(monthIndex, {
    width,
    formatter,
    range: { from: month.from, to: lastDay },
    summaries: summarizeDays(timeline, month),
  });
  const rings = layout.cells.flatMap((cell) => {
    if (cell.dayIndex === selectedDay) return createRing(cell, 2.5);
    return cell.dayIndex === today ? createRing(cell, 1.25) : [];
  });

  return (
    <View style={styles.container}>
      <DrawingView drawing={{ ...layout, shapes: [...layout.shapes, ...rings] }} />
      {/* Screen readers cannot activate SVG shapes, so each day has a pressable above it. */}
      {layout.cells
        .filter((cell) => cell.isInRange)
        .map((cell) => (
          <Pressable
            key={cell.dayOfMonth}
            role="button"
            aria-label={describeCell(cell, formatter)}
            aria-expanded={cell.dayIndex === selectedDay}
            accessibilityHint={cell.dayIndex === today ? 'Today' : undefined}
            onPress={() => onSelectDay(cell.dayIndex)}
            style={({ pressed }) => [
              styles.cell,
              { left: cell.x, top: cell.y, width: cell.size, height: cell.size },
              pressed && { backgroundColor: `${colors.page}66` },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  cell: { position: 'absolute', borderRadius: CORNER_RADIUS.badge },
});
