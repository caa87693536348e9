export const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGE_PAGE_SIZE = 30;

export type ChatRole = 'parent' | 'teacher';

export interface ChatParticipants {
  parentId: string;
  teacherId: string;
}

/** `chatThreads/{parentId}_{teacherId}`. The server creates it for the first message. */
export interface ChatThread extends ChatParticipants {
  id: string;
  parentName: string;
  teacherName: string;
  /** The parent's wards whom the teacher teaches. The thread is read-only when there are none. */
  wardIds: string[];
  /** In the order of `wardIds`. */
  wardNames: string[];
  lastMessageAt: number;
  lastMessageExcerpt: string;
  lastSenderId: string;
  unreadParent: number;
  unreadTeacher: number;
  /** The `sentAt` up to which the parent has read. */
  parentReadAt: number;
  teacherReadAt: number;
}

/** `messages/{id}` */
export interface Message extends ChatParticipants {
  id: string;
  threadId: string;
  senderId: string;
  text: string;
  /** Stored as a server timestamp. */
  sentAt: number;
}
