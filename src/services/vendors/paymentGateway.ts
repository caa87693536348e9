import { rejectNotConfigured, type Checkout } from '@lamplight/domain';

/** Only selects the wording while an invoice is pending. The webhook alone decides its status. */
export type SheetResult = 'submitted' | 'dismissed';

/** The app's side of the payment vendor. Failures are AppErrors. */
export interface PaymentGateway {
  /** Calls the `createPaymentOrder` function, which makes the invoice pending. */
  createOrder(invoiceId: string): Promise<Checkout>;
  /** Presents the vendor's payment sheet, and resolves when it closes. */
  openSheet(checkout: Checkout): Promise<SheetResult>;
}

export const unconfiguredPaymentGateway: PaymentGateway = {
  createOrder: () => rejectNotConfigured('payments'),
  openSheet: () => rejectNotConfigured('payments'),
};
