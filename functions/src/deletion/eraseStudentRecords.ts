import type { Enrolment } from '@lamplight/domain';
import { removeEnrolment } from '../admin/unenrolStudent';
import { listDocuments } from '../common/documents';
import type { Dependencies } from '../dependencies';
import { deleteMatches } from '../common/queryWrites';
import { eraseUserFromPerformance } from '../performance/eraseUser';

/** Their documents belong to the student in `studentId`. A doubt takes its teachers' replies along. */
const STUDENT_COLLECTIONS = [
  'attempts',
  'attendance',
  'handRaises',
  'submissions',
  'doubts',
  'doubtReplies',
];

export async function eraseStudentRecords(
  dependencies: Dependencies,
  studentId: string,
): Promise<void> {
  const { firestore } = dependencies;
  const queryRecords = (collectionName: string) =>
    firestore.collection(collectionName).where('studentId', '==', studentId);

  // Enrolments go first: sweeps write attendance and ranks for every enrolled student.
  for (const { batchId } of await listDocuments<Enrolment>(queryRecords('enrolments'))) {
    await removeEnrolment(dependencies, batchId, studentId);
  }
  for (const collectionName of STUDENT_COLLECTIONS) {
    await deleteMatches(queryRecords(collectionName));
  }
  await eraseUserFromPerformance(firestore, studentId);
}
