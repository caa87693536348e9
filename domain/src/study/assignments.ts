import { z } from 'zod';
import { createOptionalTextSchema, normalizeDigits } from '../validation';

export const MAX_SUBMISSION_PAGE_COUNT = 10;
export const MAX_INSTRUCTIONS_LENGTH = 4000;
export const MAX_FEEDBACK_LENGTH = 2000;
export const MAX_ASSIGNMENT_MARKS = 1000;

/** `assignments/{id}` */
export interface Assignment {
  id: string;
  batchId: string;
  authorId: string;
  title: string;
  instructions: string;
  dueAt: number;
  maxMarks: number;
  createdAt: number;
}

export type SubmissionStatus = 'submitted' | 'graded';

/** `submissions/{assignmentId}_{studentId}`. Only the server writes the optional fields. */
export interface Submission {
  id: string;
  assignmentId: string;
  batchId: string;
  studentId: string;
  studentName: string;
  pageUrls: string[];
  /** Changes with each resubmission. A grade names the revision that it applies to. */
  revisionId: string;
  submittedAt: number;
  status: SubmissionStatus;
  late?: boolean;
  marks?: number;
  feedback?: string;
  gradedAt?: number;
}

export interface StudentAssignment extends Assignment {
  submission: Submission | null;
}

export const ASSIGNMENT_STATUSES = ['pending', 'submitted', 'graded'] as const;
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];

export function getSubmissionId(assignmentId: string, studentId: string): string {
  return `${assignmentId}_${studentId}`;
}

export function getAssignmentStatus({ submission }: StudentAssignment): AssignmentStatus {
  return submission?.status ?? 'pending';
}

export function isPastDue({ dueAt }: Pick<Assignment, 'dueAt'>, time: number): boolean {
  return time > dueAt;
}

/** Orders upcoming assignments soonest first, followed by overdue ones, latest first. */
export function sortByUrgency<Item extends Assignment>(items: Item[], time: number): Item[] {
  return [
    ...items.filter(item => !isPastDue(item, time)).sort((a, b) => a.dueAt - b.dueAt),
    ...items.filter(item => isPastDue(item, time)).sort((a, b) => b.dueAt - a.dueAt),
  ];
}

export const feedbackSchema = createOptionalTextSchema(MAX_FEEDBACK_LENGTH);

/** Parses a text field's number, with at most two decimals. */
export const marksTextSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .transform(normalizeDigits)
  .pipe(z.string().regex(/^(\d+|\d*\.\d{1,2})$/, 'marks_not_number'))
  .transform(Number);

export function areMarksInRange(marks: number, maxMarks: number): boolean {
  return marks >= 0 && marks <= maxMarks;
}

export function createGradeFormSchema(
  maxMarks: number,
): z.ZodType<
  { marks: number; feedback: string },
  z.ZodTypeDef,
  Record<'marks' | 'feedback', string>
> {
  return z.object({
    marks: marksTextSchema.refine(marks => areMarksInRange(marks, maxMarks), 'marks_out_of_range'),
    feedback: feedbackSchema,
  });
}
