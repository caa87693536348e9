import { buildDraftQuestion, buildDraftQuestions } from '../../../tests/support/draftFactory';
import { moveQuestion, removeOption, updateQuestion, updateQuestionRange } from './questionEdits';

const questions = buildDraftQuestions(4);

it.each([
  [0, 2, [1, 2, 0, 3]],
  [3, 0, [3, 0, 1, 2]],
  [1, 3, [0, 2, 3, 1]],
])('moves question %i to index %i', (sourceIndex, targetIndex, expectedIndexes) => {
  const movedQuestions = moveQuestion(questions, questions[sourceIndex], targetIndex);
  expect(movedQuestions.map(question => questions.indexOf(question))).toEqual(expectedIndexes);
});

it('includes both ends of a range', () => {
  const updatedQuestions = updateQuestionRange(
    questions,
    { firstNumber: 2, lastNumber: 3 },
    { marks: 4 },
  );
  expect(updatedQuestions.map(question => question.marks)).toEqual([1, 4, 4, 1]);
});

it('keeps the identity of an unchanged question', () => {
  expect(updateQuestion(questions, questions[0].id, { text: 'New' })[1]).toBe(questions[1]);
});

it.each([
  ['an earlier option', 0, 1],
  ['the correct option', 2, null],
  ['a later option', 3, 2],
])('follows the key when %s is removed', (_name, optionIndex, expectedIndex) => {
  expect(removeOption(buildDraftQuestion(2), optionIndex).correctIndex).toBe(expectedIndex);
});
