import { z } from 'zod';
import { ROLES } from '../accounts/types';
import type { CallableContracts } from '../callableContract';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  documentIdSchema,
  MAX_TITLE_LENGTH,
} from '../validation';
import { MAX_CONTACT_LIST_LENGTH } from './contactList';

const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_BATCH_TEACHER_COUNT = 30;

const enrolmentSchema = z.object({ batchId: documentIdSchema, studentId: documentIdSchema });

// The app generates the ID of a new course or batch, so that a repeated save adds no duplicate.
export const adminCallables = {
  saveCourse: {
    access: ['admin'],
    requestSchema: z.object({
      courseId: documentIdSchema,
      title: createRequiredTextSchema(MAX_TITLE_LENGTH),
      description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
      active: z.boolean(),
    }),
  },
  saveBatch: {
    access: ['admin'],
    requestSchema: z.object({
      batchId: documentIdSchema,
      courseId: documentIdSchema,
      name: createRequiredTextSchema(MAX_TITLE_LENGTH),
      teacherIds: z.array(documentIdSchema).max(MAX_BATCH_TEACHER_COUNT, 'too_many_teachers'),
    }),
  },
  enrolStudent: { access: ['admin'], requestSchema: enrolmentSchema },
  unenrolStudent: { access: ['admin'], requestSchema: enrolmentSchema },
  enrolContacts: {
    access: ['admin'],
    requestSchema: z.object({
      batchId: documentIdSchema,
      // Not trimmed: leading blank lines count towards the reported line numbers.
      text: z.string().max(MAX_CONTACT_LIST_LENGTH, 'too_long').regex(/\S/, 'required'),
    }),
  },
  setRole: {
    access: ['admin'],
    requestSchema: z.object({ userId: documentIdSchema, role: z.enum(ROLES) }),
  },
} as const satisfies CallableContracts;

export type EnrolmentRefusal = 'not_student' | 'batch_full' | 'user_batch_limit';
export type EnrolmentOutcome = 'enrolled' | 'already_enrolled' | EnrolmentRefusal;

export interface ContactEnrolmentResult {
  lineNumber: number;
  text: string;
  name: string | null;
  outcome: EnrolmentOutcome | 'invalid_contact' | 'no_account' | 'duplicate';
}

export interface AdminResponses {
  enrolContacts: { results: ContactEnrolmentResult[] };
}

export type AdminErrorCode =
  | EnrolmentRefusal
  | 'not_teacher'
  | 'course_inactive'
  | 'too_many_contacts'
  | 'last_admin'
  | 'role_in_use';
