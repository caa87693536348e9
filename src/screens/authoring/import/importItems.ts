import {
  isKeyErrorCode,
  listQuestionProblems,
  toDraftQuestion,
  type EntryErrorCode,
  type ImportEntry,
  type QuestionProblemCode,
} from '@lamplight/domain';
import type { ItemCorrection, PendingImport } from '../../../store/drafts/importStore';

/** A parsed question under review. */
export interface ImportItem extends ItemCorrection, Pick<ImportEntry, 'lineNumber' | 'sourceText'> {
  /** The same for every parse of one text. */
  id: string;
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

export function createImportItem(entry: ImportEntry, index: number): ImportItem {
  const id = `${entry.lineNumber}-${index}`;
  const item = { ...entry, id, question: toDraftQuestion(id, entry.question) };
  return { ...item, hadProblem: findItemProblem(item) !== undefined };
}

export function applyCorrections(
  items: ImportItem[],
  corrections: PendingImport['corrections'],
): ImportItem[] {
  return items
    .filter(item => corrections[item.id] !== null)
    .map(item => ({ ...item, ...corrections[item.id] }));
}
