import type { Assignment, Doubt, Submission } from '@lamplight/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { storeFile } from '../../dev/seed/studyContent/storeFile';
import type { Backend } from './backend';
import type { Classroom } from './factories';
import { buildAssignment, buildDoubt, buildSubmission, toStored } from './studyFactory';
import { createUniqueId } from './testProject';

export async function storeAssignment(
  { firestore }: Backend,
  { batch, teacher }: Classroom,
  fields: Partial<Assignment> = {},
): Promise<Assignment> {
  const id = createUniqueId('assignment');
  const assignment = buildAssignment({ id, batchId: batch.id, authorId: teacher.id, ...fields });
  await firestore.doc(`assignments/${assignment.id}`).set(toStored(assignment));
  return assignment;
}

/** Stores a submission as its student's app would. */
export async function storeSubmission(
  { firestore }: Backend,
  { id: assignmentId, batchId }: Assignment,
  { id: studentId, name: studentName }: { id: string; name: string },
  fields: Partial<Submission> = {},
): Promise<Submission> {
  const submission = buildSubmission({ assignmentId, batchId, studentId, studentName, ...fields });
  await firestore
    .doc(`submissions/${submission.id}`)
    .set({ ...toStored(submission), submittedAt: Timestamp.fromMillis(submission.submittedAt) });
  return submission;
}

/** Stores a doubt as its student's app would. */
export async function storeDoubt(
  { firestore }: Backend,
  { batch, student }: Classroom,
  fields: Partial<Doubt> = {},
): Promise<Doubt> {
  const doubt = buildDoubt({
    id: createUniqueId('doubt'),
    batchId: batch.id,
    studentId: student.id,
    studentName: student.name,
    ...fields,
  });
  await firestore.doc(`doubts/${doubt.id}`).set({
    ...toStored(doubt),
    createdAt: Timestamp.fromMillis(doubt.createdAt),
    updatedAt: Timestamp.fromMillis(doubt.updatedAt),
  });
  return doubt;
}

/** Publishes `file` as the teacher's PDF, or replaces the file of `materialId`. */
export async function publishPdf(
  { invokeAs }: Backend,
  { batch, teacher }: Classroom,
  file: Buffer,
  { materialId = createUniqueId('material'), title = 'Lab values' } = {},
): Promise<string> {
  const contentId = createUniqueId('content');
  const path = `users/${teacher.id}/materials/${contentId}/file.pdf`;
  await invokeAs(teacher, 'saveMaterial', {
    materialId,
    courseId: batch.courseId,
    type: 'pdf',
    title,
    subject: 'Pharmacology',
    topic: 'Drug safety',
    content: {
      id: contentId,
      url: await storeFile(path, file, 'application/pdf'),
      sizeBytes: file.length,
    },
  });
  return materialId;
}
