import type { Invoice, PaymentEvent, Refund, RefundReason } from '@lamplight/domain';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { getDocument, type Stored } from '../common/documents';
import type { CallableHandler } from '../common/types';
import type { Dependencies } from '../dependencies';

export function getRefundReference(firestore: Firestore, paymentId: string): DocumentReference {
  return firestore.doc(`refunds/${paymentId}`);
}

export function flagRefund(
  { firestore, getCurrentTime }: Dependencies,
  transaction: Transaction,
  { id: invoiceId, studentId, studentName }: Invoice,
  { paymentId, amountPaise }: PaymentEvent,
  reason: RefundReason,
): void {
  transaction.create(getRefundReference(firestore, paymentId), {
    invoiceId,
    studentId,
    studentName,
    amountPaise,
    reason,
    receivedAt: getCurrentTime(),
    isRefunded: false,
  } satisfies Stored<Refund>);
}

export const markRefunded: CallableHandler<'markRefunded'> = async (context, { paymentId }) => {
  const reference = getRefundReference(context.firestore, paymentId);
  await getDocument<Refund>(reference);
  await reference.update({ isRefunded: true } satisfies Partial<Refund>);
};
