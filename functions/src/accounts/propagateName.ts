import { getEnrolmentId, type ContactDetails, type UserProfile } from '@lamplight/domain';
import { FieldPath } from 'firebase-admin/firestore';
import { findDocument, getDocument } from '../common/documents';
import type { Dependencies } from '../dependencies';
import { buildContactDetails } from './buildContactDetails';

/** Copies a user's current name to the directory, the rosters and the batches that they teach. */
export async function propagateName({ firestore }: Dependencies, userId: string): Promise<void> {
  await firestore.runTransaction(async transaction => {
    // Triggers can arrive out of order, so the name is read here and not taken from the event.
    const profile = await findDocument<UserProfile>(firestore.doc(`users/${userId}`), transaction);
    if (profile === null || profile.isBlocked) {
      return;
    }
    const { name } = profile;
    const contactReference = firestore.doc(`contactDetails/${userId}`);
    const contactDetails = await getDocument<ContactDetails>(contactReference, transaction);

    transaction.set(contactReference, buildContactDetails({ ...contactDetails, name }));
    for (const batchId of profile.batchIds) {
      if (profile.role === 'teacher') {
        transaction.update(
          firestore.doc(`batches/${batchId}`),
          new FieldPath('teacherNames', userId),
          name,
        );
      } else {
        transaction.update(firestore.doc(`enrolments/${getEnrolmentId(batchId, userId)}`), {
          studentName: name,
        });
      }
    }
  });
}
