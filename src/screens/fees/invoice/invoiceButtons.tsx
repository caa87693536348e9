import { formatRupees, type Invoice } from '@lamplight/domain';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import { useInvoiceDetails } from './useInvoiceDetails';
import type { Payment } from './usePayment';

interface CheckoutButtonProps {
  invoice: Invoice;
  payment: Payment;
}

/** For an open invoice. */
export function CheckoutButton({ invoice, payment }: CheckoutButtonProps): ReactNode {
  const { t } = useTranslation();

  function getAppearance(): Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
    switch (invoice.status) {
      case 'pending':
        return {
          label: t('fees.continuePayment'),
          variant: invoice.orderId === payment.submittedOrderId ? 'secondary' : 'primary',
        };
      case 'failed':
        return { label: t('fees.retryPayment'), icon: RotateCw };
      default:
        return {
          label: t('fees.payAmount', { amount: formatRupees(invoice.amountPaise) }),
          icon: Lock,
        };
    }
  }
  return <Button fill {...getAppearance()} isLoading={payment.isPending} onPress={payment.run} />;
}

export function ShareReceiptButton({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const receiptText = [
    t('fees.invoice.receiptHeading'),
    t('fees.invoice.receiptAmount', {
      amount: formatRupees(invoice.amountPaise),
      description: invoice.description,
    }),
    '',
    ...useInvoiceDetails(invoice).map(({ label, value }) => `${label}: ${value}`),
  ].join('\n');
  const shareReceipt = useAction(() => shareSheet.shareText(receiptText), { worksOffline: true });

  return (
    <Button fill icon={Share2} label={t('fees.invoice.shareReceipt')} onPress={shareReceipt.run} />
  );
}
