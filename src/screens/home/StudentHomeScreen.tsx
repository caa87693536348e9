import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, RowGroup, Screen, ScrollContent, SectionHeader } from '../../components';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useUserScope';
import { LatestAnnouncements } from '../announcements/LatestAnnouncements';
import { DueAssignmentRows } from '../assignments/DueAssignmentRows';
import { NextClassCard } from '../classes/NextClassCard';
import { DueInvoiceRows } from '../fees/DueInvoiceRows';
import { PerformanceSummary } from '../performance/PerformanceSummary';
import { DueTestRows } from '../tests/DueTestRows';
import { HomeHeader } from './HomeHeader';
import { Shortcuts } from './Shortcuts';

export function StudentHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const profile = useProfile();

  return (
    <Screen header={<HomeHeader />}>
      <ScrollContent>
        {profile.batchIds.length === 0 && (
          <Notice title={t('home.unenrolled.title')} message={t('home.unenrolled.message')} />
        )}
        <NextClassCard />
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
              onPress: () => navigate('Performance'),
            },
          ]}
        />
        <SectionHeader title={t('home.dueSoon')} />
        <RowGroup>
          <DueTestRows />
          <DueAssignmentRows />
          <DueInvoiceRows studentId={profile.id} />
        </RowGroup>
        <LatestAnnouncements />
        <PerformanceSummary />
      </ScrollContent>
    </Screen>
  );
}
