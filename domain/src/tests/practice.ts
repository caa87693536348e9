import { getQuestionOutcome, type KeyedQuestion } from './scoring';
import type { Answers } from './types';

/**
 * Returns the wrong and skipped questions, of `subject` when it is given. A bonus question is
 * left out, because it has no reliable key.
 */
export function selectPracticeQuestions(
  questions: readonly KeyedQuestion[],
  answers: Answers,
  subject?: string,
): KeyedQuestion[] {
  return questions.filter(question => {
    const outcome = getQuestionOutcome(question, answers[question.id]);
    const isInSubject = subject === undefined || question.subject === subject;
    return isInSubject && (outcome === 'wrong' || outcome === 'skipped');
  });
}
