import type { Submission } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, ListRow, Row } from '../../../components';
import { useTimeAgoFormatter } from '../../../hooks/useTimeAgoFormatter';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { Marks } from '../Marks';

interface SubmissionRowProps {
  submission: Submission;
  /** For a list that mixes assignments. */
  assignmentTitle?: string;
  /** Shows the marks of a graded submission. */
  maxMarks?: number;
}

export function SubmissionRow({
  submission,
  assignmentTitle,
  maxMarks,
}: SubmissionRowProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const formatTimeAgo = useTimeAgoFormatter();
  const { assignmentId, studentId, studentName, pageUrls, submittedAt, late, marks } = submission;
  const pageCount = t('assignments.pageCount', { count: pageUrls.length });
  const subtitle = [assignmentTitle, `${pageCount} · ${formatTimeAgo(submittedAt)}`]
    .filter(Boolean)
    .join('\n');
  const hasMarks = marks !== undefined && maxMarks !== undefined;

  return (
    <ListRow
      leading={<Avatar name={studentName} />}
      title={studentName}
      subtitle={subtitle}
      accessibilityLabel={[
        studentName,
        subtitle,
        late && t('assignments.late'),
        hasMarks && `${marks}/${maxMarks}`,
      ]
        .filter(Boolean)
        .join(', ')}
      trailing={
        late || hasMarks ? (
          <Row>
            {late && <Badge tone="error" label={t('assignments.late')} />}
            {hasMarks && <Marks marks={marks} maxMarks={maxMarks} />}
          </Row>
        ) : undefined
      }
      onPress={() => navigate('Grading', { assignmentId, studentId })}
    />
  );
}
