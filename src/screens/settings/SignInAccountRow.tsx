import { formatPhone } from '@lamplight/domain';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useServices } from '../../hooks/useAppScope';

/** The phone number or email by which the office finds the user. */
export function SignInAccountRow(): ReactNode {
  const { t } = useTranslation();
  const account = useServices().auth.getAccount();
  const contact = account?.phone ? formatPhone(account.phone) : account?.email;
  return contact ? (
    <ListRow
      icon={account?.phone ? Phone : Mail}
      tone="success"
      title={contact}
      subtitle={t('settings.contactHint')}
    />
  ) : null;
}
