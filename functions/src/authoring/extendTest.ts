import { AppError } from '@lamplight/domain';
import type { CallableHandler } from '../common/types';
import { writeInBatches } from '../common/writeInBatches';
import { getCallerTest, queryTestAttempts } from '../tests/queries';
import { assertNotClosed } from './testDocuments';

/** Postpones the closing time. Each attempt keeps the deadline that it started with. */
export const extendTest: CallableHandler<'extendTest'> = async (context, { testId, closesAt }) => {
  const { firestore, getCurrentTime } = context;
  await firestore.runTransaction(async transaction => {
    const test = await getCallerTest(context, testId, transaction);
    assertNotClosed(test, getCurrentTime());
    // An equal time is accepted, so that a repeated request completes the updates below.
    if (closesAt < test.closesAt) {
      throw new AppError(
        'closing_time_not_later',
        `closesAt must be at least ${test.closesAt}, received ${closesAt}`,
      );
    }
    transaction.update(firestore.doc(`tests/${testId}`), { closesAt });
  });

  const attempts = await queryTestAttempts(firestore, testId).select().get();
  await writeInBatches(firestore, attempts.docs, (writeBatch, attempt) =>
    writeBatch.update(attempt.ref, { closesAt }),
  );
};
