import type { StudentAssignment } from '@lamplight/domain';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, Icon, ProgressBar, Row, Text } from '../../../components';
import { AssignmentFacts } from '../AssignmentFacts';
import { StatusBadges } from './StatusBadges';

/** The title, status and due date, and once graded the marks and feedback. */
export function AssignmentSummary({ assignment }: { assignment: StudentAssignment }): ReactNode {
  const { t } = useTranslation();
  const { title, maxMarks, submission } = assignment;

  return (
    <>
      <Card variant="feature" gap="sm">
        <StatusBadges assignment={assignment} />
        <Text variant="heading" color="onFeature">
          {title}
        </Text>
        <AssignmentFacts assignment={assignment} color="onFeatureSecondary" />
        {submission?.marks !== undefined && (
          <Column gap="sm">
            <Divider color="featureFill" />
            <Text variant="display" color="onFeature">
              {submission.marks}
              <Text color="onFeatureSecondary"> {t('assignments.outOf', { maxMarks })}</Text>
            </Text>
            <ProgressBar
              fraction={submission.marks / maxMarks}
              trackColor="featureFill"
              accessibilityLabel={t('assignments.grading.marks')}
            />
          </Column>
        )}
      </Card>
      {submission?.feedback ? (
        <Card variant="tinted" gap="xs">
          <Row>
            <Icon icon={MessageSquareText} size={18} />
            <Text variant="label" role="heading">
              {t('assignments.teacherFeedback')}
            </Text>
          </Row>
          <Text variant="bodySmall" selectable>
            {submission.feedback}
          </Text>
        </Card>
      ) : null}
    </>
  );
}
