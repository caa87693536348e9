import { calculateScorePercentage } from '@lamplight/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ListRow, RowGroup, SectionHeader, StateView, StatRow } from '../../components';
import { PerformanceSkeleton } from '../../components/performance/skeletons';
import { combineLoadStates, getLoadedData, mapLoadState } from '../../hooks/loadState';
import { useAttendancePercentage } from '../../hooks/useAttendancePercentage';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { formatPercentage, NO_VALUE } from '../../i18n/formatFigures';
import { spacing } from '../../theme';
import { WardTeacherRows } from '../chat/WardTeacherRows';
import { DueInvoiceRows } from '../fees/DueInvoiceRows';
import { AttendanceRow } from '../performance/Highlights';
import { RecentScores } from '../performance/RecentScores';
import {
  useRecentPerformance,
  useStudentBatches,
  type RecentPerformance,
} from '../performance/usePerformance';

interface WardProps {
  studentId: string;
  name: string;
}

interface WardScoresProps extends WardProps {
  batchIds: string[];
  recent: RecentPerformance | null;
}

function WardScores({ studentId, name, batchIds, recent }: WardScoresProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const attendance = getLoadedData(useAttendancePercentage(studentId, batchIds));
  const latestPercentage =
    recent && calculateScorePercentage(recent.latestResult.score, recent.latestTest.totalMarks);
  const openPerformance = (): void => navigate('Performance', { studentId });

  return (
    <>
      <Card variant="feature">
        <StatRow
          isOnFeature
          stats={[
            { label: t('parents.home.latestScore'), value: formatPercentage(latestPercentage) },
            {
              label: recent
                ? t('parents.home.rankOf', { total: recent.latestTest.attemptCount })
                : t('performance.metrics.rank'),
              value: String(recent?.latestResult.rank ?? NO_VALUE),
            },
            { label: t('performance.attendance'), value: formatPercentage(attendance) },
          ]}
        />
      </Card>
      {recent ? (
        <Card gap="sm" style={styles.chartCard}>
          <SectionHeader
            title={t('parents.home.recentScores')}
            action={{ label: t('common.seeAll'), onPress: openPerformance }}
          />
          <RecentScores {...recent} />
        </Card>
      ) : (
        <ListRow
          icon={ChartLine}
          tone="neutral"
          title={t('parents.home.noScoresTitle')}
          subtitle={t('parents.home.noScoresMessage', { name })}
          onPress={openPerformance}
        />
      )}
    </>
  );
}

/** One ward's scores, attendance, dues and teachers. */
export function WardOverview({ studentId, name }: WardProps): ReactNode {
  const { t } = useTranslation();
  const batches = useStudentBatches(studentId);
  const loadedBatches = getLoadedData(batches) ?? [];
  const batchIds = loadedBatches.map(({ enrolment }) => enrolment.batchId).sort();
  const recent = useRecentPerformance(loadedBatches[0]);
  const isEnrolled = batchIds.length > 0;

  return (
    <>
      <StateView
        isCompact
        state={mapLoadState(combineLoadStates({ batches, recent }), data =>
          isEnrolled ? data : null,
        )}
        skeleton={<PerformanceSkeleton />}
        empty={{
          icon: GraduationCap,
          title: t('parents.home.notEnrolledTitle', { name }),
          message: t('parents.home.notEnrolledMessage'),
        }}
      >
        {data => (
          <WardScores studentId={studentId} name={name} batchIds={batchIds} recent={data.recent} />
        )}
      </StateView>
      <RowGroup>
        <DueInvoiceRows studentId={studentId} />
        {isEnrolled && <AttendanceRow studentId={studentId} />}
      </RowGroup>
      {isEnrolled && (
        <>
          <SectionHeader title={t('parents.home.teachers', { name })} />
          <RowGroup>
            <WardTeacherRows batchIds={batchIds} />
          </RowGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ chartCard: { paddingTop: spacing.xs } });
