import {
  calculateOverallPercentage,
  LOW_ATTENDANCE_PERCENTAGE,
  type Attendance,
  type AttendanceTotals,
} from '@lamplight/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  Divider,
  ItemList,
  ListRow,
  ProgressBar,
  Row,
  RowSkeleton,
  Screen,
  ScreenHeader,
  Skeleton,
  StatRow,
  Text,
} from '../../../components';
import { getLoadedData } from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useAttendanceTotals } from '../../../hooks/useAttendancePercentage';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { usePagedSubscription } from '../../../hooks/useSubscription';
import { useProfile } from '../../../hooks/useUserScope';
import type { ScreenProps } from '../../../navigation/types';
import { radii } from '../../../theme';
import { describeAttendance } from './describeAttendance';

const TOTALS_SKELETON_HEIGHT = 164;

function TotalsCard({ totals }: { totals: AttendanceTotals }): ReactNode {
  const { t } = useTranslation();
  const percentage = calculateOverallPercentage(totals) ?? 0;
  const { classCount, attendedCount } = totals;
  return (
    <Card variant="feature">
      <Row justify="space-between" wrap>
        <Text variant="display" color="onFeature">
          {percentage}%
        </Text>
        {percentage < LOW_ATTENDANCE_PERCENTAGE && (
          <Badge
            icon={TriangleAlert}
            tone={{ foreground: 'onFeatureError', background: 'featureFill' }}
            label={t('classes.attendance.below', { percentage: LOW_ATTENDANCE_PERCENTAGE })}
          />
        )}
      </Row>
      <ProgressBar
        fraction={percentage / 100}
        trackColor="featureFill"
        accessibilityLabel={t('classes.attendance.title')}
      />
      <Divider color="featureFill" />
      <StatRow
        isOnFeature
        stats={[
          { value: String(attendedCount), label: t('classes.attendance.attended') },
          { value: String(classCount - attendedCount), label: t('classes.attendance.missed') },
          { value: String(classCount), label: t('classes.attendance.held') },
        ]}
      />
    </Card>
  );
}

function HistoryRow({ attendance }: { attendance: Attendance }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { formatDay } = useFormatters();
  const isParent = useProfile().role === 'parent';
  const { sessionId, sessionTitle, startAt } = attendance;
  const { label, timeText, icon, tone } = describeAttendance(t, attendance);
  const subtitle = `${formatDay(startAt)} · ${timeText}`;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={sessionTitle}
      subtitle={subtitle}
      trailing={
        <Text variant="caption" weight="semibold" color={tone}>
          {label}
        </Text>
      }
      accessibilityLabel={`${sessionTitle}, ${subtitle}, ${label}`}
      onPress={isParent ? undefined : () => navigate('ClassDetail', { sessionId })}
    />
  );
}

/** One student's attendance, for that student, a linked parent or one of their teachers. */
export function AttendanceScreen({ route }: ScreenProps<'Attendance'>): ReactNode {
  const { t } = useTranslation();
  const { attendance } = useServices();
  const profile = useProfile();
  const { studentId = profile.id, batchId } = route.params ?? {};
  const readableBatchIds = profile.role === 'parent' ? profile.wardBatchIds : profile.batchIds;
  const batchIds = batchId ? [batchId] : readableBatchIds;

  const totals = getLoadedData(useAttendanceTotals(studentId, batchIds));
  const history = usePagedSubscription(['attendanceHistory', studentId, batchIds], maxCount =>
    attendance.subscribeToStudentHistory(studentId, batchIds, maxCount),
  );
  const subtitle = studentId === profile.id ? undefined : totals?.studentName;

  return (
    <Screen header={<ScreenHeader title={t('classes.attendance.title')} subtitle={subtitle} />}>
      <ItemList
        {...history}
        header={
          totals !== undefined &&
          totals.classCount > 0 && (
            <>
              <TotalsCard totals={totals} />
              <Text variant="caption" color="textSecondary">
                {t('classes.attendance.rule')}
              </Text>
            </>
          )
        }
        skeleton={
          <>
            {totals === undefined && (
              <Skeleton height={TOTALS_SKELETON_HEIGHT} radius={radii.feature} />
            )}
            <RowSkeleton count={4} />
          </>
        }
        renderItem={item => <HistoryRow attendance={item} />}
        empty={{
          icon: CalendarCheck,
          title: t('classes.attendance.emptyTitle'),
          message: t('classes.attendance.emptyMessage'),
        }}
      />
    </Screen>
  );
}
