import Papa from 'papaparse';
import { countLineBreaks } from './normalizeText';
import type { SourceLine } from './types';

export const DELIMITERS = ['\t', ',', ';', '|'];

export interface TableRow extends SourceLine {
  cells: string[];
  hasUnbalancedQuotes: boolean;
}

/** Longer than any valid row. It bounds the text that an unclosed quote makes the parser scan. */
const MAX_ROW_LENGTH = 10_000;
/** A row of empty cells has none, and neither has the rule under a Markdown table's header. */
const CONTENT_CHARACTER = /[^\s,;|":-]/;

function parseRow(text: string, delimiter: string): Omit<TableRow, 'lineNumber'> {
  const config = { delimiter, newline: '\n', preview: 1 } as const;
  const { data, errors, meta } = Papa.parse<string[]>(text, { ...config, fastMode: false });
  if (errors.length === 0) {
    const rowText = text.slice(0, meta.cursor).replace(/\n$/, '');
    return { text: rowText, cells: data[0] ?? [], hasUnbalancedQuotes: false };
  }
  // A stray quote must not swallow the rows below it, so the line is read with literal quotes. A
  // spreadsheet copies a cell such as `"Lub" is the sound of…` that way.
  const [line = ''] = text.split('\n', 1);
  const cells = Papa.parse<string[]>(line, { ...config, fastMode: true }).data[0] ?? [];
  const hasUnbalancedQuotes = cells.some(cell => cell.split('"').length % 2 === 0);
  return { text: line, cells, hasUnbalancedQuotes };
}

/** Returns the first `maxCount` non-blank rows. A quoted cell can span lines. */
export function readRows(text: string, delimiter: string, maxCount: number): TableRow[] {
  const rows: TableRow[] = [];
  let offset = 0;
  let lineNumber = 1;
  while (rows.length < maxCount) {
    const remainingText = text.slice(offset);
    const contentOffset = remainingText.search(CONTENT_CHARACTER);
    if (contentOffset < 0) {
      break;
    }
    const rowOffset = remainingText.lastIndexOf('\n', contentOffset) + 1;
    const row = parseRow(remainingText.slice(rowOffset, rowOffset + MAX_ROW_LENGTH), delimiter);
    lineNumber += countLineBreaks(remainingText.slice(0, rowOffset));
    rows.push({ ...row, lineNumber, cells: row.cells.map(cell => cell.trim()) });
    lineNumber += countLineBreaks(row.text) + 1;
    offset += rowOffset + row.text.length + 1;
  }
  return rows;
}
