import { isInvoiceCollected } from './invoices';
import type { Invoice, PaymentEvent, RefundReason } from './types';

export type PaymentEffect =
  | { type: 'none' }
  | { type: 'mark_paid' }
  | { type: 'mark_failed' }
  | { type: 'flag_refund'; reason: RefundReason };

type InvoiceState = Pick<Invoice, 'status' | 'amountPaise' | 'orderId' | 'paymentId'>;

/** Decides what `event` does to the invoice of its order. Events can repeat and arrive in any order. */
export function getPaymentEffect(invoice: InvoiceState, event: PaymentEvent): PaymentEffect {
  if (event.outcome === 'failed') {
    const isCurrentOrder = invoice.status === 'pending' && invoice.orderId === event.orderId;
    return { type: isCurrentOrder ? 'mark_failed' : 'none' };
  }
  if (invoice.paymentId === event.paymentId) {
    return { type: 'none' };
  }
  if (isInvoiceCollected(invoice)) {
    return { type: 'flag_refund', reason: 'already_paid' };
  }
  if (invoice.status === 'cancelled') {
    return { type: 'flag_refund', reason: 'invoice_cancelled' };
  }
  if (event.amountPaise !== invoice.amountPaise) {
    return { type: 'flag_refund', reason: 'wrong_amount' };
  }
  return { type: 'mark_paid' };
}
