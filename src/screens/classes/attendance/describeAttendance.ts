import { ATTENDED_MIN_PERCENTAGE, type Attendance } from '@lamplight/domain';
import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { IconType } from '../../../components';

interface AttendanceDescription {
  /** `Attended` or `Missed` */
  label: string;
  /** `47 min · 78%`, or `Didn't join` */
  timeText: string;
  icon: IconType;
  tone: 'success' | 'error';
}

export function describeAttendance(t: TFunction, attendance: Attendance): AttendanceDescription {
  const { isAttended, minutes, attendancePercentage } = attendance;
  // 49.6% is not attended, so it must not read as 50%.
  const percentage = Math.min(
    Math.round(attendancePercentage),
    isAttended ? 100 : ATTENDED_MIN_PERCENTAGE - 1,
  );
  return {
    label: t(`classes.attendance.${isAttended ? 'attended' : 'missed'}`),
    timeText:
      attendancePercentage === 0
        ? t('classes.attendance.notJoined')
        : `${t('common.time.minutes', { minutes })} · ${percentage}%`,
    icon: isAttended ? Check : X,
    tone: isAttended ? 'success' : 'error',
  };
}
