import { AppError } from '@lamplight/domain';
import type { PaymentProvider } from '../../../functions/src/fees/paymentProvider';
import { isSignatureValid } from '../signatures';
import { createVendorId, SIGNATURE_HEADER } from './webhooks';

/** Keeps no state, so an order stays payable after the dev server restarts. */
export function createFakePaymentProvider(): PaymentProvider {
  return {
    createOrder: async () => ({
      orderId: createVendorId('order'),
      checkoutToken: createVendorId('token'),
    }),

    async verifyWebhook({ rawBody, headers }) {
      if (!isSignatureValid(rawBody, headers[SIGNATURE_HEADER])) {
        throw new AppError('permission_denied', `${SIGNATURE_HEADER} does not match the body`);
      }
      return JSON.parse(rawBody.toString());
    },
  };
}
