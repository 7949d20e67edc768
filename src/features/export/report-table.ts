import { escape as escapeHtml } from 'html-escaper';
import { lruMemoize, weakMapMemoize } from 'reselect';

import { getShadeColors } from '@/constants/intensity-shades';
import type { Trigger } from '@/features/journal/schemas';
import { selectRange, type Timeline, type TimelineEntry } from '@/features/journal/timeline';
import { createTriggerNameResolver } from '@/features/journal/trigger-names';
import { getMonthRange, listMonths, MINUTES_PER_DAY, type DayRange } from '@/lib/calendar-math';
import type { DateFormatter } from '@/lib/date-formatter';

/** A longer note goes below its row, across the page, and not in the narrow Notes column. */
const MAX_COLUMN_NOTES_LENGTH = 120;
/** A note with this many line breaks can be taller than a page, so its row is allowed to break. */
const TALL_NOTES_PATTERN = /^(?:[^\n]*\n){46}/;

type Options = {
  range: DayRange;
  triggers: readonly Trigger[];
  includeNotes: boolean;
  formatter: DateFormatter;
};

/** Each value is escaped HTML. `notes` is null when the column is omitted. */
type Cells = Record<'date' | 'time' | 'intensity' | 'minutes' | 'triggers', string> & {
  notes: string | null;
};

function renderRow(className: string, cells: Cells): string {
  const notesHtml = cells.notes === null ? '' : `<p class="notes">${cells.notes}</p>`;
  const isNotesBelow = cells.notes !== null && cells.notes.length > MAX_COLUMN_NOTES_LENGTH;
  return (
    `<div class="entry ${className}"><div class="row">` +
    `<span class="date">${cells.date}</span>` +
    `<span class="time">${cells.time}</span>` +
    `<span class="intensity">${cells.intensity}</span>` +
    `<span class="minutes">${cells.minutes}</span>` +
    `<span class="triggers">${cells.triggers}</span>` +
    (isNotesBelow ? `<p></p></div>${notesHtml}</div>` : `${notesHtml}</div></div>`)
  );
}

function createEntryRenderer(options: Options): (entry: TimelineEntry) => string {
  const { formatter, includeNotes } = options;
  const resolveTriggerNames = createTriggerNameResolver(options.triggers);
  // `Intl` is slow on Hermes. Rows are in date order, so caching the last date is enough.
  const renderDate = lruMemoize((dayIndex: number) =>
    escapeHtml(formatter.formatDay(dayIndex, 'shortWeekdayDayMonth')),
  );
  const renderTime = weakMapMemoize((minute: number) => escapeHtml(formatter.formatTime(minute)), {
    maxSize: MINUTES_PER_DAY,
  });
  const renderName = weakMapMemoize((name: string) => `<bdi>${escapeHtml(name)}</bdi>`);

  return ({ episode, dayIndex, minuteOfDay }) => {
    const notes = includeNotes ? escapeHtml(episode.notes) : null;
    return renderRow(notes && TALL_NOTES_PATTERN.test(notes) ? '' : 'unbroken', {
      date: renderDate(dayIndex),
      time: renderTime(minuteOfDay),
      intensity: `<b class="${getShadeColors(episode.intensity).background}">${episode.intensity}</b>`,
      minutes: String(episode.durationMinutes ?? '–'),
      triggers: resolveTriggerNames(episode)
        .map((name) => renderName(name))
        .join(', '),
      notes,
    });
  };
}

/**
 * Each month is a one-cell table of block rows. Chromium repeats its `thead` on every page, and
 * WebKit, which can split a `tr`, keeps each block whole.
 */
export function renderEpisodeTables(entries: Timeline, options: Options): string {
  const renderEntry = createEntryRenderer(options);
  const tableClass = options.includeNotes ? 'with-notes' : '';
  const columnHeads = renderRow('label', {
    date: 'Date',
    time: 'Time',
    intensity: 'Intensity',
    minutes: 'Min',
    triggers: 'Triggers',
    notes: options.includeNotes ? 'Notes' : null,
  });

  return listMonths(options.range)
    .map((monthIndex) => {
      const rows = selectRange(entries, getMonthRange(monthIndex)).map(renderEntry);
      if (rows.length === 0) return '';
      const heading = `<h2>Episodes, ${escapeHtml(options.formatter.formatMonth(monthIndex))}</h2>`;
      return `<table class="${tableClass}"><thead><tr><th>${heading}${columnHeads}</th></tr></thead><tbody><tr><td>${rows.join('')}</td></tr></tbody></table>`;
    })
    .join('');
}
