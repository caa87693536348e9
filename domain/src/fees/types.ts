/** `paid` is confirmed by the vendor's webhook. `settled` is recorded by an admin. */
export type InvoiceStatus = 'unpaid' | 'pending' | 'paid' | 'settled' | 'failed' | 'cancelled';

export const SETTLEMENT_METHODS = ['cash', 'upi', 'bank_transfer', 'cheque'] as const;

/** A payment that the institute received without the payment vendor. */
export interface Settlement {
  method: (typeof SETTLEMENT_METHODS)[number];
  /** A transaction or cheque number. Can be empty. */
  reference: string;
}

/** Both fields are null once the student's data is deleted. */
interface BilledStudent {
  studentId: string | null;
  studentName: string | null;
}

/** `invoices/{issueId}_{studentId}`. An anonymized invoice has a random ID. */
export interface Invoice extends BilledStudent {
  id: string;
  /** Shared by the invoices of one `issueInvoices` request. */
  issueId: string;
  /** Null unless the invoice was issued to a whole batch. */
  batchName: string | null;
  description: string;
  amountPaise: number;
  issuedAt: number;
  /** The last millisecond of the due date in India. */
  dueAt: number;
  status: InvoiceStatus;
  /** The latest order, or the order that paid the invoice. */
  orderId: string | null;
  cancelledAt: number | null;
  // Null unless the invoice is paid or settled.
  paidAt: number | null;
  receiptNumber: number | null;
  /** The vendor's ID. Null unless the invoice is paid. */
  paymentId: string | null;
  /** Present only while the invoice is settled. */
  settlement?: Settlement;
}

/** What the vendor's sheet needs to collect one amount. */
export interface Checkout {
  orderId: string;
  /** The vendor's client credential for this order. */
  checkoutToken: string;
  description: string;
  amountPaise: number;
}

/** `paymentOrders/{orderId}` */
export interface PaymentOrder {
  id: string;
  invoiceId: string;
  studentId: string | null;
  checkoutToken: string;
  createdAt: number;
}

/** The content of a verified webhook. */
export interface PaymentEvent {
  outcome: 'succeeded' | 'failed';
  orderId: string;
  /** Identifies one try on the order. Every delivery of the event repeats it. */
  paymentId: string;
  amountPaise: number;
}

export type RefundReason = 'already_paid' | 'invoice_cancelled' | 'wrong_amount';

/** `refunds/{paymentId}`: a successful payment that did not pay its invoice. */
export interface Refund extends BilledStudent {
  id: string;
  invoiceId: string;
  amountPaise: number;
  reason: RefundReason;
  receivedAt: number;
  /** Set by an admin who has returned the money through the vendor. */
  isRefunded: boolean;
}
