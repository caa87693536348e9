import {
  NOTIFICATION_CATEGORIES_BY_ROLE,
  type NotificationCategory,
  type PushPreferences,
} from '@lamplight/domain';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
  SectionHeader,
  SwitchRow,
} from '../../components';
import { useIsOnline, useServices } from '../../hooks/useAppScope';
import { usePushStatus } from '../../hooks/usePushNotifications';
import { useProfile } from '../../hooks/useUserScope';
import { translateError } from '../../i18n/translateError';
import { showToast } from '../../store/toastStore';
import { CATEGORY_STYLES } from './notificationStyles';
import { PushPermissionNotice } from './PushPermissionNotice';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { users } = useServices();
  const { id: userId, role, pushEnabled, mutedCategories } = useProfile();
  const isOnline = useIsOnline();
  const isEditable = usePushStatus() !== 'unavailable' && isOnline;
  const categories = NOTIFICATION_CATEGORIES_BY_ROLE[role];

  // Not useAction, which would drop a second toggle while the first is pending.
  function savePreferences(changes: Partial<PushPreferences>): void {
    users
      .updateProfile(userId, changes)
      .catch(error => showToast(translateError(t, error), 'error'));
  }

  function setCategoryEnabled(category: NotificationCategory, isEnabled: boolean): void {
    const otherCategories = mutedCategories.filter(muted => muted !== category);
    savePreferences({
      mutedCategories: isEnabled ? otherCategories : [...otherCategories, category],
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('notifications.settings.title')} />}
      offlineMessage={t('notifications.settings.offline')}
    >
      <ScrollContent>
        <PushPermissionNotice />
        <SwitchRow
          icon={Bell}
          title={t('notifications.settings.pushEnabled')}
          subtitle={t('notifications.settings.feedStillWorks')}
          value={pushEnabled}
          isDisabled={!isEditable}
          onChange={isEnabled => savePreferences({ pushEnabled: isEnabled })}
        />
        {categories.length > 0 && (
          <>
            <SectionHeader title={t('notifications.settings.categories')} />
            <RowGroup>
              {categories.map(category => (
                <SwitchRow
                  key={category}
                  {...CATEGORY_STYLES[category]}
                  title={t(`notifications.categories.${category}.title`)}
                  subtitle={t(`notifications.categories.${category}.${role}Hint`, {
                    defaultValue: t(`notifications.categories.${category}.hint`),
                  })}
                  value={pushEnabled && !mutedCategories.includes(category)}
                  isDisabled={!isEditable || !pushEnabled}
                  onChange={isEnabled => setCategoryEnabled(category, isEnabled)}
                />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
