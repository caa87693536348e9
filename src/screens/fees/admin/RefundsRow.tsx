import { formatRupees } from '@lamplight/domain';
import HandCoins from 'lucide-react-native/icons/hand-coins';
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
        icon={HandCoins}
        tone="flagged"
        title={t('fees.refunds.waiting', { count })}
        subtitle={t('fees.refunds.toReturn', { amount: formatRupees(amountPaise) })}
        onPress={() => navigate('Refunds')}
      />
    )
  );
}
