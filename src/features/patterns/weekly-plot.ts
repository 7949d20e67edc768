import { MAX_INTENSITY, MIN_INTENSITY } from '@/features/journal/schemas';
import type { DateFormatter } from '@/lib/date-formatter';

export const MARKER_RADIUS = 4;

export type PlotOptions = {
  width: number;
  plotHeight: number;
  fontSize: number;
  formatter: DateFormatter;
};

/** The weekly chart's coordinate system. The intensity axis always runs from 1 to 10. */
export type Plot = PlotOptions & {
  left: number;
  top: number;
  bottom: number;
  weekWidth: number;
  getX(weekIndex: number): number;
  getY(intensity: number): number;
};

export function createPlot(weekCount: number, options: PlotOptions): Plot {
  const left = options.fontSize * 1.2 + 10;
  const top = options.fontSize + 10;
  const bottom = top + options.plotHeight;
  const weekWidth = (options.width - left - 2 * MARKER_RADIUS - 2) / weekCount;
  const intensityHeight = options.plotHeight / (MAX_INTENSITY - MIN_INTENSITY);
  return {
    ...options,
    left,
    top,
    bottom,
    weekWidth,
    getX: (weekIndex) => left + MARKER_RADIUS + (weekIndex + 0.5) * weekWidth,
    getY: (intensity) => bottom - (intensity - MIN_INTENSITY) * intensityHeight,
  };
}
