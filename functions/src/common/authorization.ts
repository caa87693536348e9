import { AppError, isStaffRole, type Role, type UserProfile } from '@lamplight/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { findDocument } from './documents';
import type { Identity } from './types';

/** Returns the caller's profile. A staff role needs both the profile and the token's claim. */
export async function authorizeCaller(
  firestore: Firestore,
  identity: Identity,
  allowedRoles: readonly Role[],
): Promise<UserProfile> {
  const caller = await findDocument<UserProfile>(firestore.doc(`users/${identity.uid}`));
  if (caller === null || caller.isBlocked) {
    throw new AppError('permission_denied', `user ${identity.uid} has no active profile`);
  }
  if (!allowedRoles.includes(caller.role)) {
    throw new AppError(
      'permission_denied',
      `role must be one of [${allowedRoles.join(', ')}], received ${caller.role}`,
    );
  }
  if (isStaffRole(caller.role) && identity.role !== caller.role) {
    throw new AppError(
      'permission_denied',
      `role claim must be ${caller.role}, received ${identity.role}`,
    );
  }
  return caller;
}

/** Throws unless `caller` is enrolled in the batch or teaches it. */
export function assertBatchMember(caller: UserProfile, batchId: string): void {
  if (!caller.batchIds.includes(batchId)) {
    throw new AppError(
      'permission_denied',
      `user ${caller.id} is not a member of batch ${batchId}`,
    );
  }
}
