import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Notice,
  RowGroup,
  Screen,
  ScrollContent,
  SectionGroup,
  SectionHeader,
} from '../../components';
import { useProfile } from '../../hooks/useUserScope';
import { LatestAnnouncements } from '../announcements/LatestAnnouncements';
import { DueAssignmentRows } from '../assignments/DueAssignmentRows';
import { NextClassCard } from '../classes/NextClassCard';
import { DueInvoiceRows } from '../fees/DueInvoiceRows';
import { PerformanceSummary } from '../performance/PerformanceSummary';
import { DueTestRows, LocalAttemptRows } from '../tests/DueTestRows';
import { HomeHeader } from './HomeHeader';
import { LearningShortcuts } from './LearningShortcuts';
import { OfflineState } from './OfflineState';
import { useHasBeenOnline } from './useHasBeenOnline';

export function StudentHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const hasBeenOnline = useHasBeenOnline();

  return (
    <Screen header={<HomeHeader />}>
      <ScrollContent>
        {profile.batchIds.length === 0 && (
          <Notice title={t('home.unenrolled.title')} message={t('home.unenrolled.message')} />
        )}
        <SectionGroup errorHeader={<LearningShortcuts />}>
          {hasBeenOnline ? <NextClassCard /> : <LocalAttemptRows />}
          <LearningShortcuts />
          {hasBeenOnline ? (
            <>
              <SectionHeader title={t('home.dueSoon')} />
              <RowGroup>
                <DueTestRows />
                <DueAssignmentRows />
                <DueInvoiceRows studentId={profile.id} />
              </RowGroup>
              <LatestAnnouncements />
              <PerformanceSummary />
            </>
          ) : (
            <OfflineState />
          )}
        </SectionGroup>
      </ScrollContent>
    </Screen>
  );
}
