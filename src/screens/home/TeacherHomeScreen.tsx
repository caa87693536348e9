import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, RowGroup, Screen, ScrollContent, SectionHeader } from '../../components';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useUserScope';
import { LatestAnnouncements } from '../announcements/LatestAnnouncements';
import { UngradedSubmissionsRow } from '../assignments/UngradedSubmissionsRow';
import { TeacherTestRows } from '../authoring/TeacherTestRows';
import { UnreadChatRow } from '../chat/UnreadChatRow';
import { TodayClasses } from '../classes/TodayClasses';
import { OpenDoubtsRow } from '../doubts/OpenDoubtsRow';
import { HomeHeader } from './HomeHeader';
import { Shortcuts } from './Shortcuts';

export function TeacherHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { batchIds } = useProfile();

  return (
    <Screen header={<HomeHeader />}>
      <ScrollContent>
        {batchIds.length === 0 && (
          <Notice title={t('home.unassigned.title')} message={t('home.unassigned.message')} />
        )}
        <TodayClasses />
        <Shortcuts
          shortcuts={[
            {
              label: t('home.material'),
              icon: BookOpen,
              tone: 'info',
              onPress: () => navigate('Material'),
            },
            {
              label: t('home.assignments'),
              icon: NotebookPen,
              tone: 'flagged',
              onPress: () => navigate('Assignments'),
            },
            {
              label: t('home.performance'),
              icon: ChartLine,
              tone: 'success',
              onPress: () => navigate('BatchPerformance'),
            },
          ]}
        />
        <SectionHeader title={t('home.waiting')} />
        <RowGroup>
          <OpenDoubtsRow />
          <UngradedSubmissionsRow />
          <UnreadChatRow />
          <TeacherTestRows />
        </RowGroup>
        <LatestAnnouncements />
      </ScrollContent>
    </Screen>
  );
}
