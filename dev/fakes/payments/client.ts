import { AppError } from '@lamplight/domain';
import { createFunctionCaller } from '../../../src/services/firebase/callables';
import type { PaymentGateway } from '../../../src/services/vendors/paymentGateway';
import type { FakeClientContext } from '../types';
import { createPaymentControls } from './controls';
import { requestScenario } from './FakePaymentSheet';

function throwOfflineError(error: Error): never {
  throw new AppError('offline', `the payment fake is unreachable: ${error.message}`);
}

export function createFakePaymentGateway({
  baseUrl,
  firebaseClient,
}: FakeClientContext): PaymentGateway {
  const callFunction = createFunctionCaller(firebaseClient);
  const controls = createPaymentControls(baseUrl);

  return {
    createOrder: invoiceId => callFunction('createPaymentOrder', { invoiceId }),

    async openSheet(checkout) {
      const defaultScenario = await controls.fetchDefaultScenario().catch(throwOfflineError);
      const scenario = await requestScenario(checkout, defaultScenario);
      if (scenario === null) {
        return 'dismissed';
      }
      const { orderId, amountPaise } = checkout;
      await controls.submitPayment({ orderId, amountPaise, scenario }).catch(throwOfflineError);
      return 'submitted';
    },
  };
}
