import { getIndiaDayStart, type FeedItem } from '@lamplight/domain';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  IconButton,
  ItemList,
  PillGroup,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../components';
import { getLoadedData } from '../../hooks/loadState';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { usePagedSubscription } from '../../hooks/useSubscription';
import { useUserScope } from '../../hooks/useUserScope';
import type { ScreenProps } from '../../navigation/types';
import type { FeedFilter } from '../../services/firebase/notifications';
import { FeedItemCard } from './FeedItemCard';
import { PushInvitation } from './PushPermissionNotice';
import { useUnreadCount } from './useUnreadCount';

const FILTERS: FeedFilter[] = ['all', 'unread'];

function FeedRow({ item, newerItem }: { item: FeedItem; newerItem?: FeedItem }): ReactNode {
  const { formatDay } = useFormatters();
  const startsDay =
    newerItem === undefined ||
    getIndiaDayStart(newerItem.createdAt) !== getIndiaDayStart(item.createdAt);
  return (
    <Column gap="sm">
      {startsDay && (
        <Text variant="label" color="textSecondary" role="heading">
          {formatDay(item.createdAt)}
        </Text>
      )}
      <FeedItemCard item={item} />
    </Column>
  );
}

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation();
  const { services, userId } = useUserScope();
  const [filter, setFilter] = useState<FeedFilter>('all');
  const feed = usePagedSubscription([userId, filter], maxCount =>
    services.notifications.subscribeToFeed(userId, filter, maxCount),
  );
  const items = getLoadedData(feed.state) ?? [];
  const hasUnread = useUnreadCount() > 0;
  const markAllRead = useAction(() => services.callFunction('markAllNotificationsRead', {}));

  return (
    <Screen
      header={
        <>
          <ScreenHeader
            title={t('notifications.title')}
            actions={
              <IconButton
                icon={Settings}
                accessibilityLabel={t('notifications.settings.title')}
                onPress={() => navigation.navigate('NotificationSettings')}
              />
            }
          />
          <Row justify="space-between" wrap>
            <PillGroup
              layout="wrap"
              options={FILTERS.map(value => ({
                value,
                label: t(`notifications.filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
            {hasUnread && (
              <Button
                variant="text"
                label={t('notifications.markAllRead')}
                isLoading={markAllRead.isPending}
                onPress={markAllRead.run}
              />
            )}
          </Row>
        </>
      }
    >
      <ItemList
        {...feed}
        header={feed.state.status === 'content' && <PushInvitation />}
        renderItem={(item, index) => <FeedRow item={item} newerItem={items[index - 1]} />}
        empty={{
          icon: filter === 'all' ? Bell : CheckCheck,
          tone: filter === 'all' ? 'primary' : 'success',
          title: t(`notifications.empty.${filter}.title`),
          message: t(`notifications.empty.${filter}.message`),
        }}
      />
    </Screen>
  );
}
