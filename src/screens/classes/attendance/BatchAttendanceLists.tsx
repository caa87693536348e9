import {
  calculateOverallPercentage,
  LOW_ATTENDANCE_PERCENTAGE,
  type AttendanceTotals,
} from '@lamplight/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, ItemList, ListRow, type EmptyStateProps } from '../../../components';
import { useServices } from '../../../hooks/useAppScope';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { usePastSessions } from '../../../hooks/useSessions';
import { usePagedSubscription } from '../../../hooks/useSubscription';

function PercentageBadge({ totals }: { totals: AttendanceTotals }): ReactNode {
  const percentage = calculateOverallPercentage(totals);
  if (percentage === null) {
    return null;
  }
  return percentage < LOW_ATTENDANCE_PERCENTAGE ? (
    <Badge label={`${percentage}%`} tone="error" icon={TriangleAlert} />
  ) : (
    <Badge label={`${percentage}%`} tone="success" />
  );
}

interface BatchListProps {
  batchId: string;
  header: ReactNode;
  empty: EmptyStateProps;
}

export function StudentTotalsList({ batchId, ...listProps }: BatchListProps): ReactNode {
  const { t } = useTranslation();
  const { attendance } = useServices();
  const { navigate } = useMainNavigation();
  const enrolments = usePagedSubscription(['batchAttendance', batchId], maxCount =>
    attendance.subscribeToBatchEnrolments(batchId, maxCount),
  );
  return (
    <ItemList
      {...listProps}
      {...enrolments}
      renderItem={({ studentId, studentName, attendance: totals }) => (
        <ListRow
          leading={<Avatar name={studentName} />}
          title={studentName}
          subtitle={t('classes.attendance.classesAttended', {
            attendedCount: totals.attendedCount,
            count: totals.classCount,
          })}
          trailing={<PercentageBadge totals={totals} />}
          onPress={() => navigate('Attendance', { studentId, batchId })}
        />
      )}
    />
  );
}

export function ClassTurnoutList({ batchId, ...listProps }: BatchListProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { formatDay } = useFormatters();
  return (
    <ItemList
      {...listProps}
      {...usePastSessions([batchId])}
      renderItem={({ id, title, startAt, turnout }) => (
        <ListRow
          title={title}
          subtitle={`${formatDay(startAt)} · ${
            turnout ? t('classes.attendance.turnout', turnout) : t('classes.attendance.pending')
          }`}
          trailing={
            turnout && <PercentageBadge totals={{ ...turnout, classCount: turnout.studentCount }} />
          }
          onPress={turnout ? () => navigate('ClassAttendance', { sessionId: id }) : undefined}
        />
      )}
    />
  );
}
