import { getPartnerRole, isThreadReadOnly, THREAD_FIELDS } from '@lamplight/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader, StateView, wrapInScrollContent } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { describePartner } from './describePartner';
import { MessageComposer } from './MessageComposer';
import { MessageList, MessageSkeleton } from './MessageList';
import { useChatRole } from './useChatRole';
import { useChatThread } from './useChatThread';
import { WardPerformanceButton } from './WardPerformanceButton';

export function ChatThreadScreen({ route }: ScreenProps<'ChatThread'>): ReactNode {
  const { threadId, partnerName } = route.params;
  const { t } = useTranslation();
  const role = useChatRole();
  const partnerRole = getPartnerRole(role);
  const { thread, timeline, sendMessage } = useChatThread(threadId);

  return (
    <Screen
      hasGradient={false}
      offlineMessage={t('chat.offline')}
      header={
        <ScreenHeader
          title={thread?.[THREAD_FIELDS[partnerRole].name] ?? partnerName}
          subtitle={thread ? describePartner(t, thread, role) : t(`common.roles.${partnerRole}`)}
          actions={thread && <WardPerformanceButton thread={thread} />}
        />
      }
      footer={
        <MessageComposer
          isReadOnly={thread !== null && isThreadReadOnly(thread)}
          onSend={sendMessage}
        />
      }
    >
      <StateView
        state={timeline.state}
        skeleton={<MessageSkeleton count={5} />}
        empty={{
          icon: MessageCircle,
          title: t('chat.empty.thread.title'),
          message: t('chat.empty.thread.message'),
        }}
        wrapPlaceholder={wrapInScrollContent}
      >
        {entries => (
          <MessageList entries={entries} hasMore={timeline.hasMore} loadMore={timeline.loadMore} />
        )}
      </StateView>
    </Screen>
  );
}
