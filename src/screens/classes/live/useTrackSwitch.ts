import { hasErrorCode } from '@lamplight/domain';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import type { RoomConnection, TrackKind } from '../../../services/vendors/liveRoom';
import { confirmAction } from '../../../store/dialogStore';

/** Returns a function that starts or stops the track. A denied permission offers the settings. */
export function useTrackSwitch(
  connection: RoomConnection,
  kind: TrackKind,
): (isEnabled: boolean) => void {
  const { t } = useTranslation();
  const { deviceSettings } = useServices();

  async function setTrackEnabled(isEnabled: boolean): Promise<void> {
    try {
      await connection.setTrackEnabled(kind, isEnabled);
    } catch (error) {
      if (!hasErrorCode(error, 'room_capture_denied')) {
        throw error;
      }
      const shouldOpenSettings = await confirmAction({
        title: t(`classes.tracks.${kind}.denied`),
        message: t('errors.room_capture_denied'),
        confirmLabel: t('common.openSettings'),
        isDark: true,
      });
      if (shouldOpenSettings) {
        await deviceSettings.openAppSettings();
      }
    }
  }
  // A microphone must turn off also while the connection is down.
  return useAction(setTrackEnabled, { worksOffline: true }).run;
}
