import fc from 'fast-check';
import { DAY_MS, formatIndiaIsoDate, HOUR_MS, MINUTE_MS, parseIndiaDateTime } from '../time';
import {
  applySessionEdit,
  canManageSession,
  expandRecurrence,
  getIndiaIsoWeekday,
  hasOverlap,
  ISO_WEEKDAYS,
} from './schedule';
import { classScheduleSchema } from './schemas';

const MONDAY = parseIndiaDateTime('2027-01-11', '09:00');

describe('expandRecurrence', () => {
  const earlyMondays = {
    isoWeekdays: [1],
    startDate: '2027-01-11',
    endDate: '2027-01-25',
    startTime: '05:00',
  };

  test('starts Mondays at 05:00 on Sunday 23:30 UTC', () => {
    expect(expandRecurrence(earlyMondays)[0]).toBe(Date.parse('2027-01-10T23:30Z'));
  });

  test('reads that time as a Monday', () => {
    expect(getIndiaIsoWeekday(Date.parse('2027-01-10T23:30Z'))).toBe(1);
  });

  test('includes a class on endDate', () => {
    expect(expandRecurrence(earlyMondays)).toHaveLength(3);
  });

  test('returns no class when endDate is before startDate', () => {
    expect(expandRecurrence({ ...earlyMondays, endDate: '2027-01-10' })).toEqual([]);
  });

  const recurrenceArbitrary = fc
    .record({
      isoWeekdays: fc.subarray(ISO_WEEKDAYS),
      dayOffset: fc.nat(1500),
      weekCount: fc.integer({ min: 1, max: 30 }),
      hour: fc.nat(23),
    })
    .map(({ isoWeekdays, dayOffset, weekCount, hour }) => ({
      isoWeekdays,
      weekCount,
      startDate: formatIndiaIsoDate(MONDAY + dayOffset * DAY_MS),
      endDate: formatIndiaIsoDate(MONDAY + (dayOffset + weekCount * 7 - 1) * DAY_MS),
      startTime: `${String(hour).padStart(2, '0')}:15`,
    }));
  const PROPERTY_OPTIONS = { seed: 20270111 };

  test('yields one class per weekday in each whole week', () => {
    fc.assert(
      fc.property(recurrenceArbitrary, recurrence => {
        const expectedCount = recurrence.weekCount * recurrence.isoWeekdays.length;
        expect(new Set(expandRecurrence(recurrence)).size).toBe(expectedCount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('agrees with Intl on the weekday and time of every class in Asia/Kolkata', () => {
    const weekdayNames = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
    const { format } = new Intl.DateTimeFormat('en-GB', {
      timeZone: 'Asia/Kolkata',
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
    });
    fc.assert(
      fc.property(recurrenceArbitrary, recurrence => {
        const expectedLabels = recurrence.isoWeekdays.map(
          weekday => `${weekdayNames[weekday - 1]} ${recurrence.startTime}`,
        );
        expect(new Set(expandRecurrence(recurrence).map(format))).toEqual(new Set(expectedLabels));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('classScheduleSchema', () => {
  function listIssueCodes(fields) {
    const schedule = {
      batchId: 'morning',
      title: 'Shock',
      isSpecial: false,
      startAt: MONDAY,
      durationMin: 60,
      isWeekly: true,
      isoWeekdays: ISO_WEEKDAYS,
      lastDayAt: MONDAY,
      ...fields,
    };
    return classScheduleSchema.safeParse(schedule).error?.issues.map(issue => issue.message) ?? [];
  }

  test('accepts a series of 200 classes', () => {
    expect(listIssueCodes({ lastDayAt: MONDAY + 199 * DAY_MS })).toEqual([]);
  });

  test('rejects a series of 201 classes', () => {
    expect(listIssueCodes({ lastDayAt: MONDAY + 200 * DAY_MS })).toEqual(['series_too_long']);
  });

  test('rejects a series without weekdays', () => {
    expect(listIssueCodes({ isoWeekdays: [] })).toEqual(['weekdays_required']);
  });

  test('rejects a series whose range holds none of its weekdays', () => {
    expect(listIssueCodes({ isoWeekdays: [3] })).toEqual(['series_empty']);
  });

  test('rejects a lastDayAt that no date can represent', () => {
    expect(listIssueCodes({ lastDayAt: Number.MAX_SAFE_INTEGER })).toHaveLength(1);
  });
});

describe('hasOverlap', () => {
  const firstClass = { startAt: MONDAY, durationMin: 60 };

  test('detects an overlap of one minute', () => {
    expect(hasOverlap(firstClass, { startAt: MONDAY + 59 * MINUTE_MS, durationMin: 30 })).toBe(
      true,
    );
  });

  test('allows back-to-back classes', () => {
    expect(hasOverlap(firstClass, { startAt: MONDAY + HOUR_MS, durationMin: 30 })).toBe(false);
  });
});

describe('applySessionEdit', () => {
  const edited = { id: 'a', title: 'Shock', isSpecial: false, startAt: MONDAY, durationMin: 60 };
  const later = { ...edited, id: 'b', title: 'Burns', startAt: MONDAY + 2 * DAY_MS };

  test('moves the edited class to the new date and time', () => {
    const startAt = MONDAY + DAY_MS + HOUR_MS;
    expect(applySessionEdit(edited, edited, { ...edited, startAt }).startAt).toBe(startAt);
  });

  test('moves a later class to the new time on its own date', () => {
    const details = { ...edited, startAt: MONDAY + DAY_MS + HOUR_MS };
    expect(applySessionEdit(later, edited, details).startAt).toBe(later.startAt + HOUR_MS);
  });

  test('keeps the fields of a later class that the edit did not change', () => {
    expect(applySessionEdit(later, edited, { ...edited, durationMin: 90 })).toEqual({
      ...later,
      durationMin: 90,
    });
  });
});

describe('canManageSession', () => {
  const session = { teacherId: 'meera' };

  test.each([
    ['allows its teacher', ['meera', 'anita'], 'meera', true],
    ['denies another teacher of the batch', ['meera', 'anita'], 'anita', false],
    ['allows another teacher once its teacher has left the batch', ['anita'], 'anita', true],
    ['denies its teacher after they have left the batch', ['anita'], 'meera', false],
  ])('%s', (_, teacherIds, userId, expected) => {
    expect(canManageSession(session, { teacherIds }, userId)).toBe(expected);
  });
});
