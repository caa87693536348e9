import fc from 'fast-check';
import { parseContactList } from './contactList';

const PHONE = '+919876543210';

function parseContacts(text) {
  return parseContactList(text).map(entry => entry.contact);
}

it.each([
  '98765 43210',
  '1. 98765 43210',
  '12) Asha Verma 098765-43210',
  '1.9876543210',
  'Asha Verma, +91 98765 43210',
  '14\tAsha Verma\t9876543210\t2026',
  '"Asha";"9876543210"',
  "\ufeff'9876543210",
  'Asha - 9876543210 (mother)',
  '14 Asha Verma 9876543210',
  '7 98765 43210',
  'Asha,9876543210.0',
  'Asha,9876543210,12-05-2001',
  '2001-05-12 10:30:00 98765 43210',
  'Asha,9876543210,12500.00',
  '"Asha","9876543210","12500.00"',
])('finds the phone number in %j', line => {
  expect(parseContacts(line)).toEqual([PHONE]);
});

it('finds an email beside a name', () => {
  expect(parseContacts('Asha Verma <Asha@Example.com>')).toEqual(['asha@example.com']);
});

it('finds several numbers on one line', () => {
  expect(parseContacts('9876543210, 9123456789')).toEqual([PHONE, '+919123456789']);
});

it('finds numbers that only a space separates', () => {
  expect(parseContacts('98765 43210 9123456789')).toEqual([PHONE, '+919123456789']);
});

it('finds a number and an email in one cell', () => {
  expect(parseContacts('9876543210 asha@example.com.')).toEqual([PHONE, 'asha@example.com']);
});

it.each(['+44 7911123456', '98765432101', '9.87654E+09'])('reports %j as invalid', line => {
  expect(parseContacts(line)).toEqual([null]);
});

it('reports an invalid number beside a valid one', () => {
  expect(parseContacts('9876543210, 912345678')).toEqual([PHONE, null]);
});

it('counts blank lines in line numbers', () => {
  expect(parseContactList('\r\n\r\nName,Phone')).toEqual([
    { lineNumber: 3, text: 'Name,Phone', contact: null },
  ]);
});

it('yields an entry for every line that has a letter or a digit', () => {
  const lineArbitrary = fc.stringMatching(/^[ ,;@.+\w-]*\w[ ,;@.+\w-]*$/);
  fc.assert(
    fc.property(fc.array(lineArbitrary), lines => {
      const lineNumbers = new Set(
        parseContactList(lines.join('\n')).map(entry => entry.lineNumber),
      );
      expect(lineNumbers.size).toBe(lines.length);
    }),
    { seed: 1 },
  );
});
