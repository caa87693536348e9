import { EARLY_START_MS, isStartWindowOpen, type ClassSession } from '@lamplight/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useServerTimeAt } from '../../hooks/useScheduledServerTime';
import { useProfile } from '../../hooks/useUserScope';

const ACTION_ICONS = { start: Video, resume: Video, join: Play, wait: Hourglass, watch: Play };
type SessionAction = keyof typeof ACTION_ICONS;

/** Returns what the user can do with the class now, or null. */
export function useSessionAction(session: ClassSession, canHost: boolean): SessionAction | null {
  const isStudent = useProfile().role === 'student';
  const currentTime = useServerTimeAt([session.startAt - EARLY_START_MS]);
  if (session.status === 'recorded') {
    return 'watch';
  }
  if (!isStudent && !canHost) {
    return null;
  }
  if (session.status === 'live') {
    return isStudent ? 'join' : 'resume';
  }
  if (session.status === 'scheduled' && isStartWindowOpen(session, currentTime)) {
    return isStudent ? 'wait' : 'start';
  }
  return null;
}

interface SessionButtonProps {
  sessionId: string;
  action: SessionAction;
  fill?: boolean;
}

export function SessionButton({ sessionId, action, fill }: SessionButtonProps): ReactNode {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const { navigate } = useMainNavigation();

  const openSession = useAction(
    async () => {
      if (action === 'start') {
        await callFunction('startSession', { sessionId });
      }
      // `pop` returns to a room that is already open further down the stack.
      navigate(action === 'watch' ? 'Recording' : 'LiveClass', { sessionId }, { pop: true });
    },
    { worksOffline: action !== 'start' },
  );

  return (
    <Button
      fill={fill}
      icon={ACTION_ICONS[action]}
      label={t(`classes.actions.${action}`)}
      isLoading={openSession.isPending}
      onPress={openSession.run}
    />
  );
}
