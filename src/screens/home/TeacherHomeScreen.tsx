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
import { UngradedSubmissionsRow } from '../assignments/UngradedSubmissionsRow';
import { TeacherTestRows } from '../authoring/TeacherTestRows';
import { UnreadChatRow } from '../chat/UnreadChatRow';
import { TodayClasses } from '../classes/TodayClasses';
import { OpenDoubtsRow } from '../doubts/OpenDoubtsRow';
import { HomeHeader } from './HomeHeader';
import { LearningShortcuts } from './LearningShortcuts';
import { OfflineState } from './OfflineState';
import { useHasBeenOnline } from './useHasBeenOnline';

export function TeacherHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { batchIds } = useProfile();
  const hasBeenOnline = useHasBeenOnline();

  return (
    <Screen header={<HomeHeader />}>
      <ScrollContent>
        {batchIds.length === 0 && (
          <Notice title={t('home.unassigned.title')} message={t('home.unassigned.message')} />
        )}
        <SectionGroup errorHeader={<LearningShortcuts />}>
          {hasBeenOnline && <TodayClasses />}
          <LearningShortcuts />
          {hasBeenOnline ? (
            <>
              <SectionHeader title={t('home.waiting')} />
              <RowGroup>
                <OpenDoubtsRow />
                <UngradedSubmissionsRow />
                <UnreadChatRow />
                <TeacherTestRows />
              </RowGroup>
              <LatestAnnouncements />
            </>
          ) : (
            <OfflineState />
          )}
        </SectionGroup>
      </ScrollContent>
    </Screen>
  );
}
