import { MAX_QUESTION_COUNT } from '../../tests/types';
import { createEntry } from './createEntry';
import { collapseWhitespace } from './normalizeText';
import { resolveKey, type KeyResolution } from './resolveKey';
import { countFilledCells, inferColumns, readHeader, type TableColumns } from './tableColumns';
import { DELIMITERS, readRows, type TableRow } from './tableRows';
import { joinTranslations } from './translations';
import type { EntryErrorCode, ImportEntry, ParsedPaper } from './types';

/** The rows that are searched for the header, which can be below a title. */
const SAMPLE_ROW_COUNT = 15;
/** Leaves room for titles, notes and repeated headers. */
const MAX_ROW_COUNT = 2 * MAX_QUESTION_COUNT;
const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
/** What Excel saves for `2-4`, for `+ve`, and for Hindi in an encoding other than UTF-8. */
const CORRUPTED_CELL = new RegExp(
  `^(?:\\d{1,2}-${MONTH}(?:-\\d{2,4})?|${MONTH}-\\d{2}|#(?:NAME\\?|VALUE!|REF!|ERROR!)|\\?{2}[? ]*)$`,
  'm',
);

function getCell(row: TableRow, column: number): string {
  return (row.cells[column] ?? '').split('\n').map(collapseWhitespace).join('\n');
}

function joinCells(row: TableRow, columns: number[]): string {
  return joinTranslations(columns.map(column => getCell(row, column)));
}

/** A column named `Question` beside `Question text` holds the serial number. */
function getQuestionText(row: TableRow, columns: number[]): string {
  return joinCells(
    row,
    columns.filter(column => columns.length === 1 || !/^\d+\.?$/.test(getCell(row, column))),
  );
}

function listOptions(row: TableRow, columns: TableColumns): string[] {
  const cells = columns.options.map(optionColumns => joinCells(row, optionColumns));
  return cells.slice(0, countFilledCells(cells));
}

function findLayoutError(
  row: TableRow,
  columns: TableColumns,
  key: KeyResolution,
  headerCellCount: number,
): EntryErrorCode | null {
  if (row.hasUnbalancedQuotes) {
    return 'quotes_unbalanced';
  }
  // A surplus of empty cells is harmless only if the key is still in its column.
  const isKeyShifted = row.cells.length > headerCellCount && key.errorCode !== null;
  if (countFilledCells(row.cells) > columns.count || isKeyShifted) {
    return 'extra_columns';
  }
  const lastCell = row.cells.at(-1) ?? '';
  const isKeyInOptions = row.cells.length <= columns.key && /^[a-f]$/i.test(lastCell);
  if (isKeyInOptions) {
    return 'missing_columns';
  }
  const texts = [getQuestionText(row, columns.text), ...listOptions(row, columns)];
  return texts.some(text => CORRUPTED_CELL.test(text)) ? 'cell_corrupted' : null;
}

function readEntries(
  rows: TableRow[],
  columns: TableColumns,
  headerCellCount: number,
): ImportEntry[] {
  // A key of 0 suggests that the column counts from zero, which leaves every number in doubt.
  const hasZeroKey = rows.some(
    row => getCell(row, columns.key) === '0' && !listOptions(row, columns).includes('0'),
  );
  return rows.map(row => {
    const options = listOptions(row, columns);
    const keyText = getCell(row, columns.key);
    const key: KeyResolution =
      hasZeroKey && /^\d$/.test(keyText)
        ? { correctIndex: null, errorCode: 'key_ambiguous' }
        : resolveKey(keyText, options, 'none');
    return createEntry({
      lineNumber: row.lineNumber,
      sourceText: row.text,
      text: getQuestionText(row, columns.text),
      options,
      key,
      explanation: joinCells(row, columns.explanation),
      subject: getCell(row, columns.subject),
      marksText: getCell(row, columns.marks).replace(/^(\d+),(\d{1,2})$/, '$1.$2'),
      layoutErrorCode: findLayoutError(row, columns, key, headerCellCount),
    });
  });
}

function readTable(rows: TableRow[], columns: TableColumns, header: TableRow | null): ParsedPaper {
  const bodyRows = rows.filter(row => row.text !== header?.text);
  const isQuestionRow = (row: TableRow): boolean =>
    row.lineNumber > (header?.lineNumber ?? 0) &&
    (listOptions(row, columns).length > 0 ||
      getCell(row, columns.key) !== '' ||
      row.text.includes('?'));

  const questionRows = bodyRows.filter(isQuestionRow);
  const excessRow = questionRows[MAX_QUESTION_COUNT] ?? rows[MAX_ROW_COUNT];
  return {
    entries: readEntries(
      questionRows.slice(0, MAX_QUESTION_COUNT),
      columns,
      header?.cells.length ?? columns.count,
    ),
    skippedLines: bodyRows
      .filter(row => !isQuestionRow(row))
      .map(({ lineNumber, cells }) => ({ lineNumber, text: cells.filter(Boolean).join(' ') })),
    paperError: excessRow
      ? { lineNumber: excessRow.lineNumber, errorCode: 'too_many_questions' }
      : null,
  };
}

/** Returns null when none of the first rows is a header. */
export function parseTableWithHeader(text: string): ParsedPaper | null {
  for (const delimiter of DELIMITERS) {
    for (const row of readRows(text, delimiter, SAMPLE_ROW_COUNT)) {
      const columns = readHeader(row.cells);
      if (columns) {
        return readTable(readRows(text, delimiter, MAX_ROW_COUNT + 1), columns, row);
      }
    }
  }
  return null;
}

/** Returns null when the first rows do not have the same four or more cells. */
export function parseTableWithoutHeader(text: string): ParsedPaper | null {
  for (const delimiter of DELIMITERS) {
    const sampleRows = readRows(text, delimiter, SAMPLE_ROW_COUNT);
    const cellCount = sampleRows[0]?.cells.length ?? 0;
    const alignedRows = sampleRows.filter(row => row.cells.length === cellCount);
    if (cellCount >= 4 && alignedRows.length > sampleRows.length / 2) {
      const columns = inferColumns(alignedRows);
      return columns
        ? readTable(readRows(text, delimiter, MAX_ROW_COUNT + 1), columns, null)
        : {
            entries: [],
            skippedLines: [],
            paperError: { lineNumber: sampleRows[0]?.lineNumber ?? 1, errorCode: 'header_missing' },
          };
    }
  }
  return null;
}
