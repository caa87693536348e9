import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList } from '../../components';
import { getLoadedData } from '../../hooks/loadState';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useUserScope';
import { PushInvitation } from '../notifications/PushPermissionNotice';
import { ConversationRow } from './ConversationRow';
import { useChatRole } from './useChatRole';
import { useConversations } from './useConversations';

export function ChatThreadList(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { wardIds } = useProfile();
  const role = useChatRole();
  const conversations = useConversations();
  const hasThread = getLoadedData(conversations.state)?.some(({ thread }) => thread !== null);
  const needsWard = role === 'parent' && wardIds.length === 0;
  const emptyKey = needsWard ? 'noWards' : role;

  return (
    <ItemList
      {...conversations}
      header={hasThread && <PushInvitation />}
      renderItem={conversation => <ConversationRow conversation={conversation} />}
      empty={{
        icon: MessageCircle,
        title: t(`chat.empty.${emptyKey}.title`),
        message: t(`chat.empty.${emptyKey}.message`),
        action: needsWard
          ? {
              label: t('chat.empty.noWards.action'),
              icon: Plus,
              onPress: () => navigate('AddWard'),
            }
          : undefined,
      }}
    />
  );
}
