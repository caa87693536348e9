import type { Announcement } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Row, Text } from '../../components';
import { useTimeAgoFormatter } from '../../hooks/useTimeAgoFormatter';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { CATEGORY_STYLES } from './categoryStyles';

export function CategoryBadge({ category }: Pick<Announcement, 'category'>): ReactNode {
  const { t } = useTranslation();
  return <Badge {...CATEGORY_STYLES[category]} label={t(`announcements.categories.${category}`)} />;
}

export function AnnouncementCard({ announcement }: { announcement: Announcement }): ReactNode {
  const { id, category, title, body, authorName, createdAt } = announcement;
  const { t } = useTranslation();
  const formatTimeAgo = useTimeAgoFormatter();
  const { navigate } = useMainNavigation();
  const time = formatTimeAgo(createdAt);

  return (
    <Card
      gap="sm"
      accessibilityLabel={`${title}, ${t(`announcements.categories.${category}`)}, ${time}`}
      onPress={() => navigate('Announcement', { announcementId: id })}
    >
      <Row justify="space-between">
        <CategoryBadge category={category} />
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
      </Row>
      <Column gap="xs">
        <Text variant="subheading">{title}</Text>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
          {body}
        </Text>
      </Column>
      <Text variant="caption" weight="medium" numberOfLines={1}>
        {authorName ?? t('announcements.institute')}
      </Text>
    </Card>
  );
}
