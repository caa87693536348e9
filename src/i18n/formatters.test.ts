import { HOUR_MS, MINUTE_MS, parseIndiaDateTime } from '@lamplight/domain';
import { createI18n } from './createI18n';
import { createFormatters } from './formatters';

const NOW = parseIndiaDateTime('2027-01-10', '23:50');
const english = createFormatters(createI18n('en').t, 'en', () => NOW);
const hindi = createFormatters(createI18n('hi').t, 'hi', () => NOW);

it('formats a date and time as in India', () => {
  expect(english.formatDateTime(Date.parse('2027-01-12T13:30Z'))).toBe('Tue 12 Jan, 7:00\u00a0pm');
});

it('changes the day at midnight in India', () => {
  expect(english.formatDay(NOW + 20 * MINUTE_MS)).toBe('Tomorrow');
});

it('adds the year to a date in another year', () => {
  expect(english.formatDate(parseIndiaDateTime('2026-11-15', '10:00'))).toBe('15 Nov 2026');
});

it('lowercases a day name inside a sentence', () => {
  expect(english.formatInlineDateTime(NOW)).toBe('today, 11:50\u00a0pm');
});

it('formats a duration in hours and minutes', () => {
  expect(english.formatDuration(6 * HOUR_MS + 19 * MINUTE_MS)).toBe('6 h 19 min');
});

it('uses the Hindi plural', () => {
  expect(hindi.formatTimeAgo(NOW - 2 * HOUR_MS)).toBe('2 घंटे पहले');
});
