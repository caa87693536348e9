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
import { enqueueNotification } from '../notifications/enqueueNotification';
import { getInvoiceReference } from './invoiceDocuments';
import { flagRefund } from './refunds';

function notifyPayers(
  dependencies: Dependencies,
  transaction: Transaction,
  { id, studentId, description, amountPaise }: Invoice,
  { outcome, orderId }: PaymentEvent,
): void {
  if (studentId === null) {
    return;
  }
  const kind = `payment_${outcome}` as const;
  enqueueNotification(dependencies, transaction, {
    id: `${kind}_${orderId}`,
    audience: { type: 'students_and_parents', studentIds: [studentId] },
    content: { kind, refId: id, title: description, amountPaise },
  });
}

async function markPaid(
  { firestore, getCurrentTime }: Dependencies,
  transaction: Transaction,
  invoice: Invoice,
  { orderId, paymentId }: PaymentEvent,
): Promise<void> {
  const counterReference = firestore.doc('counters/receipts');
  const receiptNumber = ((await transaction.get(counterReference)).get('value') ?? 0) + 1;
  transaction.set(counterReference, { value: receiptNumber });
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
    const orderReference = firestore.doc(`paymentOrders/${event.orderId}`);
    const { invoiceId } = await getDocument<PaymentOrder>(orderReference, transaction);
    const invoiceReference = getInvoiceReference(firestore, invoiceId);
    const invoice = await getDocument<Invoice>(invoiceReference, transaction);

    const effect = getPaymentEffect(invoice, event);
    switch (effect.type) {
      case 'mark_paid':
        await markPaid(dependencies, transaction, invoice, event);
        notifyPayers(dependencies, transaction, invoice, event);
        break;
      case 'mark_failed':
        transaction.update(invoiceReference, { status: 'failed' } satisfies Partial<Invoice>);
        notifyPayers(dependencies, transaction, invoice, event);
        break;
      case 'flag_refund':
        await flagRefund(dependencies, transaction, invoice, event, effect.reason);
        break;
    }
  });
}
