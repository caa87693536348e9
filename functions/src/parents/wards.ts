import type { UserProfile } from '@lamplight/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { listDocumentsByReference } from '../common/documents';

export type WardAccess = Pick<UserProfile, 'wardIds' | 'wardBatchIds'>;

/** Reads the wards' profiles in `transaction`, so that a concurrent enrolment is not lost. */
export async function buildWardAccess(
  firestore: Firestore,
  transaction: Transaction,
  wardIds: readonly string[],
): Promise<WardAccess> {
  const wards = await listDocumentsByReference<UserProfile>(
    transaction,
    wardIds.map(wardId => firestore.doc(`users/${wardId}`)),
  );
  return {
    wardIds: wards.map(ward => ward.id),
    wardBatchIds: [...new Set(wards.flatMap(ward => ward.batchIds))],
  };
}

export function isActiveStudent(profile: UserProfile | null): profile is UserProfile {
  return profile?.role === 'student' && !profile.isBlocked;
}
