import { AppError, hasErrorCode, type ContactDetails, type UserProfile } from '@lamplight/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { getPhoneCodeReference } from '../accounts/phoneSignIn';
import { assertAnotherAdminExists, removeFromTaughtBatches } from '../admin/setRole';
import { findDocument } from '../common/documents';
import { deleteMatches } from '../common/queryWrites';
import type { CallableHandler } from '../common/types';
import type { Dependencies } from '../dependencies';
import { anonymizeInvoices } from '../fees/anonymizeInvoices';
import { eraseMessagingData } from '../notifications/eraseMessagingData';
import { removeUserLinks } from '../parents/removeLinks';
import { eraseAuthoredContent } from './eraseAuthoredContent';
import { eraseStudentRecords } from './eraseStudentRecords';
import { getMediaDirectory } from './institute';

/** Returns the profile. Returns null when there is none, which means that the deletion is complete. */
function blockProfile(firestore: Firestore, userId: string): Promise<UserProfile | null> {
  const reference = firestore.doc(`users/${userId}`);
  return firestore.runTransaction(async transaction => {
    const user = await findDocument<UserProfile>(reference, transaction);
    if (user === null) {
      return null;
    }
    if (user.deletionRequestedAt === null) {
      throw new AppError('deletion_not_requested', `user ${userId} has no deletion request`);
    }
    if (user.role === 'admin') {
      await assertAnotherAdminExists(firestore, transaction, userId);
    } else if (user.role === 'teacher') {
      removeFromTaughtBatches(firestore, transaction, user);
    }
    transaction.update(reference, { isBlocked: true });
    return user;
  });
}

/** An earlier run may have deleted the account already. */
async function updateAccountIfPresent(
  { auth }: Dependencies,
  userId: string,
  updateAccount: () => Promise<unknown>,
): Promise<void> {
  const { users } = await auth.getUsers([{ uid: userId }]);
  if (users.length > 0) {
    await updateAccount();
  }
}

async function removeMedia({ mediaRemover }: Dependencies, userId: string): Promise<void> {
  try {
    await mediaRemover.removeDirectory(getMediaDirectory(userId));
  } catch (error) {
    if (!hasErrorCode(error, 'not_configured')) {
      throw error;
    }
    // Without a media vendor nothing can have been uploaded.
    warn('deletion removed no files, because no media vendor is configured');
  }
}

async function deleteProfile(firestore: Firestore, userId: string): Promise<void> {
  const profileReference = firestore.doc(`users/${userId}`);
  const contactReference = firestore.doc(`contactDetails/${userId}`);
  for (const subcollection of await profileReference.listCollections()) {
    await deleteMatches(subcollection);
  }
  const contactDetails = await findDocument<ContactDetails>(contactReference);
  const writeBatch = firestore.batch().delete(profileReference).delete(contactReference);
  if (contactDetails?.phone) {
    writeBatch.delete(getPhoneCodeReference(firestore, contactDetails.phone));
  }
  await writeBatch.commit();
}

/**
 * Every step is idempotent and the profile goes last, so after a failure the request is still
 * listed and can be run again. Every step runs for every role, because a role can have changed.
 */
export const completeDeletion: CallableHandler<'completeDeletion'> = async (
  context,
  { userId },
) => {
  const { firestore, auth } = context;
  const user = await blockProfile(firestore, userId);
  if (user === null) {
    return;
  }
  await updateAccountIfPresent(context, userId, () => auth.updateUser(userId, { disabled: true }));

  await removeUserLinks(firestore, userId);
  await eraseStudentRecords(context, userId);
  await eraseAuthoredContent(context, user);
  await anonymizeInvoices(firestore, userId);
  // After the documents whose triggers and webhooks can still enqueue a notification.
  await eraseMessagingData(context, userId);
  await removeMedia(context, userId);

  await updateAccountIfPresent(context, userId, () => auth.deleteUser(userId));
  await deleteProfile(firestore, userId);
};
