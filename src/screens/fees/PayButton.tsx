import type { Invoice } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components';
import { useMainNavigation } from '../../hooks/useMainNavigation';

/** A pending invoice is opened first, so that its payer reads the warning against paying twice. */
export function canPayAtOnce({ status }: Invoice): boolean {
  return status === 'unpaid' || status === 'failed';
}

interface PayButtonProps extends Pick<ButtonProps, 'variant'> {
  invoice: Invoice;
}

/** Opens the invoice with the payment sheet over it. */
export function PayButton({ invoice, variant }: PayButtonProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const label = t(invoice.status === 'failed' ? 'common.retry' : 'fees.pay');
  return (
    <Button
      isCompact
      variant={variant}
      label={label}
      accessibilityLabel={`${label}: ${invoice.description}`}
      onPress={() => navigate('Invoice', { invoiceId: invoice.id, shouldStartPayment: true })}
    />
  );
}
