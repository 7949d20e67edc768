import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ContentPanel } from '@/components/ui/content-panel';
import { formatCount } from '@/lib/numbers';

import { layoutBarChart } from './bar-chart-layout';
import { DrawingView, useChartSize } from './drawing-view';
import type { BarSeries } from './insight-labels';

const PLOT_HEIGHT = 76;

export function BarChartPanel({ title, bars }: BarSeries): ReactNode {
  const chartSize = useChartSize();
  const values = bars.map((bar) => `${bar.name}: ${formatCount(bar.count, 'episode')}`);
  return (
    <ContentPanel title={title}>
      <View accessible role="img" aria-label={values.join('. ')}>
        <DrawingView drawing={layoutBarChart(bars, { ...chartSize, plotHeight: PLOT_HEIGHT })} />
      </View>
    </ContentPanel>
  );
}
