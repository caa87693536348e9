import type { UserProfile } from '../accounts/types';
import type { ChatParticipants, ChatRole, ChatThread } from './types';

/** The names of the ChatThread fields that belong to each role. */
export const THREAD_FIELDS = {
  parent: { id: 'parentId', name: 'parentName', unread: 'unreadParent', readAt: 'parentReadAt' },
  teacher: {
    id: 'teacherId',
    name: 'teacherName',
    unread: 'unreadTeacher',
    readAt: 'teacherReadAt',
  },
} as const satisfies Record<ChatRole, Record<string, keyof ChatThread>>;

export function getThreadId({ parentId, teacherId }: ChatParticipants): string {
  return `${parentId}_${teacherId}`;
}

/** The inverse of `getThreadId`. User IDs may contain `_`, so it needs one participant's ID. */
export function parseThreadId(threadId: string, userId: string, role: ChatRole): ChatParticipants {
  return role === 'parent'
    ? { parentId: userId, teacherId: threadId.slice(userId.length + 1) }
    : { parentId: threadId.slice(0, -userId.length - 1), teacherId: userId };
}

export function getPartnerRole(role: ChatRole): ChatRole {
  return role === 'parent' ? 'teacher' : 'parent';
}

/** Returns those of a parent's `wards` who are enrolled in a batch that `teacher` teaches. */
export function selectTaughtWards(wards: UserProfile[], teacher: UserProfile): UserProfile[] {
  const taughtBatchIds = teacher.role === 'teacher' ? teacher.batchIds : [];
  return wards.filter(
    ward => !ward.isBlocked && ward.batchIds.some(batchId => taughtBatchIds.includes(batchId)),
  );
}

export function isThreadReadOnly(thread: ChatThread): boolean {
  return thread.wardIds.length === 0;
}
