export type PaymentGateway = Record<never, never>;

export const unconfiguredPaymentGateway: PaymentGateway = {};
