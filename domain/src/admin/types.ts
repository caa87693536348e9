export const MAX_BATCH_STUDENT_COUNT = 3000;
/** Firestore's limit for the values of an `in` filter. Includes the batches of a parent's wards. */
export const MAX_USER_BATCH_COUNT = 30;

/** `courses/{id}` */
export interface Course {
  id: string;
  title: string;
  description: string;
  active: boolean;
}

/** `batches/{id}` */
export interface Batch {
  id: string;
  courseId: string;
  courseTitle: string;
  name: string;
  teacherIds: string[];
  /** Keyed by teacher ID. */
  teacherNames: Record<string, string>;
  studentCount: number;
}

/** `enrolments/{batchId}_{studentId}` */
export interface Enrolment {
  id: string;
  batchId: string;
  studentId: string;
  studentName: string;
  enrolledAt: number;
}

export function getEnrolmentId(batchId: string, studentId: string): string {
  return `${batchId}_${studentId}`;
}
