import { formatRupees, parseRupees } from './amounts';

describe('parseRupees', () => {
  it.each([
    ['4500', 450000],
    ['4,500.50', 450050],
    ['₹4,500', 450000],
    [' ₹ 1,25,000 ', 12500000],
    ['125,000', 12500000],
    ['Rs. 4500/-', 450000],
    ['4500.5', 450050],
    ['4500.', 450000],
    ['४५००', 450000],
    ['19.99', 1999],
    ['1.15', 115],
  ])('converts %j to %d paise', (text, expectedPaise) => {
    expect(parseRupees(text)).toBe(expectedPaise);
  });

  it.each(['', '₹', 'abc', '-500', '4500.505', '45,50', '4,,500', '4 500', '1e3', '4.500,00'])(
    'rejects %j',
    text => {
      expect(parseRupees(text)).toBeNull();
    },
  );
});

describe('formatRupees', () => {
  it.each([
    [0, '₹0'],
    [5, '₹0.05'],
    [99900, '₹999'],
    [450000, '₹4,500'],
    [450050, '₹4,500.50'],
    [12500000, '₹1,25,000'],
    [123456789000, '₹1,23,45,67,890'],
  ])('formats %d paise as %s', (amountPaise, expectedText) => {
    expect(formatRupees(amountPaise)).toBe(expectedText);
  });
});
