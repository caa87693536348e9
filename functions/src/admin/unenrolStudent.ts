import { getEnrolmentId, type UserProfile } from '@lamplight/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { getDocument, listDocuments } from '../common/documents';
import type { CallableHandler } from '../common/types';
import type { Dependencies } from '../dependencies';
import { markStandingsStale } from '../performance/inputVersion';
import { getMembershipWithoutBatch, listProfiles } from './memberships';

/** Removes the student's access, and their parents'. The student's own records stay. */
export async function removeEnrolment(
  { firestore }: Dependencies,
  batchId: string,
  studentId: string,
): Promise<void> {
  const enrolmentReference = firestore.doc(`enrolments/${getEnrolmentId(batchId, studentId)}`);
  const studentReference = firestore.doc(`users/${studentId}`);

  await firestore.runTransaction(async transaction => {
    if (!(await transaction.get(enrolmentReference)).exists) {
      return;
    }
    const student = await getDocument<UserProfile>(studentReference, transaction);
    const membership = await getMembershipWithoutBatch(firestore, transaction, student, batchId);
    const parents = await listDocuments<UserProfile>(
      firestore.collection('users').where('wardIds', 'array-contains', studentId),
      transaction,
    );
    const siblingIds = new Set(
      parents.flatMap(parent => parent.wardIds).filter(id => id !== studentId),
    );
    const siblings = await listProfiles(firestore, transaction, [...siblingIds]);
    const siblingsInBatch = siblings.filter(sibling => sibling.batchIds.includes(batchId));

    transaction.delete(enrolmentReference);
    transaction.delete(firestore.doc(`studentRanks/${enrolmentReference.id}`));
    // A user who is being deleted keeps an anonymized row, so that the other ranks stand.
    if (!student.isBlocked) {
      markStandingsStale(firestore, transaction, [batchId]);
    }
    transaction.update(studentReference, membership);
    transaction.update(firestore.doc(`batches/${batchId}`), {
      studentCount: FieldValue.increment(-1),
    });
    for (const parent of parents) {
      if (!siblingsInBatch.some(sibling => parent.wardIds.includes(sibling.id))) {
        transaction.update(firestore.doc(`users/${parent.id}`), {
          wardBatchIds: FieldValue.arrayRemove(batchId),
        });
      }
    }
  });
}

export const unenrolStudent: CallableHandler<'unenrolStudent'> = (
  context,
  { batchId, studentId },
) => removeEnrolment(context, batchId, studentId);
