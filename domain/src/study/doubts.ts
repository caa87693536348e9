import { z } from 'zod';
import { createOptionalTextSchema, documentIdSchema } from '../validation';
import { DOUBT_SUBJECTS, type DoubtSubject } from './subjects';

export const MAX_DOUBT_TEXT_LENGTH = 2000;

export const DOUBT_STATUSES = ['open', 'answered', 'closed'] as const;
export type DoubtStatus = (typeof DOUBT_STATUSES)[number];

/** A copy of a test's question, without its key. */
export interface DoubtQuestion {
  testTitle: string;
  text: string;
  options: string[];
  imageUrl: string | null;
}

/** `doubts/{id}`. It has an `imageUrl`, a `question`, or both. */
export interface Doubt {
  id: string;
  batchId: string;
  studentId: string;
  studentName: string;
  subject: DoubtSubject;
  text: string;
  imageUrl: string | null;
  question: DoubtQuestion | null;
  status: DoubtStatus;
  createdAt: number;
  /** The time of the last reply, or of closing. */
  updatedAt: number;
}

/** `doubtReplies/{id}`. `batchId` and `studentId` are the doubt's. */
export interface DoubtReply {
  id: string;
  doubtId: string;
  batchId: string;
  studentId: string;
  authorId: string;
  authorName: string;
  text: string;
  imageUrl: string | null;
  createdAt: number;
}

export const doubtFormSchema = z.object({
  batchId: documentIdSchema,
  subject: z.enum(DOUBT_SUBJECTS, { message: 'subject_required' }),
  text: createOptionalTextSchema(MAX_DOUBT_TEXT_LENGTH),
});

export function isTeacherReply(reply: Pick<DoubtReply, 'authorId' | 'studentId'>): boolean {
  return reply.authorId !== reply.studentId;
}
