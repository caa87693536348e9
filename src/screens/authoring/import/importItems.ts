import {
  isKeyErrorCode,
  listQuestionProblems,
  toDraftQuestion,
  type DraftQuestion,
  type EntryErrorCode,
  type ImportEntry,
  type QuestionProblemCode,
} from '@lamplight/domain';
import { nanoid } from 'nanoid/non-secure';

/** A parsed question under review. */
export interface ImportItem extends Pick<ImportEntry, 'lineNumber' | 'sourceText'> {
  id: string;
  question: DraftQuestion;
  /** The parser's error, until the teacher confirms the question. */
  errorCode: EntryErrorCode | null;
  /** Stays true after the fix, so that the item keeps its place in the filtered list. */
  hadProblem: boolean;
}

export type ItemProblemCode = EntryErrorCode | QuestionProblemCode;

/** A problem with the key comes last: it is the only kind that can be left for the key grid. */
export function findItemProblem({
  question,
  errorCode,
}: Pick<ImportItem, 'question' | 'errorCode'>): ItemProblemCode | undefined {
  const isKeyChosen = isKeyErrorCode(errorCode) && question.correctIndex !== null;
  const codes = [
    ...(errorCode === null || isKeyChosen ? [] : [errorCode]),
    ...listQuestionProblems(question),
  ];
  return codes.find(code => !isKeyErrorCode(code)) ?? codes[0];
}

export function isBlockingItem(item: ImportItem): boolean {
  const problemCode = findItemProblem(item);
  return problemCode !== undefined && !isKeyErrorCode(problemCode);
}

export function createImportItem(entry: ImportEntry): ImportItem {
  const id = nanoid();
  const item = { ...entry, id, question: toDraftQuestion(id, entry.question) };
  return { ...item, hadProblem: findItemProblem(item) !== undefined };
}
