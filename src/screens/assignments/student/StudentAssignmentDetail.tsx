import { MAX_SUBMISSION_PAGE_COUNT, type StudentAssignment } from '@lamplight/domain';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import {
  Button,
  Column,
  Notice,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '../../../components';
import { PhotoField } from '../../../components/attachments/PhotoField';
import { LoadedScreen } from '../../../components/screen/LoadedScreen';
import { useFormatters } from '../../../hooks/useFormatters';
import { Instructions } from '../Instructions';
import { useDueLabel } from '../useDueLabel';
import { AssignmentSummary } from './AssignmentSummary';
import { PageGrid } from './PageGrid';
import { UnsentSubmission } from './UnsentSubmission';
import { useStudentAssignment } from './useStudentAssignments';
import { useSubmissionForm } from './useSubmissionForm';

function AssignmentView({ assignment }: { assignment: StudentAssignment }): ReactNode {
  const { t } = useTranslation();
  const { formatInlineDateTime } = useFormatters();
  const { isOverdue } = useDueLabel(assignment);
  const form = useSubmissionForm(assignment);
  const { pageDraft, unsentItem, isEditing } = form;
  const { submission } = assignment;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const pageCount = pageDraft.attachments.length;
  // Firestore reports a revision before the server has accepted it.
  const isUnconfirmed = unsentItem !== undefined && submission?.revisionId === unsentItem.id;

  function photographFirstPage(): void {
    // The picker, at the end, shows the new page or explains a denied camera.
    scrollViewRef.current?.scrollToEnd();
    pageDraft.pickAction.run('camera');
  }

  function startResubmission(): void {
    form.startResubmission();
    // The picker has no layout until the next frame.
    requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
  }

  function submitPages(): void {
    form.submit();
    // The upload's progress, or its failure, shows at the top.
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  function renderFooter(): ReactNode {
    // Long instructions push the page picker out of view.
    if (isEditing && !submission && pageCount === 0) {
      return (
        <Button
          fill
          icon={Camera}
          label={t('assignments.photographPages')}
          isLoading={pageDraft.pickAction.isPending}
          onPress={photographFirstPage}
        />
      );
    }
    if (isEditing) {
      return (
        <>
          {submission && (
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={form.cancelResubmission}
            />
          )}
          <Button
            fill
            label={
              pageCount > 0
                ? t('assignments.submitPages', { count: pageCount })
                : t('assignments.submit')
            }
            isDisabled={!form.canSubmit}
            isLoading={pageDraft.pickAction.isPending}
            onPress={submitPages}
          />
        </>
      );
    }
    return (
      submission?.status === 'submitted' &&
      !unsentItem && (
        <Button
          fill
          variant="secondary"
          icon={Pencil}
          label={t('assignments.resubmit')}
          onPress={startResubmission}
        />
      )
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('assignments.assignment')} />}
      offlineMessage={t('material.unsent.offlineBanner')}
      footer={renderFooter()}
    >
      <ScrollContent ref={scrollViewRef}>
        <AssignmentSummary
          assignment={isUnconfirmed ? { ...assignment, submission: null } : assignment}
        />
        {unsentItem && <UnsentSubmission item={unsentItem} />}
        <Instructions text={assignment.instructions} />
        {isEditing && (
          <PhotoField
            draft={pageDraft}
            label={t('assignments.yourPages')}
            prompt={t('assignments.pagesPrompt')}
            hint={t(pageCount > 0 ? 'assignments.pagesKept' : 'assignments.pageLimit', {
              pageCount,
              maxCount: MAX_SUBMISSION_PAGE_COUNT,
            })}
          />
        )}
        {isEditing && isOverdue && (
          <Notice
            tone="accent"
            message={t(
              submission && !submission.late
                ? 'assignments.lateResubmission'
                : 'assignments.lateWarning',
            )}
          />
        )}
        {unsentItem && <PageGrid pages={unsentItem.attachments} />}
        {submission && !isEditing && !unsentItem && (
          <>
            <Column gap="none">
              <Text variant="label" role="heading">
                {t('assignments.yourPages')}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t('assignments.submittedAt', {
                  time: formatInlineDateTime(submission.submittedAt),
                })}
              </Text>
            </Column>
            <PageGrid pages={submission.pageUrls.map(url => ({ file: null, url }))} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

export function StudentAssignmentDetail({ assignmentId }: { assignmentId: string }): ReactNode {
  const { t } = useTranslation();
  const state = useStudentAssignment(assignmentId);

  return (
    <LoadedScreen title={t('assignments.assignment')} state={state}>
      {assignment => <AssignmentView assignment={assignment} />}
    </LoadedScreen>
  );
}
