import type { Attempt } from '@lamplight/domain';
import { getDocument } from '../common/documents';
import type { CallableHandler } from '../common/types';
import { autoSubmitAttempt } from './finalization';
import { getAttemptReference } from './queries';

export const finalizeAttempt: CallableHandler<'finalizeAttempt'> = (
  { firestore, getCurrentTime, caller },
  { testId },
) =>
  firestore.runTransaction(async transaction => {
    const reference = getAttemptReference(firestore, testId, caller.id);
    const attempt = await getDocument<Attempt>(reference, transaction);
    if (attempt.status !== 'in_progress') {
      return { outcome: 'finalized', attempt };
    }
    const serverTime = getCurrentTime();
    if (serverTime < attempt.deadline) {
      return { outcome: 'not_due', serverTime };
    }
    return {
      outcome: 'finalized',
      attempt: await autoSubmitAttempt(firestore, transaction, attempt),
    };
  });
