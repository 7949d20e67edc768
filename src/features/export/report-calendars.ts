import { escape as escapeHtml } from 'html-escaper';

import { SHADES } from '@/constants/intensity-shades';
import type { Timeline } from '@/features/journal/timeline';
import { summarizeDays } from '@/features/patterns/day-summaries';
import { layoutHeatmap, LEGEND_CAPTION } from '@/features/patterns/heatmap-layout';
import { listMonths, type DayRange } from '@/lib/calendar-math';
import type { DateFormatter } from '@/lib/date-formatter';

import { HALF_COLUMN_WIDTH, REPORT_WIDTH } from './report-styles';
import { renderSvg } from './svg-markup';

const MAX_MONTHS_IN_TWO_COLUMNS = 4;
const THIRD_COLUMN_WIDTH = 203;
const MONTHS_PER_LEGEND = 12;

const SWATCHES_HTML = SHADES.map((shade) => `<b class="${shade.background}">${shade.label}</b>`);
const LEGEND_HTML = `<p class="legend footnote">${SWATCHES_HTML.join('')} ${LEGEND_CAPTION} intensity. A date without a box is outside the range.</p>`;

export function renderCalendars(
  entries: Timeline,
  range: DayRange,
  formatter: DateFormatter,
): string {
  const monthIndexes = listMonths(range);
  const columnCount = monthIndexes.length <= MAX_MONTHS_IN_TWO_COLUMNS ? 2 : 3;
  const width = columnCount === 2 ? HALF_COLUMN_WIDTH : THIRD_COLUMN_WIDTH;
  const gap = (REPORT_WIDTH - columnCount * width) / (columnCount - 1);
  const options = { width, range, formatter, summaries: summarizeDays(entries, range) };

  const months = monthIndexes.map((monthIndex, index) => {
    const heading = `<h2>${escapeHtml(formatter.formatMonth(monthIndex))}</h2>`;
    const marginLeft = index % columnCount === 0 ? 0 : gap;
    const heatmap = renderSvg(layoutHeatmap(monthIndex, options));
    return `<div class="month" style="margin-left:${marginLeft}px">${heading}${heatmap}</div>`;
  });

  const rows: string[] = [];
  for (let index = 0; index < months.length; index += columnCount) {
    const rowHtml = months.slice(index, index + columnCount).join('');
    const endIndex = index + columnCount;
    const hasLegend = endIndex >= months.length || endIndex % MONTHS_PER_LEGEND === 0;
    const legendHtml = hasLegend ? LEGEND_HTML : '';
    rows.push(`<div class="unbroken"><div class="months">${rowHtml}</div>${legendHtml}</div>`);
  }
  return rows.join('');
}
