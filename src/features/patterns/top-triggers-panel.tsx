import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { InlineButton } from '@/components/ui/inline-button';
import { ContentPanel } from '@/components/ui/content-panel';
import { PressTarget } from '@/components/ui/press-target';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { TARGET_SIZE } from '@/constants/dimensions';
import { useColors } from '@/hooks/use-colors';

import { describeTriggerTies, describeUntagged, listTriggerFigures } from './insight-labels';
import type { Insights } from './insights';
import { TOP_TRIGGER_COUNT } from './trigger-insights';

type Props = { insights: Insights; onFilterChange(triggerId: string | null): void };

export function TopTriggersPanel({ insights, onFilterChange }: Props): ReactNode {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const { rankedTriggers, filterTrigger } = insights;
  const visibleTriggers = isExpanded ? rankedTriggers : rankedTriggers.slice(0, TOP_TRIGGER_COUNT);
  const footnotes = [
    !isExpanded && describeTriggerTies(insights),
    describeUntagged(insights),
    rankedTriggers.length > 0 && 'Tap a trigger to see its patterns.',
  ];

  return (
    <ContentPanel title="Top triggers">
      <View>
        {visibleTriggers.map((statistics, rank) => {
          const { trigger, count } = statistics;
          const figures = listTriggerFigures(statistics);
          const isFilter = trigger.id === filterTrigger?.id;
          return (
            <PressTarget
              key={rank}
              aria-label={[trigger.name, ...figures].join(', ')}
              onPress={() => onFilterChange(isFilter ? null : trigger.id)}
              style={styles.row}
            >
              <WrappingRow isJustified>
                <AppText variant="control" style={styles.text}>
                  {trigger.name}
                </AppText>
                <AppText variant="detail" style={styles.text}>
                  {figures.join(' · ')}
                </AppText>
              </WrappingRow>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(count / rankedTriggers[0].count) * 100}%`,
                    backgroundColor: isFilter ? colors.accent : colors.chartBar,
                  },
                ]}
              />
            </PressTarget>
          );
        })}
      </View>
      <AppText variant="detail">{footnotes.filter(Boolean).join(' ')}</AppText>
      {rankedTriggers.length > TOP_TRIGGER_COUNT && (
        <InlineButton
          label={isExpanded ? 'Top five' : 'All triggers'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ContentPanel>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET_SIZE.minimum, justifyContent: 'center', gap: 4, paddingVertical: 6 },
  text: { maxWidth: '100%' },
  bar: { height: 6, minWidth: 6, borderRadius: 3 },
});
