import type { Doubt, DoubtReply } from '@lamplight/domain';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, StateView, Text } from '../../../components';
import { UnsentStatus } from '../../../components/attachments/UnsentItem';
import { getLoadedData, mapLoadState } from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOfflineCopy } from '../../../hooks/useOfflineCopy';
import { useOutboxItems } from '../../../hooks/useOutbox';
import { usePagedSubscription } from '../../../hooks/useSubscription';
import { useProfile } from '../../../hooks/useUserScope';
import { doubtReplySender } from '../../../store/outbox/studySenders';
import { ReplyBubble } from './ReplyBubble';

function SentReply({ reply }: { reply: DoubtReply }): ReactNode {
  const { formatDateTime } = useFormatters();
  const isOwn = reply.authorId === useProfile().id;
  return (
    <ReplyBubble
      authorName={isOwn ? undefined : reply.authorName}
      text={reply.text}
      image={reply.imageUrl === null ? undefined : { url: reply.imageUrl }}
    >
      <Text variant="caption" color="textSecondary" align="right">
        {formatDateTime(reply.createdAt)}
      </Text>
    </ReplyBubble>
  );
}

interface ReplyListProps {
  doubt: Doubt;
  /** Called when the last reply changes, the first load included. */
  onLastReplyChange: () => void;
}

export function ReplyList({ doubt, onLastReplyChange }: ReplyListProps): ReactNode {
  const { t } = useTranslation();
  const { doubts } = useServices();
  const unsentItems = useOutboxItems(doubtReplySender, doubt.id);
  const page = usePagedSubscription(['doubtReplies', doubt.id], maxCount =>
    doubts.subscribeToReplies(doubt, maxCount),
  );
  // Firestore reports a reply before the server has accepted it.
  const state = mapLoadState(useOfflineCopy(`doubtReplies/${doubt.id}`, page.state), replies =>
    replies.filter(reply => !unsentItems.some(item => item.id === reply.id)).reverse(),
  );

  // Deleting a teacher deletes their replies, and leaves the doubt's status.
  const isAnswerDeleted = doubt.status === 'answered' && getLoadedData(page.state)?.length === 0;

  const lastReplyId = (unsentItems.at(-1) ?? getLoadedData(state)?.at(-1))?.id;
  const reportChange = useEffectEvent(onLastReplyChange);
  useEffect(() => {
    if (lastReplyId !== undefined) {
      reportChange();
    }
  }, [lastReplyId]);

  return (
    <>
      {isAnswerDeleted && <Notice message={t('doubts.thread.answerDeleted')} />}
      {page.hasMore && (
        <Button variant="text" label={t('doubts.thread.earlier')} onPress={page.loadMore} />
      )}
      {getLoadedData(state)?.length !== 0 && (
        <StateView state={state} isCompact>
          {replies => replies.map(reply => <SentReply key={reply.id} reply={reply} />)}
        </StateView>
      )}
      {unsentItems.map(item => {
        const [photo] = item.attachments;
        return (
          <ReplyBubble
            key={item.id}
            text={item.payload.text}
            image={photo && { url: null, localPath: photo.file?.path }}
          >
            <UnsentStatus item={item} />
          </ReplyBubble>
        );
      })}
    </>
  );
}
