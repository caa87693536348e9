import {
  getQuestionOutcome,
  type AnswerKey,
  type Attempt,
  type Question,
  type QuestionKey,
  type QuestionOutcome,
  type QuestionStatistics,
} from '@lamplight/domain';

/** `answered` stands for both correct and wrong until the key is released. */
export type ReviewState = QuestionOutcome | 'answered';

export interface ReviewItem {
  questionIndex: number;
  question: Question;
  answer: number | null;
  state: ReviewState;
  isFlagged: boolean;
  isRegraded: boolean;
  /** Null for a question that the student never opened. */
  timeSpentMs: number | null;
  questionKey: QuestionKey | null;
  statistics: QuestionStatistics | null;
}

const NARROW_FILTERS = ['wrong', 'answered', 'skipped', 'correct', 'flagged', 'regraded'] as const;

export type ReviewFilter = (typeof NARROW_FILTERS)[number] | 'all';

export function createReviewItems(
  questions: readonly Question[],
  attempt: Pick<Attempt, 'answers' | 'flags' | 'timeSpentMs'>,
  answerKey: Pick<AnswerKey, 'keys' | 'statistics' | 'regradeVersions'> | null,
): ReviewItem[] {
  return questions.map((question, questionIndex) => {
    const { id } = question;
    const answer = attempt.answers[id] ?? null;
    const questionKey = answerKey?.keys[id] ?? null;
    const stateWithoutKey = answer === null ? 'skipped' : 'answered';
    return {
      questionIndex,
      question,
      answer,
      state: questionKey ? getQuestionOutcome(questionKey, answer) : stateWithoutKey,
      isFlagged: attempt.flags[id] === true,
      isRegraded: answerKey?.regradeVersions?.[id] !== undefined,
      timeSpentMs: attempt.timeSpentMs[id] ?? null,
      questionKey,
      statistics: answerKey?.statistics?.[id] ?? null,
    };
  });
}

export function filterReviewItems(
  items: readonly ReviewItem[],
  filter: ReviewFilter,
): ReviewItem[] {
  return items.filter(
    item =>
      filter === 'all' ||
      filter === item.state ||
      (filter === 'flagged' && item.isFlagged) ||
      (filter === 'regraded' && item.isRegraded),
  );
}

/** Returns the filters that match at least one question. The first is the default. */
export function listReviewFilters(items: readonly ReviewItem[]): ReviewFilter[] {
  const filters = NARROW_FILTERS.filter(filter => filterReviewItems(items, filter).length > 0);
  return filters.includes('wrong') ? [...filters, 'all'] : ['all', ...filters];
}
