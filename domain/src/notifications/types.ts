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
  assignment_graded: 'study',
  doubt_asked: 'study',
  doubt_answered: 'study',
  // refId: the announcement, course or batch
  announcement_posted: 'announcements',
  course_added: 'announcements',
  batch_enrolled: 'announcements',
  // refId: the chat thread, or the student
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
  /** When the class starts, the test opens, or the assignment or invoice is due. */
  eventAt?: number;
  /** The number of classes in a series. */
  count?: number;
  amountPaise?: number;
}

export type NotificationAudience =
  | { type: 'users'; userIds: string[] }
  | { type: 'batch_students'; batchIds: string[] }
  | { type: 'batch_students_and_parents'; batchIds: string[] }
  | { type: 'course_students'; courseId: string }
  | { type: 'all_students' };

/** `notificationEvents/{id}`: one request to the fan-out. */
export interface NotificationEvent {
  /** Derived from the cause, so that a repeated event adds no duplicate. */
  id: string;
  audience: NotificationAudience;
  content: NotificationContent;
}
