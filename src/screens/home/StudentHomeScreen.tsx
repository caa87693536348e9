import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, RowGroup, Screen, ScrollContent, SectionHeader } from '../../components';
import { useProfile } from '../../hooks/useUserScope';
import { LatestAnnouncements } from '../announcements/LatestAnnouncements';
import { DueAssignmentRows } from '../assignments/DueAssignmentRows';
import { NextClassCard } from '../classes/NextClassCard';
import { DueInvoiceRows } from '../fees/DueInvoiceRows';
import { PerformanceSummary } from '../performance/PerformanceSummary';
import { DueTestRows } from '../tests/DueTestRows';
import { HomeHeader } from './HomeHeader';
import { LearningShortcuts } from './LearningShortcuts';

export function StudentHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();

  return (
    <Screen header={<HomeHeader />}>
      <ScrollContent>
        {profile.batchIds.length === 0 && (
          <Notice title={t('home.unenrolled.title')} message={t('home.unenrolled.message')} />
        )}
        <NextClassCard />
        <LearningShortcuts />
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
