import dayjs, { extend, type Dayjs } from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import utc from 'dayjs/plugin/utc';

import { listIntegers } from './numbers';

extend(utc);
extend(isoWeek);

export const MINUTES_PER_DAY = 1440;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

/** A calendar date as days since 1970-01-01. It has no zone, so DST cannot affect its arithmetic. */
export type DayIndex = number;

/** A calendar month as `year * 12 + month`, where January is 0. */
export type MonthIndex = number;

/** Both `from` and `to` are inclusive. */
export type DayRange = { from: DayIndex; to: DayIndex };

export type LocalTime = { dayIndex: DayIndex; minuteOfDay: number };

/** Converts `instant` to the device's zone, with the UTC offset that applied at that instant. */
export function toLocalTime(instant: Date): LocalTime {
  const localMs = instant.getTime() - instant.getTimezoneOffset() * MS_PER_MINUTE;
  const dayIndex = Math.floor(localMs / MS_PER_DAY);
  return { dayIndex, minuteOfDay: Math.floor((localMs - dayIndex * MS_PER_DAY) / MS_PER_MINUTE) };
}

/** A time skipped by DST resolves to after the gap; a repeated time to its first occurrence. */
export function toInstant({ dayIndex, minuteOfDay }: LocalTime): Date {
  return new Date(1970, 0, 1 + dayIndex, 0, minuteOfDay);
}

/** Returns 0 for Monday to 6 for Sunday. Day 0 is a Thursday. */
export function getWeekdayIndex(dayIndex: DayIndex): number {
  return (((dayIndex + 3) % 7) + 7) % 7;
}

export function getWeekStart(dayIndex: DayIndex): DayIndex {
  return dayIndex - getWeekdayIndex(dayIndex);
}

export function countDays(range: DayRange): number {
  return range.to - range.from + 1;
}

export function isDayInRange(dayIndex: DayIndex, range: DayRange): boolean {
  return dayIndex >= range.from && dayIndex <= range.to;
}

function toDayjs(dayIndex: DayIndex): Dayjs {
  return dayjs.utc(dayIndex * MS_PER_DAY);
}

export function getMonthIndex(dayIndex: DayIndex): MonthIndex {
  const date = toDayjs(dayIndex);
  return date.year() * 12 + date.month();
}

export function getYear(dayIndex: DayIndex): number {
  return toDayjs(dayIndex).year();
}

export function getMonthRange(monthIndex: MonthIndex): DayRange {
  const monthsSinceEpoch = monthIndex - 1970 * 12;
  return {
    from: Date.UTC(1970, monthsSinceEpoch, 1) / MS_PER_DAY,
    to: Date.UTC(1970, monthsSinceEpoch + 1, 0) / MS_PER_DAY,
  };
}

export function listMonths(range: DayRange): MonthIndex[] {
  return listIntegers(getMonthIndex(range.from), getMonthIndex(range.to));
}

export function getIsoWeekNumber(dayIndex: DayIndex): number {
  return toDayjs(dayIndex).isoWeek();
}

/** Formats as `YYYY-MM-DD`. The CSV calls this per row, where dayjs is too slow. */
export function formatIsoDate(dayIndex: DayIndex): string {
  return new Date(dayIndex * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Formats as 24-hour `HH:mm`. */
export function formatIsoTime(minuteOfDay: number): string {
  const hours = String(Math.floor(minuteOfDay / 60)).padStart(2, '0');
  return `${hours}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}
