export type PaymentProvider = Record<never, never>;

export const unconfiguredPaymentProvider: PaymentProvider = {};
