import { groupByKey } from '../../collections';
import { createLabel, LETTER_SOURCE } from './labels';
import type { TableRow } from './tableRows';

/** Zero-based column indexes. An absent column is -1. A list has a column for each language. */
export interface TableColumns {
  text: number[];
  options: number[][];
  key: number;
  explanation: number[];
  subject: number;
  marks: number;
  count: number;
}

const MAX_COLUMN_COUNT = 100;
const TEXT_HEADER = /^(?:questions?(?:text|title|statement)?|ques|stem|prompt|mcq|प्रश्न)$/;
const SHORT_TEXT_HEADER = /^(?:q|text)$/;
const OPTION_HEADER = new RegExp(
  `^(?:options?|opt|op|choice|answer|ans|विकल्प)?(${LETTER_SOURCE}|[1-8१-८])$`,
);
const KEY_HEADER =
  /^(?:(?:correct|right)(?:answer|ans|option|opt|choice)?|answer(?:key|option)?|ans|key|(?:सही)?उत्तर|सहीविकल्प)(?:letter|no|number)?$/;
const EXPLANATION_HEADER = /^(?:explanations?|exp|rationale|solution|reason|व्याख्या)$/;
const SUBJECT_HEADER = /^(?:subject(?:name)?|विषय)$/;
const TOPIC_HEADER = /^(?:topic|category)$/;
const MARKS_HEADER = /^(?:marks?|points?|अंक)$/;

/** `Option (A)` and `option_a_hindi` become `optiona`. `Answer (A-D)` and `Answer / उत्तर` become `answer`. */
function normalizeHeader(cell: string): string {
  return cell
    .toLowerCase()
    .replace(/\([^()]{2,40}\)/g, '')
    .replace(/\/.*|(?:in )?(?:english|hindi|हिंदी|हिन्दी)|[ _](?:en|eng|hi)$/g, '')
    .replace(/[\s_.:()[\]*#-]/g, '');
}

/** Returns null unless `cells` name a question column and at least two option columns. */
export function readHeader(cells: string[]): TableColumns | null {
  const names = cells.slice(0, MAX_COLUMN_COUNT).map(normalizeHeader);
  /** Returns the columns of the first pattern that has any. */
  const findColumns = (...patterns: RegExp[]): number[] =>
    patterns
      .map(pattern => names.flatMap((name, column) => (pattern.test(name) ? [column] : [])))
      .find(columns => columns.length > 0) ?? [];
  const findColumn = (...patterns: RegExp[]): number => findColumns(...patterns)[0] ?? -1;

  const optionHeaders = names
    .flatMap((name, column) => {
      const symbol = OPTION_HEADER.exec(name)?.[1];
      return symbol ? [{ column, index: createLabel(symbol).index }] : [];
    })
    .sort((first, second) => first.index - second.index);
  const options = [...groupByKey(optionHeaders, header => header.index).values()].map(headers =>
    headers.map(header => header.column),
  );
  const text = findColumns(TEXT_HEADER, SHORT_TEXT_HEADER);
  if (text.length === 0 || options.length < 2) {
    return null;
  }
  return {
    text,
    options,
    key: findColumn(KEY_HEADER),
    explanation: findColumns(EXPLANATION_HEADER),
    subject: findColumn(SUBJECT_HEADER, TOPIC_HEADER),
    marks: findColumn(MARKS_HEADER),
    count: countFilledCells(cells),
  };
}

/** Returns the number of cells up to the last one that is not empty. */
export function countFilledCells(cells: string[]): number {
  return cells.map(Boolean).lastIndexOf(true) + 1;
}

/**
 * Recognizes the one layout that needs no header: an optional serial number, the question, its
 * options, a column of key letters and an optional explanation.
 */
export function inferColumns(rows: TableRow[]): TableColumns | null {
  const isColumnOf = (column: number, pattern: RegExp): boolean =>
    rows.filter(row => pattern.test(row.cells[column] ?? '')).length > rows.length / 2;

  const count = rows[0]?.cells.length ?? 0;
  const text = isColumnOf(0, /^\d+\.?$/) ? 1 : 0;
  const key = [count - 1, count - 2].find(column => isColumnOf(column, /^[a-f]$/i)) ?? -1;
  const optionCount = key - text - 1;
  if (optionCount < 2 || count > MAX_COLUMN_COUNT) {
    return null;
  }
  const options = Array.from({ length: optionCount }, (_, index) => [text + 1 + index]);
  return {
    text: [text],
    options,
    key,
    explanation: key + 1 < count ? [key + 1] : [],
    subject: -1,
    marks: -1,
    count,
  };
}
