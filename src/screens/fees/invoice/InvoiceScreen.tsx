import { isInvoiceCollected, isInvoiceOpen, type Invoice } from '@lamplight/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconLabel,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  StateView,
} from '../../../components';
import { getLoadedData } from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useSubscription } from '../../../hooks/useSubscription';
import { useProfile } from '../../../hooks/useUserScope';
import type { ScreenProps } from '../../../navigation/types';
import { radii } from '../../../theme';
import { AdminInvoiceActions } from './AdminInvoiceActions';
import { CheckoutButton, ShareReceiptButton } from './invoiceButtons';
import { PaymentNotice, RefundNotices } from './InvoiceNotices';
import { InvoiceDetails, InvoiceSummary } from './InvoiceSummary';
import { SettleButton } from './SettleButton';
import { usePayment } from './usePayment';

export function InvoiceScreen({ route }: ScreenProps<'Invoice'>): ReactNode {
  const { invoiceId, shouldStartPayment = false } = route.params;
  const { t } = useTranslation();
  const { invoices } = useServices();
  const isAdmin = useProfile().role === 'admin';
  const state = useSubscription([invoiceId], () => invoices.subscribeToInvoice(invoiceId));
  const payment = usePayment(invoiceId, shouldStartPayment);

  const loadedInvoice = getLoadedData(state);
  const hasReceipt = loadedInvoice && isInvoiceCollected(loadedInvoice);

  function renderFooter(invoice: Invoice): ReactNode {
    if (!isInvoiceOpen(invoice)) {
      return hasReceipt && <ShareReceiptButton invoice={invoice} />;
    }
    return isAdmin ? (
      <SettleButton invoice={invoice} />
    ) : (
      <CheckoutButton invoice={invoice} payment={payment} />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t(hasReceipt ? 'fees.invoice.receiptTitle' : 'fees.invoice.title')} />
      }
      offlineMessage={t('fees.invoice.offline')}
      footer={loadedInvoice && renderFooter(loadedInvoice)}
    >
      <ScrollContent>
        <StateView
          state={state}
          skeleton={
            <>
              <Skeleton height={220} radius={radii.feature} />
              <Skeleton height={150} radius={radii.card} />
            </>
          }
        >
          {invoice => (
            <>
              <InvoiceSummary invoice={invoice} />
              {!isAdmin && <PaymentNotice invoice={invoice} payment={payment} />}
              <RefundNotices invoice={invoice} />
              <InvoiceDetails invoice={invoice} />
              {isAdmin && <AdminInvoiceActions invoice={invoice} />}
              {!isAdmin && isInvoiceOpen(invoice) && (
                <Row justify="center">
                  <IconLabel icon={ShieldCheck} label={t('fees.invoice.secureHint')} />
                </Row>
              )}
            </>
          )}
        </StateView>
      </ScrollContent>
    </Screen>
  );
}
