import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useUserScope';

export function DeletionRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { formatDate } = useFormatters();
  const { deletionRequestedAt } = useProfile();
  return (
    <ListRow
      icon={Trash2}
      tone="error"
      title={t('settings.requestDeletion')}
      subtitle={
        deletionRequestedAt === null
          ? undefined
          : t('settings.deletionRequested', { date: formatDate(deletionRequestedAt) })
      }
      onPress={() => navigate('RequestDeletion')}
    />
  );
}
