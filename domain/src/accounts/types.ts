import type { NotificationCategory } from '../notifications/types';

export const ROLES = ['student', 'parent', 'teacher', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** Roles that only an admin grants, and that the ID token carries as the `role` claim. */
export function isStaffRole(role: Role): boolean {
  return role === 'teacher' || role === 'admin';
}

export const EXAM_TARGETS = ['norcet', 'rrb', 'dsssb', 'cho', 'state', 'other'] as const;
export type ExamTarget = (typeof EXAM_TARGETS)[number];

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The fields of `users/{uid}` that its owner may write. */
export interface EditableProfile {
  name: string;
  examTarget: ExamTarget | null;
  language: Language;
  pushEnabled: boolean;
  mutedCategories: NotificationCategory[];
}

/** `users/{uid}` */
export interface UserProfile extends EditableProfile {
  id: string;
  role: Role;
  createdAt: number;
  deletionRequestedAt: number | null;
  /** Set when deletion starts. Rules and callables refuse a blocked account. */
  isBlocked: boolean;
  /** Set when the user loses the teacher role. */
  isFormerTeacher?: boolean;
  /** The batches that a student is enrolled in, or that a teacher teaches. */
  batchIds: string[];
  courseIds: string[];
  wardIds: string[];
  wardBatchIds: string[];
}

/** `contactDetails/{uid}`: the admin-only directory entry. */
export interface ContactDetails {
  id: string;
  name: string;
  role: Role;
  phone: string | null;
  email: string | null;
  /** Maps each search token to `name`, so that ordering by one token filters and sorts. */
  namesByToken: Record<string, string>;
}
