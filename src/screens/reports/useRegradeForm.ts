import {
  isSameGradingKey,
  questionKeySchema,
  type QuestionKey,
  type QuestionReport,
  type RegradePreview,
} from '@lamplight/domain';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../store/toastStore';

export interface ProposedRegrade {
  previousKey: QuestionKey;
  key: QuestionKey;
  preview: RegradePreview;
}

export interface RegradeForm {
  control: Control<QuestionKey>;
  correctIndexes: number[];
  optionErrorCode: string | undefined;
  isBonus: boolean;
  hasChanges: boolean;
  affectsScores: boolean;
  toggleOption: (optionIndex: number) => void;
  setBonus: (isBonus: boolean) => void;
  /** Requests the preview, or saves at once when only the explanation has changed. */
  submitForm: () => void;
  isSubmitting: boolean;
  /** Stays set while the preview animates out. */
  proposal: ProposedRegrade | null;
  isPreviewVisible: boolean;
  closePreview: () => void;
  saveKey: Action<QuestionKey>;
}

export function useRegradeForm(
  testId: string,
  question: QuestionReport,
  onSaved: () => void,
): RegradeForm {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const [proposal, setProposal] = useState<ProposedRegrade | null>(null);
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);
  // The stored key changes while the regrade runs, and the form must not follow it.
  const [initialKey] = useState<QuestionKey>({
    correctIndexes: question.correctIndexes,
    isBonus: question.isBonus,
    explanation: question.explanation,
  });

  const { control, handleSubmit, setValue } = useSchemaForm(questionKeySchema, initialKey);
  const options = useController({ control, name: 'correctIndexes' });
  const [isBonus, explanation] = useWatch({ control, name: ['isBonus', 'explanation'] });
  const correctIndexes = options.field.value;
  const affectsScores = !isSameGradingKey(initialKey, { correctIndexes, isBonus });
  const hasNewExplanation = explanation !== initialKey.explanation;
  const hasChanges = affectsScores || hasNewExplanation;
  const releaseGuard = useDiscardGuard(hasChanges);
  const target = { testId, questionId: question.id };

  /** A colleague can change the stored key meanwhile. Only what this form changed replaces it. */
  function mergeIntoStoredKey(formKey: QuestionKey): QuestionKey {
    const gradingKey = affectsScores ? formKey : question;
    return {
      correctIndexes: gradingKey.correctIndexes,
      isBonus: gradingKey.isBonus,
      explanation: hasNewExplanation ? formKey.explanation : question.explanation,
    };
  }

  const requestPreview = useAction(async (key: QuestionKey) => {
    const preview = await callFunction('previewRegrade', { ...target, ...key });
    setProposal({ previousKey: question, key, preview });
    setIsPreviewVisible(true);
  });
  const saveKey = useAction(async (key: QuestionKey) => {
    await callFunction('regradeQuestion', { ...target, ...key });
    showToast(t(affectsScores ? 'reports.regrade.regraded' : 'reports.regrade.explanationSaved'));
    releaseGuard();
    onSaved();
  });

  return {
    control,
    correctIndexes,
    optionErrorCode: options.fieldState.error?.message,
    isBonus,
    hasChanges,
    affectsScores,
    toggleOption(optionIndex) {
      options.field.onChange(
        correctIndexes.includes(optionIndex)
          ? correctIndexes.filter(index => index !== optionIndex)
          : [...correctIndexes, optionIndex].sort((left, right) => left - right),
      );
    },
    setBonus(nextIsBonus) {
      setValue('isBonus', nextIsBonus);
      options.field.onChange(initialKey.correctIndexes);
    },
    submitForm: handleSubmit(formKey =>
      (affectsScores ? requestPreview : saveKey).run(mergeIntoStoredKey(formKey)),
    ),
    isSubmitting: requestPreview.isPending || saveKey.isPending,
    proposal,
    isPreviewVisible,
    closePreview: () => setIsPreviewVisible(false),
    saveKey,
  };
}
