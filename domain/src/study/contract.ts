import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import {
  createRequiredTextSchema,
  documentIdSchema,
  epochMsSchema,
  MAX_TITLE_LENGTH,
} from '../validation';
import {
  feedbackSchema,
  marksTextSchema,
  MAX_ASSIGNMENT_MARKS,
  MAX_INSTRUCTIONS_LENGTH,
} from './assignments';
import {
  MATERIAL_TYPES,
  MAX_MATERIAL_BYTES,
  MAX_MATERIAL_SECTION_LENGTH,
  MAX_NOTE_LENGTH,
} from './materials';

const MAX_URL_LENGTH = 2000;

export const materialDetailsSchema = z.object({
  courseId: documentIdSchema,
  type: z.enum(MATERIAL_TYPES),
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  subject: createRequiredTextSchema(MAX_MATERIAL_SECTION_LENGTH),
  topic: createRequiredTextSchema(MAX_MATERIAL_SECTION_LENGTH),
});
export type MaterialDetails = z.infer<typeof materialDetailsSchema>;

export const noteTextSchema = createRequiredTextSchema(MAX_NOTE_LENGTH);

const materialContentSchema = z.union([
  z.object({ id: documentIdSchema, text: noteTextSchema }),
  z.object({
    id: documentIdSchema,
    url: z.string().min(1).max(MAX_URL_LENGTH),
    sizeBytes: z.number().int().min(0).max(MAX_MATERIAL_BYTES.video),
  }),
]);
export type MaterialContent = z.infer<typeof materialContentSchema>;

const maxMarksSchema = z
  .number()
  .int('max_marks_invalid')
  .min(1, 'max_marks_invalid')
  .max(MAX_ASSIGNMENT_MARKS, 'max_marks_invalid');

const assignmentSchema = z.object({
  batchId: documentIdSchema,
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  instructions: createRequiredTextSchema(MAX_INSTRUCTIONS_LENGTH),
  dueAt: epochMsSchema,
  maxMarks: maxMarksSchema,
});

export const assignmentFormSchema = assignmentSchema.extend({
  maxMarks: marksTextSchema.pipe(maxMarksSchema),
});

// The app generates materialId and assignmentId, so that a repeated save adds no duplicate.
export const studyCallables = {
  saveMaterial: {
    access: ['teacher'],
    requestSchema: materialDetailsSchema.extend({
      materialId: documentIdSchema,
      /** Null keeps the current file or text. */
      content: materialContentSchema.nullable(),
    }),
  },
  deleteMaterial: {
    access: ['teacher'],
    requestSchema: z.object({ materialId: documentIdSchema }),
  },
  saveAssignment: {
    access: ['teacher'],
    requestSchema: assignmentSchema.extend({ assignmentId: documentIdSchema }),
  },
  deleteAssignment: {
    access: ['teacher'],
    requestSchema: z.object({ assignmentId: documentIdSchema }),
  },
  gradeSubmission: {
    access: ['teacher'],
    requestSchema: z.object({
      submissionId: documentIdSchema,
      revisionId: documentIdSchema,
      marks: z.number().finite(),
      feedback: feedbackSchema,
    }),
  },
} as const satisfies CallableContracts;

export type StudyErrorCode =
  | 'due_date_past'
  | 'max_marks_locked'
  | 'assignment_has_submissions'
  | 'marks_out_of_range'
  | 'submission_changed'
  | 'submission_graded';
