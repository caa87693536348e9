import {
  BATCH_SUBJECT_TEST_COUNT,
  MIN_BATCH_WEAKNESS_GAP,
  selectWeakBatchSubjects,
  type BatchSummary,
} from '@lamplight/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  ListRow,
  Screen,
  ScrollContent,
  SectionHeader,
  StateView,
  Text,
} from '../../components';
import { PerformanceSkeleton } from '../../components/performance/skeletons';
import { SubjectBar } from '../../components/performance/SubjectBar';
import { combineLoadStates, mapLoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSubscription } from '../../hooks/useSubscription';
import { useProfile } from '../../hooks/useUserScope';
import type { ScreenProps } from '../../navigation/types';
import { createConstantSubscription } from '../../services/subscription';
import { AttentionSection } from './AttentionSection';
import { BatchAverages } from './BatchAverages';
import { LeaderboardPreview } from './LeaderboardPreview';
import { PerformanceHeader } from './PerformanceHeader';
import { useLeaderboard } from './usePerformance';

function BatchSubjects({ subjects }: Pick<BatchSummary, 'subjects'>): ReactNode {
  const { t } = useTranslation();
  if (subjects.length === 0) {
    return null;
  }
  const weakCount = selectWeakBatchSubjects(subjects).length;
  return (
    <>
      <SectionHeader title={t('performance.batch.subjects')} />
      <Card>
        {subjects.map(({ subject, scorePercentage }, index) => (
          <SubjectBar
            key={subject}
            subject={subject}
            percentage={scorePercentage}
            isWeak={index < weakCount}
            accessory={
              index < weakCount && <Badge tone="error" label={t('performance.batch.weak')} />
            }
          />
        ))}
        <Text variant="caption" color="textSecondary">
          {t('performance.batch.subjectsHint', { total: BATCH_SUBJECT_TEST_COUNT })}{' '}
          {t(weakCount > 0 ? 'performance.batch.weakHint' : 'performance.batch.noWeakHint', {
            points: MIN_BATCH_WEAKNESS_GAP,
          })}
        </Text>
      </Card>
    </>
  );
}

export function BatchPerformanceScreen({ route }: ScreenProps<'BatchPerformance'>): ReactNode {
  const { t } = useTranslation();
  const { navigate, popTo } = useMainNavigation();
  const { performance } = useServices();
  const { batchIds } = useProfile();
  const [selectedBatchId, setSelectedBatchId] = useState(route.params?.batchId);
  const batchId = batchIds.find(id => id === selectedBatchId) ?? batchIds[0];

  const documents = combineLoadStates({
    leaderboard: useLeaderboard(batchId),
    summary: useSubscription<BatchSummary | null>([batchId], () =>
      batchId === undefined
        ? createConstantSubscription(null)
        : performance.subscribeToBatchSummary(batchId),
    ),
  });
  const state = mapLoadState(documents, ({ leaderboard, summary }) =>
    leaderboard?.tests.length && summary ? { leaderboard, summary } : null,
  );

  return (
    <Screen
      header={
        <PerformanceHeader
          title={t('performance.title')}
          batchIds={batchIds}
          batchId={batchId}
          onBatchChange={setSelectedBatchId}
        />
      }
    >
      <ScrollContent>
        <StateView
          state={state}
          skeleton={<PerformanceSkeleton />}
          empty={{
            icon: ChartLine,
            title: t('performance.empty.title'),
            message: t('performance.batch.emptyMessage'),
            action: {
              label: t('performance.empty.action'),
              onPress: () => popTo('Tabs', { screen: 'Tests' }),
            },
          }}
        >
          {({ leaderboard, summary }) => (
            <>
              <BatchAverages leaderboard={leaderboard} />
              <AttentionSection batchId={leaderboard.id} filter="slipping" />
              <AttentionSection batchId={leaderboard.id} filter="missing" />
              <BatchSubjects subjects={summary.subjects} />
              <LeaderboardPreview leaderboard={leaderboard} />
              <ListRow
                icon={Users}
                tone="info"
                title={t('performance.batch.filters.all')}
                subtitle={t('performance.batch.allHint')}
                onPress={() =>
                  navigate('BatchStudents', { batchId: leaderboard.id, filter: 'all' })
                }
              />
            </>
          )}
        </StateView>
      </ScrollContent>
    </Screen>
  );
}
