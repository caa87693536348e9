import type { TextLine } from './textLines';

const PAGE_FOOTER =
  /^(?:(?:page|पृष्ठ)[ .:|-]{0,3}\d+(?: ?(?:of|\/) ?\d+)?|\d+ ?\| ?p ?a ?g ?e|(?:https?:\/\/|www\.|t\.me\/)\S+)$/i;
/** Numbers that are closer together belong to a table or a list. */
const MIN_PAGE_LINE_COUNT = 10;

/** A number alone on its line is a page number if the adjacent page has the adjacent number. */
function findPageNumberLines(lines: TextLine[]): TextLine[] {
  // After `(a)` or `Answer:` alone on a line, the number is that marker's value.
  const numberLines = lines.filter(
    (line, index) => /^\d{1,3}$/.test(line.text) && lines[index - 1]?.value !== '',
  );
  const isNextPage = (line: TextLine | undefined, nextLine: TextLine | undefined): boolean =>
    line !== undefined &&
    nextLine !== undefined &&
    Number(nextLine.text) === Number(line.text) + 1 &&
    nextLine.lineNumber - line.lineNumber >= MIN_PAGE_LINE_COUNT;
  return numberLines.filter(
    (line, index) =>
      isNextPage(numberLines[index - 1], line) || isNextPage(line, numberLines[index + 1]),
  );
}

/** Text copied from a PDF has its page numbers and web address in the middle of questions. */
export function extractPageFooters(lines: TextLine[]): {
  bodyLines: TextLine[];
  footerLines: TextLine[];
} {
  const footerLines = new Set([
    ...lines.filter(line => PAGE_FOOTER.test(line.text)),
    ...findPageNumberLines(lines),
  ]);
  return { bodyLines: lines.filter(line => !footerLines.has(line)), footerLines: [...footerLines] };
}
