import { LETTER_SOURCE } from './labels';

const CELL_GAP = '[ \\t,;|]{1,8}';
const ROW_NAME = `(?:(?:q|ques|question|ans|answer|key|प्रश्न|उत्तर)\\.?(?: ?no\\.?)?${CELL_GAP})?`;
const NUMBER_ROW = `\\d{1,3}(?:${CELL_GAP}\\d{1,3}){1,299}`;
const LETTER_ROW = `\\(?${LETTER_SOURCE}\\)?(?:${CELL_GAP}\\(?${LETTER_SOURCE}\\)?){1,299}`;
const ROW_PAIR = new RegExp(
  `^${ROW_NAME}(${NUMBER_ROW})[ \\t]{0,8}\\n${ROW_NAME}(${LETTER_ROW})[ \\t]{0,8}$`,
  'gim',
);

/** Rewrites a row of numbers above a row of letters as `1-B 2-A`. The line count is unchanged. */
export function transposeKeyRows(text: string): string {
  return text.replace(ROW_PAIR, (rows, numberRow: string, letterRow: string) => {
    const numbers = numberRow.split(new RegExp(CELL_GAP));
    const letters = letterRow.split(new RegExp(CELL_GAP));
    return numbers.length === letters.length
      ? `${numbers.map((number, index) => `${number}-${letters[index]}`).join(' ')}\n`
      : rows;
  });
}

const HEADER_NAME = '(?:q|question|s|answer|ans|key|correct answer|प्रश्न|उत्तर)\\.?(?: ?no\\.?)?';
const HEADER_ROW = new RegExp(`^ ?${HEADER_NAME}${CELL_GAP}${HEADER_NAME}(?:${CELL_GAP})?$`, 'im');
const KEY_FIRST_ROW = new RegExp(`^(${LETTER_SOURCE})${CELL_GAP}(\\d{1,3})$`, 'gim');

/** Rewrites the cells that were copied from a spreadsheet or a table as a plain key list. */
export function flattenKeyTable(text: string): string {
  return transposeKeyRows(text.replaceAll('"', ''))
    .replace(HEADER_ROW, '')
    .replace(KEY_FIRST_ROW, '$2-$1')
    .replace(/^(\d{1,3});/gm, '$1-');
}
