import {
  createDraftContent,
  DAY_MS,
  getDefaultClosesAt,
  HOUR_MS,
  toDraftQuestion,
  type TestDraft,
} from '@lamplight/domain';
import type { Stored } from '../../functions/src/common/documents';
import { TEST_LOGINS } from '../testLogins';
import { MORNING_BATCH_ID } from './constants';
import { questionBank } from './questionBank';
import type { SeedContext } from './types';

const UNKEYED_QUESTION_COUNT = 2;

/** Gives Meera a draft whose last questions still need a key. */
export async function seedAuthoring({ firestore, now }: SeedContext): Promise<void> {
  const bankQuestions = questionBank.filter(question => question.subject === 'Paediatrics');
  const questions = bankQuestions.map((question, index) =>
    toDraftQuestion(`seed-${index}`, {
      ...question,
      marks: 1,
      correctIndex:
        index < bankQuestions.length - UNKEYED_QUESTION_COUNT ? question.correctIndex : null,
    }),
  );
  const draft: Stored<TestDraft> = {
    authorId: TEST_LOGINS.meera.id,
    content: {
      ...createDraftContent(MORNING_BATCH_ID, now),
      title: 'Paediatrics revision',
      closesAt: getDefaultClosesAt(now + 2 * DAY_MS),
      durationMin: 20,
      negativeMark: 1 / 3,
      questions,
    },
    revision: 1,
    editId: 'seed',
    updatedAt: now - 2 * HOUR_MS,
  };
  await firestore.doc('testDrafts/paediatrics-revision').set(draft);
}
