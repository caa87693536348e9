import { type ContactDetails, type UserProfile } from '@lamplight/domain';
import { FieldPath } from 'firebase-admin/firestore';
import { findDocument, getDocument } from '../common/documents';
import type { Dependencies } from '../dependencies';
import { markStandingsStale } from '../performance/inputVersion';
import { buildContactDetails } from './buildContactDetails';

/** The documents that list a person by name. Past attempts and posts keep the name that they had. */
const NAME_COPIES = [
  { collection: 'enrolments', idField: 'studentId', nameField: 'studentName' },
  { collection: 'studentRanks', idField: 'studentId', nameField: 'studentName' },
  { collection: 'parentLinks', idField: 'studentId', nameField: 'studentName' },
  { collection: 'parentLinks', idField: 'parentId', nameField: 'parentName' },
  { collection: 'sessions', idField: 'teacherId', nameField: 'teacherName' },
];

/** Copies a user's current name to the directory, to NAME_COPIES and to the batches that they teach. */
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

    const copies = await Promise.all(
      NAME_COPIES.map(async ({ collection, idField, nameField }) => ({
        nameField,
        snapshot: await transaction.get(
          firestore.collection(collection).where(idField, '==', userId),
        ),
      })),
    );

    transaction.set(contactReference, buildContactDetails({ ...contactDetails, name }));
    for (const { nameField, snapshot } of copies) {
      snapshot.forEach(copy => transaction.update(copy.ref, { [nameField]: name }));
    }
    if (profile.role === 'student') {
      markStandingsStale(firestore, transaction, profile.batchIds);
    }
    for (const batchId of profile.role === 'teacher' ? profile.batchIds : []) {
      transaction.update(
        firestore.doc(`batches/${batchId}`),
        new FieldPath('teacherNames', userId),
        name,
      );
    }
  });
}
