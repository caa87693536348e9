import { createLabel, ROMAN_LIST_ITEM, ROMAN_SOURCE, type LabelMatch } from './labels';
import { splitField } from './splitLine';
import { classifyLine, isField, MAX_LINE_LENGTH, type TextLine } from './textLines';

// Roman numerals usually label the statements of a question, so `classifyLine` reads them as text.
// They are options only when no other options follow them.

const ROMAN_MARKER = new RegExp(`(?<=^| )(\\(?)(${ROMAN_SOURCE})([.)])(?= )`, 'gi');

/** Returns the markers that count up from `firstIndex`, which leaves out `Both (i) and (ii)`. */
function matchSequence(text: string, firstIndex: number): LabelMatch[] {
  const matches: LabelMatch[] = [];
  for (const { 0: marker, 1: opening, 2: numeral = '', 3: closing, index } of text.matchAll(
    ROMAN_MARKER,
  )) {
    const label = createLabel(numeral, `${opening}${closing}`);
    const restartsSequence = index === 0 && label.index === 0;
    if (restartsSequence || label.index === (matches.at(-1)?.label.index ?? firstIndex - 1) + 1) {
      matches.push({ label, startOffset: index, endOffset: index + marker.length });
    }
  }
  return matches;
}

function splitAtMarkers(line: TextLine, matches: LabelMatch[]): TextLine[] {
  const stem = line.text.slice(0, matches[0]?.startOffset).trim();
  const optionLines = matches.flatMap(({ label, startOffset, endOffset }, index) => {
    const text = line.text.slice(startOffset, matches[index + 1]?.startOffset).trim();
    const [option = line, ...fields] = splitField(
      classifyLine(line.lineNumber, text, line.followsBlank && startOffset === 0),
    );
    const value = option.text.slice(endOffset - startOffset).trim();
    return [{ ...option, kind: 'labelled' as const, label, value }, ...fields];
  });
  return stem
    ? [classifyLine(line.lineNumber, stem, line.followsBlank), ...optionLines]
    : optionLines;
}

/** `segment` is a line of any kind, and the text lines below it. */
function labelSegment(segment: TextLine[]): TextLine[] {
  const isQuestion = segment[0]?.kind === 'question' || segment[0]?.number !== null;
  let nextIndex = 0;
  let hasSecondOption = false;
  const labelledLines = segment.flatMap(line => {
    const matches = line.text.length > MAX_LINE_LENGTH ? [] : matchSequence(line.text, nextIndex);
    const [firstMatch] = matches;
    if (!firstMatch || (firstMatch.startOffset > 0 && !(isQuestion && matches.length > 1))) {
      return [line];
    }
    nextIndex = (matches.at(-1)?.label.index ?? 0) + 1;
    hasSecondOption ||= nextIndex > 1;
    return splitAtMarkers(line, matches);
  });
  return hasSecondOption ? labelledLines : segment;
}

function isLetterOption(line: TextLine | undefined): boolean {
  return line?.kind === 'labelled' && line.number === null;
}

function canHoldOptions(
  [firstLine, secondLine]: TextLine[],
  nextLine: TextLine | undefined,
): boolean {
  const isNoteOnField =
    firstLine && isField(firstLine) && ROMAN_LIST_ITEM.test(secondLine?.text ?? '');
  // Statements precede a letter or `(1)`, and instructions precede question 1.
  const precedesList = isLetterOption(nextLine) || nextLine?.number === 1;
  return !isLetterOption(firstLine) && !isNoteOnField && !precedesList;
}

export function labelRomanOptions(lines: TextLine[]): TextLine[] {
  const startIndexes = lines.flatMap((line, index) =>
    index === 0 || line.kind !== 'text' ? [index] : [],
  );
  return startIndexes.flatMap((startIndex, index) => {
    const endIndex = startIndexes[index + 1] ?? lines.length;
    const segment = lines.slice(startIndex, endIndex);
    return canHoldOptions(segment, lines[endIndex]) ? labelSegment(segment) : segment;
  });
}

const ROMAN_KEY = new RegExp(`\\(?\\b(${ROMAN_SOURCE})\\b[.)]?`, 'gi');
const LEADING_ROMAN_KEY = new RegExp(`^(?:option )?\\(?(${ROMAN_SOURCE})[.)]`, 'i');

/** Rewrites the key `(ii)` as `(b)`. The text of an option, such as `IV`, is no label. */
export function convertRomanKey(value: string, options: readonly string[]): string {
  if (options.includes(value)) {
    return value;
  }
  const hasOnlyLabels = /^(?:[ ,;/&+.]|and|or|option|और)*$/i.test(value.replace(ROMAN_KEY, ''));
  return value.replace(
    hasOnlyLabels ? ROMAN_KEY : LEADING_ROMAN_KEY,
    (_marker, numeral: string) => `(${'abcdefgh'[createLabel(numeral).index]})`,
  );
}
