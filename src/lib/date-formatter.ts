import type { DeviceLocale } from '@/services/service-types';

import {
  getMonthRange,
  getWeekStart,
  MS_PER_DAY,
  MS_PER_MINUTE,
  type DayIndex,
  type MonthIndex,
} from './calendar-math';

const DAY_FORMATS = {
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  shortDayMonth: { day: 'numeric', month: 'short' },
  shortDayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayDayMonthYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  shortMonth: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayFormat = keyof typeof DAY_FORMATS;

export type DateFormatter = {
  formatDay(dayIndex: DayIndex, format: DayFormat): string;
  /** `weekdayIndex` is 0 for Monday. */
  formatWeekday(weekdayIndex: number, format: 'weekday' | 'shortWeekday' | 'narrowWeekday'): string;
  formatMonth(monthIndex: MonthIndex, format?: 'monthYear' | 'shortMonth'): string;
  formatTime(minuteOfDay: number): string;
};

/**
 * Arguments are already local, so formatting is in UTC and `Intl` cannot disagree with `Date`
 * about the zone. The calendar is Gregorian in every locale, as the month grid is.
 */
export function createDateFormatter(locale: DeviceLocale): DateFormatter {
  const timeFormat: Intl.DateTimeFormatOptions = locale.uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  // Constructing an `Intl.DateTimeFormat` is slow on Hermes.
  const formatterCache = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();

  function formatTimestamp(timestamp: number, options: Intl.DateTimeFormatOptions): string {
    let formatter = formatterCache.get(options);
    if (!formatter) {
      formatter = new Intl.DateTimeFormat(locale.languageTag, {
        ...options,
        timeZone: 'UTC',
        calendar: 'gregory',
      });
      formatterCache.set(options, formatter);
    }
    return formatter.format(timestamp);
  }

  function formatDay(dayIndex: DayIndex, format: DayFormat): string {
    return formatTimestamp(dayIndex * MS_PER_DAY, DAY_FORMATS[format]);
  }

  return {
    formatDay,
    formatWeekday: (weekdayIndex, format) => formatDay(getWeekStart(7) + weekdayIndex, format),
    formatMonth: (monthIndex, format = 'monthYear') =>
      formatDay(getMonthRange(monthIndex).from, format),
    formatTime: (minuteOfDay) => formatTimestamp(minuteOfDay * MS_PER_MINUTE, timeFormat),
  };
}
