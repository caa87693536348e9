import Papa from 'papaparse';
import { MINUTE_MS } from '../time';
import { roundScore } from './marks';
import { calculateAccuracy } from './scoring';
import type { StudentResult } from './studentResults';
import type { AttemptStatus, Test } from './types';

export const RESULT_COLUMNS = [
  'rank',
  'name',
  'status',
  'score',
  'totalMarks',
  'percentile',
  'correctCount',
  'wrongCount',
  'unansweredCount',
  'accuracy',
  'durationMin',
] as const;
export type ResultColumn = (typeof RESULT_COLUMNS)[number];

export interface ResultsCsvOptions {
  results: readonly StudentResult[];
  totalMarks: number;
  getColumnLabel(column: ResultColumn): string;
  getStatusLabel(status: AttemptStatus | 'absent'): string;
}

type Cell = string | number | null;

/** Without the byte order mark, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;
/** A file name holds 255 bytes, and a character takes up to four. */
const MAX_FILE_NAME_PART_LENGTH = 30;

/** Names the batch, since one paper can be set for several. */
export function getResultsFileName({
  title,
  batchName,
}: Pick<Test, 'title' | 'batchName'>): string {
  const parts = [title, batchName].map(part =>
    [...part].slice(0, MAX_FILE_NAME_PART_LENGTH).join(''),
  );
  return `${parts.join(' - ')}.csv`;
}

function createCells(
  { studentName, attempt }: StudentResult,
  { totalMarks, getStatusLabel }: ResultsCsvOptions,
): Partial<Record<ResultColumn, Cell>> {
  const identityCells = { name: studentName, status: getStatusLabel(attempt?.status ?? 'absent') };
  if (attempt === null || attempt.submittedAt === null) {
    return identityCells;
  }
  const { correctCount, wrongCount } = attempt;
  return {
    ...identityCells,
    rank: attempt.rank,
    score: attempt.score,
    totalMarks,
    percentile: attempt.percentile,
    correctCount,
    wrongCount,
    unansweredCount: attempt.unansweredCount,
    accuracy: calculateAccuracy({ correctCount: correctCount ?? 0, wrongCount: wrongCount ?? 0 }),
    durationMin: (attempt.submittedAt - attempt.startedAt) / MINUTE_MS,
  };
}

/** One row for each student, and a score column for each subject. Text never becomes a formula. */
export function formatResultsCsv(options: ResultsCsvOptions): string {
  const { results, getColumnLabel } = options;
  const subjects = (results[0]?.attempt?.subjectScores ?? [])
    .map(({ subject }) => subject)
    .filter(subject => subject !== null);

  const rows = results.map(result => {
    const cells = createCells(result, options);
    const subjectCells = subjects.map(
      subject => result.attempt?.subjectScores?.find(score => score.subject === subject)?.score,
    );
    return [...RESULT_COLUMNS.map(column => cells[column]), ...subjectCells].map(cell =>
      typeof cell === 'number' ? roundScore(cell) : cell,
    );
  });
  const header = [...RESULT_COLUMNS.map(getColumnLabel), ...subjects];
  return BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
