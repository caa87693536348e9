import type { PaymentEvent } from '@lamplight/domain';
import { randomBytes } from 'node:crypto';
import type { Webhook } from '../../../functions/src/common/createWebhookEndpoint';
import { getFunctionUrl, type StackAddress } from '../../addresses';
import { createSignature } from '../signatures';
import type { PaymentRequest } from './protocol';

export const SIGNATURE_HEADER = 'x-payment-signature';

export function createVendorId(prefix: string): string {
  return `${prefix}_${randomBytes(7).toString('hex')}`;
}

export function createPaymentEvent(
  outcome: PaymentEvent['outcome'],
  { orderId, amountPaise }: Pick<PaymentEvent, 'orderId' | 'amountPaise'>,
): PaymentEvent {
  return { outcome, orderId, amountPaise, paymentId: createVendorId('pay') };
}

/** In the order of delivery. */
export function listScenarioEvents(request: PaymentRequest): PaymentEvent[] {
  const success = createPaymentEvent('succeeded', request);
  const failure = createPaymentEvent('failed', request);
  return {
    succeed: [success],
    decline: [failure],
    delay: [success],
    repeat: [success, success, success],
    reorder: [success, failure],
  }[request.scenario];
}

export function signWebhook(event: PaymentEvent): Webhook {
  const rawBody = Buffer.from(JSON.stringify(event));
  return { rawBody, headers: { [SIGNATURE_HEADER]: createSignature(rawBody) } };
}

/** Posts to the stack's `receivePayment` function, and returns the HTTP status. */
export async function postWebhook(
  address: StackAddress,
  { rawBody, headers }: Webhook,
): Promise<number> {
  const response = await fetch(getFunctionUrl(address, 'receivePayment'), {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      [SIGNATURE_HEADER]: String(headers[SIGNATURE_HEADER]),
    },
    body: rawBody.toString(),
  });
  return response.status;
}
