import {
  ASSIGNMENT_STATUSES,
  getAssignmentStatus,
  MINUTE_MS,
  sortByUrgency,
  type AssignmentStatus,
  type StudentAssignment,
} from '@lamplight/domain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ItemList,
  PillGroup,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../../components';
import { TextCardSkeleton } from '../../../components/study/TextCardSkeleton';
import { mapLoadState } from '../../../hooks/loadState';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useOutboxItems } from '../../../hooks/useOutbox';
import { useServerTime } from '../../../hooks/useServerTime';
import { submissionSender } from '../../../store/outbox/studySenders';
import { AssignmentFacts } from '../AssignmentFacts';
import { Marks } from '../Marks';
import { useDueLabel } from '../useDueLabel';
import { StatusBadges } from './StatusBadges';
import { UnsentSubmission } from './UnsentSubmission';
import { useStudentAssignments } from './useStudentAssignments';

function AssignmentCard({ assignment }: { assignment: StudentAssignment }): ReactNode {
  const { navigate } = useMainNavigation();
  const { dueLabel } = useDueLabel(assignment);
  const { id, title, submission, maxMarks } = assignment;
  const isGraded = submission?.status === 'graded';

  return (
    <Card
      gap="sm"
      accessibilityLabel={`${title}, ${isGraded ? `${submission.marks}/${maxMarks}` : dueLabel}`}
      onPress={() => navigate('Assignment', { assignmentId: id })}
    >
      <Row justify="space-between">
        <StatusBadges assignment={assignment} />
        {isGraded && <Marks marks={submission.marks} maxMarks={maxMarks} />}
      </Row>
      <Text variant="subheading" numberOfLines={2}>
        {title}
      </Text>
      {submission?.feedback ? (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {submission.feedback}
        </Text>
      ) : (
        <AssignmentFacts assignment={assignment} />
      )}
    </Card>
  );
}

export function StudentAssignments(): ReactNode {
  const { t } = useTranslation();

  const currentTime = useServerTime(MINUTE_MS);
  const [status, setStatus] = useState<AssignmentStatus>('pending');
  const unsentItems = useOutboxItems(submissionSender);

  const page = useStudentAssignments();

  const state = mapLoadState(page.state, assignments => {
    const matches = assignments.filter(
      assignment =>
        getAssignmentStatus(assignment) === status &&
        !unsentItems.some(item => item.queueId === assignment.id),
    );
    return status === 'pending' ? sortByUrgency(matches, currentTime) : matches;
  });

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t('assignments.title')} />
          <PillGroup
            options={ASSIGNMENT_STATUSES.map(value => ({
              value,
              label: t(`assignments.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        </>
      }
    >
      <ItemList
        key={status}
        state={state}
        // Paging on scroll would read the whole history whenever few assignments have this status.
        footer={
          page.hasMore && (
            <Button variant="text" label={t('assignments.showOlder')} onPress={page.loadMore} />
          )
        }
        skeleton={<TextCardSkeleton />}
        header={
          unsentItems.length > 0 &&
          unsentItems.map(item => <UnsentSubmission key={item.id} item={item} />)
        }
        empty={
          unsentItems.length > 0
            ? null
            : {
                icon: NotebookPen,
                title: t(`assignments.empty.${status}.title`),
                message: t(`assignments.empty.${status}.message`),
              }
        }
        renderItem={assignment => <AssignmentCard assignment={assignment} />}
      />
    </Screen>
  );
}
