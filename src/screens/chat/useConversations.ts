import {
  getPartnerRole,
  getThreadId,
  THREAD_FIELDS,
  type Batch,
  type ChatRole,
  type ChatThread,
} from '@lamplight/domain';
import { useTranslation } from 'react-i18next';
import { combineLoadStates, mapLoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useBatches } from '../../hooks/useBatches';
import { useOfflineCopy } from '../../hooks/useOfflineCopy';
import { useOutboxItems } from '../../hooks/useOutbox';
import type { PagedState } from '../../hooks/useSubscription';
import { useProfile } from '../../hooks/useUserScope';
import { messageSender } from '../../store/outbox/chatSenders';
import { useCachedPages } from './useCachedPages';
import { useChatRole } from './useChatRole';

const THREAD_PAGE_SIZE = 30;

/** A thread, or a teacher to whom the parent has not written yet. */
export interface Conversation {
  /** The thread's ID. */
  id: string;
  partnerName: string;
  thread: ChatThread | null;
  /** The ward batches that the partner teaches. Empty in a teacher's list. */
  batches: Batch[];
}

function buildConversations(
  userId: string,
  role: ChatRole,
  threads: ChatThread[],
  wardBatches: Batch[],
): Conversation[] {
  const conversations = new Map<string, Conversation>();
  for (const thread of threads) {
    const partnerName = thread[THREAD_FIELDS[getPartnerRole(role)].name];
    conversations.set(thread.id, { id: thread.id, partnerName, thread, batches: [] });
  }
  for (const batch of wardBatches) {
    for (const [teacherId, partnerName] of Object.entries(batch.teacherNames)) {
      const id = getThreadId({ parentId: userId, teacherId });
      const conversation = conversations.get(id) ?? { id, partnerName, thread: null, batches: [] };
      conversations.set(id, { ...conversation, batches: [...conversation.batches, batch] });
    }
  }
  return [...conversations.values()];
}

/** Keeps a failed message reachable when its thread does not exist and its partner is not listed. */
function addFailedConversations(
  conversations: Conversation[],
  failedThreadIds: string[],
  partnerName: string,
): Conversation[] {
  const unlistedIds = [...new Set(failedThreadIds)].filter(
    threadId => !conversations.some(({ id }) => id === threadId),
  );
  return [
    ...conversations,
    ...unlistedIds.map(id => ({ id, partnerName, thread: null, batches: [] })),
  ];
}

/** The threads by latest activity, followed by the other teachers of a parent's wards. */
export function useConversations(): PagedState<Conversation> {
  const { t } = useTranslation();
  const { chat } = useServices();
  const { id: userId, wardBatchIds } = useProfile();
  const role = useChatRole();
  const { state: threads, ...paging } = useCachedPages(
    'chatThreads',
    maxCount => chat.subscribeToThreads(userId, role, maxCount),
    THREAD_PAGE_SIZE,
  );
  const batches = useOfflineCopy('wardBatches', useBatches(wardBatchIds));
  const failedThreadIds = useOutboxItems(messageSender)
    .filter(item => item.failure)
    .map(item => item.queueId);

  return {
    ...paging,
    state: mapLoadState(combineLoadStates({ threads, batches }), data =>
      addFailedConversations(
        buildConversations(userId, role, data.threads, data.batches),
        failedThreadIds,
        t(`common.roles.${getPartnerRole(role)}`),
      ),
    ),
  };
}
