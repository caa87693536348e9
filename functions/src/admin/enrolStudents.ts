import {
  AppError,
  getEnrolmentId,
  MAX_BATCH_STUDENT_COUNT,
  MAX_USER_BATCH_COUNT,
  type Batch,
  type Enrolment,
  type EnrolmentOutcome,
  type UserProfile,
} from '@lamplight/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { getDocument, listDocuments, type Stored } from '../common/documents';
import type { CallableHandler } from '../common/types';
import type { Dependencies } from '../dependencies';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { markStandingsStale } from '../performance/inputVersion';
import { addMembership, listProfiles } from './memberships';

function decideOutcome(
  student: UserProfile,
  parents: UserProfile[],
  batchId: string,
  studentCount: number,
): EnrolmentOutcome {
  if (student.role !== 'student' || student.isBlocked) {
    return 'not_student';
  }
  if (student.batchIds.includes(batchId)) {
    return 'already_enrolled';
  }
  if (studentCount >= MAX_BATCH_STUDENT_COUNT) {
    return 'batch_full';
  }
  const batchIdLists = [student.batchIds, ...parents.map(parent => parent.wardBatchIds)];
  const isOverLimit = batchIdLists.some(
    ids => new Set([...ids, batchId]).size > MAX_USER_BATCH_COUNT,
  );
  return isOverLimit ? 'user_batch_limit' : 'enrolled';
}

/**
 * Enrols up to MAX_FILTER_VALUE_COUNT distinct students in one transaction.
 * Returns the outcome by student ID. A user that does not exist has no entry.
 */
export function enrolStudents(
  dependencies: Dependencies,
  batchId: string,
  studentIds: string[],
): Promise<Map<string, EnrolmentOutcome>> {
  const { firestore } = dependencies;
  const batchReference = firestore.doc(`batches/${batchId}`);

  return firestore.runTransaction(async transaction => {
    const batch = await getDocument<Batch>(batchReference, transaction);
    const students = await listProfiles(firestore, transaction, studentIds);
    const allParents = await listDocuments<UserProfile>(
      firestore.collection('users').where('wardIds', 'array-contains-any', studentIds),
      transaction,
    );

    const enrolledAt = dependencies.getCurrentTime();
    const outcomes = new Map<string, EnrolmentOutcome>();
    const enrolledIds: string[] = [];

    for (const student of students) {
      const parents = allParents.filter(parent => parent.wardIds.includes(student.id));
      const outcome = decideOutcome(
        student,
        parents,
        batchId,
        batch.studentCount + enrolledIds.length,
      );
      outcomes.set(student.id, outcome);
      if (outcome !== 'enrolled') {
        continue;
      }
      enrolledIds.push(student.id);

      const enrolment: Stored<Enrolment> = {
        batchId,
        studentId: student.id,
        studentName: student.name,
        enrolledAt,
      };

      transaction.set(
        firestore.doc(`enrolments/${getEnrolmentId(batchId, student.id)}`),
        enrolment,
      );
      addMembership(firestore, transaction, student.id, batch);
      for (const parent of parents) {
        transaction.update(firestore.doc(`users/${parent.id}`), {
          wardBatchIds: FieldValue.arrayUnion(batchId),
        });
      }
    }

    if (enrolledIds.length > 0) {
      const studentCount = batch.studentCount + enrolledIds.length;
      transaction.update(batchReference, { studentCount });
      markStandingsStale(firestore, transaction, [batchId]);
      enqueueNotification(dependencies, transaction, {
        id: `batch_enrolled_${batchId}_${enrolledAt}_${studentCount}`,
        audience: { type: 'users', userIds: enrolledIds },
        content: { kind: 'batch_enrolled', refId: batchId, title: batch.name },
      });
    }
    return outcomes;
  });
}

export const enrolStudent: CallableHandler<'enrolStudent'> = async (
  context,
  { batchId, studentId },
) => {
  const outcome =
    (await enrolStudents(context, batchId, [studentId])).get(studentId) ?? 'not_found';
  if (outcome !== 'enrolled' && outcome !== 'already_enrolled') {
    throw new AppError(outcome, `cannot enrol user ${studentId} in batch ${batchId}: ${outcome}`);
  }
};
