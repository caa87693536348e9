import { hasErrorCode } from '@lamplight/domain';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useAppScope';
import { translateError } from '../../i18n/translateError';
import { ErrorNotice, Notice } from '../Notice';
import type { PhotoDraft } from './usePhotoDraft';

/** Explains the last failed pick. A denied permission gets a link to the system settings. */
export function PhotoErrorNotice({ draft }: { draft: PhotoDraft }): ReactNode {
  const { t } = useTranslation();
  const { deviceSettings } = useServices();
  const { error, reset } = draft.pickAction;

  function openSettings(): void {
    reset();
    deviceSettings.openAppSettings();
  }

  if (!hasErrorCode(error, 'camera_denied', 'photos_denied')) {
    return <ErrorNotice error={error} />;
  }
  return (
    <Notice
      tone="error"
      icon={CameraOff}
      message={translateError(t, error)}
      action={{ label: t('common.openSettings'), onPress: openSettings }}
    />
  );
}
