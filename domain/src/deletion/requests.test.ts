import { parseIndiaDateTime } from '../time';
import { countDaysUntilDeletionDue } from './requests';

it.each([
  ['2027-01-11', 30],
  ['2027-02-10', 0],
  ['2027-02-12', -2],
])('counts the days from %s for a request of 11 January as %d', (date, expectedDayCount) => {
  const requestedAt = parseIndiaDateTime('2027-01-11', '01:00');
  const currentTime = parseIndiaDateTime(date, '23:00');
  expect(countDaysUntilDeletionDue(requestedAt, currentTime)).toBe(expectedDayCount);
});
