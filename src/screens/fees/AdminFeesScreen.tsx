import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ItemList, PillGroup, Screen, TabHeader } from '../../components';
import { useServices } from '../../hooks/useAppScope';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { usePagedSubscription } from '../../hooks/useSubscription';
import type { AdminInvoiceFilter } from '../../navigation/routes/fees';
import type { TabRoutes } from '../../navigation/types';
import { FeeOverview } from './admin/FeeOverview';
import { InvoiceRow } from './admin/InvoiceRow';
import { useDayStart } from './admin/useFeeTotal';

const FILTERS: AdminInvoiceFilter[] = ['due', 'overdue', 'paid', 'cancelled'];

export function AdminFeesScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { setParams } = useNavigation<NavigationProp<TabRoutes, 'Fees'>>();
  const filter = useRoute<RouteProp<TabRoutes, 'Fees'>>().params?.filter ?? 'due';
  const { invoices } = useServices();
  const dayStart = useDayStart();
  const page = usePagedSubscription([filter, dayStart], maxCount =>
    filter === 'overdue'
      ? invoices.subscribeToOverdueInvoices(dayStart, maxCount)
      : invoices.subscribeToAllInvoices(filter, maxCount),
  );
  // The list explains its own failure, which the overview would repeat.
  const hasFailed = page.state.status === 'error' || page.state.status === 'offline';
  const newInvoiceAction = {
    label: t('fees.form.title'),
    icon: Plus,
    onPress: () => navigate('NewInvoice'),
  };

  return (
    <Screen
      header={
        <>
          <TabHeader
            title={t('fees.title')}
            actions={
              <>
                <IconButton
                  icon={HandCoins}
                  accessibilityLabel={t('fees.refunds.title')}
                  onPress={() => navigate('Refunds')}
                />
                <IconButton
                  icon={Plus}
                  tone="primary"
                  accessibilityLabel={newInvoiceAction.label}
                  onPress={newInvoiceAction.onPress}
                />
              </>
            }
          />
          <PillGroup
            options={FILTERS.map(value => ({ value, label: t(`fees.filters.${value}`) }))}
            value={filter}
            onChange={value => setParams({ filter: value })}
          />
        </>
      }
    >
      <ItemList
        key={filter}
        {...page}
        header={!hasFailed && <FeeOverview />}
        empty={{
          icon: ReceiptIndianRupee,
          title: t(`fees.empty.${filter}.title`),
          message: t(filter === 'due' ? 'fees.admin.emptyDue' : `fees.empty.${filter}.message`),
          action: filter === 'due' ? newInvoiceAction : undefined,
        }}
        renderItem={invoice => <InvoiceRow invoice={invoice} />}
      />
    </Screen>
  );
}
