import type { UserScope } from '../userScope';
import { createAttemptStore } from './attemptStore';
import { applyChanges, getActiveSection, isInSection, type LocalAttempt } from './localAttempt';

/**
 * What the student does in the runner. Each action changes only the store, and the sync loop sends
 * the change. An action is ignored after the deadline, a submission or a takeover, and for a
 * question outside the active section.
 */
export interface AttemptActions {
  /** Answers the current question. A null `optionIndex` clears the answer. */
  selectOption(testId: string, optionIndex: number | null): void;
  toggleFlag(testId: string): void;
  openQuestion(testId: string, questionIndex: number): void;
  /** Time spent accrues on the current question only while it is visible. */
  setQuestionVisible(testId: string, isVisible: boolean): void;
  submitAttempt(testId: string): void;
}

export function createAttemptActions(scope: UserScope): AttemptActions {
  const { serverClock } = scope;
  const store = scope.getInstance(createAttemptStore);
  const visibleSinceByTestId = new Map<string, number>();

  function getQuestionId({ testId, questionIndex }: LocalAttempt): string {
    return store.getQuestions(testId)[questionIndex]!.id;
  }

  /** An entry in `timeSpentMs`, even of 0, marks the current question as visited. */
  function addTimeSpent(attempt: LocalAttempt, elapsedMs: number): LocalAttempt {
    const questionId = getQuestionId(attempt);
    const timeMs = (attempt.responses.timeSpentMs[questionId] ?? 0) + elapsedMs;
    return applyChanges(attempt, { timeSpentMs: { [questionId]: timeMs } });
  }

  function recordVisibleTime(attempt: LocalAttempt, serverTime: number): LocalAttempt {
    const visibleSince = visibleSinceByTestId.get(attempt.testId);
    if (visibleSince === undefined) {
      return attempt;
    }
    visibleSinceByTestId.set(attempt.testId, serverTime);
    // A clock correction can move the estimate backwards.
    return addTimeSpent(attempt, Math.max(serverTime - visibleSince, 0));
  }

  function updateOpenAttempt(
    testId: string,
    update: (attempt: LocalAttempt) => LocalAttempt,
  ): void {
    const serverTime = serverClock.getTime();
    store.updateAttempt(testId, attempt =>
      attempt.status === 'active' && serverTime < attempt.deadline
        ? update(recordVisibleTime(attempt, serverTime))
        : attempt,
    );
  }

  function isQuestionOpen(attempt: LocalAttempt, questionIndex = attempt.questionIndex): boolean {
    return isInSection(getActiveSection(attempt, serverClock.getTime()), questionIndex);
  }

  return {
    selectOption: (testId, optionIndex) =>
      updateOpenAttempt(testId, attempt => {
        const questionId = getQuestionId(attempt);
        const isChanged = optionIndex !== (attempt.responses.answers[questionId] ?? null);
        return isChanged && isQuestionOpen(attempt)
          ? applyChanges(attempt, { answers: { [questionId]: optionIndex } })
          : attempt;
      }),

    toggleFlag: testId =>
      updateOpenAttempt(testId, attempt => {
        const questionId = getQuestionId(attempt);
        return isQuestionOpen(attempt)
          ? applyChanges(attempt, { flags: { [questionId]: !attempt.responses.flags[questionId] } })
          : attempt;
      }),

    openQuestion: (testId, questionIndex) =>
      updateOpenAttempt(testId, attempt =>
        isQuestionOpen(attempt, questionIndex)
          ? addTimeSpent({ ...attempt, questionIndex }, 0)
          : attempt,
      ),

    setQuestionVisible(testId, isVisible) {
      if (isVisible) {
        visibleSinceByTestId.set(testId, serverClock.getTime());
      }
      updateOpenAttempt(testId, attempt => attempt);
      if (!isVisible) {
        visibleSinceByTestId.delete(testId);
      }
    },

    submitAttempt: testId =>
      updateOpenAttempt(testId, attempt => ({ ...attempt, status: 'submitting' })),
  };
}
