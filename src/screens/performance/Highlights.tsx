import { calculateRankChange, isPersonalBest, type RankedTest } from '@lamplight/domain';
import Award from 'lucide-react-native/icons/award';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components';
import { getTrend } from '../../components/performance/ProgressBadges';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { formatPercentage } from '../../i18n/formatFigures';
import type { StudentBatch } from './usePerformance';
import { useStudentView } from './useStudentView';

export function AttendanceRow(params: { studentId: string; batchId?: string }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  return (
    <ListRow
      icon={CalendarCheck}
      tone="info"
      title={t('performance.highlights.attendance')}
      subtitle={t('performance.highlights.attendanceHint')}
      onPress={() => navigate('Attendance', params)}
    />
  );
}

export function Highlights({
  enrolment,
  studentRank,
  tests,
}: StudentBatch & { tests: readonly RankedTest[] }): ReactNode {
  const { t } = useTranslation();
  const { openResult } = useStudentView(enrolment);
  const latestResult = studentRank?.recentResults.at(-1);
  const previousResult = studentRank?.recentResults.at(-2);
  const rankChange = calculateRankChange(latestResult?.rank, previousResult?.rank) ?? 0;
  const trend = getTrend(rankChange);
  const personalBest = studentRank?.personalBest;

  return (
    <RowGroup>
      {latestResult && previousResult && (
        <ListRow
          icon={trend.icon}
          tone={trend.tone}
          title={t(`performance.rankChange.${trend.name}`, { count: Math.abs(rankChange) })}
          subtitle={t(`performance.highlights.${rankChange === 0 ? 'sameRank' : 'rankChange'}`, {
            rank: latestResult.rank,
            previousRank: previousResult.rank,
          })}
          onPress={() => openResult(latestResult.testId)}
        />
      )}
      {personalBest && isPersonalBest(studentRank, personalBest.testId) && (
        <ListRow
          icon={Award}
          title={t('performance.highlights.personalBest', {
            value: formatPercentage(personalBest.scorePercentage),
          })}
          subtitle={tests.find(test => test.id === personalBest.testId)?.title}
          onPress={() => openResult(personalBest.testId)}
        />
      )}
      <AttendanceRow studentId={enrolment.studentId} batchId={enrolment.batchId} />
    </RowGroup>
  );
}
