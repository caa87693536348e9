import { emailSchema, formatPhone, nameSchema, normalizePhone } from './schemas';

describe('normalizePhone', () => {
  it.each([
    '98765 43210',
    '098765-43210',
    '+91 9876543210',
    '919876543210',
    '0091 98765 43210',
    '(+91) 98765-43210',
    '९८७६५ ४३२१०',
    '\u202a+91 98765\u00a043210\u202c',
  ])('normalizes %s', text => {
    expect(normalizePhone(text)).toBe('+919876543210');
  });

  it('keeps a number whose own first digits are 91', () => {
    expect(normalizePhone('91234 56789')).toBe('+919123456789');
  });

  it.each(['', '98765 4321', '98765 432100', '12345 67890', '+1 9876543210', '9.87654E+09'])(
    'rejects "%s"',
    text => {
      expect(normalizePhone(text)).toBeNull();
    },
  );
});

it('formats a phone number in two groups', () => {
  expect(formatPhone('+919876543210')).toBe('+91\u00a098765\u00a043210');
});

it('lowercases and trims an email', () => {
  expect(emailSchema.parse(' Asha@Example.com ')).toBe('asha@example.com');
});

it('collapses the whitespace in a name', () => {
  expect(nameSchema.parse('  Asha   Verma ')).toBe('Asha Verma');
});
