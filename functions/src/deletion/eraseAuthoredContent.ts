import type { Assignment, ClassSession, Material, Test, UserProfile } from '@lamplight/domain';
import type { Query } from 'firebase-admin/firestore';
import { toDocument } from '../common/documents';
import { deleteMatches, updateMatches } from '../common/queryWrites';
import type { Dependencies } from '../dependencies';
import { getMediaDirectory, INSTITUTE_ID, INSTITUTE_NAME } from './institute';
import { transferQuestionImages } from './transferQuestionImages';

/** Commits one material at a time, so that a run that times out on large files makes progress. */
async function transferMaterials(
  { mediaRemover, getCurrentTime }: Dependencies,
  materials: Query,
): Promise<void> {
  for (const snapshot of (await materials.get()).docs) {
    const { url, contentId } = toDocument<Material>(snapshot);
    const changes: Partial<Material> = { authorId: INSTITUTE_ID };
    if (url) {
      const path = `${getMediaDirectory(INSTITUTE_ID)}materials/${contentId}/file`;
      changes.url = await mediaRemover.copyFile(url, path);
      changes.isDeleted = changes.url === null;
    }
    await snapshot.ref.update({ ...changes, modifiedAt: getCurrentTime() });
  }
}

/** Deletes the user's drafts and replies, and passes what students still need to the institute. */
export async function eraseAuthoredContent(
  dependencies: Dependencies,
  user: UserProfile,
): Promise<void> {
  const queryAuthored = (collectionName: string, field = 'authorId') =>
    dependencies.firestore.collection(collectionName).where(field, '==', user.id);

  await deleteMatches(queryAuthored('testDrafts'));
  await deleteMatches(queryAuthored('doubtReplies'));

  // The transfer reads every paper, so it is skipped for users who cannot have written a question.
  const hasTaught = user.role === 'teacher' || user.isFormerTeacher;
  if (hasTaught || !(await queryAuthored('tests').limit(1).select().get()).empty) {
    await transferQuestionImages(dependencies, user.id);
  }
  await transferMaterials(dependencies, queryAuthored('materials'));

  await updateMatches(queryAuthored('tests'), {
    authorId: INSTITUTE_ID,
    authorName: INSTITUTE_NAME,
  } satisfies Partial<Test>);
  await updateMatches(queryAuthored('sessions', 'teacherId'), {
    teacherId: INSTITUTE_ID,
    teacherName: INSTITUTE_NAME,
  } satisfies Partial<ClassSession>);
  await updateMatches(queryAuthored('assignments'), {
    authorId: INSTITUTE_ID,
  } satisfies Partial<Assignment>);
}
