import { AppError, findInvalidAnswerIds, type Attempt } from '@lamplight/domain';
import { getDocument } from '../common/documents';
import type { CallableHandler } from '../common/types';
import { autoSubmitAttempt, writeFinalization } from './finalization';
import { getPaper } from './paper';
import { getAttemptReference } from './queries';

export const submitAttempt: CallableHandler<'submitAttempt'> = async (
  { firestore, getCurrentTime, caller },
  { testId, deviceId, answers, flags, timeSpentMs },
) => {
  // Read outside the transaction, so that a retry cannot make a punctual request late.
  const receivedAt = getCurrentTime();
  const reference = getAttemptReference(firestore, testId, caller.id);

  const finalizedAttempt = await firestore.runTransaction(async transaction => {
    const attempt = await getDocument<Attempt>(reference, transaction);
    if (attempt.status !== 'in_progress') {
      return attempt;
    }
    if (receivedAt >= attempt.deadline) {
      return autoSubmitAttempt(firestore, transaction, attempt);
    }
    if (deviceId !== attempt.deviceId) {
      throw new AppError(
        'device_inactive',
        `deviceId must be ${attempt.deviceId}, received ${deviceId}`,
      );
    }

    const paper = await getPaper(firestore, testId, transaction);
    const invalidIds = findInvalidAnswerIds(paper.questions, answers);
    if (invalidIds.length > 0) {
      throw new AppError(
        'invalid_request',
        `answers has an unknown question or option at [${invalidIds.join(', ')}]`,
      );
    }
    const mergedAttempt = {
      ...attempt,
      answers: { ...attempt.answers, ...answers },
      flags: { ...attempt.flags, ...flags },
      timeSpentMs: { ...attempt.timeSpentMs, ...timeSpentMs },
    };
    return writeFinalization(firestore, transaction, mergedAttempt, paper, receivedAt);
  });
  return { attempt: finalizedAttempt };
};
