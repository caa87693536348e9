import type { ClassSession } from '@lamplight/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, ScrollContent } from '../../../components';
import { VideoMessage } from '../../../components/video/VideoMessage';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useScreenAwake } from '../../../hooks/useScreenAwake';
import { SessionAttendanceRow } from '../attendance/SessionAttendanceRow';
import { RenameSessionRow } from '../detail/RenameSessionRow';
import { SessionFacts } from '../detail/SessionFacts';
import { SessionNotice } from '../detail/SessionSummary';
import { LeaveButton, useReturnToClasses } from './exitButtons';
import { RoomScreen } from './RoomScreen';

/** Before the teacher starts. The class then opens by itself. */
export function WaitingRoom({ session }: { session: ClassSession }): ReactNode {
  const { t } = useTranslation();
  useScreenAwake();
  return (
    <RoomScreen
      session={session}
      stage={
        <VideoMessage
          icon={Hourglass}
          title={t('classes.live.waiting')}
          message={t('classes.live.notStartedHint')}
        />
      }
      footer={<LeaveButton fill />}
    >
      <ScrollContent>
        <SessionFacts session={session} />
      </ScrollContent>
    </RoomScreen>
  );
}

/** A class that has ended or been cancelled. */
export function ClosedClass({ session }: { session: ClassSession }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const returnToClasses = useReturnToClasses();
  const isCancelled = session.status === 'cancelled';

  return (
    <RoomScreen
      session={session}
      stage={
        <VideoMessage
          icon={isCancelled ? CalendarX : CircleCheck}
          title={t(`classes.live.${isCancelled ? 'cancelled' : 'ended'}`)}
        />
      }
      footer={<Button fill label={t('classes.live.backToClasses')} onPress={returnToClasses} />}
    >
      <ScrollContent>
        {!isCancelled && <SessionAttendanceRow session={session} />}
        {session.status === 'recorded' && (
          <ListRow
            icon={Play}
            title={t('classes.actions.watch')}
            onPress={() => navigation.replace('Recording', { sessionId: session.id })}
          />
        )}
        <RenameSessionRow session={session} />
        <SessionNotice session={session} />
      </ScrollContent>
    </RoomScreen>
  );
}
