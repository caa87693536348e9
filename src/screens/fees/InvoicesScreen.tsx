import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components';
import { useProfile } from '../../hooks/useUserScope';
import type { ScreenProps } from '../../navigation/types';
import { StudentInvoices } from './StudentInvoices';

export function InvoicesScreen({ route }: ScreenProps<'Invoices'>): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <StudentInvoices
      header={<ScreenHeader title={t('fees.title')} />}
      studentIds={[route.params?.studentId ?? profile.id]}
    />
  );
}
