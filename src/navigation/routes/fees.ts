import type { ScreenMap } from '../types';

export type FeeRoutes = {
  Invoices: undefined;
  Invoice: { invoiceId: string };
  NewInvoice: { studentId?: string; batchId?: string } | undefined;
  RequestDeletion: undefined;
  DeletionRequests: undefined;
};

export const feeScreens: Partial<ScreenMap<FeeRoutes>> = {};
