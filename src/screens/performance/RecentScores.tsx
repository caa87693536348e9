import { calculateRankChange, isPersonalBest } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { ProgressBadges } from '../../components/performance/ProgressBadges';
import { TimelineChart } from '../../components/performance/TimelineChart';
import type { RecentPerformance } from './usePerformance';
import { useStudentView } from './useStudentView';

const CHART_HEIGHT = 150;

/** The content of the performance card on a student's and a parent's Home. */
export function RecentScores({
  studentRank,
  latestResult,
  timeline,
}: RecentPerformance): ReactNode {
  const { lineLabel, openResult } = useStudentView(studentRank);
  return (
    <>
      <ProgressBadges
        rankChange={calculateRankChange(latestResult.rank, studentRank.recentResults.at(-2)?.rank)}
        isPersonalBest={isPersonalBest(studentRank, latestResult.testId)}
      />
      <TimelineChart
        timeline={timeline}
        metric="score"
        height={CHART_HEIGHT}
        lineLabel={lineLabel}
        onOpenResult={openResult}
      />
    </>
  );
}
