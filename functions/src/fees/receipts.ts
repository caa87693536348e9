import type { Invoice, PaymentEvent } from '@lamplight/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { enqueueNotification } from '../notifications/enqueueNotification';

/** Reads and then writes, so it must come after the transaction's other reads. */
export async function allocateReceiptNumber(
  firestore: Firestore,
  transaction: Transaction,
): Promise<number> {
  const counterReference = firestore.doc('counters/receipts');
  const receiptNumber = ((await transaction.get(counterReference)).get('value') ?? 0) + 1;
  transaction.set(counterReference, { value: receiptNumber });
  return receiptNumber;
}

/** Notifies the student and their parents once for each `outcome` and `deduplicationKey`. */
export function notifyPayers(
  dependencies: Dependencies,
  transaction: Transaction,
  { id, studentId, description, amountPaise }: Invoice,
  outcome: PaymentEvent['outcome'],
  deduplicationKey: string,
): void {
  if (studentId === null) {
    return;
  }
  const kind = `payment_${outcome}` as const;
  enqueueNotification(dependencies, transaction, {
    id: `${kind}_${deduplicationKey}`,
    audience: { type: 'students_and_parents', studentIds: [studentId] },
    content: { kind, refId: id, title: description, amountPaise },
  });
}
