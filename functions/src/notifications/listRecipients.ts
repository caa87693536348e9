import {
  MAX_FILTER_VALUE_COUNT,
  splitIntoChunks,
  type NotificationAudience,
  type UserProfile,
} from '@lamplight/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { listDocuments, listDocumentsByReference } from '../common/documents';

export interface Recipient {
  user: UserProfile;
  /** Set when a parent receives the item on behalf of this student. */
  ward?: UserProfile;
}

function listUsersById(firestore: Firestore, userIds: string[]): Promise<UserProfile[]> {
  return listDocumentsByReference(
    firestore,
    [...new Set(userIds)].map(userId => firestore.doc(`users/${userId}`)),
  );
}

/** Returns, once each, the users whose `field` contains any of `values`. */
async function listUsersContaining(
  firestore: Firestore,
  field: 'batchIds' | 'courseIds' | 'wardIds' | 'wardBatchIds',
  values: string[],
): Promise<UserProfile[]> {
  const results = await Promise.all(
    splitIntoChunks(values, MAX_FILTER_VALUE_COUNT).map(chunk =>
      listDocuments<UserProfile>(
        firestore.collection('users').where(field, 'array-contains-any', chunk),
      ),
    ),
  );
  return [...new Map(results.flat().map(user => [user.id, user])).values()];
}

function selectStudents(users: UserProfile[]): UserProfile[] {
  return users.filter(user => user.role === 'student');
}

function toRecipients(users: UserProfile[]): Recipient[] {
  return users.map(user => ({ user }));
}

function combineWithParents(students: UserProfile[], parents: UserProfile[]): Recipient[] {
  const studentsById = new Map(students.map(student => [student.id, student]));
  const parentRecipients = parents.flatMap(parent =>
    parent.wardIds.flatMap(wardId => {
      const ward = studentsById.get(wardId);
      return ward ? [{ user: parent, ward }] : [];
    }),
  );
  return [...toRecipients(students), ...parentRecipients];
}

async function resolveAudience(
  firestore: Firestore,
  audience: NotificationAudience,
): Promise<Recipient[]> {
  switch (audience.type) {
    case 'users':
      return toRecipients(await listUsersById(firestore, audience.userIds));
    case 'students_and_parents':
      return combineWithParents(
        await listUsersById(firestore, audience.studentIds),
        await listUsersContaining(firestore, 'wardIds', audience.studentIds),
      );
    case 'batch_students':
      return toRecipients(
        selectStudents(await listUsersContaining(firestore, 'batchIds', audience.batchIds)),
      );
    case 'batch_students_and_parents':
      return combineWithParents(
        selectStudents(await listUsersContaining(firestore, 'batchIds', audience.batchIds)),
        await listUsersContaining(firestore, 'wardBatchIds', audience.batchIds),
      );
    case 'batch_members':
      return toRecipients([
        ...(await listUsersContaining(firestore, 'batchIds', audience.batchIds)),
        ...(await listUsersContaining(firestore, 'wardBatchIds', audience.batchIds)),
      ]).filter(({ user }) => user.id !== audience.excludedUserId);
    case 'course_students':
      return toRecipients(
        selectStudents(await listUsersContaining(firestore, 'courseIds', [audience.courseId])),
      );
    case 'all_students':
      return toRecipients(
        await listDocuments(firestore.collection('users').where('role', '==', 'student')),
      );
  }
}

/** Omits blocked accounts, so that no new document refers to a user whose deletion has started. */
export async function listRecipients(
  firestore: Firestore,
  audience: NotificationAudience,
): Promise<Recipient[]> {
  const recipients = await resolveAudience(firestore, audience);
  return recipients.filter(({ user, ward }) => !user.isBlocked && !ward?.isBlocked);
}
