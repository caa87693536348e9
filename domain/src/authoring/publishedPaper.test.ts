import { buildDraftQuestion } from '../../../tests/support/draftFactory';
import { toPublishedPaper } from './publishedPaper';

it('keeps the key and the explanation out of the questions', () => {
  const paper = toPublishedPaper([
    buildDraftQuestion(1, { options: ['x ', 'y'], explanation: 'Why' }),
  ]);
  expect(paper).toEqual({
    questions: [
      {
        id: 'q1',
        text: 'Question text 2',
        imageUrl: null,
        options: ['x', 'y'],
        marks: 1,
        subject: null,
      },
    ],
    keys: { q1: { correctIndexes: [1], isBonus: false, explanation: 'Why' } },
  });
});

it('uses the first spelling of a subject', () => {
  const questions = ['Midwifery', 'MIDWIFERY.'].map((subject, index) =>
    buildDraftQuestion(index, { subject }),
  );
  expect(toPublishedPaper(questions).questions.map(question => question.subject)).toEqual([
    'Midwifery',
    'Midwifery',
  ]);
});
