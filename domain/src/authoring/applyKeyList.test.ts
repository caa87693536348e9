import { applyKeyList } from './applyKeyList';
import { createDraftQuestion } from './draft';

const questions = ['first', 'second', 'third'].map(id => createDraftQuestion(id));

function listKeys(text) {
  return applyKeyList(questions, text).questions.map(question => question.correctIndex);
}

it.each([
  '1-b 2-d 3-a',
  '1.B, 2.D, 3.A',
  '1b 2d 3a',
  'Q1) (b)\nQ2) (d)\nQ3) (a)',
  '1\tB\n2\tD\n3\tA',
  'Answer key: 1-2 2-4 3-1',
  '१-ख २-घ ३-क',
  '3-a 1-b 2-d',
  'B\nD\nA',
  '1-ii 2-iv 3-i',
  '1-बी 2-डी 3-ए',
  '"Question";"Answer"\r\n"1";"B"\r\n"2";"D"\r\n"3";"A"',
  'Answer\tQuestion\nB\t1\nD\t2\nA\t3',
  'Q.No\t1\t2\t3\nAns\tB\tD\tA',
])('applies %j', text => {
  expect(listKeys(text)).toEqual([1, 3, 0]);
});

it('leaves the questions that the list omits', () => {
  expect(listKeys('2-c')).toEqual([null, 2, null]);
});

it('refuses unnumbered letters that do not cover every question', () => {
  expect(listKeys('b d')).toEqual([null, null, null]);
});

it.each([
  ['question_absent', '4-a'],
  ['option_absent', '2-e'],
  ['several_keys', '2-a/c'],
  ['several_keys', '2-a 2-c'],
  ['unreadable', '2-x'],
])('reports %s for %s, and applies the rest', (code, fragment) => {
  const result = applyKeyList(questions, `1-b ${fragment}`);
  expect(result).toMatchObject({ appliedCount: 1, problems: [{ code, fragment }] });
});

it('counts the keys that it replaces', () => {
  const keyedQuestions = applyKeyList(questions, '1-a 2-a').questions;
  expect(applyKeyList(keyedQuestions, '1-a 2-b 3-c').replacedCount).toBe(1);
});
