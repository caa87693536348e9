import { type ContactDetails, type UserProfile } from '@lamplight/domain';
import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';
import { findDocument, getDocument } from '../common/documents';
import type { Dependencies } from '../dependencies';
import { markStandingsStale } from '../performance/inputVersion';
import { buildContactDetails } from './buildContactDetails';

/** The documents that list a person by name. Past attempts, classes and posts keep the name they had. */
function listNameCopies(
  firestore: Firestore,
  userId: string,
): { nameField: string; query: Query }[] {
  const queryByUser = (collectionName: string, idField: string) =>
    firestore.collection(collectionName).where(idField, '==', userId);
  return [
    { nameField: 'studentName', query: queryByUser('enrolments', 'studentId') },
    { nameField: 'studentName', query: queryByUser('studentRanks', 'studentId') },
    { nameField: 'studentName', query: queryByUser('parentLinks', 'studentId') },
    { nameField: 'parentName', query: queryByUser('parentLinks', 'parentId') },
    {
      nameField: 'teacherName',
      query: queryByUser('sessions', 'teacherId').where('status', 'in', ['scheduled', 'live']),
    },
  ];
}

/** Copies a user's current name to the directory, to its other copies and to the batches that they teach. */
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
      listNameCopies(firestore, userId).map(async ({ nameField, query }) => ({
        nameField,
        snapshot: await transaction.get(query),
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
