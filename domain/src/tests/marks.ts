import { normalizeDigits } from '../validation';

/** Hundredths and thirds of a mark are both whole numbers of units, so sums are exact. */
export const SCORE_UNITS_PER_MARK = 300;

const UNITS_PER_HUNDREDTH = SCORE_UNITS_PER_MARK / 100;
const FLOAT_TOLERANCE = 1e-9;
const MINUS_SIGN = '−';
const MARKS_PATTERN = /^(\d+\.?\d*|\.\d+)(?:\s*\/\s*(\d+))?$/;

export function toScoreUnits(marks: number): number {
  return Math.round(marks * SCORE_UNITS_PER_MARK);
}

export function toMarks(scoreUnits: number): number {
  return scoreUnits / SCORE_UNITS_PER_MARK;
}

export function isWholeScoreUnits(marks: number): boolean {
  return Math.abs(marks * SCORE_UNITS_PER_MARK - toScoreUnits(marks)) < FLOAT_TOLERANCE;
}

/**
 * Parses a penalty or a question's marks, such as `0.25` or `1/3`. Returns null unless `text` is
 * a non-negative whole number of score units.
 */
export function parseMarks(text: string): number | null {
  const match = MARKS_PATTERN.exec(normalizeDigits(text).trim());
  if (match === null) {
    return null;
  }
  const marks = Number(match[1]) / Number(match[2] ?? 1);
  return isWholeScoreUnits(marks) ? toMarks(toScoreUnits(marks)) : null;
}

function calculateGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : calculateGreatestCommonDivisor(second, first % second);
}

/** The inverse of `parseMarks`: a decimal where two digits are exact, otherwise a fraction. */
export function formatMarks(marks: number): string {
  const units = toScoreUnits(marks);
  if (units % UNITS_PER_HUNDREDTH === 0) {
    return String(toMarks(units));
  }
  const divisor = calculateGreatestCommonDivisor(units, SCORE_UNITS_PER_MARK);
  return `${units / divisor}/${SCORE_UNITS_PER_MARK / divisor}`;
}

export function roundScore(score: number): number {
  return Number(score.toFixed(2));
}

/** At most two decimals, with a typographic minus sign: `60.67`, `7`, `−3`. */
export function formatScore(score: number): string {
  return String(roundScore(score)).replace('-', MINUS_SIGN);
}
