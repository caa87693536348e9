import fc from 'fast-check';
import Papa from 'papaparse';
import { parseQuestions } from './parseQuestions';

const PARAMETERS = { seed: 20270111, numRuns: 300 };

const WORDS = [
  'pulse',
  'Vitamin A',
  '1.5 mg',
  '<60',
  "Fowler's",
  'sips,',
  '(चित)',
  'नाड़ी',
  '30:2',
  'B12',
  '"lub"',
  'and',
];
const phrase = fc
  .array(fc.constantFrom(...WORDS), { minLength: 0, maxLength: 5 })
  .map(words => ['Serum', ...words].join(' '));

const question = fc
  .record({
    text: phrase.map(text => `${text}?`),
    options: fc.uniqueArray(phrase, { minLength: 2, maxLength: 6 }),
    keySeed: fc.nat(),
    explanation: fc.oneof(fc.constant(''), phrase),
  })
  .map(({ keySeed, ...fields }) => ({ ...fields, correctIndex: keySeed % fields.options.length }));
const paper = fc.array(question, { minLength: 1, maxLength: 12 });

const textStyle = fc.record({
  number: fc.constantFrom('', '#. ', 'Q#) ', 'Q.# ', '*#.* ', 'Question #: '),
  symbols: fc.constantFrom('abcdef', 'ABCDEF', '123456'),
  label: fc.constantFrom('(#)', '#)', '#.'),
  optionSeparator: fc.constantFrom('\n', '\n', '    ', '\t'),
  answerName: fc.constantFrom('Ans: ', 'ANSWER: ', 'Correct answer - ', 'उत्तर: '),
  lineBreak: fc.constantFrom('\n', '\r\n'),
});

function formatPaper(questions, style, keyPosition) {
  // A row of `1. x 2. y` is not an option style: it reads as question 1.
  const label = style.symbols === '123456' ? '(#)' : style.label;
  const blocks = questions.map(({ text, options, correctIndex, explanation }, index) =>
    [
      style.number.replace('#', index + 1) + text,
      options
        .map((option, optionIndex) => `${label.replace('#', style.symbols[optionIndex])} ${option}`)
        .join(style.optionSeparator),
      keyPosition === 'inline' && style.answerName + style.symbols[correctIndex],
      explanation && `Explanation: ${explanation}`,
    ]
      .filter(Boolean)
      .join('\n'),
  );
  const keys = questions.map(
    ({ correctIndex }, index) => `${index + 1}-${style.symbols[correctIndex]}`,
  );
  const keyList = keyPosition === 'end' ? [`Answer key\n${keys.join('  ')}`] : [];
  return [...blocks, ...keyList].join('\n\n').replaceAll('\n', style.lineBreak);
}

const FRAGMENTS = [
  '\n',
  '\n\n',
  ' ',
  '\t',
  ',',
  ';',
  '"',
  '*',
  '1.',
  '2.',
  '(1)',
  '(2)',
  'a)',
  'b)',
  '(a)',
  '(b)',
  'A.',
  'B.',
  'Q1',
  'Ans:',
  'Answer key',
  '1-b',
  'Explanation:',
  'Subject:',
  'Question,A,B,Key',
  'text',
  '?',
];
const arbitraryText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 300 }),
  fc
    .array(fc.constantFrom(...FRAGMENTS), { maxLength: 120, size: 'max' })
    .map(parts => parts.join('')),
  fc
    .array(fc.constantFrom(...FRAGMENTS), { maxLength: 120, size: 'max' })
    .map(parts => parts.join(' ')),
);

it.each(['inline', 'end'])('round-trips a text paper whose keys are %s', keyPosition => {
  fc.assert(
    fc.property(paper, textStyle, (questions, style) => {
      const result = parseQuestions(formatPaper(questions, style, keyPosition));
      expect(result).toMatchObject({ questions, errors: [], skippedLines: [] });
    }),
    PARAMETERS,
  );
});

it('round-trips a table', () => {
  fc.assert(
    fc.property(
      paper,
      fc.constantFrom(',', ';', '\t'),
      fc.boolean(),
      (questions, delimiter, quotes) => {
        const fields = ['Question', ...'ABCDEF', 'Answer', 'Explanation'];
        const data = questions.map(({ text, options, correctIndex, explanation }) => [
          text,
          ...Array.from('ABCDEF', (_, index) => options[index] ?? ''),
          'ABCDEF'[correctIndex],
          explanation,
        ]);
        const result = parseQuestions(Papa.unparse({ fields, data }, { delimiter, quotes }));
        expect(result).toMatchObject({ questions, errors: [] });
      },
    ),
    PARAMETERS,
  );
});

it('keeps every question of a paper without keys, and guesses none', () => {
  fc.assert(
    fc.property(paper, textStyle, (questions, style) => {
      const result = parseQuestions(formatPaper(questions, style, 'none'));
      expect(result.questions).toMatchObject(
        questions.map(fields => ({ ...fields, correctIndex: null })),
      );
    }),
    PARAMETERS,
  );
});

it('returns only well-formed questions for arbitrary text', () => {
  fc.assert(
    fc.property(arbitraryText, text => {
      const malformedQuestions = parseQuestions(text).questions.filter(
        ({ text: stem, options, correctIndex }) =>
          stem === '' || options.length < 2 || options.length > 6 || !options[correctIndex ?? 0],
      );
      expect(malformedQuestions).toEqual([]);
    }),
    { ...PARAMETERS, numRuns: 3000 },
  );
});

it('returns a question or an error for arbitrary text', () => {
  fc.assert(
    fc.property(arbitraryText, text => {
      const { questions, errors } = parseQuestions(text);
      expect(questions.length + errors.length).toBeGreaterThan(0);
    }),
    PARAMETERS,
  );
});
