import type { Assignment, ClassSession, Material, Test } from '@lamplight/domain';
import type { Dependencies } from '../dependencies';
import { deleteMatches, updateMatches } from '../common/queryWrites';
import { removeQuestionImages } from './removeQuestionImages';

// Content that students still need passes to the institute, whose name needs no translation.
const INSTITUTE_ID = '';
const INSTITUTE_NAME = 'Lamplight';

export async function eraseAuthoredContent(
  { firestore, getCurrentTime }: Dependencies,
  userId: string,
): Promise<void> {
  const queryAuthored = (collectionName: string, field = 'authorId') =>
    firestore.collection(collectionName).where(field, '==', userId);

  await deleteMatches(queryAuthored('testDrafts'));
  await deleteMatches(queryAuthored('doubtReplies'));
  await removeQuestionImages(firestore, userId);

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

  // A note has no file, so it stays. The rest become tombstones, by which devices drop their copies.
  const materialChanges: Partial<Material> = {
    authorId: INSTITUTE_ID,
    modifiedAt: getCurrentTime(),
  };
  await updateMatches(queryAuthored('materials').where('type', '==', 'note'), materialChanges);
  await updateMatches(queryAuthored('materials'), {
    ...materialChanges,
    url: null,
    isDeleted: true,
  } satisfies Partial<Material>);
}
