import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components';
import { NotificationBell } from '../notifications/NotificationBell';
import { ChatThreadList } from './ChatThreadList';

export function ChatListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Chat')} actions={<NotificationBell />} />}
      offlineMessage={t('chat.offline')}
    >
      <ChatThreadList />
    </Screen>
  );
}
