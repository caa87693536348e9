import { LIVER, OPTIONS, SCURVY, SECOND, STEM } from '../../../../tests/support/paperFragments';
import { parseQuestions } from './parseQuestions';

function parse(...lines) {
  return parseQuestions(lines.join('\n'));
}

describe('reports', () => {
  it.each([
    ['key_missing', 'no key', `${STEM}\n${OPTIONS}`],
    ['key_missing', 'a bold option as the only key', `${STEM}\na) Spleen\n*b) Liver*`],
    ['key_unknown', 'a key past the last option', `${STEM}\n${OPTIONS}\nAns: d`],
    [
      'key_unknown',
      'a key whose first word is the article',
      `${STEM}\n${OPTIONS}\nAns: A large gland`,
    ],
    ['key_conflict', 'a label and a text that disagree', `${STEM}\n${OPTIONS}\nAns: (a) Liver`],
    [
      'key_conflict',
      'a key list that contradicts the answer line',
      `${STEM}\n${OPTIONS}\nAns: b\n\nKey\n1-c`,
    ],
    ['key_ambiguous', 'a number that is a position and an option', `${STEM}\na) 2\nb) 4\nAns: 2`],
    ['multiple_answers', 'two keys', `${STEM}\n${OPTIONS}\nAns: (a) and (b)`],
    ['multiple_answers', 'two keys in a list', `${STEM}\n${OPTIONS}\nKey\n1-a/b`],
    [
      'multiple_answers',
      'two keys with their text',
      `${STEM}\n${OPTIONS}\nAns: (a) Spleen, (b) Liver`,
    ],
    [
      'key_conflict',
      'an abbreviation that looks like a label',
      `${STEM}\na) Clostridium difficile\nb) x\nc) y\nAns: C. difficile`,
    ],
    ['options_out_of_order', 'a skipped label', `${STEM}\na) Spleen\nb) Liver\nd) Kidney\nAns: b`],
    [
      'options_out_of_order',
      'six options in two columns',
      `${STEM}\n(a) u (d) x\n(b) v (e) y\n(c) w (f) z\nAns: b`,
    ],
    [
      'too_many_options',
      'seven options',
      `${STEM}\n${[...'abcdefg'].map(letter => `${letter}) x${letter}`).join('\n')}\nAns: a`,
    ],
    ['options_out_of_order', 'two questions on one line', '1. One (a) w (b) x 2. Two (a) y (b) z'],
    ['too_few_options', 'one option', `${STEM}\na) Liver\nAns: a`],
    ['option_empty', 'an empty option', `${STEM}\na)\nb) Liver\nAns: b`],
    ['text_missing', 'options without a question', `${OPTIONS}\nAns: b`],
    ['marks_invalid', 'marks that are no number', `${STEM}\n${OPTIONS}\nAns: b\nMarks: two`],
    [
      'question_start_unclear',
      'a paragraph above an unnumbered question',
      `A man is jaundiced.\n\n${STEM.slice(3)}\n${OPTIONS}\nAns: b`,
    ],
  ])('%s for %s', (errorCode, _name, text) => {
    expect(parseQuestions(text).errors).toEqual([{ lineNumber: 1, errorCode }]);
  });

  it.each([
    [
      'numbered',
      `${STEM}\n${OPTIONS}\nAns: b\n2. Define bile.\n${SECOND.replace('2', '3')}\nAns: a`,
    ],
    [
      'unnumbered',
      `${STEM.slice(3)}\n${OPTIONS}\nAns: b\nWhat is bile?\n\n${SECOND.slice(3)}\nAns: a`,
    ],
  ])('a %s question without options, and keeps its neighbours', (_name, text) => {
    expect(parseQuestions(text)).toMatchObject({
      questions: [LIVER, SCURVY],
      errors: [{ lineNumber: 6, errorCode: 'too_few_options' }],
    });
  });

  it('a first question without options', () => {
    const { errors } = parse('Weekly test', '1. Define bile.', SECOND, 'Ans: a');
    expect(errors).toEqual([{ lineNumber: 2, errorCode: 'too_few_options' }]);
  });

  it('both questions when a listed key fits either', () => {
    const { errors } = parse(STEM, OPTIONS, SECOND.replace('2', '1'), 'Key', '1-b');
    expect(errors.map(error => error.errorCode)).toEqual(['key_missing', 'key_missing']);
  });

  it('a listed key that has no question', () => {
    expect(parse(STEM, OPTIONS, 'Key', '1-b 2-a').skippedLines).toEqual([
      { lineNumber: 6, text: '2-a' },
    ]);
  });

  it.each([
    ['no_questions', 'Dear students, the test is on Monday.'],
    ['text_not_utf8', 'P\0K\0'],
    ['text_too_large', 'क'.repeat(700_000)],
  ])('%s for the whole text', (errorCode, text) => {
    expect(parseQuestions(text).errors).toEqual([{ lineNumber: 1, errorCode }]);
  });

  it('the line of the question after the 300th', () => {
    const { errors } = parseQuestions(`${STEM}\n${OPTIONS}\nAns: b\n`.repeat(310));
    expect(errors).toEqual([{ lineNumber: 1501, errorCode: 'too_many_questions' }]);
  });
});
