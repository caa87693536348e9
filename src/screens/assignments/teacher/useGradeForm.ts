import { createGradeFormSchema, type Assignment, type Submission } from '@lamplight/domain';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { showToast } from '../../../store/toastStore';

interface Grade {
  marks: number;
  feedback: string;
}

interface GradeForm {
  control: Control<Record<keyof Grade, string>, unknown, Grade>;
  /** The revision on screen, to which the grade applies. */
  viewedSubmission: Submission;
  hasNewRevision: boolean;
  showNewRevision(): void;
  /** The submission has been graded elsewhere since this screen opened it. */
  hasNewGrade: boolean;
  isSaving: boolean;
  /** With `opensNext`, continues to the assignment's oldest ungraded submission. */
  save(options: { opensNext: boolean }): void;
}

export function useGradeForm(assignment: Assignment, liveSubmission: Submission): GradeForm {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { assignments, callFunction } = useServices();
  const [pinnedSubmission, setPinnedSubmission] = useState(liveSubmission);
  const [hasStartedSave, setHasStartedSave] = useState(false);
  const hasNewRevision = liveSubmission.revisionId !== pinnedSubmission.revisionId;
  const viewedSubmission = hasNewRevision ? pinnedSubmission : liveSubmission;

  const { control, formState, handleSubmit } = useSchemaForm(
    createGradeFormSchema(assignment.maxMarks),
    { marks: String(liveSubmission.marks ?? ''), feedback: liveSubmission.feedback ?? '' },
  );
  const releaseGuard = useDiscardGuard(formState.isDirty);

  const saveAction = useAction(async ({ opensNext, ...grade }: Grade & { opensNext: boolean }) => {
    const { id: submissionId, revisionId, studentName } = viewedSubmission;
    setHasStartedSave(true);
    await callFunction('gradeSubmission', { ...grade, submissionId, revisionId });
    releaseGuard();
    showToast(t('assignments.grading.saved', { name: studentName }));

    const next = opensNext ? await assignments.fetchNextUngradedSubmission(assignment) : null;
    if (!navigation.isFocused()) {
      return;
    }
    if (next) {
      navigation.setParams({ assignmentId: assignment.id, studentId: next.studentId });
    } else {
      navigation.goBack();
    }
  });

  return {
    control,
    viewedSubmission,
    hasNewRevision,
    showNewRevision: () => setPinnedSubmission(liveSubmission),
    hasNewGrade: !hasStartedSave && liveSubmission.gradedAt !== pinnedSubmission.gradedAt,
    isSaving: saveAction.isPending,
    save: options => handleSubmit(grade => saveAction.run({ ...grade, ...options }))(),
  };
}
