import { AppError, isStaffRole, type Role, type UserProfile } from '@lamplight/domain';
import { FieldPath, FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { getDocument, listDocuments } from '../common/documents';
import type { CallableHandler } from '../common/types';
import type { Dependencies } from '../dependencies';

export async function assertAnotherAdminExists(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const admins = await listDocuments<UserProfile>(
    firestore.collection('users').where('role', '==', 'admin'),
    transaction,
  );
  if (!admins.some(admin => admin.id !== userId && !admin.isBlocked)) {
    throw new AppError('last_admin', `user ${userId} is the last admin`);
  }
}

async function assertNoEnrolmentOrLink(
  firestore: Firestore,
  transaction: Transaction,
  user: UserProfile,
): Promise<void> {
  const parents = await transaction.get(
    firestore.collection('users').where('wardIds', 'array-contains', user.id).limit(1),
  );
  if (user.batchIds.length > 0 || user.wardIds.length > 0 || !parents.empty) {
    throw new AppError('role_in_use', `user ${user.id} has an enrolment or a parent link`);
  }
}

export function removeFromTaughtBatches(
  firestore: Firestore,
  transaction: Transaction,
  teacher: UserProfile,
): void {
  for (const batchId of teacher.batchIds) {
    transaction.update(
      firestore.doc(`batches/${batchId}`),
      'teacherIds',
      FieldValue.arrayRemove(teacher.id),
      new FieldPath('teacherNames', teacher.id),
      FieldValue.delete(),
    );
  }
}

export async function changeRole(
  { firestore, auth }: Pick<Dependencies, 'firestore' | 'auth'>,
  userId: string,
  role: Role,
): Promise<void> {
  const userReference = firestore.doc(`users/${userId}`);

  await firestore.runTransaction(async transaction => {
    const user = await getDocument<UserProfile>(userReference, transaction);
    if (user.role === role) {
      return;
    }
    if (user.role === 'admin') {
      await assertAnotherAdminExists(firestore, transaction, userId);
    } else if (user.role === 'teacher') {
      removeFromTaughtBatches(firestore, transaction, user);
      transaction.update(userReference, { isFormerTeacher: true } satisfies Partial<UserProfile>);
    } else {
      await assertNoEnrolmentOrLink(firestore, transaction, user);
    }
    transaction.update(userReference, { role, batchIds: [], courseIds: [] });
    transaction.update(firestore.doc(`contactDetails/${userId}`), { role });
  });

  // Also runs when the profile already had the role, so that a retry repairs a missing claim.
  await auth.setCustomUserClaims(userId, isStaffRole(role) ? { role } : null);
}

export const setRole: CallableHandler<'setRole'> = (context, { userId, role }) =>
  changeRole(context, userId, role);
