import {
  createDraftQuestion,
  insertQuestion,
  isBlankQuestion,
  MAX_QUESTION_COUNT,
  removeQuestion,
  type DraftQuestion,
} from '@lamplight/domain';
import { nanoid } from 'nanoid/non-secure';
import { useTranslation } from 'react-i18next';
import { useUserInstance } from '../../hooks/useUserScope';
import { confirmAction } from '../../store/dialogStore';
import { createDraftStore, type LocalDraft } from '../../store/drafts/draftStore';
import { showToast } from '../../store/toastStore';
import { useDraftEditor } from './useDrafts';

interface QuestionCommands {
  /** Returns the ID of a blank question at the end, or null when the test is full. */
  addQuestion(): string | null;
  duplicateQuestion(question: DraftQuestion): void;
  /** Asks first, unless the question is blank. Resolves to whether it was deleted. */
  deleteQuestion(question: DraftQuestion): Promise<boolean>;
  isBlank(question: DraftQuestion): boolean;
}

export function useQuestionCommands({
  id: draftId,
  content,
  pendingImages,
}: LocalDraft): QuestionCommands {
  const { t } = useTranslation();
  const { editQuestions } = useDraftEditor(draftId);
  const { store, setPendingImage } = useUserInstance(createDraftStore);
  const { questions } = content;

  function insertIfRoom(index: number, question: DraftQuestion): string | null {
    if (questions.length >= MAX_QUESTION_COUNT) {
      showToast(t('authoring.editor.full', { limit: MAX_QUESTION_COUNT }), 'error');
      return null;
    }
    editQuestions(current => insertQuestion(current, index, question));
    return question.id;
  }

  function isBlank(question: DraftQuestion): boolean {
    return isBlankQuestion(question) && !pendingImages[question.id];
  }

  return {
    isBlank,

    addQuestion() {
      // Read from the store: the first tap of a double tap covers this screen, which stops rendering.
      const lastQuestion = store.getState()[draftId]?.content.questions.at(-1);
      return lastQuestion && isBlank(lastQuestion)
        ? lastQuestion.id
        : insertIfRoom(questions.length, createDraftQuestion(nanoid(), lastQuestion));
    },

    duplicateQuestion(question) {
      const index = questions.indexOf(question) + 1;
      const copyId = insertIfRoom(index, { ...question, id: nanoid() });
      if (copyId) {
        setPendingImage(draftId, copyId, pendingImages[question.id] ?? null);
        showToast(t('authoring.editor.duplicated', { number: index + 1 }));
      }
    },

    async deleteQuestion(question) {
      const isConfirmed =
        isBlank(question) ||
        (await confirmAction({
          title: t('authoring.editor.deleteTitle', { number: questions.indexOf(question) + 1 }),
          message: t('authoring.editor.deleteMessage'),
          confirmLabel: t('common.delete'),
          isDestructive: true,
        }));
      if (isConfirmed) {
        setPendingImage(draftId, question.id, null);
        editQuestions(current => removeQuestion(current, question.id));
      }
      return isConfirmed;
    },
  };
}
