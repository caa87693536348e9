import type { AppError, ClassSession } from '@lamplight/domain';
import { usePreventRemove } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, ScrollContent } from '../../../components';
import { VideoMessage } from '../../../components/video/VideoMessage';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useScreenAwake } from '../../../hooks/useScreenAwake';
import { useProfile } from '../../../hooks/useUserScope';
import { confirmAction } from '../../../store/dialogStore';
import { SessionFacts } from '../detail/SessionFacts';
import { EndClassButton, LeaveButton } from './exitButtons';
import { HostRoom } from './HostRoom';
import { RoomScreen } from './RoomScreen';
import { StudentRoom } from './StudentRoom';
import { useOwnHand } from './useOwnHand';
import { useRoom } from './useRoom';

function useHostLeaveGuard(isHosting: boolean): void {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  usePreventRemove(isHosting, async ({ data }) => {
    const canLeave = await confirmAction({
      title: t('classes.host.leaveTitle'),
      message: t('classes.host.leaveMessage'),
      confirmLabel: t('classes.live.leave'),
      cancelLabel: t('classes.host.keepTeaching'),
      isDark: true,
    });
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });
}

function JoinFailure({ error, onRetry }: { error: AppError; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isFull = error.code === 'room_full';
  return (
    <VideoMessage
      icon={isFull ? Users : CircleAlert}
      title={t(`classes.live.${isFull ? 'full' : 'joinFailed'}`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface JoiningScreenProps {
  session: ClassSession;
  /** Null while connecting. */
  error: AppError | null;
  onRetry: () => void;
  footer: ReactNode;
}

function JoiningScreen({ session, error, onRetry, footer }: JoiningScreenProps): ReactNode {
  const { t } = useTranslation();
  const stage = error ? (
    <JoinFailure error={error} onRetry={onRetry} />
  ) : (
    <VideoMessage title={t('classes.live.connecting')} />
  );
  return (
    <RoomScreen session={session} stage={stage} footer={footer}>
      <ScrollContent>
        <ErrorNotice error={error} />
        <SessionFacts session={session} />
      </ScrollContent>
    </RoomScreen>
  );
}

function HostClass({ session }: { session: ClassSession }): ReactNode {
  const { room, error, rejoin } = useRoom(session.id);
  useHostLeaveGuard(room !== null);
  return room ? (
    <HostRoom session={session} room={room} />
  ) : (
    <JoiningScreen
      session={session}
      error={error}
      onRetry={rejoin}
      footer={<EndClassButton sessionId={session.id} />}
    />
  );
}

function StudentClass({ session }: { session: ClassSession }): ReactNode {
  const { room, error, rejoin } = useRoom(session.id);
  // Outlives the room, so that a lost connection keeps the student's position in the queue.
  const hand = useOwnHand(session);
  return room ? (
    <StudentRoom session={session} room={room} hand={hand} onRoomFull={rejoin} />
  ) : (
    <JoiningScreen session={session} error={error} onRetry={rejoin} footer={<LeaveButton fill />} />
  );
}

/** A class whose status is `live`. */
export function ActiveClass({ session }: { session: ClassSession }): ReactNode {
  const RoleView = useProfile().role === 'teacher' ? HostClass : StudentClass;
  useScreenAwake();
  return <RoleView session={session} />;
}
