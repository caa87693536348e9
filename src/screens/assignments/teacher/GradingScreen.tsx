import type { Assignment, Submission } from '@lamplight/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  FormTextField,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  Text,
} from '../../../components';
import { LoadedScreen } from '../../../components/screen/LoadedScreen';
import { combineLoadStates, mapLoadState } from '../../../hooks/loadState';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ScreenProps } from '../../../navigation/types';
import { sizes, spacing } from '../../../theme';
import { Instructions } from '../Instructions';
import { useAssignment, useSubmission } from '../useAssignment';
import { PageSkeleton, PageViewer } from './PageViewer';
import { useGradeForm } from './useGradeForm';

interface GradingViewProps {
  assignment: Assignment;
  submission: Submission;
}

function GradingView({ assignment, submission }: GradingViewProps): ReactNode {
  const { t } = useTranslation();
  const { formatInlineDateTime } = useFormatters();
  const form = useGradeForm(assignment, submission);
  const { revisionId, pageUrls, submittedAt, late, status } = form.viewedSubmission;

  return (
    <Screen
      hasGradient={false}
      header={
        <>
          <ScreenHeader title={submission.studentName} subtitle={assignment.title} />
          {form.hasNewGrade && (
            <Notice
              tone="accent"
              message={t('assignments.grading.newGrade', { marks: submission.marks })}
            />
          )}
          {form.hasNewRevision && (
            <Notice
              tone="accent"
              message={t('errors.submission_changed')}
              action={{
                label: t('assignments.grading.showNewPages'),
                onPress: form.showNewRevision,
              }}
            />
          )}
        </>
      }
      footer={
        <>
          <Button
            variant="secondary"
            label={t('common.save')}
            isDisabled={form.isSaving}
            onPress={() => form.save({ opensNext: false })}
          />
          <Button
            fill
            label={t('assignments.grading.saveAndNext')}
            trailingIcon={ChevronRight}
            isLoading={form.isSaving}
            onPress={() => form.save({ opensNext: true })}
          />
        </>
      }
    >
      <ScrollContent>
        <Row>
          <Text variant="caption" color="textSecondary" fill>
            {t('assignments.submittedAt', { time: formatInlineDateTime(submittedAt) })}
          </Text>
          {late && <Badge tone="error" label={t('assignments.late')} />}
          {status === 'graded' && <Badge tone="success" label={t('assignments.statuses.graded')} />}
        </Row>
        <PageViewer key={revisionId} pageUrls={pageUrls} />
        <FormTextField
          control={form.control}
          name="marks"
          label={t('assignments.grading.marks')}
          inputMode="decimal"
          trailing={
            <Text color="textSecondary" style={styles.maxMarks}>
              {t('assignments.outOf', { maxMarks: assignment.maxMarks })}
            </Text>
          }
        />
        <FormTextField
          control={form.control}
          name="feedback"
          label={t('assignments.grading.feedback')}
          multiline
        />
        <Instructions text={assignment.instructions} />
      </ScrollContent>
    </Screen>
  );
}

function GradingSkeleton(): ReactNode {
  return (
    <>
      <Skeleton width="50%" />
      <PageSkeleton />
      <Skeleton width="25%" />
      <Skeleton height={sizes.touchTarget} />
    </>
  );
}

export function GradingScreen({ route }: ScreenProps<'Grading'>): ReactNode {
  const { assignmentId, studentId } = route.params;
  const { t } = useTranslation();
  const state = mapLoadState(
    combineLoadStates({
      assignment: useAssignment(assignmentId),
      submission: useSubmission(assignmentId, studentId),
    }),
    ({ assignment, submission }) => assignment && submission && { assignment, submission },
  );

  return (
    <LoadedScreen
      title={t('assignments.grading.title')}
      state={state}
      skeleton={<GradingSkeleton />}
    >
      {props => <GradingView key={props.submission.id} {...props} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({ maxMarks: { paddingRight: spacing.sm } });
