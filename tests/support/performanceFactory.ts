import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type Answers,
  type KeyedQuestion,
  type Test,
} from '@lamplight/domain';
import { storeAttempts, type TestSettings } from '../../dev/testDocuments';
import type { Dependencies } from '../../functions/src/dependencies';
import { buildQuestions } from './questionFixtures';
import { closeTest, createPublishedTest } from './testFactory';

/** Ten questions of 4 marks with penalty 1: the first five in Anatomy, the rest in Pharmacology. */
export const SUBJECT_QUESTIONS = buildQuestions(10, index => ({
  subject: index < 5 ? 'Anatomy' : 'Pharmacology',
}));

/** Answers the first `correctCount` questions with the key A, and the next `wrongCount` with B. */
export function buildAnswers(correctCount: number, wrongCount = 0): Answers {
  return Object.fromEntries(
    Array.from({ length: correctCount + wrongCount }, (_, index) => [
      `q${index + 1}`,
      index < correctCount ? 0 : 1,
    ]),
  );
}

export interface Submission {
  student: { id: string; name: string };
  answers: Answers;
}

interface RankedTestOptions extends Partial<TestSettings> {
  batchId: string;
  /** How long ago the test closed. */
  ageInDays: number;
  submissions: Submission[];
  questions?: KeyedQuestion[];
}

/** Creates a test in the past and ranks it. The leaderboards follow with the next sweep. */
export async function createRankedTest(
  dependencies: Dependencies,
  { ageInDays, submissions, questions = SUBJECT_QUESTIONS, ...settings }: RankedTestOptions,
): Promise<Test> {
  const { firestore, getCurrentTime } = dependencies;
  const closesAt = getCurrentTime() - ageInDays * DAY_MS;
  const startedAt = closesAt - HOUR_MS;
  // The test stays open until its attempts are stored, so that no scheduled sweep ranks it early.
  const test = await createPublishedTest(firestore, {
    ...settings,
    questions,
    now: getCurrentTime(),
    opensAt: startedAt,
  });
  await storeAttempts(
    firestore,
    test,
    submissions.map(submission => ({
      ...submission,
      startedAt,
      submittedAt: startedAt + MINUTE_MS,
    })),
  );
  return closeTest(dependencies, { ...test, closesAt });
}
