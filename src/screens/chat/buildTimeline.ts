import { getIndiaDayStart, type Message } from '@lamplight/domain';
import type { OutboxItem } from '../../store/outbox';
import type { MessagePayload } from '../../store/outbox/chatSenders';

export interface TimelineEntry {
  id: string;
  text: string;
  sentAt: number;
  isOwn: boolean;
  /** Set until the server has accepted the message. */
  unsentItem: OutboxItem | null;
  /** The partner has read this own message. */
  isSeen: boolean;
  /** A day separator precedes this entry. */
  startsDay: boolean;
}

interface TimelineSources {
  userId: string;
  /** The newest is first. */
  messages: Message[];
  /** The oldest is first. */
  unsentItems: OutboxItem<MessagePayload>[];
  partnerReadAt: number;
}

/** Merges stored and unsent messages. The newest entry is first. */
export function buildTimeline({
  userId,
  messages,
  unsentItems,
  partnerReadAt,
}: TimelineSources): TimelineEntry[] {
  const unsentEntries = unsentItems.map(item => ({
    id: item.id,
    text: item.payload.text,
    sentAt: item.createdAt,
    isOwn: true,
    unsentItem: item,
    isSeen: false,
  }));
  // Firestore reports a write to its listeners before the server has accepted it.
  const storedEntries = messages
    .filter(message => !unsentItems.some(item => item.id === message.id))
    .map(({ id, text, sentAt, senderId }) => ({
      id,
      text,
      sentAt,
      isOwn: senderId === userId,
      unsentItem: null,
      // partnerReadAt has whole milliseconds, and sentAt has microseconds.
      isSeen: senderId === userId && Math.floor(sentAt) <= partnerReadAt,
    }));

  return [...unsentEntries.reverse(), ...storedEntries].map((entry, index, entries) => {
    const olderEntry = entries[index + 1];
    const startsDay =
      olderEntry === undefined ||
      getIndiaDayStart(olderEntry.sentAt) < getIndiaDayStart(entry.sentAt);
    return { ...entry, startsDay };
  });
}
