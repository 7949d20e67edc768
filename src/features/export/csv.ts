import type { Trigger } from '@/features/journal/schemas';
import type { Timeline } from '@/features/journal/timeline';
import { createTriggerNameResolver } from '@/features/journal/trigger-names';
import { formatIsoDate, formatIsoTime } from '@/lib/calendar-math';

const BYTE_ORDER_MARK = '\uFEFF';
const ROW_TERMINATOR = '\r\n';
const CSV_HEADER_WITHOUT_NOTES = 'date,time,intensity,duration_minutes,triggers';

/** A spreadsheet evaluates a cell that starts with one of these, even when it is quoted. */
const FORMULA_PREFIX_PATTERN = /^[=+\-@＝＋－＠\t\r\n]/;

function formatTextCell(text: string): string {
  if (text === '') return '';
  const prefix = FORMULA_PREFIX_PATTERN.test(text) ? "'" : '';
  return `"${prefix}${text.replaceAll('"', '""')}"`;
}

/** Returns RFC 4180 text with a byte order mark and one row per entry. */
export function buildCsv(
  entries: Timeline,
  triggers: readonly Trigger[],
  includeNotes: boolean,
): string {
  const resolveTriggerNames = createTriggerNameResolver(triggers);
  const header = includeNotes ? `${CSV_HEADER_WITHOUT_NOTES},notes` : CSV_HEADER_WITHOUT_NOTES;
  const rows = entries.map(({ episode, dayIndex, minuteOfDay }) => {
    const cells = [
      formatIsoDate(dayIndex),
      formatIsoTime(minuteOfDay),
      episode.intensity,
      episode.durationMinutes ?? '',
      formatTextCell(resolveTriggerNames(episode).join(';')),
    ];
    if (includeNotes) cells.push(formatTextCell(episode.notes));
    return cells.join(',') + ROW_TERMINATOR;
  });
  return BYTE_ORDER_MARK + header + ROW_TERMINATOR + rows.join('');
}
