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
  Card,
  CardSkeleton,
  ItemList,
  PillGroup,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../../components';
import { mapLoadState } from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useOfflineCopy } from '../../../hooks/useOfflineCopy';
import { useOutboxItems } from '../../../hooks/useOutbox';
import { useServerTime } from '../../../hooks/useServerTime';
import { usePagedSubscription } from '../../../hooks/useSubscription';
import { useProfile } from '../../../hooks/useUserScope';
import { submissionSender } from '../../../store/outbox/studySenders';
import { AssignmentFacts } from '../AssignmentFacts';
import { Marks } from '../Marks';
import { useDueLabel } from '../useDueLabel';
import { useFilteredPage } from '../useFilteredPage';
import { StatusBadges } from './StatusBadges';
import { UnsentSubmission } from './UnsentSubmission';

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
  const { assignments } = useServices();
  const { id, batchIds } = useProfile();
  const currentTime = useServerTime(MINUTE_MS);
  const [status, setStatus] = useState<AssignmentStatus>('pending');
  const unsentItems = useOutboxItems(submissionSender);

  const livePage = usePagedSubscription(['studentAssignments', id, batchIds], maxCount =>
    assignments.subscribeToStudentAssignments(id, { batchIds }, maxCount),
  );
  const page = useFilteredPage(
    { ...livePage, state: useOfflineCopy('assignments', livePage.state) },
    assignment =>
      getAssignmentStatus(assignment) === status &&
      !unsentItems.some(item => item.queueId === assignment.id),
  );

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
        {...page}
        state={mapLoadState(page.state, items =>
          status === 'pending' ? sortByUrgency(items, currentTime) : items,
        )}
        skeleton={<CardSkeleton count={3} />}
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
