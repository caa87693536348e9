import type { AppError, ClassSession } from '@lamplight/domain';
import { usePreventRemove } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, ScrollContent } from '../../../components';
import { VideoMessage } from '../../../components/video/VideoMessage';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useProfile } from '../../../hooks/useUserScope';
import { translateError } from '../../../i18n/translateError';
import { confirmAction } from '../../../store/dialogStore';
import { SessionFacts } from '../detail/SessionFacts';
import { EndClassButton, LeaveButton } from './exitButtons';
import { HostRoom } from './HostRoom';
import { RoomScreen } from './RoomScreen';
import { StudentRoom } from './StudentRoom';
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

/** A class whose status is `live`. */
export function ActiveClass({ session }: { session: ClassSession }): ReactNode {
  const { t } = useTranslation();
  const isHost = useProfile().role === 'teacher';
  const entry = useRoom(session.id);
  useHostLeaveGuard(isHost && entry.phase === 'joined');

  if (entry.phase === 'joined') {
    return isHost ? (
      <HostRoom session={session} room={entry.room} />
    ) : (
      <StudentRoom session={session} room={entry.room} onRoomFull={entry.rejoin} />
    );
  }
  return (
    <RoomScreen
      session={session}
      stage={
        entry.phase === 'failed' ? (
          <JoinFailure error={entry.error} onRetry={entry.rejoin} />
        ) : (
          <VideoMessage title={t('classes.live.connecting')} />
        )
      }
      footer={isHost ? <EndClassButton sessionId={session.id} /> : <LeaveButton fill />}
    >
      <ScrollContent>
        {entry.phase === 'failed' && (
          <Notice tone="error" message={translateError(t, entry.error)} />
        )}
        <SessionFacts session={session} />
      </ScrollContent>
    </RoomScreen>
  );
}
