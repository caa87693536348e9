import { countUtf8Bytes } from '../countUtf8Bytes';
import { countLineBreaks, normalizeText } from './normalizeText';
import { parseTableWithHeader, parseTableWithoutHeader } from './parseTable';
import { parseText } from './parseText';
import {
  MAX_IMPORT_BYTES,
  type EntryErrorCode,
  type ParsedPaper,
  type ParsedQuestion,
  type PaperErrorCode,
} from './types';

export interface ParseResult extends ParsedPaper {
  /** The questions that are complete, or that lack only a key. */
  questions: ParsedQuestion[];
  errors: { lineNumber: number; errorCode: EntryErrorCode | PaperErrorCode }[];
}

function createFailure(errorCode: PaperErrorCode, lineNumber = 1): ParsedPaper {
  return { entries: [], skippedLines: [], paperError: { lineNumber, errorCode } };
}

/** Text from a word processor also has tabs, so labelled options decide which kind it is. */
function parseWithoutHeader(text: string): ParsedPaper {
  const paper = parseText(text);
  const hasOptions = paper.entries.some(entry => entry.question.options.length > 0);
  return hasOptions ? paper : (parseTableWithoutHeader(text) ?? paper);
}

function parsePaper(source: string): ParsedPaper {
  if (countUtf8Bytes(source) > MAX_IMPORT_BYTES) {
    return createFailure('text_too_large');
  }
  const text = normalizeText(source);
  // A decoder leaves U+FFFD for invalid bytes, and UTF-16 read as UTF-8 is full of U+0000.
  const corruptOffset = text.search(/[\0\ufffd]/);
  if (corruptOffset >= 0) {
    return createFailure('text_not_utf8', countLineBreaks(text.slice(0, corruptOffset)) + 1);
  }

  const paper = parseTableWithHeader(text) ?? parseWithoutHeader(text);
  return paper.entries.length > 0 || paper.paperError ? paper : createFailure('no_questions');
}

/** Parses a paper in running text or as a table. Never throws, and never guesses a key. */
export function parseQuestions(text: string): ParseResult {
  const paper = parsePaper(text);
  const entryErrors = paper.entries.flatMap(({ lineNumber, errorCode }) =>
    errorCode ? [{ lineNumber, errorCode }] : [],
  );
  return {
    ...paper,
    questions: paper.entries
      .filter(({ errorCode }) => errorCode === null || errorCode === 'key_missing')
      .map(entry => entry.question),
    errors: paper.paperError ? [...entryErrors, paper.paperError] : entryErrors,
  };
}
