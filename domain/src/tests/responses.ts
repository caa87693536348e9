import type { Answers, Attempt, Question } from './types';

/** The fields of an attempt that the student's device writes. */
export type AttemptResponses = Pick<Attempt, 'answers' | 'flags' | 'timeSpentMs'>;

type UntrustedResponses = Record<keyof AttemptResponses, Record<string, unknown>>;
type AnswerableQuestion = Pick<Question, 'id' | 'options'>;

function isOptionIndex(question: AnswerableQuestion, value: unknown): value is number {
  return typeof value === 'number' && value in question.options;
}

/** Returns the IDs in `answers` that name no question, or whose value is no option of theirs. */
export function findInvalidAnswerIds(
  questions: readonly AnswerableQuestion[],
  answers: Answers,
): string[] {
  const questionsById = new Map(questions.map(question => [question.id, question]));
  return Object.keys(answers).filter(questionId => {
    const question = questionsById.get(questionId);
    const answer = answers[questionId];
    return question === undefined || (answer !== null && !isOptionIndex(question, answer));
  });
}

/**
 * Keeps the entries that belong to `questions` and have a valid value, and caps each time at
 * `maxTimeMs`. Security rules cannot check a map's keys and values against the paper.
 */
export function sanitizeResponses(
  questions: readonly AnswerableQuestion[],
  responses: UntrustedResponses,
  maxTimeMs: number,
): AttemptResponses {
  const sanitized: AttemptResponses = { answers: {}, flags: {}, timeSpentMs: {} };
  for (const question of questions) {
    const answer = responses.answers[question.id];
    if (answer === null || isOptionIndex(question, answer)) {
      sanitized.answers[question.id] = answer;
    }
    if (responses.flags[question.id] === true) {
      sanitized.flags[question.id] = true;
    }
    const timeMs = responses.timeSpentMs[question.id];
    if (typeof timeMs === 'number' && timeMs >= 0) {
      sanitized.timeSpentMs[question.id] = Math.min(Math.round(timeMs), maxTimeMs);
    }
  }
  return sanitized;
}
