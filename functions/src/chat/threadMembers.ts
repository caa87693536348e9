import {
  selectTaughtWards,
  type ChatParticipants,
  type ChatThread,
  type UserProfile,
} from '@lamplight/domain';
import { Filter, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { listProfiles } from '../admin/memberships';
import { findDocument } from '../common/documents';
import type { Dependencies } from '../dependencies';

export type ThreadMembers = Pick<
  ChatThread,
  'parentName' | 'teacherName' | 'wardIds' | 'wardNames'
>;

/** The profile fields from which ThreadMembers is derived. */
export const MEMBER_PROFILE_FIELDS: (keyof UserProfile)[] = [
  'name',
  'isBlocked',
  'batchIds',
  'wardIds',
];

/** Returns null once the deletion of the parent or the teacher has started. */
export async function findThreadMembers(
  firestore: Firestore,
  transaction: Transaction,
  { parentId, teacherId }: ChatParticipants,
): Promise<ThreadMembers | null> {
  const [parent, teacher] = await listProfiles(firestore, transaction, [parentId, teacherId]);
  if (!parent || !teacher || parent.isBlocked || teacher.isBlocked) {
    return null;
  }
  const wards = selectTaughtWards(
    await listProfiles(firestore, transaction, parent.wardIds),
    teacher,
  );
  return {
    parentName: parent.name,
    teacherName: teacher.name,
    wardIds: wards.map(ward => ward.id),
    wardNames: wards.map(ward => ward.name),
  };
}

/** Rebuilds the names and wards of the threads that a change to this user's profile can affect. */
export async function refreshThreadMembers(
  { firestore }: Dependencies,
  userId: string,
): Promise<void> {
  const parents = await firestore
    .collection('users')
    .where('wardIds', 'array-contains', userId)
    .select()
    .get();
  const threads = await firestore
    .collection('chatThreads')
    .where(
      Filter.or(
        Filter.where('parentId', 'in', [userId, ...parents.docs.map(parent => parent.id)]),
        Filter.where('teacherId', '==', userId),
        Filter.where('wardIds', 'array-contains', userId),
      ),
    )
    .select()
    .get();

  await Promise.all(
    threads.docs.map(({ ref }) =>
      firestore.runTransaction(async transaction => {
        const thread = await findDocument<ChatThread>(ref, transaction);
        const members = thread && (await findThreadMembers(firestore, transaction, thread));
        if (members) {
          transaction.update(ref, members);
        }
      }),
    ),
  );
}
