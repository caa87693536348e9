import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SectionHeader, StateView } from '../../components';
import { ChartSkeleton } from '../../components/performance/skeletons';
import { combineLoadStates, getLoadedData, mapLoadState } from '../../hooks/loadState';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useUserScope';
import { RecentScores } from './RecentScores';
import { useRecentPerformance, useStudentBatches } from './usePerformance';

/** The student Home's section, for the batch with the latest result. */
export function PerformanceSummary(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const batches = useStudentBatches(useProfile().id);
  const recent = useRecentPerformance(getLoadedData(batches)?.[0]);
  const state = mapLoadState(combineLoadStates({ batches, recent }), data => data.recent);

  return (
    <>
      <SectionHeader
        title={t('performance.summaryTitle')}
        action={
          getLoadedData(state)
            ? { label: t('common.seeAll'), onPress: () => navigate('Performance') }
            : undefined
        }
      />
      <StateView
        isCompact
        state={state}
        skeleton={<ChartSkeleton />}
        empty={{
          icon: ChartLine,
          title: t('performance.empty.title'),
          message: t('performance.empty.ownMessage'),
        }}
      >
        {performance => (
          <Card gap="sm">
            <RecentScores {...performance} />
          </Card>
        )}
      </StateView>
    </>
  );
}
