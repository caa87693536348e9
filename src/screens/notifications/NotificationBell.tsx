import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { MAX_UNREAD_COUNT, useUnreadCount } from './useUnreadCount';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const unreadCount = useUnreadCount();
  const total = unreadCount < MAX_UNREAD_COUNT ? unreadCount : `${MAX_UNREAD_COUNT - 1}+`;

  return (
    <IconButton
      icon={Bell}
      accessibilityLabel={
        unreadCount === 0 ? t('notifications.title') : t('notifications.bell', { total })
      }
      badgeCount={unreadCount}
      onPress={() => navigate('Notifications')}
    />
  );
}
