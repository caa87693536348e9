import type { Assignment, Batch } from '@lamplight/domain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  IconButton,
  ItemList,
  PillGroup,
  ProgressBar,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../../components';
import { TextCardSkeleton } from '../../../components/study/TextCardSkeleton';
import { useServices } from '../../../hooks/useAppScope';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useOwnBatches } from '../../../hooks/useOwnBatches';
import { usePagedSubscription } from '../../../hooks/useSubscription';
import { useProfile } from '../../../hooks/useUserScope';
import { AssignmentFacts } from '../AssignmentFacts';
import { useSubmissionCounts } from './useSubmissionCounts';

const ALL_BATCHES = '';

function AssignmentCard({
  assignment,
  batch,
}: {
  assignment: Assignment;
  batch?: Batch;
}): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const counts = useSubmissionCounts(assignment);
  const receivedCount = counts ? counts.submitted + counts.graded : 0;
  // Students who have left the batch keep their submissions.
  const studentCount = Math.max(batch?.studentCount ?? 0, receivedCount);
  const progressLabel = counts
    ? t('assignments.review.progress', { receivedCount, studentCount })
    : t('common.loading');

  return (
    <Card
      gap="sm"
      accessibilityLabel={`${assignment.title}, ${progressLabel}`}
      onPress={() => navigate('Assignment', { assignmentId: assignment.id })}
    >
      <Row justify="space-between">
        <Text variant="caption" color="textSecondary" numberOfLines={1} fill>
          {batch?.name}
        </Text>
        {counts && counts.submitted > 0 && (
          <Badge
            tone="accent"
            label={t('assignments.review.toGrade', { count: counts.submitted })}
          />
        )}
      </Row>
      <Text variant="subheading" numberOfLines={2}>
        {assignment.title}
      </Text>
      <AssignmentFacts assignment={assignment} />
      <ProgressBar
        fraction={receivedCount / Math.max(studentCount, 1)}
        accessibilityLabel={progressLabel}
      />
      <Text variant="caption" color="textSecondary">
        {progressLabel}
      </Text>
    </Card>
  );
}

export function TeacherAssignments(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { assignments } = useServices();
  const profile = useProfile();
  const batches = useOwnBatches();
  const [batchId, setBatchId] = useState(ALL_BATCHES);
  const batchIds = batchId === ALL_BATCHES ? profile.batchIds : [batchId];
  const page = usePagedSubscription(['assignments', batchIds], maxCount =>
    assignments.subscribeToAssignments({ batchIds }, maxCount),
  );
  const [defaultBatchId] = batchIds;
  const createAction =
    defaultBatchId !== undefined
      ? {
          label: t('assignments.editor.newTitle'),
          icon: Plus,
          onPress: () => navigate('NewAssignment', { batchId: defaultBatchId }),
        }
      : undefined;

  return (
    <Screen
      header={
        <>
          <ScreenHeader
            title={t('assignments.title')}
            actions={
              createAction && (
                <IconButton
                  {...createAction}
                  tone="primary"
                  accessibilityLabel={createAction.label}
                />
              )
            }
          />
          {batches.length > 1 && (
            <PillGroup
              options={[
                { value: ALL_BATCHES, label: t('common.all') },
                ...batches.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={batchId}
              onChange={setBatchId}
            />
          )}
        </>
      }
    >
      <ItemList
        {...page}
        skeleton={<TextCardSkeleton />}
        empty={{
          icon: NotebookPen,
          title: t('assignments.empty.teacher.title'),
          message: t(
            createAction
              ? 'assignments.empty.teacher.message'
              : 'announcements.form.noBatches.teacher',
          ),
          action: createAction,
        }}
        renderItem={assignment => (
          <AssignmentCard
            assignment={assignment}
            batch={batches.find(({ id }) => id === assignment.batchId)}
          />
        )}
      />
    </Screen>
  );
}
