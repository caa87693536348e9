import { AppError, type Attempt, type Test, type TestQuestions } from '@lamplight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { findDocument, getDocument } from '../common/documents';
import type { CallableHandler, CallerContext } from '../common/types';
import { buildAttempt } from './buildAttempt';
import { autoSubmitAttempt } from './finalization';
import { getAttemptReference, getCallerTest } from './queries';

function assertTestOpen({ id, status, opensAt, closesAt }: Test, currentTime: number): void {
  if (currentTime < opensAt) {
    throw new AppError('test_not_open', `test ${id} opens at ${opensAt}, now ${currentTime}`);
  }
  if (status !== 'published' || currentTime >= closesAt) {
    throw new AppError('test_closed', `test ${id} closed at ${closesAt}, now ${currentTime}`);
  }
}

async function createOrResumeAttempt(
  { firestore, getCurrentTime, caller }: CallerContext,
  transaction: Transaction,
  test: Test,
  deviceId: string,
): Promise<Attempt> {
  const reference = getAttemptReference(firestore, test.id, caller.id);
  const attempt = await findDocument<Attempt>(reference, transaction);
  const currentTime = getCurrentTime();

  if (attempt === null) {
    assertTestOpen(test, currentTime);
    const newAttempt = buildAttempt(test, caller, deviceId, currentTime);
    transaction.create(reference, newAttempt);
    return { ...newAttempt, id: reference.id };
  }
  if (attempt.status !== 'in_progress') {
    return attempt;
  }
  if (currentTime >= attempt.deadline) {
    return autoSubmitAttempt(firestore, transaction, attempt);
  }
  transaction.update(reference, { deviceId });
  return { ...attempt, deviceId };
}

// The transaction only reads the test, so simultaneous starts share its lock. Closing or editing
// the test waits for that lock, and therefore sees every attempt.
export const startAttempt: CallableHandler<'startAttempt'> = async (
  context,
  { testId, deviceId },
) => {
  const { firestore, getCurrentTime } = context;
  const { attempt, sections } = await firestore.runTransaction(async transaction => {
    const test = await getCallerTest(context, testId, transaction);
    return {
      attempt: await createOrResumeAttempt(context, transaction, test, deviceId),
      sections: test.sections,
    };
  });
  // The questions are frozen now that an attempt exists.
  const { questions } = await getDocument<TestQuestions>(firestore.doc(`testQuestions/${testId}`));
  return { attempt, questions, sections, deadline: attempt.deadline, serverTime: getCurrentTime() };
};
