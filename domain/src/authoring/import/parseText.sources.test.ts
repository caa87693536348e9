import { LIVER, OPTIONS, SCURVY, SECOND, STEM } from '../../../../tests/support/paperFragments';
import { parseQuestions } from './parseQuestions';

const ROMAN_OPTIONS = '(i) Spleen\n(ii) Liver\n(iii) Kidney';
const HINDI_QUESTION = 'पित्त कहाँ बनता है?\na) प्लीहा\nb) यकृत\nc) वृक्क';

function parse(...lines) {
  return parseQuestions(lines.join('\n'));
}

function expectLiver(text) {
  expect(parse(text, SECOND, 'Ans: a')).toMatchObject({ questions: [LIVER, SCURVY], errors: [] });
}

describe('chat messages', () => {
  it.each([
    [
      'an exported chat',
      `12/01/2027, 7:05 pm - Meera: ${STEM}\n${OPTIONS}\n12/01/2027, 7:06 pm - Meera: Ans- B ✅`,
    ],
    ['emoji bullets', `🔹${STEM}\n🔸a) Spleen\n🔸b) Liver\n🔸c) Kidney\n👉 Answer: B`],
    ['a keycap number', `1️⃣ ${LIVER.text}\n${OPTIONS}\nAns: B`],
    ['a tick before the answer line', `${STEM}\n${OPTIONS}\n✅ Answer: B`],
    ['dashes after labels', `1- ${LIVER.text}\nA- Spleen\nB- Liver\nC- Kidney\nAns- B`],
    ['circled letters', `${STEM}\nⓐ Spleen\nⓑ Liver\nⓒ Kidney\nAns: ⓑ`],
    ['mathematical bold letters', `${STEM}\n${OPTIONS}\n𝐀𝐧𝐬: 𝐁`],
    ['a note on the correct option', `${STEM}\n${OPTIONS.replace('Liver', 'Liver (Correct)')}`],
  ])('reads %s', (_name, text) => expectLiver(text));

  it('keeps a superscript', () => {
    expect(parse(STEM, 'a) 25 kg/m²', 'b) 10⁶').questions[0].options).toEqual(['25 kg/m²', '10⁶']);
  });
});

describe('PDF and Word', () => {
  it.each(['Page 1 of 4', '1 | P a g e', 'www.example.com'])('skips the footer %s', footer => {
    const result = parse(STEM, OPTIONS.replace('Liver', `Liver\n${footer}`), 'Ans: b');
    expect(result).toMatchObject({
      questions: [LIVER],
      skippedLines: [{ lineNumber: 4, text: footer }],
    });
  });

  it('skips consecutive page numbers', () => {
    const page = `${STEM}\n${OPTIONS}\n`.repeat(3);
    expect(parse(`${page}1`, `${page}2`).skippedLines.map(line => line.text)).toEqual(['1', '2']);
  });

  it('keeps a number that ends a wrapped option', () => {
    expect(parse(STEM, 'a) Type', '1', 'b) Type', '2').questions[0].options).toEqual([
      'Type 1',
      'Type 2',
    ]);
  });

  it('reads options that run down two columns', () => {
    expect(parse(STEM, '(a) w (c) y', '(b) x (d) z', 'Ans: b').questions).toMatchObject([
      { options: ['w', 'x', 'y', 'z'], correctIndex: 1 },
    ]);
  });

  it('reads a key table with the numbers above the letters', () => {
    expect(parse(STEM, OPTIONS, SECOND, 'Answer key', '1\t2', 'B\tA')).toMatchObject({
      questions: [LIVER, SCURVY],
      errors: [],
    });
  });
});

describe('Roman numerals', () => {
  it.each([
    ['in brackets', `${STEM}\n${ROMAN_OPTIONS}\nAns: (ii)`],
    ['in capitals', `${STEM}\nI. Spleen\nII. Liver\nIII. Kidney\nAns: II`],
    ["on the question's line", `${STEM} (i) Spleen (ii) Liver (iii) Kidney Ans: ii`],
    ['side by side', `${STEM}\ni) Spleen ii) Liver\niii) Kidney\nAns: ii) Liver`],
    ['with a key list', `${STEM}\n${ROMAN_OPTIONS}\nAnswer key\n1-ii`],
  ])('reads options %s', (_name, text) => expectLiver(text));

  it('keeps statements in the question when other options follow', () => {
    const stem = 'Consider:\n(i) Liver\n(ii) Spleen\nWhich makes bile?';
    expect(parse(`1. ${stem}`, '(a) (i) only', '(b) (i) and (ii)').questions).toMatchObject([
      { text: stem, options: ['(i) only', '(i) and (ii)'] },
    ]);
  });

  it('keeps two lists to match in the question', () => {
    const stem = 'Match:\nA. Liver\nB. Kidney\ni. Bile\nii. Urine';
    expect(parse(`1. ${stem}`, '(1) A-i, B-ii', '(2) A-ii, B-i').questions).toMatchObject([
      { text: stem, options: ['A-i, B-ii', 'A-ii, B-i'] },
    ]);
  });

  it('keeps a list in the last option', () => {
    const { questions } = parse(STEM, '(a) None', '(b) Both of', '(i) Liver', '(ii) Gut', 'Ans: b');
    expect(questions[0].options).toEqual(['None', 'Both of\n(i) Liver\n(ii) Gut']);
  });

  it('skips notes below the key', () => {
    expectLiver(`${STEM}\n${OPTIONS}\nAns: b\n(i) Learn this\n(ii) Asked in 2024`);
  });

  it('keeps a list in the explanation', () => {
    const explanation = 'Bile has:\n(i) Salts\n(ii) Pigments';
    const result = parse(STEM, OPTIONS, 'Ans: b', `Explanation: ${explanation}`, SECOND, 'Ans: a');
    expect(result).toMatchObject({ questions: [{ explanation }, SCURVY], errors: [] });
  });

  it("reads the key IV as an option's text", () => {
    const { questions } = parse(STEM, '(i) IV', '(ii) IM', '(iii) SC', '(iv) Oral', 'Ans: IV');
    expect(questions[0].correctIndex).toBe(0);
  });

  it('reports two keys', () => {
    expect(parse(STEM, ROMAN_OPTIONS, 'Ans: (i) and (ii)').errors).toMatchObject([
      { errorCode: 'multiple_answers' },
    ]);
  });
});

describe('Hindi and bilingual papers', () => {
  it.each(['उत्तरः ख', 'सही उत्तर है - B', 'उ. (ब)', 'Answer / उत्तर: (b)'])(
    'reads the key %s',
    keyLine => expectLiver(`${STEM}\n${OPTIONS}\n${keyLine}`),
  );

  it('reads Latin letters spelled in Devanagari', () => {
    expectLiver(`${STEM}\n(ए) Spleen\n(बी) Liver\n(सी) Kidney\nउत्तर: बी`);
  });

  it('reports a Devanagari letter that is a label and an option', () => {
    expect(parse(STEM, 'a) सी', 'b) डी', 'c) के', 'उत्तर: सी').errors).toMatchObject([
      { errorCode: 'key_ambiguous' },
    ]);
  });

  it('keeps a translation on its own line', () => {
    expect(parse(STEM, HINDI_QUESTION).questions[0].text).toBe(`${LIVER.text}\nपित्त कहाँ बनता है?`);
  });

  it('matches an English key to an option with Hindi after a slash', () => {
    const { questions } = parse(STEM, 'a) Spleen / प्लीहा', 'b) Liver / यकृत', 'Ans: Liver');
    expect(questions[0].correctIndex).toBe(1);
  });

  it.each([
    ['without a number', `${HINDI_QUESTION}\nAns: b`],
    ['under the same number', `1. ${HINDI_QUESTION}\nAns: b`],
    ['with a key list', `1. ${HINDI_QUESTION}\nKey\n1-b`],
  ])('merges a question that is repeated in Hindi %s', (_name, translation) => {
    expect(parse(STEM, OPTIONS, translation).questions).toMatchObject([
      {
        text: `${LIVER.text}\nपित्त कहाँ बनता है?`,
        options: ['Spleen\nप्लीहा', 'Liver\nयकृत', 'Kidney\nवृक्क'],
        correctIndex: 1,
      },
    ]);
  });

  it('keeps a Hindi question with the next number apart', () => {
    expect(parse(STEM, OPTIONS, `2. ${HINDI_QUESTION}`).questions).toHaveLength(2);
  });

  it('reports different keys in the two languages', () => {
    expect(parse(STEM, OPTIONS, 'Ans: b', `1. ${HINDI_QUESTION}`, 'उत्तर: a').errors).toMatchObject([
      { errorCode: 'key_conflict' },
    ]);
  });
});
