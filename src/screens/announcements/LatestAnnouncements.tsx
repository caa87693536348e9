import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeader, StateView } from '../../components';
import { useTimeAgoFormatter } from '../../hooks/useTimeAgoFormatter';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useUserScope';
import { CATEGORY_STYLES } from './categoryStyles';
import { useAnnouncements } from './useAnnouncements';

const LATEST_COUNT = 3;

export function LatestAnnouncements(): ReactNode {
  const { t } = useTranslation();
  const formatTimeAgo = useTimeAgoFormatter();
  const { navigate } = useMainNavigation();
  const isTeacher = useProfile().role === 'teacher';
  const { state } = useAnnouncements(null, LATEST_COUNT);

  return (
    <>
      <SectionHeader
        title={t('announcements.title')}
        action={{ label: t('common.seeAll'), onPress: () => navigate('Announcements') }}
      />
      <RowGroup>
        <StateView
          isCompact
          state={state}
          empty={{
            icon: Megaphone,
            title: t('announcements.empty.title'),
            message: t(isTeacher ? 'announcements.empty.author' : 'announcements.empty.reader'),
          }}
        >
          {announcements =>
            announcements.map(({ id, category, title, createdAt }) => (
              <ListRow
                key={id}
                {...CATEGORY_STYLES[category]}
                title={title}
                subtitle={`${t(`announcements.categories.${category}`)} · ${formatTimeAgo(createdAt)}`}
                onPress={() => navigate('Announcement', { announcementId: id })}
              />
            ))
          }
        </StateView>
        {isTeacher && (
          <ListRow
            icon={Plus}
            tone="primary"
            title={t('announcements.new')}
            onPress={() => navigate('NewAnnouncement')}
          />
        )}
      </RowGroup>
    </>
  );
}
