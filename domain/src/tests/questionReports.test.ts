import { createQuestionReports, hasDoubtfulKey, sortByDifficulty } from './questionReports';

const QUESTIONS = ['q1', 'q2'].map(id => ({ id, correctIndexes: [0], isBonus: false }));
const ANSWER_KEY = {
  keyVersion: 2,
  regradeVersions: { q1: 2 },
  statistics: {
    q1: { optionCounts: [6, 2], averageTimeMs: 30_000 },
    q2: { optionCounts: [1, 9], averageTimeMs: 10_000 },
  },
};
const REPORT = {
  keyVersion: 2,
  attemptCount: 10,
  upperGroupSize: 4,
  analyses: {
    q1: { upperOptionCounts: [3, 1], discriminationIndex: 0.5, suggestedIndex: null },
    q2: { upperOptionCounts: [0, 4], discriminationIndex: -0.25, suggestedIndex: 1 },
  },
};

describe('createQuestionReports', () => {
  test('converts the counts to percentages', () => {
    expect(createQuestionReports(QUESTIONS, ANSWER_KEY, REPORT)[0].figures).toEqual({
      correctPercentage: 60,
      skippedPercentage: 20,
      optionPercentages: [60, 20],
      upperOptionPercentages: [75, 25],
      averageTimeMs: 30_000,
      discriminationIndex: 0.5,
      suggestedIndex: null,
    });
  });

  test('marks the regraded questions', () => {
    const reports = createQuestionReports(QUESTIONS, ANSWER_KEY, REPORT);

    expect(reports.map(({ isRegraded }) => isRegraded)).toEqual([true, false]);
  });

  test.each([
    ['before ranking', null],
    ['from the report of an earlier key', { ...REPORT, keyVersion: 1 }],
    ['without attempts', { ...REPORT, attemptCount: 0 }],
  ])('has no figures %s', (_, report) => {
    expect(createQuestionReports(QUESTIONS, ANSWER_KEY, report)[0].figures).toBeNull();
  });
});

test('hasDoubtfulKey selects the questions with a suggested option', () => {
  const reports = createQuestionReports(QUESTIONS, ANSWER_KEY, REPORT);

  expect(reports.filter(hasDoubtfulKey)).toMatchObject([{ number: 2 }]);
});

test('sortByDifficulty puts the lowest share correct first', () => {
  const reports = createQuestionReports(QUESTIONS, ANSWER_KEY, REPORT);

  expect(sortByDifficulty(reports).map(({ id }) => id)).toEqual(['q2', 'q1']);
});
