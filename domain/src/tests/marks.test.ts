import fc from 'fast-check';
import { formatMarks, formatScore, parseMarks, toMarks } from './marks';

describe('parseMarks', () => {
  test.each([
    ['0.25', 0.25],
    ['.5', 0.5],
    ['1/3', 1 / 3],
    [' 2 / 3 ', 2 / 3],
    ['1/4', 0.25],
    ['0', 0],
    ['4', 4],
    ['१/३', 1 / 3],
  ])('parses %j', (text, expectedMarks) => {
    expect(parseMarks(text)).toBe(expectedMarks);
  });

  test.each(['1/8', '0.333', '1/7'])('rejects %j, which is no whole number of units', text => {
    expect(parseMarks(text)).toBeNull();
  });

  test.each(['', '-1', '1/0', '0/0', 'abc', '1e2', '1/3/2', '0,25', '9'.repeat(400)])(
    'rejects the malformed text %j',
    text => {
      expect(parseMarks(text)).toBeNull();
    },
  );
});

describe('formatMarks', () => {
  test.each([
    [0.25, '0.25'],
    [1 / 3, '1/3'],
    [4 / 3, '4/3'],
    [0, '0'],
  ])('formats %d as %j', (marks, expectedText) => {
    expect(formatMarks(marks)).toBe(expectedText);
  });

  test('round-trips every whole number of units through parseMarks', () => {
    fc.assert(
      fc.property(fc.nat(30_000), units => {
        expect(parseMarks(formatMarks(toMarks(units)))).toBe(toMarks(units));
      }),
      { seed: 1 },
    );
  });
});

describe('formatScore', () => {
  test.each([
    [7, '7'],
    [182 / 3, '60.67'],
    [52.3, '52.3'],
    [-3, '−3'],
    [-1 / 300, '0'],
  ])('formats %d as %j', (score, expectedText) => {
    expect(formatScore(score)).toBe(expectedText);
  });
});
