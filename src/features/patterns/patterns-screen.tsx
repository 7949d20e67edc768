import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { weakMapMemoize } from 'reselect';

import { IconButton } from '@/components/ui/icon-button';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { TitleBar } from '@/components/ui/title-bar';
import { SPACING } from '@/constants/dimensions';
import {
  DEFAULT_RANGE_PRESET,
  resolveRange,
  type RangePreset,
} from '@/features/journal/day-ranges';
import { useFocusedTimeline, useToday, useTriggers } from '@/features/journal/journal-hooks';
import { RangePresetPicker } from '@/features/journal/range-controls';
import type { Trigger } from '@/features/journal/schemas';
import type { Timeline } from '@/features/journal/timeline';
import { UnreadableNotice } from '@/features/journal/unreadable-notice';
import type { DayIndex } from '@/lib/calendar-math';

import { CalendarSection } from './calendar-section';
import { computeInsights, type Insights } from './insights';
import { InsightsSection } from './insights-section';
import { TriggerFilterBanner } from './trigger-filter-banner';

/** Computes each preset and filter once per change of data, day or zone. */
const getInsights = weakMapMemoize(
  (
    timeline: Timeline,
    triggers: readonly Trigger[],
    today: DayIndex,
    preset: RangePreset,
    filterId: string | null,
  ): Insights => {
    const filterTrigger = triggers.find((trigger) => trigger.id === filterId);
    return computeInsights(
      timeline,
      triggers,
      resolveRange(preset, timeline, today),
      filterTrigger,
    );
  },
);

export function PatternsScreen(): ReactNode {
  const timeline = useFocusedTimeline();
  const triggers = useTriggers();
  const today = useToday();
  const [preset, setPreset] = useState(DEFAULT_RANGE_PRESET);
  const [filterId, setFilterId] = useState<string | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const calendarHeightRef = useRef(0);
  const insights = getInsights(timeline, triggers, today, preset, filterId);

  /** Scrolls past the calendar, so that the banner and the changed figures are both in view. */
  function applyFilter(triggerId: string | null): void {
    setFilterId(triggerId);
    scrollRef.current?.scrollTo({ y: calendarHeightRef.current, animated: false });
  }

  return (
    <ScrollScreen hasTabBar scrollRef={scrollRef}>
      <View
        style={styles.calendar}
        onLayout={({ nativeEvent }) => {
          calendarHeightRef.current = nativeEvent.layout.height + SPACING.x4;
        }}
      >
        <TitleBar
          title="Patterns"
          trailing={
            <IconButton
              variant="elevated"
              icon={Share}
              label="Export"
              onPress={() => router.navigate({ pathname: '/export', params: { range: preset } })}
            />
          }
        />
        <UnreadableNotice consequence="They are left out of these figures." />
        <CalendarSection timeline={timeline} />
      </View>
      <RangePresetPicker selection={preset} onChange={setPreset} />
      {insights.filterTrigger && (
        <TriggerFilterBanner
          triggerName={insights.filterTrigger.name}
          onClear={() => setFilterId(null)}
        />
      )}
      <InsightsSection insights={insights} preset={preset} onFilterChange={applyFilter} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: SPACING.x4 },
});
