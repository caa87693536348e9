import { DeletionRequestsScreen } from '../../screens/deletion/DeletionRequestsScreen';
import { RequestDeletionScreen } from '../../screens/deletion/RequestDeletionScreen';
import { RefundsScreen } from '../../screens/fees/admin/RefundsScreen';
import { NewInvoiceScreen } from '../../screens/fees/form/NewInvoiceScreen';
import { InvoiceScreen } from '../../screens/fees/invoice/InvoiceScreen';
import { InvoicesScreen } from '../../screens/fees/InvoicesScreen';
import type { InvoiceFilter } from '../../services/firebase/invoices';
import type { ScreenMap } from '../types';

export type AdminInvoiceFilter = InvoiceFilter | 'overdue';

export type FeeRoutes = {
  /** Defaults to the signed-in student. */
  Invoices: { studentId: string } | undefined;
  Invoice: { invoiceId: string; shouldStartPayment?: boolean };
  NewInvoice: { studentId?: string; batchId?: string } | undefined;
  Refunds: undefined;
  RequestDeletion: undefined;
  DeletionRequests: undefined;
};

export const feeScreens: ScreenMap<FeeRoutes> = {
  Invoices: InvoicesScreen,
  Invoice: InvoiceScreen,
  NewInvoice: NewInvoiceScreen,
  Refunds: RefundsScreen,
  RequestDeletion: RequestDeletionScreen,
  DeletionRequests: DeletionRequestsScreen,
};
