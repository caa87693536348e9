import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateView } from '../../components';
import { mapLoadState } from '../../hooks/loadState';
import { ConversationRow } from './ConversationRow';
import { useConversations } from './useConversations';

/** The teachers of a ward's batches, each with their latest message. */
export function WardTeacherRows({ batchIds }: { batchIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const state = mapLoadState(useConversations().state, conversations =>
    conversations.filter(({ batches }) => batches.some(batch => batchIds.includes(batch.id))),
  );

  return (
    <StateView
      isCompact
      state={state}
      empty={{
        icon: MessageCircle,
        title: t('chat.empty.parent.title'),
        message: t('chat.empty.parent.message'),
      }}
    >
      {conversations =>
        conversations.map(conversation => (
          <ConversationRow key={conversation.id} conversation={conversation} isCompact />
        ))
      }
    </StateView>
  );
}
