import { canEditAuthoredItem, type Assignment } from '@lamplight/domain';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  Divider,
  ItemList,
  ListRow,
  PillGroup,
  Screen,
  ScreenHeader,
  StatRow,
  Text,
} from '../../../components';
import { AuthorMenu } from '../../../components/study/AuthorMenu';
import { LoadedScreen } from '../../../components/screen/LoadedScreen';
import { useServices } from '../../../hooks/useAppScope';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useOwnBatches } from '../../../hooks/useOwnBatches';
import { useProfile } from '../../../hooks/useUserScope';
import { AssignmentFacts } from '../AssignmentFacts';
import { Instructions } from '../Instructions';
import { useAssignment } from '../useAssignment';
import { SubmissionRow } from './SubmissionRow';
import { REVIEW_SECTIONS, useReviewRows, type ReviewSection } from './useReviewRows';
import { useSubmissionCounts } from './useSubmissionCounts';

interface ProgressCardProps {
  assignment: Assignment;
  studentCount?: number;
}

function ProgressCard({ assignment, studentCount = 0 }: ProgressCardProps): ReactNode {
  const { t } = useTranslation();
  const counts = useSubmissionCounts(assignment);
  const sectionCounts = counts && {
    ...counts,
    missing: Math.max(studentCount - counts.submitted - counts.graded, 0),
  };

  return (
    <Card variant="feature" gap="sm">
      <Text variant="heading" color="onFeature">
        {assignment.title}
      </Text>
      <AssignmentFacts assignment={assignment} color="onFeatureSecondary" />
      <Divider color="featureFill" />
      <StatRow
        isOnFeature
        stats={REVIEW_SECTIONS.map(section => ({
          value: String(sectionCounts?.[section] ?? '—'),
          label: t(`assignments.review.sections.${section}`),
        }))}
      />
    </Card>
  );
}

function AssignmentReview({ assignment }: { assignment: Assignment }): ReactNode {
  const { id: assignmentId, batchId, maxMarks } = assignment;
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { callFunction } = useServices();
  const canEdit = canEditAuthoredItem(useProfile(), assignment);
  const batch = useOwnBatches().find(({ id }) => id === batchId);
  const [section, setSection] = useState<ReviewSection>('submitted');
  const page = useReviewRows(assignment, section);
  // Paging on scroll would read a whole large roster when few students are missing.
  const hasUncheckedStudents = section === 'missing' && page.hasMore;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('assignments.assignment')}
          subtitle={batch?.name}
          actions={
            canEdit && (
              <AuthorMenu
                title={assignment.title}
                deleteMessage={t('assignments.deleteMessage')}
                onEdit={() => navigate('EditAssignment', { assignmentId })}
                deleteItem={() => callFunction('deleteAssignment', { assignmentId })}
              />
            )
          }
        />
      }
    >
      <ItemList
        {...(hasUncheckedStudents ? { state: page.state } : page)}
        footer={
          hasUncheckedStudents && (
            <Button
              variant="text"
              label={t('assignments.review.checkMore')}
              onPress={page.loadMore}
            />
          )
        }
        header={
          <>
            <ProgressCard assignment={assignment} studentCount={batch?.studentCount} />
            <Instructions text={assignment.instructions} />
            <PillGroup
              options={REVIEW_SECTIONS.map(value => ({
                value,
                label: t(`assignments.review.sections.${value}`),
              }))}
              value={section}
              onChange={setSection}
            />
          </>
        }
        empty={
          hasUncheckedStudents
            ? null
            : {
                icon: section === 'graded' ? NotebookPen : CircleCheckBig,
                tone: section === 'graded' ? 'primary' : 'success',
                title: t(`assignments.review.empty.${section}.title`),
                message: t(`assignments.review.empty.${section}.message`),
              }
        }
        renderItem={row =>
          'pageUrls' in row ? (
            <SubmissionRow submission={row} maxMarks={maxMarks} />
          ) : (
            <ListRow leading={<Avatar name={row.studentName} />} title={row.studentName} />
          )
        }
      />
    </Screen>
  );
}

export function TeacherAssignmentDetail({ assignmentId }: { assignmentId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadedScreen title={t('assignments.assignment')} state={useAssignment(assignmentId)}>
      {assignment => <AssignmentReview assignment={assignment} />}
    </LoadedScreen>
  );
}
