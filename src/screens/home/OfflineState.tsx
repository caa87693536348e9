import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import { useMainNavigation } from '../../hooks/useMainNavigation';

/** Replaces Home's sections, each of which would show the same offline row. */
export function OfflineState(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  return (
    <EmptyState
      icon={WifiOff}
      title={t('common.offline.title')}
      message={t('home.offline.message')}
      action={{ label: t('home.offline.action'), onPress: () => navigate('Material') }}
    />
  );
}
