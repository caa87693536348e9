import type { Batch, UserProfile } from '@lamplight/domain';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { listDocumentsByReference } from '../common/documents';

// A profile lists its batches and their courses, so that a rule needs only one lookup.

export type Membership = Pick<UserProfile, 'batchIds' | 'courseIds'>;

export function listProfiles(
  firestore: Firestore,
  transaction: Transaction,
  userIds: string[],
): Promise<UserProfile[]> {
  return listDocumentsByReference(
    transaction,
    userIds.map(userId => firestore.doc(`users/${userId}`)),
  );
}

export function listBatches(
  firestore: Firestore,
  transaction: Transaction,
  batchIds: string[],
): Promise<Batch[]> {
  return listDocumentsByReference(
    transaction,
    batchIds.map(batchId => firestore.doc(`batches/${batchId}`)),
  );
}

export function addMembership(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  batch: Pick<Batch, 'id' | 'courseId'>,
): void {
  transaction.update(firestore.doc(`users/${userId}`), {
    batchIds: FieldValue.arrayUnion(batch.id),
    courseIds: FieldValue.arrayUnion(batch.courseId),
  });
}

/** A course stays in `courseIds` while another of the user's batches belongs to it. */
export async function getMembershipWithoutBatch(
  firestore: Firestore,
  transaction: Transaction,
  user: UserProfile,
  removedBatchId: string,
): Promise<Membership> {
  const batchIds = user.batchIds.filter(batchId => batchId !== removedBatchId);
  const batches = await listBatches(firestore, transaction, batchIds);
  return { batchIds, courseIds: [...new Set(batches.map(batch => batch.courseId))] };
}
