import type { FeedItem } from '@lamplight/domain';
import type { MainRoutes } from './types';

export type MainRoute = {
  [Name in keyof MainRoutes]: { name: Name; params: MainRoutes[Name] };
}[keyof MainRoutes];

/** Returns the screen that `item` opens, or null when its text says everything. */
export function getFeedItemRoute({ kind, refId, title, studentId }: FeedItem): MainRoute | null {
  switch (kind) {
    case 'class_scheduled':
    case 'class_changed':
    case 'class_cancelled':
    case 'class_starting_soon':
    case 'class_live':
    case 'recording_ready':
      return { name: 'ClassDetail', params: { sessionId: refId } };
    case 'test_published':
      return { name: 'TestInstructions', params: { testId: refId } };
    case 'ranks_published':
    case 'test_regraded':
      return { name: 'Result', params: { testId: refId, studentId } };
    case 'material_added':
    case 'material_updated':
      return { name: 'MaterialViewer', params: { materialId: refId } };
    case 'assignment_created':
    case 'assignment_rescheduled':
    case 'assignment_graded':
      return { name: 'Assignment', params: { assignmentId: refId } };
    case 'doubt_asked':
    case 'doubt_answered':
      return { name: 'Doubt', params: { doubtId: refId } };
    case 'announcement_posted':
      return { name: 'Announcement', params: { announcementId: refId } };
    case 'message_received':
      return { name: 'ChatThread', params: { threadId: refId, partnerName: title } };
    case 'invoice_issued':
    case 'payment_succeeded':
    case 'payment_failed':
      return { name: 'Invoice', params: { invoiceId: refId } };
    case 'batch_enrolled':
      return { name: 'Tabs', params: { screen: 'Classes' } };
    case 'course_added':
    case 'parent_linked':
      return null;
  }
}
