import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import type { RoomConnection, TrackKind } from '../../../services/vendors/liveRoom';
import { useTrackSwitch } from './useTrackSwitch';

const TRACK_ICONS = {
  microphone: { on: Mic, off: MicOff },
  camera: { on: Video, off: VideoOff },
  screen: { on: ScreenShare, off: ScreenShare },
};

interface TrackButtonProps {
  connection: RoomConnection;
  kind: TrackKind;
  isOn?: boolean;
  isDisabled?: boolean;
}

export function TrackButton({ connection, kind, isOn, isDisabled }: TrackButtonProps): ReactNode {
  const { t } = useTranslation();
  const setEnabled = useTrackSwitch(connection, kind);
  return (
    <IconButton
      shape="square"
      icon={TRACK_ICONS[kind][isOn ? 'on' : 'off']}
      tone={isOn ? 'primary' : undefined}
      accessibilityLabel={t(`classes.tracks.${kind}.${isOn ? 'stop' : 'start'}`)}
      isDisabled={isDisabled}
      onPress={() => setEnabled(!isOn)}
    />
  );
}
