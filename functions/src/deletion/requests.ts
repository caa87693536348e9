import { AppError, type UserProfile } from '@lamplight/domain';
import { assertAnotherAdminExists } from '../admin/setRole';
import { getDocument } from '../common/documents';
import type { CallableHandler } from '../common/types';

/** A repeated request keeps the first date, so that the 30 days do not start again. */
export const requestDeletion: CallableHandler<'requestDeletion'> = context => {
  const { firestore, caller, getCurrentTime } = context;
  const reference = firestore.doc(`users/${caller.id}`);
  return firestore.runTransaction(async transaction => {
    const user = await getDocument<UserProfile>(reference, transaction);
    if (user.role === 'admin') {
      await assertAnotherAdminExists(firestore, transaction, user.id);
    }
    transaction.update(reference, {
      deletionRequestedAt: user.deletionRequestedAt ?? getCurrentTime(),
    });
  });
};

export const withdrawDeletionRequest: CallableHandler<'withdrawDeletionRequest'> = context => {
  const { firestore, caller } = context;
  const reference = firestore.doc(`users/${caller.id}`);
  return firestore.runTransaction(async transaction => {
    // Deletion may have started since the caller was authorized. It must stay in the admin's list.
    if ((await getDocument<UserProfile>(reference, transaction)).isBlocked) {
      throw new AppError('account_blocked', `deletion of user ${caller.id} has started`);
    }
    transaction.update(reference, { deletionRequestedAt: null });
  });
};
