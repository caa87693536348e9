import type { QuestionReport, Test } from '@lamplight/domain';
import {
  combineLoadStates,
  getLoadedData,
  mapLoadState,
  type LoadState,
} from '../../hooks/loadState';
import { useTest } from '../tests/common/useTestAttempt';
import { useTestAnalysis } from './useTestAnalysis';

export interface QuestionInTest {
  test: Test;
  question: QuestionReport;
  previousId: string | undefined;
  nextId: string | undefined;
}

export function useQuestionReport(
  testId: string,
  questionId: string,
): LoadState<QuestionInTest | null> {
  const testState = useTest(testId);
  const isRanked = Boolean(getLoadedData(testState)?.rankedAt);
  const state = combineLoadStates({
    test: testState,
    analysis: useTestAnalysis(testId, isRanked),
  });

  return mapLoadState(state, ({ test, analysis }) => {
    const questions = analysis?.questions ?? [];
    const index = questions.findIndex(({ id }) => id === questionId);
    const question = questions[index];
    if (test === null || question === undefined) {
      return null;
    }
    return {
      test,
      question,
      previousId: questions[index - 1]?.id,
      nextId: questions[index + 1]?.id,
    };
  });
}
