import { ANNOUNCEMENT_CATEGORIES, isStaffRole, type AnnouncementCategory } from '@lamplight/domain';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  ItemList,
  PillGroup,
  Screen,
  ScreenHeader,
  type EmptyStateProps,
} from '../../components';
import { TextCardSkeleton } from '../../components/study/TextCardSkeleton';
import { useProfile } from '../../hooks/useUserScope';
import type { ScreenProps } from '../../navigation/types';
import { AnnouncementCard } from './AnnouncementCard';
import { CATEGORY_STYLES } from './categoryStyles';
import { useAnnouncements } from './useAnnouncements';

export function AnnouncementsScreen({ navigation }: ScreenProps<'Announcements'>): ReactNode {
  const { t } = useTranslation();
  const canPost = isStaffRole(useProfile().role);
  const [filter, setFilter] = useState<AnnouncementCategory | 'all'>('all');
  const announcements = useAnnouncements(filter === 'all' ? null : filter);
  const openEditor = () => navigation.navigate('NewAnnouncement');

  const empty: EmptyStateProps =
    filter === 'all'
      ? {
          icon: Megaphone,
          title: t('announcements.empty.title'),
          message: t(canPost ? 'announcements.empty.author' : 'announcements.empty.reader'),
          action: canPost
            ? { label: t('announcements.new'), icon: Plus, onPress: openEditor }
            : undefined,
        }
      : {
          icon: CATEGORY_STYLES[filter].icon,
          title: t('announcements.empty.categoryTitle'),
          message: t('announcements.empty.categoryMessage'),
        };

  return (
    <Screen
      header={
        <>
          <ScreenHeader
            title={t('announcements.title')}
            actions={
              canPost && (
                <IconButton
                  icon={Plus}
                  tone="primary"
                  accessibilityLabel={t('announcements.new')}
                  onPress={openEditor}
                />
              )
            }
          />
          <PillGroup<AnnouncementCategory | 'all'>
            options={[
              { value: 'all', label: t('common.all') },
              ...ANNOUNCEMENT_CATEGORIES.map(value => ({
                value,
                label: t(`announcements.categories.${value}`),
              })),
            ]}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <ItemList
        {...announcements}
        skeleton={<TextCardSkeleton />}
        renderItem={announcement => <AnnouncementCard announcement={announcement} />}
        empty={empty}
      />
    </Screen>
  );
}
