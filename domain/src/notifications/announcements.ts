import { z } from 'zod';
import type { UserProfile } from '../accounts/types';
import { createRequiredTextSchema, documentIdSchema, MAX_TITLE_LENGTH } from '../validation';

export const ANNOUNCEMENT_CATEGORIES = [
  'general',
  'exam_date',
  'special_class',
  'event',
  'course',
] as const;
export type AnnouncementCategory = (typeof ANNOUNCEMENT_CATEGORIES)[number];

export const MAX_ANNOUNCEMENT_LENGTH = 4000;
export const MAX_ANNOUNCEMENT_BATCH_COUNT = 200;

/** `announcements/{id}` */
export interface Announcement {
  id: string;
  batchIds: string[];
  /** In the order of `batchIds`. */
  batchNames: string[];
  category: AnnouncementCategory;
  title: string;
  body: string;
  /** Null, like `authorName`, once the author's account is deleted. */
  authorId: string | null;
  authorName: string | null;
  createdAt: number;
  editedAt: number | null;
}

export const announcementSchema = z.object({
  announcementId: documentIdSchema,
  batchIds: z
    .array(documentIdSchema)
    .min(1, 'announcement_needs_batch')
    .max(MAX_ANNOUNCEMENT_BATCH_COUNT),
  category: z.enum(ANNOUNCEMENT_CATEGORIES),
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  body: createRequiredTextSchema(MAX_ANNOUNCEMENT_LENGTH),
});

/** A teacher's right to edit ends with their membership of any of the batches. */
export function canEditAnnouncement(
  user: UserProfile,
  { authorId, batchIds }: Announcement,
): boolean {
  const teachesBatches =
    user.role === 'teacher' && batchIds.every(batchId => user.batchIds.includes(batchId));
  return authorId === user.id && (user.role === 'admin' || teachesBatches);
}
