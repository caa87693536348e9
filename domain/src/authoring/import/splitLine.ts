import { hasSameStyle, matchInlineLabels, type Label, type LabelMatch } from './labels';
import {
  classifyLine,
  INLINE_FIELD_START,
  isField,
  MAX_LINE_LENGTH,
  type TextLine,
} from './textLines';

const REFERENCE_CONTINUATION = /^ ?(?:$|[,&+]|(?:and|or|और) )/i;

/** In `Both (a) and (b)`, the labels refer to options and start none. */
function isReference(text: string, match: LabelMatch): boolean {
  return REFERENCE_CONTINUATION.test(text.slice(match.endOffset, match.endOffset + 6));
}

/** Returns the matches that continue the sequence after `label`, each with text before it. */
function followSequence(label: Label, endOffset: number, matches: LabelMatch[]): LabelMatch[] {
  const nextMatch = matches.find(
    match =>
      hasSameStyle(match.label, label) &&
      match.label.index === label.index + 1 &&
      match.startOffset > endOffset + 1,
  );
  return nextMatch
    ? [nextMatch, ...followSequence(nextMatch.label, nextMatch.endOffset, matches)]
    : [];
}

function findInlineOptions({ text, value, label }: TextLine): LabelMatch[] {
  const valueOffset = text.length - value.length;
  const matches = matchInlineLabels(text).filter(
    match => match.startOffset >= valueOffset && !isReference(text, match),
  );
  const firstMatch = matches.find(match => match.label.index === 0);
  const afterStem = firstMatch
    ? [firstMatch, ...followSequence(firstMatch.label, firstMatch.endOffset, matches)]
    : [];
  const afterOption = label ? followSequence(label, valueOffset - 1, matches) : [];

  // A sentence can end in `vitamin A.` or `type 2.`, so a period needs a longer sequence.
  const minCount = firstMatch?.label.punctuation === '.' ? 3 : 2;
  const isOptionLine = label !== null && label.alphabet !== 'digit';
  if (!isOptionLine && afterStem.length >= minCount && afterStem.length > afterOption.length) {
    return afterStem;
  }
  const isBareNumber = label?.alphabet === 'digit' && label.punctuation === '.';
  return isBareNumber && afterOption.length < 2 ? [] : afterOption;
}

function splitAtOffsets(line: TextLine, offsets: number[]): TextLine[] {
  if (offsets.length === 0) {
    return [line];
  }
  return [0, ...offsets].map((offset, index) =>
    classifyLine(
      line.lineNumber,
      line.text.slice(offset, offsets[index]).trim(),
      index === 0 && line.followsBlank,
    ),
  );
}

function splitOptions(line: TextLine, nextLabel: Label | null): TextLine[] {
  const matches = findInlineOptions(line);
  // `B. Infection with C. difficile` is one option when the next line is option C.
  const isRepeated = matches.some(
    ({ label }) =>
      nextLabel !== null && hasSameStyle(label, nextLabel) && label.index === nextLabel.index,
  );
  return isRepeated
    ? [line]
    : splitAtOffsets(
        line,
        matches.map(match => match.startOffset),
      );
}

export function splitField(line: TextLine): TextLine[] {
  // A field's own marker can hold a field name after a space: `✅ Ans:` or `Answer / उत्तर:`.
  const searchOffset = isField(line) ? line.text.length - line.value.length : 0;
  const offset = line.text.slice(searchOffset).search(INLINE_FIELD_START);
  const hasInlineField = offset > 0 && line.kind !== 'explanation';
  return splitAtOffsets(line, hasInlineField ? [searchOffset + offset] : []);
}

/** Returns the two options of a row such as `(a) Spleen (c) Kidney`, or null for any other line. */
function splitColumnRow(line: TextLine | undefined, rowIndex: number): TextLine[] | null {
  if (line?.label?.index !== rowIndex) {
    return null;
  }
  const { label, text } = line;
  const [match, otherMatch] = matchInlineLabels(text).filter(inlineMatch =>
    hasSameStyle(inlineMatch.label, label),
  );
  return match?.label.index === rowIndex + 2 && !otherMatch && !isReference(text, match)
    ? splitAtOffsets(line, [match.startOffset])
    : null;
}

/** Puts four options that are printed down two columns in the order of their labels. */
export function unstackOptionColumns(lines: TextLine[]): TextLine[] {
  const orderedLines: TextLine[] = [];
  for (let index = 0; index < lines.length; index++) {
    const [first, third] = splitColumnRow(lines[index], 0) ?? [];
    const [second, fourth] = (first && splitColumnRow(lines[index + 1], 1)) ?? [];
    if (first && second && third && fourth) {
      orderedLines.push(first, second, third, fourth);
      index += 1;
    } else {
      orderedLines.push(...lines.slice(index, index + 1));
    }
  }
  return orderedLines;
}

/** Splits a line that holds several of a question, its options, its key and its explanation. */
export function splitLine(line: TextLine, nextLine: TextLine | undefined): TextLine[] {
  if (line.text.length > MAX_LINE_LENGTH) {
    return [line];
  }
  if (isField(line)) {
    return splitField(line);
  }
  const parts = splitOptions(line, nextLine?.label ?? null);
  const lastPart = parts.at(-1) ?? line;
  // A stem can end in `Choose one answer:`, so only an option is followed by a field.
  if (
    lastPart.label === null ||
    (parts.length === 1 && lastPart.label.punctuation === '.' && lastPart.number !== null)
  ) {
    return parts;
  }
  const [option = lastPart, field] = splitField(lastPart);
  return [...parts.slice(0, -1), option, ...(field ? splitField(field) : [])];
}
