import { groupByKey } from '../../collections';
import { MAX_QUESTION_COUNT } from '../../tests/types';
import { LETTER_SOURCE } from './labels';
import { KEY_LIST_HEADING, parseKeyList, type KeyListItem } from './parseKeyList';
import { isHeading, MAX_LINE_LENGTH, type TextLine } from './textLines';
import type { SourceLine } from './types';

export interface ListedKey extends KeyListItem {
  lineNumber: number;
  explanation: string;
}

/** Later lines are treated as text, so that a huge list costs no more than a valid one. */
const MAX_LISTED_KEY_COUNT = 4 * MAX_QUESTION_COUNT;
const STARTS_WITH_NUMBER = /^(?:q\.? ?)?[0-9०-९]/i;
const ANNOTATED_KEY = new RegExp(
  `^(?:ans(?:wer)?[ .:-]{1,3})?(?:\\(${LETTER_SOURCE}\\)|${LETTER_SOURCE}(?:$|[.:)] | [-–—(]))`,
  'i',
);

/** `isInSection` admits the forms that could otherwise be options or questions. */
function readKeyLine(line: TextLine, isInSection: boolean): KeyListItem[] {
  const list = line.text.replace(KEY_LIST_HEADING, '');
  if (!STARTS_WITH_NUMBER.test(list) || list.length > MAX_LINE_LENGTH) {
    return [];
  }
  const { items, unreadFragments } = parseKeyList(list);
  const isComplete = unreadFragments.length === 0;
  if (!isInSection) {
    // `Answer: 1-2` and `Answer: 5 g` are one question's key, and `1. IV` is an option.
    const minCount = list === line.text ? 1 : 2;
    const hasLetterKeys = items.every(({ key }) => !/[\div]/i.test(key));
    return isComplete && items.length >= minCount && (hasLetterKeys || items.length > 2)
      ? items
      : [];
  }
  if (isComplete || items.length > unreadFragments.length + 1) {
    return items;
  }
  return line.number !== null && ANNOTATED_KEY.test(line.value)
    ? [{ questionNumber: line.number, key: line.value.replace(/^ans(?:wer)?[ .:-]{1,3}/i, '') }]
    : [];
}

/** Without a heading, `1. A` right after a stem is an option, such as a blood group. */
function canStartKeyList(line: TextLine, previousLine: TextLine | undefined): boolean {
  const followsLetterOption = previousLine?.kind === 'labelled' && previousLine.number === null;
  return (
    line.followsBlank ||
    followsLetterOption ||
    previousLine?.kind === 'answer' ||
    line.number === null
  );
}

function isOnlyKeyListHeading(line: TextLine): boolean {
  return line.text.replace(KEY_LIST_HEADING, '') === '';
}

/** `Answer:` alone on a line can also announce one question's key. */
function isKeyListHeading(line: TextLine, nextLine: TextLine | undefined): boolean {
  if (nextLine === undefined || !isOnlyKeyListHeading(line)) {
    return false;
  }
  return (
    isHeading(nextLine) || isOnlyKeyListHeading(nextLine) || readKeyLine(nextLine, true).length > 0
  );
}

/** Separates the lists of keys from the lines that hold questions. */
export function extractKeySections(lines: TextLine[]): {
  questionLines: TextLine[];
  listedKeys: ListedKey[];
} {
  const questionLines: TextLine[] = [];
  const listedKeys: ListedKey[] = [];
  let isInSection = false;

  lines.forEach((line, index) => {
    const canHoldKeys =
      listedKeys.length < MAX_LISTED_KEY_COUNT &&
      (isInSection || canStartKeyList(line, lines[index - 1]));
    const items = canHoldKeys ? readKeyLine(line, isInSection) : [];
    const lastKey = listedKeys.at(-1);
    if (items.length > 0 || isKeyListHeading(line, lines[index + 1])) {
      isInSection = true;
      items.forEach(item =>
        listedKeys.push({ ...item, lineNumber: line.lineNumber, explanation: '' }),
      );
    } else if (isInSection && lastKey && line.kind === 'explanation') {
      lastKey.explanation = line.value;
    } else if (isInSection && lastKey?.explanation && line.kind === 'text' && !line.followsBlank) {
      lastKey.explanation += ` ${line.text}`;
    } else {
      isInSection &&= isHeading(line);
      const followsKeyList = lastKey?.lineNumber === line.lineNumber - 1;
      questionLines.push(followsKeyList ? { ...line, followsBlank: true } : line);
    }
  });
  return { questionLines, listedKeys };
}

interface NumberedQuestion {
  lineNumber: number;
  number: number | null;
}

/**
 * Assigns each key to one of the questions between the previous list and its own. Where numbering
 * restarts, the list must repeat a number exactly as often as the questions do.
 */
export function assignListedKeys<Question extends NumberedQuestion>(
  questions: Question[],
  listedKeys: ListedKey[],
): { keysByQuestion: Map<Question, ListedKey[]>; unassignedLines: SourceLine[] } {
  const keysByQuestion = new Map<Question, ListedKey[]>();
  const unassignedLines: SourceLine[] = [];
  const keysByEndIndex = groupByKey(
    listedKeys,
    key => questions.filter(question => question.lineNumber < key.lineNumber).length,
  );

  let startIndex = 0;
  for (const [endIndex, keys] of keysByEndIndex) {
    const scope = questions.slice(startIndex, endIndex);
    const isNumbered = scope.some(question => question.number !== null);
    const questionsByNumber = groupByKey(scope, question =>
      isNumbered ? question.number : scope.indexOf(question) + 1,
    );
    for (const [number, numberKeys] of groupByKey(keys, key => key.questionNumber)) {
      const candidates = questionsByNumber.get(number) ?? [];
      if (candidates.length === 1 || candidates.length === numberKeys.length) {
        candidates.forEach((question, index) =>
          keysByQuestion.set(
            question,
            candidates.length === 1 ? numberKeys : numberKeys.slice(index, index + 1),
          ),
        );
      } else {
        numberKeys.forEach(({ lineNumber, key }) =>
          unassignedLines.push({ lineNumber, text: `${number}-${key}` }),
        );
      }
    }
    startIndex = endIndex;
  }
  return { keysByQuestion, unassignedLines };
}
