import { DAY_MS } from '@lamplight/domain';
import { createConstantSubscription } from '../../src/services/subscription';

const NOW = Date.now();

export const OPEN_TEST = {
  id: 'mock',
  batchId: 'morning',
  batchName: 'NORCET Morning',
  authorName: 'Meera Nair',
  title: 'Mock 8',
  opensAt: NOW - DAY_MS,
  closesAt: NOW + DAY_MS,
  durationMin: 10,
  negativeMark: 1,
  questionCount: 2,
  totalMarks: 8,
  sections: [],
  reviewPolicy: 'after_close',
  status: 'published',
  keyVersion: 1,
  rankedAt: null,
};

export const RANKED_TEST = { ...OPEN_TEST, status: 'ranked', closesAt: NOW, rankedAt: NOW };

/** The top scorers chose C in question 2, whose key is A. */
export const REPORT = {
  id: 'mock',
  keyVersion: 1,
  attemptCount: 10,
  absentCount: 2,
  averageScore: 2.5,
  highestScore: 8,
  distribution: [
    { minScore: null, maxScore: 0, attemptCount: 3 },
    { minScore: 0, maxScore: 10, attemptCount: 7 },
  ],
  subjectAverages: [],
  upperGroupSize: 3,
  analyses: {
    q1: { upperOptionCounts: [3, 0, 0], discriminationIndex: 1, suggestedIndex: null },
    q2: { upperOptionCounts: [0, 0, 3], discriminationIndex: -1 / 3, suggestedIndex: 2 },
  },
};

export const QUESTIONS = ['q1', 'q2'].map(id => ({
  id,
  text: `Text of ${id}`,
  imageUrl: null,
  options: ['Sodium', 'Calcium', 'Potassium'],
  marks: 4,
  subject: null,
}));
const KEY = { correctIndexes: [0], isBonus: false, explanation: 'Because.' };
export const ANSWER_KEY = {
  keyVersion: 1,
  keys: { q1: KEY, q2: KEY },
  statistics: {
    q1: { optionCounts: [7, 2, 1], averageTimeMs: 30_000 },
    q2: { optionCounts: [1, 1, 8], averageTimeMs: 20_000 },
  },
};

/** The services that the report screens read, for `renderWithServices`. */
export function createReportServices(test: object = RANKED_TEST, report: object | null = REPORT) {
  const returnConstant = (data: unknown) => () => createConstantSubscription(data);
  return {
    tests: {
      subscribeToTest: returnConstant(test),
      subscribeToAnswerKey: returnConstant(ANSWER_KEY),
    },
    testReports: {
      subscribeToReport: returnConstant(report),
      subscribeToQuestions: returnConstant({ questions: QUESTIONS }),
      subscribeToAttemptCounts: returnConstant({ startedCount: 9, submittedCount: 6 }),
    },
    batches: { subscribeToBatches: returnConstant([{ id: 'morning', studentCount: 12 }]) },
  };
}
