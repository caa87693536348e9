import { AppError, toDraftContent, type TestDraft } from '@lamplight/domain';
import { findDocument } from '../common/documents';
import type { CallableHandler } from '../common/types';
import { getCallerTest, queryTestAttempts } from '../tests/queries';
import { assertAuthor, assertNotClosed, buildDraft, getPublishedPaper } from './testDocuments';

/** Turns a published test back into its author's draft, which is how a published test is edited. */
export const withdrawTest: CallableHandler<'withdrawTest'> = (context, { testId }) => {
  const { firestore, getCurrentTime } = context;
  const draftReference = firestore.doc(`testDrafts/${testId}`);

  // startAttempt reads the test in its own transaction, so no attempt can start during this one.
  return firestore.runTransaction(async transaction => {
    const withdrawnDraft = await findDocument<TestDraft>(draftReference, transaction);
    if (withdrawnDraft) {
      assertAuthor(context, withdrawnDraft);
      return { draft: withdrawnDraft };
    }

    const test = await getCallerTest(context, testId, transaction);
    assertAuthor(context, test);
    assertNotClosed(test, getCurrentTime());
    const attempts = await transaction.get(queryTestAttempts(firestore, testId).select().limit(1));
    if (!attempts.empty) {
      throw new AppError('test_has_attempts', `test ${testId} has an attempt, so it is frozen`);
    }

    const paper = await getPublishedPaper(firestore, testId, transaction);
    const draft = buildDraft(context, toDraftContent(test, paper));
    transaction.create(draftReference, draft);
    for (const collectionName of ['tests', 'testQuestions', 'answerKeys']) {
      transaction.delete(firestore.doc(`${collectionName}/${testId}`));
    }
    return { draft: { ...draft, id: testId } };
  });
};
