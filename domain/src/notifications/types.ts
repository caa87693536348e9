export const NOTIFICATION_CATEGORIES = [
  'classes',
  'tests',
  'study',
  'announcements',
  'messages',
  'fees',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const NOTIFICATION_CATEGORY_BY_KIND = {
  // refId: the session (the first session of a series)
  class_scheduled: 'classes',
  class_changed: 'classes',
  class_cancelled: 'classes',
  class_starting_soon: 'classes',
  class_live: 'classes',
  recording_ready: 'classes',
  // refId: the test
  test_published: 'tests',
  ranks_published: 'tests',
  test_regraded: 'tests',
  // refId: the material, assignment or doubt
  material_added: 'study',
  material_updated: 'study',
  assignment_created: 'study',
  assignment_rescheduled: 'study',
  assignment_graded: 'study',
  doubt_asked: 'study',
  doubt_answered: 'study',
  // refId: the announcement, course or batch
  announcement_posted: 'announcements',
  course_added: 'announcements',
  batch_enrolled: 'announcements',
  // refId: the chat thread, or the parent
  message_received: 'messages',
  parent_linked: 'messages',
  // refId: the invoice
  invoice_issued: 'fees',
  payment_succeeded: 'fees',
  payment_failed: 'fees',
} as const satisfies Record<string, NotificationCategory>;
export type NotificationKind = keyof typeof NOTIFICATION_CATEGORY_BY_KIND;

/** Language-independent content. The app builds the sentence in the reader's language. */
export interface NotificationContent {
  kind: NotificationKind;
  refId: string;
  /** The title or name of the referenced item. */
  title: string;
  /** An excerpt of user-written text. */
  body?: string;
  /** When the class starts, the test opens, the assignment or invoice is due, or the message was sent. */
  eventAt?: number;
  /** The number of classes in a series. */
  count?: number;
  amountPaise?: number;
  /** The student whom the item concerns. Deleting that student deletes the item. */
  studentId?: string;
  /** The user whose name or text the item quotes. Deleting that user deletes the item. */
  authorId?: string;
}

/** In the `…_and_parents` audiences, a parent receives one item for each ward. */
export type NotificationAudience =
  | { type: 'users'; userIds: string[] }
  | { type: 'students_and_parents'; studentIds: string[] }
  | { type: 'batch_students'; batchIds: string[] }
  | { type: 'batch_students_and_parents'; batchIds: string[] }
  /** The students, their parents and the teachers, with one item each. */
  | { type: 'batch_members'; batchIds: string[]; excludedUserId: string }
  | { type: 'course_students'; courseId: string }
  | { type: 'all_students' };

/** `notificationEvents/{id}`: one request to the fan-out, which deletes it after delivery. */
export interface NotificationEvent {
  /** Derived from the cause, so that a repeated event adds no duplicate. */
  id: string;
  audience: NotificationAudience;
  content: NotificationContent & {
    /** Gives each item the refId `{refId}_{studentId}`, for an event with a document per student. */
    isRefPerStudent?: boolean;
  };
}

/** `notifications/{id}`: an item of one user's feed. It is also the payload of a push message. */
export interface FeedItem extends NotificationContent {
  id: string;
  userId: string;
  /** In a parent's feed, the name of the ward with `studentId`. */
  wardName?: string;
  read: boolean;
  createdAt: number;
}
