import { hasUnreadableEntries, type JournalState } from '@/features/journal/journal-state';
import { selectRange } from '@/features/journal/timeline';
import { countDays, formatIsoDate, type DayRange } from '@/lib/calendar-math';
import type { OutgoingFile, PdfPrinter } from '@/services/service-types';

import { buildCsv } from './csv';
import { getPageSetup } from './page-setup';
import { buildReportHtml } from './report';

const MAX_PDF_EPISODES = 20_000;
/** 100 years. A restored episode can have any date, and every month adds a calendar. */
const MAX_PDF_DAYS = 36_525;

export type ExportFormat = 'csv' | 'pdf';

export type ExportRequest = DayRange & { format: ExportFormat; includeNotes: boolean };

/** Returns why `request` cannot be exported, or null if it can. */
export function findExportError(request: ExportRequest, episodeCount: number): string | null {
  if (episodeCount === 0) return 'No episodes in this range.';
  if (request.format === 'csv') return null;
  if (episodeCount > MAX_PDF_EPISODES) {
    return 'A PDF holds up to 20,000 episodes. Choose a shorter range, or CSV.';
  }
  if (countDays(request) > MAX_PDF_DAYS) {
    return 'A PDF covers up to 100 years. Choose a shorter range, or CSV.';
  }
  return null;
}

export async function createExportFile(
  { from, to, format, includeNotes }: ExportRequest,
  state: JournalState,
  printer: PdfPrinter,
): Promise<OutgoingFile> {
  const { timeline, triggers, locale } = state;
  const range = { from, to };
  const baseName = `leeward-${formatIsoDate(from)}-to-${formatIsoDate(to)}`;

  if (format === 'csv') {
    const csv = buildCsv(selectRange(timeline, range), triggers, includeNotes);
    return { baseName, extension: 'csv', bytes: new TextEncoder().encode(csv) };
  }

  const page = getPageSetup(locale.regionCode);
  const html = buildReportHtml({
    timeline,
    triggers,
    range,
    includeNotes,
    locale,
    hasUnreadableEntries: hasUnreadableEntries(state),
    cssMargin: printer.requiresCssMargin ? page.margin : null,
  });
  return { baseName, extension: 'pdf', bytes: await printer.renderPdf(html, page) };
}
