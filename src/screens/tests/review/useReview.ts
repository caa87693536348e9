import { isKeyReleased, type Test } from '@lamplight/domain';
import {
  combineLoadStates,
  getLoadedData,
  mapLoadState,
  type LoadState,
} from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useFetch } from '../../../hooks/useFetch';
import { useSubscription } from '../../../hooks/useSubscription';
import { useProfile } from '../../../hooks/useUserScope';
import { createConstantSubscription } from '../../../services/subscription';
import { useAttempt, useTest } from '../common/useTestAttempt';
import { createReviewItems, type ReviewItem } from './reviewItems';

export interface Review {
  test: Test;
  /** Null when the student views their own answers. */
  studentName: string | null;
  items: ReviewItem[];
}

export function useReview(testId: string, studentId?: string): LoadState<Review | null> {
  const { tests } = useServices();
  const isTeacher = useProfile().role === 'teacher';
  const testState = useTest(testId);
  const attemptState = useAttempt(testId, studentId);
  const loaded = getLoadedData(combineLoadStates({ test: testState, attempt: attemptState }));
  const canReadKey =
    loaded && (isTeacher || (!!loaded.test && isKeyReleased(loaded.test, loaded.attempt)));

  const state = combineLoadStates({
    test: testState,
    attempt: attemptState,
    // The questions are frozen once an attempt exists.
    questions: useFetch(['testQuestions', testId, 'frozen'], () => tests.fetchQuestions(testId), {
      staleTime: Infinity,
    }),
    answerKey: useSubscription(['answerKey', testId, canReadKey], () => {
      if (canReadKey === undefined) {
        return null;
      }
      return canReadKey ? tests.subscribeToAnswerKey(testId) : createConstantSubscription(null);
    }),
  });

  return mapLoadState(state, ({ test, attempt, questions, answerKey }) =>
    test && attempt
      ? {
          test,
          studentName: isTeacher ? attempt.studentName : null,
          items: createReviewItems(questions, attempt, answerKey),
        }
      : null,
  );
}
