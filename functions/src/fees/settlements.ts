import { AppError, type Invoice } from '@lamplight/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { getDocument } from '../common/documents';
import type { CallableHandler } from '../common/types';
import { withdrawNotifications } from '../notifications/feedItems';
import { assertOpen, getInvoiceReference } from './invoiceDocuments';
import { allocateReceiptNumber, notifyPayers } from './receipts';

/** Fails for a settled invoice too, so that a second admin learns not to collect the money again. */
export const settleInvoice: CallableHandler<'settleInvoice'> = (
  context,
  { invoiceId, ...settlement },
) => {
  const { firestore, getCurrentTime } = context;
  const reference = getInvoiceReference(firestore, invoiceId);
  return firestore.runTransaction(async transaction => {
    const invoice = await getDocument<Invoice>(reference, transaction);
    assertOpen(invoice);
    const receiptNumber = await allocateReceiptNumber(firestore, transaction);
    transaction.update(reference, {
      status: 'settled',
      paidAt: getCurrentTime(),
      receiptNumber,
      settlement,
    } satisfies Partial<Invoice>);
    notifyPayers(context, transaction, invoice, 'succeeded', `receipt_${receiptNumber}`);
  });
};

/** Makes a settled invoice unpaid. Its receipt number is not used again. */
export const undoSettlement: CallableHandler<'undoSettlement'> = async (context, { invoiceId }) => {
  const { firestore } = context;
  const reference = getInvoiceReference(firestore, invoiceId);
  await firestore.runTransaction(async transaction => {
    const { status } = await getDocument<Invoice>(reference, transaction);
    if (status !== 'settled') {
      throw new AppError('invoice_not_settled', `status must be settled, received ${status}`);
    }
    transaction.update(reference, {
      status: 'unpaid',
      paidAt: null,
      receiptNumber: null,
      settlement: FieldValue.delete(),
    });
  });
  await withdrawNotifications(context, invoiceId, ['payment_succeeded']);
};
