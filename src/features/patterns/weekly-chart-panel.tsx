import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/app-text';
import { ContentPanel } from '@/components/ui/content-panel';
import { StepperRow } from '@/components/ui/stepper-row';
import { useDateFormatter } from '@/features/journal/journal-hooks';
import { useAnnouncement } from '@/hooks/use-announcement';
import { getIsoWeekNumber, type DayIndex } from '@/lib/calendar-math';
import type { DateFormatter } from '@/lib/date-formatter';
import { formatCount, formatDecimal } from '@/lib/numbers';

import { DrawingView, useChartSize } from './drawing-view';
import type { WeekStatistics } from './insights';
import { layoutWeeklyChart, WEEKLY_CHART_TITLE } from './weekly-chart-layout';

const PLOT_HEIGHT = 116;
const PAN_ACTIVATION_DISTANCE = 8;
/** The chart's label lists this many weeks. The step buttons reach the earlier ones. */
const MAX_SPOKEN_WEEKS = 14;

function formatWeekName({ startDay, isPartial }: WeekStatistics, formatter: DateFormatter): string {
  const date = formatter.formatDay(startDay, 'shortDayMonthYear');
  return `Week ${getIsoWeekNumber(startDay)}, ${date}${isPartial ? ' (part)' : ''}`;
}

function formatWeekFigures({ count, meanIntensity }: WeekStatistics): string {
  if (meanIntensity === null) return 'No episodes';
  return `${formatCount(count, 'episode')}, average ${formatDecimal(meanIntensity)}`;
}

function describeWeek(week: WeekStatistics, formatter: DateFormatter): string {
  return `${formatWeekName(week, formatter)}: ${formatWeekFigures(week)}`;
}

function describeChart(weeks: readonly WeekStatistics[], formatter: DateFormatter): string {
  const sentences = weeks.slice(-MAX_SPOKEN_WEEKS).map((week) => describeWeek(week, formatter));
  if (weeks.length > MAX_SPOKEN_WEEKS) {
    sentences.unshift(`The latest ${MAX_SPOKEN_WEEKS} of ${weeks.length} weeks`);
  }
  return sentences.join('. ');
}

export function WeeklyChartPanel({ weeks }: { weeks: readonly WeekStatistics[] }): ReactNode {
  const formatter = useDateFormatter();
  const { width, fontSize } = useChartSize();
  const [selectedStartDay, setSelectedStartDay] = useState<DayIndex | null>(null);
  // The compiler does not cache this, and a drag renders once per week that it crosses.
  const layout = useMemo(
    () => layoutWeeklyChart(weeks, { width, fontSize, plotHeight: PLOT_HEIGHT, formatter }),
    [weeks, width, fontSize, formatter],
  );

  const selectedIndex = weeks.findIndex((week) => week.startDay === selectedStartDay);
  const hasSelection = selectedIndex !== -1;
  const readoutIndex = hasSelection ? selectedIndex : weeks.length - 1;
  const readoutWeek = weeks[readoutIndex];
  const cursor = hasSelection ? [layout.createCursor(selectedIndex)] : [];
  useAnnouncement(hasSelection ? describeWeek(readoutWeek, formatter) : null);

  function selectWeekAt({ x }: { x: number }): void {
    setSelectedStartDay(weeks[layout.findWeekIndex(x)].startDay);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
      .onUpdate(selectWeekAt),
    Gesture.Tap().runOnJS(true).maxDistance(PAN_ACTIVATION_DISTANCE).onStart(selectWeekAt),
  );

  return (
    <ContentPanel title={WEEKLY_CHART_TITLE}>
      <AppText variant="footnote">{layout.caption}</AppText>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={describeChart(weeks, formatter)}
        >
          <DrawingView drawing={{ ...layout, shapes: [...cursor, ...layout.shapes] }} />
        </View>
      </GestureDetector>
      <StepperRow
        unit="week"
        hasPrevious={readoutIndex > 0}
        hasNext={readoutIndex < weeks.length - 1}
        onStep={(step) => setSelectedStartDay(weeks[readoutIndex + step].startDay)}
      >
        <AppText variant="control">{formatWeekName(readoutWeek, formatter)}</AppText>
        <AppText variant="detail">{formatWeekFigures(readoutWeek)}</AppText>
      </StepperRow>
    </ContentPanel>
  );
}
