import { formatClock } from './formatClock';

it.each([
  [0, '00:00'],
  [372, '06:12'],
  [3599, '59:59'],
  [5400, '1:30:00'],
])('formats %d seconds as %s', (totalSeconds, expected) => {
  expect(formatClock(totalSeconds)).toBe(expected);
});
