import { DAY_MS, getSubmissionId } from '@lamplight/domain';
import type { Assignment, Doubt, Material, Submission } from '@lamplight/domain';

// Documents for unit and component tests. Use `toStored` to write one to Firestore.

export function buildMaterial(fields: Partial<Material> = {}): Material {
  return {
    id: 'digoxin',
    courseId: 'norcet',
    authorId: 'teacher',
    title: 'Digoxin',
    subject: 'Pharmacology',
    topic: 'Cardiac drugs',
    type: 'pdf',
    url: 'memory://digoxin',
    sizeBytes: 2048,
    contentId: 'v1',
    updatedAt: 0,
    modifiedAt: 0,
    isDeleted: false,
    ...fields,
  };
}

export function buildAssignment(fields: Partial<Assignment> = {}): Assignment {
  return {
    id: 'care-plan',
    batchId: 'morning',
    authorId: 'teacher',
    title: 'Care plan',
    instructions: 'Write three nursing diagnoses.',
    dueAt: Date.now() + DAY_MS,
    maxMarks: 20,
    createdAt: 0,
    ...fields,
  };
}

export function buildSubmission(fields: Partial<Submission> = {}): Submission {
  const { assignmentId = 'care-plan', studentId = 'asha' } = fields;
  return {
    id: getSubmissionId(assignmentId, studentId),
    assignmentId,
    batchId: 'morning',
    studentId,
    studentName: 'Asha Verma',
    pageUrls: ['memory://page'],
    revisionId: 'r1',
    submittedAt: Date.now(),
    status: 'submitted',
    ...fields,
  };
}

export function buildDoubt(fields: Partial<Doubt> = {}): Doubt {
  return {
    id: 'drip-rate',
    batchId: 'morning',
    studentId: 'asha',
    studentName: 'Asha Verma',
    subject: 'Pharmacology',
    text: 'Why 21?',
    imageUrl: 'memory://photo',
    question: null,
    status: 'open',
    createdAt: 0,
    updatedAt: 0,
    ...fields,
  };
}

export function toStored<Document extends { id: string }>({ id: _id, ...fields }: Document) {
  return fields;
}
