import { getAssignmentStatus, type StudentAssignment } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../../components';
import { useHasNewPages } from '../useDraftPages';
import { useDueLabel } from '../useDueLabel';

const STATUS_TONES = { pending: 'accent', submitted: 'info', graded: 'success' } as const;

export function StatusBadges({ assignment }: { assignment: StudentAssignment }): ReactNode {
  const { t } = useTranslation();
  const { isOverdue } = useDueLabel(assignment);
  const hasNewPages = useHasNewPages(assignment.id);
  const status = getAssignmentStatus(assignment);

  return (
    <Row wrap>
      {status === 'pending' && isOverdue ? (
        <Badge tone="error" label={t('assignments.overdue')} />
      ) : (
        <Badge tone={STATUS_TONES[status]} label={t(`assignments.statuses.${status}`)} />
      )}
      {assignment.submission?.late && <Badge tone="error" label={t('assignments.late')} />}
      {hasNewPages && status !== 'graded' && (
        <Badge tone="neutral" label={t('assignments.draft')} />
      )}
    </Row>
  );
}
