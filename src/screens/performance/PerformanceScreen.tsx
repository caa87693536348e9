import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StateView, wrapInScrollContent } from '../../components';
import { PerformanceSkeleton } from '../../components/performance/skeletons';
import { combineLoadStates, getLoadedData, mapLoadState } from '../../hooks/loadState';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useUserScope';
import type { ScreenProps } from '../../navigation/types';
import { PerformanceHeader } from './PerformanceHeader';
import { StudentPerformance } from './StudentPerformance';
import { useLeaderboard, useStudentBatches } from './usePerformance';

/** One student's performance, for that student, a linked parent or a teacher. */
export function PerformanceScreen({ route }: ScreenProps<'Performance'>): ReactNode {
  const { t } = useTranslation();
  const { popTo } = useMainNavigation();
  const viewerId = useProfile().id;
  const studentId = route.params?.studentId ?? viewerId;
  const isOwn = studentId === viewerId;
  const [selectedBatchId, setSelectedBatchId] = useState(route.params?.batchId);

  const batchesState = useStudentBatches(studentId);
  const batches = getLoadedData(batchesState) ?? [];
  const batch =
    batches.find(({ enrolment }) => enrolment.batchId === selectedBatchId) ?? batches[0];
  const leaderboardState = useLeaderboard(batch?.enrolment.batchId);
  const state = mapLoadState(
    combineLoadStates({ batches: batchesState, leaderboard: leaderboardState }),
    ({ leaderboard }) => (batch && leaderboard ? { ...batch, leaderboard } : null),
  );

  const empty = {
    icon: ChartLine,
    title: t('performance.empty.title'),
    message: t(isOwn ? 'performance.empty.ownMessage' : 'performance.empty.message'),
    action: isOwn
      ? { label: t('performance.empty.action'), onPress: () => popTo('Tabs', { screen: 'Tests' }) }
      : undefined,
  };

  return (
    <Screen
      header={
        <PerformanceHeader
          title={batch && !isOwn ? batch.enrolment.studentName : t('performance.title')}
          studentId={studentId}
          batchIds={batches.map(({ enrolment }) => enrolment.batchId)}
          batchId={batch?.enrolment.batchId}
          onBatchChange={setSelectedBatchId}
        />
      }
    >
      <StateView
        state={state}
        skeleton={<PerformanceSkeleton />}
        // Without a batch, a parent has been unlinked or a teacher's student has left.
        empty={isOwn || batch ? empty : undefined}
        wrapPlaceholder={wrapInScrollContent}
      >
        {data => <StudentPerformance {...data} empty={empty} />}
      </StateView>
    </Screen>
  );
}
