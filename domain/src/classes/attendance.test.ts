import fc from 'fast-check';
import { MINUTE_MS } from '../time';
import {
  calculateAttendance,
  calculateOverallPercentage,
  calculateRequiredMinutes,
  listIntervals,
  MAX_HEARTBEAT_GAP_MS,
} from './attendance';

const PROPERTY_OPTIONS = { seed: 20270111 };

/** Each range is a pair of minutes from the start of a 60-minute class. */
function calculateForRanges(ranges, endMinute = 60) {
  return calculateAttendance({
    intervals: ranges.map(([from, to]) => ({ joinedAt: from * MINUTE_MS, leftAt: to * MINUTE_MS })),
    startedAt: 0,
    endedAt: endMinute * MINUTE_MS,
    durationMin: 60,
  });
}

describe('calculateAttendance', () => {
  test('counts the overlap of two devices once', () => {
    const ranges = [
      [0, 20],
      [10, 25],
    ];
    expect(calculateForRanges(ranges)).toMatchObject({ minutes: 25, isAttended: false });
  });

  test('counts a second join inside the first interval once', () => {
    const ranges = [
      [0, 35],
      [5, 35],
    ];
    expect(calculateForRanges(ranges)).toMatchObject({ minutes: 35, isAttended: true });
  });

  test('counts exactly 50% as attended', () => {
    expect(calculateForRanges([[0, 30]]).isAttended).toBe(true);
  });

  test('does not round 49.99% up to attended', () => {
    expect(calculateForRanges([[0, 29.99]])).toMatchObject({ minutes: 29, isAttended: false });
  });

  test('divides by the actual length of a class that ended early', () => {
    expect(calculateForRanges([[0, 25]], 25).attendancePercentage).toBe(100);
  });

  test('divides by durationMin when a class overruns', () => {
    expect(calculateForRanges([[0, 30]], 90).attendancePercentage).toBe(50);
  });

  test('caps the percentage at 100', () => {
    expect(calculateForRanges([[0, 90]], 90).attendancePercentage).toBe(100);
  });

  test('returns 0% for a class of zero length', () => {
    expect(calculateForRanges([[0, 10]], 0).attendancePercentage).toBe(0);
  });

  const minuteArbitrary = fc.integer({ min: -20, max: 100 });
  const rangesArbitrary = fc.array(fc.tuple(minuteArbitrary, minuteArbitrary));

  test('equals the number of class minutes that any interval covers', () => {
    fc.assert(
      fc.property(rangesArbitrary, fc.nat(90), (ranges, endMinute) => {
        const coveredMinutes = Array.from({ length: endMinute }, (_, minute) => minute).filter(
          minute => ranges.some(([from, to]) => from <= minute && minute < to),
        );
        expect(calculateForRanges(ranges, endMinute).minutes).toBe(coveredMinutes.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('ignores the order and repetition of intervals', () => {
    fc.assert(
      fc.property(rangesArbitrary, ranges => {
        const repeatedRanges = [...ranges, ...ranges].reverse();
        expect(calculateForRanges(repeatedRanges)).toEqual(calculateForRanges(ranges));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('listIntervals', () => {
  const presence = { intervals: [], joinedAt: 0, lastSeenAt: MINUTE_MS, isPresent: true };

  test('extends the interval of a student whose last heartbeat is within the gap', () => {
    const time = MINUTE_MS + MAX_HEARTBEAT_GAP_MS;
    expect(listIntervals(presence, time)).toEqual([{ joinedAt: 0, leftAt: time }]);
  });

  test('ends the interval at the last heartbeat after a longer gap', () => {
    const time = MINUTE_MS + MAX_HEARTBEAT_GAP_MS + 1;
    expect(listIntervals(presence, time)).toEqual([{ joinedAt: 0, leftAt: MINUTE_MS }]);
  });

  test('does not extend the interval of a student who has left', () => {
    expect(listIntervals({ ...presence, isPresent: false }, MINUTE_MS + 1)).toEqual([
      { joinedAt: 0, leftAt: MINUTE_MS },
    ]);
  });

  test('omits the empty interval of a refused join', () => {
    expect(listIntervals({ ...presence, lastSeenAt: 0, isPresent: false }, MINUTE_MS)).toEqual([]);
  });
});

test('calculateRequiredMinutes rounds half of an odd duration up', () => {
  expect(calculateRequiredMinutes(45)).toBe(23);
});

describe('calculateOverallPercentage', () => {
  test('rounds the share of attended classes', () => {
    expect(calculateOverallPercentage({ classCount: 3, attendedCount: 2 })).toBe(67);
  });

  test('returns null when no class counts', () => {
    expect(calculateOverallPercentage({ classCount: 0, attendedCount: 0 })).toBeNull();
  });
});
