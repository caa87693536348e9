import type { Leaderboard } from '@lamplight/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ItemList, SectionHeader, StatRow, type EmptyStateProps } from '../../components';
import { ChartSkeleton } from '../../components/performance/skeletons';
import { getLoadedData, mapLoadState } from '../../hooks/loadState';
import { useAttendancePercentage } from '../../hooks/useAttendancePercentage';
import { formatPercentage, NO_VALUE } from '../../i18n/formatFigures';
import { Highlights } from './Highlights';
import { HistoryRow } from './HistoryRow';
import { LeaderboardPreview } from './LeaderboardPreview';
import { DEFAULT_RANGE, RangePills } from './RangePills';
import { SubjectSections } from './SubjectSections';
import { TrendCard } from './TrendCard';
import { useTimeline, type StudentBatch } from './usePerformance';
import { useStudentView } from './useStudentView';

function SummaryCard({ enrolment, studentRank }: StudentBatch): ReactNode {
  const { t } = useTranslation();
  const attendance = useAttendancePercentage(enrolment.studentId, [enrolment.batchId]);
  return (
    <Card>
      <StatRow
        stats={[
          {
            label: t('performance.average'),
            value: formatPercentage(studentRank?.averagePercentage),
          },
          { label: t('performance.overallRank'), value: String(studentRank?.rank ?? NO_VALUE) },
          {
            label: t('performance.attendance'),
            value: formatPercentage(getLoadedData(attendance)),
          },
        ]}
      />
    </Card>
  );
}

interface StudentPerformanceProps extends StudentBatch {
  leaderboard: Leaderboard;
  empty: EmptyStateProps;
}

export function StudentPerformance({
  enrolment,
  studentRank,
  leaderboard,
  empty,
}: StudentPerformanceProps): ReactNode {
  const { t } = useTranslation();
  const { isOwn, lineLabel, openResult } = useStudentView(enrolment);
  const [range, setRange] = useState(DEFAULT_RANGE);

  const state = useTimeline(enrolment, leaderboard.tests, range);
  const timeline = getLoadedData(state);
  const historyState = useMemo(
    () =>
      mapLoadState(state, entries =>
        entries.map(entry => ({ ...entry, id: entry.test.id })).reverse(),
      ),
    [state],
  );

  const header = (
    <>
      <SummaryCard enrolment={enrolment} studentRank={studentRank} />
      {timeline?.length !== 0 && (
        <RangePills testCount={leaderboard.tests.length} range={range} onChange={setRange} />
      )}
      <TrendCard
        timeline={timeline}
        range={range}
        lineLabel={lineLabel}
        onOpenResult={openResult}
      />
      {timeline !== undefined && timeline.length > 0 && (
        <>
          <Highlights enrolment={enrolment} studentRank={studentRank} tests={leaderboard.tests} />
          <SubjectSections timeline={timeline} canPractise={isOwn} onOpenResult={openResult} />
          <LeaderboardPreview
            leaderboard={leaderboard}
            studentId={enrolment.studentId}
            studentRank={studentRank}
          />
          <SectionHeader title={t('performance.history.title')} />
        </>
      )}
    </>
  );

  return (
    <ItemList
      state={historyState}
      header={header}
      skeleton={<ChartSkeleton />}
      empty={empty}
      renderItem={entry => (
        <HistoryRow entry={entry} canPractise={isOwn} onOpenResult={openResult} />
      )}
    />
  );
}
