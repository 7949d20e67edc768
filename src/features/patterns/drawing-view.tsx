import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Circle, Path, Rect, Svg, Text } from 'react-native-svg';

import type { ColorSet } from '@/constants/colors';
import { PANEL_PADDING } from '@/constants/dimensions';
import { FONT_FAMILY } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { useContentWidth } from '@/hooks/use-content-width';
import { clampNumber } from '@/lib/numbers';

import type { Drawing, Shape } from './drawing';

const CHART_FONT_SIZE = 12;

/** Takes the shape's fields as props, so a shape that a new drawing repeats is not rendered again. */
const ShapeView = memo(function ShapeView({
  colors,
  ...shape
}: Shape & { colors: ColorSet }): ReactNode {
  if (shape.type === 'text') {
    return (
      <Text
        x={shape.x}
        y={shape.y}
        fontSize={shape.fontSize}
        fontFamily={FONT_FAMILY[shape.weight]}
        textAnchor={shape.anchor}
        fill={colors[shape.fill]}
      >
        {shape.text}
      </Text>
    );
  }

  const { type, fill, stroke, ...geometry } = shape;
  const props = {
    ...geometry,
    fill: fill ? colors[fill] : 'none',
    stroke: stroke && colors[stroke],
  };
  if (type === 'rect') return <Rect {...props} />;
  if (type === 'circle') return <Circle {...props} />;
  return <Path {...props} strokeLinecap="round" strokeLinejoin="round" />;
});

/** The drawing is hidden from screen readers. The caller provides its text equivalent. */
export function DrawingView({ drawing }: { drawing: Drawing }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={drawing.width} height={drawing.height} aria-hidden>
      {drawing.shapes.map((shape, index) => (
        <ShapeView key={index} {...shape} colors={colors} />
      ))}
    </Svg>
  );
}

/** Returns the size of a chart inside a `ContentPanel`. SVG text ignores the system font scale. */
export function useChartSize(): { width: number; fontSize: number } {
  const { fontScale } = useWindowDimensions();
  return {
    width: useContentWidth() - 2 * PANEL_PADDING,
    fontSize: CHART_FONT_SIZE * clampNumber(fontScale, 1, 2),
  };
}
