import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Dialog } from '@/components/ui/dialog';
import { PressTarget } from '@/components/ui/press-target';
import { StepperRow } from '@/components/ui/stepper-row';
import { SPACING, TARGET_SIZE } from '@/constants/dimensions';
import { getFullRange } from '@/features/journal/day-ranges';
import { useDateFormatter, useToday } from '@/features/journal/journal-hooks';
import type { Timeline } from '@/features/journal/timeline';
import { useColors } from '@/hooks/use-colors';
import { useContentWidth } from '@/hooks/use-content-width';
import { getMonthIndex, type DayIndex, type MonthIndex } from '@/lib/calendar-math';
import { clampNumber } from '@/lib/numbers';

import { DayEpisodeList } from './day-episode-list';
import { MonthHeatmap } from './month-heatmap';
import { MonthPicker } from './month-picker';
import { ShadeLegend } from './shade-legend';
import { SwipePager } from './swipe-pager';

/** On a narrow phone the calendar extends into the gutters, so that each day stays 44 wide. */
function useCalendarWidth(): number {
  const { width: windowWidth } = useWindowDimensions();
  return clampNumber(useContentWidth() + SPACING.x1, 7 * TARGET_SIZE.minimum, windowWidth);
}

export function CalendarSection({ timeline }: { timeline: Timeline }): ReactNode {
  const colors = useColors();
  const formatter = useDateFormatter();
  const today = useToday();
  const width = useCalendarWidth();
  // Null follows the current month across midnight.
  const [chosenMonth, setChosenMonth] = useState<MonthIndex | null>(null);
  const [selectedDay, setSelectedDay] = useState<DayIndex | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const fullRange = getFullRange(timeline, today);
  const firstMonth = getMonthIndex(fullRange.from);
  const lastMonth = getMonthIndex(fullRange.to);
  const currentMonth = getMonthIndex(today);
  const month = clampNumber(chosenMonth ?? currentMonth, firstMonth, lastMonth);
  const monthName = formatter.formatMonth(month);

  function showMonth(monthIndex: MonthIndex): void {
    setChosenMonth(monthIndex === currentMonth ? null : monthIndex);
    setSelectedDay(null);
    setIsPickerOpen(false);
    AccessibilityInfo.announceForAccessibility(formatter.formatMonth(monthIndex));
  }

  const paging = {
    hasPrevious: month > firstMonth,
    hasNext: month < lastMonth,
    onStep: (step: number) => showMonth(month + step),
  };

  return (
    <>
      <View style={styles.calendar}>
        <StepperRow unit="month" {...paging}>
          <PressTarget
            aria-label={`${monthName}, choose a month`}
            onPress={() => setIsPickerOpen(true)}
            style={styles.monthButton}
          >
            <AppText variant="sectionTitle" style={styles.monthName}>
              {monthName}
            </AppText>
            <ChevronDown size={18} color={colors.secondaryText} />
          </PressTarget>
        </StepperRow>
        <SwipePager {...paging}>
          <MonthHeatmap
            timeline={timeline}
            monthIndex={month}
            lastDay={fullRange.to}
            width={width}
            selectedDay={selectedDay}
            onSelectDay={(day) => setSelectedDay((current) => (current === day ? null : day))}
          />
        </SwipePager>
        <ShadeLegend />
        <Dialog
          title="Go to a month"
          isOpen={isPickerOpen}
          onRequestClose={() => setIsPickerOpen(false)}
        >
          <MonthPicker
            selectedMonth={month}
            firstMonth={firstMonth}
            currentMonth={currentMonth}
            lastMonth={lastMonth}
            onSelect={showMonth}
          />
        </Dialog>
      </View>
      {selectedDay !== null && (
        <DayEpisodeList key={selectedDay} timeline={timeline} dayIndex={selectedDay} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: SPACING.x1, marginTop: -SPACING.x2 },
  monthButton: {
    minHeight: TARGET_SIZE.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.x1,
  },
  monthName: { flexShrink: 1 },
});
