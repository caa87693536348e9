import type { FeedItem } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Circle, Column, IconCircle, Row, Text } from '../../components';
import { useOpenFeedItem } from '../../hooks/useFeedItems';
import { useFormatters } from '../../hooks/useFormatters';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { describeFeedItem } from '../../i18n/describeFeedItem';
import { getFeedItemRoute } from '../../navigation/getFeedItemRoute';
import { getKindStyle } from './notificationStyles';

export function FeedItemCard({ item }: { item: FeedItem }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useMainNavigation();
  const openItem = useOpenFeedItem();
  const { headline, title, detail } = describeFeedItem(t, formatters, item);
  const time = formatters.formatTime(item.createdAt);
  const labelParts = [item.read ? '' : t('notifications.filters.unread'), headline, title, detail];
  // An item that opens no screen must show its whole text here.
  const maxLineCount = getFeedItemRoute(item) === null ? undefined : 2;

  function handlePress(): void {
    // The second press of a double tap would push the screen again.
    if (navigation.isFocused()) {
      openItem(item);
    }
  }

  return (
    <Card
      variant={item.read ? 'plain' : 'outlined'}
      accessibilityLabel={[...labelParts, time].filter(Boolean).join(', ')}
      onPress={handlePress}
    >
      <Row gap="md" align="flex-start">
        <IconCircle {...getKindStyle(item.kind)} />
        <Column gap="none" fill>
          <Row>
            <Text
              variant="caption"
              weight="medium"
              color={item.read ? 'textSecondary' : 'accent'}
              fill
            >
              {headline}
            </Text>
            <Text variant="caption" color="textSecondary">
              {time}
            </Text>
            {!item.read && <Circle size={8} color="alert" />}
          </Row>
          <Text
            variant="label"
            weight={item.read ? 'medium' : 'semibold'}
            numberOfLines={maxLineCount}
          >
            {title}
          </Text>
          {detail !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
              {detail}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
