import { resolveRange } from '@/features/journal/day-ranges';
import { buildTimeline } from '@/features/journal/timeline';
import { computeInsights } from '@/features/patterns/insights';
import { MS_PER_DAY, toLocalTime } from '@/lib/calendar-math';

import { NOW } from './builders';

export function parseDayIndex(isoDate) {
  return Date.parse(isoDate) / MS_PER_DAY;
}

export function computeLogInsights({ episodes, triggers = [], now = NOW }, preset, filterTrigger) {
  const timeline = buildTimeline(episodes);
  const range = resolveRange(preset, timeline, toLocalTime(new Date(now)).dayIndex);
  return computeInsights(timeline, triggers, range, filterTrigger);
}
