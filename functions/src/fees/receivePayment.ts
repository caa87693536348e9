import {
  getPaymentEffect,
  type Invoice,
  type PaymentEvent,
  type PaymentOrder,
} from '@lamplight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Webhook } from '../common/createWebhookEndpoint';
import { getDocument } from '../common/documents';
import type { Dependencies } from '../dependencies';
import { getInvoiceReference } from './invoiceDocuments';
import { allocateReceiptNumber, notifyPayers } from './receipts';
import { flagRefund, getRefundReference } from './refunds';

async function markPaid(
  { firestore, getCurrentTime }: Dependencies,
  transaction: Transaction,
  invoice: Invoice,
  { orderId, paymentId }: PaymentEvent,
): Promise<void> {
  const receiptNumber = await allocateReceiptNumber(firestore, transaction);
  transaction.update(getInvoiceReference(firestore, invoice.id), {
    status: 'paid',
    paidAt: getCurrentTime(),
    orderId,
    paymentId,
    receiptNumber,
  } satisfies Partial<Invoice>);
}

/** The only writer of `paid` and `failed`. Rejects with `not_found` for an unknown order. */
export async function handlePaymentWebhook(
  dependencies: Dependencies,
  webhook: Webhook,
): Promise<void> {
  const { firestore, paymentProvider } = dependencies;
  const event = await paymentProvider.verifyWebhook(webhook);
  if (event === null) {
    return;
  }

  await firestore.runTransaction(async transaction => {
    // A payment that is flagged for refund must not also pay an invoice that was reopened since.
    if ((await transaction.get(getRefundReference(firestore, event.paymentId))).exists) {
      return;
    }
    const orderReference = firestore.doc(`paymentOrders/${event.orderId}`);
    const { invoiceId } = await getDocument<PaymentOrder>(orderReference, transaction);
    const invoiceReference = getInvoiceReference(firestore, invoiceId);
    const invoice = await getDocument<Invoice>(invoiceReference, transaction);

    const effect = getPaymentEffect(invoice, event);
    switch (effect.type) {
      case 'mark_paid':
        await markPaid(dependencies, transaction, invoice, event);
        notifyPayers(dependencies, transaction, invoice, event.outcome, event.orderId);
        break;
      case 'mark_failed':
        transaction.update(invoiceReference, { status: 'failed' } satisfies Partial<Invoice>);
        notifyPayers(dependencies, transaction, invoice, event.outcome, event.orderId);
        break;
      case 'flag_refund':
        flagRefund(dependencies, transaction, invoice, event, effect.reason);
        break;
    }
  });
}
