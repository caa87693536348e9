import {
  AppError,
  MAX_USER_BATCH_COUNT,
  type Batch,
  type Course,
  type UserProfile,
} from '@lamplight/domain';
import { findDocument, getDocument, type Stored } from '../common/documents';
import { updateMatches } from '../common/queryWrites';
import type { CallableHandler } from '../common/types';
import { addMembership, getMembershipWithoutBatch, listProfiles } from './memberships';

function assertCanTeach(user: UserProfile, batchId: string): void {
  if (user.role !== 'teacher' || user.isBlocked) {
    throw new AppError('not_teacher', `user ${user.id} is not an active teacher`, {
      userId: user.id,
      name: user.name,
    });
  }
  if (!user.batchIds.includes(batchId) && user.batchIds.length >= MAX_USER_BATCH_COUNT) {
    throw new AppError('user_batch_limit', `user ${user.id} has ${MAX_USER_BATCH_COUNT} batches`);
  }
}

export const saveBatch: CallableHandler<'saveBatch'> = async ({ firestore }, request) => {
  const { batchId, courseId, name } = request;
  const teacherIds = [...new Set(request.teacherIds)];
  const batchReference = firestore.doc(`batches/${batchId}`);

  await firestore.runTransaction(async transaction => {
    const course = await getDocument<Course>(firestore.doc(`courses/${courseId}`), transaction);
    const storedBatch = await findDocument<Batch>(batchReference, transaction);
    if (storedBatch && storedBatch.courseId !== courseId) {
      throw new AppError(
        'invalid_request',
        `courseId must stay ${storedBatch.courseId}, received ${courseId}`,
      );
    }
    if (!storedBatch && !course.active) {
      throw new AppError('course_inactive', `course ${courseId} is inactive`);
    }

    const teachers = await listProfiles(firestore, transaction, teacherIds);
    if (teachers.length < teacherIds.length) {
      throw new AppError(
        'not_found',
        `a user in teacherIds [${teacherIds.join(', ')}] does not exist`,
      );
    }
    teachers.forEach(teacher => assertCanTeach(teacher, batchId));

    const removedIds = storedBatch?.teacherIds.filter(id => !teacherIds.includes(id)) ?? [];
    const removedTeachers = await listProfiles(firestore, transaction, removedIds);
    const removals = await Promise.all(
      removedTeachers.map(async teacher => ({
        userId: teacher.id,
        membership: await getMembershipWithoutBatch(firestore, transaction, teacher, batchId),
      })),
    );

    const batch: Stored<Batch> = {
      courseId,
      courseTitle: course.title,
      name,
      teacherIds,
      teacherNames: Object.fromEntries(teachers.map(teacher => [teacher.id, teacher.name])),
      studentCount: storedBatch?.studentCount ?? 0,
    };
    transaction.set(batchReference, batch);
    teacherIds.forEach(userId =>
      addMembership(firestore, transaction, userId, { id: batchId, courseId }),
    );
    removals.forEach(({ userId, membership }) =>
      transaction.update(firestore.doc(`users/${userId}`), membership),
    );
  });

  // Not part of the transaction, because a batch can have hundreds. Saving again completes it.
  for (const collectionName of ['tests', 'sessions']) {
    const batchDocuments = firestore.collection(collectionName).where('batchId', '==', batchId);
    await updateMatches(batchDocuments.where('batchName', '!=', name), { batchName: name });
  }
};
