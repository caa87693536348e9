import { ATTENTION_TEST_COUNT, type StudentRank } from '@lamplight/domain';
import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, type EmptyStateProps } from '../../components';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { formatPercentage } from '../../i18n/formatFigures';
import type { StudentFilter } from '../../services/firebase/performance';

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
