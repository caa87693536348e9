import { MAX_OPTION_COUNT } from '../../tests/types';
import { createEntry } from './createEntry';
import type { ListedKey } from './keySections';
import { hasSameStyle, matchInlineLabels, ROMAN_LIST_ITEM } from './labels';
import type { QuestionBlock } from './questionBlocks';
import { resolveKey, type KeyResolution, type OptionLabelling } from './resolveKey';
import { convertRomanKey } from './romanOptions';
import { isField, isHeading, type FieldKind, type TextLine } from './textLines';
import { hasDevanagari } from './translations';
import type { EntryErrorCode, ImportEntry } from './types';

const MARKS_SUFFIX = / ?[([]([\d./]{1,6}) marks?[)\]]$/i;
const TICK = /^[✅✓✔☑]\ufe0f? ?| ?(?:[✅✓✔☑]\ufe0f?|\((?:[Cc]orrect(?: [Aa]nswer)?|सही उत्तर)\))$/u;
const INLINE_QUESTION_NUMBER = / (?:q\.? ?)?\d{1,3}[.)] /i;

/** Joins wrapped lines with a space, and keeps paragraphs, list items and translations apart. */
function joinLines(lines: TextLine[]): string {
  return lines
    .map((line, index) => {
      if (index === 0) {
        return line.value;
      }
      if (line.followsBlank) {
        return `\n\n${line.text}`;
      }
      const isListItem = line.label !== null || ROMAN_LIST_ITEM.test(line.text);
      const { label, text: previousText = '' } = lines[index - 1] ?? {};
      const followsListItem =
        index > 1 && (label || ROMAN_LIST_ITEM.test(previousText)) && /^[A-Z]/.test(line.text);
      const startsTranslation =
        hasDevanagari(line.text) &&
        !hasDevanagari(previousText) &&
        !hasDevanagari(lines[0]?.value ?? '');
      return `${isListItem || followsListItem || startsTranslation ? '\n' : ' '}${line.text}`;
    })
    .join('')
    .trim();
}

interface Tail {
  optionContinuation: TextLine[];
  /** Each field's line and its continuation lines. */
  fields: TextLine[][];
  skippedLines: TextLine[];
}

function readTail(lines: TextLine[]): Tail {
  const tail: Tail = { optionContinuation: [], fields: [], skippedLines: [] };
  // With no field below it, a capitalized line after the last option is a heading.
  const endsAtOptions = !lines.some(isField) && /^[A-Z]/.test(lines[0]?.text ?? '');
  let openLines: TextLine[] | null = endsAtOptions ? null : tail.optionContinuation;
  for (const line of lines) {
    const fieldLine = tail.fields.at(-1)?.[0];
    const awaitsValue = fieldLine?.value === '' && openLines?.length === 1;
    const isContinuation = fieldLine
      ? fieldLine.kind === 'explanation' || awaitsValue
      : !line.followsBlank;
    if (isField(line)) {
      openLines = [line];
      tail.fields.push(openLines);
    } else if (openLines && isContinuation && !isHeading(line)) {
      openLines.push(line);
    } else {
      openLines = null;
      tail.skippedLines.push(line);
    }
  }
  return tail;
}

function containsNextQuestion(option: string): boolean {
  const offset = option.search(INLINE_QUESTION_NUMBER);
  return offset >= 0 && /\(a\) /i.test(option.slice(offset));
}

/** Detects skipped or repeated labels, and options that stayed inside another option's text. */
function hasMisplacedOption(options: TextLine[][]): boolean {
  return options.some(([line], index) => {
    const label = line?.label;
    if (label?.index !== index || line === undefined || containsNextQuestion(line.value)) {
      return true;
    }
    return matchInlineLabels(line.value).some(
      match =>
        label.punctuation !== '.' &&
        hasSameStyle(match.label, label) &&
        match.label.index >= options.length &&
        match.label.index < MAX_OPTION_COUNT &&
        match.endOffset < line.value.length,
    );
  });
}

function findLayoutError(block: QuestionBlock): EntryErrorCode | null {
  if (hasMisplacedOption(block.options)) {
    return 'options_out_of_order';
  }
  return block.isStartUnclear ? 'question_start_unclear' : null;
}

/** A question can have a key of its own and one in a list. They must agree. */
function resolveKeys(
  values: string[],
  options: string[],
  labelling: OptionLabelling,
): KeyResolution {
  const [firstValue = '', ...otherValues] = new Set(values.filter(Boolean));
  const key = resolveKey(firstValue, options, labelling);
  const hasConflict = otherValues.some(
    value => resolveKey(value, options, labelling).correctIndex !== key.correctIndex,
  );
  return hasConflict ? { correctIndex: null, errorCode: 'key_conflict' } : key;
}

export function readBlock(
  block: QuestionBlock,
  listedKeys: ListedKey[],
): { entry: ImportEntry; skippedLines: TextLine[] } {
  const { optionContinuation, fields, skippedLines } = readTail(block.tail);
  const listValues = (kind: FieldKind): string[] =>
    fields.filter(([line]) => line?.kind === kind).map(joinLines);

  const markedOptions = block.options.map((lines, index) =>
    joinLines(index === block.options.length - 1 ? lines.concat(optionContinuation) : lines),
  );
  const options = markedOptions.map(option => option.replace(TICK, ''));
  const keyValues = [
    // `Ans 7. b` repeats the question's number.
    ...listValues('answer').map(value =>
      value
        .replace(new RegExp(`^${block.number}[.:)] ?(?=\\(?[a-f]\\)?$)`, 'i'), '')
        .replace(TICK, ''),
    ),
    ...listedKeys.map(({ key }) => key),
    ...markedOptions.flatMap((option, index) => (TICK.test(option) ? [`(${index + 1})`] : [])),
  ];
  const alphabet = block.options[0]?.[0]?.label?.alphabet;
  const labelling = alphabet === 'digit' ? 'digits' : 'letters';
  // A letter at the start of a stem, as in `E. coli`, is no marker.
  const stem = joinLines(
    block.stem.map(line =>
      line.label && line.number === null ? { ...line, value: line.text } : line,
    ),
  );

  const entry = createEntry({
    lineNumber: block.lineNumber,
    sourceText: [block.stem, ...block.options, block.tail]
      .flat()
      .map(line => line.text)
      .join('\n'),
    text: stem.replace(MARKS_SUFFIX, ''),
    options,
    key: resolveKeys(
      alphabet === 'roman' ? keyValues.map(value => convertRomanKey(value, options)) : keyValues,
      options,
      labelling,
    ),
    explanation: [...listValues('explanation'), ...listedKeys.map(key => key.explanation)]
      .filter(Boolean)
      .join('\n\n'),
    subject: listValues('subject')[0] ?? '',
    marksText: listValues('marks')[0] ?? MARKS_SUFFIX.exec(stem)?.[1] ?? '',
    layoutErrorCode: findLayoutError(block),
  });
  return { entry, skippedLines };
}
