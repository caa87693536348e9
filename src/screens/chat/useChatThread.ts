import {
  getPartnerRole,
  MESSAGE_PAGE_SIZE,
  parseThreadId,
  THREAD_FIELDS,
  type ChatThread,
} from '@lamplight/domain';
import { useEffect } from 'react';
import { getLoadedData } from '../../hooks/loadState';
import { useIsOnline, useServices } from '../../hooks/useAppScope';
import { useIsScreenVisible, useReadFeedItems } from '../../hooks/useFeedItems';
import { useOfflineCopy } from '../../hooks/useOfflineCopy';
import { useOutbox, useOutboxItems } from '../../hooks/useOutbox';
import { useSubscription, type PagedState } from '../../hooks/useSubscription';
import { useUserScope } from '../../hooks/useUserScope';
import { messageSender } from '../../store/outbox/chatSenders';
import { buildTimeline, type TimelineEntry } from './buildTimeline';
import { useCachedPages } from './useCachedPages';
import { useChatRole } from './useChatRole';

interface OpenThread {
  /** Null while it loads, and until the first message has been sent. */
  thread: ChatThread | null;
  timeline: PagedState<TimelineEntry>;
  sendMessage: (text: string) => void;
}

function useMarkThreadRead(threadId: string, thread: ChatThread | null): void {
  const { callFunction } = useServices();
  const unreadField = THREAD_FIELDS[useChatRole()].unread;
  const isOnline = useIsOnline();
  const shouldMark = useIsScreenVisible() && isOnline && (thread?.[unreadField] ?? 0) > 0;
  const lastMessageAt = thread?.lastMessageAt;

  useReadFeedItems(threadId);
  useEffect(() => {
    if (shouldMark) {
      // After a failure the count stays, and the next visit or message tries again.
      callFunction('markThreadRead', { threadId }).catch(() => undefined);
    }
  }, [callFunction, threadId, shouldMark, lastMessageAt]);
}

export function useChatThread(threadId: string): OpenThread {
  const { services, userId } = useUserScope();
  const role = useChatRole();
  const outbox = useOutbox();
  const participants = parseThreadId(threadId, userId, role);

  const threadState = useOfflineCopy(
    `chatThread/${threadId}`,
    useSubscription([threadId], () => services.chat.subscribeToThread(participants)),
  );
  const thread = getLoadedData(threadState) ?? null;
  useMarkThreadRead(threadId, thread);

  const { state, ...paging } = useCachedPages(
    `messages/${threadId}`,
    maxCount => services.chat.subscribeToMessages(participants, maxCount),
    MESSAGE_PAGE_SIZE,
  );
  const entries = buildTimeline({
    userId,
    messages: getLoadedData(state) ?? [],
    unsentItems: useOutboxItems(messageSender, threadId),
    partnerReadAt: thread?.[THREAD_FIELDS[getPartnerRole(role)].readAt] ?? 0,
  });
  // Unsent messages show even when the stored ones cannot be loaded.
  const hasContent = state.status === 'content' || entries.length > 0;

  return {
    thread,
    timeline: { ...paging, state: hasContent ? { status: 'content', data: entries } : state },
    sendMessage: text =>
      outbox.enqueue(messageSender, { queueId: threadId, payload: { ...participants, text } }),
  };
}
