import { postJson } from '../postJson';
import type { PaymentRequest, PaymentScenario } from './protocol';

export interface PaymentControls {
  /** The scenario that a new sheet preselects. */
  fetchDefaultScenario(): Promise<PaymentScenario>;
  setDefaultScenario(scenario: PaymentScenario): Promise<void>;
  /** Resolves before the webhooks are sent. */
  submitPayment(request: PaymentRequest): Promise<void>;
  /** Ends the delay of one order's webhooks, or of every order's. */
  releaseWebhooks(orderId?: string): Promise<void>;
}

export function createPaymentControls(baseUrl: string): PaymentControls {
  return {
    fetchDefaultScenario: async () => (await fetch(`${baseUrl}/default-scenario`)).json(),
    async setDefaultScenario(scenario) {
      await postJson(`${baseUrl}/default-scenario`, { scenario });
    },
    async submitPayment(request) {
      await postJson(`${baseUrl}/payments`, request);
    },
    async releaseWebhooks(orderId) {
      await postJson(`${baseUrl}/release-webhooks`, { orderId });
    },
  };
}
