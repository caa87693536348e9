import { formatElapsedTime } from './formatElapsedTime';

test.each([
  [-1, '0:00'],
  [65.9, '1:05'],
  [3845, '1:04:05'],
])('formats %d seconds as %s', (elapsedSeconds, expected) => {
  expect(formatElapsedTime(elapsedSeconds)).toBe(expected);
});
