import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatWaitingCount,
  MAX_WAITING_COUNT,
  WaitingWorkRow,
} from '../../components/study/WaitingWorkRow';
import { mapLoadState } from '../../hooks/loadState';
import { useTimeAgoFormatter } from '../../hooks/useTimeAgoFormatter';
import { useSubscription } from '../../hooks/useSubscription';
import { useUserScope } from '../../hooks/useUserScope';

export function UnreadChatRow(): ReactNode {
  const { t } = useTranslation();
  const formatTimeAgo = useTimeAgoFormatter();
  const { services, userId } = useUserScope();
  const state = useSubscription([userId], () =>
    services.chat.subscribeToUnreadThreads(userId, MAX_WAITING_COUNT),
  );

  return (
    <WaitingWorkRow
      state={mapLoadState(state, threads =>
        [...threads].sort((left, right) => left.lastMessageAt - right.lastMessageAt),
      )}
      section="chat"
      icon={MessageCircle}
      tone="success"
      emptyTitle={t('chat.home.none')}
      getText={(count, { parentName, lastMessageAt }) => ({
        title: t('chat.home.waiting', { count, total: formatWaitingCount(count) }),
        subtitle: `${parentName} · ${formatTimeAgo(lastMessageAt)}`,
      })}
    />
  );
}
