import { hasSameStyle, ROMAN_LIST_ITEM, type Label } from './labels';
import { isField, isInstructionsHeading, type TextLine } from './textLines';

/** One question's options: the indexes of their labelled lines, in order. */
export interface OptionRun {
  label: Label;
  lineIndexes: number[];
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

const MAX_STEM_LINE_COUNT = 8;

function startsRun(line: TextLine | undefined): boolean {
  return line?.label?.index === 0;
}

/** In a paper with the options `1.` to `4.`, question 5 looks like a fifth option of question 4. */
function precedesOwnOptions(lines: TextLine[], index: number): boolean {
  const laterLines = lines.slice(index + 1, index + MAX_STEM_LINE_COUNT);
  const wrappedLineCount = laterLines.findIndex(
    line => line.kind !== 'text' || line.followsBlank || !/^[a-z]/.test(line.text),
  );
  return (
    laterLines[wrappedLineCount]?.number === 1 && laterLines[wrappedLineCount + 1]?.number === 2
  );
}

function continuesRun(run: OptionRun, lines: TextLine[], index: number): boolean {
  const line = lines[index];
  if (!line?.label || startsRun(line)) {
    return false;
  }
  // A stem can start like the next option: `E. coli causes…`.
  const startsParagraph = line.followsBlank && !lines[run.endIndex - 1]?.followsBlank;
  if (startsParagraph && startsRun(lines[index + 1])) {
    return false;
  }
  const isInSequence = line.label.index === run.lineIndexes.length;
  if (run.label.alphabet === 'digit') {
    return isInSequence && hasSameStyle(line.label, run.label) && !precedesOwnOptions(lines, index);
  }
  // A letter out of sequence is kept and reported, unless text has intervened.
  return line.label.alphabet !== 'digit' && (isInSequence || index === run.endIndex);
}

function findLabelSequences(lines: TextLine[]): OptionRun[] {
  const runs: OptionRun[] = [];
  let openRun: OptionRun | null = null;
  for (const [index, line] of lines.entries()) {
    if (openRun && continuesRun(openRun, lines, index)) {
      openRun.lineIndexes.push(index);
      openRun.endIndex = index + 1;
    } else if (line.label && startsRun(line)) {
      openRun = { label: line.label, lineIndexes: [index], startIndex: index, endIndex: index + 1 };
      runs.push(openRun);
    } else if (line.kind === 'question' || line.number !== null || isField(line)) {
      openRun = null;
    }
  }
  return runs.filter(run => run.lineIndexes.length > 1);
}

/** Statements or columns to match are labelled too, and the real options follow them. */
function isPartOfStem(run: OptionRun, nextRun: OptionRun | undefined, lines: TextLine[]): boolean {
  if (nextRun === undefined || hasSameStyle(run.label, nextRun.label)) {
    return false;
  }
  const linesBetween = lines.slice(run.endIndex, nextRun.startIndex);
  const precedesLetters = run.label.alphabet === 'digit' && nextRun.label.alphabet !== 'digit';
  return linesBetween.every(
    line =>
      line.kind === 'text' &&
      (precedesLetters ||
        ROMAN_LIST_ITEM.test(line.text) ||
        /^(?:codes?|options?|choose|select|list|column)\b/i.test(line.text)),
  );
}

/** `1.`, `2.` and `3.` on consecutive lines can be instructions, or questions without options. */
function isOtherNumberedList(run: OptionRun, lines: TextLine[]): boolean {
  const hasStem = run.startIndex > 0 && !isInstructionsHeading(lines[run.startIndex - 1]);
  return (
    run.label.alphabet === 'digit' &&
    (!hasStem || run.lineIndexes.some(index => lines[index]?.text.endsWith('?')))
  );
}

export function findOptionRuns(lines: TextLine[]): OptionRun[] {
  return findLabelSequences(lines).filter(
    (run, index, runs) =>
      !isPartOfStem(run, runs[index + 1], lines) && !isOtherNumberedList(run, lines),
  );
}
