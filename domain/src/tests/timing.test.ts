import fc from 'fast-check';
import { MINUTE_MS, parseIndiaDateTime } from '../time';
import { calculateDeadline, calculateSectionBoundaries, findActiveSectionIndex } from './timing';

const getTime = isoTime => parseIndiaDateTime('2027-01-11', isoTime);
const FIVE_SECTIONS = ['A', 'B', 'C', 'D', 'E'].map(title => ({
  title,
  questionCount: 20,
  durationMin: 18,
}));

function getBoundaries(startTime, endTime) {
  return calculateSectionBoundaries({
    sections: FIVE_SECTIONS,
    startedAt: getTime(startTime),
    deadline: getTime(endTime),
  });
}

function getDurationsMin(boundaries) {
  return boundaries.map(({ startsAt, endsAt }) => (endsAt - startsAt) / MINUTE_MS);
}

describe('calculateDeadline', () => {
  const test90Min = { durationMin: 90, closesAt: getTime('11:00') };

  test('allows the full duration when it ends before closesAt', () => {
    expect(calculateDeadline({ ...test90Min, startedAt: getTime('09:00') })).toBe(getTime('10:30'));
  });

  test('ends at closesAt after a late start', () => {
    expect(calculateDeadline({ ...test90Min, startedAt: getTime('10:30') })).toBe(getTime('11:00'));
  });
});

describe('calculateSectionBoundaries', () => {
  test('gives each section its duration after a punctual start', () => {
    expect(getDurationsMin(getBoundaries('09:00', '10:30'))).toEqual([18, 18, 18, 18, 18]);
  });

  test('shrinks five equal sections to 6 minutes when 30 minutes remain', () => {
    expect(getDurationsMin(getBoundaries('10:30', '11:00'))).toEqual([6, 6, 6, 6, 6]);
  });

  test('assigns consecutive question ranges', () => {
    expect(getBoundaries('09:00', '10:30')[1]).toMatchObject({ startIndex: 20, endIndex: 40 });
  });

  test('covers the time from startedAt to the deadline without a gap, for any sections', () => {
    const sectionArbitrary = fc.record({
      title: fc.constant('Section'),
      questionCount: fc.integer({ min: 1, max: 50 }),
      durationMin: fc.integer({ min: 1, max: 90 }),
    });
    fc.assert(
      fc.property(
        fc.array(sectionArbitrary, { minLength: 1 }),
        fc.integer({ min: 1, max: 300 * MINUTE_MS }),
        (sections, durationMs) => {
          const startedAt = getTime('09:00');
          const deadline = startedAt + durationMs;
          const boundaries = calculateSectionBoundaries({ sections, startedAt, deadline });

          expect([...boundaries.map(({ startsAt }) => startsAt), deadline]).toEqual([
            startedAt,
            ...boundaries.map(({ endsAt }) => endsAt),
          ]);
        },
      ),
      { seed: 5 },
    );
  });
});

describe('findActiveSectionIndex', () => {
  test.each([
    ['09:00', 0],
    ['09:17', 0],
    ['09:18', 1],
    ['10:29', 4],
    ['10:45', 4],
  ])('at %s returns section %d', (isoTime, expectedIndex) => {
    expect(findActiveSectionIndex(getBoundaries('09:00', '10:30'), getTime(isoTime))).toBe(
      expectedIndex,
    );
  });

  test('returns -1 for a test without sections', () => {
    expect(findActiveSectionIndex([], getTime('09:00'))).toBe(-1);
  });
});
