import { formatPercentage, formatPercentile } from './formatFigures';

it.each([
  [67.5, '68%'],
  [-12.5, '−13%'],
  [-0.2, '0%'],
  [null, '—'],
])('formats the percentage %s as %s', (percentage, expected) => {
  expect(formatPercentage(percentage)).toBe(expected);
});

it.each([
  [87.567, '87.6'],
  [50, '50'],
  [null, '—'],
])('formats the percentile %s as %s', (percentile, expected) => {
  expect(formatPercentile(percentile)).toBe(expected);
});
