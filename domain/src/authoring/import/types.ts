import { MEGABYTE } from '../../media';

export const MAX_IMPORT_BYTES = 2 * MEGABYTE;

export interface ParsedQuestion {
  text: string;
  options: string[];
  correctIndex: number | null;
  explanation: string;
  subject: string | null;
  /** Null when the paper states none. */
  marks: number | null;
}

const KEY_ERROR_CODES = [
  'key_missing',
  'key_unknown',
  'key_ambiguous',
  'key_conflict',
  'multiple_answers',
] as const;
export type KeyErrorCode = (typeof KEY_ERROR_CODES)[number];

export function isKeyErrorCode(code: string | null | undefined): boolean {
  return KEY_ERROR_CODES.some(keyCode => keyCode === code);
}

export type EntryErrorCode =
  | KeyErrorCode
  | 'text_missing'
  | 'question_start_unclear'
  | 'too_few_options'
  | 'too_many_options'
  | 'option_empty'
  | 'options_out_of_order'
  | 'marks_invalid'
  | 'cell_corrupted'
  | 'extra_columns'
  | 'missing_columns'
  | 'quotes_unbalanced';

export type PaperErrorCode =
  'text_too_large' | 'text_not_utf8' | 'too_many_questions' | 'header_missing' | 'no_questions';

export interface SourceLine {
  /** One-based. */
  lineNumber: number;
  text: string;
}

/** One question of the source. With an `errorCode`, `question` is a starting point for the fix. */
export interface ImportEntry {
  lineNumber: number;
  sourceText: string;
  question: ParsedQuestion;
  errorCode: EntryErrorCode | null;
}

/** A failure of the paper as a whole. */
export interface PaperError {
  lineNumber: number;
  errorCode: PaperErrorCode;
}

export interface ParsedPaper {
  entries: ImportEntry[];
  /** Text that belongs to no question, such as a title or a key for an absent question. */
  skippedLines: SourceLine[];
  paperError: PaperError | null;
}
