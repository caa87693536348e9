import { rejectNotConfigured, type Checkout, type PaymentEvent } from '@lamplight/domain';
import type { Webhook } from '../common/createWebhookEndpoint';

/** The server side of the payment vendor. */
export interface PaymentProvider {
  /** `orderId` becomes a document ID. An order that no payer receives is left to expire. */
  createOrder(order: { amountPaise: number }): Promise<Pick<Checkout, 'orderId' | 'checkoutToken'>>;
  /**
   * Rejects with `permission_denied` unless the vendor's signature is valid. Resolves to null for
   * an event that reports neither a success nor a failure. An expired order is a failure.
   */
  verifyWebhook(webhook: Webhook): Promise<PaymentEvent | null>;
}

export const unconfiguredPaymentProvider: PaymentProvider = {
  createOrder: () => rejectNotConfigured('payments'),
  verifyWebhook: () => rejectNotConfigured('payments'),
};
