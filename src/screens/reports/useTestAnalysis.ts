import {
  attachKeys,
  createQuestionReports,
  type QuestionReport,
  type TestReport,
} from '@lamplight/domain';
import { useMemo } from 'react';
import { combineLoadStates, type LoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useSubscription } from '../../hooks/useSubscription';
import { createConstantSubscription } from '../../services/subscription';

export interface TestAnalysis {
  questions: QuestionReport[];
  report: TestReport | null;
}

/** Three documents at any batch size. The data is null when the test no longer exists. */
export function useTestAnalysis(testId: string, isRanked: boolean): LoadState<TestAnalysis | null> {
  const { tests, testReports } = useServices();
  const paper = useSubscription([testId], () => testReports.subscribeToQuestions(testId));
  const answerKey = useSubscription([testId], () => tests.subscribeToAnswerKey(testId));
  // The report is written together with the ranks, so there is nothing to listen to before them.
  const report = useSubscription([testId, isRanked], () =>
    isRanked ? testReports.subscribeToReport(testId) : createConstantSubscription(null),
  );

  return useMemo(() => {
    const state = combineLoadStates({ paper, answerKey, report });
    if (state.status !== 'content') {
      return state;
    }
    const { data } = state;
    if (data.paper === null || data.answerKey === null) {
      return { status: 'content', data: null };
    }
    const { keys } = data.answerKey;
    // After an edit, the questions and their key arrive in separate snapshots.
    if (data.paper.questions.some(({ id }) => keys[id] === undefined)) {
      return { status: 'loading' };
    }
    const keyedQuestions = attachKeys(data.paper.questions, keys);
    const questions = createQuestionReports(keyedQuestions, data.answerKey, data.report);
    return { status: 'content', data: { questions, report: data.report } };
  }, [paper, answerKey, report]);
}
