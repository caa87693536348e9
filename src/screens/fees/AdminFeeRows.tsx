import { formatRupees } from '@lamplight/domain';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, StateView } from '../../components';
import { combineLoadStates } from '../../hooks/loadState';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { RefundsRow } from './admin/RefundsRow';
import { useFeeTotal } from './admin/useFeeTotal';

export function AdminFeeRows(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const state = combineLoadStates({
    overdue: useFeeTotal('overdue'),
    refunds: useFeeTotal('refunds'),
  });

  return (
    <StateView isCompact state={state}>
      {({ overdue, refunds }) => (
        <>
          {overdue.count === 0 ? (
            <ListRow
              icon={ReceiptIndianRupee}
              tone="neutral"
              title={t('fees.empty.overdue.title')}
              subtitle={t('fees.empty.overdue.message')}
            />
          ) : (
            <ListRow
              icon={ReceiptIndianRupee}
              tone="error"
              title={t('fees.admin.overdue', { count: overdue.count })}
              subtitle={t('fees.admin.toCollect', { amount: formatRupees(overdue.amountPaise) })}
              onPress={() => navigate('Tabs', { screen: 'Fees', params: { filter: 'overdue' } })}
            />
          )}
          <RefundsRow {...refunds} />
        </>
      )}
    </StateView>
  );
}
