import type { ClassSession } from '@lamplight/domain';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ItemList, ListRow, PillGroup, Screen, ScreenHeader } from '../../../components';
import { useServices } from '../../../hooks/useAppScope';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { usePagedSubscription } from '../../../hooks/useSubscription';
import type { ScreenProps } from '../../../navigation/types';
import { SessionLoader } from '../SessionLoader';
import { describeAttendance } from './describeAttendance';

const OUTCOMES = ['attended', 'missed'] as const;

function ClassAttendance({ session }: { session: ClassSession }): ReactNode {
  const { t } = useTranslation();
  const { attendance } = useServices();
  const { push } = useMainNavigation();
  const { formatDay } = useFormatters();
  const [outcome, setOutcome] = useState<(typeof OUTCOMES)[number]>('attended');
  const records = usePagedSubscription(['sessionAttendance', session.id, outcome], maxCount =>
    attendance.subscribeToSessionAttendance(session, outcome === 'attended', maxCount),
  );
  const { attendedCount = 0, studentCount = 0 } = session.turnout ?? {};
  const counts = { attended: attendedCount, missed: studentCount - attendedCount };

  return (
    <Screen
      header={
        <>
          <ScreenHeader
            title={session.title}
            subtitle={`${formatDay(session.startAt)} · ${session.batchName}`}
          />
          <PillGroup
            options={OUTCOMES.map(value => ({
              value,
              label: `${t(`classes.attendance.${value}`)} ${counts[value]}`,
            }))}
            value={outcome}
            onChange={setOutcome}
          />
        </>
      }
    >
      <ItemList
        key={outcome}
        {...records}
        renderItem={record => (
          <ListRow
            leading={<Avatar name={record.studentName} />}
            title={record.studentName}
            subtitle={describeAttendance(t, record).timeText}
            onPress={() =>
              push('Attendance', { studentId: record.studentId, batchId: record.batchId })
            }
          />
        )}
        empty={{
          icon: outcome === 'attended' ? UserX : UserCheck,
          title: t(`classes.attendance.nobody.${outcome}`),
          message: t('classes.attendance.rule'),
        }}
      />
    </Screen>
  );
}

export function ClassAttendanceScreen({ route }: ScreenProps<'ClassAttendance'>): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader sessionId={route.params.sessionId} title={t('classes.attendance.title')}>
      {session => <ClassAttendance session={session} />}
    </SessionLoader>
  );
}
