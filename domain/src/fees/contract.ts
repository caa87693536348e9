import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { documentIdSchema } from '../validation';
import { invoiceIssueSchema, settlementSchema } from './schemas';
import type { Checkout } from './types';

const invoiceRequestSchema = z.object({ invoiceId: documentIdSchema });

export const feeCallables = {
  issueInvoices: { access: ['admin'], requestSchema: invoiceIssueSchema },
  cancelInvoice: { access: ['admin'], requestSchema: invoiceRequestSchema },
  cancelIssue: { access: ['admin'], requestSchema: z.object({ issueId: documentIdSchema }) },
  settleInvoice: { access: ['admin'], requestSchema: invoiceRequestSchema.merge(settlementSchema) },
  undoSettlement: { access: ['admin'], requestSchema: invoiceRequestSchema },
  markRefunded: { access: ['admin'], requestSchema: z.object({ paymentId: documentIdSchema }) },
  createPaymentOrder: { access: ['student', 'parent'], requestSchema: invoiceRequestSchema },
} as const satisfies CallableContracts;

export interface FeeResponses {
  issueInvoices: { invoiceCount: number };
  cancelIssue: { cancelledCount: number };
  createPaymentOrder: Checkout;
}

export type FeeErrorCode =
  | 'invoice_already_paid'
  | 'invoice_cancelled'
  | 'invoice_not_settled'
  | 'invoice_already_issued'
  | 'invoice_no_students'
  | 'invoice_due_date_past';
