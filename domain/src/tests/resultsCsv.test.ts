import Papa from 'papaparse';
import { MINUTE_MS } from '../time';
import { formatResultsCsv, getResultsFileName } from './resultsCsv';

const ATTEMPT = {
  status: 'submitted',
  startedAt: 0,
  submittedAt: 7.5 * MINUTE_MS,
  score: 182 / 3,
  correctCount: 61,
  wrongCount: 1,
  unansweredCount: 38,
  subjectScores: [{ subject: 'Midwifery', score: 12 }],
  rank: 2,
  percentile: 50,
};

function formatStudent(studentName, attempt = ATTEMPT) {
  return formatResultsCsv({
    results: [{ studentId: 's', studentName, attempt }],
    totalMarks: 100,
    getColumnLabel: column => column,
    getStatusLabel: status => status,
  });
}

const parseRow = csv => Papa.parse(csv, { header: true, dynamicTyping: true }).data[0];

test('writes the figures of an attempt, rounded to two decimals', () => {
  expect(parseRow(formatStudent('Asha Verma'))).toEqual({
    rank: 2,
    name: 'Asha Verma',
    status: 'submitted',
    score: 60.67,
    totalMarks: 100,
    percentile: 50,
    correctCount: 61,
    wrongCount: 1,
    unansweredCount: 38,
    accuracy: 98.39,
    durationMin: 7.5,
    Midwifery: 12,
  });
});

test('starts with a UTF-8 byte order mark', () => {
  expect([...Buffer.from(formatStudent('प्रिया')).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each(['प्रिया श्रीवास्तव', 'Verma, "Asha"'])('preserves the name %j', name => {
  expect(parseRow(formatStudent(name)).name).toBe(name);
});

test.each(['=1+1', '+91 Asha', '-Asha', '@SUM(A1)', ' =1+1', '=1+1\nAsha'])(
  'prefixes the name %j, so that it stays text',
  name => {
    expect(parseRow(formatStudent(name)).name).toBe(`'${name}`);
  },
);

test('prefixes a subject heading that looks like a formula', () => {
  const subjectScores = [{ subject: '=A1', score: 1 }];

  expect(parseRow(formatStudent('Asha', { ...ATTEMPT, subjectScores }))).toHaveProperty("'=A1", 1);
});

test('keeps a negative score a number', () => {
  expect(formatStudent('Asha', { ...ATTEMPT, score: -3 })).toContain(',submitted,-3,');
});

test('leaves the figures of an absent student empty', () => {
  expect(parseRow(formatStudent('Asha', null))).toMatchObject({
    status: 'absent',
    rank: null,
    score: null,
  });
});

it('keeps the file name of a long Hindi title within 255 bytes', () => {
  const fileName = getResultsFileName({ title: 'क'.repeat(120), batchName: 'ख'.repeat(120) });
  expect(new TextEncoder().encode(fileName).length).toBeLessThanOrEqual(255);
});
