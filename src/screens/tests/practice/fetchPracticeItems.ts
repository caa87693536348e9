import {
  attachKeys,
  isKeyReleased,
  selectPracticeQuestions,
  type KeyedQuestion,
  type Test,
} from '@lamplight/domain';
import type { Services } from '../../../services/types';

export interface PracticeItem {
  /** Unique across tests. */
  id: string;
  test: Test;
  question: KeyedQuestion;
}

interface PracticeSource {
  studentId: string;
  testIds: string[];
  subject?: string;
}

/** Only reads. A test whose key is not released yet contributes nothing. */
export async function fetchPracticeItems(
  { tests, attempts }: Pick<Services, 'tests' | 'attempts'>,
  { studentId, testIds, subject }: PracticeSource,
): Promise<PracticeItem[]> {
  async function fetchTestItems(testId: string): Promise<PracticeItem[]> {
    const [test, attempt] = await Promise.all([
      tests.fetchTest(testId),
      attempts.fetchAttempt(testId, studentId),
    ]);
    if (!isKeyReleased(test, attempt)) {
      return [];
    }
    const [questions, { keys }] = await Promise.all([
      tests.fetchQuestions(testId),
      tests.fetchAnswerKey(testId),
    ]);
    return selectPracticeQuestions(
      attachKeys(questions, keys),
      attempt?.answers ?? {},
      subject,
    ).map(question => ({ id: `${testId}/${question.id}`, test, question }));
  }

  return (await Promise.all(testIds.map(fetchTestItems))).flat();
}
