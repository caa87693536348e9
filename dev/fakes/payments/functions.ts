import {
  unconfiguredPaymentProvider,
  type PaymentProvider,
} from '../../../functions/src/fees/paymentProvider';
import type { FakeFunctionsContext } from '../types';

export function createFakePaymentProvider(_context: FakeFunctionsContext): PaymentProvider {
  return unconfiguredPaymentProvider;
}
