import { selectPracticeQuestions } from './practice';

const questions = [
  { id: 'correct', subject: 'Midwifery', isBonus: false },
  { id: 'wrong', subject: 'Midwifery', isBonus: false },
  { id: 'skipped', subject: 'Pharmacology', isBonus: false },
  { id: 'bonus', subject: 'Pharmacology', isBonus: true },
].map(fields => ({
  text: 'Text',
  imageUrl: null,
  options: ['A', 'B'],
  marks: 1,
  correctIndexes: [0],
  explanation: '',
  ...fields,
}));

function selectIds(answers: Record<string, number>, subject?: string) {
  return selectPracticeQuestions(questions, answers, subject).map(question => question.id);
}

it('selects the wrong and skipped questions', () => {
  expect(selectIds({ correct: 0, wrong: 1 })).toEqual(['wrong', 'skipped']);
});

it('selects every question of a missed test apart from the bonus', () => {
  expect(selectIds({})).toEqual(['correct', 'wrong', 'skipped']);
});

it('keeps only the questions of subject', () => {
  expect(selectIds({ correct: 0, wrong: 1 }, 'Midwifery')).toEqual(['wrong']);
});
