import { groupByKey } from '../collections';
import type { DraftQuestion } from './draft';
import { flattenKeyTable } from './import/keyTables';
import { createLabel, LETTER_SOURCE, ROMAN_SOURCE } from './import/labels';
import { normalizeText } from './import/normalizeText';
import { parseKeyList, type KeyList } from './import/parseKeyList';

export const MAX_KEY_LIST_LENGTH = 20_000;

const KEY_SYMBOL = new RegExp(`${LETTER_SOURCE}|${ROMAN_SOURCE}|\\d`, 'gi');

export interface KeyListProblem {
  code: 'unreadable' | 'question_absent' | 'option_absent' | 'several_keys';
  /** The part of the list that was not applied. */
  fragment: string;
}

export interface KeyListResult {
  questions: DraftQuestion[];
  appliedCount: number;
  /** The number of questions that had a different key. */
  replacedCount: number;
  problems: KeyListProblem[];
}

/** A spreadsheet column has no numbers. One missing letter would shift the rest, so all must be there. */
function parseLetterSequence(text: string, questionCount: number): KeyList | null {
  const letters = text.replace(/[\s,;]/g, '');
  if (letters.length !== questionCount || !/^[a-f]+$/i.test(letters)) {
    return null;
  }
  const items = [...letters].map((key, index) => ({ questionNumber: index + 1, key }));
  return { items, unreadFragments: [] };
}

function listKeyIndexes(key: string): number[] {
  const symbols = key.replace(/and|or/gi, '').match(KEY_SYMBOL) ?? [];
  return symbols.map(symbol => createLabel(symbol).index);
}

/** Sets the keys in `text`, such as `1-b 2-d`, on the questions at those positions. */
export function applyKeyList(questions: DraftQuestion[], text: string): KeyListResult {
  const list = flattenKeyTable(normalizeText(text));
  const { items, unreadFragments } =
    parseLetterSequence(list, questions.length) ?? parseKeyList(list);
  const result: KeyListResult = {
    questions: [...questions],
    appliedCount: 0,
    replacedCount: 0,
    problems: unreadFragments.map(fragment => ({ code: 'unreadable', fragment })),
  };

  for (const [number, numberItems] of groupByKey(items, item => item.questionNumber)) {
    const question = questions[number - 1];
    const fragment = numberItems.map(({ key }) => `${number}-${key}`).join(' ');
    const [correctIndex = -1, secondIndex] = new Set(
      numberItems.flatMap(({ key }) => listKeyIndexes(key)),
    );
    if (question === undefined) {
      result.problems.push({ code: 'question_absent', fragment });
    } else if (secondIndex !== undefined) {
      result.problems.push({ code: 'several_keys', fragment });
    } else if (question.options[correctIndex] === undefined) {
      result.problems.push({ code: 'option_absent', fragment });
    } else {
      result.questions[number - 1] = { ...question, correctIndex };
      result.appliedCount += 1;
      result.replacedCount += (question.correctIndex ?? correctIndex) === correctIndex ? 0 : 1;
    }
  }
  return result;
}
