import {
  createLabel,
  estimateMaxTextWidth,
  VALUE_LABEL_STYLE,
  type Drawing,
  type Shape,
} from './drawing';

const MAX_BAR_WIDTH = 46;
const MIN_BAR_HEIGHT = 4;

/** `name` is the unabbreviated `label`, for screen readers. */
export type Bar = { name: string; label: string; sublabel?: string; count: number };

type Options = { width: number; plotHeight: number; fontSize: number };

export function layoutBarChart(bars: readonly Bar[], options: Options): Drawing {
  const { width, plotHeight, fontSize } = options;
  const columnWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.64);
  const maxCount = Math.max(1, ...bars.map((bar) => bar.count));
  const baselineY = fontSize + 8 + plotHeight;
  const labelY = baselineY + fontSize + 6;
  const sublabelY = labelY + fontSize + 3;

  function fitFontSize(texts: string[]): number {
    return Math.min(fontSize, (columnWidth - 3) / estimateMaxTextWidth(texts, 1));
  }
  const labelSize = fitFontSize(bars.map((bar) => bar.label));
  const valueSize = fitFontSize(bars.map((bar) => String(bar.count)));

  const shapes = bars.flatMap(({ label, sublabel, count }, index): Shape[] => {
    const x = (index + 0.5) * columnWidth;
    const height = count === 0 ? 1 : Math.max(MIN_BAR_HEIGHT, (count / maxCount) * plotHeight);
    const top = baselineY - height;
    return [
      {
        type: 'rect',
        x: x - barWidth / 2,
        y: top,
        width: barWidth,
        height,
        rx: Math.min(5, height / 2),
        fill: 'chartBar',
      },
      createLabel(String(count), { x, y: top - 6, fontSize: valueSize }, VALUE_LABEL_STYLE),
      createLabel(label, { x, y: labelY, fontSize: labelSize }),
      ...(sublabel ? [createLabel(sublabel, { x, y: sublabelY, fontSize: labelSize })] : []),
    ];
  });

  const lastBaseline = bars.some((bar) => bar.sublabel) ? sublabelY : labelY;
  return { width, height: lastBaseline + fontSize / 3, shapes };
}
