import { AppError, type Checkout, type Invoice, type PaymentOrder } from '@lamplight/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getDocument, type Stored } from '../common/documents';
import type { CallableHandler, CallerContext } from '../common/types';
import { assertOpen, getInvoiceReference } from './invoiceDocuments';

async function getPayableInvoice(
  { firestore, caller }: CallerContext,
  invoiceId: string,
  transaction?: Transaction,
): Promise<Invoice> {
  const reference = getInvoiceReference(firestore, invoiceId);
  const invoice = await getDocument<Invoice>(reference, transaction);
  if (![caller.id, ...caller.wardIds].some(studentId => studentId === invoice.studentId)) {
    throw new AppError('permission_denied', `user ${caller.id} may not pay invoice ${invoiceId}`);
  }
  assertOpen(invoice);
  return invoice;
}

async function getOpenCheckout(
  firestore: Firestore,
  { orderId, description, amountPaise }: Invoice,
  transaction?: Transaction,
): Promise<Checkout> {
  const { id, checkoutToken } = await getDocument<PaymentOrder>(
    firestore.doc(`paymentOrders/${orderId}`),
    transaction,
  );
  return { orderId: id, checkoutToken, description, amountPaise };
}

/** Returns the invoice's one open order, which it creates for an unpaid or failed invoice. */
export const createPaymentOrder: CallableHandler<'createPaymentOrder'> = async (
  context,
  { invoiceId },
) => {
  const { firestore, paymentProvider, getCurrentTime } = context;
  const invoice = await getPayableInvoice(context, invoiceId);
  if (invoice.status === 'pending') {
    return getOpenCheckout(firestore, invoice);
  }

  // The vendor is called outside the transaction, which can run more than once.
  const { studentId, description, amountPaise } = invoice;
  const { orderId, checkoutToken } = await paymentProvider.createOrder({ amountPaise });

  return firestore.runTransaction(async transaction => {
    const latestInvoice = await getPayableInvoice(context, invoiceId, transaction);
    if (latestInvoice.status === 'pending') {
      // Another payer stored an order first. Nobody receives the new one.
      return getOpenCheckout(firestore, latestInvoice, transaction);
    }
    transaction.create(firestore.doc(`paymentOrders/${orderId}`), {
      invoiceId,
      studentId,
      checkoutToken,
      createdAt: getCurrentTime(),
    } satisfies Stored<PaymentOrder>);
    transaction.update(getInvoiceReference(firestore, invoiceId), {
      status: 'pending',
      orderId,
    } satisfies Partial<Invoice>);
    return { orderId, checkoutToken, description, amountPaise };
  });
};
