import {
  buildDraftContent,
  buildDraftQuestion,
  buildDraftQuestions,
} from '../../../tests/support/draftFactory';
import { listDraftProblems, listQuestionProblems } from './draftProblems';

const NOW = Date.now();

function listCodes(fields) {
  return listDraftProblems(buildDraftContent(fields), NOW).map(problem => problem.code);
}

it('finds no problem in a complete draft', () => {
  expect(listCodes({})).toEqual([]);
});

it.each([
  ['title_missing', { title: ' ' }],
  ['title_too_long', { title: 'x'.repeat(121) }],
  ['batch_missing', { batchId: null }],
  ['closing_time_passed', { closesAt: NOW }],
  ['closes_before_opening', { opensAt: NOW + 2, closesAt: NOW + 1 }],
  ['duration_invalid', { durationMin: null }],
  ['duration_invalid', { durationMin: 361 }],
  ['penalty_invalid', { negativeMark: 1 / 8 }],
  ['penalty_invalid', { negativeMark: -1 }],
  [
    'section_invalid',
    { sections: [3, 0].map(questionCount => ({ title: '', questionCount, durationMin: 5 })) },
  ],
  ['section_total_mismatch', { sections: [{ title: '', questionCount: 2, durationMin: 5 }] }],
  ['questions_missing', { questions: [] }],
])('reports %s for %j', (code, fields) => {
  expect(listCodes(fields)).toEqual([code]);
});

it.each([
  ['text_missing', { text: '\n' }],
  ['text_too_long', { text: 'x'.repeat(2001) }],
  ['too_few_options', { options: ['x'] }],
  ['too_many_options', { options: [...'abcdefg'] }],
  ['option_empty', { options: ['x', ' '] }],
  ['option_too_long', { options: ['x', 'y'.repeat(501)] }],
  ['options_identical', { options: ['x', 'x '] }],
  ['key_missing', { correctIndex: null }],
  ['key_missing', { correctIndex: 4 }],
  ['marks_invalid', { marks: 0 }],
  ['subject_too_long', { subject: 'x'.repeat(61) }],
  ['explanation_too_long', { explanation: 'x'.repeat(2001) }],
])('reports %s for a question', (code, fields) => {
  expect(listQuestionProblems(buildDraftQuestion(0, fields))).toEqual([code]);
});

it('measures the size of the paper in bytes', () => {
  const questions = buildDraftQuestions(300).map(question => ({
    ...question,
    text: 'क'.repeat(1000),
  }));
  expect(listCodes({ questions })).toEqual(['paper_too_large']);
});

it('lists every problem at once', () => {
  const questions = [
    buildDraftQuestion(0),
    buildDraftQuestion(1, { text: '', correctIndex: null }),
  ];
  expect(listDraftProblems(buildDraftContent({ title: '', questions }), NOW)).toEqual([
    { scope: 'settings', code: 'title_missing' },
    { scope: 'question', code: 'text_missing', questionIndex: 1 },
    { scope: 'question', code: 'key_missing', questionIndex: 1 },
  ]);
});
