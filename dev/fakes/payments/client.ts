import {
  unconfiguredPaymentGateway,
  type PaymentGateway,
} from '../../../src/services/vendors/paymentGateway';
import type { FakeClientContext } from '../types';

export function createFakePaymentGateway(_context: FakeClientContext): PaymentGateway {
  return unconfiguredPaymentGateway;
}
