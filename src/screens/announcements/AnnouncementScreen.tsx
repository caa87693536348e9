import { canEditAnnouncement, type Announcement } from '@lamplight/domain';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  Column,
  Divider,
  ListRow,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '../../components';
import { AuthorMenu } from '../../components/study/AuthorMenu';
import { LoadedScreen } from '../../components/screen/LoadedScreen';
import { useServices } from '../../hooks/useAppScope';
import { useReadFeedItems } from '../../hooks/useFeedItems';
import { useFormatters } from '../../hooks/useFormatters';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useUserScope';
import type { ScreenProps } from '../../navigation/types';
import { CategoryBadge } from './AnnouncementCard';
import { useAnnouncement } from './useAnnouncements';

function AnnouncementMenu({ announcement }: { announcement: Announcement }): ReactNode {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const { navigate } = useMainNavigation();
  const profile = useProfile();
  const announcementId = announcement.id;
  const canEdit = canEditAnnouncement(profile, announcement);

  if (!canEdit && profile.role !== 'admin') {
    return null;
  }
  return (
    <AuthorMenu
      title={announcement.title}
      deleteMessage={t('announcements.deleteMessage')}
      onEdit={canEdit ? () => navigate('EditAnnouncement', { announcementId }) : undefined}
      deleteItem={() => callFunction('deleteAnnouncement', { announcementId })}
    />
  );
}

function AnnouncementDetails({ announcement }: { announcement: Announcement }): ReactNode {
  const { category, title, body, batchNames, createdAt, editedAt } = announcement;
  const { t } = useTranslation();
  const { formatDateTime, formatInlineDateTime } = useFormatters();
  const { role } = useProfile();
  const authorName = announcement.authorName ?? t('announcements.institute');

  return (
    <ScrollContent>
      <Card>
        <Row>
          <CategoryBadge category={category} />
        </Row>
        <Text variant="heading" role="heading" selectable>
          {title}
        </Text>
        <Row gap="md">
          <Avatar name={authorName} size={40} />
          <Column gap="none" fill>
            <Text variant="label">{authorName}</Text>
            <Text variant="caption" color="textSecondary">
              {formatDateTime(createdAt)}
            </Text>
          </Column>
        </Row>
        <Divider />
        <Text selectable>{body}</Text>
        {editedAt !== null && (
          <Text variant="caption" color="textSecondary">
            {t('announcements.edited', { time: formatInlineDateTime(editedAt) })}
          </Text>
        )}
      </Card>
      {role !== 'student' && (
        <ListRow
          icon={Users}
          tone="neutral"
          title={t('announcements.sentTo')}
          subtitle={batchNames.join(', ')}
        />
      )}
    </ScrollContent>
  );
}

export function AnnouncementScreen({ route }: ScreenProps<'Announcement'>): ReactNode {
  const { announcementId } = route.params;
  const { t } = useTranslation();
  const state = useAnnouncement(announcementId);
  useReadFeedItems(announcementId);

  return (
    <LoadedScreen title={t('announcements.single')} state={state}>
      {announcement => (
        <Screen
          header={
            <ScreenHeader
              title={t('announcements.single')}
              actions={<AnnouncementMenu announcement={announcement} />}
            />
          }
        >
          <AnnouncementDetails announcement={announcement} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
