import type { Attempt, Enrolment, Test } from '@lamplight/domain';
import { useServices } from '../../../hooks/useAppScope';
import { usePagedSubscription, type PagedState } from '../../../hooks/useSubscription';
import { useProfile } from '../../../hooks/useUserScope';
import { combineSubscriptions, mapSubscription } from '../../../services/subscription';
import { joinTestRecords, type TestRecord } from './testItems';

/** Every test and attempt of the student, the latest closing time first. */
export function useTestHistory(): PagedState<TestRecord> {
  const { tests, attempts, performance } = useServices();
  const { id: studentId, batchIds } = useProfile();

  return usePagedSubscription(['testHistory', studentId, batchIds], maxCount =>
    mapSubscription(
      combineSubscriptions<Test[] | Attempt[] | Enrolment[]>([
        tests.subscribeToBatchTests(batchIds, maxCount),
        attempts.subscribeToFinalizedAttempts(studentId, maxCount),
        performance.subscribeToStudentEnrolments(studentId, batchIds),
      ]),
      // Past maxCount, a test's attempt could be on the next page, and the test would look missed.
      ([testPage, attemptPage, enrolments]) =>
        joinTestRecords(
          testPage as Test[],
          attemptPage as Attempt[],
          enrolments as Enrolment[],
        ).slice(0, maxCount),
    ),
  );
}
