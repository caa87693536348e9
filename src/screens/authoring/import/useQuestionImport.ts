import {
  isDraftTooLarge,
  MAX_IMPORT_BYTES,
  MAX_QUESTION_COUNT,
  parseQuestions,
  type PaperError,
  type SourceLine,
} from '@lamplight/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { confirmAction } from '../../../store/dialogStore';
import type { LocalDraft } from '../../../store/drafts/draftStore';
import { showToast } from '../../../store/toastStore';
import { useDraftEditor } from '../useDrafts';
import { useProblemText } from '../useProblemText';
import { createImportItem, type ImportItem } from './importItems';

export interface ImportReview {
  items: ImportItem[];
  skippedLines: SourceLine[];
  hasFixes: boolean;
}

export interface QuestionImport {
  text: string;
  setText(text: string): void;
  paperError: PaperError | null;
  pickFile: Action<void>;
  checkText(): void;
  /** Null until the text has been parsed. */
  review: ImportReview | null;
  updateItems(update: (items: ImportItem[]) => ImportItem[]): void;
  returnToText(): Promise<void>;
  addQuestions(): void;
}

export function useQuestionImport({ id: draftId, content }: LocalDraft): QuestionImport {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const getProblemText = useProblemText();
  const { documentPicker } = useServices();
  const { setFields } = useDraftEditor(draftId);
  const [text, setText] = useState('');
  const [paperError, setPaperError] = useState<PaperError | null>(null);
  const [review, setReview] = useState<ImportReview | null>(null);
  const releaseGuard = useDiscardGuard(text.trim() !== '');

  function reviewText(source: string): void {
    const result = parseQuestions(source);
    setPaperError(result.paperError);
    if (result.paperError === null) {
      setReview({
        items: result.entries.map(createImportItem),
        skippedLines: result.skippedLines,
        hasFixes: false,
      });
    }
  }

  const pickFile = useAction(
    async () => {
      setPaperError(null);
      const file = await documentPicker.pickTextFile({ maxBytes: MAX_IMPORT_BYTES });
      if (file) {
        setText(file.text);
        reviewText(file.text);
      }
    },
    { errorDisplay: 'inline', worksOffline: true },
  );

  async function returnToText(): Promise<void> {
    const canReturn =
      !review?.hasFixes ||
      (await confirmAction({
        title: t('common.discard.title'),
        message: t('authoring.import.discardFixes'),
        confirmLabel: t('common.discard.confirm'),
        isDestructive: true,
      }));
    if (canReturn) {
      setReview(null);
    }
  }

  function addQuestions(): void {
    const newQuestions = review?.items.map(item => item.question) ?? [];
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
    setFields({ questions });
    releaseGuard();
    showToast(t('authoring.import.added', { count: newQuestions.length }));
    if (newQuestions.some(question => question.correctIndex === null)) {
      navigation.replace('KeyGrid', { draftId });
    } else {
      navigation.goBack();
    }
  }

  return {
    text,
    setText,
    paperError,
    pickFile,
    checkText() {
      pickFile.reset();
      reviewText(text);
    },
    review,
    updateItems: update =>
      setReview(current => current && { ...current, items: update(current.items), hasFixes: true }),
    returnToText,
    addQuestions,
  };
}
