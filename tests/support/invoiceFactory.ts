import { DAY_MS, type Invoice } from '@lamplight/domain';

export function buildInvoice(fields: Partial<Invoice> = {}): Invoice {
  return {
    id: 'january_asha',
    issueId: 'january',
    studentId: 'asha',
    studentName: 'Asha Verma',
    batchName: null,
    description: 'January tuition',
    amountPaise: 450_000,
    issuedAt: Date.now(),
    dueAt: Date.now() + DAY_MS,
    status: 'unpaid',
    orderId: null,
    cancelledAt: null,
    paidAt: null,
    paymentId: null,
    receiptNumber: null,
    ...fields,
  };
}
