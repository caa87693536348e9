import { calculateRankChange, isPersonalBest, type Attempt } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { ProgressBadges } from '../../components/performance/ProgressBadges';
import { getLoadedData } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useSubscription } from '../../hooks/useSubscription';

/** For Result's feature card. The badges are extras, so a pending or failed read shows nothing. */
export function RankChangeBadges({ attempt }: { attempt: Attempt }): ReactNode {
  const { performance } = useServices();
  const { id, testId, studentId, batchId, closesAt, reviewPolicy, rank } = attempt;
  const isCounted = reviewPolicy === 'after_close';

  const previousAttempt = useSubscription([id, closesAt], () =>
    isCounted ? performance.subscribeToPreviousAttempt(attempt) : null,
  );
  const studentRanks = useSubscription([id], () =>
    isCounted ? performance.subscribeToStudentRanks(studentId, [batchId]) : null,
  );

  return (
    <ProgressBadges
      isOnFeature
      rankChange={calculateRankChange(rank, getLoadedData(previousAttempt)?.rank)}
      isPersonalBest={isPersonalBest(getLoadedData(studentRanks)?.[0] ?? null, testId)}
    />
  );
}
