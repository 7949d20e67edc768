import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ContentPanel } from '@/components/ui/content-panel';
import { CORNER_RADIUS, SPACING } from '@/constants/dimensions';

import { listSummaryFigures, NOT_RECORDED_TEXT, type SummaryFigure } from './insight-labels';
import type { Insights } from './insights';

const MIN_TILE_WIDTH = 96;
const DIGIT_WIDTH = 17;

/** A long value widens its tile, because a number must not wrap. */
function getTileWidth({ value }: SummaryFigure): number {
  return Math.max(MIN_TILE_WIDTH, (value?.length ?? 0) * DIGIT_WIDTH + 2 * SPACING.x3);
}

function describeFigure({ label, value, unit, basis }: SummaryFigure): string {
  if (value === null) return `${label}: ${NOT_RECORDED_TEXT}`;
  return `${label}: ${unit ? `${value} ${unit.spoken}` : value}, ${basis}`;
}

export function FigureTiles({ insights }: { insights: Insights }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {listSummaryFigures(insights).map((figure) => (
        <ContentPanel
          key={figure.label}
          accessible
          role="group"
          aria-label={describeFigure(figure)}
          style={[styles.tile, { flexBasis: getTileWidth(figure) * fontScale }]}
        >
          {figure.value === null ? (
            <AppText variant="controlStrong">{NOT_RECORDED_TEXT}</AppText>
          ) : (
            <AppText variant="figure">
              {figure.value}
              {figure.unit && <AppText variant="compact"> {figure.unit.short}</AppText>}
            </AppText>
          )}
          <AppText variant="compact" style={styles.label}>
            {figure.label}
          </AppText>
          <AppText variant="footnote">{figure.basis.replace(', ', '\n')}</AppText>
        </ContentPanel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.x2 },
  tile: { flexGrow: 1, gap: 2, padding: SPACING.x3, borderRadius: CORNER_RADIUS.control },
  label: { flexGrow: 1, fontSize: 13 },
});
