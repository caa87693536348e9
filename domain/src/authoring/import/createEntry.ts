import { parseMarks } from '../../tests/marks';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '../../tests/types';
import type { KeyResolution } from './resolveKey';
import type { EntryErrorCode, ImportEntry } from './types';

/** What a text block or a table row says, before it is checked. */
export interface EntryFields {
  lineNumber: number;
  sourceText: string;
  text: string;
  options: string[];
  key: KeyResolution;
  explanation: string;
  subject: string;
  marksText: string;
  /** A fault in the source's layout. It takes precedence, because it causes other faults. */
  layoutErrorCode: EntryErrorCode | null;
}

function findContentError({ text, options, marksText }: EntryFields): EntryErrorCode | null {
  if (text === '') {
    return 'text_missing';
  }
  if (options.length < MIN_OPTION_COUNT) {
    return 'too_few_options';
  }
  if (options.length > MAX_OPTION_COUNT) {
    return 'too_many_options';
  }
  if (options.includes('')) {
    return 'option_empty';
  }
  return marksText !== '' && !parseMarks(marksText) ? 'marks_invalid' : null;
}

export function createEntry(fields: EntryFields): ImportEntry {
  const { lineNumber, sourceText, text, options, key, layoutErrorCode } = fields;
  const remark = key.errorCode === null ? key.remark : '';
  return {
    lineNumber,
    sourceText,
    question: {
      text,
      options,
      correctIndex: layoutErrorCode === null ? key.correctIndex : null,
      explanation: [remark, fields.explanation].filter(Boolean).join('\n'),
      subject: fields.subject || null,
      marks: parseMarks(fields.marksText) || null,
    },
    errorCode: layoutErrorCode ?? findContentError(fields) ?? key.errorCode,
  };
}
