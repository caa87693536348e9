import { AppError, THREAD_FIELDS, type ChatThread } from '@lamplight/domain';
import { getDocument } from '../common/documents';
import type { CallableHandler } from '../common/types';

export const markThreadRead: CallableHandler<'markThreadRead'> = (
  { firestore, caller },
  { threadId },
) =>
  firestore.runTransaction(async transaction => {
    const reference = firestore.doc(`chatThreads/${threadId}`);
    const thread = await getDocument<ChatThread>(reference, transaction);
    const fields = THREAD_FIELDS[caller.role === 'parent' ? 'parent' : 'teacher'];
    if (thread[fields.id] !== caller.id) {
      throw new AppError('permission_denied', `user ${caller.id} is not in thread ${threadId}`);
    }
    transaction.update(reference, { [fields.unread]: 0, [fields.readAt]: thread.lastMessageAt });
  });
