import { createDateFormatter } from '@/lib/date-formatter';

import { parseDayIndex } from '../support/compute-log-insights';

const DAY = parseDayIndex('2027-06-30');

test.each([
  ['en-GB', '30 June 2027'],
  ['en-US', 'June 30, 2027'],
  ['de-DE', '30. Juni 2027'],
  ['en-GB-u-ca-persian', '30 June 2027'],
])('formats a Gregorian date in %s', (languageTag, expected) => {
  expect(createDateFormatter({ languageTag }).formatDay(DAY, 'dayMonthYear')).toBe(expected);
});

test.each([
  [true, /^00:05$/],
  [false, /^12:05\sAM$/],
])('follows uses24HourClock = %s', (uses24HourClock, expected) => {
  expect(createDateFormatter({ languageTag: 'en-US', uses24HourClock }).formatTime(5)).toMatch(
    expected,
  );
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a day index is the same date in %s',
  (zone) => {
    setTimeZone(zone);

    expect(createDateFormatter({ languageTag: 'en-GB' }).formatDay(DAY, 'dayMonth')).toBe(
      '30 June',
    );
  },
);
