import { ATTENTION_TEST_COUNT, type StudentRank } from '@lamplight/domain';
import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  ListRow,
  RowGroup,
  SectionHeader,
  StateView,
  type EmptyStateProps,
} from '../../components';
import { getLoadedData } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSubscription } from '../../hooks/useSubscription';
import { formatPercentage } from '../../i18n/formatFigures';
import type { StudentFilter } from '../../services/firebase/performance';

const PREVIEW_ROW_COUNT = 3;

function describeStudent(t: TFunction, student: StudentRank, filter: StudentFilter): string {
  const { percentileDrop, recentResults, missedCount, rank, averagePercentage } = student;
  if (filter === 'slipping') {
    const percentile = recentResults.at(-1)?.percentile ?? 0;
    return t('performance.batch.slippingDetails', {
      previous: Math.round(percentile + (percentileDrop ?? 0)),
      latest: Math.round(percentile),
    });
  }
  if (filter === 'missing') {
    return t('performance.batch.missingDetails', { count: missedCount });
  }
  return rank === null
    ? t('performance.batch.noTests')
    : t('performance.batch.studentDetails', { rank, average: formatPercentage(averagePercentage) });
}

export function getEmptyState(t: TFunction, filter: StudentFilter): EmptyStateProps {
  return {
    icon: filter === 'all' ? Users : CircleCheck,
    tone: filter === 'all' ? undefined : 'success',
    title: t(`performance.batch.empty.${filter}.title`),
    message: t(`performance.batch.empty.${filter}.message`, { total: ATTENTION_TEST_COUNT }),
  };
}

interface StudentRowProps {
  student: StudentRank;
  filter: StudentFilter;
}

export function StudentRow({ student, filter }: StudentRowProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { studentId, studentName, batchId } = student;
  return (
    <ListRow
      leading={<Avatar name={studentName} />}
      title={studentName}
      subtitle={describeStudent(t, student, filter)}
      subtitleColor={filter === 'all' ? 'textSecondary' : 'error'}
      onPress={() => navigate('Performance', { studentId, batchId })}
    />
  );
}

/** The students who most need attention under `filter`. */
export function AttentionSection(params: { batchId: string; filter: StudentFilter }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { performance } = useServices();
  const { batchId, filter } = params;
  // The extra row tells whether there are more.
  const state = useSubscription([batchId, filter], () =>
    performance.subscribeToBatchRanks(batchId, filter, PREVIEW_ROW_COUNT + 1),
  );
  const hasMore = (getLoadedData(state)?.length ?? 0) > PREVIEW_ROW_COUNT;

  return (
    <>
      <SectionHeader
        title={t(`performance.batch.filters.${filter}`)}
        action={
          hasMore
            ? { label: t('common.seeAll'), onPress: () => navigate('BatchStudents', params) }
            : undefined
        }
      />
      <RowGroup>
        <StateView isCompact state={state} empty={getEmptyState(t, filter)}>
          {students =>
            students
              .slice(0, PREVIEW_ROW_COUNT)
              .map(student => <StudentRow key={student.id} student={student} filter={filter} />)
          }
        </StateView>
      </RowGroup>
    </>
  );
}
