import type { ClassSession } from '@lamplight/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, StateView } from '../../../components';
import { mapLoadState } from '../../../hooks/loadState';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useProfile } from '../../../hooks/useUserScope';
import { describeAttendance } from './describeAttendance';
import { useOwnAttendance } from './useOwnAttendance';

function OwnAttendanceRow({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const title = t('classes.attendance.yours');
  const state = mapLoadState(useOwnAttendance(sessionId), attendance =>
    attendance?.isFinal ? describeAttendance(t, attendance) : null,
  );
  return (
    <StateView
      isCompact
      state={state}
      empty={{ icon: CalendarCheck, title, message: t('classes.attendance.beforeEnrolment') }}
    >
      {({ label, timeText, icon, tone }) => (
        <ListRow
          icon={icon}
          tone={tone}
          title={title}
          subtitle={timeText}
          trailing={<Badge label={label} tone={tone} />}
        />
      )}
    </StateView>
  );
}

/** For a class that has ended: the student's own result, or the turnout for a teacher. */
export function SessionAttendanceRow({ session }: { session: ClassSession }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { role } = useProfile();
  const title = t('classes.attendance.title');

  if (session.turnout === null) {
    const subtitle = t('classes.attendance.pending');
    return <ListRow icon={Hourglass} tone="neutral" title={title} subtitle={subtitle} />;
  }
  if (role === 'student') {
    return <OwnAttendanceRow sessionId={session.id} />;
  }
  return (
    <ListRow
      icon={CalendarCheck}
      tone="success"
      title={title}
      subtitle={t('classes.attendance.turnout', session.turnout)}
      onPress={() => navigate('ClassAttendance', { sessionId: session.id })}
    />
  );
}
