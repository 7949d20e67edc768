import dayjs, { extend } from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import utc from 'dayjs/plugin/utc';

extend(isoWeek);
extend(utc);

export function formatIsoWeek(date) {
  return `${date.isoWeekYear()}-W${String(date.isoWeek()).padStart(2, '0')}`;
}

function computeMean(values) {
  if (values.length === 0) return null;
  const sum = values.reduce((total, value) => total + value, 0);
  return Math.round((sum * 10) / values.length) / 10;
}

function computeMedian(values) {
  if (values.length === 0) return null;
  const sorted = values.toSorted((left, right) => left - right);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

function summarizeRows(rows) {
  return { count: rows.length, meanIntensity: computeMean(rows.map((row) => row.intensity)) };
}

function countByField(rows, field, values) {
  return values.map((value) => rows.filter((row) => row[field] === value).length);
}

function summarizeWeeks(rows, from, to) {
  const rowsByWeek = new Map();
  const lastDay = dayjs.utc(to);
  for (let day = dayjs.utc(from).startOf('isoWeek'); day <= lastDay; day = day.add(1, 'week')) {
    rowsByWeek.set(formatIsoWeek(day), []);
  }
  for (const row of rows) rowsByWeek.get(row.week).push(row);
  return Array.from(rowsByWeek, ([week, weekRows]) => ({ week, ...summarizeRows(weekRows) }));
}

/** Returns the episodes from date `from` to date `to`, with their local parts read by dayjs. */
export function listReferenceRows({ episodes, triggers }, from, to) {
  return episodes
    .map((episode) => {
      const time = dayjs(episode.occurredAt);
      return {
        intensity: episode.intensity,
        durationMinutes: episode.durationMinutes,
        date: time.format('YYYY-MM-DD'),
        week: formatIsoWeek(time),
        weekday: time.isoWeekday(),
        dayPart: Math.floor(time.hour() / 6),
        names: triggers.filter(({ id }) => episode.triggerIds.includes(id)).map(({ name }) => name),
      };
    })
    .filter((row) => row.date >= from && row.date <= to);
}

/** A plain implementation that shares no code with the app. Its result has the shape of a case. */
export function computeReferenceInsights(log, from, to) {
  const rows = listReferenceRows(log, from, to);
  const durations = rows.map((row) => row.durationMinutes).filter((minutes) => minutes !== null);
  const topTriggers = log.triggers
    .map(({ name }) => ({ name, ...summarizeRows(rows.filter((row) => row.names.includes(name))) }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => (left.name.toLowerCase() < right.name.toLowerCase() ? -1 : 1))
    .sort((left, right) => right.count - left.count)
    .slice(0, 5);
  return {
    from,
    to,
    ...summarizeRows(rows),
    daysWithEpisodes: new Set(rows.map((row) => row.date)).size,
    withDuration: durations.length,
    meanDuration: computeMean(durations),
    medianDuration: computeMedian(durations),
    untagged: rows.filter((row) => row.names.length === 0).length,
    nightMorningAfternoonEvening: countByField(rows, 'dayPart', [0, 1, 2, 3]),
    mondayToSunday: countByField(rows, 'weekday', [1, 2, 3, 4, 5, 6, 7]),
    topTriggers,
    weeks: summarizeWeeks(rows, from, to),
  };
}
