import fc from 'fast-check';
import { findInvalidAnswerIds, sanitizeResponses } from './responses';

const QUESTIONS = ['q1', 'q2'].map(id => ({ id, options: ['A', 'B', 'C'] }));
const EMPTY_RESPONSES = { answers: {}, flags: {}, timeSpentMs: {} };
const MAX_TIME_MS = 60_000;

const sanitize = responses =>
  sanitizeResponses(QUESTIONS, { ...EMPTY_RESPONSES, ...responses }, MAX_TIME_MS);

describe('sanitizeResponses', () => {
  test('keeps valid responses', () => {
    const responses = { answers: { q1: 2, q2: null }, flags: { q2: true }, timeSpentMs: { q1: 0 } };

    expect(sanitize(responses)).toEqual(responses);
  });

  test('drops the entries of unknown questions', () => {
    expect(sanitize({ answers: { q9: 0 }, flags: { q9: true }, timeSpentMs: { q9: 1 } })).toEqual(
      EMPTY_RESPONSES,
    );
  });

  test.each([3, -1, 0.5, NaN, '1', true, {}])('drops the answer %p', answer => {
    expect(sanitize({ answers: { q1: answer } }).answers).toEqual({});
  });

  test.each([-1, NaN, '5', null])('drops the time %p', timeMs => {
    expect(sanitize({ timeSpentMs: { q1: timeMs } }).timeSpentMs).toEqual({});
  });

  test('caps a time at maxTimeMs', () => {
    expect(sanitize({ timeSpentMs: { q1: Infinity } }).timeSpentMs).toEqual({ q1: MAX_TIME_MS });
  });

  test('returns only valid answers and whole times for any values', () => {
    const mapArbitrary = fc.dictionary(fc.constantFrom('q1', 'q2', 'other'), fc.anything());
    fc.assert(
      fc.property(mapArbitrary, map => {
        const { answers, timeSpentMs } = sanitize({ answers: map, flags: map, timeSpentMs: map });

        expect(findInvalidAnswerIds(QUESTIONS, answers)).toEqual([]);
        expect(Object.values(timeSpentMs).every(Number.isSafeInteger)).toBe(true);
      }),
      { seed: 6 },
    );
  });
});

test('findInvalidAnswerIds names unknown questions and missing options', () => {
  expect(findInvalidAnswerIds(QUESTIONS, { q1: 3, q2: null, q9: 0 })).toEqual(['q1', 'q9']);
});
