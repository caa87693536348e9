import type { Invoice, PaymentEvent, Refund, RefundReason } from '@lamplight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getDocument, type Stored } from '../common/documents';
import type { CallableHandler } from '../common/types';
import type { Dependencies } from '../dependencies';

/** Leaves an existing refund unchanged, so that a repeated event cannot reset `isRefunded`. */
export async function flagRefund(
  { firestore, getCurrentTime }: Dependencies,
  transaction: Transaction,
  { id: invoiceId, studentId, studentName }: Invoice,
  { paymentId, amountPaise }: PaymentEvent,
  reason: RefundReason,
): Promise<void> {
  const reference = firestore.doc(`refunds/${paymentId}`);
  if (!(await transaction.get(reference)).exists) {
    transaction.create(reference, {
      invoiceId,
      studentId,
      studentName,
      amountPaise,
      reason,
      receivedAt: getCurrentTime(),
      isRefunded: false,
    } satisfies Stored<Refund>);
  }
}

export const markRefunded: CallableHandler<'markRefunded'> = async (context, { paymentId }) => {
  const reference = context.firestore.doc(`refunds/${paymentId}`);
  await getDocument<Refund>(reference);
  await reference.update({ isRefunded: true } satisfies Partial<Refund>);
};
