import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import type { IconType } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import type { JoinedRoom } from './useRoom';

interface MicrophoneControl {
  /** Undefined for a student who is in the room and muted. */
  statusText: string | undefined;
  isSpeaking: boolean;
  /** The student is speaking, or has an open invitation. */
  canMute: boolean;
  label: string;
  /** For a Button or an IconButton. */
  buttonProps: {
    icon: IconType;
    accessibilityLabel: string;
    isDisabled: boolean;
    onPress: () => void;
  };
}

/** The host's control over one student's microphone. */
export function useMicrophoneControl(
  { connection, participants }: JoinedRoom,
  student: { id: string; name: string },
): MicrophoneControl {
  const { t } = useTranslation();
  const participant = participants.find(({ id }) => id === student.id);
  const isSpeaking = participant?.tracks.microphone ?? false;
  const isInvited = participant?.isInvitedToUnmute ?? false;
  const command = isSpeaking || isInvited ? 'mute' : 'unmute';
  const { run } = useAction(() => connection[command](student.id));
  const label = t(`classes.host.${command}`);

  function getStatusText(): string | undefined {
    if (!participant) {
      return t('classes.host.left');
    }
    if (isSpeaking) {
      return t('classes.host.speaking');
    }
    return isInvited ? t('classes.host.invited') : undefined;
  }

  return {
    statusText: getStatusText(),
    isSpeaking,
    canMute: command === 'mute',
    label,
    buttonProps: {
      icon: command === 'mute' ? MicOff : Mic,
      accessibilityLabel: `${label}: ${student.name}`,
      isDisabled: !participant,
      onPress: run,
    },
  };
}
