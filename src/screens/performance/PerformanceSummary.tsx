import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SectionHeader, StateView, Text } from '../../components';
import { ChartSkeleton } from '../../components/performance/skeletons';
import { combineLoadStates, getLoadedData, mapLoadState } from '../../hooks/loadState';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useUserScope';
import { RecentScores } from './RecentScores';
import { useBatchName } from './useBatchName';
import { useRecentPerformance, useStudentBatches } from './usePerformance';

/** The student Home's section, for the batch with the latest result. */
export function PerformanceSummary(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const batches = useStudentBatches(useProfile().id);
  const [batch, ...otherBatches] = getLoadedData(batches) ?? [];
  const recent = useRecentPerformance(batch);
  const batchName = useBatchName(otherBatches.length > 0 ? batch?.enrolment.batchId : undefined);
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
            {batchName !== undefined && <Text variant="label">{batchName}</Text>}
            <RecentScores {...performance} />
          </Card>
        )}
      </StateView>
    </>
  );
}
