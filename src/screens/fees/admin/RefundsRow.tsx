import { formatRupees } from '@lamplight/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import type { AmountTotal } from '../../../services/firebase/invoices';

/** Renders nothing while no payment waits for a refund. */
export function RefundsRow({ count, amountPaise }: AmountTotal): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  return (
    count > 0 && (
      <ListRow
        icon={Undo2}
        tone="flagged"
        title={t('fees.refunds.waiting', { count })}
        subtitle={t('fees.refunds.toReturn', { amount: formatRupees(amountPaise) })}
        onPress={() => navigate('Refunds')}
      />
    )
  );
}
