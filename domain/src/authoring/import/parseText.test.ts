import { LIVER, OPTIONS, SCURVY, SECOND, STEM } from '../../../../tests/support/paperFragments';
import { parseQuestions } from './parseQuestions';

function parse(...lines) {
  return parseQuestions(lines.join('\n'));
}

describe('layouts', () => {
  it.each([
    [
      'Aiken',
      'Which organ makes bile?\nA. Spleen\nB. Liver\nC. Kidney\nANSWER: B\n\nScurvy is a lack of\nA) Vitamin C\nB) Vitamin D\nANSWER: A',
    ],
    [
      'no numbers and no blank lines',
      `Which organ makes bile?\n${OPTIONS}\nAns: b\nScurvy is a lack of\na) Vitamin C\nb) Vitamin D\nAns: a`,
    ],
    [
      'numbering that restarts',
      `Section A\n${STEM}\n${OPTIONS}\nAns: b\nSection B\n${SECOND.replace('2', '1')}\nAns: a`,
    ],
    [
      'options numbered in brackets',
      `${STEM}\n(1) Spleen\n(2) Liver\n(3) Kidney\nAns. (2)\n2. Scurvy is a lack of\n(1) Vitamin C\n(2) Vitamin D\nAns. 1`,
    ],
    [
      'options numbered like the questions',
      `${STEM}\n1. Spleen\n2. Liver\n3. Kidney\nAns: 2\n2. Scurvy is a lack of\n1. Vitamin C\n2. Vitamin D\nAns: 1`,
    ],
    [
      'question numbers in brackets',
      `(1) Which organ makes bile?\n${OPTIONS}\nAns: b\n(2) Scurvy is a lack of\na) Vitamin C\nb) Vitamin D\nAns: a`,
    ],
    [
      'a question on one line',
      `${STEM} (a) Spleen (b) Liver (c) Kidney Ans: b\n2. Scurvy is a lack of (a) Vitamin C (b) Vitamin D Ans. (a)`,
    ],
    [
      'options on one line',
      `${STEM}\nA. Spleen B. Liver C. Kidney\nAns: B\nQ2 Scurvy is a lack of\nA. Vitamin C B. Vitamin D\nAns: A`,
    ],
    [
      'bold markers',
      `*Q1.* **Which organ makes bile?**\n*a)* Spleen\n*b)* Liver\n*c)* Kidney\n**Answer:** b\n${SECOND}\n_Ans - a_`,
    ],
    [
      'tabs from a word processor',
      `1.\tWhich organ makes bile?\n(a)\tSpleen\t(b)\tLiver\t(c)\tKidney\nAns:\tb\n${SECOND}\nAns: a`,
    ],
    [
      'no space after a label',
      '1.Which organ makes bile?\nA.Spleen\nB.Liver\nC.Kidney\nAns:B\n2)Scurvy is a lack of\n(a)Vitamin C\n(b)Vitamin D\nAns(a)',
    ],
    [
      'a blank line after every line',
      `${STEM}\n${OPTIONS}\nAns: b\n${SECOND}\nAns: a`.replaceAll('\n', '\n\n'),
    ],
    [
      'CRLF and a byte order mark',
      `\ufeff${STEM}\n${OPTIONS}\nAns: b\n${SECOND}\nAns: a`.replaceAll('\n', '\r\n'),
    ],
    [
      'a key on the line after its name',
      `${STEM}\n${OPTIONS}\nAnswer:\nB\n${SECOND}\n\n\nAnswer\n\n(a)`,
    ],
    [
      'the number on its own line',
      `Question 1\nWhich organ makes bile?\n${OPTIONS}\nAns: b\n${SECOND.replace('. ', '.\n')}\nAns: a`,
    ],
    ['a wrapped question', `1. Which organ\nmakes bile?\n${OPTIONS}\nAns: b\n${SECOND}\nAns: a`],
    [
      'copied chat messages',
      `[11/01, 9:41 pm] Meera: ${STEM}\n${OPTIONS}\nAns: b\n[11/01, 9:42 pm] Meera: ${SECOND}\nAns: a`,
    ],
    ['a key list at the end', `${STEM}\n${OPTIONS}\n${SECOND}\n\nANSWER KEY\n1-B  2-A`],
    [
      'a key list with one key on each line',
      `${STEM}\n${OPTIONS}\n${SECOND}\nAnswers:\n1. (b)\n2. (a)`,
    ],
    ['a key list on the line of its heading', `${STEM}\n${OPTIONS}\n${SECOND}\nAnswers: 1-b, 2-a`],
    ['a key list without a heading', `${STEM}\n${OPTIONS}\n${SECOND}\n\n1.b 2.a`],
    [
      'a key list for unnumbered questions',
      `${STEM.slice(3)}\n${OPTIONS}\n\n${SECOND.slice(3)}\n\nKey\n1-b 2-a`,
    ],
    [
      'a key list after each section',
      `${STEM}\n${OPTIONS}\nKey\n1-b\n${SECOND.replace('2', '1')}\nKey\n1-a`,
    ],
    [
      'one key list for numbering that restarts',
      `${STEM}\n${OPTIONS}\n${SECOND.replace('2', '1')}\nAnswer key\nPart A\n1-b\nPart B\n1-a`,
    ],
    [
      'a key that repeats the question number',
      `${STEM}\n${OPTIONS}\nAns 1. b\n${SECOND}\nAns 2: a`,
    ],
    [
      'a tick on the correct option',
      `${STEM}\n${OPTIONS}\n${SECOND}`.replace(/Liver|Vitamin C/g, '$& ✅'),
    ],
    [
      'numbered instructions',
      `Instructions\n1. No phones.\n2. No talking.\n\n${STEM}\n${OPTIONS}\nAns: b\n${SECOND}\nAns: a`,
    ],
    [
      'a key table with column names',
      `${STEM}\n${OPTIONS}\n${SECOND}\nAnswer key\nQ.No\tAns\n1\tb\n2\ta`,
    ],
    ['a heading between questions', `${STEM}\n${OPTIONS}\nNutrition\n${SECOND}\nKey\n1-b 2-a`],
  ])('reads %s', (_name, text) => {
    expect(parseQuestions(text)).toMatchObject({ questions: [LIVER, SCURVY], errors: [] });
  });

  it('reads Hindi markers', () => {
    const { questions } = parse('प्रश्न १. पित्त कहाँ बनता है?', '(क) प्लीहा', '(ख) यकृत', 'उत्तर: (ख)');
    expect(questions).toMatchObject([
      { text: 'पित्त कहाँ बनता है?', options: ['प्लीहा', 'यकृत'], correctIndex: 1 },
    ]);
  });

  it('matches an English key to an option with Hindi in brackets', () => {
    const { questions } = parse(STEM, 'a) Spleen (प्लीहा)', 'b) Liver (यकृत)', 'Ans: Liver');
    expect(questions).toMatchObject([
      { options: ['Spleen (प्लीहा)', 'Liver (यकृत)'], correctIndex: 1 },
    ]);
  });

  it('lists a title as skipped', () => {
    const { skippedLines } = parse('Weekly test 4', '', STEM, OPTIONS, 'Ans: b');
    expect(skippedLines).toEqual([{ lineNumber: 1, text: 'Weekly test 4' }]);
  });
});

describe('text that resembles a marker', () => {
  it.each([
    [['Both (b) and (c)', 'Liver', 'Kidney']],
    [['Spleen', 'Liver', 'Both (a) and (b)']],
    [['B. cereus', 'Infection with C. difficile', 'E. coli']],
    [['1.5 mg', '2:1', '2*3*4']],
    [['O', 'AB', 'A']],
    [['1-a, 2-b', '1-b, 2-a', '1-c, 2-a']],
  ])('keeps the options %j', options => {
    const lines = options.map((option, index) => `${'ABC'[index]}. ${option}`);
    expect(parse(STEM, ...lines, 'Ans: A').questions).toMatchObject([{ options, correctIndex: 0 }]);
  });

  it('keeps numbered statements in the question', () => {
    const stem = 'Consider these organs:\n1. Liver\n2. Spleen\nWhich make bile?';
    const { questions } = parse(
      `1. ${stem}`,
      '(a) 1 only',
      '(b) 2 only',
      'Ans: a',
      SECOND,
      'Ans: a',
    );
    expect(questions).toMatchObject([{ text: stem, options: ['1 only', '2 only'] }, SCURVY]);
  });

  it('keeps lettered statements in the question', () => {
    const { questions } = parse(
      '1. Which are true?',
      'A. Bile is green',
      'B. Bile is acid',
      '(a) A only',
      '(b) B only',
      'Ans: a',
    );
    expect(questions).toMatchObject([
      { text: 'Which are true?\nA. Bile is green\nB. Bile is acid' },
    ]);
  });

  it('keeps a blank to fill in', () => {
    expect(parse('1. The ____ makes ____', OPTIONS).questions[0].text).toBe('The ____ makes ____');
  });

  it('reads a question that starts like the next option', () => {
    const { questions } = parse(
      'First?',
      'A. w',
      'B. x',
      'C. y',
      'D. z',
      '',
      'E. coli lives in the',
      'A. Gut',
      'B. Ear',
    );
    expect(questions.map(question => question.text)).toEqual(['First?', 'E. coli lives in the']);
  });

  it('reads a question whose number continues the numbered options', () => {
    const { questions } = parse(
      '2. First?',
      '1. x',
      '2. y',
      '3. Second,',
      'wrapped?',
      '1. p',
      '2. q',
    );
    expect(questions.map(question => question.options)).toEqual([
      ['x', 'y'],
      ['p', 'q'],
    ]);
  });
});

describe('explanations, subjects and marks', () => {
  it.each([
    ['several paragraphs', 'The liver makes bile.\n\nThe gallbladder stores it.'],
    ['a numbered list', 'Bile has:\n1. Salts\n2. Pigments'],
    ['a note on each option', 'In turn:\n(a) filters blood\n(b) makes bile'],
  ])('reads an explanation with %s', (_name, explanation) => {
    const result = parse(
      STEM,
      OPTIONS,
      'Ans: b',
      `Explanation: ${explanation}`,
      '',
      SECOND,
      'Ans: a',
    );
    expect(result).toMatchObject({ questions: [{ ...LIVER, explanation }, SCURVY], errors: [] });
  });

  it('ends an explanation at the next unnumbered question', () => {
    const { questions } = parse(
      STEM.slice(3),
      OPTIONS,
      'Ans: b',
      'Rationale: One.',
      '',
      'Two.',
      '',
      SECOND.slice(3),
      'Ans: a',
    );
    expect(questions).toMatchObject([{ explanation: 'One.\n\nTwo.' }, SCURVY]);
  });

  it('keeps a question that lost its number out of the explanation above it', () => {
    const { questions } = parse(STEM, OPTIONS, 'Explanation: It does.', '', SECOND.slice(3));
    expect(questions).toMatchObject([{ explanation: 'It does.' }, { text: SCURVY.text }]);
  });

  it('reads a key that follows the explanation', () => {
    expect(parse(STEM, OPTIONS, 'Explanation: It does.', 'Ans: b').questions).toMatchObject([
      LIVER,
    ]);
  });

  it('reads explanations in a key list', () => {
    const { questions } = parse(
      STEM,
      OPTIONS,
      SECOND,
      'Answers',
      '1. (b) Hepatocytes make it.',
      '2. a',
      'Explanation: Citrus cures it.',
    );
    expect(questions).toMatchObject([
      { correctIndex: 1, explanation: 'Hepatocytes make it.' },
      { correctIndex: 0, explanation: 'Citrus cures it.' },
    ]);
  });

  it('reads the subject and marks after a question', () => {
    const { questions } = parse(STEM, OPTIONS, 'Ans: b', 'Subject: Anatomy', 'Marks: 2', SECOND);
    expect(questions).toMatchObject([
      { subject: 'Anatomy', marks: 2 },
      { subject: null, marks: null },
    ]);
  });

  it('applies a subject heading to the questions below it', () => {
    const { questions } = parse(
      'Subject: Anatomy',
      STEM,
      OPTIONS,
      '',
      'Subject: Nutrition',
      SECOND,
    );
    expect(questions.map(question => question.subject)).toEqual(['Anatomy', 'Nutrition']);
  });

  it('reads marks at the end of the question', () => {
    expect(parse(`${STEM} [2 marks]`, OPTIONS).questions).toMatchObject([
      { text: LIVER.text, marks: 2 },
    ]);
  });
});
