import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useSignOut } from '../../hooks/useSignOut';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <ListRow
      icon={LogOut}
      tone="neutral"
      title={t('auth.signOut.action')}
      trailing={null}
      onPress={signOut.run}
    />
  );
}
