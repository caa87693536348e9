import { parseIndiaDateTime } from '../time';
import { getDueDayEnd, getIndiaMonthStart, isInvoiceOverdue } from './invoices';

const dueAt = getDueDayEnd(parseIndiaDateTime('2027-01-15', '09:00'));
const nextDayStart = parseIndiaDateTime('2027-01-16', '00:00');

it('is not overdue in the last minute of the due date', () => {
  const currentTime = parseIndiaDateTime('2027-01-15', '23:59');
  expect(isInvoiceOverdue({ status: 'unpaid', dueAt }, currentTime)).toBe(false);
});

it.each([
  ['unpaid', true],
  ['pending', true],
  ['failed', true],
  ['paid', false],
  ['cancelled', false],
] as const)('after the due date, %s is overdue: %s', (status, isOverdue) => {
  expect(isInvoiceOverdue({ status, dueAt }, nextDayStart)).toBe(isOverdue);
});

it('starts the month at midnight in India, while it is the previous month in UTC', () => {
  expect(getIndiaMonthStart(parseIndiaDateTime('2027-02-01', '02:00'))).toBe(
    parseIndiaDateTime('2027-02-01', '00:00'),
  );
});
