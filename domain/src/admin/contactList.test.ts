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
])('finds the phone number in %j', line => {
  expect(parseContacts(line)).toEqual([PHONE]);
});

it('finds an email beside a name', () => {
  expect(parseContacts('Asha Verma <Asha@Example.com>')).toEqual(['asha@example.com']);
});

it('finds several numbers on one line', () => {
  expect(parseContacts('9876543210, 9123456789')).toEqual([PHONE, '+919123456789']);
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
