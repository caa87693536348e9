import { buildQuestions } from '../../../../tests/support/questionFixtures';
import { createReviewItems, filterReviewItems, listReviewFilters } from './reviewItems';

const questions = buildQuestions(3);
const attempt = { answers: { q1: 0, q2: 1 }, flags: { q3: true }, timeSpentMs: {} };
const answerKey = {
  keys: Object.fromEntries(questions.map(question => [question.id, question])),
  statistics: null,
};

it('starts with the wrong answers once the key is released', () => {
  const items = createReviewItems(questions, attempt, answerKey);
  expect(listReviewFilters(items)).toEqual(['wrong', 'skipped', 'correct', 'flagged', 'all']);
});

it('has no filter that reveals the key before it is released', () => {
  const items = createReviewItems(questions, attempt, null);
  expect(listReviewFilters(items)).toEqual(['all', 'answered', 'skipped', 'flagged']);
});

it('lists the questions whose key was corrected', () => {
  const items = createReviewItems(questions, attempt, { ...answerKey, regradeVersions: { q2: 2 } });
  expect(filterReviewItems(items, 'regraded').map(item => item.question.id)).toEqual(['q2']);
});
