import {createI18n} from '../../src/i18n/createI18n';
import {
  formatDay,
  formatDuration,
  formatRelativeDay,
  formatTime,
} from '../../src/utils/timeFormat';
import {HOUR_MS, MINUTE_MS} from '../../src/utils/timeUnits';

const {t} = createI18n('en', {});
const NEW_YORK = {
  timeZone: 'America/New_York',
  language: 'en',
  clockFormat: '24h',
};
const SATURDAY_MS = Date.parse('2027-11-06T11:00:00-04:00');
const SUNDAY_MS = Date.parse('2027-11-07T11:00:00-05:00');

test.each([
  [14 * HOUR_MS + 20 * MINUTE_MS, '14 h 20 min'],
  [2 * HOUR_MS, '2 h 0 min'],
  [59 * MINUTE_MS, '59 min'],
  [1, '1 min'],
  [-MINUTE_MS, '0 min'],
])('formats %d ms as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs, t)).toBe(expected);
});

test('counts the extra hour when daylight saving time ends', () => {
  expect(formatDuration(SUNDAY_MS - SATURDAY_MS, t)).toBe('25 h 0 min');
});

test.each([
  ['24h', '11:00'],
  ['12h', '11:00 AM'],
])(
  'shows the time of the given zone on a %s clock',
  (clockFormat, expected) => {
    expect(formatTime(SUNDAY_MS, {...NEW_YORK, clockFormat})).toBe(expected);
  },
);

test('names only the weekday within a week', () => {
  expect(formatDay(SUNDAY_MS, SATURDAY_MS, NEW_YORK)).toBe('Sun');
});

test('adds the date from a week away', () => {
  const nextSaturdayMs = Date.parse('2027-11-13T11:00:00-05:00');

  expect(formatDay(nextSaturdayMs, SATURDAY_MS, NEW_YORK)).toBe('Sat, Nov 13');
});

test('takes "today" from the given zone', () => {
  const lateEveningMs = Date.parse('2027-11-06T23:30:00-04:00');

  expect(formatRelativeDay(lateEveningMs, SATURDAY_MS, NEW_YORK, t)).toBe(
    'Today',
  );
});
