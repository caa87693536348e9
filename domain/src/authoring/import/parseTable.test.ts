import { parseQuestions } from './parseQuestions';

const HEADER = 'Question,Option A,Option B,Option C,Answer';
const ROW = 'Which organ makes bile?,Spleen,Liver,Kidney,B';
const LIVER = {
  text: 'Which organ makes bile?',
  options: ['Spleen', 'Liver', 'Kidney'],
  correctIndex: 1,
};

describe('layouts', () => {
  it.each([
    ['commas', `${HEADER}\n${ROW}`],
    ['semicolons', `${HEADER}\n${ROW}`.replaceAll(',', ';')],
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['a Markdown table', `|${HEADER}|\n|---|---|\n|${ROW}|`.replaceAll(',', ' | ')],
    ['a byte order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
    ['blank rows', `\n${HEADER}\n,,,,\n\n${ROW}\n,,,,`],
    ['a title above the header', `Weekly test 4,,,,\n\n${HEADER}\n${ROW}`],
    ['numbered choices in capitals', `QUESTION,CHOICE_1,CHOICE_2,CHOICE_3,CORRECT_ANSWER\n${ROW}`],
    [
      'reordered and unknown columns',
      'No,Key,C,B,A,Level,Question\n1,b,Kidney,Liver,Spleen,Easy,Which organ makes bile?',
    ],
    [
      'an unused option column',
      'Question,A,B,C,D,Answer\nWhich organ makes bile?,Spleen,Liver,Kidney,,B',
    ],
    ['a trailing delimiter', `${HEADER}\n${ROW},`],
    ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
    ['the option text as the key', `${HEADER}\n${ROW.replace(/B$/, 'liver')}`],
    ['the option number as the key', `${HEADER}\n${ROW.replace(/B$/, '2')}`],
    ['the column name as the key', `${HEADER}\n${ROW.replace(/B$/, 'Option B')}`],
    ['names in two languages', `Question / प्रश्न,A,B,C,Correct answer / उत्तर\n${ROW}`],
    ['Hindi option names', `प्रश्न,विकल्प क,विकल्प ख,विकल्प ग,सही उत्तर\n${ROW.replace(/B$/, 'ख')}`],
    ['a serial number named Question', `Question,Question text,A,B,C,Answer\n1,${ROW}`],
    ['a full-width key', `${HEADER}\n${ROW.replace(/B$/, 'Ｂ')}`],
    ['cells copied without their header', `1\t${ROW.replaceAll(',', '\t')}`],
  ])('reads %s', (_name, text) => {
    expect(parseQuestions(text)).toMatchObject({ questions: [LIVER], errors: [] });
  });

  it('reads the explanation, subject and marks', () => {
    const { questions } = parseQuestions(
      `${HEADER},Explanation,Subject,Marks\n${ROW},"Yes, it does.",Anatomy,2`,
    );
    expect(questions).toEqual([
      { ...LIVER, explanation: 'Yes, it does.', subject: 'Anatomy', marks: 2 },
    ]);
  });

  it('joins the English and Hindi columns of each text', () => {
    const { questions } = parseQuestions(
      'Question (English),Question (Hindi),A,B,A Hindi,B Hindi,Key\nWhich?,कौन?,Liver,60,यकृत,60,B',
    );
    expect(questions).toMatchObject([
      { text: 'Which?\nकौन?', options: ['Liver\nयकृत', '60'], correctIndex: 1 },
    ]);
  });

  it('reads marks with a decimal comma', () => {
    expect(parseQuestions('Question;A;B;Key;Marks\nWhich?;x;y;A;0,5').questions[0].marks).toBe(0.5);
  });

  it('keeps the quotes of a copied cell that starts with a quotation', () => {
    const { questions } = parseQuestions(
      'Question\tA\tB\tKey\n"Lub" is\tS1\tS2\tA\nWhich?\tx\ty\tB',
    );
    expect(questions.map(question => question.text)).toEqual(['"Lub" is', 'Which?']);
  });

  it('imports a table that has no key column', () => {
    const { questions } = parseQuestions('Question,A,B\nWhich?,x,y');
    expect(questions).toMatchObject([{ options: ['x', 'y'], correctIndex: null }]);
  });
});

describe('reports', () => {
  it.each([
    ['extra_columns', 'an unquoted comma', 'Which?,Spleen, or not,Liver,Kidney,B'],
    [
      'extra_columns',
      'an unquoted comma in a row without a key',
      'Which?,Spleen, or not,Liver,Kidney,',
    ],
    ['missing_columns', 'a key in an option column', 'Which?,Spleen,Liver,B'],
    ['cell_corrupted', 'a range saved as a date', 'How many hours?,02-Apr,04-Jun,14-16,B'],
    ['cell_corrupted', 'an option saved as a formula', 'Which sign?,#NAME?,Normal,Absent,B'],
    ['cell_corrupted', 'Hindi saved as question marks', '????? ???,60,72,90,B'],
    ['key_missing', 'an empty key', 'Which?,Spleen,Liver,Kidney,'],
    ['multiple_answers', 'two keys', 'Which?,Spleen,Liver,Kidney,"A,B"'],
    ['key_ambiguous', 'a letter that is also another option', 'Which group?,O,A,B,A'],
    ['option_empty', 'a gap between options', 'Which?,Spleen,,Kidney,C'],
    ['text_missing', 'an empty question', ',Spleen,Liver,Kidney,B'],
    ['quotes_unbalanced', 'an unclosed quote', '"Which?,Spleen,Liver,Kidney,B'],
  ])('%s for %s, and reads the next row', (errorCode, _name, row) => {
    const { entries, errors } = parseQuestions(`${HEADER}\n${row}\n${ROW}`);
    expect(errors).toEqual([{ lineNumber: 2, errorCode }]);
    expect(entries[1].question).toMatchObject(LIVER);
  });

  it('every numeric key when one of them is zero', () => {
    const { errors } = parseQuestions(`${HEADER}\nFirst?,x,y,z,0\nSecond?,x,y,z,2`);
    expect(errors.map(error => error.errorCode)).toEqual(['key_ambiguous', 'key_ambiguous']);
  });

  it('the line number after a cell of several lines', () => {
    const { errors } = parseQuestions(`${HEADER}\n"Two\nlines?",x,y,z,A\n\nWhich?,x,y,z,`);
    expect(errors).toEqual([{ lineNumber: 5, errorCode: 'key_missing' }]);
  });

  it('header_missing when no column holds key letters', () => {
    const { errors } = parseQuestions('Which organ makes bile?\tSpleen\tLiver\tKidney\tLiver');
    expect(errors).toEqual([{ lineNumber: 1, errorCode: 'header_missing' }]);
  });

  it('no_questions for a header alone', () => {
    expect(parseQuestions(HEADER).errors).toEqual([{ lineNumber: 1, errorCode: 'no_questions' }]);
  });

  it('the row after the 300th', () => {
    const { errors } = parseQuestions(`${HEADER}\n${`${ROW}\n`.repeat(301)}`);
    expect(errors).toEqual([{ lineNumber: 302, errorCode: 'too_many_questions' }]);
  });
});
