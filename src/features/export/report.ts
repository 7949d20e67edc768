import { escape as escapeHtml } from 'html-escaper';

import { UNREADABLE_MESSAGE } from '@/features/journal/journal-state';
import type { Trigger } from '@/features/journal/schemas';
import { selectRange, type Timeline } from '@/features/journal/timeline';
import { computeInsights, MIN_EPISODES_FOR_CHARTS } from '@/features/patterns/insights';
import { countDays, type DayRange } from '@/lib/calendar-math';
import { createDateFormatter } from '@/lib/date-formatter';
import { formatCount } from '@/lib/numbers';
import type { DeviceLocale } from '@/services/service-types';

import { renderCalendars } from './report-calendars';
import { buildReportCss } from './report-styles';
import { renderSummary } from './report-summary';
import { renderEpisodeTables } from './report-table';

const REPORT_HEADING = 'Self-recorded anxiety episodes';
const FOOTER_TEXT =
  'Intensity is self-rated from 1 to 10. A blank day means that nothing was logged. An episode can have several triggers. This is a personal record made with Leeward, not a clinical assessment.';

export type ReportInput = {
  timeline: Timeline;
  triggers: readonly Trigger[];
  range: DayRange;
  includeNotes: boolean;
  locale: DeviceLocale;
  hasUnreadableEntries: boolean;
  /** In points, or null when the printer adds the page margin itself. */
  cssMargin: number | null;
};

export function buildReportHtml(input: ReportInput): string {
  const { triggers, range, includeNotes, locale } = input;
  const formatter = createDateFormatter(locale);
  const entries = selectRange(input.timeline, range);
  const insights = computeInsights(entries, triggers, range);

  const dates = [range.from, range.to].map((day) => formatter.formatDay(day, 'dayMonthYear'));
  const subtitle = [
    dates.join(' to '),
    formatCount(countDays(range), 'day'),
    locale.timeZone ? `times in ${locale.timeZone}` : 'local times',
  ];
  const unreadableNotice = input.hasUnreadableEntries
    ? `<p><b>${UNREADABLE_MESSAGE} They are not in this report.</b></p>`
    : '';
  const calendarsClass = entries.length >= MIN_EPISODES_FOR_CHARTS ? 'new-page' : '';

  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>Leeward, ${escapeHtml(subtitle[0])}</title>
<style>${buildReportCss(input.cssMargin)}</style>
</head>
<body>
<section id="summary">
<h1>${REPORT_HEADING}</h1>
<p class="secondary">${escapeHtml(subtitle.join(' · '))}</p>
${unreadableNotice}
${renderSummary(insights, formatter)}
<footer class="footnote">${FOOTER_TEXT}</footer>
</section>
<section class="${calendarsClass}">${renderCalendars(entries, range, formatter)}</section>
${renderEpisodeTables(entries, { range, triggers, includeNotes, formatter })}
</body>
</html>`;
}
