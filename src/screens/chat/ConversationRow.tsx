import { getIndiaDayStart, THREAD_FIELDS, type ChatThread } from '@lamplight/domain';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Column, CountBadge, Row, RowContainer, Text, Touchable } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useOutboxItems } from '../../hooks/useOutbox';
import { useUserScope } from '../../hooks/useUserScope';
import type { OutboxItem } from '../../store/outbox';
import { messageSender, type MessagePayload } from '../../store/outbox/chatSenders';
import { spacing } from '../../theme';
import { describePartner } from './describePartner';
import { useChatRole } from './useChatRole';
import type { Conversation } from './useConversations';

function describeLastMessage(
  t: TFunction,
  userId: string,
  thread: ChatThread | null,
  unsentItem: OutboxItem<MessagePayload> | undefined,
): string {
  if (unsentItem) {
    const status = unsentItem.failure ? 'failed' : 'pending';
    return `${t(`chat.statuses.${status}`)}: ${unsentItem.payload.text}`;
  }
  if (thread === null) {
    return t('chat.startChat');
  }
  return thread.lastSenderId === userId
    ? t('chat.ownExcerpt', { text: thread.lastMessageExcerpt })
    : thread.lastMessageExcerpt;
}

interface ConversationRowProps {
  conversation: Conversation;
  /** Omits the line about wards, where the screen already names the ward. */
  isCompact?: boolean;
}

export function ConversationRow({ conversation, isCompact }: ConversationRowProps): ReactNode {
  const { id: threadId, partnerName, thread, batches } = conversation;
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { navigate } = useMainNavigation();
  const { userId, serverClock } = useUserScope();
  const role = useChatRole();
  const [unsentItem] = useOutboxItems(messageSender, threadId);

  const unreadCount = thread?.[THREAD_FIELDS[role].unread] ?? 0;
  const lastMessage = describeLastMessage(t, userId, thread, unsentItem);
  const relation = thread
    ? describePartner(t, thread, role)
    : batches.map(batch => batch.name).join(', ');
  const isToday = (thread?.lastMessageAt ?? 0) >= getIndiaDayStart(serverClock.getTime());
  const labelParts = [
    partnerName,
    relation,
    unreadCount > 0 && t('chat.unreadCount', { count: unreadCount }),
    lastMessage,
  ];

  return (
    <RowContainer>
      <Touchable
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigate('ChatThread', { threadId, partnerName })}
        style={styles.row}
      >
        <Avatar name={partnerName} />
        <Column gap="none" fill>
          <Row>
            <Text variant="label" numberOfLines={1} fill>
              {partnerName}
            </Text>
            {thread && (
              <Text variant="caption" color="textSecondary">
                {(isToday ? formatTime : formatDate)(thread.lastMessageAt)}
              </Text>
            )}
          </Row>
          {!isCompact && relation !== '' && (
            <Text variant="caption" color="accent" numberOfLines={1}>
              {relation}
            </Text>
          )}
          <Row>
            <Text
              variant={isCompact ? 'caption' : 'bodySmall'}
              color={unsentItem?.failure ? 'error' : unreadCount > 0 ? 'text' : 'textSecondary'}
              numberOfLines={1}
              fill
            >
              {lastMessage}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Touchable>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
