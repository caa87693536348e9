import {
  isDraftTooLarge,
  MAX_IMPORT_BYTES,
  MAX_QUESTION_COUNT,
  parseQuestions,
  type PaperError,
  type SourceLine,
} from '@lamplight/domain';
import { nanoid } from 'nanoid/non-secure';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useUserInstance } from '../../../hooks/useUserScope';
import { confirmAction } from '../../../store/dialogStore';
import type { LocalDraft } from '../../../store/drafts/draftStore';
import {
  createImportStore,
  type ItemCorrection,
  type PendingImport,
} from '../../../store/drafts/importStore';
import { showToast } from '../../../store/toastStore';
import { useDraftEditor } from '../useDrafts';
import { useProblemText } from '../useProblemText';
import { applyCorrections, createImportItem, type ImportItem } from './importItems';

const EMPTY_IMPORT: PendingImport = { text: '', isReviewing: false, corrections: {} };

export interface ImportReview {
  items: ImportItem[];
  skippedLines: SourceLine[];
}

export interface QuestionImport {
  text: string;
  setText(text: string): void;
  paperError: PaperError | null;
  pickFile: Action<void>;
  checkText(): void;
  /** Null until the text has been parsed. */
  review: ImportReview | null;
  /** Null removes the item. */
  correctItem(itemId: string, correction: ItemCorrection | null): void;
  returnToText(): Promise<void>;
  addQuestions(): void;
}

/** Like `useState`, but the device keeps the value until the draft has the questions. */
function usePendingImport(draft: LocalDraft): [PendingImport, (value: PendingImport) => void] {
  const { store, saveImport, removeImport } = useUserInstance(createImportStore);
  const { setFields } = useDraftEditor(draft.id);
  const [pendingImport, setPendingImport] = useState(store.getState()[draft.id] ?? EMPTY_IMPORT);

  function updateImport(value: PendingImport): void {
    setPendingImport(value);
    if (value.text.trim() === '' || value.text.length > MAX_IMPORT_BYTES) {
      removeImport(draft.id);
      return;
    }
    saveImport(draft.id, value);
    if (draft.revision === 0) {
      // A draft without an edit is not listed, which would leave the import unreachable.
      setFields({});
    }
  }
  return [pendingImport, updateImport];
}

export function useQuestionImport(draft: LocalDraft): QuestionImport {
  const { id: draftId, content } = draft;
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const getProblemText = useProblemText();
  const { documentPicker } = useServices();
  const { setFields } = useDraftEditor(draftId);
  const { removeImport } = useUserInstance(createImportStore);
  const [{ text, isReviewing, corrections }, updateImport] = usePendingImport(draft);
  // The button can be tapped again while the screen animates out.
  const isAddedRef = useRef(false);

  const paper = useMemo(() => {
    const result = isReviewing ? parseQuestions(text) : null;
    return result && { ...result, items: result.entries.map(createImportItem) };
  }, [text, isReviewing]);
  const review =
    paper?.paperError === null
      ? { items: applyCorrections(paper.items, corrections), skippedLines: paper.skippedLines }
      : null;

  const pickFile = useAction(
    async () => {
      const file = await documentPicker.pickTextFile({ maxBytes: MAX_IMPORT_BYTES });
      if (file) {
        updateImport({ ...EMPTY_IMPORT, text: file.text, isReviewing: true });
      }
    },
    { errorDisplay: 'inline', worksOffline: true },
  );

  async function returnToText(): Promise<void> {
    const canReturn =
      Object.keys(corrections).length === 0 ||
      (await confirmAction({
        title: t('common.discard.title'),
        message: t('authoring.import.discardFixes'),
        confirmLabel: t('common.discard.confirm'),
        isDestructive: true,
      }));
    if (canReturn) {
      updateImport({ ...EMPTY_IMPORT, text });
    }
  }

  function addQuestions(): void {
    if (isAddedRef.current) {
      return;
    }
    const newQuestions = review?.items.map(item => ({ ...item.question, id: nanoid() })) ?? [];
    const questions = [...content.questions, ...newQuestions];
    if (questions.length > MAX_QUESTION_COUNT) {
      const room = MAX_QUESTION_COUNT - content.questions.length;
      showToast(t('authoring.import.noRoom', { limit: MAX_QUESTION_COUNT, room }), 'error');
      return;
    }
    if (isDraftTooLarge({ ...content, questions })) {
      showToast(getProblemText('paper_too_large'), 'error');
      return;
    }
    isAddedRef.current = true;
    setFields({ questions });
    removeImport(draftId);
    showToast(t('authoring.import.added', { count: newQuestions.length }));
    if (newQuestions.some(question => question.correctIndex === null)) {
      navigation.replace('KeyGrid', { draftId });
    } else {
      navigation.goBack();
    }
  }

  return {
    text,
    setText: newText => updateImport({ ...EMPTY_IMPORT, text: newText }),
    paperError: paper?.paperError ?? null,
    pickFile,
    checkText() {
      pickFile.reset();
      updateImport({ ...EMPTY_IMPORT, text, isReviewing: true });
    },
    review,
    correctItem: (itemId, correction) =>
      updateImport({ text, isReviewing, corrections: { ...corrections, [itemId]: correction } }),
    returnToText,
    addQuestions,
  };
}
