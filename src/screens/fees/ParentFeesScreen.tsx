import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScrollContent, TabHeader } from '../../components';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useUserScope';
import { StudentInvoices } from './StudentInvoices';

export function ParentFeesScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { wardIds } = useProfile();
  const header = <TabHeader title={t('fees.title')} />;

  if (wardIds.length > 0) {
    return <StudentInvoices header={header} studentIds={wardIds} />;
  }
  return (
    <Screen header={header}>
      <ScrollContent>
        <EmptyState
          icon={HeartHandshake}
          title={t('fees.empty.noWards.title')}
          message={t('fees.empty.noWards.message')}
          action={{ label: t('parents.home.enterCode'), onPress: () => navigate('AddWard') }}
        />
      </ScrollContent>
    </Screen>
  );
}
