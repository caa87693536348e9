import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import { usePushStatus } from '../../hooks/usePushNotifications';
import { useProfile, useUserInstance } from '../../hooks/useUserScope';
import { createPushRegistration } from '../../store/pushRegistration';

/** Says what alerts are for before the system prompt, which iOS shows only once. */
export function PushInvitation(): ReactNode {
  const { t } = useTranslation();
  const { role, pushEnabled } = useProfile();
  const registration = useUserInstance(createPushRegistration);
  const status = usePushStatus();
  const requestAction = useAction(registration.requestPermission, { worksOffline: true });

  if (status !== 'undetermined' || !pushEnabled || role === 'admin') {
    return null;
  }
  return (
    <Notice
      icon={BellRing}
      title={t('notifications.invitation.title')}
      message={t(`notifications.invitation.${role}`)}
      action={{ label: t('notifications.invitation.action'), onPress: requestAction.run }}
    />
  );
}

/** Explains why no alert can arrive, if that is so. */
export function PushPermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { deviceSettings } = useServices();
  const status = usePushStatus();

  if (status === 'unavailable') {
    return (
      <Notice
        icon={BellOff}
        title={t('errors.not_configured_push')}
        message={t('notifications.settings.feedStillWorks')}
      />
    );
  }
  if (status === 'denied') {
    return (
      <Notice
        icon={BellOff}
        title={t('notifications.denied.title')}
        message={t('notifications.denied.message')}
        action={{ label: t('common.openSettings'), onPress: deviceSettings.openAppSettings }}
      />
    );
  }
  return <PushInvitation />;
}
