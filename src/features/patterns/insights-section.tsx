import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { ContentPanel } from '@/components/ui/content-panel';
import { SPACING } from '@/constants/dimensions';
import type { RangePreset } from '@/features/journal/day-ranges';
import { useDateFormatter } from '@/features/journal/journal-hooks';

import { BarChartPanel } from './bar-chart-panel';
import { FigureTiles } from './figure-tiles';
import { createBarSeries } from './insight-labels';
import { MIN_EPISODES_FOR_CHARTS, type Insights } from './insights';
import { listStatements } from './statements';
import { TopTriggersPanel } from './top-triggers-panel';
import { WeeklyChartPanel } from './weekly-chart-panel';

function ChartPanels({ insights }: { insights: Insights }): ReactNode {
  const series = createBarSeries(insights, useDateFormatter());
  return (
    <>
      <WeeklyChartPanel weeks={insights.weeks} />
      <BarChartPanel {...series.timeOfDay} />
      <BarChartPanel {...series.weekday} />
      <BarChartPanel {...series.intensity} />
    </>
  );
}

type Props = {
  insights: Insights;
  preset: RangePreset;
  onFilterChange(triggerId: string | null): void;
};

export function InsightsSection({ insights, preset, onFilterChange }: Props): ReactNode {
  // The charts are below the fold, so they render after the figures have been painted.
  const deferredInsights = useDeferredValue<Insights | null>(insights, null);
  if (insights.episodeCount < MIN_EPISODES_FOR_CHARTS) {
    return <EmptyState message="Log a few more episodes to see patterns" />;
  }

  const scope = preset === 'all' ? 'in your log' : `in the last ${preset} days`;
  const statements = listStatements(insights, scope);
  return (
    <>
      <FigureTiles insights={insights} />
      {statements.length > 0 && (
        <ContentPanel isFeatured style={styles.statements}>
          {statements.map((statement, index) => (
            <AppText key={index}>{statement}</AppText>
          ))}
        </ContentPanel>
      )}
      <TopTriggersPanel insights={insights} onFilterChange={onFilterChange} />
      {deferredInsights && <ChartPanels insights={deferredInsights} />}
    </>
  );
}

const styles = StyleSheet.create({
  statements: { gap: SPACING.x3 },
});
